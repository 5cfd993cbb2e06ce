import { proxy, ref } from 'valtio/vanilla';
import { withOptions, type Api } from '../../cloudflare/api';
import type { BulkFileWriter } from '../../files/bulk-file-writer';
import { asWritten } from '../../model/expiry';
import { isKind, refuse, toKvError, type KvError } from '../../model/kv-error';
import type { ReadNotes } from '../../store/range-reader';
import type { Reader } from '../../store/reader';
import type { KeyChange, Plan } from '../plan';
import { createGate } from './gate';
import { createKeySender } from './key-sender';
import { createLedger, type Outcome, type OutcomeCounts } from './ledger';
import { createNamespaceSender } from './namespace-sender';

export type RunProgress = {
  /** `failed` ran to the end, and left rows failed or unconfirmed. */
  state: 'running' | 'stopping' | 'stopped' | 'done' | 'failed';
  counts: OutcomeCounts;
  /** What stopped the run, if the user did not. */
  error: KvError | null;
  /** The reader that the values came through, and whether it may have lost a byte-order mark. */
  reader: Reader;
  mayHaveLostMarks: boolean;
};

export type Run = {
  plan: Plan;
  /** A valtio proxy. */
  progress: RunProgress;
  outcome(row: number): Outcome;
  reason(row: number): string | null;
  rowsWith(...outcomes: Outcome[]): number[];
  /** Resolves, and never rejects, once the run is no longer running and nothing is in flight. */
  settled(): Promise<void>;
  /** Lets writes in flight finish, and sends no more. */
  stop(): void;
  /** Takes up the rows that were not attempted or not confirmed. */
  resume(): void;
  /** Resumes, with the failed rows too. */
  retryFailed(): void;
  /** What a single-key plan really changed, for `planUndo`. */
  applied(): KeyChange[];
};

export type RunOptions = {
  /** Needed where the plan offers two. */
  reader?: Reader;
  /** Needed where the plan has a `typedConfirmation`. */
  typed?: string;
  /** Needed for an export. It is valid JSON whenever the run has settled. */
  file?: BulkFileWriter;
};

const runs = new WeakMap<Plan, Run>();

/** Carries out a plan that the user confirmed. A second call gives the first call's run. */
export function startRun(api: Api, plan: Plan, options: RunOptions = {}): Run {
  const run = runs.get(plan) ?? createRun(api, plan, options);
  runs.set(plan, run);
  return run;
}

function createRun(api: Api, plan: Plan, { file, typed, reader: chosen }: RunOptions): Run {
  const offered = chosen ? plan.readers.includes(chosen) : plan.readers.length === 1;
  refuse(offered ? null : `This plan needs a reader: ${plan.readers.join(' or ')}`);
  refuse(
    plan.typedConfirmation === null || typed === plan.typedConfirmation
      ? null
      : "Type the namespace's title to confirm",
  );
  const freshReading = (reader: Reader): { reader: Reader; notes: ReadNotes } => ({
    reader,
    notes: { usedBulk: false, keepsMarks: false },
  });
  let reading = freshReading(chosen ?? 'exact');
  const ledger = createLedger(plan.size, (counts) => (progress.counts = { ...counts }));
  const progress = proxy<RunProgress>({
    state: 'running',
    counts: { ...ledger.counts },
    error: null,
    reader: reading.reader,
    mayHaveLostMarks: false,
  });
  for (const [reason, rows] of plan.skips) ledger.settle(rows, 'skipped', reason);
  let controller: AbortController;
  const startedAt = api.serverNow();
  let endedAt = startedAt;

  /** One go at the open rows. Returns what ended it early. */
  async function attempt(): Promise<KvError | null> {
    const own = (controller = new AbortController());
    const { signal } = own;
    let failure: KvError | null = null;
    const halt = (error: unknown) => {
      if (!isKind(error, 'cancelled')) failure ??= toKvError(error);
      own.abort();
    };
    const gate = plan.bulk ? createGate(api.status, signal, halt) : undefined;
    const paced = withOptions(api, { signal, gate, background: plan.bulk });
    await plan
      .carryOut({
        api: paced,
        size: plan.size,
        ledger,
        sendKeys: createKeySender(paced, ledger, plan.bulk),
        namespaces: createNamespaceSender(paced, ledger),
        reading,
        file,
        halt,
      })
      .catch(halt);
    own.abort();
    return failure;
  }

  /** The fast reader failed its own check, so nothing that came through it is trusted. */
  async function startOverExactly(): Promise<KvError | null> {
    reading = freshReading('exact');
    await file?.reset();
    const copied = ledger.rowsWith('done').filter((row) => plan.row(row).op !== 'delete');
    ledger.settle(copied, file ? 'not-attempted' : 'unconfirmed');
    return progress.state === 'stopping' ? null : attempt();
  }

  async function go(): Promise<void> {
    Object.assign(progress, { state: 'running', error: null });
    let failure = await attempt();
    try {
      if (failure?.kind === 'inexact') failure = await startOverExactly();
      await file?.close();
    } catch (error) {
      failure = toKvError(error);
    }

    endedAt = api.serverNow();
    const { usedBulk, keepsMarks } = reading.notes;
    const { failed, unconfirmed, 'not-attempted': notAttempted } = ledger.counts;
    const interrupted =
      failure || (progress.state === 'stopping' && notAttempted + unconfirmed > 0);
    progress.error = failure && ref(failure);
    progress.reader = usedBulk ? 'fast' : 'exact';
    progress.mayHaveLostMarks = usedBulk && !keepsMarks;
    if (interrupted) progress.state = 'stopped';
    else progress.state = failed + unconfirmed + notAttempted > 0 ? 'failed' : 'done';
  }

  let going = go();

  function goOn(reopened: number[]): void {
    if (progress.state !== 'stopped' && progress.state !== 'failed') return;
    ledger.settle(reopened, 'not-attempted');
    going = go();
  }

  return {
    plan,
    progress,
    outcome: ledger.outcome,
    reason: ledger.reason,
    rowsWith: ledger.rowsWith,
    settled: () => going,
    stop() {
      if (progress.state !== 'running') return;
      progress.state = 'stopping';
      controller.abort();
    },
    resume: () => goOn([]),
    retryFailed: () => goOn(ledger.rowsWith('failed')),
    applied: () =>
      plan.changes
        .filter((_, row) => ledger.outcome(row) === 'done')
        .map((change) => ({
          ...change,
          after: change.after && asWritten(change.after, startedAt, endedAt),
        })),
  };
}
