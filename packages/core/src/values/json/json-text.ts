// Checks and compacts JSON as text, so that every token stays as it was written.

/** Whether the text is one JSON value and nothing else, not even a byte-order mark. */
export function isStrictJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

const WHITESPACE = /[ \t\n\r]/;
const WHITESPACE_RUNS = /[ \t\n\r]+/g;
/** JSON holds no raw control character, so two of them can stand in for escapes for a while. */
const HIDDEN_BACKSLASH = '\x01';
const HIDDEN_QUOTE = '\x02';

/**
 * Rewrites all that lies outside the strings of JSON, or of a piece that starts outside one.
 * `rewrite` gets it as one text with a single `"` for each string, and must keep those. So it can
 * use native replacements, and no loop ever visits a character.
 */
export function rewriteBetweenStrings(json: string, rewrite: (skeleton: string) => string): string {
  const hasEscapedQuotes = json.includes('\\"');
  const plain = hasEscapedQuotes
    ? json.replaceAll('\\\\', HIDDEN_BACKSLASH).replaceAll('\\"', HIDDEN_QUOTE)
    : json;
  const parts = plain.split('"');
  const gaps: string[] = [];
  for (let i = 0, n = 0; i < parts.length; i += 2) gaps[n++] = parts[i]!;
  const skeleton = gaps.join('"');
  const rewritten = rewrite(skeleton);
  if (rewritten === skeleton) return json;

  const fresh = rewritten.split('"');
  for (let i = 0, n = 0; i < parts.length; i += 2) parts[i] = fresh[n++]!;
  const joined = parts.join('"');
  return hasEscapedQuotes
    ? joined.replaceAll(HIDDEN_QUOTE, '\\"').replaceAll(HIDDEN_BACKSLASH, '\\\\')
    : joined;
}

export const withoutWhitespace = (skeleton: string) => skeleton.replace(WHITESPACE_RUNS, '');

/** Drops the whitespace between the tokens of valid JSON. Every token stays as it was written. */
export const compactJson = (text: string): string =>
  WHITESPACE.test(text) ? rewriteBetweenStrings(text, withoutWhitespace) : text;
