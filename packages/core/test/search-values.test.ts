import { expect, test } from 'vitest';
import {
  encodeUtf8,
  planDelete,
  planKeyCopy,
  planWrite,
  readKey,
  startValueSearch,
  WHOLE_NAMESPACE,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, numberedKeys, resume } from './support/runs';

async function searchFor(text, keys) {
  const app = await signedInApp({ keys });
  const { api, namespace } = app;
  const listing = api.store.listing(namespace);
  await app.settle(listing.loadAll(WHOLE_NAMESPACE, api.store.listPage(api, namespace)));
  const listed = () => [{ namespace, keys: listing.state.keys.all }];
  const search = startValueSearch(api, listed(), { text, ignoreCase: false, reader: 'fast' });
  const hits = () =>
    search.state.progress.found.flatMap((group) =>
      group.keys.map(({ name, excerpt }) => [name, excerpt]),
    );
  return { ...app, search, listed, hits };
}

test("hits follow the app's edits and deletes, and what a later read finds", async () => {
  const app = await searchFor('old', [
    ['a', 'old a'],
    ['b', 'old b'],
    ['c', 'old c'],
    ['d', 'other'],
  ]);
  const { api, namespace, search, hits, settle } = app;
  const write = (name, text) =>
    confirm(app, planWrite(api, { namespace, name, basis: null, value: encodeUtf8(text) }));
  await settle(search.rested());

  await write('a', 'new a');
  await write('d', 'gold');
  await confirm(app, planDelete(api, { namespace, name: 'b' }));
  expect(hits()).toEqual([
    ['c', 'old c'],
    ['d', 'gold'],
  ]);

  app.store.delete('c');
  await settle(readKey(api, namespace, { name: 'c' }, { purpose: 'show' }));
  expect(hits()).toEqual([['d', 'gold']]);
});

test('a hit that is renamed counts as not searched under its new name', async () => {
  const app = await searchFor('v', [['a', 'v']]);
  const { api, namespace, search } = app;
  await app.settle(search.rested());
  expect(search.countUnsearched(app.listed())).toBe(0);

  await confirm(
    app,
    planKeyCopy(api, { from: { namespace, name: 'a' }, to: { namespace, name: 'b' }, move: true }),
  );
  await app.clock.advance(1000);
  expect([app.hits(), search.countUnsearched(app.listed())]).toEqual([[], 1]);
});

test('it stops, and resumes without counting a key twice', async () => {
  const app = await searchFor('value 4', numberedKeys(5000));
  const { search, standIn } = app;
  const leave = standIn.intercept(() => void (search.state.progress.searched > 0 && search.stop()));
  await app.settle(search.rested());
  expect(search.state.status).toBe('stopped');
  expect(search.state.progress.searched).toBeLessThan(5000);

  leave();
  await resume(app, search);
  expect(search.state).toMatchObject({ status: 'done', progress: { searched: 5000, unread: 0 } });
  expect(app.hits()).toHaveLength(1111);
});
