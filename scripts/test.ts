import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { styleText } from 'node:util';
import { CACHE_DIR } from './paths';
import { STEPS } from './test-steps';

const LOGS = join(CACHE_DIR, 'logs');

const asked = process.argv.slice(2);
const unknown = asked.filter((name) => !STEPS.has(name));
if (unknown.length > 0) {
  console.error(
    `No step is called ${unknown.join(' or ')}. The steps are: ${[...STEPS.keys()].join(' ')}`,
  );
  process.exit(2);
}

const chosen = [...STEPS].filter(([name]) => asked.length === 0 || asked.includes(name));
const summary: string[] = [];
const failed: string[] = [];
const heading = (name: string) => styleText('bold', `\n▶ ${name}`);

/** A failure does not stop the other steps, so that one run shows everything that is wrong. */
async function runInTurn(steps: typeof chosen, { isLive }: { isLive: boolean }) {
  for (const [name, step] of steps) {
    const log = join(LOGS, `${name}.log`);
    const startedAt = Date.now();
    if (isLive) console.log(heading(name));
    else writeFileSync(log, '');
    const error = await step(isLive ? 'inherit' : { file: log }).then(
      () => null,
      (error: Error) => error,
    );
    if (!isLive) console.log(`${heading(name)}\n${readFileSync(log, 'utf8')}`);
    if (error) {
      console.error(error.message);
      failed.push(name);
    }
    const mark = error ? styleText('red', '✗') : styleText('green', '✓');
    summary.push(`${mark} ${name.padEnd(12)}${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
}

// The browser tests take about as long as all the rest, so they run beside it and report last.
const inBrowser = chosen.filter(([name]) => name === 'browser');
const others = chosen.filter(([name]) => name !== 'browser');
mkdirSync(LOGS, { recursive: true });
await Promise.all([
  runInTurn(others, { isLive: true }),
  runInTurn(inBrowser, { isLive: others.length === 0 }),
]);

console.log(`\n${summary.join('\n')}`);
if (failed.length > 0) {
  console.error(`\nTo run only what failed: npm test -- ${failed.join(' ')}`);
  process.exitCode = 1;
}
