import type { Account } from '../store/account';
import { pick } from './made-up';

const TOWNS = 'bergen cork denver graz leeds lyon osaka porto tartu turin'.split(' ');
const PARTNER_WORKERS = 299;

const namespaceOf = (account: Account) => (title: string) => account.findNamespace(title)!;

/** The shop's Workers and sites. Nothing binds `PLAYGROUND` or `SCRATCH`. */
export function deployShop(account: Account) {
  const { workers, pagesProjects } = account;
  const kv = namespaceOf(account);
  workers.set('storefront', {
    CONFIG: kv('CONFIG'),
    CATALOG: kv('CATALOG'),
    HTML_CACHE: kv('PAGE_CACHE'),
    SESSIONS: kv('SESSIONS'),
  });
  workers.set('storefront-staging', { CONFIG: kv('CONFIG_STAGING'), CATALOG: kv('CATALOG') });
  workers.set('checkout-api', { SETTINGS: kv('CONFIG'), CARTS: kv('SESSIONS') });
  workers.set('login', { PROFILES: kv('USERS'), SESSIONS: kv('SESSIONS') });
  workers.set('stock-sync', { PRODUCTS: kv('CATALOG') });
  workers.set('edge-router', { RULES: kv('REDIRECTS'), STATIC: kv('ASSETS') });
  workers.set('order-mailer', {});
  pagesProjects.set('help-centre', {
    production: { FLAGS: kv('CONFIG') },
    preview: { FLAGS: kv('CONFIG_STAGING') },
  });
  pagesProjects.set('field-notes', {});
}

/** 300 Workers: a portal, and one for each trade partner. A few of those have short links. */
export function deployWholesale(account: Account) {
  const kv = namespaceOf(account);
  account.workers.set('trade-portal', { PRICES: kv('TRADE_PRICES'), LINKS: kv('PARTNER_LINKS') });
  for (let n = 1; n <= PARTNER_WORKERS; n++) {
    const bindings = n % 12 === 0 && { LINKS: kv('PARTNER_LINKS') };
    account.workers.set(`partner-${pick(TOWNS, n)}-${n}`, { ...bindings });
  }
}
