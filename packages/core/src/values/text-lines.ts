/** Each line with its own line end, so that the lines add up to the text. */
export function* textLines(text: string): Generator<string, void, void> {
  for (let at = 0; at < text.length;) {
    const end = text.indexOf('\n', at) + 1 || text.length;
    yield text.slice(at, end);
    at = end;
  }
}

export const withoutLineEnd = (line: string) =>
  line.endsWith('\r\n') ? line.slice(0, -2) : line.endsWith('\n') ? line.slice(0, -1) : line;

export type LineEnds = 'LF' | 'CRLF' | 'CR' | 'mixed';

/** How the text ends its lines, or `null` if it ends none. */
export function lineEndsOf(text: string): LineEnds | null {
  if (!text.includes('\r')) return text.includes('\n') ? 'LF' : null;
  if (!text.includes('\n')) return 'CR';
  return /\r(?!\n)|(?:^|[^\r])\n/.test(text) ? 'mixed' : 'CRLF';
}
