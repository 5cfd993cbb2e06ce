// Loaded with `node --import`, before any dependency exists: installs what is missing, then
// teaches Node to run TypeScript.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

// The first four undo settings that an outer `npm install --global` or `npm pack` passes down.
const OPTIONS =
  '--global=false --prefix=. --dry-run=false --include=dev --no-audit --no-fund --loglevel=error';

const root = new URL('..', import.meta.url);
const stamp = new URL('node_modules/.installed-lock', root);

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This project needs Node 20.19 or later, and this is ${process.version}.`);
  process.exit(1);
}

const lock = createHash('sha256')
  .update(readFileSync(new URL('package-lock.json', root)))
  .digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== lock) {
  console.error('Installing dependencies, which takes a minute or two the first time…');
  const command = existsSync(new URL('node_modules', root)) ? 'install --no-save' : 'ci';
  const { status } = spawnSync(`npm ${command} ${OPTIONS}`, {
    cwd: root,
    shell: true,
    // Standard output stays clean for commands that print JSON.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lock);
}

await import('tsx');
