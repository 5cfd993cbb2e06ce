import type { Api } from '../cloudflare/api';
import type { KeyEntry } from '../model/key-entry';
import type { Namespace } from '../model/namespace';
import { MAX_BYTES_IN_FLIGHT, MAX_REQUESTS_IN_FLIGHT } from './in-flight';
import { createRangeReader, heldBytes, type ReadNotes } from './range-reader';
import type { ReadResult } from './read-exactly';
import type { Reader } from './reader';

type Range = { entries: KeyEntry[]; results: Promise<ReadResult[]> };

/** How quickly one large range is forgotten when sizing the read-ahead. */
const FADE = 0.9;

/**
 * One result for each of `entries`, in their order, reading ahead while the caller works.
 * Throws what concerns the whole job. After `inexact`, discard what came and read it exactly.
 */
export async function* readRecords(
  api: Api,
  namespace: Namespace,
  entries: readonly KeyEntry[],
  options: {
    reader: Reader;
    notes?: ReadNotes;
    /** This reading's part of what a job may have in flight, where it runs beside another. */
    share?: number;
  },
): AsyncGenerator<ReadResult[]> {
  const { reader, share = 1, notes = { usedBulk: false, keepsMarks: false } } = options;
  const ranges = createRangeReader(api, namespace, reader, notes);
  const ahead: Range[] = [];
  let next = 0;
  let lanes = 1;
  let largestRange = 1;
  let wanted = true;

  function start(range: KeyEntry[], maxBytes?: number): Range {
    const results = ranges.read(range, { isWanted: () => wanted, maxBytes });
    // It is awaited in its turn, unless the caller has left by then.
    results.catch(() => {});
    return { entries: range, results };
  }

  /** Listings give no sizes, so a value too large for its lane is read again when its turn comes. */
  function readAhead(): void {
    const maxBytes = lanes > 1 ? (share * MAX_BYTES_IN_FLIGHT) / lanes : undefined;
    while (ahead.length < lanes && next < entries.length) {
      ahead.push(start(entries.slice(next, (next += ranges.takeSize())), maxBytes));
    }
  }

  try {
    readAhead();
    for (let range = ahead[0]; range; range = ahead[0]) {
      const results = await range.results;
      const rest = range.entries.slice(results.length);
      if (rest.length > 0) ahead[0] = start(rest);
      else ahead.shift();
      if (results.length === 0) continue;

      const bytes = results.reduce((sum, result) => sum + heldBytes(result), 1);
      largestRange = Math.max(bytes, largestRange * FADE);
      const fitting = Math.floor(MAX_BYTES_IN_FLIGHT / largestRange);
      lanes = Math.max(1, Math.floor(share * Math.min(fitting, MAX_REQUESTS_IN_FLIGHT)));
      readAhead();
      yield results;
    }
  } finally {
    wanted = false;
  }
}
