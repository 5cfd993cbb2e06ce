import { containsText } from '../../model/contains-text';
import { cutPoint } from '../cut-point';
import { revealSpan } from '../reveal-span';
import type { Lazy, Span } from '../row';
import { jsonPath, type JsonField } from './json-field';
import { jsonLines, LINES_PER_STEP } from './json-lines';
import { tokenSpan } from './token-span';
import { isOpener } from './tokens';

export type TreeNode = {
  field: JsonField;
  depth: number;
  /** The field's name or index, or for a search hit its path. */
  label: string;
  /** The start of its value. */
  preview: Span[];
  /** `null` for a field that holds no others. */
  fold: 'open' | 'folded' | null;
};

const PREVIEW_CHARS = 200;

const shortened = (text: string) =>
  text.length > PREVIEW_CHARS ? `${text.slice(0, cutPoint(text, PREVIEW_CHARS))}…` : text;

function labelOf({ parent, name, index }: JsonField): string {
  if (!parent) return '$';
  return name === null ? String(index) : name.slice(1, -1) || name;
}

const leaf = (field: JsonField, depth: number, label: string): TreeNode => ({
  field,
  depth,
  label: shortened(label),
  preview: revealSpan(tokenSpan(shortened(field.token))),
  fold: null,
});

/** A node for each field. The outermost object or array has none, and is never folded. */
export function* treeNodes(text: string, isFolded: (field: JsonField) => boolean): Lazy<TreeNode> {
  for (const line of jsonLines(text, (field) => field.parent !== null && isFolded(field))) {
    const field = line?.field;
    if (!field || (!field.parent && isOpener(field.token))) {
      yield null;
      continue;
    }
    const node = leaf(field, Math.max(0, line.depth - 1), labelOf(field));
    if (!isOpener(field.token)) yield node;
    else if (!line.folded) yield { ...node, preview: [], fold: 'open' };
    else
      yield {
        ...node,
        preview: [tokenSpan(field.token === '{' ? '{ … }' : '[ … ]')],
        fold: 'folded',
      };
  }
}

/**
 * The fields whose name or value holds `query` in any letter case. An object or array that is found
 * by its name gives the fields inside it.
 */
export function* findNodes(text: string, query: string): Lazy<TreeNode> {
  const matches = containsText(query, true);
  if (!matches(text)) return;
  let foundDepth = Infinity;
  let walked = 0;
  for (const line of jsonLines(text)) {
    if (++walked % LINES_PER_STEP === 0) yield null;
    if (!line?.field) continue;
    const { field, depth } = line;
    if (depth <= foundDepth) foundDepth = field.name && matches(field.name) ? depth : Infinity;
    if (isOpener(field.token)) continue;
    if (foundDepth <= depth || matches(field.token)) yield leaf(field, 0, jsonPath(field));
  }
}
