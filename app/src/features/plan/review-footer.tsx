import type { ReactNode } from 'react';
import { useSweepGuard } from '../../navigation';
import { Stack, TapShield } from '../../ui';

const DISCARD_REVIEW = {
  title: 'Discard this review?',
  message: 'You would have to start this change again.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep reviewing',
  destructive: true,
};

type Props = {
  /** The change waits for the user, so a tap in another pane asks before it closes the review. */
  isWaiting?: boolean;
  children: ReactNode;
};

/** A stage's buttons. They take the place of the last stage's, and so ignore a double tap on those. */
export function ReviewFooter({ isWaiting = false, children }: Props) {
  useSweepGuard(isWaiting, DISCARD_REVIEW);
  return (
    <Stack gap="sm">
      {children}
      <TapShield />
    </Stack>
  );
}
