import { renderHook } from '@testing-library/react-native';
import { recordActivity, useActivity } from './activity';

function finishedWrite(name, value) {
  const after = { name, value, base64: false, expiration: null, metadata: null };
  return {
    plan: { kind: 'write-key', bulk: false, row: () => ({ name }) },
    progress: { state: 'done', counts: { done: 1 } },
    applied: () => [{ name, before: null, after }],
  };
}

test('Activity keeps 100 entries, and the values of the newest 64 MiB', async () => {
  const large = 'x'.repeat(25 * 1024 * 1024);
  for (let i = 0; i < 120; i++) recordActivity(`${i}`, finishedWrite(`k${i}`, large));

  const { result } = await renderHook(useActivity);
  expect(result.current).toHaveLength(100);
  const undoable = result.current.filter(({ applied }) => applied.length > 0);
  expect(undoable.map(({ subject }) => subject)).toEqual(['k119', 'k118']);
});
