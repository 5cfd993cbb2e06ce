import type { SeedKey } from '../store/namespace';
import { DAY, HOUR, json } from './made-up';

// Written out, since `JSON.stringify` cannot hold the 20-digit number.
const FLAGS =
  '{"newCheckout":false,"darkMode":true,"giftCards":true,"searchV2":{"enabled":true,"rolloutPercent":25,"regions":["eu","us"]},"experimentSalt":18446744073709551557,"maxCartItems":50}';

const MOTD = 'Free shipping on orders over $75.\nHoliday returns stay open until 31 January.\n';

/** Staging differs in three keys: one value, one key's metadata, and one key that only it has. */
export function* configKeys(stage: 'production' | 'staging', now: number): Generator<SeedKey> {
  const staging = stage === 'staging';
  const owner = (team: string, version: number) => ({ metadata: { team, version } });

  yield ['flags', FLAGS, owner('platform', 42)];
  yield ['maintenance-mode', 'off', owner('platform', 7)];
  yield ['motd', MOTD];
  yield [
    'banner:winter-sale',
    json({ text: 'Winter sale: 30% off tents', href: '/sale' }),
    { expiration: now + 3 * HOUR + 300 },
  ];
  yield [
    'banner:store-opening',
    json({ text: 'Now open in Oslo', href: '/stores/oslo' }),
    { expiration: now + 12 * DAY },
  ];
  yield [
    'checkout:payments',
    JSON.stringify(
      {
        methods: ['card', 'wallet', 'invoice'],
        timeoutMs: staging ? 12_000 : 8000,
        retries: 2,
        requireThreeDSecure: true,
      },
      null,
      2,
    ),
    owner('payments', 18),
  ];
  yield [
    'checkout:shipping',
    json({ freeAbove: 75, standard: 6.5, express: 14 }),
    owner('logistics', staging ? 6 : 5),
  ];
  yield ['checkout:tax', json({ de: 0.19, fr: 0.2, jp: 0.1, no: 0.25 }), owner('payments', 3)];
  if (staging)
    yield ['checkout:gift-wrap', json({ enabled: true, price: 4 }), owner('payments', 1)];

  for (const [route, perMinute] of Object.entries({
    api: 600,
    checkout: 30,
    login: 10,
    search: 120,
  })) {
    yield [`rate-limit:${route}`, json({ perMinute, burst: perMinute / 2 })];
  }
  const labels = {
    de: 'In den Warenkorb',
    en: 'Add to cart',
    fr: 'Ajouter au panier',
    ja: 'カートに入れる',
  };
  for (const [locale, addToCart] of Object.entries(labels)) {
    yield [`i18n/${locale}/cart`, json({ addToCart })];
  }
  for (const region of ['apac', 'eu', 'us']) {
    yield [`origin:${region}:primary`, `https://${region}-1.origin.example.com`];
    yield [`origin:${region}:fallback`, `https://${region}-2.origin.example.com`];
  }
}
