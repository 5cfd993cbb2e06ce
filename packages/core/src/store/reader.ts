import { fitsInPath, NO_PATH } from '../cloudflare/paths';
import { decodeUtf8 } from '../model/bytes';
import type { KeyEntry } from '../model/key-entry';
import { toEntry, type KeyRecord } from '../model/key-record';
import { KvError, refuse } from '../model/kv-error';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { BYTE_ORDER_MARK } from '../model/stored-value';
import { matches, type Version } from '../model/version';
import { looksIntact } from './bulk-texts';
import { createPartsFetcher, MAX_HELD_BYTES, type FetchOptions, type Parts } from './fetch-parts';
import { entryPart, joinDownload, joinText, type Joined } from './join-parts';
import type { Verdict } from './pending-writes';
import type { Kv } from './store';

/**
 * `exact` reads each value by itself. `fast` reads 100 at a time as text and reads again whatever
 * looks damaged, which catches everything but `FAST_READER_LOSS`.
 */
export type Reader = 'exact' | 'fast';

export const FAST_READER_LOSS = 'a text value may lose a leading byte-order mark';

const EXACT_WITHOUT_ASKING = 500;

/** Where this gives two, the user chooses. If Cloudflare proves to keep the mark, change it here. */
export const readersFor = (reads: number): Reader[] =>
  reads <= EXACT_WITHOUT_ASKING ? ['exact'] : ['exact', 'fast'];

export type Wanted = Pick<Parts, 'name' | 'hint'>;

/** `record` is Cloudflare's answer, and `null` no such key. No part of it arrived before `at`. */
export type Answer = { kind: 'read'; record: KeyRecord | null; at: number } & Verdict;

export type Reading =
  | Answer
  /** Past `maxBytes`. `size` is what the server declared, if it did. */
  | { kind: 'large'; entry: KeyEntry; size: number | null }
  | { kind: 'failed'; error: KvError };

export type ReadOptions = FetchOptions & { reader: Reader };

type Try = Parts & { place: number; isRepeat: boolean };
type Again = { kind: 'again'; hint?: Version; exactly: boolean };

const MAX_TRIES = 5;
/** More keys than this wait for a listing that lags. Fewer are read singly. */
const FEW_KEYS = 20;
/** No key has it, so a record with it is never taken for the app's own write. */
const UNKNOWN_EXPIRATION = -1;

const NOT_LISTED_YET =
  'Cloudflare does not list this version of the key yet. Try again in a minute.';

const failed = (...error: ConstructorParameters<typeof KvError>): Reading => ({
  kind: 'failed',
  error: new KvError(...error),
});

export type RecordReader = ReturnType<typeof createReader>;

