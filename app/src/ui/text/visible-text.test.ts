import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shortened, textPieces, visibleText } from './visible-text';

test.each([
  ['user:42 profile', 'user:42 profile'],
  ['  padded ', '␣␣padded␣'],
  ['a\r\nb\t\0', 'a‹CR›‹LF›b‹TAB›‹U+0000›'],
  ['photo\u202Egnp.exe', 'photo‹U+202E›gnp.exe'],
  ['\uFEFFa\u00A0b\u200B', '‹BOM›a‹U+00A0›b‹U+200B›'],
  ['مستخدم:👩‍💻', 'مستخدم:👩‍💻'],
])('%j is shown as %j', (stored, shown) => expect(visibleText(stored)).toBe(shown));

test('a symbol inside the shared prefix does not move where the dimming ends', () => {
  expect(textPieces('a\n:b', 3)).toEqual([
    { text: 'a', kind: 'dimmed' },
    { text: '‹LF›', kind: 'symbol' },
    { text: ':', kind: 'dimmed' },
    { text: 'b', kind: 'plain' },
  ]);
});

test('the pieces spell the whole text, wherever the dimming ends', () => {
  const names = fc.string({ unit: fc.constantFrom(' ', 'a', ':', '\n', '\u202E', '😀') });
  fc.assert(
    fc.property(names, fc.nat(20), (name, dimmed) => {
      const drawn = textPieces(name, dimmed).map((piece) => piece.text);
      expect(drawn.join('')).toBe(visibleText(name));
    }),
    { seed: 1 },
  );
});

test.each([
  ['user:42:a', 'user:42:a'],
  ['user:42:profile', 'user:…ile'],
  ['😀'.repeat(10), '😀😀😀😀😀…😀😀😀'],
])('%s in nine characters is %s', (text, shown) => expect(shortened(text, 9)).toBe(shown));
