import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT, WEB_DIR } from './paths';
import { runInApp } from './run';

const SOURCES = [
  'package-lock.json',
  'app/*.{js,json,ts}',
  'app/{assets,config,public,src}/**',
  'packages/{core,settings,stand-in}/src/**',
];

const STAMP = join(WEB_DIR, '.sources');

/** Builds the app for the browser, unless the last build is of these same sources. */
export async function buildWeb(): Promise<string> {
  const sources = await hashSources();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === sources) return WEB_DIR;

  console.error('Building the app, which takes about a minute the first time…');
  // All on standard error, since scripts read the name of the package from `npm pack`'s output.
  await runInApp({ stdio: ['ignore', 2, 2] })`expo export --platform web --output-dir ${WEB_DIR}`;
  await writeFile(STAMP, sources);
  return WEB_DIR;
}

async function hashSources() {
  const hash = createHash('sha256');
  const files = await glob(SOURCES, { cwd: ROOT, ignore: '**/*.test.*' });
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}
