import fc from 'fast-check';
import { deflateSync, gunzipSync, gzipSync, inflateSync, unzlibSync, zlibSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { drain, jsonText } from '../../../test/support/value-helpers';
import { decodeUtf8, encodeUtf8 } from '../../model/bytes';
import { toStoredValue, valueBytes } from '../../model/key-record';
import { sameJson } from '../../model/same-json';
import { replaceField } from '../json/edit-field';
import { jsonLines } from '../json/json-lines';
import { compactJson } from '../json/json-text';
import { isOpener } from '../json/tokens';
import { mergeRecords } from './merge-records';

const record = (value, rest = {}) => ({
  name: 'key',
  expiration: null,
  metadata: null,
  ...toStoredValue(typeof value === 'string' ? encodeUtf8(value) : value),
  ...rest,
});

/** The merged text, and each clash as `label: mine | theirs`. `side` settles them all. */
function merge(base, mine, theirs, side = 'theirs') {
  const records = { base: record(base), mine: record(mine), theirs: record(theirs) };
  const { clashes } = mergeRecords(records);
  const picked = mergeRecords(records, Object.fromEntries(clashes.map(({ id }) => [id, side])));
  expect(picked.clashes).toEqual(clashes);
  expect(new Set(clashes.map(({ id }) => id)).size).toBe(clashes.length);
  return {
    text: decodeUtf8(valueBytes(picked.merged)),
    clashes: clashes.map((clash) => `${clash.label}: ${clash.mine} | ${clash.theirs}`),
  };
}

const pretty = (value, indent = 2) => JSON.stringify(value, null, indent);

describe('JSON', () => {
  test.each([
    [
      'their bytes stay',
      '{"on":false,"id":1,"n":1.10}',
      '{"on":true,"id":1,"n":1.10}',
      '\ufeff{ "on" : false,\r\n\t"id":12345678901234567890, "n":1.10,"s":"\\u00e9\\/" }\r\n',
      '\ufeff{ "on" : true,\r\n\t"id":12345678901234567890, "n":1.10,"s":"\\u00e9\\/" }\r\n',
    ],
    ['both add', '{"a":1}', '{"a":1,"m":2}', '{"a":1,"t":3}', '{"a":1,"t":3,"m":2}'],
    ['both add the same', '{"a":1}', '{"a":1,"b":2}', '{"b":2,"a":3}', '{"b":2,"a":3}'],
    ['both remove', '{"a":1,"b":2,"c":3}', '{"b":2,"c":3}', '{"a":1,"b":2}', '{"b":2}'],
    ['a rename', '{"a":1,"b":2}', '{"a":1,"B":2}', '{"a":1,"b":2,"c":3}', '{"a":1,"B":2,"c":3}'],
    ['a respelling is no change', '{"\\u0061":1.10}', '{"\\u0061":2}', '{"a":1.1}', '{"a":2}'],
    ['my order', '{"a":1,"b":2}', '{"b":2,"a":1}', '{"a":5,"b":2}', '{"b":2,"a":5}'],
    ['repeated names', '{"a":1,"a":2}', '{"a":7,"a":2}', '{"a":1,"a":8}', '{"a":7,"a":8}'],
    ['a repeat that a parser dropped', '{"a":1,"a":2}', '{"a":1,"a":3}', '{"a":2}', '{"a":3}'],
    [
      'the name __proto__',
      '{"__proto__":1,"b":1}',
      '{"__proto__":2,"b":1}',
      '{"__proto__":1,"b":2}',
      '{"__proto__":2,"b":2}',
    ],
    ['both append', '["a"]', '["a","m"]', '["a","t"]', '["a","t","m"]'],
    ['both add one item', '["a"]', '["a","x"]', '["x","a"]', '["x","a"]'],
    ['an item that moved', '["a","b","c"]', '["A","b","c"]', '["c","b","a"]', '["c","b","A"]'],
    ['a removal follows it', '["a","b","c"]', '["b","c"]', '["c","a","b"]', '["c","b"]'],
    ['the end stays the end', '["b","a"]', '["b","a","m"]', '["a","b"]', '["a","b","m"]'],
    ['a tuple', '[0,0,0]', '[1,0,0]', '[0,0,1]', '[1,0,1]'],
    [
      'an item that moved and changed',
      '[{"rank":1,"id":"a","on":false},{"rank":2,"id":"b","on":false}]',
      '[{"rank":1,"id":"a","on":true},{"rank":2,"id":"b","on":false}]',
      '[{"rank":1,"id":"b","on":false},{"rank":2,"id":"a","on":false}]',
      '[{"rank":1,"id":"b","on":false},{"rank":2,"id":"a","on":true}]',
    ],
    [
      'an item with no name',
      '[{"x":1,"y":2}]',
      '[{"x":5,"y":2}]',
      '[{"x":1,"y":7}]',
      '[{"x":5,"y":7}]',
    ],
    [
      'what I add takes their indentation',
      '{"a":1,"e":{}}',
      '{"a":[1],"e":{"f":2},"m":{"n":[]}}',
      pretty({ a: 1, e: {}, t: 2 }, '\t'),
      pretty({ a: [1], e: { f: 2 }, t: 2, m: { n: [] } }, '\t'),
    ],
    [
      'my formatting gives way',
      '{"a":{"b":1},"c":1}',
      pretty({ a: { b: 2, d: [1] }, c: 1 }),
      '{"a":{"b":1},"c":2}',
      '{"a":{"b":2,"d":[1]},"c":2}',
    ],
  ])('merges cleanly: %s', (_, base, mine, theirs, text) => {
    expect(merge(base, mine, theirs)).toEqual({ text, clashes: [] });
  });

  test.each([
    ['true', 'false', 'null', 'Value: false | null', 'false'],
    [
      '{"a":{"b-c":1},"t":1}',
      '{"a":{"b-c":2},"t":1}',
      '{"a":{"b-c":3},"t":2}',
      '$.a["b-c"]: 2 | 3',
      '{"a":{"b-c":2},"t":2}',
    ],
    ['{"a":1,"b":1}', '{"b":1}', '{"a":2,"b":2}', '$.a: (removed) | 2', '{"b":2}'],
    ['{"a":{"b":1}}', '{"a":{"b":2}}', '{}', '$.a: {"b":2} | (removed)', '{"a":{"b":2}}'],
    ['{}', '{"a":1}', '{"a":2}', '$.a: 1 | 2', '{"a":1}'],
    ['[9007199254740992]', '[1]', '[9007199254740993]', '$[0]: 1 | 9007199254740993', '[1]'],
    ['[10,20]', '[10,25]', '[20,30]', '$[1]: 25 | 30', '[20,25]'],
    ['["a","b"]', '["a","m"]', '["x","a","t"]', '$[2]: "m" | "t"', '["x","a","m"]'],
    [
      '["a","b","c"]',
      '["b","a","c"]',
      '["a","c","b"]',
      'Order of $: "b", "a", "c" | "a", "c", "b"',
      '["b","a","c"]',
    ],
    [
      '[{"host":"a","on":false}]',
      '[{"host":"a","on":true}]',
      '[{"host":"z","on":false}]',
      '$[0]: {"host":"a","on":true} | {"host":"z","on":false}',
      '[{"host":"a","on":true}]',
    ],
    [
      '[]',
      '[{"id":1,"n":1}]',
      '[{"id":1,"n":2}]',
      '$[0]: {"id":1,"n":1} | {"id":1,"n":2}',
      '[{"id":1,"n":1}]',
    ],
    ['{"a":1}', '{"a":1,"a":2}', '{"a":5}', 'Value: {"a":1,"a":2} | {"a":5}', '{"a":1,"a":2}'],
  ])('%s, made %s and %s, clashes', (base, mine, theirs, clash, withMine) => {
    expect(merge(base, mine, theirs)).toEqual({ text: theirs, clashes: [clash] });
    expect(merge(base, mine, theirs, 'mine').text).toBe(withMine);
  });

  test('each clash is settled by itself', () => {
    const [base, mine, theirs] = [0, 1, 2].map((n) => record(`{"a":${n},"b":${n}}`));
    const { clashes } = mergeRecords({ base, mine, theirs });
    const { merged } = mergeRecords({ base, mine, theirs }, { [clashes[1].id]: 'mine' });
    expect(merged.value).toBe('{"a":2,"b":1}');
  });

  test('long sides are shown from where they differ', () => {
    const long = (end) => `"${'x'.repeat(5000)}${end}${'y'.repeat(5000)}"`;
    const [clash] = merge(long('base'), long('MINE'), long('THEIRS')).clashes;
    expect(clash).toMatch(/^Value: …x{40}MINEy+… \| …x{40}THEIRSy+…$/);
    expect(clash.length).toBeLessThan(700);
  });

  test('what is too deep or too wide to take apart is one clash', () => {
    const deep = (n) => `${'['.repeat(20_000)}${n}${']'.repeat(20_000)}`;
    expect(merge(deep(0), deep(1), deep(2)).clashes).toHaveLength(1);
    const wide = (n, other) => `{"list":[${n}${',0'.repeat(500_000)}],"other":${other}}`;
    const { merged, clashes } = mergeRecords({
      base: record(wide(0, 0)),
      mine: record(wide(1, 0)),
      theirs: record(wide(0, 1)),
    });
    expect(clashes).toEqual([]);
    expect(merged.value === wide(1, 1)).toBe(true);
  });

  const leaves = (text) =>
    drain(jsonLines(text)).items.flatMap(({ field }) =>
      field && !isOpener(field.token) ? field : [],
    );
  const inArray = ({ parent, name }) => parent !== null && (name === null || inArray(parent));

  test('edits of two fields give the bytes of making both, or a clash inside one array', () => {
    let clean = 0;
    fc.assert(
      fc.property(jsonText, jsonText, fc.nat(), fc.nat(), (left, right, i, j) => {
        const base = `{"l":${left},"r":${right}}`;
        const all = leaves(base);
        const [a, b] = [all[i % all.length], all[j % all.length]];
        fc.pre(a.start < b.start);
        const theirs = replaceField(base, b, '"theirs"');
        const { text, clashes } = merge(base, replaceField(base, a, '"mine"'), theirs);
        if (clashes.length > 0) return inArray(a) && inArray(b) && text === theirs;
        clean++;
        return text === replaceField(theirs, a, '"mine"');
      }),
      { seed: 1, numRuns: 1000 },
    );
    expect(clean).toBeGreaterThan(900);
  });

  test('any three texts merge to JSON, and a side that only respaced takes nothing from the other', () => {
    fc.assert(
      fc.property(jsonText, jsonText, jsonText, (base, mine, theirs) => {
        for (const side of ['mine', 'theirs']) JSON.parse(merge(base, mine, theirs, side).text);
        const overSpacing = merge(base, mine, ` ${compactJson(base)}`);
        expect(overSpacing.clashes).toEqual([]);
        expect(sameJson(overSpacing.text, mine)).toBe(true);
        if (theirs !== base) {
          expect(merge(base, ` ${compactJson(base)}`, theirs)).toEqual({
            text: theirs,
            clashes: [],
          });
        }
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  test('edits stay on their items, however the other side shuffles, adds and removes', () => {
    const items = Array.from({ length: 8 }, (_, id) => ({ rank: id, id, mine: 0, theirs: 0 }));
    const ids = items.map(({ id }) => id);
    fc.assert(
      fc.property(fc.subarray(ids), fc.shuffledSubarray([...ids, 20, 21]), (edited, order) => {
        const mine = items.map((item) => ({ ...item, mine: +edited.includes(item.id) }));
        const theirs = order.map((id, rank) => ({ rank, id, mine: 0, theirs: id % 2 }));
        const { text, clashes } = merge(pretty(items), pretty(mine), pretty(theirs));
        expect(clashes).toHaveLength(edited.filter((id) => !order.includes(id)).length);
        expect(text).toBe(pretty(theirs.map((it) => ({ ...it, mine: +edited.includes(it.id) }))));
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  test('a list of names ends with what both kept and what either added, each once', () => {
    const base = [...'abcdef'];
    const side = (added) => fc.shuffledSubarray([...base, ...added]);
    fc.assert(
      fc.property(side('mn'), side('tu'), (mine, theirs) => {
        const { text, clashes } = merge(
          ...[base, mine, theirs].map((list) => JSON.stringify(list)),
        );
        fc.pre(clashes.every((clash) => clash.startsWith('Order')));
        const wanted = [...mine, ...theirs].filter(
          (it) => !base.includes(it) || (mine.includes(it) && theirs.includes(it)),
        );
        expect(JSON.parse(text).sort()).toEqual([...new Set(wanted)].sort());
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('text', () => {
  test.each([
    ['neighbouring lines', 'a\nb\nc', 'A\nb\nc', 'a\nB\nc', 'A\nB\nc'],
    ['a line added below the last', 'a\nb', 'a\nB', 'a\nb\nc', 'a\nB\nc'],
    ['the same change and more', 'a\nb\nc\n', 'A\nb\nc\n', 'A\nB\nc\n', 'A\nB\nc\n'],
    [
      'their line ends and mark',
      'a\nb\n',
      'A\nm\nb\n',
      '\ufeffa\r\nB\r\n',
      '\ufeffA\r\nm\r\nB\r\n',
    ],
    ['mixed line ends', 'a\r\nb\nc\n', 'A\r\nb\nc\n', 'a\r\nb\nC\n', 'A\r\nb\nC\n'],
    ['everything removed', 'a\nb\n', 'b\n', 'a\n', ''],
    ['JSON that I broke', '[\n1,\n2\n]', '[\n1,,\n2\n]', '[\n1,\n3\n]', '[\n1,,\n3\n]'],
  ])('merges cleanly: %s', (_, base, mine, theirs, text) => {
    expect(merge(base, mine, theirs)).toEqual({ text, clashes: [] });
  });

  test.each([
    ['on', 'off', 'auto', 'Line 1: off | auto', 'off'],
    ['a\nb\nc\nd', 'a\n1\n2\nd', 'new\na\n3\n4\nd', 'Lines 3–4: 1\n2 | 3\n4', 'new\na\n1\n2\nd'],
    ['a\nb\nc', 'a\nc', 'a\nB\nc', 'Line 2: (removed) | B', 'a\nc'],
    ['a\n', 'a\nm\n', 'a\nt\n', 'Line 2: m | t', 'a\nm\n'],
    ['a\nb\nc', 'a\nm\nc', 'A\nB\nC', 'Line 2: m | B', 'A\nm\nC'],
  ])('%j, made %j and %j, clashes', (base, mine, theirs, clash, withMine) => {
    expect(merge(base, mine, theirs)).toEqual({ text: theirs, clashes: [clash] });
    expect(merge(base, mine, theirs, 'mine').text).toBe(withMine);
  });

  test('edits of separate lines are all made, in short texts and long', () => {
    const edit = fc.record({
      side: fc.constantFrom('mine', 'theirs'),
      lines: fc.nat(3),
      gap: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 400 })),
    });
    fc.assert(
      fc.property(fc.array(edit), fc.constantFrom('\n', '\r\n'), (edits, end) => {
        const text = (...sides) =>
          edits
            .flatMap(({ side, lines, gap }, at) => [
              ...(sides.includes(side)
                ? Array.from({ length: lines }, (_, n) => `${side} ${at}.${n}`)
                : [`old ${at}`]),
              ...Array.from({ length: gap }, (_, n) => `kept ${at}.${n}`),
            ])
            .join(end);
        expect(merge(text(), text('mine'), text('theirs'))).toEqual({
          text: text('mine', 'theirs'),
          clashes: [],
        });
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('any change survives whole beside their change of a line that it left alone', () => {
    const lines = fc.array(fc.constantFrom('a', 'b', 'ab', '')).map((it) => it.join('\n'));
    fc.assert(
      fc.property(lines, lines, (base, mine) => {
        const under = (top, text) => `${top}\n---\n${text}`;
        expect(merge(under('x', base), under('x', mine), under('y', base))).toEqual({
          text: under('y', mine),
          clashes: [],
        });
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});

describe('other bytes', () => {
  test.each([
    ['gzip', gzipSync, gunzipSync],
    ['zlib', zlibSync, unzlibSync],
    ['raw deflate', deflateSync, inflateSync],
  ])('%s is merged decoded, and stays as it was encoded', (_, pack, unpack) => {
    const [base, mine, theirs] = ['0,"b":0', '1,"b":0', '0,"b":2'].map((rest) =>
      record(pack(encodeUtf8(`{"padding":"${'ab'.repeat(40)}","a":${rest}}`))),
    );
    const { merged, clashes } = mergeRecords({ base, mine, theirs });
    expect(clashes).toEqual([]);
    expect(decodeUtf8(unpack(valueBytes(merged)))).toMatch(/"a":1,"b":2}$/);
  });

  test('binary is one part', () => {
    const [base, mine, theirs] = [0, 1, 2].map((n) => record(Uint8Array.of(0xff, n)));
    expect(mergeRecords({ base, mine, theirs })).toEqual({
      merged: theirs,
      clashes: [{ id: 'value', label: 'Value', mine: '2 bytes: ff 01', theirs: '2 bytes: ff 02' }],
    });
    expect(mergeRecords({ base, mine, theirs }, { value: 'mine' }).merged).toEqual(mine);
  });
});

describe('metadata and expiration', () => {
  const IN_2030 = 1_900_000_000;
  const mergeParts = (base, mine, theirs, picks) =>
    mergeRecords(
      { base: record('v', base), mine: record('v', mine), theirs: record('v', theirs) },
      picks,
    );

  test('what I left alone is theirs', () => {
    const theirs = { metadata: '{"id":12345678901234567890}', expiration: IN_2030 };
    expect(mergeParts({}, { value: 'mine' }, theirs)).toEqual({
      merged: record('mine', theirs),
      clashes: [],
    });
  });

  test.each([
    ['{"a":1,"b":1}', '{"a":2,"b":1}', '{"b":3,"a":1}', '{"b":3,"a":2}', []],
    [null, '{"m":1}', '{"t":1}', '{"t":1,"m":1}', []],
    ['{"a":1,"b":2}', null, '{"b":2,"a":1}', null, []],
    ['{"a":1}', null, '{"a":2}', '{"a":2}', ['Metadata']],
    ['{"a":1}', '{"a":2}', '{"a":3}', '{"a":3}', ['Metadata: $.a']],
  ])('metadata %s, made %s and %s, becomes %s', (base, mine, theirs, metadata, labels) => {
    const { merged, clashes } = mergeParts(...[base, mine, theirs].map((it) => ({ metadata: it })));
    expect(merged.metadata).toBe(metadata);
    expect(clashes.map(({ label }) => label)).toEqual(labels);
  });

  test('my TTL stands, unless they changed the expiration too', () => {
    const base = { expiration: IN_2030, sent: { slack: 10 } };
    expect(mergeParts(base, { ttl: 600 }, { expiration: IN_2030 - 8 })).toEqual({
      merged: record('v', { ttl: 600 }),
      clashes: [],
    });
    expect(mergeParts({}, { ttl: 600 }, { expiration: IN_2030 })).toEqual({
      merged: record('v', { expiration: IN_2030 }),
      clashes: [
        {
          id: 'expiration',
          label: 'Expiration',
          mine: '600 seconds after it is written',
          theirs: '2030-03-17 17:46:40 UTC',
        },
      ],
    });
    const picked = mergeParts({}, { ttl: 600 }, { expiration: IN_2030 }, { expiration: 'mine' });
    expect(picked.merged).toEqual(record('v', { ttl: 600 }));
  });
});
