// Sends steps in requests that Cloudflare will take, and records what each reply says. A request
// leaves only while the look that it rests on is still fresh.

import type { WriteOptions } from '../../cloudflare/api';
import { putValue, writeKeys } from '../../cloudflare/writes';
import { utf8Length } from '../../model/bytes';
import { asWritten, recordJson } from '../../model/key-record';
import { isKind, isPassingFault, KvError, toKvError, type BulkReport } from '../../model/kv-error';
import {
  BULK_MARGIN_SECONDS,
  expiryProblem,
  expirySkip,
  MAX_VALUE_BYTES,
  MIN_TTL_SECONDS,
} from '../../model/limits';
import { PENDING_MS, type Writer } from '../../store/pending-writes';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/clock';
import { createYielder } from '../../time/slicing';
import type { KeyPlan } from '../plan';
import type { RunLog, Sent, Step } from './run-log';

/** A write that is queued for longer than this has met a pause, so its key is looked at again. */
const LONGEST_QUEUE_MS = 5000;
/** A request that was given up on may still be on its way for so long. */
const IN_TRANSIT_MS = 15_000;
/** One that fails sooner than this was turned away, and is not on its way. */
const PROMPT_FAILURE_MS = 1000;
/** An instant namespace takes one write a second. */
const INSTANT_PAUSE_MS = 1100;

/** A step with its part of the request's body. */
export type Ready = Step & { json: string };

/** The state of the app's other runs and of the network when a look began. */
export type LookStamp = { moment: number; isCurrent: () => boolean };

/**
 * Why a request was kept from leaving.
 * - `too-old`: its look went out of date while it waited. `throttled`: behind a 429.
 * - `disturbed`: another run of the app's own has touched one of its keys since.
 */
export type WhyNotSent = 'too-old' | 'throttled' | 'disturbed';

/** What became of a request. Cloudflare may not show its steps before `pendingUntil`. */
export type Posted = {
  whyNotSent?: WhyNotSent;
  /** It left, and no usable reply came. */
  isLost: boolean;
  report?: BulkReport;
  error: KvError | null;
  sent: Sent[];
  pendingUntil: number;
};

type Options = {
  writer: Writer;
  /** Whether to wait for another run's lost write, which may still be on its way. */
  waitsForLost: boolean;
  /** Gives up on replies. */
  abandon: AbortSignal;
};

function call(kv: Kv, steps: Ready[], options: WriteOptions): Promise<BulkReport> {
  const { namespace, write } = steps[0]!;
  const needsOwnCall = steps.length === 1 && write && write.value.length > MAX_VALUE_BYTES;
  if (needsOwnCall) return putValue(kv, namespace, write, options);
  const items = steps.map(({ json }) => json);
  return writeKeys(kv, namespace, write ? 'put' : 'delete', items, options);
}

/**
 * Returns the function that posts all puts or all deletes of one namespace, by `deadline` at the
 * latest.
 */
