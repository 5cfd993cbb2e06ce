import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useEffect } from 'react';
import { closeScreen, type ScreenProps } from '../../navigation';
import { showReview, useReviews, type OpenReview } from '../../state/open-reviews';
import { EmptyState, Screen } from '../../ui';
import { BulkPreview } from './bulk-preview';
import { BulkRun } from './bulk-run';
import { Planning } from './planning';
import { SingleReview } from './single-review';
import { useReviewState } from './use-review-state';

/** Every change passes through here, from one key to a million. */
export function PlanReviewScreen({ route }: ScreenProps<'PlanReview'>) {
  const { planId } = route.params;
  const review = useReviews().find(({ id }) => id === planId);
  useEffect(() => showReview(planId), [planId]);

  if (review) return <Stage review={review} onClose={() => closeScreen(route.key)} />;
  return (
    <Screen title="Plan Review">
      <EmptyState icon={ClipboardX} title="This plan is no longer open" />
    </Screen>
  );
}

function Stage(props: { review: OpenReview; onClose: () => void }) {
  const { plan, job } = useReviewState(props.review);
  if (!plan) return <Planning {...props} />;
  if (!plan.bulk) return <SingleReview {...props} plan={plan} />;
  if (!job) return <BulkPreview {...props} plan={plan} />;
  return <BulkRun {...props} key={String(job.isBackup)} job={job} />;
}
