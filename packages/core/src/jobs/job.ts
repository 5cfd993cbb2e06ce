import { proxy, ref } from 'valtio/vanilla';
import { withOptions } from '../cloudflare/api';
import { isKind, toKvError, type KvError } from '../model/kv-error';
import type { Kv } from '../store/store';
import { createRequestLimit } from './request-limit';

/** `done` ran to its end, whatever became of each key. `stopped` did not. */
export type JobStatus = 'running' | 'stopping' | 'stopped' | 'done';

export type JobState<Progress> = {
  status: JobStatus;
  /** What stopped the job, if the user did not. */
  error: KvError | null;
  /** What its requests keep failing with, while it goes on trying. */
  fault: KvError | null;
  /** It is waiting, until then at the latest, for Cloudflare to show a write of the app's. */
  lagUntil: number | null;
  /** When it last started or resumed. */
  since: number;
  progress: Progress;
};

/** What a job's work is given each time that it starts or resumes. */
export type Turn = {
  /** Paced, paused and stopped together with the job. */
  kv: Kv & { signal: AbortSignal };
  /** Stops the job from work that nothing awaits. */
  halt(error: unknown): void;
};

export type JobOptions<Progress> = {
  progress: Progress;
  /** Long work goes behind the user's taps, and waits out a lost network. Short work fails. */
  long: boolean;
  requestsAtOnce?: number;
  /** It is called again on Resume, so it takes up only what is left. */
  work(turn: Turn, state: JobState<Progress>): Promise<void>;
};

export type Job<Progress = unknown> = {
  /** A valtio proxy. */
  state: JobState<Progress>;
  stop(): void;
  /** Does nothing while the job is at work. */
  resume(): void;
  /** Resolves, and never rejects, when the job next comes to rest. */
  rested(): Promise<void>;
};

export const isAtWork = ({ status }: { status: JobStatus }) =>
  status === 'running' || status === 'stopping';

/** The one model of long work: planning, a preview, a run, a comparison, a search, Load All. */
export function startJob<Progress>(kv: Kv, options: JobOptions<Progress>): Job<Progress> {
  const { long, requestsAtOnce, progress } = options;
  const state = proxy<JobState<Progress>>({
    status: 'running',
    error: null,
    fault: null,
    lagUntil: null,
    since: kv.clock.now(),
    progress,
  });
  let controller: AbortController;

  async function takeTurn(): Promise<void> {
    Object.assign(state, { status: 'running', error: null, since: kv.clock.now() });
    const own = (controller = new AbortController());
    const { signal } = own;
    let failure: KvError | null = null;
    let finished = true;

    function halt(error: unknown): void {
      finished = false;
      if (!isKind(error, 'cancelled')) failure ??= ref(toKvError(error));
      own.abort();
    }

    const onFault = (fault: KvError | null) => (state.fault = fault && ref(fault));
    const limit = long
      ? createRequestLimit(kv, signal, { requestsAtOnce, onFault, giveUp: halt })
      : undefined;
    const jobKv = {
      ...withOptions(kv, { signal, limit, background: long }),
      signal,
      onLagWait: (until: number | null) => void (state.lagUntil = until),
    };
    // The work starts once its caller holds the job.
    await Promise.resolve()
      .then(() => options.work({ kv: jobKv, halt }, state))
      .catch(halt);
    own.abort();
    const status = finished ? 'done' : 'stopped';
    Object.assign(state, { status, error: failure, fault: null, lagUntil: null });
  }

  let turn = takeTurn();

  return {
    state,
    rested: () => turn,
    stop() {
      if (state.status !== 'running') return;
      state.status = 'stopping';
      controller.abort();
    },
    resume() {
      if (!isAtWork(state)) turn = takeTurn();
    },
  };
}
