// Several layers retry, and `cloudflare/retries.ts` says how they add up. These tests make a fault
// last for ever, and count what Cloudflare receives from all the layers together.

import { describe, expect, test } from 'vitest';
import { planExport, planImport, readKey } from '../src';
import { signedInApp } from './support/app';
import {
  EVERYTHING,
  fileOf,
  memoryFile,
  numberedKeys,
  review,
  reviewEdit,
  start,
} from './support/runs';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const FAULTS = {
  'a server error': { kind: 'html', status: 503 },
  'a lost reply': { kind: 'drop' },
  'no reply': { kind: 'stall' },
  'a refusal': { kind: 'error', status: 401, code: 10000, message: 'Authentication error' },
  'a 429': { kind: 'throttle' },
  'a 429 with Retry-After': { kind: 'throttle', retryAfter: 10 },
};

// The check of the network carries no token, and is left to succeed.
const hasToken = ({ headers }) => !!headers.authorization;

// An OAuth sign-in has one more layer than a token, since it is renewed after a refusal.
const appWithKeys = () => signedInApp({ keys: numberedKeys(200), oauth: true });

/** What had been sent when the work gave up, which it must do within `limitMs`. */
async function sentUntilGivenUp({ standIn, clock }, fault, on, work, limitMs) {
  standIn.clearLog();
  standIn.inject(fault, { on, times: Infinity });
  let sent;
  void work().then(() => (sent = standIn.requests(hasToken)));
  await clock.advance(limitMs);
  expect(sent, 'The work has given up').toBeDefined();
  return sent;
}

const tries = (sent, call) => sent.filter((request) => request.call === call).length;

describe.each(Object.entries(FAULTS))('with %s every time', (_, fault) => {
  const isThrottle = fault.kind === 'throttle';

  test('opening a key gives up', async () => {
    const app = await appWithKeys();
    const open = () =>
      readKey(app.api, app.namespace, { name: 'key:00000' }, { purpose: 'show' }).catch(() => {});
    const sent = await sentUntilGivenUp(app, fault, hasToken, open, 2 * MINUTE);
    expect(tries(sent, 'get-value')).toBeGreaterThan(1);
    expect(tries(sent, 'get-value')).toBeLessThanOrEqual(isThrottle ? 11 : 3);
  });

  test('a single change gives up, and then sends no write', async () => {
    const app = await appWithKeys();
    const plan = await reviewEdit(app, 'key:00000', { text: 'new' });
    const run = () => start(app, plan).rested();
    const sent = await sentUntilGivenUp(app, fault, 'write', run, 2 * MINUTE);
    expect(tries(sent, 'bulk-put')).toBeGreaterThan(1);
    expect(tries(sent, 'bulk-put')).toBeLessThanOrEqual(isThrottle ? 9 : 3);

    await app.clock.advance(HOUR);
    expect(app.standIn.requests('write')).toHaveLength(tries(sent, 'bulk-put'));
  });

  test.each([1, 1500])('an import of %i keys gives up', async (count) => {
    const app = await appWithKeys();
    const file = fileOf(numberedKeys(count, 'new:').map(([key, value]) => ({ key, value })));
    const preview = await review(app, planImport(app.api, { namespace: app.namespace, file }));
    let run;
    const work = () => (run = start(app, preview)).rested().then(run.close);
    const sent = await sentUntilGivenUp(app, fault, 'write', work, 10 * MINUTE);
    expect(tries(sent, 'bulk-put')).toBeLessThanOrEqual(count > 1 ? 200 : isThrottle ? 39 : 5);
    expect(sent.length).toBeLessThanOrEqual(600);
  });

  test('an export gives up', async () => {
    const app = await appWithKeys();
    const selection = { namespace: app.namespace, scope: EVERYTHING };
    const preview = await review(app, planExport(app.api, selection));
    const run = () => start(app, preview, { file: memoryFile().writer }).rested();
    const sent = await sentUntilGivenUp(app, fault, hasToken, run, HOUR);
    expect(sent.length).toBeLessThanOrEqual(600);
  });
});

test('a lost write that cannot be read back is read again without end, but seldom', async () => {
  const app = await appWithKeys();
  const plan = await reviewEdit(app, 'key:00000', { text: 'new' });
  let hasWritten = false;
  app.standIn.intercept((request) => {
    hasWritten ||= request.call === 'bulk-put';
    return hasWritten && hasToken(request) ? FAULTS['a server error'] : undefined;
  });
  const run = start(app, plan);
  await app.clock.advance(10 * MINUTE);

  app.standIn.clearLog();
  await app.clock.advance(10 * MINUTE);
  expect(run.state.progress.settling).toBe(true);
  expect(app.standIn.requests(hasToken).length).toBeGreaterThan(0);
  expect(app.standIn.requests(hasToken).length).toBeLessThanOrEqual(120);
  run.close();
});
