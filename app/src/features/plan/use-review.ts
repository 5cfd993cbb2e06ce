import {
  isJustRead,
  planAgain,
  planFlip,
  planHeldBack,
  planUndo,
  planUndoRun,
  type Flip,
  type KeyPlan,
  type KvError,
  type Plan,
  type Preview,
  type Run,
} from '@cloud-kv/core';
import { closeScreen, dropScreen, findScreen, noteDraftsConfirmed, push } from '../../navigation';
import { haptics } from '../../platform/haptics';
import { findActivity } from '../../state/activity';
import { asKnownNow, findEntry, history } from '../../state/history';
import { endReview, openReview } from '../../state/open-reviews';
import type { Planner, Review, ReviewOptions, Work } from '../../state/review';
import { currentApi } from '../../state/session';
import { dismissToast, shortened, showToast, visibleText } from '../../ui';
import { describeEntry } from './plan-words';

type Options = ReviewOptions & {
  /** The plan was confirmed, and its run has started. */
  onStart?: () => void;
  /** A single change was carried out, and Plan Review has just closed. */
  onDone?: (plan: Plan) => void;
  /** It was staged instead, and Plan Review has just closed. */
  onStaged?: () => void;
  /** Return true to show the error yourself: Plan Review then closes. */
  onError?: (error: KvError) => boolean;
};

/** A second tap before Plan Review has covered its button would open a second review. */
const DOUBLE_TAP_MS = 300;
let last = { planId: '', at: 0 };

const screenOf = (planId: string) => findScreen('PlanReview', { planId });

function review(
  planner: Planner,
  { onStart, onDone, onStaged, onError, ...options }: Options = {},
): Review | undefined {
  if (Date.now() - last.at < DOUBLE_TAP_MS && screenOf(last.planId))
    return void options.onRelease?.();

  function close(): boolean {
    const screen = screenOf(id);
    if (screen) closeScreen(screen);
    return screen !== undefined;
  }

  const opened = openReview(planner, options, {
    onStart() {
      noteDraftsConfirmed();
      onStart?.();
    },
    onDone(plan) {
      haptics.success();
      announce(id);
      // If the user has gone elsewhere, the caller must not move them again.
      if (close()) onDone?.(plan);
      else endReview(id);
    },
    onStaged() {
      close();
      onStaged?.();
    },
    onWithdrawn() {
      showToast('Stopped before anything was sent');
      endReview(id);
    },
    onError(error) {
      if (screenOf(id) && onError?.(error)) close();
    },
  });
  const { id } = opened;
  last = { planId: id, at: Date.now() };
  dismissToast();
  showPlanReview(id);
  return opened;
}

function announce(id: string): void {
  const entry = findActivity(id);
  if (!entry) return;
  const canUndo = entry.changes.length > 0 && entry.kind !== 'undo';
  showToast(
    `${describeEntry(entry)} ${shortened(visibleText(entry.subject ?? ''), 40)}`.trimEnd(),
    canUndo ? { label: 'Undo', onPress: () => reviewUndo(id) } : undefined,
  );
}

/** A run that is being undone or taken up afresh must not be resumed as well. */
function supersede(id: string): void {
  const screen = screenOf(id);
  if (screen) dropScreen(screen);
  endReview(id);
  void history.dropPlan(id);
}

/** Opens the review that reverses an entry of Activity. */
export function reviewUndo(id: string): void {
  const entry = findEntry(id);
  if (!entry) return;
  const { bulk, changes, kept } = entry;
  review(
    (kv, onProgress) => {
      if (kept) return history.planUndo(kv, id, { bulk, current: asKnownNow, onProgress });
      return bulk ? planUndoRun(kv, changes, onProgress) : planUndo(kv, changes);
    },
    {
      background: bulk,
      subtitle: bulk ? describeEntry(entry) : undefined,
      undoes: entry,
      onStart: () => supersede(id),
    },
  );
}

/**
 * Opens the review of a switch that was tapped. A value that was just read is reviewed at once, and
 * read again meanwhile, so that someone else's change shows before Confirm and not only after it.
 */
export function reviewFlip(flip: Flip, options?: Options): void {
  const api = currentApi();
  const planner: Planner = (kv, _, heldBack) =>
    planFlip(kv, flip, { wasHeldBack: heldBack.length > 0 });
  const opened = review(planner, options);
  if (!opened || !isJustRead(api, flip)) return;
  const key = api.store.openKey(flip.namespace, flip.basis.name);
  void key.reload({ byItself: true }).then(() => {
    if (screenOf(opened.id) && !isJustRead(api, flip)) opened.planAnew(planner);
  });
}

/** Opens a fresh review of what a bulk run has left undone. */
export function reviewAgain({ id, options }: Review, { run, undoes }: Work): void {
  review((kv, onProgress) => planAgain(kv, run as Run & { plan: KeyPlan }, onProgress), {
    ...options,
    undoes,
    onStart: () => supersede(id),
  });
}

/** Reviews what a preview has held back against what those keys hold now, in the preview's place. */
export function reviewHeldBack(opened: Review, preview: Preview): void {
  opened.planAnew((kv, onProgress) => planHeldBack(kv, preview, onProgress), {
    hasSameRows: false,
  });
}

/** `review(planner)` opens Plan Review, the one way to any change. */
export const useReview = (): ((...given: Parameters<typeof review>) => void) => review;

export const showPlanReview = (planId: string) => push('PlanReview', { planId });
