import * as zlib from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drain, jsonText } from '../../../test/support/value-helpers';
import { editableEncoding } from '../decoders/decode-value';
import { inspectValue } from '../detect-type';
import { openForEditing, saveEdited } from './editable-value';

function open(stored, decoded = false) {
  const value = inspectValue(Buffer.from(stored));
  return drain(openForEditing(value, decoded ? editableEncoding(value) : undefined)).result;
}

function save(opened, edit, compact?) {
  const { bytes, problem } = drain(saveEdited(opened, edit(opened.text), compact)).result;
  return problem ?? (bytes && Buffer.from(bytes));
}

const edited = (stored, edit, compact?) => save(open(stored), edit, compact)?.toString() ?? null;
const replacing = (old, fresh) => (text) => text.replace(old, fresh);

const VALUE_OR_NAME = /"(?:[^"\\]|\\.)*"|[^\s,:[\]{}"]+/g;
const withoutSpaces = (text) => text.replace(/("(?:[^"\\]|\\.)*")|\s+/g, '$1');

describe('edit formatted, save as stored', () => {
  test('JSON on one line is edited indented, and stored on one line', () => {
    const stored = '{"a":1,"b":{"c":[1,2]}}';
    expect(open(stored).text).toBe(JSON.stringify(JSON.parse(stored), null, 2));
    expect(edited(stored, replacing('1', '7'))).toBe('{"a":7,"b":{"c":[1,2]}}');
    expect(edited(stored, replacing('1,', '1,\n  "new": "a b",'))).toBe(
      '{"a":1,"new":"a b","b":{"c":[1,2]}}',
    );
  });

  test.each(['{"a": 1}', '{\n\t"a":1\n}', '[1 ]', '"a"', '{"a":1', 'a b'])(
    '%j opens as it is',
    (stored) => expect(open(stored)).toMatchObject({ text: stored, isCompact: false }),
  );

  test('only the edited tokens differ, in any layout', () => {
    const body = jsonText.map((json) => `[${json},1.10]`);
    const stored = fc
      .tuple(
        fc.constantFrom('', '', '\ufeff', ' '),
        fc.oneof(body, body.map(withoutSpaces)),
        fc.constantFrom('', '', '\n', '\r\n'),
      )
      .map((pieces) => pieces.join(''));
    const picks = fc.uniqueArray(fc.nat(12), { maxLength: 4 });
    const token = fc.constantFrom('"a , b"', '"\\u0041\\""', '"$&"');

    fc.assert(
      fc.property(stored, picks, token, (text, chosen, fresh) => {
        function edit(whole) {
          let count = 0;
          return whole.replace(VALUE_OR_NAME, (old) => (chosen.includes(count++) ? fresh : old));
        }
        expect(edited(text, edit)).toBe(edit(text) === text ? null : edit(text));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('an edit that breaks the JSON still adds no indents', () => {
    const stored = jsonText.map((json) => `[${withoutSpaces(json)},"a b",0]\n`);
    fc.assert(
      fc.property(stored, (text) => {
        const edit = replacing('"a b"', '"a" b"');
        expect(edited(text, edit)).toBe(edit(text));
      }),
      { seed: 2 },
    );
    expect(edited('{"a":1}', () => 'closed for  the day\n')).toBe('closed for  the day\n');
  });

  test('whitespace alone is no edit, unless the indents are to be stored', () => {
    expect(edited('{"a":1}', (text) => `\n${text} \n`)).toBeNull();
    expect(edited('{"a":1}\r\n', String, false)).toBe('{\r\n  "a": 1\r\n}\r\n');
    expect(edited('{"a":1}\n', (text) => text.trim())).toBe('{"a":1}');
  });

  test('what could not be stored as typed is refused', () => {
    expect(save(open('a'), () => 'a\ud83d')).toMatch(/surrogate/);
    expect(save(open('a'), () => 'é'.repeat(14_000_000))).toMatch(/at most 25 MiB/);
  });
});

describe('edit decoded, store encoded', () => {
  const COMPRESSIONS = [
    ['gzip', zlib.gzipSync, zlib.gunzipSync],
    ['zlib', zlib.deflateSync, zlib.inflateSync],
    ['raw deflate', zlib.deflateRawSync, zlib.inflateRawSync],
  ];
  const switchOff = replacing('true', 'false');

  test.each(COMPRESSIONS)('%s', (_, compress, expand) => {
    const opened = open(compress('{"on":true}'), true);
    expect(opened.text).toBe('{\n  "on": true\n}');
    expect(expand(save(opened, switchOff)).toString()).toBe('{"on":false}');
    expect(save(opened, String)).toBeNull();

    const words = fc.array(fc.tuple(fc.string({ unit: 'grapheme' }), fc.nat(9000)));
    fc.assert(
      fc.property(words, (runs) => {
        const text = `x${runs.map(([word, times]) => word.repeat(times)).join('')}`;
        expect(expand(save(opened, () => text, false)).toString() === text).toBe(true);
      }),
      { seed: 3, numRuns: 15 },
    );
  });

  test.each(COMPRESSIONS)('%s with more after it is not opened', (_, compress) => {
    const stored = Buffer.concat([compress('{"on":true}'), compress('{"and":"more"}')]);
    expect(open(stored, true).problem).toMatch(/could lose data/);
  });

  test('gzip keeps the time and file name in its header, and must match its checksum', () => {
    const header = Buffer.from('\x1f\x8b\x08\x08time\0\x03flags.json\0', 'latin1');
    const stored = Buffer.concat([header, zlib.gzipSync('true').subarray(10)]);
    const saved = save(open(stored, true), switchOff);
    expect(saved.subarray(0, header.length)).toEqual(header);
    expect(zlib.gunzipSync(saved).toString()).toBe('false');
    expect(open(stored.with(-6, 0), true).problem).toMatch(/damaged/);
  });

  test('what holds no text, or grows past what a review can decode, is refused', () => {
    expect(open(zlib.gzipSync(Buffer.of(0xff)), true).problem).toMatch(/does not hold text/);
    expect(open(zlib.gzipSync(Buffer.of(0x91, 1)), true).problem).toMatch(/does not hold text/);
    expect(save(open(zlib.gzipSync('a'), true), () => 'a'.repeat(6e6))).toMatch(/up to 5 MB/);
  });

  test.each([
    (text) => btoa(text),
    (text) => Buffer.from(text).toString('base64url'),
    (text) => `data:application/json;base64,${btoa(text)}`,
    (text) => `${btoa(text).replace(/.{16}(?=.)/g, '$&\r\n')}\r\n`,
  ])('base64 keeps its style (%#)', (encode) => {
    const json = '{"asks":"what???>>>","on":true}';
    expect(open(encode(json)).text).toBe(encode(json).replaceAll('\r', ''));
    expect(save(open(encode(json), true), switchOff).toString()).toBe(encode(switchOff(json)));
  });

  test('base64 of gzip gets both back', () => {
    const saved = save(open(zlib.gzipSync('{"on":true}').toString('base64'), true), switchOff);
    expect(zlib.gunzipSync(Buffer.from(`${saved}`, 'base64')).toString()).toBe('{"on":false}');
  });
});
