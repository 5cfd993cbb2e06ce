import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromEditable, toEditable } from './editable-text';

const body = fc
  .array(fc.constantFrom('a', 'b', ' ', '😀', '\n', '\r\n', '\r'), { maxLength: 40 })
  .map((p) => p.join(''));
const stored = fc.tuple(fc.constantFrom('', '\ufeff'), body).map((pieces) => pieces.join(''));

test.each([
  ['a\nb', 'a\nc', 'a\nc'],
  ['a\r\nb\r\n', 'a\nnew\nb\n', 'a\r\nnew\r\nb\r\n'],
  ['\ufeffhi', 'ho', '\ufeffho'],
  ['a\r\nb\nc\rd', 'A\nb\nc\nD', 'A\r\nb\nc\rD'],
  ['a\r\nb\nc\r\n', 'a\nc\n', 'a\r\nc\r\n'],
  ['a\nb\r\nc', 'a\nb\nnew\nc', 'a\nb\r\nnew\r\nc'],
  ['a\rb\nc', 'a\n\nc', 'a\r\r\nc'],
])('%j edited to %j is stored as %j', (before, edited, after) => {
  expect(fromEditable(before, edited)).toBe(after);
});

test('text that was not edited is stored as it was', () => {
  fc.assert(
    fc.property(stored, (text) => fromEditable(text, toEditable(text)) === text),
    { seed: 2, numRuns: 1000 },
  );
});

test('what is stored reads back as what was typed', () => {
  fc.assert(
    fc.property(
      stored,
      body.map(toEditable),
      (text, typed) => toEditable(fromEditable(text, typed)) === typed,
    ),
    { seed: 3, numRuns: 1000 },
  );
});

test('changing one line leaves every line end alone', () => {
  const lines = fc.array(fc.constantFrom('\n', '\r\n', '\r'), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(lines, fc.nat(), (ends, pick) => {
      const text = ends.map((end, i) => `line ${i}.${end}`).join('');
      const edit = (whole) => whole.replace(`line ${pick % ends.length}.`, 'changed');
      expect(fromEditable(text, edit(toEditable(text)))).toBe(edit(text));
    }),
    { seed: 4 },
  );
});
