import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drain, jsonText } from '../../../test/support/value-helpers';
import { markOf, startDraft, withEdit, withoutLastEdit } from './json-draft';
import { withStringText } from './json-in-string';
import { compactJson } from './json-text';
import { containerAt, findNodes, rootPlace, treeNodes } from './json-tree';

const nodesOf = (text) => drain(treeNodes(text, () => false)).items;

/** Makes each `[path, edit]` in turn, as the Tree tab would. */
function draftOf(text, ...edits) {
  return edits.reduce((draft, [path, edit]) => {
    const node = nodesOf(draft.text).findLast((it) => it.path === path) ?? rootPlace(draft.text);
    return withEdit(draft, edit.kind === 'add' ? containerAt(node) : node, edit).draft;
  }, startDraft(text));
}

const add = (token, name = 'n') => ({ kind: 'add', name, token });
const set = (token) => ({ kind: 'set', token });
const REMOVE = { kind: 'remove' };
const DUPLICATE = { kind: 'duplicate', name: 'copy' };
const RENAME = { kind: 'rename', name: 'new "name"' };

test.each([
  ['{"a":1.10}', '$', add('{ "b": [1, 2] }'), '{"a":1.10,"n":{"b":[1,2]}}'],
  ['{"a": 1, "b": [1]}', '$.b', add('{"c":2,"d":3}'), '{"a": 1, "b": [1, {"c": 2, "d": 3}]}'],
  ['{ "a" : 1 }', '$', add('2'), '{ "a" : 1, "n" : 2 }'],
  [
    '\ufeff{\r\n\t"a": []\r\n}\r\n',
    '$.a',
    add('1'),
    '\ufeff{\r\n\t"a": [\r\n\t\t1\r\n\t]\r\n}\r\n',
  ],
  ['{\n  "a": [1, 2]\n}', '$.a', add('3'), '{\n  "a": [1, 2, 3]\n}'],
  ['{\n  "a": { "b": [] }\n}', '$.a.b', add('3'), '{\n  "a": { "b": [3] }\n}'],
  ['{\n  "a": 1,\n\n  "b": 2\n}', '$', add('3'), '{\n  "a": 1,\n\n  "b": 2,\n  "n": 3\n}'],
  ['{\n  "a": [1, 2]\n}', '$.a', DUPLICATE, '{\n  "a": [1, 2],\n  "copy": [1, 2]\n}'],
  ['{"x":": ","a":1,"a":2}', '$.a', REMOVE, '{"x":": ","a":1}'],
  ['{"a" : 1}', '$.a', RENAME, '{"new \\"name\\"" : 1}'],
  ['[]', '$', add('"a"'), '["a"]'],
])('%j: %s takes %j in its own spacing', (text, path, edit, edited) => {
  expect(draftOf(text, [path, edit]).text).toBe(edited);
});

test('a name that is taken is refused, however it is spelled', () => {
  for (const edit of [add('1', 'é'), { kind: 'rename', name: 'é' }, { ...DUPLICATE, name: 'é' }]) {
    const path = edit.kind === 'add' ? '$' : '$.b';
    expect(() => draftOf('{"\\u00e9":1,"b":2}', [path, edit])).toThrow('already a field');
  }
});

const anyEdit = fc.constantFrom(add('{"x":[1,{}]}'), set('[true]'), REMOVE, DUPLICATE, RENAME);

function canTake(node, { kind }) {
  if (kind === 'add') return containerAt(node) !== null;
  if (kind === 'set') return node.fold === null;
  return kind === 'rename' ? node.field.name !== null : node.field.parent !== null;
}

function editAny(draft, pick, edit) {
  const nodes = nodesOf(draft.text).filter((node) => canTake(node, edit));
  const node = nodes[pick % nodes.length];
  if (!node) return draft;
  const named = { ...edit, name: `name ${draft.edits.length}` };
  return withEdit(draft, edit.kind === 'add' ? containerAt(node) : node, named).draft;
}

