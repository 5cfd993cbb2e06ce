import type { WriteOptions } from '../../cloudflare/request';
import { putValue, writeKeys } from '../../cloudflare/writes';
import { utf8Length } from '../../model/bytes';
import { BULK_MARGIN_SECONDS, expiryProblem, expirySkip } from '../../model/expiry';
import { asWritten } from '../../model/key-record';
import { isKind, isPassingFault, KvError, toKvError, type BulkReport } from '../../model/kv-error';
import { MAX_VALUE_BYTES, MIN_TTL_SECONDS } from '../../model/limits';
import { recordJson } from '../../model/record-json';
import { PENDING_MS } from '../../store/pending-writes';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/wait';
import type { KeyPlan } from '../plan';
import type { Books, Sent, Step } from './books';

export const MAX_CHUNK_BYTES = 5 * 1024 * 1024;
/** Cloudflare takes 100 MB. A plan that is shown whole goes in one request if it can. */
const MAX_REQUEST_BYTES = 90_000_000;
/** A write that waits longer than this for its turn has met a pause, and no look outlasts one. */
const LONGEST_QUEUE_MS = 5000;
/** A request that was given up on may still be on its way for so long. */
const IN_TRANSIT_MS = 15_000;
/** An instant namespace takes one write a second. */
const INSTANT_PAUSE_MS = 1100;
/** With this many in a row the cause is not in the records, and halving would spend the budget. */
const MAX_LONE_REFUSALS = 50;
export const NOT_WRITTEN = 'Cloudflare could not write this key';
const TOO_LATE = 'The new expiration is now under 2 minutes away. Choose a later time, or a TTL.';

/**
 * Why steps were not written, and must be looked at again.
 * - `too-old`: their look went out of date while they waited. `throttled`: behind a 429.
 * - `disturbed`: another run of the app's own has touched one of them since.
 * - `fault`: the reply was lost. `unclear`: it did not account for every key.
 * - `left-out`: Cloudflare took the others, and not these.
 */
export type Setback = {
  why: 'too-old' | 'throttled' | 'disturbed' | 'fault' | 'unclear' | 'left-out';
  steps: Step[];
  error: KvError;
};

/** The state of the app's other runs and of the network when a look began. */
export type LookStamp = { moment: number; isCurrent: () => boolean };

type Ready = Step & { json: string };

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
    if ((bytes += size) > maxBytes) [bytes] = [size, requests.push([])];
    requests.at(-1)!.push({ ...step, json });
  }
  return requests;
}

