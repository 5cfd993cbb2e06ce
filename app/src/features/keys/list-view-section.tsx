import { ROW_READS_UNASKED } from '@cloud-kv/core';
import { useSnapshot } from 'valtio';
import { formatCount, Section, SwitchRow } from '../../ui';
import { chooseListView, listView } from './list-view';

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
