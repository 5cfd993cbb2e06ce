import { PLAIN_VARIABLE } from '@cloud-kv/stand-in';
import { describe, expect, test } from 'vitest';
import {
  accountCost,
  monthlyCost,
  oauthScopes,
  planDeleteNamespace,
  quotaLeft,
  startRun,
  tokenFormUrl,
  usageByNamespace,
} from '../src';
import { startApp } from './support/app';

const DAY_MS = 86_400_000;
const EXTRA_CALLS = ['list-workers', 'worker-settings', 'list-pages-projects', 'graphql'];
const isExtra = ({ call }) => EXTRA_CALLS.includes(call);

/** `api` and the Pages project `site` bind CONFIG. The other Workers bind nothing. */
async function start({ token = 'withExtras', workers = 2, ...options }: any = {}) {
  const app = startApp(options);
  const { standIn, session, settle, clock } = app;
  const { main } = standIn;
  const config = main.addNamespace('CONFIG');
  const cache = main.addNamespace('CACHE');
  main.workers.set('api', { SETTINGS: config });
  for (let n = 1; n < workers; n++) main.workers.set(`worker-${n}`, {});
  main.pagesProjects.set('site', { production: { FLAGS: config }, preview: { FLAGS: cache } });
  if (token) await app.signIn(standIn.tokens[token]);
  standIn.clearLog();
  const { usage } = session;

  return {
    ...app,
    main,
    config,
    cache,
    usage,
    async check(asking?) {
      const check = usage.checkBindings(main.id, asking);
      await settle(check.rested());
      return check.state;
    },
    async figures(asking?) {
      usage.loadAccount(main.id, asking);
      usage.loadNamespace(app.namespaceOf(config), asking);
      while (usage.state.namespaces[config.id].loading) await clock.advance(100);
      return [usage.state.accounts[main.id], usage.state.namespaces[config.id]] as any;
    },
    boundBy: ({ id }) =>
      (usage.state.bindings[id] ?? []).map((it) => `${it.kind} ${it.owner} ${it.name}`).sort(),
    sent: (call) => standIn.requests(call).length,
  };
}

