import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { execaNode } from 'execa';
import { beforeAll, expect, test } from 'vitest';

const HEAP_MIB = 256;
/** Bytes live outside the heap, so the whole process has a cap too. */
const PROCESS_MIB = 512;

let program;

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'huge-inputs-'));
  program = join(folder, 'huge-inputs.cjs');
  const entryPoints = [join(import.meta.dirname, 'huge-inputs.ts')];
  await build({ entryPoints, outfile: program, bundle: true, platform: 'node' });
  return () => rm(folder, { recursive: true });
});

test.each([
  ['deep JSON', /^200001,100000,1$/],
  ['gzip of 4 GB', /more than 5 MB/],
  ['record of 1 GB', /Row 1 is over 64 MiB long/],
  ['CSV of 400 MB', /^6400 keys$/],
  ['CSV cell of 1 GB', /Row 2 is over 64 MiB long/],
  ['CSV cell of 25 MiB of quotes', /^1 keys$/],
  ['CSV of a long cell, then millions of blank rows', /^1 keys$/],
  ['workbook that lies about 200 MB', /damaged/],
  ['workbook of 60 MiB of shared strings', /^1 keys$/],
  ['endless cursor', /never ends/],
  ['reply of 30 MB that is no envelope', /did not come from Cloudflare's API/],
])('%s gets a clear result under a memory cap', async (input, expected) => {
  const nodeOptions = [`--max-old-space-size=${HEAP_MIB}`];
  const { stdout } = await execaNode(program, [input], { nodeOptions, ipc: false });
  const { result, peakMib } = JSON.parse(stdout);
  expect(result).toMatch(expected);
  expect(peakMib).toBeLessThan(PROCESS_MIB);
});
