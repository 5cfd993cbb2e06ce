import {
  countAtRisk,
  planBackup,
  toKvError,
  withOptions,
  type Api,
  type KvError,
  type OnProgress,
  type Plan,
  type PlanningProgress,
} from '@cloud-kv/core';
import { proxy, ref } from 'valtio';
import { recordActivity, type ActivityEntry } from './activity';
import { discardJob, resumeJob, shareOutput, startJob, type Job, type JobOptions } from './jobs';
import { currentApi } from './session';

export type Planner = (api: Api, onProgress: OnProgress) => Promise<Plan>;

export type ReviewHooks = {
  /** Lets the user's taps go ahead of the planner's requests. */
  background?: boolean;
  /** A plan that is not a bulk one has been carried out in full. */
  onDone(entry: ActivityEntry, plan: Plan): void;
  onError(error: KvError): void;
};

export type ReviewState = {
  plan: Plan | null;
  /** The plan is being made, changed or started. */
  busy: boolean;
  planning: PlanningProgress | null;
  /** From anything but the run itself, which keeps its own. */
  error: KvError | null;
  /** The last Confirm met a key that had changed, and this plan replaces that one. */
  replanned: boolean;
  job: Job | null;
  /** The file of the job as it stands has reached the user. */
  shared: boolean;
  wantsBackup: boolean;
  backedUp: boolean;
  onScreen: boolean;
};

export type Review = ReturnType<typeof createReview>;

/** One change, from its planning through Confirm and a backup to the end of its run. */
export function createReview(id: string, planner: Planner, hooks: ReviewHooks) {
  const state = proxy<ReviewState>({
    plan: null,
    busy: false,
    planning: null,
    error: null,
    replanned: false,
    job: null,
    shared: false,
    wantsBackup: false,
    backedUp: false,
    onScreen: false,
  });
  const controller = new AbortController();
  const { signal } = controller;
  const api = withOptions(currentApi(), { signal, background: hooks.background });
  const jobs: Job[] = [];
  let startAfterBackup = () => {};

  /** Runs one step at a time, so that a double tap does nothing twice. */
  async function step(work: () => Promise<void> | void): Promise<void> {
    if (state.busy || signal.aborted) return;
    Object.assign(state, { busy: true, error: null });
    try {
      await work();
    } catch (thrown) {
      if (signal.aborted) return;
      state.error = ref(toKvError(thrown));
      hooks.onError(state.error);
    } finally {
      state.busy = false;
    }
  }

  const makePlan = () =>
    step(async () => {
      Object.assign(state, { plan: null, planning: null, job: null });
      state.plan = ref(await planner(api, (progress) => (state.planning = progress)));
    });

  function start(plan: Plan, options: JobOptions, isBackup = false): void {
    if (signal.aborted) return;
    const job = startJob(plan, options, isBackup);
    jobs.push(job);
    state.job = job;
    void follow(job);
  }

  async function follow({ run, isBackup, output }: Job): Promise<void> {
    state.shared = false;
    await run.settled();
    if (signal.aborted) return;
    const { plan, progress } = run;
    const mayHaveChanged = progress.counts.done + progress.counts.unconfirmed > 0;
    const entry = !isBackup && (plan.bulk || mayHaveChanged) ? recordActivity(id, run) : null;

    if (plan.bulk) {
      // A share sheet must not spring up over whatever else the user is doing.
      if (output && progress.state === 'done' && state.onScreen) await share();
    } else if (entry && progress.state === 'done') {
      hooks.onDone(entry, plan);
    } else if (progress.error?.kind === 'stale') {
      state.replanned = true;
      await makePlan();
    } else if (progress.error) {
      hooks.onError(progress.error);
    }
  }

  const share = () =>
    step(async () => {
      const { job } = state;
      if (!job || !(await shareOutput(job))) return;
      state.shared = true;
      if (!job.isBackup || job.run.progress.state !== 'done') return;
      state.backedUp = true;
      startAfterBackup();
    });

  return {
    id,
    state,
    makePlan: () => void makePlan(),
    share: () => void share(),

    toggleExisting: () =>
      void step(async () => {
        if (state.plan?.existing) state.plan = ref(await state.plan.existing.toggle());
      }),

    toggleBackup: () => void (state.wantsBackup = !state.wantsBackup),

    confirm: (options: JobOptions) =>
      void step(async () => {
        const { plan, job } = state;
        if (!plan || job) return;
        if (!state.wantsBackup || countAtRisk(plan) === 0) return start(plan, options);
        startAfterBackup = () => start(plan, options);
        start(await planBackup(api, plan), {}, true);
      }),

    resume(options: { retryFailed: boolean }): void {
      const progress = state.job?.run.progress;
      if (!state.job || (progress?.state !== 'stopped' && progress?.state !== 'failed')) return;
      resumeJob(state.job, options);
      void follow(state.job);
    },

    /** Leaves a backup that did not finish, for the plan that it was to precede. */
    backToPlan(): void {
      if (state.job?.isBackup) Object.assign(state, { job: null, error: null });
    },

    /** Stops whatever is going on, and deletes the files. */
    async discard(): Promise<void> {
      controller.abort();
      await Promise.all(jobs.map(discardJob));
    },
  };
}
