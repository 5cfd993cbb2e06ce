import { encodeUtf8, inspectValue, toStoredValue } from '@cloud-kv/core';
import fc from 'fast-check';
import { formFor, keyFormSchema, toEdit } from './key-form';

const NOW = 1_800_000_000_000;
const SECONDS = NOW / 1000;

const open = (bytes, entry = {}) => ({
  kind: 'found',
  record: { name: 'k', expiration: null, metadata: null, ...entry, ...toStoredValue(bytes) },
  value: inspectValue(bytes),
});

function problems(changes) {
  const { error } = keyFormSchema(() => NOW).safeParse({ ...formFor(null, 'k', NOW), ...changes });
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe('rules', () => {
  const TOO_SOON = 'Expiration must be at least 60 seconds away';
  const ttl = (typed) => ({ expiration: { mode: 'ttl', ttl: typed, at: 0 } });
  const at = (time) => ({ expiration: { mode: 'at', ttl: '', at: time } });

  test.each([
    [ttl('59'), [TOO_SOON]],
    [ttl('60'), []],
    [ttl(''), ['A TTL is a whole number of seconds']],
    [ttl('1e3'), ['A TTL is a whole number of seconds']],
    [at(NOW + 59_000), [TOO_SOON]],
    [at(NOW + 60_000), []],
    [{ name: '..' }, ['A key cannot be named "." or ".."']],
    [{ name: 'é'.repeat(257) }, ['A key name can be at most 512 bytes']],
    [{ metadata: '{a:1}' }, ['Metadata must be valid JSON']],
    [{ metadata: '\ufeff{}' }, ['Metadata must be valid JSON']],
    [{ metadata: `[ "${'x'.repeat(1020)}" ]` }, []],
    [{ metadata: `["${'é'.repeat(511)}"]` }, ['Metadata can be at most 1,024 bytes']],
  ])('%#', (changes, messages) => {
    expect(problems(changes)).toEqual(messages);
  });
});

describe('the edit', () => {
  test('is empty for a form that was not touched, whatever the key holds', () => {
    const value = fc.oneof(
      fc.uint8Array(),
      fc.constantFrom('\ufeffa\r\nb\rc\n', '').map(encodeUtf8),
    );
    fc.assert(
      fc.property(value, (bytes) => {
        const opened = open(bytes, {
          expiration: SECONDS + 4321,
          metadata: '{"id":12345678901234567890}',
        });
        expect(toEdit(formFor(opened, '', NOW), opened, undefined)).toEqual({
          name: 'k',
          basis: opened.record,
        });
      }),
      { seed: 1 },
    );
  });

  test('clears what the user cleared', () => {
    const opened = open(encodeUtf8('v'), { expiration: SECONDS + 600, metadata: '0' });
    const form = formFor(opened, '', NOW);
    const cleared = { ...form, metadata: ' ', expiration: { ...form.expiration, mode: 'none' } };
    expect(toEdit(cleared, opened, undefined)).toMatchObject({
      expiry: { expiration: null },
      metadata: null,
    });
  });
});
