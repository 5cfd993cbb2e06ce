import { MANY_LIST_CALLS, PAGE_SIZE, type PlanningProgress } from '@cloud-kv/core';
import type { Review } from '../../state/review';
import {
  Button,
  ErrorState,
  formatBytes,
  formatQuantity,
  LoadingState,
  Notice,
  Screen,
} from '../../ui';
import { useReviewState } from './use-review-state';

function describe({ step, count, total = 0 }: PlanningProgress): string {
  if (step === 'reading-file') {
    return `Reading the file: ${formatBytes(count)} of ${formatBytes(total)}`;
  }
  const keys = formatQuantity(count, 'key');
  return step === 'listing' ? `${keys} listed so far` : `Checking the target: ${keys} so far`;
}

export function Planning({ review, onClose }: { review: Review; onClose: () => void }) {
  const { planning, error } = useReviewState(review);
  const listed = planning && planning.step !== 'reading-file' ? planning.count : 0;
  // Our own refusals, and a file's faults, would only come out the same again.
  const mayPass = error?.kind !== 'invalid' && error?.kind !== 'key-missing';

  return (
    <Screen
      title="Plan Review"
      footer={<Button label={error ? 'Close' : 'Cancel'} onPress={onClose} />}
    >
      {error ? (
        <ErrorState
          title="Nothing was changed"
          message={error.message}
          onRetry={mayPass ? review.makePlan : undefined}
        />
      ) : (
        <LoadingState label="Making the plan" message={planning ? describe(planning) : undefined} />
      )}
      {!error && listed > MANY_LIST_CALLS * PAGE_SIZE && (
        <Notice tone="warning">
          Each 1,000 keys take one list call. The free plan allows 1,000 a day, and your live
          Workers share them.
        </Notice>
      )}
    </Screen>
  );
}
