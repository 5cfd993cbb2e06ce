import { parseArgs } from 'node:util';
import { createDemo } from '../demo';
import { createStandIn, type StandInOptions } from '../stand-in';
import { serve } from './serve';

const USAGE = `Usage: npm run stand-in -- [options]

  --port <number>     The loopback port (default: any free one)
  --empty             Start without the demo's data
  --request-ms <ms>   Delay each request
  --key-ms <ms>       Delay each key of a bulk call
  --no-rate-limit     Serve more than 1,200 calls in five minutes
  --cors              Send CORS headers, which Cloudflare does not
  --json              Print the addresses, accounts and tokens as one line of JSON`;

function amount(option: string, text: string) {
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text);
  throw new Error(`--${option} takes a number`);
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '0' },
      empty: { type: 'boolean' },
      'request-ms': { type: 'string', default: '0' },
      'key-ms': { type: 'string', default: '0' },
      'no-rate-limit': { type: 'boolean' },
      cors: { type: 'boolean', default: false },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return USAGE;

  const options: StandInOptions = {
    keepLog: false,
    switches: { rateLimit: !values['no-rate-limit'], cors: values.cors },
    latency: {
      perRequestMs: amount('request-ms', values['request-ms']),
      perKeyMs: amount('key-ms', values['key-ms']),
    },
  };
  const standIn = values.empty ? createStandIn(options) : createDemo(options);
  const { apiBaseUrl, oauthBaseUrl } = await serve(standIn, { port: amount('port', values.port) });
  const { tokens, oauth } = standIn;
  const accounts = [standIn.main, standIn.second].map(({ id, name }) => ({ id, name }));
  if (values.json) {
    return JSON.stringify({ apiBaseUrl, oauthBaseUrl, clientId: oauth.clientId, accounts, tokens });
  }

  return [
    'The stand-in is running. It keeps everything in memory.\n',
    `export CLOUDFLARE_API_BASE_URL=${apiBaseUrl}`,
    `export CLOUDFLARE_API_TOKEN=${tokens.readWrite}`,
    `export CLOUDFLARE_ACCOUNT_ID=${standIn.main.id}`,
    `export CLOUDFLARE_OAUTH_BASE_URL=${oauthBaseUrl}`,
    `export CLOUDFLARE_OAUTH_CLIENT_ID=${oauth.clientId}`,
    '\nAccounts',
    ...accounts.map(({ id, name }) => `  ${name.padEnd(22)}${id}`),
    '\nTokens',
    ...Object.entries(tokens).map(([kind, token]) => `  ${kind.padEnd(22)}${token}`),
  ].join('\n');
}

main().then(console.log, (error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
