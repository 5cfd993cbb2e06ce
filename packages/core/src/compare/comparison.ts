import { proxy, ref } from 'valtio/vanilla';
import type { OnProgress } from '../changes/plan';
import { planSync } from '../changes/planners/plan-sync';
import { withOptions, type Api } from '../cloudflare/api';
import type { ListingOverlay } from '../cloudflare/recent-writes';
import type { KeyEntry } from '../model/key-entry';
import { inScope, type NameScope } from '../model/key-scope';
import { refuse, toKvError, type KvError } from '../model/kv-error';
import { forecastReading } from '../store/forecast';
import { readersFor, type Reader } from '../store/reader';
import { compareListings } from './compare-listings';
import { compareValues } from './compare-values';
import { countFindings, noFindings, type NamespacePair, type Verdict } from './findings';

type ComparisonState = {
  /** `choosing` waits for `read`, and `stopped` for `resume`. */
  phase: 'listing' | 'choosing' | 'reading' | 'stopped' | 'done';
  /** Why it stopped or asks again, unless the user stopped it. */
  error: KvError | null;
  /** Names seen so far. */
  listed: number;
  /** `null` until both listings are whole, since half a listing proves nothing. */
  counts: Record<Verdict, number> | null;
  /** Keys on both sides that are settled only by their values, and how many of those are read. */
  toRead: number;
  read: number;
  readers: Reader[];
  reader: Reader | null;
  /** The app has since written to keys that were compared. */
  outdated: boolean;
};

export type Comparison = ReturnType<typeof createComparison>;

/** True only when every key was read exactly, on both sides, and nothing differs. */
export const isIdentical = ({
  phase,
  reader,
  counts,
  listed,
  outdated,
}: Pick<ComparisonState, 'phase' | 'reader' | 'counts' | 'listed' | 'outdated'>) =>
  phase === 'done' &&
  reader === 'exact' &&
  !outdated &&
  counts?.same === listed &&
  counts.unknown === 0;

/** Compares a scope of two namespaces once it is opened. It only reads. */
export function createComparison(api: Api, pair: NamespacePair, scope: NameScope) {
  refuse(pair.source.id === pair.target.id ? 'Choose two different namespaces.' : null);
  const state = proxy<ComparisonState>({
    phase: 'listing',
    error: null,
    listed: 0,
    counts: null,
    toRead: 0,
    read: 0,
    readers: [],
    reader: null,
    outdated: false,
  });
  let findings = noFindings();
  let undecided: KeyEntry[] = [];
  let settledByListing = 0;
  let running: { job: AbortController; rest: Promise<void> } | null = null;

  const findingCount = () => Object.values(findings).reduce((sum, keys) => sum + keys.length, 0);

  function publish(): void {
    state.counts = countFindings(findings);
    state.read = findingCount() - settledByListing;
  }

  async function list(jobApi: Api): Promise<void> {
    state.phase = 'listing';
    ({ findings, undecided } = await compareListings(jobApi, pair, scope, (listed) => {
      state.listed = listed;
    }));
    settledByListing = findingCount();
    state.toRead = undecided.length;
    state.readers = readersFor(2 * undecided.length);
    if (state.readers.length === 1) state.reader = 'exact';
    publish();
  }

  async function advance(jobApi: Api): Promise<void> {
    if (!state.counts) await list(jobApi);
    const { reader } = state;
    state.phase = reader ? 'reading' : 'choosing';
    if (!reader) return;
    await compareValues(jobApi, pair, undecided.slice(state.read), {
      reader,
      findings,
      onBatch: publish,
    }).finally(publish);
    state.phase = 'done';
  }

  async function runUntilRest(job: AbortController): Promise<void> {
    state.error = null;
    try {
      await advance(withOptions(api, { signal: job.signal, background: true }));
    } catch (thrown) {
      const error = toKvError(thrown);
      state.phase = 'stopped';
      state.error = job.signal.aborted ? null : ref(error);
      if (error.kind === 'inexact') distrustFastReads();
    } finally {
      // One side may still be reading ahead.
      job.abort();
      running = null;
    }
  }

  function resume(): Promise<void> {
    if (!running) {
      const job = new AbortController();
      running = { job, rest: runUntilRest(job) };
    }
    return running.rest;
  }

  function distrustFastReads(): void {
    const wasRead = new Set(undecided.slice(0, state.read).map(({ name }) => name));
    const fromListing = ({ name }: { name: string }) => !wasRead.has(name);
    findings = {
      ...findings,
      same: [],
      different: findings.different.filter(fromListing),
      unknown: findings.unknown.filter(fromListing),
    };
    Object.assign(state, { phase: 'choosing', readers: ['exact'], reader: null });
    publish();
  }

  function noteWrites(namespaceId: string, changed: ListingOverlay): void {
    if (namespaceId !== pair.source.id && namespaceId !== pair.target.id) return;
    state.outdated ||= [...changed.keys()].some((name) => inScope(scope, name));
  }

  return {
    ...pair,
    state,
    /** Its lists only grow while keys are read; `state.counts` says when. */
    findings: () => findings,
    forecast: (reader: Reader) => forecastReading(2 * undecided.length, reader),

    /** Starts the work, and returns what ends it for good. */
    open(): () => void {
      const stopWatching = api.recent.subscribe(noteWrites);
      void resume();
      return () => {
        running?.job.abort();
        stopWatching();
      };
    },
    /** Resolves when the work next comes to rest. A failure shows in `state`. */
    resume,
    read(reader: Reader): Promise<void> {
      if (state.phase === 'choosing') state.reader = reader;
      return resume();
    },
    stop: () => running?.job.abort(),

    /** Makes the target match the source. Keys that are unknown or not yet read are left alone. */
    planSync: (planApi: Api, options: { deleteExtras: boolean; onProgress?: OnProgress }) =>
      planSync(planApi, {
        ...pair,
        differences: [...findings.different.map(({ source }) => source), ...findings.onlyInSource],
        extras: options.deleteExtras ? findings.onlyInTarget : [],
        onProgress: options.onProgress,
      }),
  };
}
