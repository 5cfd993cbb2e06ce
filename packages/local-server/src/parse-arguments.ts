import { parseArgs } from 'node:util';

const DEFAULT_PORT = '4780';

export const HELP = `Browse and safely edit Cloudflare Workers KV in your browser.

Usage: cloud-kv-editor [options]

Options:
  -p, --port <number>  Listen on this loopback port; 0 picks a free one (default ${DEFAULT_PORT})
  -v, --version        Print the version
  -h, --help           Print this help

Environment:
  PORT                         The port, unless --port is given
  BROWSER=none                 Do not open a browser
  CLOUDFLARE_API_BASE_URL      Another API than https://api.cloudflare.com/client/v4
  CLOUDFLARE_OAUTH_BASE_URL    Another OAuth server than https://dash.cloudflare.com
  CLOUDFLARE_OAUTH_CLIENT_ID   Your OAuth client, which turns "Sign in with provider" on
  LICENCE_SERVER_URL           A licence server to use in place of a local one
  LICENCE_PUBLIC_KEY           That server's public key
  LICENCE_DATA_DIR             Where the local licence server keeps its table and key`;

export function parseArguments(args: string[], env: Record<string, string | undefined>) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', short: 'p', default: env.PORT || DEFAULT_PORT },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) {
    throw new Error(`The port must be a number from 0 to 65535, not "${values.port}".`);
  }
  return { ...values, port: Number(values.port) };
}
