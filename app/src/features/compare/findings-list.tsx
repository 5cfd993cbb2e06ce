import {
  countTicked,
  isSyncGroup,
  isTicked,
  tickGroup,
  tickKey,
  type Comparison,
  type Finding,
  type SyncTicks,
  type Verdict,
} from '@cloud-kv/core';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  formatCount,
  formatQuantity,
  Icon,
  List,
  Row,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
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
  written: FIRST_ROWS,
  same: 0,
};

type Props = {
  comparison: Comparison;
  header: ReactElement;
  /** `null` where the target cannot be written to. */
  ticks: SyncTicks | null;
  onTicks: (change: (last: SyncTicks) => SyncTicks) => void;
  onOpen: (finding: Finding) => void;
};

export function FindingsList({ comparison, header, ticks, onTicks, onOpen }: Props) {
  const { counts } = useComparisonState(comparison);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const show = (verdict: Verdict, count: number) =>
    setShown((last) => ({ ...last, [verdict]: count }));

  function groupTick(group: Verdict) {
    if (!ticks || !counts || !isSyncGroup(group)) return undefined;
    const [all, ticked] = [counts[group], countTicked(ticks, comparison, counts)[group]];
    const deleteAll = `Delete ${formatQuantity(all, 'key')} that only the target has`;
    return {
      label: group === 'onlyInTarget' ? deleteAll : VERDICTS[group].title,
      checked: ticked === all || (ticked > 0 && ('mixed' as const)),
      onChange: (checked: boolean) =>
        onTicks((last) => tickGroup(last, comparison, group, checked)),
    };
  }

  function keyTick(group: Verdict, name: string) {
    if (!ticks || !isSyncGroup(group)) return undefined;
    return {
      label: visibleText(name),
      checked: isTicked(ticks, comparison, name),
      onChange: (checked: boolean) => onTicks((last) => tickKey(last, group, name, checked)),
    };
  }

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
            subtitle={ticks && verdict === 'onlyInTarget' && 'A sync deletes those that you tick'}
            tick={groupTick(verdict)}
            trailing={<Badge label={formatCount(row.count)} tone={tone} />}
            expanded={isOpen}
            onPress={() => show(verdict, isOpen ? 0 : FIRST_ROWS)}
          />
        );
      case 'key':
        return (
          <Row
            label={`${visibleText(row.finding.name)}, ${row.note ?? title}`}
            leading={<Icon icon={icon} color={tone} size={16} />}
            title={<StoredText text={row.finding.name} />}
            subtitle={row.note}
            tick={keyTick(verdict, row.finding.name)}
            onPress={() => onOpen(row.finding)}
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
        row.kind === 'key' ? `key ${row.finding.name}` : `${row.kind} ${row.verdict}`
      }
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}
