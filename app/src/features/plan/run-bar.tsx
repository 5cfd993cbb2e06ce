import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import { push } from '../../navigation';
import { useCloseWarning } from '../../platform/close-warning';
import { useKeepAwake } from '../../platform/keep-awake';
import { isActive } from '../../state/jobs';
import { useReviews, type OpenReview } from '../../state/open-reviews';
import { useConnectionStatus } from '../../state/session';
import { Banner, formatCount, formatQuantity } from '../../ui';
import { ENDINGS } from './plan-words';
import { jobDoing, jobTitle, settledCount, unitOf } from './run-figures';
import { useProgress, useReviewState } from './use-review-state';

/** Mounted once. It keeps the screen awake during a run, and leads back to any that was left. */
export function RunBar() {
  return useReviews().map((review) => <RunLine key={review.id} review={review} />);
}

function RunLine({ review }: { review: OpenReview }) {
  const { job } = useReviewState(review);
  const { state, counts } = useProgress(job);
  const { online } = useConnectionStatus();
  const active = state !== undefined && isActive({ state });
  useKeepAwake(active);
  useCloseWarning(active);
  if (!review.awaited) return null;

  const action = { label: 'Show', onPress: () => push('PlanReview', { planId: review.id }) };
  if (job && counts && active) {
    const { plan } = job.run;
    const doing = online || !plan.bulk ? jobDoing(job) : `${jobTitle(job)} paused`;
    return (
      <Banner tone="accent" icon={Layers} action={action} ticking>
        {doing}: {formatCount(settledCount(counts))} of {formatQuantity(plan.size, unitOf(plan))}
      </Banner>
    );
  }
  const finished = state === 'done' && !job?.isBackup;
  const ending = state === 'done' && job?.output ? 'the file is ready' : state && ENDINGS[state];
  return (
    <Banner
      tone={finished ? 'success' : 'warning'}
      icon={finished ? CircleCheck : CircleAlert}
      action={action}
    >
      {job?.run.plan.bulk ? `${jobTitle(job)}: ${ending}` : 'Your change needs another look'}
    </Banner>
  );
}
