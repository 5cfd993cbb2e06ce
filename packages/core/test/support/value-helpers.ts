import fc from 'fast-check';

/** Runs lazy work to its end, or until it has given `most` items. */
export function drain(lazy, most = Infinity) {
  const items = [];
  while (items.length < most) {
    const step = lazy.next();
    if (step.done) return { items, result: step.value };
    if (step.value) items.push(step.value);
  }
  return { items };
}

export const rowText = (row) => row.spans.map((span) => span.text).join('');

const space = fc.constantFrom('', '', '', ' ', '\n', '\r\n  ', '\t');
const padded = (token) => fc.tuple(space, token, space).map((pieces) => pieces.join(''));
const string = fc
  .array(fc.constantFrom('a', 'é', '😀', ' ', ',', ':', '{', ']', '\\"', '\\\\', '\\u00e9', '\\/'))
  .map((pieces) => `"${pieces.join('')}"`);

/** JSON as people write it: any spacing, repeated names, and tokens that parsing would respell. */
export const jsonText = fc.letrec((tie) => ({
  value: padded(
    fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('true', 'null', '-0', '1.50', '1e400', '12345678901234567890'),
      string,
      fc.array(tie('value'), { maxLength: 4 }).map((items) => `[${items.join(',') || ' '}]`),
      fc
        .array(fc.tuple(padded(string), tie('value')), { maxLength: 4 })
        .map((fields) => `{${fields.map((field) => field.join(':')).join(',')}}`),
    ),
  ),
})).value;

/** `jsonText`, more often than not with one character put in, taken out or replaced. */
export const damagedJson = fc
  .tuple(jsonText, fc.nat(), fc.nat(1), fc.constantFrom('', '', ...'{}[]",:\\ 1a\n\x01\x03\ufeff'))
  .map(([text, pick, cut, put]) => {
    const at = pick % text.length;
    return text.slice(0, at) + put + text.slice(at + cut);
  });
