import { isAtWork } from '@cloud-kv/core';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useDeferredValue, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { closeScreen, useResultGuard, type ScreenProps } from '../../navigation';
import { showReview, useReviews } from '../../state/open-reviews';
import { useReviewState, type Review } from '../../state/review';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { EmptyState, FooterBesideContext, Screen, useIsSideways } from '../../ui';
import { BulkPreview } from './bulk-preview';
import { Planning } from './planning';
import type { RunProps } from './run-figures';
import { RunProgressView } from './run-progress-view';
import { RunSummary } from './run-summary';
import { SingleReview } from './single-review';

const DROP_BACKUP = {
  title: 'Drop this backup and its run?',
  message: 'The backup has not been saved, and the run that waits for it will not start.',
};

/** Every change passes through here, from one key to a million. */
export function PlanReviewScreen({ route }: ScreenProps<'PlanReview'>) {
  const { planId } = route.params;
  const review = useReviews().find(({ id }) => id === planId);
  useEffect(() => showReview(planId), [planId]);

  const isSideways = useIsSideways();

  if (review) {
    return (
      <FooterBesideContext value={isSideways}>
        <CurrentStage review={review} onClose={() => closeScreen(route.key)} />
      </FooterBesideContext>
    );
  }
  return (
    <Screen title="Plan Review">
      <EmptyState icon={ClipboardX} title="This plan is no longer open" />
    </Screen>
  );
}

function CurrentStage(props: { review: Review; onClose: () => void }) {
  const { stage } = useReviewState(props.review);
  // The user's own revision is drawn at once, since their next tap builds on it.
  const { revisions } = useSnapshot(props.review.state);
  const isFrameOnly = useDeferredValue(false, true);
  if (isFrameOnly) return <Screen title="Plan Review" />;
  if (stage.name === 'planning') return <Planning {...props} job={stage.job} />;
  if (stage.name === 'reviewing') {
    const { plan, preview } = stage;
    if (preview) return <BulkPreview {...props} key={revisions} preview={preview} />;
    return <SingleReview {...props} plan={plan} run={null} />;
  }
  const { run } = stage.work;
  if (!run.plan.bulk) return <SingleReview {...props} plan={run.plan} run={run} />;
  const isBackup = stage.name === 'backing-up';
  return <BulkRun {...props} key={stage.name} work={stage.work} isBackup={isBackup} />;
}

function BulkRun(props: RunProps) {
  const isGoing = isAtWork(useSnapshotInSlices(props.work.run.state));
  // One that is still going is not lost by leaving: a bar leads back to it.
  const unlessKept = useResultGuard(props.isBackup && !isGoing, DROP_BACKUP);
  if (isGoing) return <RunProgressView {...props} />;
  return <RunSummary {...props} onBackToPlan={() => unlessKept(props.review.backToPlan)} />;
}
