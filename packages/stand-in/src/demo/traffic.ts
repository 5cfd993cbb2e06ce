import type { Account } from '../store/account';
import { DAY_MS, type Operation, type Size } from '../store/usage';
import { scramble } from './made-up';

const DAYS = 31;
/** From Sunday. */
const WEEK = [1.24, 0.96, 0.88, 0.9, 0.94, 1.04, 1.3];
/** A deploy so many days ago made the page cache miss, which is why the bill rose. */
const BAD_DEPLOY_DAYS_AGO = 8;

type Profile = {
  /** What the namespace holds now. A test keeps it true. */
  size: Size;
  /** The share of that size which it has gained over the month. */
  growth?: number;
  usualDay: Partial<Record<Operation, number>>;
};

const PROFILES: Partial<Record<string, Profile>> = {
  ASSETS: { size: { keys: 11, bytes: 20_100 }, usualDay: { reads: 410_000, writes: 6 } },
  CATALOG: {
    size: { keys: 100_000, bytes: 5_240_000 },
    growth: 0.08,
    usualDay: { reads: 2_600_000, writes: 21_000, deletes: 340, lists: 2400 },
  },
  CONFIG: {
    size: { keys: 22, bytes: 1490 },
    growth: 0.1,
    usualDay: { reads: 1_150_000, writes: 9, deletes: 0.6, lists: 14 },
  },
  CONFIG_STAGING: {
    size: { keys: 23, bytes: 1570 },
    growth: 0.15,
    usualDay: { reads: 3800, writes: 22, deletes: 2, lists: 30 },
  },
  PAGE_CACHE: {
    size: { keys: 5002, bytes: 255_000 },
    growth: 0.3,
    usualDay: { reads: 1_900_000, writes: 36_000, deletes: 5200, lists: 140 },
  },
  PLAYGROUND: { size: { keys: 52, bytes: 3090 }, usualDay: { reads: 12, writes: 1, lists: 2 } },
  REDIRECTS: { size: { keys: 12, bytes: 632 }, usualDay: { reads: 88_000 } },
  SESSIONS: {
    size: { keys: 2500, bytes: 247_000 },
    growth: 0.12,
    usualDay: { reads: 720_000, writes: 14_000, deletes: 1900 },
  },
  USERS: {
    size: { keys: 10_000, bytes: 1_440_000 },
    growth: 0.06,
    usualDay: { reads: 96_000, writes: 640, deletes: 3, lists: 11 },
  },
  PARTNER_LINKS: { size: { keys: 12, bytes: 632 }, usualDay: { reads: 5200, lists: 4 } },
  TRADE_PRICES: {
    size: { keys: 120, bytes: 5850 },
    usualDay: { reads: 31_000, writes: 120, lists: 24 },
  },
};

/** A month of figures for each namespace, with busy weekends, and a today that is not over. */
export function recordTraffic({ namespaces, usage }: Account, now: number) {
  let draws = 0;
  for (const namespace of namespaces.values()) {
    const profile = PROFILES[namespace.title];
    for (let daysAgo = 0; profile && daysAgo < DAYS; daysAgo++) {
      const { size, growth = 0, usualDay } = profile;
      const weekday = WEEK[new Date(now - daysAgo * DAY_MS).getUTCDay()]!;
      const elapsed = daysAgo === 0 ? (now % DAY_MS) / DAY_MS : 1;
      const misses = namespace.title === 'PAGE_CACHE' && daysAgo <= BAD_DEPLOY_DAYS_AGO;

      for (const [operation, usual] of Object.entries(usualDay)) {
        // Small counts vary more.
        const noise = 1 + ((scramble(draws++) % 200) / 100 - 1) * (usual < 100 ? 0.9 : 0.1);
        const surge = misses && operation === 'writes' ? 11 : 1;
        const count = Math.round(usual * weekday * elapsed * noise * surge);
        usage.record(namespace, { [operation]: count }, daysAgo);
      }
      const then = (amount: number) => Math.round(amount * (1 - (growth * daysAgo) / DAYS));
      usage.record(
        namespace,
        { size: { keys: then(size.keys), bytes: then(size.bytes) } },
        daysAgo,
      );
    }
  }
}
