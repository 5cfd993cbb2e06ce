import type { BulkFileWriter } from '../../files/bulk-file-writer';
import { isAtWork, startJob, type Job, type Turn } from '../../jobs/job';
import { isKind, refuse } from '../../model/kv-error';
import type { Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import { sleep } from '../../time/clock';
import { createJournal, type Journal, type JournalEntry } from '../journal';
import { isKeyPlan, type Plan } from '../plan';
import { createKeyExecutor } from './key-executor';
import { pauseBeforeReading, type Uncertainty } from './lost-writes';
import { createNamespaceExecutor } from './namespace-executor';
import { createOutcomes, type Outcome, type OutcomeCounts } from './outcomes';

export type RunProgress = {
  counts: OutcomeCounts;
  /** Moves whose copy is written and whose source is not deleted. They do not count as done. */
  halfMoved: number;
  /** Lost replies are being settled by reading, which goes on while the run is at rest. */
  settling: boolean;
  /** The reader in use. It turns from fast to exact where bulk reads are refused or wrong. */
  reader: Reader;
  /** Some value that was written, exported or kept came through the fast reader. */
  usedBulk: boolean;
  mayHaveLostMarks: boolean;
  keepsUndo: boolean;
};

export type Run = Job<RunProgress> & {
  plan: Plan;
  outcome(row: number): Outcome;
  reason(row: number): string | null;
  rowsWith(...outcomes: Outcome[]): number[];
  /** Whether Resume would take up any row. */
  canResume(): boolean;
  /** Resumes, with the failed rows too. */
  retryFailed(): void;
  /** Resumes a run that has filled its journal. What is kept so far can still be undone. */
  goOnWithoutUndo(): void;
  journal: Journal;
  /** What the run has changed, or may have, for `planUndo`. */
  changes(): JournalEntry[];
  /** Resolves once the run is at rest, and no lost reply is left to settle. */
  certain(): Promise<void>;
  /** Stops the run for good, and the settling of its lost replies too. */
  close(): void;
};

export type RunOptions = {
  reader?: Reader;
  /** Whether to keep what is replaced, for Undo. It is on unless turned off. */
  undo?: boolean;
  /** The journal of an earlier try at the same change, so that one Undo reverses both. */
  journal?: Journal;
  /** Needed where the plan has a `typedConfirmation`. */
  typed?: string;
  /** Needed for an export. It is a whole file whenever the run is at rest. */
  file?: BulkFileWriter;
};

/** What differs between a plan of keys and that of a namespace. */
export type Executor = {
  /** `abandon` gives up on the replies of writes in flight. */
  carryOut(turn: Turn, abandon: AbortSignal): Promise<void>;
  /** `null` where no write is lost. */
  doubt(): Uncertainty | null;
  readLost(kv: Kv): Promise<void>;
  openRows(): number;
  reopenFailed(): void;
  describe(): Partial<RunProgress>;
  changes(): JournalEntry[];
};

/** Stop waits this long for a bulk run's writes in flight. They are then settled by reading. */
const STOP_GRACE_MS = 5000;
const AFTER_FAILURE_MS = 30_000;

const runs = new WeakMap<Plan, Run>();

/** Carries out a plan that the user confirmed. A second call gives the first call's run. */
export function startRun(kv: Kv, plan: Plan, options: RunOptions = {}): Run {
  const run = runs.get(plan) ?? createRun(kv, plan, options);
  runs.set(plan, run);
  return run;
}

function createRun(kv: Kv, plan: Plan, options: RunOptions): Run {
  const { reader = 'exact', journal = createJournal(), typed, file } = options;
  const isConfirmed = plan.typedConfirmation === null || typed === plan.typedConfirmation;
  refuse(isConfirmed ? null : "Type the namespace's title to confirm");
  refuse((isKeyPlan(plan) && plan.problem) || null);
  let keepsUndo = options.undo ?? true;
  let isPublishing = false;
  let isClosed = false;
  let settling = { stop: new AbortController(), done: Promise.resolve() };

  const outcomes = createOutcomes(plan.size, () => {
    if (!isPublishing) void Promise.resolve().then(publish);
    isPublishing = true;
  });
  const executor = isKeyPlan(plan)
    ? createKeyExecutor(kv, plan, outcomes, { reader, file, journal, keepsUndo: () => keepsUndo })
    : createNamespaceExecutor(plan.change, outcomes);

  const progress = (): RunProgress => ({
    halfMoved: 0,
    reader,
    usedBulk: false,
    mayHaveLostMarks: false,
    keepsUndo,
    counts: { ...outcomes.counts },
    settling: executor.doubt() !== null,
    ...executor.describe(),
  });

  function publish(): void {
    isPublishing = false;
    job.state.progress = progress();
  }

  /** It waits for the network and for the app's return, and goes on whichever screen is open. */
  async function settleLost(signal: AbortSignal): Promise<void> {
    await job.rested();
    for (let round = 0; executor.doubt() && !signal.aborted; round++) {
      const askedAt = kv.clock.now();
      const reading = startJob(kv, {
        long: true,
        progress: null,
        work: (turn) => executor.readLost(turn.kv),
      });
      signal.addEventListener('abort', reading.stop);
      await reading.rested();
      signal.removeEventListener('abort', reading.stop);
      publish();
      const doubt = executor.doubt();
      if (signal.aborted || isKind(reading.state.error, 'namespace-missing')) return;
      if (!doubt) break;
      const now = kv.clock.now();
      // A reading begun after the minute settles every key that it can read, so this one failed.
      const hasFailed =
        askedAt > doubt.until || (now > doubt.until && reading.state.error !== null);
      const pause = hasFailed ? AFTER_FAILURE_MS : pauseBeforeReading(round, now, doubt);
      await sleep(kv.clock, pause, signal).catch(() => {});
    }
    // The lost replies were all that was left, so the run is done.
    const isOver = job.state.status === 'stopped' && executor.openRows() === 0;
    if (isOver && !signal.aborted) Object.assign(job.state, { status: 'done', error: null });
  }

  const job = startJob<RunProgress>(kv, {
    long: plan.bulk,
    progress: progress(),
    async work(turn) {
      settling.stop.abort();
      await settling.done;
      const abandon = new AbortController();
      let cancelGrace = () => {};
      const giveGrace = () =>
        (cancelGrace = kv.clock.setTimer(STOP_GRACE_MS, () => abandon.abort()));
      if (plan.bulk) turn.kv.signal.addEventListener('abort', giveGrace);
      try {
        await executor.carryOut(turn, abandon.signal);
      } finally {
        turn.kv.signal.removeEventListener('abort', giveGrace);
        cancelGrace();
        publish();
        const stop = new AbortController();
        if (!isClosed) settling = { stop, done: settleLost(stop.signal) };
      }
    },
  });

  function resumeAfter(prepare: () => void): void {
    if (isAtWork(job.state) || isClosed) return;
    prepare();
    job.resume();
  }

  return {
    ...job,
    plan,
    journal,
    outcome: outcomes.outcome,
    reason: outcomes.reason,
    rowsWith: outcomes.rowsWith,
    changes: executor.changes,
    canResume: () => executor.openRows() > 0,
    resume: () => resumeAfter(() => {}),
    retryFailed: () => resumeAfter(executor.reopenFailed),
    goOnWithoutUndo: () => resumeAfter(() => (keepsUndo = false)),
    async certain() {
      do await job.rested().then(() => settling.done);
      while (isAtWork(job.state));
    },
    close() {
      isClosed = true;
      job.stop();
      settling.stop.abort();
    },
  };
}
