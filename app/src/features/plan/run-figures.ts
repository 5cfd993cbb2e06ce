import type { Outcome, OutcomeCounts, Run, RunProgress } from '@cloud-kv/core';
import type { Review, Work } from '../../state/review';
import { formatCount, formatQuantity } from '../../ui';
import { OUTCOMES } from './marks';
import { titleOf, wordsFor } from './plan-words';
import type { Tally } from './tallies';

export type RunProps = { review: Review; work: Work; isBackup: boolean; onClose: () => void };

const ALWAYS_SHOWN: Outcome[] = ['done', 'failed', 'skipped'];

export const runTitle = ({ plan }: Run, isBackup: boolean) => (isBackup ? 'Backup' : titleOf(plan));
export const runDoing = ({ plan }: Run, isBackup: boolean) =>
  isBackup ? 'Backing up' : wordsFor(plan).doing;

/** Of the keys that were confirmed: those that the preview left alone are no part of the work. */
export const settledCount = ({ keys }: Work, counts: OutcomeCounts) =>
  Math.max(0, keys - counts['not-attempted'] - counts.unconfirmed);

export const describeProgress = (work: Work, { counts }: RunProgress) =>
  `${formatCount(settledCount(work, counts))} of ${formatQuantity(work.keys, 'key')}`;

export const outcomeTallies = (counts: OutcomeCounts, others: Outcome[]): Tally<Outcome>[] =>
  [...ALWAYS_SHOWN, ...others.filter((id) => counts[id] > 0)].map((id) => ({
    id,
    count: counts[id],
    ...OUTCOMES[id],
  }));

/** How a run that is at rest has ended. */
export function describeEnding({ status, error, progress: { counts } }: Run['state']): string {
  if (error?.kind === 'journal-full') return 'Paused';
  if (status !== 'done') return 'Stopped';
  if (counts.failed + counts.unconfirmed > 0) return 'Finished with failures';
  return counts['held-back'] > 0 ? 'Finished with keys held back' : 'Done';
}
