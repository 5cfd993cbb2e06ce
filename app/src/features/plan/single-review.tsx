import type { Plan } from '@cloud-kv/core';
import { isActive, type Job } from '../../state/jobs';
import type { Review } from '../../state/review';
import { Button, Notice, Screen } from '../../ui';
import { ChangeCard } from './change-card';
import { ConfirmControls } from './confirm-controls';
import { PlanPlace } from './plan-place';
import { PlanWarnings } from './plan-warnings';
import { useProgress, useReviewState } from './use-review-state';

type Props = { review: Review; plan: Plan; onClose: () => void };

/** A change to one key or one namespace, shown whole. It stays in view while it is sent. */
export function SingleReview({ review, plan, onClose }: Props) {
  const { job, replanned } = useReviewState(review);
  const { state, error } = useProgress(job);
  const failed = job && state && state !== 'done' && !isActive({ state });

  const footer = failed ? (
    <>
      <Failure job={job} />
      {error?.kind !== 'no-write-access' && (
        <Button label="Try again" onPress={() => review.resume({ retryFailed: true })} />
      )}
      <Button label="Cancel" variant="plain" compact onPress={onClose} />
    </>
  ) : (
    <ConfirmControls review={review} plan={plan} onCancel={onClose} />
  );

  return (
    <Screen title="Plan Review" footer={footer}>
      {replanned && (
        <Notice tone="warning" title="This is a fresh plan">
          The key changed after you reviewed it, so your change was held back. Check it against what
          the key holds now.
        </Notice>
      )}
      <PlanPlace plan={plan} />
      <PlanWarnings plan={plan} />
      {Array.from({ length: plan.size }, (_, index) => (
        <ChangeCard key={index} plan={plan} index={index} />
      ))}
    </Screen>
  );
}

function Failure({ job }: { job: Job }) {
  const { counts, error } = useProgress(job);
  const [row = 0] = job.run.rowsWith('failed', 'unconfirmed');
  let title = 'Nothing was changed';
  if (counts.done > 0) title = 'Only the first step was carried out';
  else if (counts.unconfirmed > 0) title = 'Sent, but not confirmed: it may have been applied';
  return (
    <Notice tone="danger" title={title}>
      {error?.message ?? job.run.reason(row)}
    </Notice>
  );
}
