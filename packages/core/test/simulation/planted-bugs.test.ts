// A judge that cannot fail proves nothing. Each bug here is planted from outside, in what core is
// given: its `fetch`, its `Kv`, its store or the confirmed plan.

import { expect, test } from 'vitest';
import { failures, simulate } from './simulate';

const MAX_SEEDS = 400;
/** One small change, with no trouble but what a bug needs to show itself. */
const PLAIN = { size: 12, acts: 1, rivalry: 0, mischiefs: [], faultRate: 0, eagerness: 0 };
const NO_LAG = { readLagMs: 0, listLagMs: 0 };
const LAG = { readLagMs: 60_000, listLagMs: 60_000 };

const inRequests = (change) => ({
  kv: (kv) => ({ ...kv, send: (id, request) => change(request, (it) => kv.send(id, it)) }),
});
const inWrites = (change) =>
  inRequests((request, send) => (request.write ? change(request, send) : send(request)));
const inOperations = (change) => ({
  plan: (plan) => ({ ...plan, operation: (row) => ({ ...plan.operation(row), ...change }) }),
});
const inWriteNews = (change) => ({
  store(store) {
    const { noteWrites } = store;
    store.noteWrites = (namespace, writer, writes, news) =>
      noteWrites(namespace, writer, writes, { ...news, ...change(news) });
  },
});
const inBulkTexts = (change) =>
  inRequests(async (request, send) => {
    const reply = await send(request);
    for (const entry of Object.values(reply.result?.values ?? {})) if (entry) change(entry);
    return reply;
  });

const BUGS = [
  {
    bug: 'ignoring unsuccessful_keys',
    plant: inWrites(async (request, send) => ({ ...(await send(request)), result: null })),
    setting: { kinds: ['import'], mischiefs: ['partialSuccess'] },
    caught: '"done" is true',
  },
  {
    bug: 'trusting a damaged bulk value',
    plant: inBulkTexts((entry) => (entry.value = entry.value.replace(/^\ufffdPNG\ufffd/, 'PNG'))),
    setting: { kinds: ['export'], size: 60 },
    caught: 'What is written is a whole record, as reviewed',
  },
  {
    bug: 'skipping the stale check',
    plant: inOperations({ anyVersion: true }),
    setting: { kinds: ['edit'], eagerness: 0.1 },
    caught: 'No key is overwritten that has visibly changed',
  },
  {
    bug: 'forgetting that a reply was lost',
    plant: inWrites((request, send) =>
      send({ ...request, write: { ...request.write, onFailure() {} } }),
    ),
    setting: { kinds: ['edit'], mischiefs: ['serverFault'] },
    caught: /"(not-attempted|held-back)" is true/,
  },
  {
    bug: 'deleting a source whose copy is not confirmed',
    plant: inWrites((request, send) => send(request).catch(() => ({ result: null }))),
    setting: { kinds: ['rename'], mischiefs: ['refusedWrite'] },
    caught: 'A rename loses no key',
  },
  {
    bug: 'not counting requests against the budget',
    plant: {
      fetch: (fetch) => (url, init) => {
        if (url.includes('/values/')) fetch(url, init).catch(() => {});
        return fetch(url, init);
      },
    },
    setting: { kinds: ['export'], size: 550, switches: { bulkGet: 'absent', rateLimit: false } },
    caught: 'No five minutes go over the budget',
  },
  {
    bug: 'writing on a look that has grown old',
    plant: inWrites((request, send) =>
      send({ ...request, write: { ...request.write, onLeave() {} } }),
    ),
    setting: { kinds: ['edit'], mischiefs: ['throttle'], eagerness: 0.2, switches: NO_LAG },
    caught: 'No key is overwritten that has visibly changed',
  },
  {
    bug: 'runs that do not know of each other',
    plant: { store: ({ pending }) => (pending.disturbed = () => false) },
    setting: { kinds: ['expiration', 'deleteKeys'], rivalry: 1 },
    caught: 'No key is overwritten that has visibly changed',
  },
  {
    bug: 'laying its own write over a rollback for two minutes',
    plant: inWriteNews(({ until }) => ({ until: until + 60_000 })),
    setting: {
      kinds: ['edit'],
      acts: 3,
      eagerness: 0.3,
      switches: { readLagMs: 3000, listLagMs: 0 },
    },
    caught: /A review shows what the key held|An open key shows|A mark goes/,
  },
  {
    bug: 'showing a late answer as the truth',
    plant: inWriteNews(() => ({ until: 0 })),
    setting: { kinds: ['edit'], switches: LAG },
    caught: 'An open key shows what Cloudflare answered',
  },
  {
    bug: 'a tree that does not hear of writes',
    plant: {
      store(store) {
        const { listing } = store;
        store.listing = (namespace) => Object.assign(listing(namespace), { apply() {} });
      },
    },
    setting: { kinds: ['deleteKeys'] },
    caught: 'A listing shows what Cloudflare answered',
  },
  {
    bug: 'putting a record together from two versions',
    plant: inBulkTexts((entry) => (entry.metadata = null)),
    setting: { kinds: ['export'] },
    caught: 'What is written is a whole record, as reviewed',
  },
  {
    bug: 'a sync that deletes without its copies',
    plant: inOperations({ needs: undefined }),
    setting: { kinds: ['sync'], mischiefs: ['stubbornKeys'] },
    caught: 'A sync deletes only once its copies are made',
  },
  {
    bug: 'writing a row that was left out',
    plant: inOperations({ skip: null }),
    setting: { kinds: ['import'] },
    caught: 'No key outside the plan changes',
  },
  {
    bug: 'a plan that misses a key',
    plant: inRequests(async (request, send) => {
      const reply = await send(request);
      return request.path.includes('/keys?') ? { ...reply, result: reply.result.slice(1) } : reply;
    }),
    setting: { kinds: ['export'] },
    caught: 'A plan holds every key that was asked for',
  },
  {
    bug: 'an undo that leaves out a key',
    plant: {
      plan: (plan) => (plan.kind === 'undo' ? inOperations({ skip: 'No' }).plan(plan) : plan),
    },
    setting: { kinds: ['import'] },
    caught: /A run does all that it can|After a run and its undo/,
  },
  {
    bug: 'an undo that deletes the only copy',
    plant: inOperations({ needs: undefined }),
    setting: { kinds: ['renameKey'], mischiefs: ['partialSuccess'] },
    caught: 'An undo never deletes the only copy',
  },
];

test.each(BUGS)('the simulation catches $bug', async ({ plant, setting: own, caught }) => {
  const setting = { ...PLAIN, ...own };
  for await (const { seed, problem } of failures(1, MAX_SEEDS, { plant, setting })) {
    if (!problem.match(caught)) continue;
    // Without the bug, the same seed keeps every promise.
    return expect(simulate(seed, { setting })).resolves.toBeUndefined();
  }
  expect.fail(`None of ${MAX_SEEDS} seeds objected that: ${caught}`);
});
