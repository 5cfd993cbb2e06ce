// Writes a chunk that has been looked at, and decides how to go on after each kind of setback.

import { BACKOFF_MS, TAP_RETRIES } from '../../cloudflare/retries';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/clock';
import { MAX_CHUNK_KEYS, type KeyPlan } from '../plan';
import { byNamespace } from '../read-places';
import { FRESH_MS, type Item } from './decide';
import type { RunLog, Step } from './run-log';
import { createSender, NOT_WRITTEN, type LookStamp, type Setback } from './send';

/** A key takes one write a second. */
const RESEND_PAUSE_MS = 1100;
const MAX_RESENDS = 3;
const DISTURBED_PAUSE_MS = 500;
/** On a link too slow to write while a look is fresh, looking again would never end. */
const MAX_TOO_OLD_IN_A_ROW = 12;

export type LookedChunk = { items: Item[]; steps: Step[]; look: LookStamp };

export function createChunkWriter(kv: Kv, plan: KeyPlan, log: RunLog, abandon: AbortSignal) {
  const { clock, signal } = kv;
  const send = createSender(kv, plan, log, abandon);
  /** How much can be looked at, and how early, for its write to leave in time. */
  const pace = { size: MAX_CHUNK_KEYS, looksAhead: true };
  let tooOldInARow = 0;

  function slowDown({ why, error }: Setback, items: Item[]): void {
    const isThrottled = why === 'throttled';
    const limit = isThrottled && !plan.bulk ? TAP_RETRIES : MAX_TOO_OLD_IN_A_ROW;
    const cannotShrink = isThrottled || items.length === 1 || !plan.bulk;
    if (cannotShrink && ++tooOldInARow > limit) throw error;
    if (!isThrottled) pace.size = Math.min(pace.size, Math.ceil(items.length / 2));
    pace.looksAhead = false;
  }

  async function afterBeingLeftOut(items: Item[]): Promise<Item[][]> {
    const tries = Math.max(...items.map((item) => ++item.refusals));
    const left = items.filter(({ row, refusals }) => {
      if (refusals > MAX_RESENDS) log.settle(row, 'failed', NOT_WRITTEN);
      return refusals <= MAX_RESENDS;
    });
    if (left.length > 0) await sleep(clock, RESEND_PAUSE_MS * 2 ** (tries - 1), signal);
    return [left];
  }

  async function afterFault({ why, error }: Setback, items: Item[]): Promise<Item[][]> {
    // The next request waits for the network, and no key is the worse for it.
    if (error.kind === 'offline') return [items];
    const faults = Math.max(...items.map((item) => ++item.faults));
    if (!plan.bulk && faults > TAP_RETRIES) throw error;
    if (items.length === 1 && faults > BACKOFF_MS.length) {
      log.settle(items[0]!.row, 'failed', error.message);
      return [];
    }
    const pause = BACKOFF_MS[faults - 1] ?? BACKOFF_MS.at(-1)!;
    if (why === 'fault') await sleep(clock, pause, signal);
    // A chunk that keeps failing may be too large, or hold one record that the server chokes on.
    const half = Math.ceil(items.length / 2);
    return faults > 1 ? [items.slice(0, half), items.slice(half)] : [items];
  }

  /** Pauses as the setback asks, and returns its rows in the groups to look at again. */
  async function recover(setback: Setback, items: Item[]): Promise<Item[][]> {
    switch (setback.why) {
      case 'disturbed':
        await sleep(clock, DISTURBED_PAUSE_MS, signal);
        return [items];
      case 'too-old':
      case 'throttled':
        slowDown(setback, items);
        return [items];
      case 'left-out':
        return afterBeingLeftOut(items);
      case 'fault':
      case 'unclear':
        return afterFault(setback, items);
    }
  }

  /** Resolves to the rows that must be looked at again, in the groups to do that in. */
  async function write({ items, steps, look }: LookedChunk): Promise<Item[][]> {
    const slack = Math.min(...steps.map(({ sendBy }) => sendBy)) - clock.now();
    const itemsByRow = new Map(items.map((item) => [item.row, item]));
    const setbacks: Setback[] = [];
    async function sendAll(some: Step[]): Promise<void> {
      for (const group of byNamespace(some)) setbacks.push(...(await send(group, look)));
    }

    const mayGo = ({ row }: Step) => {
      const { needs } = itemsByRow.get(row)!.operation;
      return typeof needs !== 'number' || log.succeeded(needs);
    };
    const puts = steps.filter((step) => step.write);
    const earlierCopies = new Map(puts.map(({ row }) => [row, log.copies.get(row)]));
    // Cloudflare may take part of a request, so a put cannot travel with the one that it waits for.
    const waiting = puts.filter((step) => !mayGo(step));
    await sendAll(puts.filter(mayGo));
    await sendAll(waiting.filter(mayGo));
    const isConfirmed = (row: number) =>
      log.succeeded(row) || log.copies.get(row) !== earlierCopies.get(row);
    const unconfirmed = new Set(puts.flatMap(({ row }) => (isConfirmed(row) ? [] : row)));
    // A delete goes only once what it waits for is confirmed: its move's put, or another row.
    const mayDelete = (step: Step) => {
      const waits = plan.bulk ? unconfirmed.has(step.row) : unconfirmed.size > 0;
      return !step.write && !waits && mayGo(step);
    };
    await sendAll(steps.filter(mayDelete));

    if (setbacks.length === 0) {
      tooOldInARow = 0;
      const hasSlack = slack > FRESH_MS.record / 2;
      if (hasSlack)
        Object.assign(pace, { size: Math.min(2 * pace.size, MAX_CHUNK_KEYS), looksAhead: true });
    }
    const again: Item[][] = [];
    for (const setback of setbacks) {
      const theirs = setback.steps.map(({ row }) => itemsByRow.get(row)!);
      again.push(...(await recover(setback, theirs)));
    }
    // A plan that is not a bulk one goes ahead whole, so all its open rows are looked at again.
    const goesOnWhole = !plan.bulk && again.some(({ length }) => length > 0);
    return goesOnWhole ? [items.filter(({ row }) => log.isOpen(row))] : again;
  }

  return { write, pace };
}