test('an indented document stays just as its formatter would write it', () => {
  const indent = fc.constantFrom('', '  ', '    ', '\t');
  const edits = fc.array(fc.tuple(fc.nat(), anyEdit), { maxLength: 5 });
  const value = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(1, 'a, b', '": '),
      fc.array(tie('value'), { maxLength: 3 }),
      fc.dictionary(fc.constantFrom('a', 'b', 'c'), tie('value')),
    ),
  })).value;
  fc.assert(
    fc.property(value, indent, edits, (held, space, steps) => {
      const format = (json) => JSON.stringify(json, null, space);
      let draft = startDraft(format({ a: 0, b: 0, c: 0, d: 0, e: 0, held }));
      for (const [pick, edit] of steps) draft = editAny(draft, pick, edit);
      expect(draft.text).toBe(format(JSON.parse(draft.text)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any JSON stays JSON, and taking the edits back gives its bytes', () => {
  fc.assert(
    fc.property(jsonText, fc.array(fc.tuple(fc.nat(), anyEdit)), (text, steps) => {
      let draft = startDraft(text);
      for (const [pick, edit] of steps) draft = editAny(draft, pick, edit);
      JSON.parse(draft.text);
      while (draft.edits.length > 0) draft = withoutLastEdit(draft);
      expect(draft).toEqual(startDraft(text));
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('to remove a duplicate leaves every token as it was', () => {
  fc.assert(
    fc.property(jsonText, fc.nat(), (held, pick) => {
      const text = `[${held}]`;
      const nodes = nodesOf(text);
      const node = nodes[pick % nodes.length];
      const { draft, path } = withEdit(startDraft(text), node, DUPLICATE);
      const copy = nodesOf(draft.text).find(
        (it) => it.path === path && it.field.start > node.field.start,
      );
      expect(compactJson(withEdit(draft, copy, REMOVE).draft.text)).toBe(compactJson(text));
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('marks follow their fields through later edits', () => {
  const draft = draftOf(
    '{"list":[0,1,{"a":2}],"gone":{"b":1}}',
    ['$.list[2].a', set('3')],
    ['$.list[1]', DUPLICATE],
    ['$.list[2]', set('5')],
    ['$.list[0]', REMOVE],
    ['$.gone.b', set('2')],
    ['$.gone', REMOVE],
    ['$.list', { kind: 'rename', name: 'all' }],
  );
  expect(draft.text).toBe('{"all":[1,5,{"a":3}]}');
  expect(Object.fromEntries(draft.marks)).toEqual({
    $: 'changed',
    '$.all': 'changed',
    '$.all[1]': 'new',
    '$.all[2].a': 'changed',
  });
  expect([false, true].map((folded) => markOf(draft, '$.all[2]', folded))).toEqual([
    null,
    'changed',
  ]);
});

describe('JSON inside a string', () => {
  const TEXT = String.raw`{"body":"{\"a\":1,\"url\":\"\/\u003c\",\"deep\":\"[false]\"}","s":"{no"}`;

  test('unfolds, and is searched', () => {
    const paths = ['$.body.a', '$.body.url', '$.body.deep', '$.body.deep[0]'];
    expect(nodesOf(TEXT).map(({ path }) => path)).toEqual(['$.body', ...paths, '$.s']);
    const folded = drain(treeNodes(TEXT, (_, inString) => inString)).items;
    expect(folded.map(({ fold }) => fold)).toEqual(['folded', null]);
    const found = (query) => drain(findNodes(TEXT, query)).items.map(({ path }) => path);
    expect(found('FALSE')).toEqual(['$.body.deep[0]']);
    expect(found('u003c')).toEqual(['$.body']);
  });

  test('is edited with its other escapes kept', () => {
    const { text } = draftOf(
      TEXT,
      ['$.body.a', set('"x"')],
      ['$.body.deep[0]', set('true')],
      ['$.body.deep', add('"y"')],
    );
    expect(text).toBe(
      TEXT.replace(':1,', String.raw`:\"x\",`).replace('false', String.raw`true,\\\"y\\\"`),
    );
  });

  test('spells the new text, whatever its escapes were', () => {
    const pieces = ['a', '😀', '😁', '🈀', '\\ud83d\\ude00', '\\\\', '\\"', '\\n', '\\u0061', 'u'];
    const token = fc.array(fc.constantFrom(...pieces)).map((it) => `"${it.join('')}"`);
    fc.assert(
      fc.property(token, token, (before, after) => {
        const written = withStringText(before, JSON.parse(after));
        expect(JSON.parse(Buffer.from(written).toString())).toBe(JSON.parse(after));
        expect(withStringText(before, JSON.parse(before))).toBe(before);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
