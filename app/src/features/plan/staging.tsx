// Staging a review, and the way back to what waits.

import type { KeyPlan } from '@cloud-kv/core';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { View } from 'react-native';
import { askToDiscardStaged } from '../../navigation';
import { useCloseWarning } from '../../platform/browser-habits';
import { useReviews } from '../../state/open-reviews';
import type { Review } from '../../state/review';
import {
  discardStaged,
  displacesStaged,
  joinStaged,
  joinStagedAfresh,
  MAX_STAGED,
  useStaged,
} from '../../state/staged';
import { askToConfirm, Banner, Button, formatQuantity, showToast, TapShield } from '../../ui';
import { useReview } from './use-review';

const DISPLACE = {
  title: 'Replace the staged change?',
  message: 'Another change to this key is waiting, and the two cannot be combined.',
  confirmLabel: 'Replace it',
  cancelLabel: 'Keep it',
  destructive: true,
};

export function StageButton({ review, plan }: { review: Review; plan: KeyPlan }) {
  const isFull = useStaged().length >= MAX_STAGED;

  async function stage() {
    if (isFull) return showToast(`At most ${MAX_STAGED} changes can wait. Confirm those first.`);
    if (!displacesStaged(plan) || (await askToConfirm(DISPLACE))) review.stage();
  }

  return (
    <Button
      label="Stage"
      variant="plain"
      compact
      disabled={!!plan.problem}
      onPress={() => void stage()}
    />
  );
}

export function DiscardStagedButton({ onDiscarded }: { onDiscarded: () => void }) {
  async function discard() {
    if (!(await askToDiscardStaged('They will not be sent to Cloudflare.'))) return;
    discardStaged();
    onDiscarded();
  }

  return <Button label="Discard all" variant="plain" compact onPress={() => void discard()} />;
}

/** Mounted once. It makes way while its review is open, or is finding out what became of it. */
export function StagedBar() {
  const review = useReview();
  const { length } = useStaged();
  const isInReview = useReviews().some(({ options }) => options.isOfStaged);
  useCloseWarning(length > 0);
  if (length === 0 || isInReview) return null;

  const open = () =>
    review(
      (kv, _, heldBack) =>
        heldBack.length > 0 ? joinStagedAfresh(kv) : Promise.resolve(joinStaged(kv)),
      { isOfStaged: true },
    );
  return (
    <View>
      <Banner tone="accent" icon={ListTodo} action={{ label: 'Review all', onPress: open }}>
        {formatQuantity(length, 'change is', 'changes are')} staged, and not yet sent
      </Banner>
      {/* It appears where Stage has just been tapped. */}
      <TapShield key={length} />
    </View>
  );
}
