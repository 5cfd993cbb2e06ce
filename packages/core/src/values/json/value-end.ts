/** Legal metadata nests at most 512 deep, so nothing that we can store comes near this. */
export const MAX_JSON_DEPTH = 1000;

const WHITESPACE = /[ \t\n\r]*/y;
const BARE_WORD = /[^ \t\n\r,\]}]*/y;
// These repeat a bounded number of times, as each repeat takes room on the engine's stack.
const UP_TO_BRACKET = /(?:[^"{}[\]]+|"[^"\\]*"){0,256}/y;
const STRING_BODY = /(?:[^"\\]+|\\[^]){0,1024}/y;

function skip(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : at;
}

export const skipWhitespace = (text: string, at: number) => skip(WHITESPACE, text, at);

/**
 * The index just past the JSON value that starts at `start`, or -1 if the text ends first. It
 * matches quotes and brackets and validates nothing. Throws a RangeError past `MAX_JSON_DEPTH`.
 */
export function valueEnd(text: string, start: number): number {
  const first = text[start];
  if (first === '"') return stringEnd(text, start);
  if (first !== '{' && first !== '[') {
    const end = skip(BARE_WORD, text, start);
    return end < text.length ? end : -1;
  }
  let depth = 1;
  let at = start + 1;
  while (at !== -1 && at < text.length) {
    at = skip(UP_TO_BRACKET, text, at);
    const char = text[at];
    if (char === '}' || char === ']') {
      at++;
      if (--depth === 0) return at;
    } else if (char === '{' || char === '[') {
      at++;
      if (++depth > MAX_JSON_DEPTH) throw new RangeError('JSON is nested too deeply');
    } else if (char === '"') {
      at = stringEnd(text, at);
    }
  }
  return -1;
}

function stringEnd(text: string, start: number): number {
  // Most strings end at the next quote, which `indexOf` finds far sooner than a pattern does.
  const quote = text.indexOf('"', start + 1);
  if (quote === -1) return -1;
  if (text[quote - 1] !== '\\') return quote + 1;
  for (let at = start + 1; ;) {
    const next = skip(STRING_BODY, text, at);
    if (text[next] === '"') return next + 1;
    if (next === at) return -1;
    at = next;
  }
}
