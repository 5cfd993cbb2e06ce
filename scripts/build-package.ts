import { join } from 'node:path';
import { build } from 'esbuild';
import { buildWeb } from './build-web';
import { DIST_DIR, ROOT } from './paths';

await buildWeb();

// One file, so that the installed package has no dependencies.
await build({
  entryPoints: [join(ROOT, 'packages/local-server/src/bin.ts')],
  outfile: join(DIST_DIR, 'cli.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
