import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

type Target = { apiBaseUrl: string; token: string; accountId: string };

/** Runs the real wrangler against a served stand-in, quiet and offline, and gives its output. */
export async function runWrangler({ apiBaseUrl, token, accountId }: Target, args: string[]) {
  // Resolved from the working directory: Playwright and Jest may load this file as CommonJS.
  const manifest = createRequire(join(process.cwd(), '/')).resolve('wrangler/package.json');
  const home = await mkdtemp(join(tmpdir(), 'wrangler-'));
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [join(dirname(manifest), 'bin/wrangler.js'), ...args],
      {
        cwd: home,
        encoding: 'buffer',
        maxBuffer: Infinity,
        env: {
          HOME: home,
          CI: '1',
          CLOUDFLARE_API_BASE_URL: apiBaseUrl,
          CLOUDFLARE_API_TOKEN: token,
          CLOUDFLARE_ACCOUNT_ID: accountId,
          WRANGLER_HIDE_BANNER: 'true',
          WRANGLER_SEND_ERROR_REPORTS: 'false',
          WRANGLER_SEND_METRICS: 'false',
        },
      },
    );
    return stdout;
  } finally {
    await rm(home, { recursive: true, force: true });
  }
}
