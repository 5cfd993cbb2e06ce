import { cutPoint } from '../cut-point';
import type { Lazy, Row, Span, SpanKind } from '../row';
import { wrapLine } from '../wrap-line';
import { jsonPath, type JsonField } from './json-field';
import { jsonLines, type JsonLine } from './json-lines';
import { isOpener } from './tokens';

export type JsonRow = Row & { field: JsonField | null; fold: 'open' | 'folded' | null };

const LINES_PER_STEP = 500;
/** How much of a long value a search hit shows on each side of the match. */
const HIT_CONTEXT_CHARS = 80;

const punctuation = (text: string): Span => ({ text, kind: 'punctuation' });

function tokenKind(token: string): SpanKind {
  const first = token.charAt(0);
  if (first === '"') return 'string';
  if ('{}[]'.includes(first)) return 'punctuation';
  return 'tfn'.includes(first) ? 'literal' : 'number';
}

function lineSpans({ field, token, foldedTo, comma }: JsonLine): Span[] {
  const spans: Span[] = field?.name ? [{ text: field.name, kind: 'name' }, punctuation(': ')] : [];
  spans.push({ text: token, kind: tokenKind(token) });
  if (foldedTo) spans.push(punctuation(` … ${foldedTo}`));
  if (comma) spans.push(punctuation(','));
  return spans;
}

/** JSON indented and coloured, with every token as stored. `folded` holds fields' `start`. */
export function* jsonRows(text: string, folded?: ReadonlySet<number>): Lazy<JsonRow> {
  for (const line of jsonLines(text, folded)) {
    if (!line) {
      yield null;
      continue;
    }
    const fold = line.foldedTo ? 'folded' : isOpener(line.token) ? 'open' : null;
    for (const row of wrapLine(lineSpans(line), line.depth)) {
      yield { ...row, field: line.field, fold: row.continued ? null : fold };
    }
  }
}

function* hitRows(field: JsonField, matchAt: number): Lazy<JsonRow> {
  const { token } = field;
  const from = cutPoint(token, Math.max(0, matchAt - HIT_CONTEXT_CHARS));
  const to = cutPoint(token, from + HIT_CONTEXT_CHARS * 3);
  const shown = `${from > 0 ? '…' : ''}${token.slice(from, to)}${to < token.length ? '…' : ''}`;
  const spans: Span[] = [
    { text: jsonPath(field), kind: 'name' },
    punctuation(': '),
    { text: shown, kind: tokenKind(token) },
  ];
  for (const row of wrapLine(spans)) yield { ...row, field, fold: null };
}

/**
 * Each field whose name or value holds `query` in any letter case, under its path. An object or
 * array that is found by its name brings the fields inside it.
 */
export function* findJsonRows(text: string, query: string): Lazy<JsonRow> {
  const pattern = new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i');
  if (!pattern.test(text)) return;
  let foundDepth = Infinity;
  let walked = 0;
  for (const line of jsonLines(text)) {
    if (++walked % LINES_PER_STEP === 0) yield null;
    if (!line?.field) continue;
    const { field, depth } = line;
    if (depth <= foundDepth) foundDepth = field.name && pattern.test(field.name) ? depth : Infinity;
    if (isOpener(field.token)) continue;
    const matchAt = field.token.search(pattern);
    if (matchAt >= 0 || foundDepth <= depth) yield* hitRows(field, matchAt);
  }
}
