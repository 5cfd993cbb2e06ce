import { decodeUtf8 } from '../model/bytes';
import { BYTE_ORDER_MARK } from '../model/key-record';
import { KvError, refuse } from '../model/kv-error';
import { keyNameProblem, PAGE_SIZE } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { inBackground } from '../time/promises';
import { createYielder } from '../time/slicing';
import { createPartsFetcher, MAX_HELD_BYTES, type FetchOptions, type Parts } from './fetch-parts';
import {
  createConcluder,
  failed,
  findLate,
  type Answer,
  type Conclusion,
  type Reading,
} from './readings';
import type { Kv } from './store';

/**
 * `exact` reads each value by itself. `fast` reads 100 at a time as text and reads again whatever
 * looks damaged, which catches everything but `FAST_READER_LOSS`.
 */
export type Reader = 'exact' | 'fast';

export const FAST_READER_LOSS = 'a text value may lose a leading byte-order mark';

const EXACT_WITHOUT_ASKING = 500;

/**
 * Where this gives two, the user chooses. If Cloudflare proves to keep the mark, change it here.
 */
export const readersFor = (reads: number): Reader[] =>
  reads <= EXACT_WITHOUT_ASKING ? ['exact'] : ['exact', 'fast'];

export type Wanted = Pick<Parts, 'name' | 'hint'>;

export type ReadOptions = FetchOptions & { reader: Reader };

/** `place` is the key's place among those that are wanted. */
type Try = Parts & { place: number };

const MAX_TRIES = 5;
/** More keys than this wait for a read or a listing that lags. Fewer are read singly. */
const FEW_KEYS = 20;

const keptItsMark = ({ text, download }: Parts) =>
  !!text?.text.startsWith(BYTE_ORDER_MARK) &&
  !!download?.bytes &&
  text.text === decodeUtf8(download.bytes);

const isFastAndPending = (result: Conclusion) =>
  result?.kind === 'read' && result.pending !== null && !!result.record?.fast;

/** A single read shows what a lagging listing cannot, so a few keys need not wait for that. */
function insteadOfWaiting(results: Conclusion[]): Conclusion[] {
  if (results.filter(isFastAndPending).length > FEW_KEYS) return results;
  return results.map((result) =>
    isFastAndPending(result) ? { kind: 'again', exactly: true } : result,
  );
}

export type RecordReader = ReturnType<typeof createReader>;

/** Reads whole records of one namespace. It throws only what concerns every key. */
export function createReader(kv: Kv, namespace: Namespace, options: ReadOptions) {
  const { habits, pending } = kv.store;
  const { purpose } = options;
  const fetcher = createPartsFetcher(kv, namespace, options);
  let bytesPerKey = 1;
  let keepsMarks = false;

  function tryOnce(tries: Try[], hold: (bytes: number) => boolean, isRepeat: boolean) {
    return pending.during(async (askedAt) => {
      function areLate(keys: Parts[]): Parts[] {
        const late = findLate(kv, namespace, keys, askedAt);
        return late.length > FEW_KEYS ? late : [];
      }
      await fetcher.fetch(tries, { hold, areLate });
      keepsMarks ||= tries.some(keptItsMark);
      const results = tries.map(createConcluder(kv, namespace, { purpose, askedAt, isRepeat }));
      return purpose === 'write' ? insteadOfWaiting(results) : results;
    });
  }

  async function read(wanted: readonly Wanted[]): Promise<(Reading | undefined)[]> {
    const readings = new Array<Reading | undefined>(wanted.length).fill(undefined);
    const exactly = options.reader === 'exact' || !habits.readsFast(namespace);
    let tries = wanted.map(({ name, hint }, place): Try => ({ name, hint, exactly, place }));
    let held = 0;
    const hold = (bytes: number) => (held += bytes) < MAX_HELD_BYTES;

    for (let round = 1; tries.length > 0; round++) {
      const results = await tryOnce(tries, hold, round > 1);
      const again: Try[] = [];
      for (const [at, { name, place }] of tries.entries()) {
        const result = results[at];
        if (result?.kind !== 'again') readings[place] = result;
        else if (round === MAX_TRIES) readings[place] = failed('changing');
        else again.push({ name, place, hint: result.hint, exactly: result.exactly });
      }
      tries = again;
    }
    bytesPerKey = (held + 1) / Math.max(1, readings.filter(Boolean).length);
    return readings;
  }

  return {
    /** In the order of `wanted`. Where values are large some are left unread, but never all. */
    read,
    /** How many keys one call of `read` can be expected to finish. */
    capacity: () => Math.max(1, Math.floor(MAX_HELD_BYTES / 2 / bytesPerKey)),
    /** The server was seen to keep a byte-order mark in bulk, so that none was lost. */
    keepsMarks: () => keepsMarks,
  };
}

/** One key, exactly. The rest of the app learns what was found. */
export async function readKey(
  kv: Kv,
  namespace: Namespace,
  wanted: Wanted,
  options: FetchOptions,
): Promise<Exclude<Reading, { kind: 'failed' }>> {
  const { name, hint = kv.store.loadedEntry(namespace, name) ?? undefined } = wanted;
  refuse(keyNameProblem(name));
  const reader = createReader(kv, namespace, { ...options, reader: 'exact' });
  const [reading] = await reader.read([{ name, hint }]);
  if (!reading || reading.kind === 'failed') throw reading?.error ?? new KvError('unexpected');
  if (reading.kind === 'read') kv.store.learn(namespace, new Map([[name, reading]]));
  return reading;
}

/** As `readKey`, with the whole value whatever its size. */
export async function readWholeKey(
  kv: Kv,
  namespace: Namespace,
  wanted: Wanted,
  purpose: FetchOptions['purpose'],
): Promise<Answer> {
  const reading = await readKey(kv, namespace, wanted, { purpose });
  if (reading.kind === 'large') throw new KvError('too-large');
  return reading;
}

/** Small enough that progress shows, and that a Stop wastes little. */
export const BATCH_KEYS: Record<Reader, number> = { exact: 50, fast: PAGE_SIZE };

/**
 * Works through `items` in batches, with the next one always on its way. `read` returns those that
 * it left unread. It keeps its own results, so the items that are left say where to resume.
 */
export async function readInBatches<Item>(
  kv: Kv,
  items: readonly Item[],
  { reader, readers }: { reader: Reader; readers: () => RecordReader[] },
  read: (batch: Item[]) => Promise<Item[]>,
): Promise<void> {
  const yieldToScreen = createYielder(kv.clock, kv.signal);
  const unread: Item[] = [];
  let next = 0;

  function start(): Promise<Item[]> | null {
    const size = Math.min(BATCH_KEYS[reader], ...readers().map(({ capacity }) => capacity()));
    const batch = unread.length > 0 ? unread.splice(0, size) : items.slice(next, (next += size));
    return batch.length > 0 ? inBackground(read(batch)) : null;
  }

  for (let current = start(); current;) {
    const ahead = start();
    unread.push(...(await current));
    await yieldToScreen();
    current = ahead ?? start();
  }
}
