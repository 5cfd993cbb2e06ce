import type { Comparison, NameScope, Verdict } from '@cloud-kv/core';
import { useState } from 'react';
import { Button, Checkbox, formatQuantity } from '../../ui';
import { describeScope, useReview } from '../plan';
import { useProGate } from '../pro';

type Props = {
  comparison: Comparison;
  scope: NameScope;
  counts: Record<Verdict, number>;
  disabled: boolean;
  /** Before any value is read, reading is the main action. */
  secondary?: boolean;
};

export function SyncActions({ comparison, scope, counts, disabled, secondary }: Props) {
  const review = useReview();
  // A comparison can take an hour, and must still be here after a purchase.
  const gate = useProGate({ keepPlace: true });
  const [deleteExtras, setDeleteExtras] = useState(false);
  const writes = counts.different + counts.onlyInSource;
  const changes = writes + (deleteExtras ? counts.onlyInTarget : 0);
  if (writes + counts.onlyInTarget === 0) return null;

  const sync = () =>
    review((api) => comparison.planSync(api, { deleteExtras }), {
      background: true,
      subtitle: describeScope(scope),
      scope,
    });

  return (
    <>
      {counts.onlyInTarget > 0 && (
        <Checkbox
          label={`Delete ${formatQuantity(counts.onlyInTarget, 'key')} that only the target has`}
          checked={deleteExtras}
          onChange={setDeleteExtras}
        />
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
