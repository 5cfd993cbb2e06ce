import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import open from 'open';
import { HELP, parseArguments } from './parse-arguments';
import { provideLicence } from './provide-licence';
import { readBrowserConfig } from './read-browser-config';
import { startLocalServer } from './start-local-server';

/** Where things are, which differs between a checkout and the installed package. */
type Places = {
  packageDir: string;
  cacheDir: string;
  licenceDataDir: string;
  getWebDir: () => Promise<string> | string;
};

/** The `cloud-kv-editor` command, and `npm start`. */
export async function runCommand(places: Places) {
  // Leaving by way of `exit` stops the licence server too.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  try {
    const { help, version, port } = parseArguments(process.argv.slice(2), process.env);
    if (help) console.log(HELP);
    else if (version) console.log(await readVersion(places.packageDir));
    else await serve(places, port);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(
      code === 'EADDRINUSE' ? 'That port is in use. Choose another with PORT or --port.' : message,
    );
    process.exit(1);
  }
}

async function serve({ packageDir, cacheDir, licenceDataDir, getWebDir }: Places, port: number) {
  const settings = readBrowserConfig(process.env);
  const [webDir, licence] = await Promise.all([
    getWebDir(),
    settings.licence ? {} : provideLicence(join(packageDir, 'server'), cacheDir, licenceDataDir),
  ]);
  const { url } = await startLocalServer({ webDir, config: { ...settings, ...licence }, port });

  console.log(`\nCloud Key Value Editor is at ${url}\nPress Ctrl+C to stop.`);
  if (process.stdout.isTTY && process.env.BROWSER !== 'none') {
    await open(url).catch(() => console.log('Open that address in your browser.'));
  }
}

async function readVersion(packageDir: string) {
  const manifest = await readFile(join(packageDir, 'package.json'), 'utf8');
  return (JSON.parse(manifest) as { version: string }).version;
}
