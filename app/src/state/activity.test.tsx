import { planDelete, startRun } from '@cloud-kv/core';
import { createStandIn } from '@cloud-kv/stand-in';
import { renderHook } from '@testing-library/react-native';
import { platformFetch } from '../platform/fetch';
import { recordActivity, useActivity } from './activity';
import { currentApi, currentSession, findNamespace } from './session';

jest.mock('../platform/fetch', () => ({ platformFetch: jest.fn() }));

test('Activity keeps 100 entries, and drops the oldest journals past 160 MB', async () => {
  const standIn = createStandIn();
  const store = standIn.main.addNamespace('CONFIG');
  platformFetch.mockImplementation(standIn.fetch);
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });

  for (let i = 0; i < 101; i++) {
    const name = `k${i}`;
    store.put(name, 'v');
    const plan = await planDelete(currentApi(), { namespace: findNamespace(store.id), name });
    const run = startRun(currentApi(), plan);
    await run.rested();
    // As if it had replaced 50 MB. Really reading so much would take minutes here.
    const { weight } = run.journal;
    run.journal.weight = () => weight() && 50 * 1024 * 1024;
    recordActivity(name, run, 1);
  }

  const { result } = await renderHook(useActivity);
  expect(result.current).toHaveLength(100);
  const undoable = result.current.filter(({ changes }) => changes.length > 0);
  expect(undoable.map(({ subject }) => subject)).toEqual(['k100', 'k99', 'k98']);
  expect(result.current[3]).toMatchObject({ gap: 'dropped', samples: [{ line: { before: 'v' } }] });
  expect(result.current[3].journal.weight()).toBe(0);
});
