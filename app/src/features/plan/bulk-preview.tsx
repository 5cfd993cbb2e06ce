import {
  dropsOf,
  GROUPS,
  plannedResult,
  type Group,
  type Preview,
  type PreviewTally,
} from '@cloud-kv/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { useResultGuard } from '../../navigation';
import { Screen, Stack } from '../../ui';
import { GROUP_MARKS } from './marks';
import { PlanPlace } from './plan-place';
import { titleOf } from './plan-words';
import { PreviewFooter } from './preview-footer';
import { PreviewNotices } from './preview-notices';
import { PreviewOptions } from './preview-options';
import { PreviewRow, RowDiffSheet } from './preview-row';
import { BranchTicks, TickAll } from './preview-ticks';
import { RowList, type RowTest } from './row-list';
import { Tallies, type Tally } from './tallies';
import { usePreviewState, type PreviewProps } from './use-preview-state';

/** The rows that lose metadata or an expiration can be listed by themselves too. */
type Filter = Group | 'drops';

const DROP_READING = {
  title: 'End this preview?',
  message: 'The values that it has read would have to be read again.',
};

function talliesOf(tally: PreviewTally | null): Tally<Filter>[] {
  if (!tally) return [];
  const dropped = [...tally.drops.values()].reduce((sum, count) => sum + count, 0);
  const tallies: Tally<Filter>[] = [
    ...GROUPS.map((id) => ({ id, count: tally.groups[id].all, ...GROUP_MARKS[id] })),
    { id: 'drops', count: dropped, label: 'Drops', icon: TriangleAlert, tone: 'danger' },
  ];
  return tallies.filter(({ count }) => count > 0);
}

function sectionsOf(
  preview: Preview,
  tally: PreviewTally | null,
  filter: Filter | null,
): RowTest[] {
  if (!tally) return [];
  if (filter === 'drops') {
    const losesSomething: RowTest = (row) => {
      const { operation, isOptional } = preview.row(row);
      return isOptional && dropsOf(operation.expects, plannedResult(operation)).length > 0;
    };
    return [losesSomething];
  }
  const groups = filter ? [filter] : GROUPS.filter((group) => tally.groups[group].all > 0);
  return groups.map((group) => (row) => tally.groupAt(row) === group);
}

/** What a bulk run will do to every key, as a diff from which any part can be left out. */
export function BulkPreview({ review, preview, onClose }: PreviewProps & { onClose: () => void }) {
  const { plan } = preview;
  const { tally, isCostly } = usePreviewState(preview);
  const [picked, setFilter] = useState<Filter | null>(null);
  const [opened, setOpened] = useState<number | null>(null);
  useResultGuard(isCostly, DROP_READING);

  const tallies = talliesOf(tally);
  // The first values to arrive change every row in sight.
  const isUnread = plan.size > 0 && preview.row(0).group === 'unread';
  // A reading or a choice can empty a group, which takes its filter away too.
  const filter = tallies.find(({ id }) => id === picked)?.id ?? null;
  const sections = useMemo(() => sectionsOf(preview, tally, filter), [preview, tally, filter]);

  return (
    <Screen
      title={titleOf(plan)}
      subtitle={review.options.subtitle}
      body="fill"
      footer={<PreviewFooter review={review} preview={preview} onClose={onClose} />}
    >
      <RowList
        plan={plan}
        sections={sections}
        view={isUnread ? 'names' : 'changes'}
        header={
          <>
            <PlanPlace plan={plan} />
            <Tallies tallies={tallies} chosen={filter} onChoose={setFilter} />
            <PreviewNotices preview={preview} />
            <Stack gap="none">
              <PreviewOptions review={review} preview={preview} />
              <BranchTicks preview={preview} />
            </Stack>
          </>
        }
        renderForAll={(isListed) => <TickAll preview={preview} isListed={isListed} />}
        renderRow={(row) => <PreviewRow preview={preview} row={row} onOpen={setOpened} />}
      />
      {opened !== null && (
        <RowDiffSheet preview={preview} row={opened} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
