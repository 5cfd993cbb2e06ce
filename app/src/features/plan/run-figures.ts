import type { Outcome, OutcomeCounts, Plan } from '@cloud-kv/core';
import type { Job } from '../../state/jobs';
import { formatCount, formatDuration } from '../../ui';
import { OUTCOMES } from './marks';
import { titleOf, wordsFor } from './plan-words';
import type { Tally } from './tallies';

const ALWAYS_SHOWN: Outcome[] = ['done', 'failed', 'skipped'];
const SHORTEST_SAMPLE_MS = 1000;
/** A run that is forecast to take longer will wait for Cloudflare's five-minute rate window. */
const RATE_WINDOW_SECONDS = 300;

export const jobTitle = ({ isBackup, run }: Job) => (isBackup ? 'Backup' : titleOf(run.plan));
export const jobDoing = ({ isBackup, run }: Job) =>
  isBackup ? 'Backing up' : wordsFor(run.plan).doing;

export const unitOf = ({ kind }: Plan) => (kind === 'rename' ? 'step' : 'key');

export const settledCount = ({ done, failed, skipped }: OutcomeCounts) => done + failed + skipped;

export const outcomeTallies = (counts: OutcomeCounts, others: Outcome[]): Tally<Outcome>[] =>
  [...ALWAYS_SHOWN, ...others.filter((id) => counts[id] > 0)].map((id) => ({
    id,
    count: counts[id],
    ...OUTCOMES[id],
  }));

/** `120 keys a second · about 40 s left`, or `null` while it is too early to say. */
export function describePace({ run, since }: Job, counts: OutcomeCounts, now: number) {
  const { plan, progress } = run;
  const elapsed = now - since.at;
  const perSecond = ((counts.done - since.done) * 1000) / elapsed;
  if (elapsed < SHORTEST_SAMPLE_MS || perSecond <= 0) return null;

  const left = plan.size - settledCount(counts);
  const { seconds } = plan.forecast(progress.reader);
  // Such a run starts in a burst, and its rate so far says nothing of the waits to come.
  const atLeast = seconds > RATE_WINDOW_SECONDS ? (seconds * left) / plan.size : 0;
  const timeLeft = formatDuration(Math.max(left / perSecond, atLeast) * 1000);
  const rate = perSecond < 10 ? perSecond.toFixed(1) : formatCount(perSecond);
  return `${rate} ${unitOf(plan)}s a second · about ${timeLeft} left`;
}
