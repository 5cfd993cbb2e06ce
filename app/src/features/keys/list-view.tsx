import { ROW_READS_UNASKED } from '@cloud-kv/core';
import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { remembered } from '../../state/remembered';
import { formatCount, Section, SwitchRow, useLayout } from '../../ui';

/** How lists of keys are drawn. `table` counts only on a wide window. */
export const listView = remembered(
  'list-view',
  z.object({ values: z.boolean(), table: z.boolean() }),
  { values: true, table: false },
);

export function chooseListView(choice: Partial<typeof listView>): void {
  Object.assign(listView, choice);
}

/** Whether the tree is a table, for as long as nothing is open beside it. */
export function useWantsTable(): boolean {
  const { table } = useSnapshot(listView);
  return useLayout() !== 'stack' && table;
}

const COST = `One read for each row on screen. It pauses after ${formatCount(ROW_READS_UNASKED)}; the free plan allows 100,000 a day.`;

/** For Settings. */
export function ListViewSection() {
  const { values } = useSnapshot(listView);
  return (
    <Section title="Lists of keys">
      <SwitchRow
        label="Values in rows"
        description={COST}
        value={values}
        onChange={(on) => chooseListView({ values: on })}
      />
    </Section>
  );
}
