import type { SeedKey } from '../store/namespace';
import { customer, DAY, hex, HOUR, json, pick, scramble } from './made-up';

const CATEGORIES = ['boots', 'jackets', 'lamps', 'maps', 'packs', 'ropes', 'stoves', 'tents'];
const RANGES = ['Alpine', 'Coastal', 'Fjord', 'Ridge', 'Summit', 'Trail', 'Tundra'];
const COUNTRIES = ['BR', 'DE', 'FR', 'GB', 'JP', 'NO', 'US'];

export function product(n: number) {
  const category = pick(CATEGORIES, n);
  const name = `${pick(RANGES, n + 7)} ${category.slice(0, -1)}`;
  return { sku: 100_000 + n, category, name, price: 19 + (scramble(n) % 380) };
}

export function* userKeys(): Generator<SeedKey> {
  for (let id = 10_000; id < 20_000; id++) {
    const plan = pick(['free', 'free', 'free', 'plus', 'guide'], id * 7);
    const joined = 1_700_000_000 + (scramble(id) % (700 * DAY));
    const profile = { id, ...customer(id), country: pick(COUNTRIES, id * 3), plan, joined };
    yield [`user:${id}`, json(profile), { metadata: { plan } }];
  }
}

/** 2,500 keys, none of which expires while the demo is open. */
export function* sessionKeys(now: number): Generator<SeedKey> {
  for (let n = 0; n < 2500; n++) {
    const client = pick(['android', 'ios', 'web', 'web'], n * 5);
    const userId = 10_000 + (scramble(n) % 10_000);
    const value = json({ userId, country: pick(COUNTRIES, n), createdAt: now - (n % 300) * 60 });
    const expiration = now + 12 * HOUR + (scramble(n * 3) % (30 * DAY));
    yield [
      `session:${client}:${hex(n)}${hex(n + 2500)}`,
      value,
      { expiration, metadata: { userId } },
    ];
  }
}

export function* pageCacheKeys(): Generator<SeedKey> {
  for (let n = 0; n < 5000; n++) {
    const { category, sku, name, price } = product(n);
    yield [`cache:${category}/${sku}`, `<h1>${name}</h1>\n<p>$${price}</p>\n`];
  }
  yield ['settings:max-age', '86400'];
  yield ['settings:version', 'v7'];
}

export function* catalogKeys(): Generator<SeedKey> {
  for (let n = 0; n < 50_000; n++) {
    const item = product(n);
    yield [`product:${item.category}:${item.sku}`, json(item)];
    const place = n % 5 < 3 ? `stock/${pick(['lyon', 'osaka', 'oslo', 'reno'], n * 3)}` : 'reviews';
    yield [`${place}/${item.sku}`, String(scramble(n) % 240)];
  }
}

export function* redirectKeys(): Generator<SeedKey> {
  const permanent = { metadata: { status: 301 } };
  for (const category of CATEGORIES) {
    yield [`/shop/${category}`, `https://example.com/gear/${category}`, permanent];
  }
  yield ['/jobs', 'https://example.com/careers', permanent];
  yield ['/help', 'https://support.example.com', permanent];
  yield ['/sale', 'https://example.com/winter-sale', { metadata: { status: 302 } }];
  yield ['/app', 'https://example.com/download', { metadata: { status: 302 } }];
}

export function* tradePriceKeys(): Generator<SeedKey> {
  for (let n = 0; n < 120; n++) {
    const { category, sku, price } = product(n);
    yield [`price:${category}:${sku}`, json({ trade: Math.round(price * 0.6), minimumOrder: 10 })];
  }
}