/** Sends steps, and records what became of each. `abandon` gives up on replies. */
export function createSender(kv: Kv, plan: KeyPlan, books: Books, abandon: AbortSignal) {
  const { clock } = kv;
  const { pending } = kv.store;
  let loneRefusals = 0;
  let instantFreeAt = -Infinity;

  /** Judged just before each send, by the server's clock. A lone key's user must hear of it. */
  function leaveOutExpiring(steps: Ready[]): { timely: Ready[]; until: number } {
    const now = kv.serverNow();
    if (now > (plan.finishBy ?? Infinity)) throw new KvError('invalid', TOO_LATE);
    let soonest = Infinity;
    const timely = steps.filter(({ row, write }) => {
      if (!write || write.expiration === null || write.ttl !== undefined) return true;
      const reason = plan.bulk ? expirySkip(write, now) : expiryProblem(write, now);
      if (reason) books.settle(row, plan.bulk ? 'skipped' : 'failed', reason);
      else soonest = Math.min(soonest, write.expiration);
      return !reason;
    });
    const margin = plan.bulk ? BULK_MARGIN_SECONDS : MIN_TTL_SECONDS;
    return { timely, until: clock.now() + (soonest - margin) * 1000 - now };
  }

  type Call = (options: WriteOptions) => Promise<BulkReport>;

  /** Makes one request. It returns the refusal, if there was one and nothing was written. */
  async function post(
    steps: Ready[],
    look: LookStamp,
    until: number,
    call: Call,
    setbacks: Setback[],
  ) {
    const { namespace } = steps[0]!;
    if (namespace.instant && clock.now() < instantFreeAt) {
      await sleep(clock, instantFreeAt - clock.now(), kv.signal);
    }
    const lookEnds = steps.reduce((soonest, { sendBy }) => Math.min(soonest, sendBy), Infinity);
    const sendBy = Math.min(
      until,
      lookEnds,
      lookEnds < Infinity ? clock.now() + LONGEST_QUEUE_MS : Infinity,
    );
    const since = { moment: look.moment, orLost: plan.bulk };
    let held: Setback['why'] | undefined;
    let land = () => {};
    let sentAt = 0;
    let [wasRefused, isLost] = [false, false];

    const options: WriteOptions = {
      abandon,
      onLeave() {
        const isOld = clock.now() > sendBy || (lookEnds < Infinity && !look.isCurrent());
        if (isOld) held = wasRefused ? 'throttled' : 'too-old';
        else if (pending.disturbed(namespace.id, books.writer, steps, since)) held = 'disturbed';
        if (held) throw new KvError(held === 'throttled' ? held : 'look-too-old');
        land = pending.leave(namespace.id, books.writer, steps);
        sentAt = kv.serverNow();
      },
      onFailure(lost) {
        [wasRefused, isLost] = [!lost, lost];
        if (!lost) land();
      },
    };
    let report: BulkReport | undefined;
    let error: KvError | null = null;
    try {
      report = await call(options);
    } catch (thrown) {
      error = toKvError(thrown);
      report = error.report;
    }
    land();
    instantFreeAt = clock.now() + INSTANT_PAUSE_MS;
    const now = kv.serverNow();
    const sent = () =>
      steps.map(({ json: _, ...step }) => ({
        ...step,
        after: step.write && asWritten(step.write, sentAt, now),
      }));
    const setBack = (why: Setback['why'], which: Step[] = steps) =>
      void setbacks.push({
        why,
        steps: which,
        error: error ?? new KvError('rejected', NOT_WRITTEN),
      });

    if (held) return setBack(held);
    if (isLost) {
      const mayArriveLate =
        isKind(error, 'no-reply', 'offline', 'cancelled') && now - sentAt >= 1000;
      books.doubt(sent(), clock.now() + PENDING_MS + (mayArriveLate ? IN_TRANSIT_MS : 0));
      if (isPassingFault(error) || (plan.bulk && isKind(error, 'offline'))) return setBack('fault');
      throw error!;
    }
    const sorted = report && sortOut(sent(), report, error !== null);
    if (sorted) {
      if (sorted.taken.length > 0) loneRefusals = 0;
      books.confirm(sorted.taken, clock.now() + PENDING_MS);
      if (error?.kind === 'quota') throw error;
      return sorted.left.length > 0 ? setBack('left-out', sorted.left) : undefined;
    }
    if (report && report.successful !== 0) {
      books.doubt(sent(), clock.now() + PENDING_MS);
      return setBack('unclear');
    }
    // A token could not be renewed, so the request never left.
    if (isPassingFault(error) || (plan.bulk && isKind(error, 'offline'))) return setBack('fault');
    if (error && !isKind(error, 'rejected', 'too-large')) throw error;
    return error ?? new KvError('rejected', NOT_WRITTEN);
  }

  /** One bad record fails a whole request, so a refused one is halved until it stands alone. */
  async function sendRequest(given: Ready[], look: LookStamp, setbacks: Setback[]): Promise<void> {
    const { timely: steps, until } = leaveOutExpiring(given);
    const [first] = steps;
    if (!first) return;
    const { namespace, write } = first;
    const items = steps.map(({ json }) => json);
    const inBulk: Call = (options) =>
      writeKeys(kv, namespace, write ? 'put' : 'delete', items, options);
    const needsOwnCall = steps.length === 1 && write && write.value.length > MAX_VALUE_BYTES;
    const call: Call = needsOwnCall ? (options) => putValue(kv, namespace, write, options) : inBulk;
    const refusal = await post(steps, look, until, call, setbacks);
    if (!refusal) return;

    const isHeldWhole =
      !plan.bulk &&
      !isKind(refusal, 'too-large') &&
      steps.every(({ json }) => json.length <= MAX_VALUE_BYTES);
    if (steps.length > 1 && !isHeldWhole) {
      const half = Math.ceil(steps.length / 2);
      await sendRequest(steps.slice(0, half), look, setbacks);
      return sendRequest(steps.slice(half), look, setbacks);
    }
    for (const { row } of steps) books.settle(row, 'failed', refusal.message);
    if (++loneRefusals === MAX_LONE_REFUSALS) throw refusal;
  }

  /** Takes all puts or all deletes of one namespace. */
  return async function send(steps: Step[], look: LookStamp): Promise<Setback[]> {
    const setbacks: Setback[] = [];
    for (const request of inRequests(steps, plan.bulk ? MAX_CHUNK_BYTES : MAX_REQUEST_BYTES)) {
      await sendRequest(request, look, setbacks);
    }
    return setbacks;
  };
}
