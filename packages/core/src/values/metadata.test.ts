import { expect, test } from 'vitest';
import { metadataColumns, metadataFields, metadataRest } from './metadata';

const keysWith = (...all) => all.map((metadata) => ({ name: 'k', expiration: null, metadata }));

test('fields keep their tokens as stored', () => {
  expect([
    ...metadataFields('{"id":9007199254740993,"__proto__":{"a":[1.10]},"\\u00e9":"x"}'),
  ]).toEqual([
    ['id', '9007199254740993'],
    ['__proto__', '{"a":[1.10]}'],
    ['é', '"x"'],
  ]);
});

test('the commonest fields get columns, and the last column takes what is left', () => {
  const keys = keysWith('{"a":1,"b":2}', '{"b":3,"c":4}', null);
  expect(metadataColumns(keys, 3)).toEqual({ fields: ['b', 'a', 'c'], hasRest: false });
  expect(metadataColumns(keys, 2)).toEqual({ fields: ['b'], hasRest: true });
  expect(metadataRest('{"a":1,"b":2}', ['b'])).toBe('{"a":1}');
  expect(metadataRest('{"b":2}', ['b'])).toBeNull();
});

test.each(['0', 'false', '""', '[1]'])(
  'the metadata %s has no fields, and is still shown',
  (json) => {
    expect(metadataColumns(keysWith(json), 3)).toEqual({ fields: [], hasRest: true });
    expect(metadataRest(json, [])).toBe(json);
  },
);
