import { styleText } from 'node:util';
import { STEPS } from './test-steps';

const asked = process.argv.slice(2);
const unknown = asked.filter((name) => !STEPS.has(name));
if (unknown.length > 0) {
  console.error(
    `No step is called ${unknown.join(' or ')}. The steps are: ${[...STEPS.keys()].join(' ')}`,
  );
  process.exit(2);
}

const summary: string[] = [];
const failed: string[] = [];

// A failure does not stop the later steps, so that one run shows everything that is wrong.
for (const [name, step] of STEPS) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(styleText('bold', `\n▶ ${name}`));
  const startedAt = Date.now();
  try {
    await step();
  } catch (error) {
    console.error((error as Error).message);
    failed.push(name);
  }
  const mark = failed.includes(name) ? styleText('red', '✗') : styleText('green', '✓');
  summary.push(`${mark} ${name.padEnd(12)}${Math.round((Date.now() - startedAt) / 1000)} s`);
}

console.log(`\n${summary.join('\n')}`);
if (failed.length > 0) {
  console.error(`\nTo run only what failed: npm test -- ${failed.join(' ')}`);
  process.exitCode = 1;
}
