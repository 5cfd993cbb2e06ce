import { containsText, cutPoint } from '../../model/text';
import type { Lazy } from '../../time/slicing';
import { revealSpan, type Span } from '../rows';
import { rootOf } from './container';
import { jsonPath, pathStep, type FieldPlace, type JsonField } from './json-field';
import { jsonInString } from './json-in-string';
import { jsonLines, LINES_PER_STEP } from './json-lines';
import { tokenSpan } from './json-rows';
import { isOpener } from './tokens';

export type TreeNode = FieldPlace & {
  depth: number;
  /** The field's name or index, or for a search hit its path. */
  label: string;
  /** The start of its value. */
  preview: Span[];
  /** `null` for a field that holds no others. */
  fold: 'open' | 'folded' | null;
};

/** `inString` is set for a string that holds JSON. */
type IsFolded = (path: string, inString: boolean) => boolean;

const PREVIEW_CHARS = 200;
const DEEPEST_STRING = 8;

const shortened = (text: string) =>
  text.length > PREVIEW_CHARS ? `${text.slice(0, cutPoint(text, PREVIEW_CHARS))}…` : text;

function labelOf({ parent, name, index }: JsonField): string {
  if (!parent) return '$';
  return name === null ? String(index) : name.slice(1, -1) || name;
}

const leaf = (place: FieldPlace, depth: number, label: string): TreeNode => ({
  ...place,
  depth,
  label: shortened(label),
  preview: revealSpan(tokenSpan(shortened(place.field.token))),
  fold: null,
});

const stringsAround = (host: FieldPlace | null): number =>
  host ? 1 + stringsAround(host.host) : 0;

const jsonIn = ({ token }: JsonField, host: FieldPlace | null) =>
  stringsAround(host) < DEEPEST_STRING ? jsonInString(token) : null;

/** The outermost object or array of a value, or of a string in it. `null` for any other JSON. */
export function rootPlace(text: string, host: FieldPlace | null = null): FieldPlace | null {
  const { start, value } = rootOf(text);
  const token = value.charAt(0);
  const field = { parent: null, name: null, index: 0, start, token };
  return isOpener(token) ? { text, field, host, path: host?.path ?? '$' } : null;
}

/** Where a new field would go if it were added to this one, or `null` if it can hold none. */
export function containerAt(place: FieldPlace): FieldPlace | null {
  if (isOpener(place.field.token[0])) return place;
  const inner = jsonIn(place.field, place.host);
  return inner === null ? null : rootPlace(inner, place);
}

/** A node for each field. The outermost object or array has none, and is never folded. */
export function* treeNodes(
  text: string,
  isFolded: IsFolded,
  host: TreeNode | null = null,
): Lazy<TreeNode> {
  const paths = new WeakMap<JsonField, string>();
  const pathOf = (field: JsonField) =>
    field.parent ? paths.get(field.parent)! + pathStep(field) : (host?.path ?? '$');

  for (const line of jsonLines(text, (it) => it.parent !== null && isFolded(pathOf(it), false))) {
    const field = line?.field;
    if (field && isOpener(field.token)) paths.set(field, pathOf(field));
    if (!field || (!field.parent && isOpener(field.token[0]))) {
      yield null;
      continue;
    }
    const depth = (host ? host.depth + 1 : 0) + Math.max(0, line.depth - 1);
    const node = leaf({ text, field, host, path: pathOf(field) }, depth, labelOf(field));
    const inner = jsonIn(field, host);
    if (inner !== null && !isFolded(node.path, true)) {
      yield { ...node, preview: [{ text: 'JSON in a string', kind: 'note' }], fold: 'open' };
      yield* treeNodes(inner, isFolded, node);
    } else if (inner !== null) yield { ...node, fold: 'folded' };
    else if (!isOpener(field.token)) yield node;
    else if (!line.folded) yield { ...node, preview: [], fold: 'open' };
    else {
      const preview = [tokenSpan(field.token === '{' ? '{ … }' : '[ … ]')];
      yield { ...node, preview, fold: 'folded' };
    }
  }
}

/**
 * The fields whose name or value holds `query` in any letter case. An object or array that is found
 * by its name gives the fields inside it.
 */
export function* findNodes(
  text: string,
  query: string,
  host: FieldPlace | null = null,
): Lazy<TreeNode> {
  const matches = containsText(query, true);
  if (!matches(text)) return;
  let foundDepth = Infinity;
  let walked = 0;
  for (const line of jsonLines(text)) {
    if (++walked % LINES_PER_STEP === 0) yield null;
    if (!line?.field) continue;
    const { field, depth } = line;
    if (depth <= foundDepth) foundDepth = field.name && matches(field.name) ? depth : Infinity;
    const isNamed = foundDepth <= depth;
    if (isOpener(field.token) || !(isNamed || matches(field.token))) continue;

    const place = { text, field, host, path: (host?.path ?? '$') + jsonPath(field).slice(1) };
    const inner = jsonIn(field, host);
    let isFoundInside = false;
    for (const node of inner === null ? [] : findNodes(inner, isNamed ? '' : query, place)) {
      isFoundInside ||= node !== null;
      yield node;
    }
    if (!isFoundInside) yield leaf(place, 0, place.path);
  }
}
