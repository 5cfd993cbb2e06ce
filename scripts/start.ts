import { join } from 'node:path';
import { runCommand } from '@cloud-kv/local-server';
import { buildWeb } from './build-web';
import { CACHE_DIR, ROOT, SERVER_DIR } from './paths';

// npm hands a signal only to the shell between it and this process, which would keep its port.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.exit(), 500).unref();

await runCommand({
  packageDir: ROOT,
  cacheDir: CACHE_DIR,
  licenceDataDir: join(SERVER_DIR, 'data'),
  getWebDir: buildWeb,
});
