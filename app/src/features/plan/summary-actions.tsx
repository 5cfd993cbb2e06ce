import type { Run } from '@cloud-kv/core';
import { Platform } from 'react-native';
import { replace } from '../../navigation';
import { useActivity } from '../../state/activity';
import { isComplete, useReviewState } from '../../state/review';
import { useConnectionStatus } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { Button, formatCount, Inline } from '../../ui';
import { useAccessObstacle } from './obstacles';
import { ReviewFooter } from './review-footer';
import type { RunProps } from './run-figures';
import { reviewUndo } from './use-review';

const HAND_OVER = Platform.OS === 'web' ? 'Download' : 'Share';
const SAVE = Platform.OS === 'android' ? 'Save' : HAND_OVER;

/** Whatever would send more stands in a row of its own, clear of where Confirm and Stop were. */
export function SummaryActions(props: RunProps & { onBackToPlan: () => void }) {
  const { review, work, isBackup, onClose, onBackToPlan } = props;
  const { run, file } = work;
  const { error, progress } = useSnapshotInSlices(run.state) as Run['state'];
  const { counts } = progress;
  const { busy, shared } = useReviewState(review);
  const { online } = useConnectionStatus();
  const obstacle = useAccessObstacle(run.plan);
  const entry = useActivity().find(({ id }) => id === review.id);

  const { source, namespace } = run.plan;
  const { scope } = review.options;
  const complete = isComplete(run);
  const isFull = error?.kind === 'journal-full';
  const canResume = counts['not-attempted'] + counts.unconfirmed > 0 && run.canResume();
  const disabled = !online || busy || !!obstacle;

  let fileLabel = `${HAND_OVER} ${complete ? 'file' : 'incomplete file'}`;
  if (isBackup) fileLabel = `${SAVE} backup and go on`;
  else if (shared) fileLabel = `${HAND_OVER} again`;

  return (
    <ReviewFooter>
      {obstacle}
      {(canResume || counts.failed > 0) && (
        <Inline wrap>
          {canResume && (
            <Button
              label={isFull ? 'Go on without Undo' : 'Resume'}
              variant={isFull ? 'danger' : 'primary'}
              grow
              disabled={disabled}
              onPress={isFull ? run.goOnWithoutUndo : run.resume}
            />
          )}
          {counts.failed > 0 && !isFull && (
            <Button
              label={`Retry ${formatCount(counts.failed)} failed`}
              variant={canResume ? 'secondary' : 'primary'}
              grow
              disabled={disabled}
              onPress={run.retryFailed}
            />
          )}
        </Inline>
      )}
      <Inline wrap>
        {isBackup ? (
          <Button label="Back to the plan" variant="plain" grow onPress={onBackToPlan} />
        ) : (
          <Button label="Close" grow onPress={onClose} />
        )}
        {!!entry?.changes.length && (
          <Button label="Undo" grow disabled={disabled} onPress={() => reviewUndo(review.id)} />
        )}
        {file && (complete || !isBackup) && (
          <Button
            label={fileLabel}
            variant={complete && !shared ? 'primary' : 'secondary'}
            grow
            busy={busy}
            onPress={review.handOver}
          />
        )}
        {source && namespace && scope && !canResume && (
          <Button
            label="Verify"
            variant={complete ? 'primary' : 'secondary'}
            grow
            disabled={!online}
            onPress={() =>
              replace('Compare', { namespaceId: source.id, targetId: namespace.id, scope })
            }
          />
        )}
      </Inline>
    </ReviewFooter>
  );
}
