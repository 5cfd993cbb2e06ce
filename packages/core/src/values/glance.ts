import { suggestsSecret } from '../model/name-hints';
import { cutPoint } from '../model/text';
import type { InspectedValue } from './detect-type';
import { readFlag, type Flag } from './flag';
import { editField } from './json/edit-field';
import { treeNodes } from './json/json-tree';

/** A flag inside a JSON value. `flipped` gives the whole value with only its word changed. */
export type FieldFlag = Flag & { path: string; flipped(): string };

/** What there is room to show of a value in a row. */
export type Glance = {
  /** Set where the whole value is one. */
  flag: Flag | null;
  fields: FieldFlag[];
  /** Its start on one line, or `null` if it is not text. */
  start: string | null;
  /** Its name, or a field's in `start`, suggests a secret. A flag gives none away. */
  isSecret: boolean;
};

const START_CHARS = 120;
/** Walking a longer value would hold up the first screen. */
const MAX_WALKED_CHARS = 32_768;
const FIELD_NAME = /[\w-]+(?=\\?"?\s*[:=])/g;

const PASSWORD_IN_ADDRESS = /:\/\/[^\s/:@]*:[^\s/@]+@/;

/** Whether a key's name, or a field's name or an address in a piece of its value, suggests a secret. */
export const mayHoldSecret = (name: string, piece: string) =>
  [name, ...(piece.match(FIELD_NAME) ?? [])].some(suggestsSecret) ||
  PASSWORD_IN_ADDRESS.test(piece);

function flagsIn(text: string): FieldFlag[] {
  return [...treeNodes(text, () => false)].flatMap((node) => {
    const flag = node && readFlag(node.field.token);
    if (!flag) return [];
    const flipped = () => editField(node, { kind: 'set', token: flag.opposite }).text;
    return { ...flag, path: node.path.replace(/^\$\.?/, ''), flipped };
  });
}

export function glanceAt(name: string, { text, type }: Omit<InspectedValue, 'bytes'>): Glance {
  const flag = text === null ? null : readFlag(text);
  const hasFields = !flag && type === 'json' && text !== null && text.length <= MAX_WALKED_CHARS;
  const cut = text?.slice(0, cutPoint(text, START_CHARS));
  const start =
    cut === undefined ? null : cut.replace(/\s*\n\s*/g, ' ') + (cut === text ? '' : '…');
  return {
    flag,
    fields: hasFields ? flagsIn(text) : [],
    start,
    isSecret: !flag && mayHoldSecret(name, start ?? ''),
  };
}
