import type { Run } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import type { Work } from '../../state/review';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatCount,
  formatDuration,
  Inline,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  Text,
} from '../../ui';
import { PlanPlace } from './plan-place';
import { describeCost, describeTime } from './plan-words';
import { ReviewFooter } from './review-footer';
import {
  describeProgress,
  outcomeTallies,
  runDoing,
  runTitle,
  settledCount,
  type RunProps,
} from './run-figures';
import { Tallies } from './tallies';
import { useWait, WaitNotice } from './waiting';

/** The pace is that of the last so many seconds, so that a stall shows. */
const PACE_SECONDS = 10;
/** A run that is forecast to take longer will wait for Cloudflare's five-minute rate window. */
const RATE_WINDOW_SECONDS = 300;

/** `120 keys a second · about 40 s left` */
function Pace({ work }: { work: Work }) {
  const { state } = work.run;
  const [samples, setSamples] = useState(() => [settledCount(work, state.progress.counts)]);
  useEffect(() => {
    const sample = () => {
      const settled = settledCount(work, state.progress.counts);
      setSamples((earlier) => [...earlier.slice(-PACE_SECONDS), settled]);
    };
    const timer = setInterval(sample, 1000);
    return () => clearInterval(timer);
  }, [work, state]);

  const settled = samples.at(-1)!;
  if (settled === samples[0]) {
    const isStalled = samples.length > PACE_SECONDS;
    return isStalled
      ? `No key has been confirmed for ${PACE_SECONDS} s or more`
      : 'Measuring the pace';
  }
  const perSecond = (settled - samples[0]!) / (samples.length - 1);
  const left = work.keys - settled;
  const seconds = work.forecasts?.[state.progress.reader].seconds ?? 0;
  // Such a run starts in a burst, and its rate so far says nothing of the waits to come.
  const atLeast = seconds > RATE_WINDOW_SECONDS ? (seconds * left) / work.keys : 0;
  const timeLeft = formatDuration(Math.max(left / perSecond, atLeast) * 1000);
  const rate = perSecond < 10 ? perSecond.toFixed(1) : formatCount(perSecond);
  return `${rate} keys a second · about ${timeLeft} left`;
}

export function RunProgressView({ review, work, isBackup, onClose }: RunProps) {
  const { run, keys, forecasts } = work;
  const { status, progress } = useSnapshotInSlices(run.state) as Run['state'];
  const wait = useWait(run);
  const stopping = status === 'stopping';
  const fallback = progress.reader !== work.reader && forecasts?.[progress.reader];

  return (
    <Screen
      title={runTitle(run, isBackup)}
      subtitle={review.options.subtitle}
      footer={
        <ReviewFooter>
          <Inline>
            <Button label="Stop" variant="destructive" busy={stopping} onPress={run.stop} />
            <Button label="Browse meanwhile" grow onPress={onClose} />
          </Inline>
        </ReviewFooter>
      }
    >
      <PlanPlace plan={run.plan} />
      <Stack gap="sm">
        <Text role="heading" aria-level={2} aria-live="polite" variant="title">
          {stopping ? 'Stopping' : (wait?.heading ?? runDoing(run, isBackup))}
        </Text>
        <ProgressBar
          label="Progress"
          value={settledCount(work, progress.counts) / keys}
          tone={wait ? 'warning' : 'accent'}
        />
        <Text tabular>{describeProgress(work, progress)}</Text>
        {!wait && (
          <Text variant="caption" color="muted" tabular>
            {stopping ? 'Waiting a few seconds for what is in flight' : <Pace work={work} />}
          </Text>
        )}
      </Stack>
      {wait && <WaitNotice wait={wait} />}
      {fallback && (
        <Notice tone="warning" title="Now reading exactly">
          {`The fast reader cannot be used here. In all, the run now takes ${describeTime(fallback)}: ${describeCost(fallback)}.`}
        </Notice>
      )}
      <Tallies tallies={outcomeTallies(progress.counts, ['held-back', 'unconfirmed'])} />
      {isBackup && <Notice>Nothing is changed until you have saved the backup.</Notice>}
      <Text variant="caption" color="muted">
        Keep the app open. The run pauses while you are away from it.
      </Text>
    </Screen>
  );
}
