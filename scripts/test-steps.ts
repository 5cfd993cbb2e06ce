import { join } from 'node:path';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import which from 'which';
import { buildWeb } from './build-web';
import { ensureBrowser } from './ensure-browser';
import { findBrowser } from './find-browser';
import { CACHE_DIR, ROOT, SERVER_DIR } from './paths';
import { run, runInApp } from './run';

const BUNDLES = join(CACHE_DIR, 'bundles');
const HERMES_FOLDERS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const TYPESCRIPT_PROJECTS = ['.', 'app', 'packages/core', 'packages/stand-in'];

/** The terminal, or a file for a step that runs beside others. */
type Output = 'inherit' | { file: string };

/** What `npm test` runs, quickest first. */
export const STEPS = new Map<string, (output: Output) => Promise<unknown>>([
  ['format', () => run`prettier --check --log-level warn .`],
  ['imports', () => run`depcruise app/src packages`],
  ['unused', () => run`knip --no-progress`],
  ['types', () => run`tsc --build ${TYPESCRIPT_PROJECTS}`],
  ['lint', () => run`eslint --max-warnings 0`],
  ['unit', () => run`vitest run`],
  ['go', testServer],
  ['components', () => runInApp`jest ./src/`],
  ['bundles', testBundles],
  ['bridge', testBridge],
  ['browser', testInBrowser],
]);

async function testServer() {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('The licence server needs Go, which is not on PATH. Install it from go.dev.');
  }
  const inServer = run({ cwd: SERVER_DIR });
  const { stdout: unformatted } = await execa({ cwd: SERVER_DIR })`gofmt -l .`;
  if (unformatted) throw new Error(`Run gofmt on:\n${unformatted}`);
  await inServer`go vet ./...`;
  await inServer`go test -race ./...`;
}

let installed: Promise<void> | undefined;

/** Two steps need a browser, and only one of them may install it. */
const needBrowser = () => (installed ??= ensureBrowser());

let bundled: Promise<unknown> | undefined;

const bundleForPhones = () =>
  (bundled ??= runInApp`expo export --platform ios --platform android --no-bytecode --no-minify --output-dir ${BUNDLES}`);

/** Each phone's bundle must work in Node, and compile to Hermes's bytecode. */
async function testBundles() {
  await bundleForPhones();
  for (const phone of ['ios', 'android']) {
    const [bundle = ''] = await glob(`**/${phone}/*.js`, { cwd: BUNDLES, absolute: true });
    await runInApp`tsx test/bundle/walk.ts ${bundle}`;
    // Hermes ships no compiler for Linux on Arm.
    if (process.platform === 'linux' && process.arch !== 'x64') continue;
    const folder = HERMES_FOLDERS[process.platform] ?? 'linux64-bin';
    const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', folder, 'hermesc');
    await run`${compiler} -emit-binary -w -O0 -out ${`${bundle}.hbc`} ${bundle}`;
  }
}

/** The app under the phones' presets, with the editor's page from their bundles in a browser. */
async function testBridge() {
  await needBrowser();
  await bundleForPhones();
  const env = { BUNDLES, CHROME_PATH: findBrowser() };
  // A real page needs real timers, and a session that is signed in always has one running.
  await runInApp({ env })`jest test/bridge/ --forceExit`;
}

async function testInBrowser(output: Output) {
  await needBrowser();
  await buildWeb();
  await run({ stdio: ['ignore', output, output] })`playwright test`;
}
