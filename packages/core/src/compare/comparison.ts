import { createPlaceReader } from '../changes/read-places';
import { startJob, type JobState } from '../jobs/job';
import { inScope, type NameScope } from '../model/key-scope';
import { isKind, KvError, refuse } from '../model/kv-error';
import { forecastReading } from '../store/forecast';
import { readersFor, readInBatches, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { judge, openSide, readSide, type KeyPair } from './compare-sides';
import { fileSource } from './file-source';
import {
  createFindings,
  isFile,
  VERDICTS,
  type Finding,
  type Sides,
  type Verdict,
} from './findings';
import { namespaceSource } from './namespace-source';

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
  /** The app has since written to keys of the scope. The findings on the others still hold. */
  hasLaterWrites: boolean;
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
  const { reader, hasLaterWrites, counts } = state.progress;
  const isAllSame = VERDICTS.every((verdict) => verdict === 'same' || counts?.[verdict] === 0);
  return comparisonPhase(state) === 'done' && reader === 'exact' && !hasLaterWrites && isAllSame;
};

export type Comparison = ReturnType<typeof startComparison>;

/** Compares a scope of a namespace with another namespace, or with a file. It only reads. */
export function startComparison(kv: Kv, sides: Sides, scope: NameScope) {
  const { source: origin, target } = sides;
  const sourceId = isFile(origin) ? null : origin.id;
  refuse(sourceId === target.id ? 'Choose two different namespaces.' : null);
  const source = isFile(origin) ? fileSource(origin, target) : namespaceSource(origin, target);
  let findings = createFindings();
  let toRead: Finding[] = [];
  const wasRead = new Set<Finding>();
  /** Names whose diff the user has read. A later reading must not replace what a sync expects. */
  const opened = new Set<string>();

  const job = startJob<ComparisonProgress>(kv, {
    long: true,
    progress: {
      listed: 0,
      counts: null,
      toRead: 0,
      read: 0,
      readers: [],
      reader: null,
      startedAt: kv.clock.now(),
      hasLaterWrites: false,
    },
    async work({ kv: paced }, { progress }) {
      if (!progress.counts) {
        ({ findings, toRead } = await source.compareListings(
          paced,
          scope,
          (count) => (progress.listed = count),
        ));
        progress.toRead = toRead.length;
        progress.readers = readersFor(source.readsPerKey * toRead.length);
        if (progress.readers.length === 1) progress.reader = 'exact';
        publish();
      }
      const { reader } = progress;
      if (!reader) return;
      const places = createPlaceReader(paced, { reader, purpose: 'show' });
      const left = toRead.filter((key) => !wasRead.has(key));
      try {
        await readInBatches(paced, left, { reader, readers: places.readers }, async (batch) => {
          const due = batch.filter(({ name }) => !opened.has(name));
          const [sources, targets] = await Promise.all([
            source.read(places, due),
            readSide(places, target, 'target', due),
          ]);
          for (const [at, key] of due.entries()) {
            if (sources[at] === undefined || targets[at] === undefined) continue;
            if (!opened.has(key.name)) judge(findings, key, sources[at], targets[at]);
            wasRead.add(key);
          }
          for (const key of batch) if (opened.has(key.name)) wasRead.add(key);
          publish();
          return batch.filter((key) => !wasRead.has(key));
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
    for (const { name } of wasRead) if (!opened.has(name)) findings.remove(name);
    wasRead.clear();
    Object.assign(progress, { readers: ['exact'], reader: null });
    publish();
  }

  const stopWatching = kv.store.onWrites((namespaceId, writes) => {
    if (namespaceId !== sourceId && namespaceId !== target.id) return;
    const inside = writes.filter(({ name }) => inScope(scope, name));
    if (inside.length === 0) return;
    progress.hasLaterWrites = true;
    for (const { name } of inside) {
      if (findings.verdictOf(name)) findings.set('written', { name, source: {}, target: {} });
    }
    if (progress.counts) publish();
  });

  return {
    ...job,
    ...sides,
    /** The first `limit` keys of a group. `progress.counts` says when they have changed. */
    findings: (verdict: Verdict, limit?: number) => findings.list(verdict, limit),
    verdictOf: (name: string) => findings.verdictOf(name),
    forecast: (reader: Reader) => forecastReading(source.readsPerKey * toRead.length, reader),

    read(reader: Reader): void {
      progress.reader ??= reader;
      job.resume();
    },

    /**
     * Reads one key exactly on both sides, for its diff. A sync then expects what that showed.
     * It is `too-large` past `maxBytes`; that, or a failed read, leaves the finding as it was.
     */
    async open(finding: Finding, through: Kv = kv, maxBytes?: number): Promise<KeyPair> {
      const { name } = finding;
      const reading = openSide(through, target, name, finding.target, maxBytes);
      const [inSource, inTarget] = await Promise.all([
        source.open(through, finding, { target: reading, maxBytes }),
        reading,
      ]);
      // What was never shown must not be what a sync expects.
      if (through.signal?.aborted) throw new KvError('cancelled');
      const problem = judge(findings, finding, inSource, inTarget);
      publish();
      refuse(problem);
      opened.add(name);
      return { source: inSource, target: inTarget } as KeyPair;
    },

    /**
     * Keys that are unknown, written or not yet read are left alone, as are those that `isChosen`
     * refuses.
     */
    async planSync(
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
      return source.planSync(through, chosen);
    },

    /** Ends it for good. */
    close(): void {
      job.stop();
      stopWatching();
    },
  };
}
