import { isKind, toKvError } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { concernsOneKey } from '../../store/read-exactly';
import { readKey, type KeyReading } from '../../store/read-key';
import { throwIfCancelled } from '../../time/wait';
import { MAX_CHUNK_BYTES } from './chunker';
import type { Work } from './work';

export const MAX_FRESH_KEYS = 25;
/** KV has no conditional write, so this is how long another writer's change can go unseen. */
const FRESH_FOR_MS = 10_000;

/** On a link too slow to write within that time, reading again would never end. */
export const MAX_OUTDATED_IN_A_ROW = 12;

/** Reads keys for one write, and knows how long that write may wait. */
export function createFreshReads({ api }: Work, maxBytes?: number) {
  let oldest = Infinity;
  let largest = 1;
  return {
    /** Each key's part of the write. A larger value throws `too-large`. */
    maxBytes,
    async read(namespace: Namespace, name: string): Promise<KeyReading['record']> {
      const { record, readAt } = await readKey(api, namespace, name, maxBytes);
      oldest = Math.min(oldest, readAt);
      largest = Math.max(largest, record?.value.length ?? 0);
      return record;
    },
    sendBy: () => oldest + FRESH_FOR_MS,
    largestValue: () => largest,
  };
}

export type FreshReads = ReturnType<typeof createFreshReads>;

type FreshJob<Prepared> = {
  /** Reads what one row needs. `null` where that settled it. */
  prepare(row: number, fresh: FreshReads): Promise<Prepared | null>;
  write(prepared: Prepared[], sendBy: number): Promise<void>;
};

/**
 * For work that rewrites a key in place or deletes a source: small chunks, each written within
 * seconds of its reads, and read again if anything held the write up.
 */
export async function onFreshReads<Prepared>(work: Work, rows: number[], job: FreshJob<Prepared>) {
  const oversized = await inFreshChunks(work, rows, job, MAX_FRESH_KEYS);
  await inFreshChunks(work, oversized, job, 1);
}

/** Returns the rows whose values proved too large to share a chunk. */
async function inFreshChunks<Prepared>(
  work: Work,
  rows: number[],
  job: FreshJob<Prepared>,
  maxSize: number,
): Promise<number[]> {
  const { api, ledger } = work;
  const oversized = new Set<number>();

  /** Returns how many keys the next chunk can take. */
  async function carryOut(chunk: number[]): Promise<number> {
    const isShared = chunk.length > 1;
    const fresh = createFreshReads(work, isShared ? MAX_CHUNK_BYTES / chunk.length : undefined);
    const prepare = (row: number) =>
      job.prepare(row, fresh).catch((error: unknown) => {
        if (isShared && isKind(error, 'too-large')) oversized.add(row);
        else if (concernsOneKey(error)) ledger.settle([row], 'failed', toKvError(error).message);
        else throw error;
        return null;
      });
    const prepared = await Promise.all(chunk.filter(ledger.isOpen).map(prepare));
    await job.write(
      prepared.filter((item) => item !== null),
      fresh.sendBy(),
    );

    if (chunk.some((row) => oversized.has(row))) return 1;
    const hasSlack = fresh.sendBy() - api.clock.now() > FRESH_FOR_MS / 2;
    const fitting = Math.floor(MAX_CHUNK_BYTES / (2 * fresh.largestValue()));
    return Math.max(1, Math.min(chunk.length * (hasSlack ? 3 : 1), fitting, maxSize));
  }

  for (let at = 0, size = 1, outdated = 0; at < rows.length;) {
    throwIfCancelled(api.signal);
    const chunk = rows.slice(at, at + size);
    try {
      size = await carryOut(chunk);
      at += chunk.length;
      outdated = 0;
    } catch (error) {
      if (!isKind(error, 'outdated') || ++outdated === MAX_OUTDATED_IN_A_ROW) throw error;
      size = Math.ceil(size / 2);
    }
  }
  return [...oversized];
}
