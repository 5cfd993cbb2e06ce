import { createPlaceReader } from '../changes/read-places';
import { startJob, type JobState } from '../jobs/job';
import { inScope, type NameScope } from '../model/key-scope';
import { isKind, KvError, refuse } from '../model/kv-error';
import { forecastReading } from '../store/forecast';
import { readInBatches } from '../store/read-in-batches';
import { readersFor, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { compareListings, compareRecords, type KeyPair } from './compare-sides';
import {
  createFindings,
  VERDICTS,
  type Finding,
  type NamespacePair,
  type Verdict,
} from './findings';
import { planSync } from './plan-sync';

export type ComparisonProgress = {
  /** Names seen so far. */
  listed: number;
  /** `null` until both listings are whole, since half a listing proves nothing. */
  counts: Record<Verdict, number> | null;
  /** Keys on both sides, whose values have to be read, and how many of those are. */
  toRead: number;
  read: number;
  readers: Reader[];
  /** `null` while the user has yet to choose one. */
  reader: Reader | null;
  /** When the listing began. */
  startedAt: number;
  /** The app has since written to keys that were compared. */
  outdated: boolean;
};

type State = Pick<JobState<Readonly<Omit<ComparisonProgress, 'readers'>>>, 'status' | 'progress'>;

/** `choosing` waits for `read`, and `stopped` for `resume`. */
export function comparisonPhase({ status, progress: { counts, reader } }: State) {
  if (counts && !reader) return 'choosing';
  if (status === 'done' || status === 'stopped') return status;
  return counts ? 'reading' : 'listing';
}

/** True only when every key was read exactly, on both sides, and nothing differs. */
export const isIdentical = (state: State) => {
  const { reader, outdated, counts } = state.progress;
  const isAllSame = VERDICTS.every((verdict) => verdict === 'same' || counts?.[verdict] === 0);
  return comparisonPhase(state) === 'done' && reader === 'exact' && !outdated && isAllSame;
};

export type Comparison = ReturnType<typeof startComparison>;

/** Compares a scope of two namespaces. It only reads. */
export function startComparison(kv: Kv, pair: NamespacePair, scope: NameScope) {
  refuse(pair.source.id === pair.target.id ? 'Choose two different namespaces.' : null);
  let findings = createFindings();
  let toRead: Finding[] = [];
  const wasRead = new Set<Finding>();

  const job = startJob<ComparisonProgress>(kv, {
    long: true,
    progress: {
      ...{ listed: 0, counts: null, toRead: 0, read: 0 },
      ...{ readers: [], reader: null, startedAt: kv.clock.now(), outdated: false },
    },
    async work({ kv: paced }, { progress }) {
      if (!progress.counts) {
        ({ findings, toRead } = await compareListings(
          paced,
          pair,
          scope,
          (count) => (progress.listed = count),
        ));
        progress.toRead = toRead.length;
        progress.readers = readersFor(2 * toRead.length);
        if (progress.readers.length === 1) progress.reader = 'exact';
        publish();
      }
      const { reader } = progress;
      if (!reader) return;
      const places = createPlaceReader(paced, { reader, purpose: 'show' });
      const left = toRead.filter((key) => !wasRead.has(key));
      try {
        await readInBatches(paced, left, { reader, readers: places.readers }, async (batch) => {
          const compared = await compareRecords(places, pair, batch, findings);
          for (const key of compared.keys()) wasRead.add(key);
          publish();
          return batch.filter((key) => !compared.has(key));
        });
      } catch (error) {
        if (isKind(error, 'inexact')) distrustFastReads();
        throw error;
      }
    },
  });
  const { progress } = job.state;

  function publish(): void {
    Object.assign(progress, { counts: findings.counts(), read: wasRead.size });
  }

  function distrustFastReads(): void {
    for (const { name } of wasRead) findings.remove(name);
    wasRead.clear();
    Object.assign(progress, { readers: ['exact'], reader: null });
    publish();
  }

  const stopWatching = kv.store.onWrites((namespaceId, writes) => {
    if (namespaceId !== pair.source.id && namespaceId !== pair.target.id) return;
    progress.outdated ||= writes.some(({ name }) => inScope(scope, name));
  });

  return {
    ...job,
    ...pair,
    /** The first `limit` keys of a group. `progress.counts` says when they have changed. */
    findings: (verdict: Verdict, limit?: number) => findings.list(verdict, limit),
    forecast: (reader: Reader) => forecastReading(2 * toRead.length, reader),

    read(reader: Reader): void {
      progress.reader ??= reader;
      job.resume();
    },

    /** Reads one key exactly on both sides, for its diff. A sync then expects what that showed. */
    async open(finding: Finding, through: Kv = kv): Promise<KeyPair> {
      const places = createPlaceReader(through, { reader: 'exact', purpose: 'show' });
      const result = (await compareRecords(places, pair, [finding], findings)).get(finding);
      publish();
      if (typeof result !== 'object') throw new KvError('invalid', result);
      return result;
    },

    /** Keys that are unknown or not yet read are left alone, as are those that `isChosen` refuses. */
    planSync(
      through: Kv,
      { deleteExtras, isChosen }: { deleteExtras: boolean; isChosen?: (name: string) => boolean },
    ) {
      const verdicts: Verdict[] = [
        'different',
        'onlyInSource',
        ...(deleteExtras ? ['onlyInTarget' as const] : []),
      ];
      const chosen = verdicts
        .flatMap((verdict) => findings.list(verdict))
        .filter(({ name }) => isChosen?.(name) ?? true);
      return planSync(through, pair, chosen);
    },

    /** Ends it for good. */
    close(): void {
      job.stop();
      stopWatching();
    },
  };
}
