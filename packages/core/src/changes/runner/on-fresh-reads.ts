import { isKind, toKvError } from '../../cloudflare/kv-error';
import type { Namespace } from '../../cloudflare/namespace';
import { throwIfCancelled } from '../../cloudflare/wait';
import { concernsOneKey } from '../../reading/read-exactly';
import { readKey, type KeyReading } from '../../reading/read-key';
import { MAX_CHUNK_BYTES } from './chunker';
import type { Work } from './work';

export const MAX_FRESH_KEYS = 25;
/** KV has no conditional write, so this is how long another writer's change can go unseen. */
const FRESH_FOR_MS = 10_000;

/** On a link too slow to write within that time, reading again would never end. */
export const MAX_OUTDATED_IN_A_ROW = 12;

/** Reads keys for one write, and knows how long that write may wait. */
export function createFreshReads({ api }: Work) {
  let oldest = Infinity;
  let largest = 1;
  return {
    async read(namespace: Namespace, name: string): Promise<KeyReading['record']> {
      const { record, readAt } = await readKey(api, namespace, name);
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
  const { clock, signal } = work.api;
  let size = 1;
  let outdated = 0;
  for (let at = 0; at < rows.length;) {
    throwIfCancelled(signal);
    const chunk = rows.slice(at, at + size);
    const fresh = createFreshReads(work);
    const prepare = (row: number) =>
      job.prepare(row, fresh).catch((error: unknown) => {
        if (!concernsOneKey(error)) throw error;
        work.ledger.settle([row], 'failed', toKvError(error).message);
        return null;
      });
    try {
      const prepared = await Promise.all(chunk.filter(work.ledger.isOpen).map(prepare));
      await job.write(
        prepared.filter((item) => item !== null),
        fresh.sendBy(),
      );
      at += chunk.length;
      outdated = 0;
      const hasSlack = fresh.sendBy() - clock.now() > FRESH_FOR_MS / 2;
      const fitting = Math.floor(MAX_CHUNK_BYTES / fresh.largestValue());
      size = Math.max(1, Math.min(hasSlack ? size * 3 : size, fitting, MAX_FRESH_KEYS));
    } catch (error) {
      if (!isKind(error, 'outdated') || ++outdated === MAX_OUTDATED_IN_A_ROW) throw error;
      size = Math.ceil(size / 2);
    }
  }
}
