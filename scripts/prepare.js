// npm runs this to pack the project or to install it from git, and those need the built package.
// It also runs it after every install in a checkout, which does not.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const command = process.env.npm_command;
const startedIn = process.env.INIT_CWD ?? '.';
const inCheckout = (realpathSync(startedIn) + sep).startsWith(realpathSync('.') + sep);

if (!inCheckout || command === 'pack' || command === 'publish') {
  const args = ['--import', './scripts/bootstrap.js', 'scripts/build-package.ts'];
  execFileSync(process.execPath, args, { stdio: 'inherit' });
}
