const PROPERTY = '"metadata"';

/** Drops the whitespace between the tokens of valid JSON. */
export const compact = (json: string) => json.replace(/("(?:[^"\\]|\\.)*")|\s+/g, '$1');

/**
 * The text of each record's metadata in a valid JSON array, by record index.
 * `JSON.parse` would round long integers, and hide a client that does the same.
 */
export function rawMetadata(json: string): Map<number, string> {
  const found = new Map<number, string>();
  if (!json.includes(PROPERTY)) return found;
  const structure = /["[\]{},]/g;
  let depth = 0;
  let record = 0;
  let expectsName = false;
  let start = -1;
  for (let match = structure.exec(json); match; match = structure.exec(json)) {
    const { 0: mark, index } = match;
    if (mark === '"') {
      structure.lastIndex = endOfString(json, index);
      if (expectsName && json.startsWith(PROPERTY, index)) start = json.indexOf(':', index) + 1;
      expectsName = false;
    } else if (mark === '[' || mark === '{') {
      expectsName = ++depth === 2;
    } else {
      if (depth === 2 && start >= 0) {
        found.set(record, compact(json.slice(start, index)));
        start = -1;
      }
      if (mark !== ',') depth--;
      else if (depth === 1) record++;
      expectsName = mark === ',' && depth === 2;
    }
  }
  return found;
}

function endOfString(json: string, opening: number) {
  for (let quote = json.indexOf('"', opening + 1); ; quote = json.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (json[quote - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return quote + 1;
  }
}
