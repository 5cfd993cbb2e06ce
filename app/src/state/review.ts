// One change, from its planning through Confirm and a backup to the last of its lost replies.

import {
  forecastReading,
  isAtWork,
  isKeyPlan,
  openPreview,
  planAfresh,
  planBackup,
  readersFor,
  startJob,
  startRun,
  toKvError,
  type ExportFormat,
  type Forecast,
  type Job,
  type KeyPlan,
  type Kv,
  type KvError,
  type NameScope,
  type OnProgress,
  type Plan,
  type PlanningProgress,
  type Preview,
  type Reader,
  type Run,
  type RunOptions,
} from '@cloud-kv/core';
import { proxy, ref, subscribe } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { findActivity, recordActivity, type ActivityEntry } from './activity';
import { isAppCovered } from './app-lock';
import { noteUndone, startKeptRun } from './history';
import { createReviewFile, type ReviewFile } from './review-file';
import { currentApi } from './session';
import { addStaged, canBeStaged, unstageDone } from './staged';
import { isPaid } from './usage';
import { useSnapshotInSlices } from './use-snapshot-in-slices';
import { isCleared, refusingLocked } from './write-guards';

/** `heldBack` is empty at first. It then says why each earlier Confirm was held back. */
export type Planner = (
  kv: Kv,
  onProgress: OnProgress,
  heldBack: readonly string[],
) => Promise<Plan>;

export type ReviewOptions = {
  /** For a plan that lists many keys: the user's taps go ahead of its requests. */
  background?: boolean;
  /** Which keys a bulk plan is for, or which file, in words for its header. */
  subtitle?: string;
  /** The keys that Verify compares, or that an import may be made to match. A selection has none. */
  scope?: NameScope;
  /** What an export writes, unless that is wrangler's JSON. */
  format?: ExportFormat;
  /** The entry in Activity that this reverses, as it stood. */
  undoes?: ActivityEntry;
  /** It is the review of all staged changes. */
  isOfStaged?: boolean;
  /** Frees what the planner reads from, such as a picked file. */
  onRelease?: () => void;
};

export type ReviewEvents = {
  /** Its run has started, so anything may have been sent from here on. */
  onStart(): void;
  /** A plan that is shown whole has been carried out in full. */
  onDone(plan: Plan): void;
  /** Such a plan now waits among the staged changes. */
  onStaged(): void;
  /** The user left such a plan after Confirm, and in time: nothing had been sent. */
  onWithdrawn(): void;
  onError(error: KvError): void;
};

/** A run, with what was known of it at Confirm. */
export type Work = {
  run: Run;
  /** How many of the plan's rows it is to carry out. */
  keys: number;
  file: ReviewFile | null;
  /** For a bulk run: the reader that was chosen, and the cost with either. */
  reader: Reader;
  forecasts: Record<Reader, Forecast> | null;
  /** The entry in Activity that is undone once this is complete. */
  undoes?: ActivityEntry;
};

type Reviewing = { name: 'reviewing'; plan: Plan; preview: Preview | null };

export type Stage =
  | { name: 'planning'; job: Job<PlanningProgress | null> }
  | Reviewing
  /** `goOn` starts the confirmed plan, once the backup has been handed over. */
  | { name: 'backing-up'; work: Work; reviewed: Reviewing; goOn(): void }
  | { name: 'running'; work: Work; wasBackedUp: boolean };

export type ReviewState = {
  stage: Stage;
  /** How often the user has put another plan in place of the one in review. */
  revisions: number;
  /** The latest run. It stays alive through a fresh plan, since a lost write may yet show. */
  latest: Work | null;
  /** `awaited` was left with its outcome open. `aside` was left with work that Activity leads to. */
  presence: 'shown' | 'awaited' | 'aside';
  heldBack: readonly string[];
  /** Some write of this review was applied, or left without a reply. It never turns false again. */
  mayHaveWritten: boolean;
  /** The account of the last request that failed, which is known even before there is a plan. */
  failedAccountId: string | null;
  /** The reader of a backup, and of what is kept for Undo, matters only above 500 keys. */
  choices: { backup: boolean; exactBackup: boolean; exactUndo: boolean };
  /** A backup is being planned, or a file handed over. */
  busy: boolean;
  /** From either of those. A job keeps its own. */
  error: KvError | null;
  /** The file, as it stands, has reached the user. */
  shared: boolean;
};

export type Review = ReturnType<typeof createReview>;

/** Whether every row has been carried out, or was skipped on purpose. */
export const isComplete = ({ plan, state }: Run) =>
  !isAtWork(state) && state.progress.counts.done + state.progress.counts.skipped === plan.size;

const byReader = (forecast: (reader: Reader) => Forecast) => ({
  exact: forecast('exact'),
  fast: forecast('fast'),
});

