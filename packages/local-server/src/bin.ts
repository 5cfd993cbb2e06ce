// The entry point of the installed package, which holds this file as dist/cli.js.
import { join } from 'node:path';
import envPaths from 'env-paths';
import { runCommand } from './run-command';

const { cache, data } = envPaths('cloud-kv-editor', { suffix: '' });

await runCommand({
  packageDir: join(import.meta.dirname, '..'),
  cacheDir: cache,
  licenceDataDir: data,
  getWebDir: () => join(import.meta.dirname, 'web'),
});
