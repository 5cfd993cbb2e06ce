// Carries out a plan of keys. For each chunk it looks, compares with what was expected, keeps what
// is replaced, writes and records. Looks run ahead of the writes, so they cost requests but little
// time.

import type { BulkFileWriter } from '../../files/bulk-file-writer';
import type { Turn } from '../../jobs/job';
import { REQUESTS_AT_ONCE } from '../../jobs/request-limit';
import type { KeyRecord } from '../../model/key-record';
import { isKind, KvError, refuse, toKvError } from '../../model/kv-error';
import { pauseBefore } from '../../store/check-pending';
import { waitForLag } from '../../store/list-keys';
import type { Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import { throwIfCancelled } from '../../time/clock';
import { inBackground } from '../../time/promises';
import { createYielder, visitRows } from '../../time/slicing';
import { createFileRows } from '../file-rows';
import type { Journal } from '../journal';
import { MAX_CHUNK_KEYS, type KeyPlan } from '../plan';
import { mayRunFast } from '../read-places';
import { cutIntoChunks } from './chunks';
import type { Item } from './decide';
import { createLooker } from './look';
import { readLostKeys, uncertaintyOf, waitOutLost } from './lost-writes';
import type { Outcomes } from './outcomes';
import type { Executor } from './run';
import { createRunLog, type RunLog } from './run-log';
import { createChunkWriter, type LookedChunk } from './write-chunk';

const DISTRUSTED = 'Written from a bulk read, and those then failed their check';

type Options = {
  reader: Reader;
  file: BulkFileWriter | undefined;
  journal: Journal;
  keepsUndo: () => boolean;
};

/** A plan of keys, as a run sees it. */
export function createKeyExecutor(
  kv: Kv,
  plan: KeyPlan,
  outcomes: Outcomes,
  options: Options,
): Executor {
  const { file, journal, keepsUndo } = options;
  const log = createRunLog(kv, plan, outcomes, { journal, keepsUndo });
  const notes = { fastRows: new Uint8Array(plan.size), usedBulk: false, keepsMarks: false };
  const reader = (): Reader => (mayRunFast(kv, plan) ? options.reader : 'exact');

  /**
   * Bulk reads have proved wrong. An export starts over, and keys written from them are flagged.
   */
  async function distrustFastReads({ afterUse }: { afterUse?: boolean }): Promise<void> {
    await file?.reset();
    for (const row of outcomes.rowsWith('done')) {
      if (file) outcomes.set(row, 'not-attempted');
      else if (afterUse && notes.fastRows[row]) outcomes.set(row, 'unconfirmed', DISTRUSTED);
    }
    notes.usedBulk &&= !file;
  }

  function reopenFailed(): void {
    const waited = outcomes
      .rowsWith('held-back')
      .filter((row) => outcomes.reason(row) === WAITS_FOR_OTHERS);
    for (const row of [...outcomes.rowsWith('failed'), ...waited]) log.settle(row, 'not-attempted');
  }

  return {
    async carryOut(turn, abandon) {
      // A plan that is not a bulk one goes ahead whole, so Resume takes its failed rows too.
      if (!plan.bulk) reopenFailed();
      refuse(plan.kind === 'export' && !file ? 'An export needs a file' : null);
      const carryOut = () =>
        changeKeys(turn, { plan, log, reader: reader(), file, abandon, notes });
      try {
        await carryOut().catch(async (thrown: unknown) => {
          const error = toKvError(thrown);
          if (error.kind !== 'inexact') throw error;
          await distrustFastReads(error);
          await carryOut();
        });
      } finally {
        await file?.close();
      }
    },

    doubt: () => uncertaintyOf(log),
    readLost: (through) => readLostKeys(through, log),

    openRows: () =>
      outcomes.counts['not-attempted'] + [...log.lostWrites.keys()].filter(log.isOpen).length,
    reopenFailed,

    describe: () => ({
      halfMoved: log.copies.size,
      reader: reader(),
      usedBulk: notes.usedBulk,
      mayHaveLostMarks: notes.usedBulk && !notes.keepsMarks,
    }),
    changes: () => journal.entries(keepsUndo() ? log.maybeReplaced() : [], !plan.bulk),
  };
}

const MAX_BYTES_IN_FLIGHT = 32 * 1024 * 1024;
const CHUNKS_LOOKED_AHEAD = 2;
/** More pending keys than this are read once more early, and then when their minute is over. */
const MAX_KEYS_POLLED = 100;
const EARLY_RETRY_MS = 5000;

const WAITS_FOR_OTHERS = 'Left alone, since a write that it waits for did not succeed';
const WITH_THE_OTHERS = 'Held back with the others';

export type KeyWork = {
  plan: KeyPlan;
  log: RunLog;
  reader: Reader;
  /** Where an export goes. */
  file: BulkFileWriter | undefined;
  /** Gives up on the replies of writes in flight. */
  abandon: AbortSignal;
  /** What the reading has shown so far, for the summary. */
  notes: { fastRows: Uint8Array; usedBulk: boolean; keepsMarks: boolean };
};

type Chunk = LookedChunk & { exported: { row: number; record: KeyRecord }[]; bytes: number };

/** Carries out the rows that are open. It ends only when no write is in flight. */
async function changeKeys(turn: Turn, work: KeyWork): Promise<void> {
  const { plan, log } = work;
  const first: number[] = [];
  const dependent: number[] = [];
  await visitRows(plan.size, turn.kv, (row) => {
    if (!log.isOpen(row)) return;
    const { skip, heldBack, needs } = plan.operation(row);
    if (skip || heldBack) log.settle(row, skip ? 'skipped' : 'held-back', skip ?? heldBack);
    else (needs !== undefined && plan.bulk ? dependent : first).push(row);
  });
  await changeInRounds(turn, work, first);
  await settleAwaited(turn, work, dependent.length > 0);
  if (dependent.length === 0) return;

  // A put that the user saw held back in the preview is not one that the deletes count on.
  const putsLeft = log.outcomes
    .rowsWith('not-attempted', 'unconfirmed', 'failed', 'held-back')
    .filter((row) => {
      const { action, heldBack } = plan.operation(row);
      return action === 'put' && !heldBack;
    });
  const putsAreOpen = putsLeft.every(log.isOpen);
  const mayGo = (row: number) => {
    const needs = plan.operation(row).needs!;
    if (needs === 'puts' ? putsLeft.length === 0 : log.succeeded(needs)) return true;
    // While what it waits for may yet succeed, the row stays open for Resume.
    const mayYetGo = needs === 'puts' ? putsAreOpen : log.isOpen(needs);
    if (!mayYetGo) log.settle(row, 'held-back', WAITS_FOR_OTHERS);
    return false;
  };
  await changeInRounds(turn, work, dependent.filter(log.isOpen).filter(mayGo));
}

/** What follows a lost write, the rest of its move or other rows, waits until it is settled. */
async function settleAwaited(turn: Turn, work: KeyWork, hasDependents: boolean): Promise<void> {
  const { plan, log } = work;
  const awaited = [...log.lostWrites.keys()].filter((row) => {
    const { action, needs } = plan.operation(row);
    return log.isOpen(row) && (action === 'move' || (hasDependents && needs === undefined));
  });
  if (awaited.length === 0) return;
  await waitOutLost(turn.kv, log);
  const halfMoved = awaited.filter(
    (row) => log.copies.has(row) && log.outcomes.outcome(row) === 'not-attempted',
  );
  await changeInRounds(turn, work, halfMoved);
}

/** A key whose last write Cloudflare does not show yet is put last, waited for, and read again. */
async function changeInRounds(turn: Turn, work: KeyWork, all: number[]): Promise<void> {
  const { clock } = turn.kv;
  for (let rows = all, round = 0; rows.length > 0; round++) {
    const { later, until } = await changeRows(turn, work, rows);
    rows = later;
    if (rows.length === 0) return;
    const forMany = Math.min(round === 0 ? EARLY_RETRY_MS : Infinity, until - clock.now());
    const pause = rows.length > MAX_KEYS_POLLED ? forMany : pauseBefore(round, clock.now(), until);
    await waitForLag(turn.kv, pause, until);
  }
}

/** One pass over `rows`. It returns those that have to wait, and until when at the latest. */
async function changeRows({ kv, halt }: Turn, work: KeyWork, rows: number[]) {
  const { plan, log, reader, notes } = work;
  const chunks = await cutIntoChunks(kv, plan, rows, { reader, keepsUndo: log.keepsUndo() });
  const fileRows = createFileRows(kv, plan, chunks.ordered);
  const looker = createLooker(kv, plan, log, { reader, freeNames: chunks.freeNames });
  const writer = createChunkWriter(kv, plan, log, work.abandon);
  const deferred = { later: [] as number[], until: 0 };

  async function lookAt(items: Item[]): Promise<Chunk> {
    await fileRows.fill(items);
    const { results, look } = await looker.look(items);
    throwIfCancelled(kv.signal);
    const chunk: Chunk = { items, look, steps: [], exported: [], bytes: 0 };
    const isHeldWhole = !plan.bulk && results.some(({ kind }) => kind === 'hold');
    const isPutOffWhole = !plan.bulk && results.some(({ kind }) => kind === 'later');

    for (const [at, result] of results.entries()) {
      const { row } = items[at]!;
      if (result.kind === 'done') log.settle(row, 'done');
      else if (result.kind === 'skip') log.settle(row, 'skipped', result.reason);
      else if (result.kind === 'failed') log.settle(row, 'failed', result.error.message);
      else if (result.kind === 'hold') log.holdBack(row, result.key, result.reason);
      else if (isHeldWhole) log.settle(row, 'held-back', WITH_THE_OTHERS);
      else if (result.kind === 'export') chunk.exported.push({ row, record: result.record });
      else if (result.kind === 'write' && isPutOffWhole) deferred.later.push(row);
      else if (result.kind === 'write') chunk.steps.push(...result.steps);
      else if (result.kind === 'later') {
        deferred.later.push(row);
        deferred.until = Math.max(deferred.until, result.until);
      }
    }
    chunks.sendBack(items.filter((_, at) => results[at]!.kind === 'again'));
    notes.keepsMarks ||= looker.readers().some(({ keepsMarks }) => keepsMarks());
    await log.keepAhead(chunk.steps);
    return chunk;
  }

  async function write(chunk: Chunk): Promise<void> {
    const { exported, steps } = chunk;
    for (const { row, write, replaced } of steps) {
      if (write?.fast) notes.fastRows[row] = 1;
      notes.usedBulk ||= !!(write?.fast ?? (log.keepsUndo() && replaced?.fast));
    }
    if (steps.length > 0) chunks.sendBack(...(await writer.write(chunk)));
    if (exported.length > 0) await work.file!.append(exported.map(({ record }) => record));
    for (const { row, record } of exported) {
      log.settle(row, 'done');
      notes.usedBulk ||= !!record.fast;
    }
  }

  // At most a tenth of the job, so that Stop always leaves something.
  const maxKeysInFlight = Math.max(MAX_CHUNK_KEYS, plan.size / 10);
  const maxWrites = plan.namespace.instant || work.file ? 1 : REQUESTS_AT_ONCE;
  const writing = new Map<Promise<void>, Chunk>();
  const looking: Promise<Chunk>[] = [];
  const yieldToScreen = createYielder(kv.clock, kv.signal);

  function hasRoomFor(chunk: Chunk): boolean {
    const all = [...writing.values(), chunk];
    const total = (part: (one: Chunk) => number) => all.reduce((sum, one) => sum + part(one), 0);
    return (
      writing.size < maxWrites &&
      total(({ items }) => items.length) <= maxKeysInFlight &&
      total(({ bytes }) => bytes) <= MAX_BYTES_IN_FLIGHT
    );
  }

  function lookAhead(): void {
    const { size, looksAhead } = writer.pace;
    const most = plan.bulk && looksAhead ? CHUNKS_LOOKED_AHEAD : Number(writing.size === 0);
    while (looking.length < most && !chunks.isEmpty()) {
      const capacity = Math.min(size, ...looker.readers().map((it) => it.capacity()));
      looking.push(inBackground(lookAt(chunks.next(capacity))));
    }
  }

  async function launch(chunk: Chunk): Promise<void> {
    chunk.bytes = chunk.steps.reduce((sum, { write }) => sum + (write?.value.length ?? 0), 0);
    while (writing.size > 0 && !hasRoomFor(chunk)) await Promise.race(writing.keys());
    await yieldToScreen();
    if (log.isJournalFull()) throw new KvError('journal-full');
    const written: Promise<void> = write(chunk)
      .catch(halt)
      .then(() => void writing.delete(written));
    writing.set(written, chunk);
  }

  try {
    for (lookAhead(); looking.length + writing.size > 0; lookAhead()) {
      if (looking[0]) await launch(await looking[0]).finally(() => void looking.shift());
      else await Promise.race(writing.keys());
      throwIfCancelled(kv.signal);
    }
  } catch (error) {
    // After `inexact` the run starts over with the exact reader, so it must not be stopped.
    if (!isKind(error, 'inexact')) halt(error);
    throw error;
  } finally {
    await Promise.allSettled([...writing.keys(), ...looking]);
    looker.close();
    await fileRows.close();
  }
  return deferred;
}