describe('bindings', () => {
  test('come from every Worker and project, at one request each, and nothing else is kept', async () => {
    const app = await start({ workers: 300 });
    for (let n = 0; n < 12; n++) app.main.pagesProjects.set(`blog-${n}`, {});
    app.main.pagesProjects.set('last', { preview: { KV: app.config } });
    expect(app.sent(isExtra)).toBe(0);

    expect(await app.check()).toMatchObject({
      status: 'done',
      progress: { workers: 300, checked: 300, gaps: { workers: null, pages: null } },
    });
    expect(app.boundBy(app.config)).toEqual([
      'pages-preview last KV',
      'pages-production site FLAGS',
      'worker api SETTINGS',
    ]);
    expect(Object.keys(app.usage.state.bindings).sort()).toEqual(
      [app.config.id, app.cache.id].sort(),
    );
    expect(EXTRA_CALLS.map(app.sent)).toEqual([1, 300, 2, 0]);
    expect(JSON.stringify(app.usage.state)).not.toContain(PLAIN_VARIABLE);
  });

  test('are reused while fresh, and then follow a deploy', async () => {
    const app = await start();
    await app.check();
    app.main.workers.delete('api');
    app.main.workers.set('worker-1', { NEW: app.config });
    app.main.pagesProjects.clear();
    await app.check();
    expect(app.sent('list-workers')).toBe(1);

    await app.clock.advance(30_000);
    await app.check();
    expect([app.boundBy(app.config), app.boundBy(app.cache)]).toEqual([
      ['worker worker-1 NEW'],
      [],
    ]);
  });

  test('a stopped check takes up what is left, and so does one that another account displaced', async () => {
    const app = await start({ workers: 300 });
    const check = app.usage.checkBindings(app.main.id);
    await app.clock.advance(2000);
    await app.settle(app.usage.checkBindings(app.standIn.second.id).rested());
    expect(check.state.status).toBe('stopped');
    expect(check.state.progress.checked).toBeLessThan(300);

    expect(await app.check()).toMatchObject({ status: 'done', progress: { checked: 300 } });
    expect(app.sent('worker-settings')).toBeLessThanOrEqual(304);
  });

  test('a Worker that cannot be read is a gap, keeps what was known, and alone is tried again', async () => {
    const app = await start({ workers: 20 });
    await app.check();
    // For Workers this code is "unknown error", and says nothing of a namespace.
    const mend = app.standIn.inject(
      { kind: 'error', status: 500, code: 10013, message: 'workers.api.error.unknown' },
      { on: ({ target }) => target.includes('/api/settings'), times: Infinity },
    );
    expect((await app.check({ again: true })).progress).toMatchObject({
      checked: 19,
      gaps: { workers: { kind: 'server' } },
    });
    expect(app.boundBy(app.config)).toContain('worker api SETTINGS');

    mend();
    app.standIn.clearLog();
    expect((await app.check({ again: true })).progress.gaps.workers).toBeNull();
    expect(app.sent('worker-settings')).toBe(1);
  });

  test('a role that lists Workers and reads none costs a few calls, not 300', async () => {
    const app = await start({ workers: 300 });
    app.standIn.inject(
      { kind: 'error', status: 403, code: 10000, message: 'Authentication error' },
      { on: 'worker-settings', times: Infinity },
    );
    expect((await app.check()).progress.gaps).toMatchObject({
      workers: { kind: 'refused' },
      pages: null,
    });
    expect(app.sent('worker-settings')).toBeLessThan(15);
  });

  test.each(['{"bindings":[{"type":"kv_namespace","name":"KV"}]}', '[]', 'null'])(
    'the settings %s are a gap, and never "none found"',
    async (result) => {
      const app = await start({ workers: 1 });
      const body = `{"success":true,"errors":[],"result":${result}}`;
      app.standIn.inject({ kind: 'reply', status: 200, body }, { on: 'worker-settings' });
      expect((await app.check()).progress).toMatchObject({
        checked: 0,
        gaps: { workers: { kind: 'bad-reply' } },
      });
    },
  );

  test('a namespace is deleted at once while 300 Workers hang', async () => {
    const app = await start({ workers: 300 });
    const held = app.standIn.hold({ on: 'worker-settings' });
    const check = app.usage.checkBindings(app.main.id);
    await app.settle(held.reached);

    const before = app.clock.now();
    const plan = await app.settle(
      planDeleteNamespace(app.api, { namespace: app.namespaceOf(app.cache) }),
    );
    await app.settle(startRun(app.api, plan, { typed: 'CACHE' }).rested());
    expect(app.main.findNamespace('CACHE')).toBeUndefined();
    expect(app.clock.now() - before).toBeLessThan(1000);
    expect(check.state.status).toBe('running');
  });
});

