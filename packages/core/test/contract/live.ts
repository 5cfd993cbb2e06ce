// Runs the contract suite against a real account. See docs/cloudflare.md.
import { spawnSync } from 'node:child_process';

const missing = ['CLOUDFLARE_API_TOKEN', 'CLOUDFLARE_ACCOUNT_ID'].filter(
  (name) => !process.env[name],
);
if (missing.length > 0) {
  console.error(`Set ${missing.join(' and ')}. The token needs Workers KV Storage: Edit.`);
  process.exit(2);
}

const { status } = spawnSync('npx vitest run packages/core/test/contract --reporter=verbose', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, CONTRACT_TARGET: 'live' },
});
process.exit(status ?? 1);
