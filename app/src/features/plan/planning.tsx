import {
  isKind,
  MANY_LIST_CALLS,
  PAGE_SIZE,
  type Job,
  type PlanningProgress,
} from '@cloud-kv/core';
import { useEffect, useRef } from 'react';
import { useTrackedJob } from '../../state/jobs';
import { useReviewState, type Review } from '../../state/review';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  ErrorState,
  formatBytes,
  formatQuantity,
  LoadingState,
  Notice,
  Screen,
} from '../../ui';
import { AskToList } from '../usage';
import { useFailure } from './obstacles';
import { ReviewFooter } from './review-footer';
import { showPlanReview } from './use-review';
import { useWait, WaitNotice } from './waiting';

type Props = { review: Review; job: Job<PlanningProgress | null>; onClose: () => void };

const MAKING = 'Making the plan';

function describe(progress: PlanningProgress | null): string {
  if (!progress) return '';
  const { step, count, total = 0 } = progress;
  if (step === 'reading-file') {
    return `Reading the file: ${formatBytes(count)} of ${formatBytes(total)}`;
  }
  const keys = formatQuantity(count, 'key');
  return step === 'listing' ? `${keys} listed so far` : `Checking the target: ${keys} so far`;
}

export function Planning({ review, job, onClose }: Props) {
  const { progress, error } = useSnapshotInSlices(job.state) as typeof job.state;
  const { mayHaveWritten } = useReviewState(review);
  const { signIn, hasPassed } = useFailure(review, error);
  const wait = useWait(job);
  useTrackedJob(job, { title: MAKING, describe, show: () => showPlanReview(review.id) });
  // Planning only reads, so it starts again unasked when what stopped it is seen to go.
  const wasBlocked = useRef(false);
  useEffect(() => {
    if (hasPassed && wasBlocked.current) job.resume();
    wasBlocked.current = error !== null && !hasPassed;
  }, [error, hasPassed, job]);

  function body() {
    if (error?.namespace) return <AskToList namespace={error.namespace} onAgree={job.resume} />;
    if (error) {
      // Our own refusals, and a file's faults, would only come out the same again.
      const mayPass = !isKind(error, 'invalid', 'key-missing', 'signed-out');
      return (
        <ErrorState
          title={mayHaveWritten ? 'Your earlier try may have been applied' : 'Nothing was changed'}
          message={error.message}
          onRetry={mayPass ? job.resume : undefined}
        />
      );
    }
    const listed = progress && progress.step !== 'reading-file' ? progress.count : 0;
    return (
      <>
        <LoadingState label={MAKING} message={describe(progress) || undefined} />
        {wait && <WaitNotice wait={wait} />}
        {listed > MANY_LIST_CALLS * PAGE_SIZE && (
          <Notice tone="warning">
            Each 1,000 keys take one list call. The free plan allows 1,000 a day, and your live
            Workers share them.
          </Notice>
        )}
      </>
    );
  }

  return (
    <Screen
      title="Plan Review"
      footer={
        <ReviewFooter isWaiting={!error || !!signIn}>
          {signIn}
          <Button label={error && !error.namespace ? 'Close' : 'Cancel'} onPress={onClose} />
        </ReviewFooter>
      }
    >
      {body()}
    </Screen>
  );
}