describe('figures', () => {
  test.each(['plain', 'hyphenated'])('cover 31 days, with %s IDs', async (analyticsIds) => {
    const app = await start({ switches: { analyticsIds } });
    const { usage: recorded } = app.main;
    recorded.record(app.config, { reads: 9e9 }, 31);
    recorded.record(app.config, { reads: 100, lists: 1, size: { keys: 9, bytes: 900 } }, 30);
    recorded.record(app.config, { reads: 20, writes: 3, size: { keys: 5, bytes: 500 } }, 1);
    recorded.record(app.cache, { deletes: 4, size: { keys: 1, bytes: 10 } }, 7);
    recorded.record(app.cache, { reads: 7 });
    const [account, namespace] = (await app.figures()).map(({ answer }) => answer.figures);

    const today = Math.floor(app.clock.now() / DAY_MS) * DAY_MS;
    const size = { keys: 5, bytes: 500, day: today - DAY_MS };
    expect(namespace.totals).toEqual({ reads: 120, writes: 3, deletes: 0, lists: 1, size });
    expect(namespace.days.map(({ reads }) => reads)).toEqual([100, ...Array(28).fill(0), 20, 0]);
    expect(namespace.sizes.map((it) => it?.keys)).toEqual([9, ...Array(28), 5, undefined]);
    expect(account.namespaces.get(app.config.id)).toEqual(namespace.totals);
    expect(account.namespaces.get(app.cache.id)).toMatchObject({ deletes: 4, size: null });
    expect(account.days.at(-1)).toEqual({ day: today, reads: 7, writes: 0, deletes: 0, lists: 0 });

    await app.figures();
    expect(app.sent('graphql')).toBe(2);
  });

  test('are whole for an account of 1,000 busy namespaces', async () => {
    const app = await start();
    for (let n = 0; n < 998; n++) app.main.addNamespace(`N${n}`);
    const day = { reads: 1, writes: 1, deletes: 1, lists: 1, size: { keys: 1, bytes: 1 } };
    for (const namespace of app.main.namespaces.values()) {
      for (let daysAgo = 0; daysAgo < 11; daysAgo++) app.main.usage.record(namespace, day, daysAgo);
    }
    const all: any[] = [...(await app.figures())[0].answer.figures.namespaces.values()];
    expect(all.filter(({ lists, size }) => lists === 11 && size)).toHaveLength(1000);
  });

  test.each([
    ['not authorized for that account', 200, 'refused'],
    ['Unauthorized', 401, 'refused'],
    ['rate limiter budget depleted, try again after 5 minutes', 200, 'throttled'],
    ['unable to execute query, please try again later', 503, 'server'],
    ['cannot request data older than 2678400s', 200, 'rejected'],
  ])('"%s" in a %i is an error, and the last answer stays', async (message, status, kind) => {
    const app = await start();
    const [{ answer }] = await app.figures();
    app.standIn.inject(
      { kind: 'query-error', message, status },
      { on: 'graphql', times: Infinity },
    );
    expect((await app.figures({ again: true }))[0]).toMatchObject({ answer, error: { kind } });
  });

  test('cost what the price list says', async () => {
    const app = await start();
    const instant = app.main.addNamespace('FLAGS', { mode: 'instant' });
    const deleted = app.main.addNamespace('OLD');
    app.main.namespaces.delete(deleted.id);
    await app.settle(app.session.refresh());
    const size = { keys: 1, bytes: 3e9 };
    app.main.usage.record(app.config, { reads: 30e6, writes: 2e6, deletes: 1e5, lists: 1e5, size });
    app.main.usage.record(instant, { writes: 20, size: { keys: 1, bytes: 10_000 } });
    app.main.usage.record(deleted, { reads: 2e6, size });
    const [account, namespace] = (await app.figures()).map(({ answer }) => answer.figures);

    expect(monthlyCost(namespace.totals, { instant: false }).dollars).toBeCloseTo(
      15 + 10 + 1 + 1.5,
    );
    const usage = usageByNamespace(account, app.session.state.accounts[0].namespaces);
    expect(usage.map(({ namespace, cost }) => [namespace?.title, cost.dollars.toFixed(2)])).toEqual(
      [
        ['CACHE', '0.00'],
        ['CONFIG', '27.50'],
        ['FLAGS', '3.00'],
        [undefined, '1.00'],
      ],
    );
    // 22 million reads, a million writes and 2 GB are past what the plan includes.
    expect(accountCost(usage).beyondPaidPlan).toBeCloseTo(11 + 5 + 1 + 3);
  });

  test("tell what is left of the free plan's day", async () => {
    const app = await start();
    const needs = { reads: 0, writes: 700, deletes: 5, lists: 0 };
    const left = async (later = 0) =>
      quotaLeft(
        (await app.figures({ again: true }))[0].answer.figures,
        needs,
        app.clock.now() + later,
      );
    app.main.usage.record(app.config, { writes: 900 }, 1);
    app.main.usage.record(app.config, { writes: 400, deletes: 1010 });
    app.main.usage.record(app.cache, { writes: 20 });
    expect(await left()).toEqual([
      { what: 'writes', perDay: 1000, left: 580, needed: 700 },
      { what: 'deletes', perDay: 1000, left: 0, needed: 5 },
    ]);
    expect(await left(DAY_MS)).toBeNull();
    app.main.usage.record(app.cache, { reads: 5e6 });
    expect(await left()).toBe('paid');
  });
});

describe('a failure changes nothing else', () => {
  const error = (status, code, message = 'No') => ({ kind: 'error', status, code, message });

  test.each([
    ['a refusal', error(401, 10000)],
    ['a refused address', error(403, 9109, 'Cannot use the access token from location: 1.2.3.4')],
    ["KV's code for a spent quota", error(429, 10048)],
    ['throttling', { kind: 'throttle', retryAfter: 300 }],
    ["GraphQL's own rate limit", { kind: 'query-error', message: 'budget depleted', status: 429 }],
    ['silence', { kind: 'stall' }],
    ['a page', { kind: 'html', status: 502 }],
  ])('%s', async (_, fault) => {
    const app = await start();
    const { accounts, identities } = app.session.state;
    app.standIn.inject(fault, { on: isExtra, times: Infinity });
    const seen = new Set();
    app.standIn.intercept(() => void seen.add(JSON.stringify(app.connection.status)));

    const { gaps } = (await app.check()).progress;
    const errors = [gaps.workers, gaps.pages, ...(await app.figures()).map((it) => it.error)];
    expect(errors).not.toContain(null);
    expect(app.session.state.accounts).toBe(accounts);
    expect(app.session.state.identities).toBe(identities);
    expect([...seen]).toEqual(['{"online":true,"foreground":true,"waitingUntil":null}']);

    const before = app.clock.now();
    await app.settle(app.session.refresh());
    expect(app.clock.now() - before).toBeLessThan(1000);
  });
});

