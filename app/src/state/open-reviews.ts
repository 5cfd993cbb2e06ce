import { proxy, ref, useSnapshot } from 'valtio';
import { newId } from '../platform/new-id';
import {
  createReview,
  type Planner,
  type Review,
  type ReviewEvents,
  type ReviewOptions,
} from './review';
import { onAccountsGone, touches } from './session';

/** Each one holds its whole plan, and perhaps a file. */
const MAX_SET_ASIDE = 3;

const open = proxy({ reviews: ref<Review[]>([]) });
// A review with no plan yet ends with its screen.
onAccountsGone(({ accountIds }) => {
  for (const { id, state } of open.reviews) {
    const plan = state.stage.name === 'reviewing' ? state.stage.plan : state.latest?.run.plan;
    if (plan && touches(plan, accountIds)) endReview(id);
  }
});

const findReview = (id: string) => open.reviews.find((review) => review.id === id);

/** Starts planning. The review lasts until its screen closes, or longer if it has work left. */
export function openReview(planner: Planner, options: ReviewOptions, events: ReviewEvents): Review {
  const review = createReview(newId(), planner, options, events);
  open.reviews = ref([...open.reviews, review]);
  return review;
}

export function endReview(id: string): void {
  const review = findReview(id);
  if (!review) return;
  open.reviews = ref(open.reviews.filter((other) => other !== review));
  const { onRelease } = review.options;
  // "Review again" reads the same file as the review that it follows.
  const isInUse = open.reviews.some(({ options }) => options.onRelease === onRelease);
  void review.end().then(isInUse ? undefined : onRelease);
}

/** Notes that a screen shows the review. Call the result when that screen closes. */
export function showReview(id: string): () => void {
  findReview(id)?.show();
  return () => {
    if (!findReview(id)?.leave()) return endReview(id);
    open.reviews
      .filter((other) => other.id !== id && other.state.presence === 'aside')
      .slice(0, 1 - MAX_SET_ASIDE)
      .forEach((oldest) => endReview(oldest.id));
  };
}

export const useReviews = (): readonly Review[] => useSnapshot(open).reviews;
