import type { Lazy } from '../../time/slicing';
import type { JsonField } from './json-field';
import { containerEnd, isCloser, isOpener, skipSpace, tokenEnd } from './tokens';

/** One line of JSON as it would be indented: a field, or the bracket that closes one. */
export type JsonLine = {
  depth: number;
  /** `null` on a closing bracket. */
  field: JsonField | null;
  /** The object or array that this line lies in, or closes. */
  within: JsonField | null;
  token: string;
  folded: boolean;
  comma: boolean;
  /** Where the line ends in the text. The next one starts there. */
  end: number;
};

/** How many lines a walk that shows none of them takes between two pauses. */
export const LINES_PER_STEP = 500;

/**
 * Walks JSON, or a piece of it cut after a comma, without recursion and without building values.
 * It passes over the inside of each object or array that `isFolded`.
 */
export function* jsonLines(text: string, isFolded?: (field: JsonField) => boolean): Lazy<JsonLine> {
  let within = null as JsonField | null;
  let depth = 0;
  let index = 0;
  let start = skipSpace(text, 0);

  while (start < text.length) {
    let end = tokenEnd(text, start);
    let name: string | null = null;
    const colon = skipSpace(text, end);
    if (text[colon] === ':') {
      name = text.slice(start, end);
      start = skipSpace(text, colon + 1);
      end = tokenEnd(text, start);
    }

    let token = text.slice(start, end);
    if (isOpener(token)) {
      const next = skipSpace(text, end);
      if (isCloser(text[next])) {
        token += text[next];
        end = next + 1;
      }
    }

    const field: JsonField | null = isCloser(token)
      ? null
      : { parent: within, name, index, start, token };
    const folded = isOpener(token) && field !== null && isFolded?.(field) === true;
    if (folded) end = yield* containerEnd(text, start);

    start = skipSpace(text, end);
    const comma = text[start] === ',';
    if (comma) start = skipSpace(text, (end = start + 1));
    if (start >= text.length) end = text.length;

    if (!field) depth = Math.max(0, depth - 1);
    yield { depth, field, within, token, folded, comma, end };

    if (!field) {
      index = (within?.index ?? 0) + 1;
      within = within?.parent ?? null;
    } else if (isOpener(token) && !folded) {
      within = field;
      index = 0;
      depth++;
    } else {
      index++;
    }
  }
}

/** The line as indented JSON has it, less the indent. */
export const lineText = ({ field, token, comma }: JsonLine) =>
  `${field?.name ? `${field.name}: ` : ''}${token}${comma ? ',' : ''}`;