function createPoster(kv: Kv, { writer, waitsForLost, abandon }: Options) {
  const { clock } = kv;
  const { pending } = kv.store;
  let instantFreeAt = -Infinity;

  /**
   * Returns the test of whether the steps, which are now joining the queue, are too late to leave.
   */
  function watchAge(steps: Ready[], look: LookStamp, deadline: number): () => boolean {
    const lookEnds = steps.reduce((soonest, { sendBy }) => Math.min(soonest, sendBy), Infinity);
    if (lookEnds === Infinity) return () => clock.now() > deadline;
    const sendBy = Math.min(deadline, lookEnds, clock.now() + LONGEST_QUEUE_MS);
    return () => clock.now() > sendBy || !look.isCurrent();
  }

  /**
   * `enter` is called as the flight ends, so that other runs see the keys either in flight or
   * written.
   */
  return async function post<Result>(
    steps: Ready[],
    look: LookStamp,
    deadline: number,
    enter: (posted: Posted) => Result,
  ): Promise<Result> {
    const { id, instant } = steps[0]!.namespace;
    if (instant && clock.now() < instantFreeAt) {
      await sleep(clock, instantFreeAt - clock.now(), kv.signal);
    }
    const isTooOld = watchAge(steps, look, deadline);
    const since = { moment: look.moment, orLost: waitsForLost };
    const result: Omit<Posted, 'sent' | 'pendingUntil'> = { isLost: false, error: null };
    let endFlight = () => {};
    let wasRefused = false;
    let sentAt = 0;

    function onLeave(): void {
      if (isTooOld()) result.whyNotSent = wasRefused ? 'throttled' : 'too-old';
      else if (pending.disturbed(id, writer, steps, since)) result.whyNotSent = 'disturbed';
      if (result.whyNotSent === 'throttled') throw new KvError('throttled');
      if (result.whyNotSent) throw new KvError('look-too-old');
      endFlight = pending.leave(id, writer, steps);
      sentAt = kv.serverNow();
    }

    function onFailure(lost: boolean): void {
      result.isLost = lost;
      wasRefused = !lost;
      if (wasRefused) endFlight();
    }

    try {
      result.report = await call(kv, steps, { abandon, onLeave, onFailure });
    } catch (thrown) {
      result.error = toKvError(thrown);
      result.report = result.error.report;
    }
    endFlight();
    instantFreeAt = clock.now() + INSTANT_PAUSE_MS;

    const wasGivenUp = result.isLost && isKind(result.error, 'no-reply', 'offline', 'cancelled');
    const now = kv.serverNow();
    const transitMs = wasGivenUp && now - sentAt >= PROMPT_FAILURE_MS ? IN_TRANSIT_MS : 0;
    // Each field is named, since spreading a step takes a tenth of an import's time.
    const sent = steps.map(({ row, namespace, name, write, replaced, sendBy, movedFrom }) => {
      const after = write && asWritten(write, sentAt, now + transitMs);
      return { row, namespace, name, write, replaced, sendBy, movedFrom, after };
    });
    return enter({ ...result, sent, pendingUntil: clock.now() + transitMs + PENDING_MS });
  };
}

export const MAX_CHUNK_BYTES = 5 * 1024 * 1024;
/** Cloudflare takes 100 MB. A plan that is shown whole goes in one request if it can. */
const MAX_REQUEST_BYTES = 90_000_000;
/** With this many in a row the cause is not in the records, and halving would spend the budget. */
const MAX_LONE_REFUSALS = 50;
export const NOT_WRITTEN = 'Cloudflare could not write this key';
const TOO_LATE = 'The new expiration is now under 2 minutes away. Choose a later time, or a TTL.';

/**
 * Steps that were not confirmed, and must be looked at again. `why` is a `WhyNotSent`, or:
 * - `fault`: the reply was lost. `unclear`: it did not account for every key.
 * - `left-out`: Cloudflare took the others, and not these.
 */
export type Setback = {
  why: WhyNotSent | 'fault' | 'unclear' | 'left-out';
  steps: Step[];
  error: KvError;
};

/** Cloudflare would not take the request, and wrote nothing. */
type Refusal = { why: 'refused'; error: KvError };

/** The steps that a reply confirms and those that it does not, or `null` if it does not add up. */
function sortOut(steps: Sent[], { unsuccessful, successful }: BulkReport, refused: boolean) {
  const names = new Set(unsuccessful);
  const left = names.size === 0 ? [] : steps.filter(({ name }) => names.has(name));
  const taken = left.length === 0 ? steps : steps.filter(({ name }) => !names.has(name));
  // A delete's count may leave out the keys that were already gone.
  const countMatters = refused || steps[0]?.write !== null;
  const fallsShort = countMatters && (successful ?? Infinity) < taken.length;
  return fallsShort || left.length < names.size ? null : { taken, left };
}

function inRequests(steps: Step[], maxBytes: number): Ready[][] {
  const requests: Ready[][] = [];
  let bytes = Infinity;
  for (const step of steps) {
    const json = step.write ? recordJson(step.write) : JSON.stringify(step.name);
    const size = utf8Length(json);
    bytes += size;
    if (bytes > maxBytes) {
      requests.push([]);
      bytes = size;
    }
    requests.at(-1)!.push(Object.assign(step, { json }));
  }
  return requests;
}

