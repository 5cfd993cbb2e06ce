import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppConfig } from '@cloud-kv/settings';
import { buildLicenceServer, startLicenceServer } from './licence-server';

/** Starts a local licence server. Without one the app still runs, so a failure is only explained. */
export async function provideLicence(
  sourceDir: string,
  cacheDir: string,
  defaultDataDir: string,
): Promise<Pick<AppConfig, 'licence' | 'whyNoLicence'>> {
  const dataDir = process.env.LICENCE_DATA_DIR || defaultDataDir;
  console.error('Starting the licence server (Go compiles it the first time)…');
  try {
    const program = await buildLicenceServer(sourceDir, cacheDir);
    const { serverUrl, publicKey } = await startLicenceServer(program, {
      ...process.env,
      LICENCE_DATA_DIR: dataDir,
    });
    return { licence: { serverUrl, publicKey }, whyNoLicence: null };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const goIsMissing = code === 'ENOENT';
    const whyNoLicence = goIsMissing
      ? 'The license server needs Go, which is not installed. Install it from go.dev and start again.'
      : 'The license server did not start. The terminal says why.';
    console.error(`Pro cannot be bought or restored. ${goIsMissing ? whyNoLicence : message}`);
    return { licence: await keyOfEarlierRun(dataDir), whyNoLicence };
  }
}

/** Keeps a licence that was bought earlier working. */
function keyOfEarlierRun(dataDir: string) {
  return readFile(join(dataDir, 'public-key.txt'), 'utf8').then(
    (text) => ({ serverUrl: null, publicKey: text.trim() }),
    () => null,
  );
}
