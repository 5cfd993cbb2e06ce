import type { Comparison, Verdict } from '@cloud-kv/core';
import { useState, type ReactElement } from 'react';
import { Badge, formatCount, Icon, List, Row, StoredText, Text, visibleText } from '../../ui';
import { findingRows, VERDICTS, type FindingRow, type Shown } from './finding-rows';
import { useComparisonState } from './use-comparison';

/** Few enough that every group's heading is a short scroll away. */
const FIRST_ROWS = 25;
const MORE_ROWS = 1000;

const SHOWN_AT_FIRST: Shown = {
  different: FIRST_ROWS,
  onlyInSource: FIRST_ROWS,
  onlyInTarget: FIRST_ROWS,
  unknown: FIRST_ROWS,
  same: 0,
};

type Props = { comparison: Comparison; header: ReactElement; onOpen: (name: string) => void };

export function FindingsList({ comparison, header, onOpen }: Props) {
  const { counts } = useComparisonState(comparison);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const show = (verdict: Verdict, count: number) => setShown({ ...shown, [verdict]: count });

  function renderRow(row: FindingRow) {
    const { verdict } = row;
    const { title, icon, tone } = VERDICTS[verdict];
    const isOpen = shown[verdict] > 0;
    switch (row.kind) {
      case 'group':
        return (
          <Row
            label={`${title}, ${formatCount(row.count)}`}
            title={<Text variant="heading">{title}</Text>}
            trailing={<Badge label={formatCount(row.count)} tone={tone} />}
            expanded={isOpen}
            onPress={() => show(verdict, isOpen ? 0 : FIRST_ROWS)}
          />
        );
      case 'key':
        return (
          <Row
            label={`${visibleText(row.name)}, ${row.note ?? title}`}
            leading={<Icon icon={icon} color={tone} size={16} />}
            title={<StoredText text={row.name} />}
            subtitle={row.note}
            onPress={verdict === 'unknown' ? undefined : () => onOpen(row.name)}
          />
        );
      case 'more':
        return (
          <Row
            title={`Show ${formatCount(Math.min(row.hidden, MORE_ROWS))} more`}
            tone="accent"
            onPress={() => show(verdict, shown[verdict] + MORE_ROWS)}
          />
        );
    }
  }

  return (
    <List
      data={counts ? findingRows(comparison, counts, shown) : []}
      ListHeaderComponent={header}
      keyExtractor={(row) =>
        row.kind === 'key' ? `key ${row.name}` : `${row.kind} ${row.verdict}`
      }
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}