export function createReview(
  id: string,
  firstPlanner: Planner,
  options: ReviewOptions,
  events: ReviewEvents,
) {
  let planner = firstPlanner;
  const session = currentApi();
  const kv: Kv = {
    ...session,
    send: (accountId, request) =>
      refusingLocked(session.send)(accountId, request).catch((error: unknown) => {
        state.failedAccountId = accountId;
        throw error;
      }),
  };
  const state = proxy<ReviewState>({
    stage: ref(startPlanning()),
    revisions: 0,
    latest: null,
    presence: 'shown',
    heldBack: ref([]),
    mayHaveWritten: false,
    failedAccountId: null,
    choices: { backup: false, exactBackup: true, exactUndo: false },
    busy: false,
    error: null,
    shared: false,
  });
  let stopFollowing = () => {};
  let hasEnded = false;

  function enter(stage: Stage): void {
    Object.assign(state, { stage: ref(stage), error: null, shared: false });
  }

  function reportErrors(job: Job): void {
    subscribeKey(job.state, 'error', (error) => error && !hasEnded && events.onError(error));
  }

  function startPlanning(makePlan = planner, earlier?: ReturnType<Preview['soFar']>): Stage {
    const job = startJob<PlanningProgress | null>(kv, {
      long: options.background ?? false,
      progress: null,
      async work({ kv: paced }, planning) {
        const plan = await makePlan(paced, (step) => (planning.progress = step), state.heldBack);
        if (paced.signal.aborted) return;
        const preview =
          isKeyPlan(plan) && plan.bulk
            ? openPreview(kv, plan, { isPaid: isPaid(plan.account.id), earlier })
            : null;
        enter({ name: 'reviewing', plan, preview });
      },
    });
    reportErrors(job);
    return { name: 'planning', job };
  }

  /** Closes the run before this one, and calls `onChange` whenever this one moves. */
  function follow(work: Work, onChange: () => void): Work {
    void closeLatest();
    const { run } = work;
    const stops = [
      subscribe(run.state, onChange),
      subscribeKey(run.state, 'status', () => {
        state.shared = false;
        // A share sheet must not spring up over the lock, or over whatever else the user is doing.
        const isWatched = state.presence === 'shown' && kv.status.foreground && !isAppCovered();
        if (isComplete(run) && isWatched) handOver();
      }),
    ];
    state.latest = ref(work);
    stopFollowing = () => stops.forEach((stop) => stop());
    reportErrors(run);
    return work;
  }

  async function closeLatest(): Promise<void> {
    const work = state.latest;
    if (!work) return;
    state.latest = null;
    stopFollowing();
    work.run.close();
    await work.run.rested();
    work.file?.discard();
  }

  function start(plan: Plan, given: RunOptions, known: Omit<Work, 'run' | 'file'>): void {
    const file =
      plan.kind === 'export' ? createReviewFile(plan.namespace, 'export', options.format) : null;
    const journal = plan.bulk ? undefined : state.latest?.run.journal;
    const run = startKeptRun(kv, plan, { ...given, journal, file: file?.writer }, { id, ...known });
    const work = follow({ ...known, run, file }, noteOutcome);
    enter({ name: 'running', work, wasBackedUp: state.stage.name === 'backing-up' });
    events.onStart();
  }

  function noteOutcome(): void {
    if (!state.latest) return;
    const { run, keys, undoes } = state.latest;
    const { counts, halfMoved, settling } = run.state.progress;
    state.mayHaveWritten ||= settling || counts.done + counts.unconfirmed + halfMoved > 0;
    recordActivity(id, run, keys);
    unstageDone(run);
    if (undoes && isComplete(run)) noteUndone(undoes);
    if (run.plan.bulk || isAtWork(run.state)) return;

    if (isComplete(run)) {
      stopFollowing();
      events.onDone(run.plan);
    } else if (state.presence === 'shown') {
      planAgainIfHeldBack();
    } else if (!state.mayHaveWritten && counts['not-attempted'] > 0 && !run.state.error) {
      events.onWithdrawn();
    }
  }

  function planAgainIfHeldBack(): void {
    const run = state.stage.name === 'running' ? state.stage.work.run : null;
    if (!run || run.plan.bulk || isAtWork(run.state)) return;
    const reasons = run.rowsWith('held-back').flatMap((row) => run.reason(row) ?? []);
    if (reasons.length === 0) return;
    state.heldBack = ref([...state.heldBack, ...reasons]);
    enter(startPlanning());
  }

  /** One at a time, so that a double tap does nothing twice. */
  async function attempt(step: () => Promise<void> | void): Promise<void> {
    if (state.busy || hasEnded) return;
    Object.assign(state, { busy: true, error: null });
    try {
      await step();
    } catch (error) {
      state.error = ref(toKvError(error));
    } finally {
      state.busy = false;
    }
  }

  async function backUp(plan: KeyPlan, reviewed: Reviewing, goOn: () => void): Promise<void> {
    const backup = await planBackup(kv, plan);
    if (hasEnded) return;
    const { size: keys } = backup;
    const reader = state.choices.exactBackup ? 'exact' : readersFor(keys).at(-1)!;
    const file = createReviewFile(plan.namespace, 'backup');
    const run = startRun(kv, backup, { reader, file: file.writer });
    const forecasts = byReader((either) => forecastReading(keys, either));
    const work = follow({ run, file, keys, reader, forecasts }, () => {});
    enter({ name: 'backing-up', work, reviewed, goOn });
  }

  async function confirm(shown: Plan, given: Pick<RunOptions, 'reader' | 'typed'>): Promise<void> {
    const { stage } = state;
    // A fresh plan may have been made that the screen has yet to draw.
    if (stage.name !== 'reviewing' || stage.plan !== shown) return;
    // The review may have been left while the system's prompt was up.
    if (!(await isCleared(stage.plan)) || hasEnded) return;
    const { preview } = stage;
    const { reader = 'exact' } = given;
    const { undoes } = options;
    if (!preview) {
      return start(stage.plan, given, { keys: stage.plan.size, reader, forecasts: null, undoes });
    }

    const { plan, options: chosen } = preview.confirm();
    const { keys, atRisk, leftOut, forecast } = preview.state.tally!;
    const known = { keys, reader, forecasts: byReader(forecast) };
    function goOn(): void {
      preview?.close();
      start(plan, { ...chosen, ...given }, leftOut > 0 ? known : { ...known, undoes });
    }
    return state.choices.backup && atRisk > 0 ? backUp(plan, stage, goOn) : goOn();
  }

  function handOver(): void {
    const { stage } = state;
    if (!('work' in stage) || !stage.work.file) return;
    const { file, run } = stage.work;
    void attempt(async () => {
      state.shared = await file.handOver(isComplete(run));
      const mayGoOn = state.shared && isComplete(run) && state.stage === stage && !hasEnded;
      if (mayGoOn && stage.name === 'backing-up') stage.goOn();
    });
  }

  return {
    id,
    options,
    state,
    handOver,
    confirm: (...given: Parameters<typeof confirm>) => void attempt(() => confirm(...given)),
    choose: (changed: Partial<ReviewState['choices']>) =>
      void Object.assign(state.choices, changed),

    /** Takes another plan in place of the one in preview. Rows that both begin with keep their ticks. */
    planAnew(makePlan: Planner, { hasSameRows = true } = {}): void {
      const { stage } = state;
      if (stage.name !== 'reviewing' || state.busy) return;
      stage.preview?.close();
      state.revisions++;
      enter(startPlanning(makePlan, hasSameRows ? stage.preview?.soFar() : undefined));
    },

    /** Changes a plan that is shown whole, with nothing to read. */
    revise: (change: (kv: Kv) => KeyPlan) =>
      void attempt(() => {
        if (state.stage.name !== 'reviewing') return;
        const plan = change(kv);
        // Should it be held back, the user's picks are not asked for again.
        if (plan.conflict) planner = (through) => planAfresh(through, plan);
        state.revisions++;
        enter({ name: 'reviewing', plan, preview: null });
      }),

    stage: () =>
      void attempt(() => {
        if (state.stage.name !== 'reviewing' || !canBeStaged(state.stage.plan)) return;
        addStaged(state.stage.plan);
        hasEnded = true;
        events.onStaged();
      }),

    /** Leaves a backup, for the plan that it was to precede. */
    backToPlan(): void {
      if (state.stage.name !== 'backing-up') return;
      void closeLatest();
      enter(state.stage.reviewed);
    },

    show(): void {
      state.presence = 'shown';
      planAgainIfHeldBack();
    },

    /**
     * Its screen has closed. A bulk run goes on, and a single change sends nothing more.
     * Returns false if nothing is left to wait for or to come back to.
     */
    leave(): boolean {
      if (!state.latest) return false;
      const { run, file } = state.latest;
      if (!run.plan.bulk) run.stop();
      const isOpen = isAtWork(run.state) || (!run.plan.bulk && run.state.progress.settling);
      state.presence = isOpen ? 'awaited' : 'aside';
      if (isOpen || !run.plan.bulk || state.stage.name === 'backing-up') return isOpen;
      return !isComplete(run) || (file !== null && !state.shared);
    },

    /** Stops whatever is going on, and deletes the files. */
    async end(): Promise<void> {
      hasEnded = true;
      const { stage, latest } = state;
      if (stage.name === 'planning') stage.job.stop();
      if (stage.name === 'reviewing') stage.preview?.close();
      if (stage.name === 'backing-up') stage.reviewed.preview?.close();
      await closeLatest();
      // A run that was cut short here must not stay in Activity as one that is going.
      const entry = findActivity(id);
      if (latest && entry && isAtWork(entry)) recordActivity(id, latest.run, latest.keys);
    },
  };
}

/** What it holds below its first level is a `ref`, which a snapshot hands on as it is. */
export const useReviewState = ({ state }: Review) =>
  useSnapshotInSlices(state) as Readonly<ReviewState>;
