// Nothing typed, and no costly result, is lost without a question.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCloseWarning } from '../platform/browser-habits';
import { countStaged } from '../state/staged';
import { askToConfirm, formatQuantity } from '../ui';

type Question = Parameters<typeof askToConfirm>[0];

const DISCARD_DRAFT: Question = {
  title: 'Discard your changes?',
  message: 'They have not been sent to Cloudflare.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

const DISCARD_CONFIRMED_DRAFT: Question = {
  ...DISCARD_DRAFT,
  message:
    'Only what is typed here is discarded. That does not take back what you confirmed: Activity shows what was saved.',
};

type Guard = { ask(): Promise<boolean>; noteConfirm(): void };

/** Of the screens that have something to lose now, in the order in which they got it. */
const guards = new Set<Guard>();

/** Once a review above it is confirmed, no draft may claim that it was never sent. */
export function noteDraftsConfirmed(): void {
  for (const guard of guards) guard.noteConfirm();
}

/** For a draft's own Discard button. */
export const askToDiscard = () => [...guards].at(-1)?.ask() ?? askToConfirm(DISCARD_DRAFT);

export function askToDiscardStaged(message: string): Promise<boolean> {
  const title = `Discard ${formatQuantity(countStaged(), 'staged change')}?`;
  return askToConfirm({ title, message, confirmLabel: 'Discard', destructive: true });
}

/** For what closes every screen without asking them. */
export function afterDiscardingDrafts(leave: () => void): void {
  const latest = [...guards].at(-1);
  if (latest) void latest.ask().then((discard) => discard && leave());
  else leave();
}

function useGuard(isActive: boolean, question: Question): Guard['ask'] {
  const wasConfirmed = useRef(false);
  const latest = useRef(question);
  useEffect(() => void (latest.current = question));
  const ask = useCallback(() => {
    const mayBeSent = wasConfirmed.current && latest.current === DISCARD_DRAFT;
    return askToConfirm(mayBeSent ? DISCARD_CONFIRMED_DRAFT : latest.current);
  }, []);

  useEffect(() => {
    if (!isActive) return;
    const guard = { ask, noteConfirm: () => void (wasConfirmed.current = true) };
    wasConfirmed.current = false;
    guards.add(guard);
    return () => void guards.delete(guard);
  }, [isActive, ask]);
  return ask;
}

/**
 * Asks before a screen with a draft is removed, whatever removes it.
 * Call the returned function once the draft is saved, and the screen may go without the question.
 */
export function useDraftGuard(hasDraft: boolean, question = DISCARD_DRAFT): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  const ask = useGuard(hasDraft, question);

  useCloseWarning(hasDraft);
  usePreventRemove(hasDraft, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (released.current) leave();
    else void ask().then((discard) => discard && leave());
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}

/**
 * Asks before a job's costly result is thrown away: when its screen is removed, and when the
 * screen itself does so through the returned function.
 */
export function useResultGuard(isCostly: boolean, words: Omit<Question, 'confirmLabel'>) {
  const question = { confirmLabel: 'End it', cancelLabel: 'Keep it', destructive: true, ...words };
  useDraftGuard(isCostly, question);
  return (throwAway: () => void): void => {
    if (isCostly) void askToConfirm(question).then((agreed) => agreed && throwAway());
    else throwAway();
  };
}

/**
 * For a screen that its own Back may close, but that a tap in another pane must not sweep away
 * unasked. Where a screen below it holds a draft, that one's question is enough.
 */
export function useSweepGuard(isWaiting: boolean, question: Question): void {
  const navigation = useNavigation();
  const ask = useGuard(isWaiting, question);

  useEffect(() => {
    if (!isWaiting) return;
    return navigation.addListener('beforeRemove', (event) => {
      const { action } = event.data;
      const { count = 1 } = (action.payload ?? {}) as { count?: number };
      const isOwnBack = action.type !== 'RESET' && count === 1;
      if (isOwnBack || guards.size > 1) return;
      event.preventDefault();
      void ask().then((discard) => discard && navigation.dispatch(action));
    });
  }, [isWaiting, navigation, ask]);
}
