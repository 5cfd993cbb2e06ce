import { compactJson } from './json-text';
import { valueEnd } from './tokens';

const NAME = '"metadata"';
const COLON = /[ \t\n\r]*:[ \t\n\r]*/y;
const ESCAPED_NAME =
  /"(?:m|\\u006[dD])(?:e|\\u0065)(?:t|\\u0074)(?:a|\\u0061)(?:d|\\u0064)(?:a|\\u0061)(?:t|\\u0074)(?:a|\\u0061)"/g;

/**
 * `JSON.parse`, except that each outermost property named "metadata" comes back as its compact
 * JSON text, so that long integers, number spellings and key order survive. `null` stays `null`.
 */
export function parseWithRawMetadata(text: string): unknown {
  const findName = text.includes('\\u006') || text.includes('\\u007') ? findAnyName : findPlainName;
  const around: string[] = [];
  const raws: string[] = [];
  let copied = 0;
  for (let at = findName(text, 0); at !== -1; at = findName(text, at)) {
    COLON.lastIndex = at;
    if (!COLON.test(text)) continue;
    const start = COLON.lastIndex;
    at = valueEnd(text, start);
    if (at <= start) throw new SyntaxError('Metadata is not valid JSON');
    around.push(text.slice(copied, start));
    raws.push(text.slice(start, at));
    copied = at;
  }
  if (raws.length === 0) return JSON.parse(text);

  // Quoting would hide a syntax error, so the raw texts are parsed too, all in one call.
  const all = `[${raws.join(',')}]`;
  const isCompact = JSON.stringify(JSON.parse(all)) === all;
  // Valid JSON holds no raw NUL, so it can separate the texts while one call compacts them all.
  const compacts = isCompact ? raws : compactJson(raws.join('\0')).split('\0');
  let quoted = '';
  for (let i = 0; i < raws.length; i++) {
    const raw = compacts[i]!;
    quoted += around[i]! + (raw === 'null' ? raw : JSON.stringify(raw));
  }
  return JSON.parse(quoted + text.slice(copied));
}

// Each finder returns the index past the next string token that spells the name, or -1. In valid
// JSON the only false match is the tail of a longer string, whose first quote is escaped.

function findPlainName(text: string, from: number): number {
  let at = text.indexOf(NAME, from);
  while (at > 0 && text[at - 1] === '\\') at = text.indexOf(NAME, at + 1);
  return at === -1 ? -1 : at + NAME.length;
}

function findAnyName(text: string, from: number): number {
  ESCAPED_NAME.lastIndex = from;
  let match = ESCAPED_NAME.exec(text);
  while (match && text[match.index - 1] === '\\') match = ESCAPED_NAME.exec(text);
  return match ? ESCAPED_NAME.lastIndex : -1;
}
