import {
  countTicked,
  isTicked,
  type Comparison,
  type NameScope,
  type SyncTicks,
  type Verdict,
} from '@cloud-kv/core';
import { Button, formatQuantity, Text } from '../../ui';
import type { Hold } from '../import';
import { describeScope, useReview } from '../plan';
import { useWithPro } from '../pro';

type Props = {
  comparison: Comparison;
  scope: NameScope;
  hold?: Hold;
  counts: Record<Verdict, number>;
  ticks: SyncTicks;
  disabled: boolean;
  /** Before any value is read, reading is the main action. */
  secondary: boolean;
};

/** Leads to the review of the ticked findings. */
export function SyncButton(props: Props) {
  const { comparison, scope, hold, counts, ticks, disabled, secondary } = props;
  const review = useReview();
  // A comparison can take an hour, and must still be here after a purchase.
  const gate = useWithPro({ keepPlace: true });
  if (counts.different + counts.onlyInSource + counts.onlyInTarget === 0) return null;

  const { different, onlyInSource, onlyInTarget: deletes } = countTicked(ticks, comparison, counts);
  const changes = different + onlyInSource + deletes;
  const isChosen = (name: string) => isTicked(ticks, comparison, name);
  const sync = () =>
    review((api) => comparison.planSync(api, { deleteExtras: true, isChosen }), {
      background: true,
      subtitle: describeScope(scope),
      scope,
      onRelease: hold?.another().release,
    });

  return (
    <>
      {deletes > 0 && (
        <Text variant="caption" color="danger">
          {`This deletes ${formatQuantity(deletes, 'key')} from the target.`}
        </Text>
      )}
      <Button
        label={`Sync ${formatQuantity(changes, 'key')} to target`}
        variant={secondary ? 'secondary' : 'primary'}
        disabled={disabled || changes === 0}
        onPress={() => gate(sync)}
      />
    </>
  );
}