describe('permissions', () => {
  test.each([200, 403])(
    'a second sign-in that has them serves at once (status %i)',
    async (analyticsRefusalStatus) => {
      const app = await start({
        token: 'readWrite',
        workers: 50,
        switches: { analyticsRefusalStatus },
      });
      expect((await app.check()).progress.gaps).toMatchObject({
        workers: { kind: 'refused' },
        pages: { kind: 'refused' },
      });
      expect((await app.figures())[0].error.kind).toBe('refused');
      await app.check();
      await app.figures();
      expect(app.sent(isExtra)).toBe(4);

      await app.signIn(
        app.standIn.addToken([[app.main, 'read']], { extras: ['workers', 'analytics'] }),
      );
      await app.clock.advance(5000);
      expect(app.boundBy(app.config)).toEqual(['worker api SETTINGS']);
      expect(app.usage.state.accounts[app.main.id].error).toBeNull();
      expect(app.sent('worker-settings')).toBe(50);
      expect(app.access()).toEqual(['write']);
    },
  );

  test('a new sign-in takes up the account that was needed last', async () => {
    const app = await start({ token: 'bothAccounts' });
    await app.check();
    await app.settle(app.usage.checkBindings(app.standIn.second.id).rested());
    await app.check();
    await app.signIn(app.standIn.tokens.withExtras);
    await app.clock.advance(5000);
    expect(app.boundBy(app.config)).toContain('worker api SETTINGS');
  });

  test('a grant is not sent where it lacks the scope', async () => {
    const app = await start({ token: null });
    await app.signInWithOAuth({ extras: ['pages'] });
    expect(app.session.state.identities[0].extras).toEqual(['pages']);
    await app.check();
    await app.figures();
    expect(app.boundBy(app.config)).toEqual(['pages-production site FLAGS']);
    expect(EXTRA_CALLS.map(app.sent)).toEqual([0, 0, 1, 0]);
  });

  test('are asked for only when chosen', () => {
    const keysOf = (extras?) =>
      JSON.parse(
        new URL(tokenFormUrl({ write: false, extras })).searchParams.get('permissionGroupKeys'),
      ).map(({ key, type }) => `${key} ${type}`);
    const all = ['workers', 'pages', 'analytics'] as const;
    expect(keysOf()).toEqual(['workers_kv_storage read', 'account_settings read']);
    expect(keysOf(all).slice(2)).toEqual([
      'workers_scripts read',
      'page read',
      'account_analytics read',
    ]);
    expect(oauthScopes(false, all)).toEqual([
      ...oauthScopes(false),
      'workers-scripts.read',
      'page.read',
      'account-analytics.read',
    ]);
  });
});

test('signing out drops what is known and what is on its way, for that account alone', async () => {
  const app = await start({ token: null, workers: 300 });
  const { second, addToken } = app.standIn;
  const extras = ['workers', 'pages', 'analytics'];
  const kept = second.addNamespace('KEPT', { boundTo: 'portal' });
  await app.signIn(addToken([[app.main, 'write']], { extras }));
  await app.signIn(addToken([[second, 'write']], { extras }));
  await app.settle(app.usage.checkBindings(second.id).rested());
  await app.figures();
  app.usage.checkBindings(app.main.id);
  await app.clock.advance(1000);
  app.usage.loadAccount(app.main.id, { again: true });

  await app.settle(app.session.signOut(app.session.state.identities[0].id));
  app.standIn.clearLog();
  await app.clock.advance(60_000);
  expect(Object.values(app.usage.state).flatMap(Object.keys)).toEqual([second.id, kept.id]);
  expect(app.sent(isExtra)).toBe(0);
});
