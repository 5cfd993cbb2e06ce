import { isKeyPlan, type Namespace, type Plan, type Reader } from '@cloud-kv/core';
import { useState } from 'react';
import { useMarks } from '../../state/namespace-marks';
import { useReviewState, type Review } from '../../state/review';
import { useConnectionStatus } from '../../state/session';
import { namespacesChangedBy } from '../../state/write-guards';
import {
  Button,
  Inline,
  Notice,
  shortened,
  Text,
  TextField,
  visibleText,
  WayNote,
  Ways,
} from '../../ui';
import { useAccessObstacle } from './obstacles';
import { formatPrice } from './plan-words';

/** One way to confirm. */
export type Offer = {
  label: string;
  reader?: Reader;
  /** Set in an instant namespace, where every write is dear. */
  dollars?: number;
  /** What this way takes, or risks. */
  note?: string;
  /** Why it cannot be taken. */
  problem?: string | null;
};

type Props = {
  review: Review;
  plan: Plan;
  offers: Offer[];
  /** The title that must be typed first. */
  title: string | null;
  isRisky: boolean;
  isReady?: boolean;
  isSending?: boolean;
  onCancel: () => void;
};

function whereItLands([first, ...others]: Namespace[]): string | undefined {
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  return first && `in ${shortened(visibleText(first.title), 40)}${more}`;
}

export function ConfirmControls(props: Props) {
  const { review, plan, offers, title, isRisky, isReady = true, isSending, onCancel } = props;
  const { busy, error } = useReviewState(review);
  const { online } = useConnectionStatus();
  const obstacle = useAccessObstacle(plan);
  const [typed, setTyped] = useState('');
  const mayConfirm = isReady && online && !obstacle && (title === null || typed === title);

  const marks = useMarks();
  const changed = namespacesChangedBy(plan);
  const isLive = changed.some((namespace) => marks(namespace).environment === 'production');

  const place = isKeyPlan(plan) ? whereItLands(changed) : undefined;

  const ways = offers.map(({ label, dollars, reader, note, problem }) => ({
    ...{ note, problem },
    label: dollars ? `${label} for ${formatPrice(dollars)}` : label,
    variant: isRisky || isLive ? ('danger' as const) : ('primary' as const),
    busy: busy || isSending,
    disabled: !mayConfirm || !!problem,
    onPress: () => review.confirm(plan, { reader, typed }),
  }));
  const cancel = <Button label="Cancel" variant="plain" onPress={onCancel} />;

  return (
    <>
      {error && <Notice tone="danger">{error.message}</Notice>}
      {obstacle}
      {title !== null && (
        <TextField
          label="Type the namespace title to confirm"
          hint={shortened(visibleText(title), 80)}
          verbatim
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {offers.length === 1 ? (
        <>
          <WayNote {...ways[0]!} />
          <Inline>
            {cancel}
            <Button {...ways[0]!} detail={place} grow />
          </Inline>
        </>
      ) : (
        <>
          {place && <Text variant="label" centered>{`Confirm ${place}`}</Text>}
          <Ways ways={ways} />
          {cancel}
        </>
      )}
    </>
  );
}
