// One request that writes keys. It leaves only while the look that it rests on still counts.

import type { WriteOptions } from '../../cloudflare/request';
import { putValue, writeKeys } from '../../cloudflare/writes';
import { asWritten } from '../../model/key-record';
import { isKind, KvError, toKvError, type BulkReport } from '../../model/kv-error';
import { MAX_VALUE_BYTES } from '../../model/limits';
import { PENDING_MS, type Writer } from '../../store/pending-writes';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/wait';
import type { Sent, Step } from './books';

/** A write that waits longer than this for its turn has met a pause, and no look outlasts one. */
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
export type Hindrance = 'too-old' | 'throttled' | 'disturbed';

/** What became of a request. Cloudflare may not show its steps before `pendingUntil`. */
export type Posted = {
  hindrance?: Hindrance;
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

/** Returns the function that posts all puts or all deletes of one namespace, by `deadline` at the latest. */
export function createPoster(kv: Kv, { writer, waitsForLost, abandon }: Options) {
  const { clock } = kv;
  const { pending } = kv.store;
  let instantFreeAt = -Infinity;

  /** Returns the test of whether the steps, which are now joining the queue, are too late to leave. */
  function watchAge(steps: Ready[], look: LookStamp, deadline: number): () => boolean {
    const lookEnds = steps.reduce((soonest, { sendBy }) => Math.min(soonest, sendBy), Infinity);
    if (lookEnds === Infinity) return () => clock.now() > deadline;
    const sendBy = Math.min(deadline, lookEnds, clock.now() + LONGEST_QUEUE_MS);
    return () => clock.now() > sendBy || !look.isCurrent();
  }

  /** `enter` is called as the flight ends, so that other runs see the keys either in flight or written. */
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
      if (isTooOld()) result.hindrance = wasRefused ? 'throttled' : 'too-old';
      else if (pending.disturbed(id, writer, steps, since)) result.hindrance = 'disturbed';
      if (result.hindrance === 'throttled') throw new KvError('throttled');
      if (result.hindrance) throw new KvError('look-too-old');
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
    const sent = steps.map(({ json: _, ...step }) => ({
      ...step,
      after: step.write && asWritten(step.write, sentAt, now + transitMs),
    }));
    return enter({ ...result, sent, pendingUntil: clock.now() + transitMs + PENDING_MS });
  };
}
