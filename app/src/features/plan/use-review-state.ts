import type { RunProgress } from '@cloud-kv/core';
import { proxy, useSnapshot } from 'valtio';
import type { Job } from '../../state/jobs';
import type { Review, ReviewState } from '../../state/review';

// Whatever these hold below their first level is a `ref`, which a snapshot hands on as it is.

export const useReviewState = ({ state }: Review) => useSnapshot(state) as Readonly<ReviewState>;

const notStarted = proxy({});

export function useProgress(job: Job): Readonly<RunProgress>;
export function useProgress(job: Job | null): Partial<Readonly<RunProgress>>;
export function useProgress(job: Job | null) {
  return useSnapshot(job?.run.progress ?? notStarted);
}
