import { skipSpace } from '../../values/json/tokens';
import type { BulkFile } from '../bulk-file';
import { isKeyHeading } from '../columns';
import type { Parts } from '../source';
import { membersOf, type Member } from './members';

export const WRANGLER_FIELDS = new Set(
  'key value base64 expiration expiration_ttl expirationTtl metadata'.split(' '),
);

const LINES_NAME = /\.(?:jsonl|ndjson)$/i;
/** What backup scripts and APIs call the field that holds the keys. */
const WRAPPER_NAME = /^(?:keys|records|entries|items|pairs|kv|values|data|results?)$/i;

const SEVERAL_PARTS = 'The keys could be in more than one part of this file. Choose which to read.';
const MAYBE_ONE_RECORD =
  'Each field of this object would become a key. If it is one record instead, put "[" before it and "]" after it.';

export type Shape = Parts & {
  /** A map of `entries` has an object with a "value" for each key; any other has the values. */
  kind: 'array' | 'lines' | 'map' | 'entries';
  /** Where the first item may start. */
  start: number;
};

const has = (members: Member[], wanted: string) => members.some(({ name }) => name === wanted);

const isRecord = (members: Member[]) => has(members, 'key') && has(members, 'value');

function listAt(head: string, open: number): Pick<Shape, 'kind' | 'start'> {
  if (head[open] === '[') return { kind: 'array', start: open + 1 };
  const values = membersOf(head, open).filter(({ start }) => head[start] !== 'n');
  // The head may end before its last member shows what it is.
  const whole = values.length > 1 ? values.filter(({ end }) => end !== -1) : values;
  const areEntries =
    whole.length > 0 && whole.every(({ start }) => has(membersOf(head, start), 'value'));
  return { kind: areEntries ? 'entries' : 'map', start: open + 1 };
}

/** Whether the object that starts the file is a record, with or without others after it. */
function startsLines(head: string, members: Member[]): boolean {
  const end = members.at(-1)?.end;
  if (end === undefined) return false;
  const isAsWrangler = members.every(({ name }) => WRANGLER_FIELDS.has(name));
  if (end === -1) return isAsWrangler;
  return /^\s*\}\s*(?:,\s*)?\{/.test(head.slice(end)) || (isAsWrangler && isRecord(members));
}

/** Where in a JSON file the keys are, as far as its head shows. */
export function findShape({ name: fileName, choices }: BulkFile, head: string): Shape {
  const open = head.search(/[[{]/);
  const members = membersOf(head, open);
  const whole = { parts: [], part: null };
  if (head[open] === '{' && (LINES_NAME.test(fileName) || startsLines(head, members))) {
    return { ...whole, kind: 'lines', start: open };
  }
  const list = listAt(head, open);
  if (list.kind !== 'map') return { ...whole, ...list };

  const firstItem = ({ start }: Member) => (head[start] === '[' ? skipSpace(head, start + 1) : -1);
  const wrappers = members.filter((member) => {
    const first = head[firstItem(member)];
    const isList = head[member.start] === '{' || first === '"' || first === ']';
    return first === '{' || (isList && WRAPPER_NAME.test(member.name));
  });
  const sure = wrappers.filter(
    (member) =>
      head[member.start] === '[' &&
      (WRAPPER_NAME.test(member.name) || isRecord(membersOf(head, firstItem(member)))),
  );
  const isChosen = choices?.part !== undefined;
  const wrapper = isChosen
    ? wrappers.find(({ name }) => name === choices.part)
    : (sure[0] ?? wrappers[0]);

  let doubt: string | undefined;
  if (wrapper && sure.length !== 1) doubt = SEVERAL_PARTS;
  if (!wrapper && has(members, 'value') && members.some(({ name }) => isKeyHeading(name))) {
    doubt = MAYBE_ONE_RECORD;
  }
  return {
    ...(wrapper ? listAt(head, wrapper.start) : list),
    parts: wrappers.map(({ name }) => name),
    part: wrapper?.name ?? null,
    doubt: isChosen ? undefined : doubt,
  };
}