/** Reads whole records of one namespace. It throws only what concerns every key. */
export function createReader(kv: Kv, namespace: Namespace, options: ReadOptions) {
  const { habits, pending } = kv.store;
  const fetcher = createPartsFetcher(kv, namespace, options);
  const forWrite = options.purpose === 'write';
  let bytesPerKey = 1;
  let keepsMarks = false;

  const asListed = (parts: Parts) =>
    parts.text ? joinText(parts, parts.text, { isComplete: false, listsAfresh: false }) : null;

  /** The keys whose bulk read does not show the app's own write yet, if they are many. */
  function findLate(keys: Parts[], askedAt: number): Parts[] {
    const ownWrites = pending.unlistedIn(namespace.id, askedAt);
    if (ownWrites.isEmpty) return [];
    const judge = pending.judgeIn(namespace.id);
    const late = keys.filter((parts) => {
      const { name, text } = parts;
      const own = text === null || (text && looksIntact(text.text)) ? ownWrites.get(name) : null;
      const record = own ? (asListed(parts)?.record ?? null) : null;
      if (!own || matches(own.after, record && { ...record, expiration: undefined })) return false;
      return judge(name, record, { at: askedAt, expirationListed: true }).pending !== null;
    });
    return late.length > FEW_KEYS ? late : [];
  }

  function createJudge(askedAt: number) {
    const judge = pending.judgeIn(namespace.id);
    const ownWrites = pending.unlistedIn(namespace.id, askedAt);

    function answer(parts: Parts, joined: Joined | null): Answer {
      const { name, textAt = Infinity, downloadAt = Infinity, agrees } = parts;
      const { record = null, fit, expirationListed = false } = joined ?? {};
      const seen =
        record && fit === 'unlisted' ? { ...record, expiration: UNKNOWN_EXPIRATION } : record;
      const at = agrees || downloadAt === Infinity ? Math.min(textAt, downloadAt) : downloadAt;
      const asked = { at: askedAt, expirationListed };
      return { kind: 'read', record, at, ...judge(name, forWrite ? seen : record, asked) };
    }

    /** Such a name can be read only in bulk, which is not exact. */
    function withoutPath(parts: Parts): Reading | undefined {
      const { text, asked } = parts;
      if (text === null) return answer(parts, null);
      if (!text || forWrite || !looksIntact(text.text)) {
        return asked ? failed('invalid', NO_PATH) : undefined;
      }
      const isComplete = habits.expirationInBulk;
      return answer(parts, joinText(parts, text, { isComplete, listsAfresh: false }));
    }

    /** `undefined` is a key that was left unread. */
    return function conclude(parts: Try): Reading | Again | undefined {
      const { name, hint, text, download, error, textServes, isRepeat } = parts;
      if (error) return { kind: 'failed', error };
      if (download === null) return answer(parts, null);
      if (parts.isLate) return answer(parts, asListed(parts));

      let joined: Joined | null;
      if (download) {
        const isPendingOrChanging = text !== undefined || ownWrites.get(name) !== undefined;
        joined = joinDownload(parts, download, { hintMayLead: !isRepeat && isPendingOrChanging });
        if (text?.text.startsWith(BYTE_ORDER_MARK) && download.bytes) {
          keepsMarks ||= text.text === decodeUtf8(download.bytes);
        }
      } else if (text && textServes) {
        const isComplete = habits.expirationInBulk;
        joined = joinText(parts, text, { isComplete, listsAfresh: forWrite });
      } else if (!fitsInPath(namespace, name)) return withoutPath(parts);
      else if (text === null && hint === null) return answer(parts, null);
      else if (textServes === undefined) return undefined;
      else joined = null;

      if (!joined) return { kind: 'again', hint: hint ?? undefined, exactly: true };
      const { record, fit, expirationListed } = joined;
      if (download?.bytes === null) {
        return { kind: 'large', entry: toEntry(record), size: download.size };
      }
      if (download && expirationListed && parts.listed?.expiration)
        habits.expirationHeader ??= false;
      if (fit === 'changed') return { kind: 'again', hint: entryPart(record), exactly: !!download };

      const reading = answer(parts, joined);
      if (fit === 'whole' || reading.pending || !forWrite) return reading;
      return download ? failed('changing', NOT_LISTED_YET) : { kind: 'again', exactly: true };
    };
  }

  /** A single read shows what a lagging listing cannot. */
  const waitsForListing = (result: Reading | Again | undefined) =>
    forWrite && result?.kind === 'read' && result.pending !== null && result.record?.fast;

  async function read(wanted: readonly Wanted[]): Promise<(Reading | undefined)[]> {
    const readings = new Array<Reading | undefined>(wanted.length).fill(undefined);
    const exactly = options.reader === 'exact' || !habits.readsFast(namespace);
    let tries = wanted.map(({ name, hint }, place): Try => ({
      name,
      hint,
      exactly,
      place,
      isRepeat: false,
    }));
    let held = 0;

    for (let round = 1; tries.length > 0; round++) {
      const results = await pending.during(async (askedAt) => {
        const hold = (bytes: number) => (held += bytes) < MAX_HELD_BYTES;
        await fetcher.fetch(tries, { hold, areLate: (keys) => findLate(keys, askedAt) });
        return tries.map(createJudge(askedAt));
      });
      const readsSingly = results.filter(waitsForListing).length <= FEW_KEYS;
      tries = tries.flatMap(({ name, place }, at) => {
        const result = results[at];
        const next: Reading | Again | undefined =
          readsSingly && waitsForListing(result) ? { kind: 'again', exactly: true } : result;
        if (next?.kind !== 'again') readings[place] = next;
        else if (round === MAX_TRIES) readings[place] = failed('changing');
        else return { name, place, hint: next.hint, exactly: next.exactly, isRepeat: true };
        return [];
      });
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

/** The record that a key is taken to hold: the answer, unless that is known to be late. */
export const bestKnown = ({ record, pending }: Answer): KeyRecord | null =>
  pending && pending.why !== 'unsure' ? pending.written : record;
