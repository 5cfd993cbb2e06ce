import { planUndo, type KvError, type Plan } from '@cloud-kv/core';
import { closeScreen, findScreen, push } from '../../navigation';
import { haptics } from '../../platform/haptics';
import { markUndone, type ActivityEntry } from '../../state/activity';
import { openReview, releaseReview, type ReviewExtras } from '../../state/open-reviews';
import type { Planner } from '../../state/review';
import { dismissToast, shortened, showToast, visibleText } from '../../ui';
import { describeEntry } from './plan-words';

type ReviewOptions = ReviewExtras & {
  /** For a plan that lists many keys: the user's taps go ahead of its requests. */
  background?: boolean;
  /** A single change was carried out, and Plan Review has just closed. */
  onDone?: (plan: Plan) => void;
  /** Return true to show the error yourself: Plan Review then closes. */
  onError?: (error: KvError) => boolean;
};

/** A second tap before Plan Review has covered its button would open a second review. */
const DOUBLE_TAP_MS = 300;
let last = { planId: '', at: 0 };

const screenOf = (planId: string) => findScreen('PlanReview', { planId });

function review(planner: Planner, options: ReviewOptions = {}, undoes?: string): void {
  if (Date.now() - last.at < DOUBLE_TAP_MS && screenOf(last.planId)) return options.onRelease?.();

  function close(): boolean {
    const screen = screenOf(id);
    if (screen) closeScreen(screen);
    return screen !== undefined;
  }

  const { id } = openReview(planner, {
    ...options,
    onDone(entry, plan) {
      if (undoes) markUndone(undoes);
      haptics.success();
      announce(entry);
      // If the user has gone elsewhere, the caller must not move them again.
      if (close()) options.onDone?.(plan);
      else releaseReview(id);
    },
    onError(error) {
      if (options.onError?.(error)) close();
    },
  });
  last = { planId: id, at: Date.now() };
  dismissToast();
  push('PlanReview', { planId: id });
}

function announce(entry: ActivityEntry): void {
  const canUndo = entry.applied.length > 0 && entry.kind !== 'undo';
  showToast(
    `${describeEntry(entry)} ${shortened(visibleText(entry.subject ?? ''), 40)}`,
    canUndo ? { label: 'Undo', onPress: () => reviewUndo(entry) } : undefined,
  );
}

export function reviewUndo({ id, applied }: ActivityEntry): void {
  review((api) => planUndo(api, applied), {}, id);
}

/** `review(planner)` opens Plan Review, the one way to any change. */
export const useReview = (): ((planner: Planner, options?: ReviewOptions) => void) => review;
