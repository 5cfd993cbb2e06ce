import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCloseWarning } from '../platform/close-warning';
import { askToConfirm } from '../ui';

const discardDraft = {
  title: 'Discard your changes?',
  message: 'They have not been sent to Cloudflare.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

let openDrafts = 0;

export const askToDiscard = () => askToConfirm(discardDraft);

/** For what ends every screen at once, which no screen can hold up by itself. */
export function afterDiscardingDrafts(leave: () => void): void {
  if (openDrafts === 0) leave();
  else void askToDiscard().then((discard) => discard && leave());
}

/**
 * Asks before a screen with a draft is removed, whatever removes it.
 * Call the returned function once the draft is saved, and the screen may go without the question.
 */
export function useDraftGuard(hasDraft: boolean, question = discardDraft): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  useEffect(() => {
    if (!hasDraft) return;
    openDrafts++;
    return () => void openDrafts--;
  }, [hasDraft]);
  useCloseWarning(hasDraft);
  usePreventRemove(hasDraft, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (released.current) leave();
    else void askToConfirm(question).then((discard) => discard && leave());
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
