import { isActive, type Job } from '../../state/jobs';
import type { OpenReview } from '../../state/open-reviews';
import { RunProgressView } from './run-progress-view';
import { RunSummary } from './run-summary';
import { useProgress } from './use-review-state';

export type RunProps = { review: OpenReview; job: Job; onClose: () => void };

export function BulkRun(props: RunProps) {
  return isActive(useProgress(props.job)) ? (
    <RunProgressView {...props} />
  ) : (
    <RunSummary {...props} />
  );
}
