import { KvError } from '../../model/kv-error';
import { isStrictJson } from '../json/json-text';

/** A name, or an index in brackets. A name of digits also reaches an item, as in `items.0`. */
export type PathStep = string | number;

const MAX_PATH_LENGTH = 1000;
const ROOT = /^\$(?=[.[]|$)/;
/** A phone's keyboard may curl the quotes. */
const QUOTED = String.raw`"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'|“[^”]*”|‘[^’]*’`;
const STEP = new RegExp(
  String.raw`\s*(?:\.?\[\s*(?:(\d+)|(${QUOTED}))\s*\]|\.\s*(?:(${QUOTED})|([^.[\]"'“‘]+)))`,
  'y',
);

const badPath = (why: string) => new KvError('invalid', `Not a valid path: ${why}`);

function unquoted(quoted: string): string {
  const inner = quoted.slice(1, -1);
  if (quoted[0] === "'") return inner.replace(/\\(['\\])/g, '$1');
  if (quoted[0] !== '"') return inner;
  if (!isStrictJson(quoted)) throw badPath(`${quoted} has an escape that JSON does not know`);
  return JSON.parse(quoted) as string;
}

/**
 * Reads `$.flags["new-checkout"]`, `flags.beta` or `items[0].id`. Throws what is wrong, in words.
 */
export function parsePath(typed: string): PathStep[] {
  if (typed.length > MAX_PATH_LENGTH) throw badPath('it can be at most 1,000 characters');
  const trimmed = typed.trim();
  if (trimmed.startsWith('/')) {
    throw badPath('put dots between names, as in flags.beta, and quotes around one such as "/a"');
  }
  const bare = trimmed.replace(ROOT, '');
  if (bare === '') throw badPath('name a field, as in flags.beta or items[0].id');
  const path = bare[0] === '.' || bare[0] === '[' ? bare : `.${bare}`;

  const steps: PathStep[] = [];
  for (let at = 0; at < path.length; at = STEP.lastIndex) {
    STEP.lastIndex = at;
    const match = STEP.exec(path);
    const [, index, inBrackets, quoted = inBrackets, name = ''] = match ?? [];
    if (/^(?:\.\s*\*\s*(?:$|[.[])|\.\.|\[\s*[*?])/.test(path.slice(at))) {
      throw badPath('it must lead to one field, with no wildcard or filter');
    }
    if (index !== undefined) steps.push(Number(index));
    else if (quoted !== undefined) steps.push(unquoted(quoted));
    else if (name.trim() !== '') steps.push(name.trim());
    else throw badPath(`expected .name, [0] or ["name"] at ${path.slice(at)}`);
  }
  return steps;
}
