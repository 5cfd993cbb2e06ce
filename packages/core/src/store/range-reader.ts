import type { Api } from '../cloudflare/api';
import { getTexts, type BulkText } from '../cloudflare/reads';
import { encodeUtf8, hasLoneSurrogate, isAscii } from '../model/bytes';
import type { KeyEntry } from '../model/key-entry';
import { isKind, isPassingFault, KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { BYTE_ORDER_MARK, sameValue, toStoredValue } from '../model/stored-value';
import { readExactly, type ReadResult } from './read-exactly';
import { CHECK_EVERY, MAX_BULK_READ, type Reader } from './reader';
import { seeThroughLag } from './see-through-lag';

/** What the reading has shown so far, for the summary. */
export type ReadNotes = {
  /** Some value came from a bulk read. */
  usedBulk: boolean;
  /** The server was seen to keep a byte-order mark in bulk, so nothing was lost. */
  keepsMarks: boolean;
};

type RangeOptions = {
  isWanted: () => boolean;
  /** For a range that is read beside others: it ends before a single read larger than this. */
  maxBytes?: number;
};

const FIRST_BATCH = 10;
const TARGET_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_HELD_BYTES = 4 * 1024 * 1024;
/** How many keys are read singly, where bulk reads did not pay, before they are tried again. */
const SINGLE_STRETCH = 200;

const looksIntact = (text: string) =>
  !text.includes('\ufffd') && !text.startsWith(BYTE_ORDER_MARK) && !hasLoneSurrogate(text);

export const heldBytes = (result: ReadResult) =>
  result.kind === 'read' ? result.record.value.length : 0;

/** Reads runs of keys in bulk where that is safe, and learns how many to ask for at once. */
export function createRangeReader(
  api: Api,
  namespace: Namespace,
  reader: Reader,
  notes: ReadNotes,
) {
  let batchSize = FIRST_BATCH;
  let singlesLeft = reader === 'exact' ? Infinity : 0;
  let accepted = 0;
  const checkedKinds = new Set<boolean>();

  /** ASCII and other text are each checked until one value of the kind has passed. */
  const isDueForCheck = (text: string) =>
    ++accepted % CHECK_EVERY === 0 || (checkedKinds.size < 2 && !checkedKinds.has(isAscii(text)));

  const holds = (result: ReadResult, text: string) =>
    result.kind === 'read' && sameValue(result.record, toStoredValue(encodeUtf8(text)));

  /** A key that merely changed between the two reads agrees the second time. */
  async function crossCheck(entry: KeyEntry, text: string): Promise<ReadResult> {
    const first = await readExactly(api, namespace, entry);
    const passed = holds(first, text);
    if (passed) checkedKinds.add(isAscii(text));
    if (passed || first.kind !== 'read') return first;
    const [again] = (await tryBulk([entry])) ?? [];
    if (batchSize === 1) readSinglyForAWhile();
    const second = await readExactly(api, namespace, entry);
    if (second.kind === 'read' && again && looksIntact(again.text) && !holds(second, again.text)) {
      throw new KvError('inexact');
    }
    return second;
  }

  /** `null` where the keys must be read in smaller batches, or singly. */
  async function tryBulk(entries: readonly KeyEntry[]): Promise<(BulkText | null)[] | null> {
    try {
      const names = entries.map(({ name }) => name);
      return await getTexts(api, namespace, names);
    } catch (error) {
      if (isKind(error, 'refused', 'no-route', 'bad-account')) singlesLeft = Infinity;
      else if (!isKind(error, 'too-large', 'rejected') && !isPassingFault(error)) throw error;
      batchSize = Math.min(batchSize, Math.ceil(entries.length / 2));
      return null;
    }
  }

  function accept(entry: KeyEntry, bulk: BulkText): ReadResult | null {
    if (!looksIntact(bulk.text)) return null;
    const { text: value, metadata } = bulk;
    const expiration = bulk.expiration ?? entry.expiration;
    const record = { name: entry.name, expiration, metadata, value, base64: false };
    if (seeThroughLag(api, namespace, entry.name, record).certainty !== 'current') return null;
    notes.usedBulk = true;
    return { entry, kind: 'read', record, lagging: false };
  }

  function readSinglyForAWhile(): void {
    singlesLeft = Math.max(singlesLeft, SINGLE_STRETCH);
    batchSize = FIRST_BATCH;
  }

  /** Results for the first of `entries`, in order. Without `maxBytes` there is at least one. */
  async function read(entries: KeyEntry[], options: RangeOptions): Promise<ReadResult[]> {
    const { isWanted, maxBytes } = options;
    const batch = entries.slice(0, singlesLeft === Infinity ? 1 : batchSize);
    const texts = batch.length > 1 ? await tryBulk(batch) : [];
    if (!texts) {
      if (batchSize > 1) return read(batch, options);
      readSinglyForAWhile();
      return read(batch.slice(0, 1), options);
    }

    const results: ReadResult[] = [];
    let bytes = 0;
    let reread = 0;
    for (const [at, entry] of batch.entries()) {
      const bulk = texts[at];
      let result = bulk && accept(entry, bulk);
      if (bulk && result && isDueForCheck(bulk.text)) result = await crossCheck(entry, bulk.text);
      if (!result) {
        if (at > 0 && (bytes > MAX_HELD_BYTES || !isWanted())) break;
        result = await readExactly(api, namespace, entry, maxBytes);
        if (maxBytes && result.kind === 'failed' && result.error.kind === 'too-large') break;
        reread++;
        if (bulk?.text.startsWith(BYTE_ORDER_MARK) && holds(result, bulk.text)) {
          notes.keepsMarks = true;
        }
      }
      results.push(result);
      bytes += heldBytes(result);
    }

    if (batch.length > 1) {
      const fitting = Math.floor((TARGET_BATCH_BYTES * results.length) / (bytes + 1));
      batchSize = Math.max(2, Math.min(fitting, MAX_BULK_READ));
      if (reread > results.length / 2) readSinglyForAWhile();
    }
    return results;
  }

  return {
    read,
    /** How many keys the next range should hold. */
    takeSize: () => (singlesLeft-- > 0 ? 1 : batchSize),
  };
}
