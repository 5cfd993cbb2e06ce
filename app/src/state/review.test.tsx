import { planDelete } from '@cloud-kv/core';
import { createStandIn } from '@cloud-kv/stand-in';
import { waitFor } from '@testing-library/react-native';
import { platformFetch } from '../platform/fetch';
import { createReview } from './review';
import { currentSession, findNamespace } from './session';

jest.mock('../platform/fetch', () => ({ platformFetch: jest.fn() }));

const until = (check) => waitFor(check, { timeout: 20_000 });

test('Confirm carries out the plan that it was drawn for, and never a fresher one', async () => {
  const standIn = createStandIn();
  const store = standIn.main.addNamespace('CONFIG', { keys: [['k', 'old']] });
  platformFetch.mockImplementation(standIn.fetch);
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  const planner = (kv) => planDelete(kv, { namespace: findNamespace(store.id), name: 'k' });
  const { state, confirm, end } = createReview('id', planner, {}, { onStart() {}, onDone() {} });
  await state.stage.job.rested();
  const drawn = state.stage.plan;

  store.put('k', 'hot fix');
  confirm(drawn, {});
  await until(() => expect([state.heldBack.length, state.stage.name]).toEqual([1, 'reviewing']));
  confirm(drawn, {});
  await until(() => expect(state.busy).toBe(false));
  expect(state.stage.name).toBe('reviewing');

  confirm(state.stage.plan, {});
  await until(() => expect(store.names()).toEqual([]));
  await end();
  await currentSession().signOut(currentSession().state.identities[0].id);
});
