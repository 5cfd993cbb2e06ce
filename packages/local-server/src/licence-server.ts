import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export type LicenceServer = { serverUrl: string; publicKey: string; close(): Promise<void> };

/** Compiles the Go server, which takes a moment once Go has cached it, and returns its path. */
export async function buildLicenceServer(sourceDir: string, outDir: string): Promise<string> {
  const program = join(outDir, process.platform === 'win32' ? 'licenced.exe' : 'licenced');
  const args = ['build', '-buildvcs=false', '-o', program, './cmd/licenced'];
  await promisify(execFile)('go', args, { cwd: sourceDir });
  return program;
}

/** Runs the server on a free loopback port, open to pages that are served from this machine. */
export async function startLicenceServer(
  program: string,
  settings: Record<string, string | undefined>,
): Promise<LicenceServer> {
  const child = spawn(program, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      LICENCE_ADDR: '127.0.0.1:0',
      LICENCE_ALLOWED_ORIGINS: 'http://127.0.0.1:*,http://localhost:*',
      ...settings,
    },
  });
  let lastLogLine = '';
  createInterface(child.stderr).on('line', (line) => (lastLogLine = line));

  const stop = () => child.kill();
  process.on('exit', stop);
  const ended = once(child, 'close').finally(() => process.off('exit', stop));
  const [greeting] = (await Promise.race([
    once(createInterface(child.stdout), 'line'),
    ended.then(() => Promise.reject(new Error(lastLogLine))),
  ])) as [string];

  const { url, publicKey } = JSON.parse(greeting) as { url: string; publicKey: string };
  return {
    serverUrl: url,
    publicKey,
    async close() {
      stop();
      await ended;
    },
  };
}
