import type { AppConfig } from '@cloud-kv/settings';
import { buildLicenceServer, startLicenceServer } from './licence-server';

/** Starts a local licence server. Without one the app still runs, so a failure is only explained. */
export async function provideLicence(
  sourceDir: string,
  cacheDir: string,
  dataDir: string,
): Promise<Pick<AppConfig, 'licence' | 'whyNoLicence'>> {
  console.error('Starting the licence server, which Go takes a minute to compile the first time…');
  try {
    const program = await buildLicenceServer(sourceDir, cacheDir);
    const { serverUrl, publicKey } = await startLicenceServer(program, {
      LICENCE_DATA_DIR: dataDir,
      ...process.env,
    });
    return { licence: { serverUrl, publicKey }, whyNoLicence: null };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const goIsMissing = code === 'ENOENT';
    const whyNoLicence = goIsMissing
      ? 'The license server needs Go, which is not installed. Install it from go.dev and start again.'
      : 'The license server did not start. The terminal says why.';
    console.error(`Pro cannot be bought or restored. ${goIsMissing ? whyNoLicence : message}`);
    return { licence: null, whyNoLicence };
  }
}
