import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useCloseWarning } from '../platform/close-warning';
import { askToConfirm } from '../ui';

/**
 * Asks before a screen with a draft is removed, whatever removes it.
 * Call the returned function once the draft is saved, and the screen may go without the question.
 */
export function useDraftGuard(hasDraft: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  useCloseWarning(hasDraft);
  usePreventRemove(hasDraft, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await askToConfirm({
        title: 'Discard your changes?',
        message: 'They have not been sent to Cloudflare.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
