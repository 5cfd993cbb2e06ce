import type { Run, RunProgress } from '@cloud-kv/core';
import { useReviewState, type Review } from '../../state/review';
import { useConnectionStatus } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { Button, Inline, Notice } from '../../ui';
import { useAccessObstacle, useFailure } from './obstacles';
import { ReviewFooter } from './review-footer';

type Props = { review: Review; run: Run; onClose: () => void };

const FINDING_OUT = 'The app is finding out, and will tell you on whichever screen is open.';

function describeEffect(
  { counts, halfMoved, settling }: RunProgress,
  { mayHaveWritten, isFirstTry }: { mayHaveWritten: boolean; isFirstTry: boolean },
): string {
  if (counts.done + halfMoved > 0) return 'Only the first step was carried out';
  if (settling) return 'Sent, but not confirmed: it may have been applied';
  if (!mayHaveWritten) return 'Nothing was changed';
  return isFirstTry ? 'It was sent, but Cloudflare never showed it' : 'This try was not applied';
}

/** The footer of a single change that has come to rest without succeeding. */
export function SingleFailure({ review, run, onClose }: Props) {
  const { progress, error } = useSnapshotInSlices(run.state) as Run['state'];
  const { mayHaveWritten, heldBack } = useReviewState(review);
  const { online } = useConnectionStatus();
  const obstacle = useAccessObstacle(run.plan);
  const { hasPassed } = useFailure(review, error);

  const [row = 0] = run.rowsWith('failed', 'unconfirmed');
  const cause = hasPassed || obstacle ? null : (error?.message ?? run.reason(row));
  const title = describeEffect(progress, { mayHaveWritten, isFirstTry: heldBack.length === 0 });

  return (
    <ReviewFooter isWaiting={!progress.settling}>
      <Notice tone="danger" title={title}>
        {[cause, progress.settling && FINDING_OUT].filter(Boolean).join(' ') || undefined}
      </Notice>
      {obstacle}
      <Inline>
        <Button label="Cancel" variant="plain" onPress={onClose} />
        <Button label="Try again" grow disabled={!online || !!obstacle} onPress={run.retryFailed} />
      </Inline>
    </ReviewFooter>
  );
}
