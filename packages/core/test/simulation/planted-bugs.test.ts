import { build } from 'esbuild';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';

const MAX_SEEDS = 3000;

const BUGS = [
  {
    bug: 'ignoring unsuccessful_keys',
    file: 'cloudflare/writes.ts',
    swap: ['return bulkReport(result)', 'return bulkReport(null)'],
    caught: '"done" is true in the store',
  },
  {
    bug: 'trusting a damaged bulk value',
    file: 'store/range-reader.ts',
    swap: ['if (!looksIntact(bulk.text)) return null', ''],
    caught: /"done" is true in the store|An export holds only/,
  },
  {
    bug: 'skipping the stale check',
    file: 'changes/planners/key-changes.ts',
    swap: ["throw new KvError('stale')", 'return fresh'],
    caught: /never overwritten unseen|A rename loses no key/,
  },
  {
    bug: 'forgetting that a reply was lost',
    file: 'cloudflare/connection.ts',
    swap: ['write?.onUnconfirmed()', ''],
    caught: /"(not-attempted|failed|skipped)" is true/,
  },
  {
    bug: 'deleting a source whose copy is not confirmed',
    file: 'changes/planners/plan-rename.ts',
    swap: ["!put || ledger.outcome(put.row) === 'done'", 'true'],
    caught: 'A rename loses no key',
  },
  {
    bug: 'not counting requests against the budget',
    file: 'cloudflare/pacer.ts',
    swap: ['oldest + ms', 'oldest + Math.min(ms, 1000)'],
    caught: 'No five minutes go over the budget',
  },
];

const inCore = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** The simulation, bundled over a copy of core that has one piece of its source swapped. */
async function simulationWith(file, [right, wrong]: string[]) {
  const source = await readFile(inCore(`src/${file}`), 'utf8');
  expect(source).toContain(right);
  const folder = await mkdtemp(join(tmpdir(), 'planted-bug-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const outfile = join(folder, 'simulate.cjs');
  const plant = ({ path }) =>
    path === inCore(`src/${file}`)
      ? { contents: source.replace(right, wrong), loader: 'ts' as const }
      : null;
  await build({
    entryPoints: [inCore('test/simulation/simulate.ts')],
    bundle: true,
    platform: 'node',
    outfile,
    plugins: [{ name: 'plant', setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, plant) }],
  });
  return createRequire(import.meta.url)(outfile);
}

test.each(BUGS)(
  'the simulation catches $bug',
  { timeout: 180_000 },
  async ({ file, swap, caught }) => {
    const { failures } = await simulationWith(file, swap);
    const { value: failure } = await failures(1, MAX_SEEDS).next();
    expect(failure?.problem).toMatch(caught);
  },
);
