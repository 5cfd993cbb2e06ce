import type { Api } from '../../cloudflare/api';
import { writeKeys } from '../../cloudflare/writes';
import { asWritten, BULK_MARGIN_SECONDS, expiryProblem, expirySkip } from '../../model/expiry';
import type { KeyRecord, KeyWrite } from '../../model/key-record';
import { isKind, isPassingFault, KvError, toKvError, type BulkReport } from '../../model/kv-error';
import { MIN_TTL_SECONDS } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { recordJson } from '../../model/record-json';
import { sleep } from '../../time/wait';
import type { Ledger } from './ledger';

/** One row's write, ready to send. */
export type Step = {
  row: number;
  name: string;
  /** `null` deletes the key. */
  after: KeyWrite | null;
  /** What the key is known to hold now. */
  replaced?: KeyRecord | null;
  json: string;
};

/** Sends all puts or all deletes as one chunk, and settles each step's row. */
export type SendKeys = (namespace: Namespace, steps: Step[], sendBy?: number) => Promise<void>;

/** A key takes one write a second. */
const RESEND_DELAY_MS = 1100;
const MAX_RESENDS = 3;
/** With this many in a row the cause is not in the records, and halving would spend the budget. */
const MAX_LONE_REFUSALS = 50;
const NOT_WRITTEN = 'Cloudflare could not write this key';

export const toStep = (
  row: number,
  name: string,
  after: KeyWrite | null,
  replaced?: KeyRecord | null,
): Step => ({ row, name, after, replaced, json: after ? recordJson(after) : JSON.stringify(name) });

const rowsOf = (steps: Step[]) => steps.map(({ row }) => row);

/** The steps that a reply confirms and those that it does not, or `null` if it does not add up. */
function sortOut(steps: Step[], { unsuccessful, successful }: BulkReport, refused: boolean) {
  const names = new Set(unsuccessful);
  const left = names.size === 0 ? [] : steps.filter(({ name }) => names.has(name));
  const taken = left.length === 0 ? steps : steps.filter(({ name }) => !names.has(name));
  // A delete's count may leave out the keys that were already gone.
  const countMatters = refused || steps[0]?.after !== null;
  const fallsShort = countMatters && (successful ?? Infinity) < taken.length;
  return fallsShort || left.length < names.size ? null : { taken, left };
}

export function createKeySender(api: Api, ledger: Ledger, bulk: boolean): SendKeys {
  let loneRefusals = 0;

  /** Judged just before each send, by the server's clock. A lone key's user must hear of it. */
  function leaveOutExpiring(steps: Step[]): { timely: Step[]; until: number } {
    const now = api.serverNow();
    let soonest = Infinity;
    const timely = steps.filter(({ row, after }) => {
      if (!after || after.expiration === null || after.ttl !== undefined) return true;
      const reason = bulk ? expirySkip(after, now) : expiryProblem(after, now);
      if (reason) ledger.settle([row], bulk ? 'skipped' : 'failed', reason);
      else soonest = Math.min(soonest, after.expiration);
      return !reason;
    });
    const margin = bulk ? BULK_MARGIN_SECONDS : MIN_TTL_SECONDS;
    return { timely, until: api.clock.now() + (soonest - margin) * 1000 - now };
  }

  function confirm(namespace: Namespace, steps: Step[], sentAt: number): void {
    const now = api.serverNow();
    if (steps.length > 0) loneRefusals = 0;
    ledger.settle(rowsOf(steps), 'done');
    api.recent.note(
      namespace.id,
      steps.map(({ name, after, replaced }) => ({
        name,
        after: after && asWritten(after, sentAt, now),
        replaced,
      })),
    );
  }

  async function post(namespace: Namespace, steps: Step[], sendBy: number) {
    const action = steps[0]?.after ? 'put' : 'delete';
    const items = steps.map(({ json }) => json);
    const onUnconfirmed = () => ledger.settle(rowsOf(steps), 'unconfirmed');
    try {
      const report = await writeKeys(api, namespace, action, items, { sendBy, onUnconfirmed });
      return { report, refusal: null };
    } catch (thrown) {
      const refusal = toKvError(thrown);
      return { report: refusal.report, refusal };
    }
  }

  async function send(namespace: Namespace, given: Step[], sendBy: number, resends: number) {
    const { timely: steps, until } = leaveOutExpiring(given);
    if (steps.length === 0) return;
    const sentAt = api.serverNow();
    const { report, refusal } = await post(namespace, steps, Math.min(sendBy, until));
    const sorted = report && sortOut(steps, report, refusal !== null);
    if (!sorted) {
      if (report && report.successful !== 0) ledger.settle(rowsOf(steps), 'unconfirmed');
      return narrowDown(namespace, steps, sendBy, refusal ?? new KvError('rejected', NOT_WRITTEN));
    }

    const { taken, left } = sorted;
    confirm(namespace, taken, sentAt);
    if (refusal?.kind === 'quota') throw refusal;
    if (left.length === 0) return;
    if (resends === MAX_RESENDS) return ledger.settle(rowsOf(left), 'failed', NOT_WRITTEN);
    await sleep(api.clock, RESEND_DELAY_MS * 2 ** resends, api.signal);
    await send(namespace, left, sendBy, resends + 1);
  }

  /** One bad record fails a whole chunk, so a refused chunk is halved until it stands alone. */
  async function narrowDown(
    namespace: Namespace,
    steps: Step[],
    sendBy: number,
    error: KvError,
  ): Promise<void> {
    if (error.kind === 'outdated' && api.clock.now() <= sendBy) {
      return send(namespace, steps, sendBy, 0);
    }
    if (!isKind(error, 'rejected', 'too-large') && !isPassingFault(error)) throw error;
    if (steps.length === 1) {
      ledger.settle(rowsOf(steps), 'failed', error.message);
      if (++loneRefusals === MAX_LONE_REFUSALS) throw error;
      return;
    }
    const half = Math.ceil(steps.length / 2);
    await send(namespace, steps.slice(0, half), sendBy, 0);
    await send(namespace, steps.slice(half), sendBy, 0);
  }

  return (namespace, steps, sendBy = Infinity) => send(namespace, steps, sendBy, 0);
}
