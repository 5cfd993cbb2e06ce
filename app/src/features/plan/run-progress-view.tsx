import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { useConnectionStatus } from '../../state/session';
import {
  Button,
  formatCount,
  formatQuantity,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  Text,
  useNow,
} from '../../ui';
import type { RunProps } from './bulk-run';
import { PlanPlace } from './plan-place';
import {
  describePace,
  jobDoing,
  jobTitle,
  outcomeTallies,
  settledCount,
  unitOf,
} from './run-figures';
import { Tallies } from './tallies';
import { useProgress } from './use-review-state';

export function RunProgressView({ review, job, onClose }: RunProps) {
  const { state, counts } = useProgress(job);
  const { online, waitingUntil } = useConnectionStatus();
  const pace = describePace(job, counts, useNow());
  const { plan } = job.run;
  const settled = settledCount(counts);
  const stopping = state === 'stopping';
  const held = !stopping && (!online || waitingUntil !== null);

  let heading = jobDoing(job);
  if (stopping) heading = 'Stopping';
  else if (held) heading = online ? 'Throttled' : 'Paused';

  return (
    <Screen
      title={jobTitle(job)}
      subtitle={review.subtitle}
      footer={
        <>
          <Button label="Stop" variant="destructive" busy={stopping} onPress={job.run.stop} />
          <Button label="Browse meanwhile" variant="plain" compact onPress={onClose} />
        </>
      }
    >
      <Stack gap="sm">
        <Text role="heading" aria-level={2} aria-live="polite" variant="title">
          {heading}
        </Text>
        <ProgressBar
          label="Progress"
          value={settled / plan.size}
          tone={held ? 'warning' : 'accent'}
        />
        <Text tabular>
          {formatCount(settled)} of {formatQuantity(plan.size, unitOf(plan))}
        </Text>
        {!held && (
          <Text variant="caption" color="muted" tabular>
            {stopping ? 'Finishing what is in flight' : (pace ?? 'Measuring the pace')}
          </Text>
        )}
      </Stack>
      {held && (
        <Notice tone="warning" icon={online ? Hourglass : Pause}>
          {online
            ? 'Waiting for the rate limit that you share with your dashboard and deploys.'
            : 'Waiting for the network.'}{' '}
          The run goes on by itself, and no key fails for the wait.
        </Notice>
      )}
      <Tallies tallies={outcomeTallies(counts, ['unconfirmed'])} />
      {job.isBackup && <Notice>Nothing is changed until you have saved the backup.</Notice>}
      <PlanPlace plan={plan} />
      <Text variant="caption" color="muted">
        Keep the app open. The run pauses while you are away from it.
      </Text>
    </Screen>
  );
}