/** Returns the function that sends all puts or all deletes of one namespace. */
export function createSender(kv: Kv, plan: KeyPlan, log: RunLog, abandon: AbortSignal) {
  const post = createPoster(kv, { writer: log.writer, waitsForLost: plan.bulk, abandon });
  let loneRefusals = 0;

  /**
   * Expirations are checked just before each send. A bulk run skips such a key, and any other
   * fails.
   */
  function leaveOutExpiring(steps: Ready[]): { timely: Ready[]; deadline: number } {
    const now = kv.serverNow();
    if (now > (plan.finishBy ?? Infinity)) throw new KvError('invalid', TOO_LATE);
    let soonest = Infinity;
    const timely = steps.filter(({ row, write }) => {
      if (!write || write.expiration === null || write.ttl !== undefined) return true;
      const reason = plan.bulk ? expirySkip(write, now) : expiryProblem(write, now);
      if (reason) log.settle(row, plan.bulk ? 'skipped' : 'failed', reason);
      else soonest = Math.min(soonest, write.expiration);
      return !reason;
    });
    const margin = plan.bulk ? BULK_MARGIN_SECONDS : MIN_TTL_SECONDS;
    return { timely, deadline: kv.clock.now() + (soonest - margin) * 1000 - now };
  }

  /** Enters what became of one request. It throws what must stop the run. */
  function enter(posted: Posted): Setback | Refusal | null {
    const { whyNotSent, isLost, report, sent, pendingUntil } = posted;
    const error = posted.error ?? new KvError('rejected', NOT_WRITTEN);
    if (whyNotSent) return { why: whyNotSent, steps: sent, error };

    const sorted = report && sortOut(sent, report, posted.error !== null);
    if (sorted) {
      if (sorted.taken.length > 0) loneRefusals = 0;
      log.confirm(sorted.taken, pendingUntil);
      if (error.kind === 'quota') throw error;
      return sorted.left.length > 0 ? { why: 'left-out', steps: sorted.left, error } : null;
    }
    const isUnclear = report && report.successful !== 0;
    if (isLost || isUnclear) log.noteLost(sent, pendingUntil);
    if (isUnclear) return { why: 'unclear', steps: sent, error };
    // Also where nothing was lost: a token could not be renewed, so the request never left.
    const mayPass = isPassingFault(error) || (plan.bulk && error.kind === 'offline');
    if (mayPass) return { why: 'fault', steps: sent, error };
    if (isLost || !isKind(error, 'rejected', 'too-large')) throw error;
    return { why: 'refused', error };
  }

  /**
   * A plan that is not a bulk one must not be half done, so it is split only if it is too large.
   */
  const mayHalve = (steps: Ready[], refusal: KvError) =>
    steps.length > 1 &&
    (plan.bulk ||
      refusal.kind === 'too-large' ||
      steps.some(({ json }) => json.length > MAX_VALUE_BYTES));

  async function sendEach(requests: Ready[][], look: LookStamp): Promise<Setback[]> {
    const setbacks: Setback[] = [];
    for (const request of requests) setbacks.push(...(await sendRequest(request, look)));
    return setbacks;
  }

  /** One bad record fails a whole request, so a refused one is halved until it stands alone. */
  async function sendRequest(given: Ready[], look: LookStamp): Promise<Setback[]> {
    const { timely: steps, deadline } = leaveOutExpiring(given);
    const trouble = steps.length > 0 ? await post(steps, look, deadline, enter) : null;
    if (trouble?.why !== 'refused') return trouble ? [trouble] : [];

    if (mayHalve(steps, trouble.error)) {
      const half = Math.ceil(steps.length / 2);
      return sendEach([steps.slice(0, half), steps.slice(half)], look);
    }
    for (const { row } of steps) log.settle(row, 'failed', trouble.error.message);
    if (++loneRefusals === MAX_LONE_REFUSALS) throw trouble.error;
    return [];
  }

  return async (steps: Step[], look: LookStamp): Promise<Setback[]> => {
    const yieldToScreen = createYielder(kv.clock);
    const requests = inRequests(steps, plan.bulk ? MAX_CHUNK_BYTES : MAX_REQUEST_BYTES);
    await yieldToScreen();
    return sendEach(requests, look);
  };
}
