import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { remembered } from '../../state/remembered';
import { useLayout } from '../../ui';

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
