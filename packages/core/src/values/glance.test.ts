import { expect, test } from 'vitest';
import { encodeUtf8 } from '../model/bytes';
import { inspectValue } from './detect-type';
import { glanceAt } from './glance';

const glance = (name, text) => glanceAt(name, inspectValue(encodeUtf8(text)));

test('the flags of a JSON value are found at any depth, and a flip changes one word', () => {
  const text = '{ "a": true,\r\n "n": 1.10, "b": {"new-ui": "Off"}, "s": "{\\"c\\":false}" }';
  const { fields } = glance('flags', text);
  expect(fields.map(({ path, on }) => [path, on])).toEqual([
    ['a', true],
    ['b["new-ui"]', false],
    ['s.c', false],
  ]);
  expect(fields[1].flipped()).toBe(text.replace('Off', 'On'));
  expect(fields[2].flipped()).toBe(text.replace('false', 'true'));
});

test('a value that is one flag has no fields, and is no secret under any name', () => {
  expect(glance('token-rotation', 'true')).toMatchObject({
    flag: { on: true },
    fields: [],
    isSecret: false,
  });
});

test('a secret is told by the name of the key, or of a field that would show', () => {
  expect(glance('api-token', 'abc').isSecret).toBe(true);
  expect(glance('stripe', '{"apiKey":"abc"}').isSecret).toBe(true);
  expect(glance('origin', 'https://example.com/?token=abc').isSecret).toBe(true);
  expect(glance('limits', '{"perMinute":600}').isSecret).toBe(false);
});

test('the start of a value is one line, and says when it is not all', () => {
  expect(glance('k', '{\n  "a": 1\n}').start).toBe('{ "a": 1 }');
  expect(glance('k', 'x'.repeat(500)).start).toBe(`${'x'.repeat(120)}…`);
  expect(glanceAt('k', inspectValue(Uint8Array.of(0xff))).start).toBeNull();
});
