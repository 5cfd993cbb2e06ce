// npm runs this to pack the project or to install it from git, and those need the built package.
// It also runs it after every install in a checkout, which does not.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const command = process.env.npm_command;
const startedIn = process.env.INIT_CWD ?? '.';
const inCheckout = (realpathSync(startedIn) + sep).startsWith(realpathSync('.') + sep);
const isGlobal = process.env.npm_config_global === 'true';

// npm would link its temporary clone, delete the clone and report success.
if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot install this globally from git. Run `npm pack` in a clone and install that file.',
  );
  process.exit(1);
}

if (!inCheckout || isGlobal || command === 'pack' || command === 'publish') {
  const args = ['--import', './scripts/bootstrap.js', 'scripts/build-package.ts'];
  execFileSync(process.execPath, args, { stdio: 'inherit' });
}
