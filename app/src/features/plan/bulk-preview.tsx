import { dropsOf, type Operation, type Plan, type PlanRow } from '@cloud-kv/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import type { OpenReview } from '../../state/open-reviews';
import { Button, formatBytes, Notice, Screen, shortened, visibleText } from '../../ui';
import { BranchTotals } from './branch-totals';
import { ConfirmControls } from './confirm-controls';
import { CostForecast } from './cost-forecast';
import { InvalidRows } from './invalid-rows';
import { KeyLine } from './key-line';
import { OPERATIONS, OUTCOMES } from './marks';
import { NewExpiry } from './new-expiry';
import { PlanPlace } from './plan-place';
import { PlanWarnings } from './plan-warnings';
import { describeExpiry, keyCount, titleOf } from './plan-words';
import { RowList } from './row-list';
import { RunChoices } from './run-choices';
import { Tallies, type Tally } from './tallies';

type Group = Operation | 'skipped' | 'drops';
type Props = { review: OpenReview; plan: Plan; onClose: () => void };

function talliesOf({ totals, skips, drops }: Plan): Tally<Group>[] {
  const skipped = [...skips.values()].reduce((sum, rows) => sum + rows.length, 0);
  const dropped = [...drops.values()].reduce((sum, count) => sum + count, 0);
  const tallies: Tally<Group>[] = [
    ...Array.from(totals, ([id, count]) => ({ id, count, ...OPERATIONS[id] })),
    { id: 'skipped', count: skipped, ...OUTCOMES.skipped },
    { id: 'drops', count: dropped, label: 'Drops', icon: TriangleAlert, tone: 'danger' },
  ];
  return tallies.filter(({ count }) => count > 0);
}

function isInGroup(row: PlanRow, group: Group): boolean {
  if (row.skip) return group === 'skipped';
  return group === 'drops' ? dropsOf(row).length > 0 : row.op === group;
}

function detailOf({ from, before, after }: PlanRow): string {
  const expiry = after?.ttl ?? after?.expiration ?? null;
  return [
    from !== undefined && `from ${shortened(visibleText(from), 64)}`,
    typeof after?.size === 'number' && formatBytes(after.size),
    after && expiry !== null && expiry !== before?.expiration && `expires ${describeExpiry(after)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Every key that a bulk run will touch, and what it will cost, before anything is sent. */
export function BulkPreview({ review, plan, onClose }: Props) {
  const [picked, setGroup] = useState<Group | null>(null);
  const [branch, setBranch] = useState<string | null>(null);
  const tallies = talliesOf(plan);
  // Skipping existing keys takes the Overwrite tally away, and with it that filter.
  const group = tallies.find(({ id }) => id === picked)?.id ?? null;
  const hasWork = keyCount(plan) > 0;
  const { quotaWarning } = plan.forecast('exact');

  const matches = useCallback(
    (row: PlanRow) => row.name.startsWith(branch ?? '') && (!group || isInGroup(row, group)),
    [branch, group],
  );

  return (
    <Screen
      title={titleOf(plan)}
      subtitle={review.subtitle}
      body="fill"
      footer={
        hasWork ? (
          <ConfirmControls review={review} plan={plan} onCancel={onClose} />
        ) : (
          <Button label="Close" onPress={onClose} />
        )
      }
    >
      <RowList
        plan={plan}
        matches={matches}
        header={
          <>
            <PlanPlace plan={plan} />
            {tallies.length > 0 && <Tallies tallies={tallies} chosen={group} onChoose={setGroup} />}
            {!hasWork && <Notice title="Nothing to do">This plan would touch no key.</Notice>}
            {hasWork && plan.kind === 'expiration' && <NewExpiry plan={plan} />}
            <PlanWarnings plan={plan} />
            {quotaWarning && <Notice tone="warning">{quotaWarning}</Notice>}
            {plan.invalid.length > 0 && <InvalidRows rows={plan.invalid} />}
            <RunChoices review={review} plan={plan} />
            {hasWork && <CostForecast plan={plan} />}
            {hasWork && <BranchTotals plan={plan} chosen={branch} onChoose={setBranch} />}
          </>
        }
        renderRow={(row) =>
          row.skip ? (
            <KeyLine name={row.name} mark={OUTCOMES.skipped} detail={row.skip} />
          ) : (
            <KeyLine
              name={row.name}
              mark={OPERATIONS[row.op]}
              detail={detailOf(row)}
              losses={dropsOf(row)}
            />
          )
        }
      />
    </Screen>
  );
}
