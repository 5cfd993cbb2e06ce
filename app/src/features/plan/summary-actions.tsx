import { Platform } from 'react-native';
import { replace } from '../../navigation';
import { useConnectionStatus } from '../../state/session';
import { Button, formatCount, Inline } from '../../ui';
import type { RunProps } from './bulk-run';
import { useProgress, useReviewState } from './use-review-state';

const HAND_OVER = Platform.OS === 'web' ? 'Download' : 'Share';
const SAVE = Platform.OS === 'android' ? 'Save' : HAND_OVER;

export function SummaryActions({ review, job, onClose }: RunProps) {
  const { state, counts } = useProgress(job);
  const { busy, shared } = useReviewState(review);
  const { online } = useConnectionStatus();
  const { source, namespace } = job.run.plan;
  const done = state === 'done';
  const resumable = counts['not-attempted'] + counts.unconfirmed > 0 || state === 'stopped';

  let fileLabel = `${HAND_OVER} ${done ? 'file' : 'incomplete file'}`;
  if (job.isBackup) fileLabel = `${SAVE} backup and go on`;
  else if (shared) fileLabel = `${HAND_OVER} again`;

  return (
    <>
      {!done && (
        <Inline wrap>
          {resumable && (
            <Button
              label="Resume"
              variant="primary"
              grow
              disabled={!online || busy}
              onPress={() => review.resume({ retryFailed: false })}
            />
          )}
          {counts.failed > 0 && (
            <Button
              label={`Retry ${formatCount(counts.failed)} failed`}
              variant={resumable ? 'secondary' : 'primary'}
              grow
              disabled={!online || busy}
              onPress={() => review.resume({ retryFailed: true })}
            />
          )}
        </Inline>
      )}
      {job.output && (done || !job.isBackup) && (
        <Button
          label={fileLabel}
          variant={done && !shared ? 'primary' : 'secondary'}
          busy={busy}
          onPress={review.share}
        />
      )}
      {source && namespace && review.scope && !resumable && (
        <Button
          label="Verify"
          variant={done ? 'primary' : 'secondary'}
          disabled={!online}
          onPress={() =>
            replace('Compare', {
              namespaceId: source.id,
              targetId: namespace.id,
              scope: review.scope,
            })
          }
        />
      )}
      {job.isBackup ? (
        <Button label="Back to the plan" variant="plain" compact onPress={review.backToPlan} />
      ) : (
        <Button
          label="Close"
          variant={done ? 'secondary' : 'plain'}
          compact={!done}
          onPress={onClose}
        />
      )}
    </>
  );
}
