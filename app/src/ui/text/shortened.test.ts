import { expect, test } from 'vitest';
import { shortened } from './shortened';

test.each([
  ['user:42:a', 'user:42:a'],
  ['user:42:profile', 'user:…ile'],
  ['😀'.repeat(10), '😀😀😀😀😀…😀😀😀'],
])('%s in nine characters is %s', (text, shown) => expect(shortened(text, 9)).toBe(shown));
