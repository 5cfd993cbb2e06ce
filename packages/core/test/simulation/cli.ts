import { parseArgs } from 'node:util';
import { failures, simulate } from './simulate';

const USAGE = `Usage: npm run simulate -- [--seeds <count>] [--from <seed>]
       npm run simulate -- --seed <seed>     replays one, and prints all that happens`;

function refuse(message): never {
  console.error(`${message}\n\n${USAGE}`);
  process.exit(2);
}

function readOptions() {
  const number = { type: 'string' } as const;
  const { values } = parseArgs({ options: { seeds: number, from: number, seed: number } });
  const wrong = Object.entries(values).find(([, text]) => !/^\d+$/.test(text));
  if (wrong) throw new Error(`--${wrong[0]} takes a whole number`);
  return Object.fromEntries(Object.entries(values).map(([name, text]) => [name, Number(text)]));
}

const {
  seeds = 1000,
  from = 1,
  seed,
} = await Promise.resolve()
  .then(readOptions)
  .catch((error) => refuse(error.message));

if (seed !== undefined) {
  await simulate(seed, { trace: console.log });
  console.log(`Seed ${seed} kept every promise.`);
} else {
  let failed = 0;
  for await (const failure of failures(from, seeds)) {
    console.log(`Seed ${failure.seed}: ${failure.problem}`);
    failed++;
  }
  console.log(`${failed} of ${seeds} seeds broke a promise.`);
  process.exitCode = failed > 0 ? 1 : 0;
}
