import { isAtWork, type Run } from '@cloud-kv/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import { useCloseWarning } from '../../platform/browser-habits';
import { useKeepAwake } from '../../platform/keep-awake';
import { useRunMarker } from '../../state/cut-off-run';
import { useJobsAtWork, useTrackedJob } from '../../state/jobs';
import { useReviews } from '../../state/open-reviews';
import { isComplete, useReviewState, type Review, type Work } from '../../state/review';
import { useIsDemo } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { Banner } from '../../ui';
import { describeEnding, describeProgress, runDoing, runTitle } from './run-figures';
import { showPlanReview } from './use-review';
import { useWait } from './waiting';

/** Mounted once. It keeps the screen awake during any job, and leads back to a run that was left. */
export function RunBar() {
  useKeepAwake(useJobsAtWork().length > 0);
  return useReviews().map((review) => <ReviewLine key={review.id} review={review} />);
}

function ReviewLine({ review }: { review: Review }) {
  const { stage, latest, presence } = useReviewState(review);
  const [isBackup, isAwaited] = [stage.name === 'backing-up', presence === 'awaited'];
  return latest && <RunLine {...{ review, isBackup, isAwaited }} work={latest} />;
}

type LineProps = { review: Review; work: Work; isBackup: boolean; isAwaited: boolean };

function RunLine({ review, work, isBackup, isAwaited }: LineProps) {
  const { run, file } = work;
  const state = useSnapshotInSlices(run.state) as Run['state'];
  const wait = useWait(run);
  const isOpen = isAtWork(state) || state.progress.settling;
  const action = { label: 'Show', onPress: () => showPlanReview(review.id) };
  useCloseWarning(isOpen);
  useRunMarker(!useIsDemo() && isOpen && run.plan.kind !== 'export');
  useTrackedJob(run, {
    title: runDoing(run, isBackup),
    place: run.plan.namespace?.title,
    describe: (progress) => (run.plan.bulk ? describeProgress(work, progress) : ''),
    show: action.onPress,
  });
  if (!isAwaited) return null;
  // A single change that succeeds ends in a toast instead.
  if (!run.plan.bulk) {
    return (
      <Banner tone="warning" icon={CircleAlert} action={action}>
        {isOpen ? 'Finding out whether your change was applied' : 'Your change needs another look'}
      </Banner>
    );
  }

  const title = runTitle(run, isBackup);
  if (isAtWork(state)) {
    return (
      <Banner tone={wait ? 'warning' : 'accent'} icon={Layers} action={action} ticking>
        {wait
          ? `${title} ${wait.heading.replace(/^./, (first) => first.toLowerCase())}`
          : runDoing(run, isBackup)}
        : {describeProgress(work, state.progress)}
      </Banner>
    );
  }
  const complete = isComplete(run);
  const isFinished = complete && !isBackup;
  return (
    <Banner
      tone={isFinished ? 'success' : 'warning'}
      icon={isFinished ? CircleCheck : CircleAlert}
      action={action}
    >
      {`${title}: ${complete && file ? 'the file is ready' : describeEnding(state)}`}
    </Banner>
  );
}
