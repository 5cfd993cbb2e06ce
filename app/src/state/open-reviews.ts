import type { NameScope } from '@cloud-kv/core';
import { proxy, ref, useSnapshot } from 'valtio';
import { newId } from '../platform/new-id';
import { isActive, touches } from './jobs';
import { createReview, type Planner, type Review, type ReviewHooks } from './review';
import { onAccountsGone } from './session';

export type ReviewExtras = {
  /** Which keys a bulk plan is for, or which file, in words for its header. */
  subtitle?: string;
  /** For a copy or a sync: the keys that Verify compares. A selection has none. */
  scope?: NameScope;
  /** Frees what the planner reads from, such as a picked file. */
  onRelease?: () => void;
};

export type OpenReview = Review &
  ReviewExtras & {
    /** The user left it while it ran, and has yet to see how it ended. */
    awaited: boolean;
  };

/** Each one holds its whole plan, and perhaps a file. */
const MAX_SET_ASIDE = 3;

const store = proxy({ reviews: ref<OpenReview[]>([]) });
// A review with no plan yet ends with its screen.
onAccountsGone(({ accountIds }) => {
  for (const { id, state } of store.reviews) {
    if (state.plan && touches(state.plan, accountIds)) releaseReview(id);
  }
});

const findReview = (id: string) => store.reviews.find((review) => review.id === id);

/** Starts planning. The review lasts until its screen closes, or longer if it has work left. */
export function openReview(planner: Planner, options: ReviewHooks & ReviewExtras): Review {
  const { subtitle, scope, onRelease } = options;
  const extras = { subtitle, scope, onRelease, awaited: false };
  const review = { ...createReview(newId(), planner, options), ...extras };
  store.reviews = ref([...store.reviews, review]);
  review.makePlan();
  return review;
}

export function releaseReview(id: string): void {
  const review = findReview(id);
  store.reviews = ref(store.reviews.filter((other) => other !== review));
  void review?.discard().then(review.onRelease);
}

function setAwaited(id: string, awaited: boolean): void {
  store.reviews = ref(store.reviews.map((old) => (old.id === id ? { ...old, awaited } : old)));
}

/** Whether Activity should still lead to it: to resume it, or to fetch its file. */
function hasWorkLeft({ state: { job, shared } }: Review): boolean {
  if (!job?.run.plan.bulk || job.isBackup) return false;
  return job.run.progress.state !== 'done' || (job.output !== null && !shared);
}

/** Notes that a screen shows the review. Call the result when that screen closes. */
export function showReview(id: string): () => void {
  const review = findReview(id);
  if (!review) return () => {};
  review.state.onScreen = true;
  setAwaited(id, false);

  return () => {
    const { state } = review;
    state.onScreen = false;
    if (state.job && isActive(state.job.run.progress)) return setAwaited(id, true);
    if (!hasWorkLeft(review)) return releaseReview(id);
    store.reviews
      .filter((other) => !other.awaited && !other.state.onScreen && hasWorkLeft(other))
      .filter((other) => other.id !== id)
      .slice(0, 1 - MAX_SET_ASIDE)
      .forEach((oldest) => releaseReview(oldest.id));
  };
}

export const useReviews = (): readonly OpenReview[] => useSnapshot(store).reviews;
