import type { StoredKey } from '../store/key-store';
import { charge, integerParameter, type NamespaceCall } from './call';
import { invalid, rawSuccess } from './envelope';

type Position = [prefix: string, after: string | null, page: number];

export function listKeys(call: NamespaceCall) {
  const { namespace, query, fault, switches } = call;
  const prefix = query.get('prefix') ?? '';
  const limit = integerParameter(query, 'limit', 1000, [10, 1000]);
  const [, after, page] = readCursor(query.get('cursor'), prefix);
  charge(call, 'lists');

  const fullSize = namespace.mode === 'instant' ? Infinity : limit;
  const size = fault?.kind === 'short-page' ? Math.min(fault.size, fullSize) : fullSize;
  const { keys, last, more } = namespace.store.page(prefix, after, size, switches.listLagMs);
  const goesOn = more || fault?.kind === 'endless-cursor';
  const cursor = goesOn ? writeCursor([prefix, last, page + 1]) : '';
  return rawSuccess(`[${keys.map(describe).join(',')}]`, { count: keys.length, cursor });
}

const describe = ([name, { expiration, metadata }]: [string, StoredKey]) =>
  `{"name":${JSON.stringify(name)}${expiration === null ? '' : `,"expiration":${expiration}`}${
    metadata === null ? '' : `,"metadata":${metadata}`
  }}`;

// The leading "+" breaks a client that does not escape the cursor.
const writeCursor = (position: Position) =>
  `+${btoa(encodeURIComponent(JSON.stringify(position)))}`;

function readCursor(cursor: string | undefined, prefix: string): Position {
  if (!cursor) return [prefix, null, 0];
  try {
    const position = JSON.parse(decodeURIComponent(atob(cursor.slice(1)))) as Position;
    if (cursor.startsWith('+') && position[0] === prefix) return position;
  } catch {
    // Refused below, like a cursor that belongs to another prefix.
  }
  throw invalid('Invalid cursor');
}
