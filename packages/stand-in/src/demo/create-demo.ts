import { createStandIn, type StandInOptions } from '../stand-in';
import { assetKeys, playgroundKeys } from './assets';
import { configKeys } from './config';
import { deployShop, deployWholesale } from './deployments';
import {
  catalogKeys,
  pageCacheKeys,
  redirectKeys,
  sessionKeys,
  tradePriceKeys,
  userKeys,
} from './shop';
import { recordTraffic } from './traffic';

/** Slow enough that a person can press Stop in a run of 5,000 keys. */
const DEMO_LATENCY = { perRequestMs: 60, perKeyMs: 1.5 };

/** A stand-in that holds a made-up shop. Each namespace is generated when it is first opened. */
export function createDemo(options: StandInOptions = {}) {
  const standIn = createStandIn({ latency: DEMO_LATENCY, keepLog: false, ...options });
  const { main, second, clock, tokens } = standIn;
  const now = Math.floor(clock.now() / 1000);

  main.addNamespace('ASSETS', { keys: assetKeys(now) });
  main.addNamespace('CATALOG', { keys: catalogKeys() });
  const config = main.addNamespace('CONFIG', { keys: configKeys('production', now) });
  const staging = main.addNamespace('CONFIG_STAGING', { keys: configKeys('staging', now) });
  main.addNamespace('PAGE_CACHE', { keys: pageCacheKeys() });
  main.addNamespace('PLAYGROUND', { keys: playgroundKeys(now) });
  main.addNamespace('REDIRECTS', { keys: redirectKeys() });
  main.addNamespace('SCRATCH');
  const sessions = main.addNamespace('SESSIONS', { keys: sessionKeys(now) });
  const users = main.addNamespace('USERS', { keys: userKeys(), jurisdiction: 'eu' });
  second.addNamespace('PARTNER_LINKS', { keys: redirectKeys() });
  second.addNamespace('TRADE_PRICES', { keys: tradePriceKeys() });
  deployShop(main);
  deployWholesale(second);
  for (const account of [main, second]) recordTraffic(account, clock.now());

  /** What someone on call for the shop would have labelled and pinned. */
  const home = {
    production: [config.id, sessions.id, users.id],
    pins: [
      { namespaceId: config.id, name: 'maintenance-mode' },
      { namespaceId: config.id, name: 'flags' },
      { namespaceId: staging.id, name: 'maintenance-mode' },
    ],
  };

  /** `token` may write to the first account, only read the second, and use every extra. */
  return { ...standIn, token: tokens.withExtras, home };
}
