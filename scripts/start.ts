import { join } from 'node:path';
import { runCommand } from '@cloud-kv/local-server';
import { buildWeb } from './build-web';
import { CACHE_DIR, ROOT, SERVER_DIR } from './paths';

await runCommand({
  packageDir: ROOT,
  cacheDir: CACHE_DIR,
  licenceDataDir: join(SERVER_DIR, 'data'),
  getWebDir: buildWeb,
});
