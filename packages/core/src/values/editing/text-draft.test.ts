import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextDraft } from './text-draft';

const LONG = Array.from({ length: 90_000 }, (_, n) => `${n}😀`).join('');

test('a draft is what its changes make of the text, across any pieces', () => {
  const place = fc.oneof(fc.nat(), fc.integer({ min: 131_068, max: 131_076 }));
  const edit = fc.array(fc.tuple(place, place, fc.constantFrom('', 'a', LONG)), { maxLength: 3 });
  fc.assert(
    fc.property(
      fc.constantFrom('', 'abc', LONG),
      fc.array(edit, { maxLength: 4 }),
      (text, edits) => {
        const draft = createTextDraft(text);
        for (const picks of edits) {
          const places = picks
            .flatMap(([from, to]) => [from, to].map((pick) => pick % (text.length + 1)))
            .sort((a, b) => a - b);
          const changes = picks.map(([, , insert], i) => [
            places[2 * i],
            places[2 * i + 1],
            insert,
          ]);
          draft.apply(changes);
          for (const [from, to, insert] of changes.reverse()) {
            text = text.slice(0, from) + insert + text.slice(to);
          }
          expect([draft.text() === text, draft.length()]).toEqual([true, text.length]);
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a draft is edited until the edit is taken back', () => {
  const draft = createTextDraft(LONG);
  draft.apply([[300_000, 300_001, 'x']]);
  expect(draft.isEdited()).toBe(true);
  draft.apply([[300_000, 300_001, LONG[300_000]]]);
  expect(draft.isEdited()).toBe(false);
});
