import { branchId, isBelow, rowReader, scopePath, type TreeRow } from '@cloud-kv/core';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSnapshot } from 'valtio';
import { openBranch, openKey } from '../../navigation';
import { treeSelection, type Selected } from '../../state/key-selection';
import { List, Stack, Text, type ListHandle } from '../../ui';
import { useServerNow } from '../freshness';
import { BranchRow } from './branch-row';
import { NeighboursContext } from './fitted-name';
import { KeyRow } from './key-row';
import { chooseColumns, NARROWEST_TABLE, TableHeadings } from './key-table';
import { listView, useWantsTable } from './list-view';
import { useRowMenu } from './row-menu';
import type { ScopeKeys } from './use-loading';
import { useRowValues } from './use-row-values';

type Props = {
  loaded: ScopeKeys;
  selectedKey?: string;
  /** Set while many keys are being selected. */
  selected?: Selected;
};

/** The table's columns are chosen from the first rows, so that they hold still while it scrolls. */
const ROWS_SAMPLED = 100;

const rowKey = (row: TreeRow) =>
  row.kind === 'leaf' ? `key ${row.entry.name}` : `branch ${row.segment}`;
const rowKind = (row: TreeRow) => row.kind;
const nameOf = (row: TreeRow) => (row.kind === 'leaf' ? row.entry.name : null);

export function TreeList({ loaded, selectedKey, selected }: Props) {
  const { scope, keys, complete } = loaded;
  // Unlike `loaded.namespace`, it stays the same object when the session is refreshed.
  const namespace = loaded.namespaces[0]!;
  const namespaceId = namespace.id;
  const path = scopePath(scope);
  const now = useServerNow();
  const list = useRef<ListHandle>(null);
  const { limit, showMore } = useRowLimit(scope);
  const readRows = useMemo(() => rowReader(keys.rows(scope)), [keys, scope]);
  const rows = useMemo(() => readRows(limit), [readRows, limit]);
  const { listProps, sightOf, status } = useRowValues(namespace, rows, nameOf);
  const { openMenu, menu } = useRowMenu(treeSelection);
  const isLevelSelected = selected !== undefined && isBelow(selected.branches, [...path, '']);
  const stem = path.reduce((length, segment) => length + segment.length + 1, 0);

  const [width, setWidth] = useState(0);
  const isTable = useWantsTable() && width >= NARROWEST_TABLE;
  const hasValues = useSnapshot(listView).values;
  const columns = useMemo(() => {
    if (!isTable) return undefined;
    const entries = readRows(ROWS_SAMPLED).flatMap((row) => (row.kind === 'leaf' ? row.entry : []));
    return chooseColumns(entries, width, hasValues);
  }, [isTable, readRows, width, hasValues]);

  // A table makes way for the key that is opened from it. Its rows then change their heights.
  const lastOpened = useRef(selectedKey);
  const keepPlace = useEffectEvent(() => {
    const name = selectedKey ?? lastOpened.current;
    const index = name === undefined ? -1 : rows.findIndex((row) => nameOf(row) === name);
    if (index >= 0) list.current?.scrollToRow(index);
  });
  useEffect(() => void (lastOpened.current = selectedKey ?? lastOpened.current), [selectedKey]);
  useEffect(() => keepPlace(), [isTable]);

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.kind === 'branch') {
      const chain = keys.chainOf(scope, row.segment);
      const segments = [...path, ...chain.segments];
      const isCovered = selected !== undefined && isBelow(selected.branches, segments);
      return (
        <BranchRow
          {...{ stem, chain }}
          count={row.count}
          complete={complete || keys.isComplete(scope, row.segment)}
          deleted={keys.countDeleted({ kind: 'branch', segments })}
          checked={isCovered || selected?.branches.has(branchId(segments))}
          locked={isCovered}
          onOpen={() => openBranch(namespaceId, segments)}
          onToggle={() => treeSelection.toggleBranch(namespaceId, segments)}
          onMenu={(at) => openMenu({ namespace, segments }, at)}
        />
      );
    }
    return (
      <KeyRow
        {...{ namespace, stem, columns, now }}
        {...sightOf(row.entry.name)}
        entry={row.entry}
        selected={row.entry.name === selectedKey}
        checked={isLevelSelected || selected?.keys.has(row.entry.name)}
        disabled={isLevelSelected}
        selection={treeSelection}
        onOpen={openKey}
        onMenu={openMenu}
      />
    );
  }

  return (
    <Stack grow gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {columns && <TableHeadings columns={columns} />}
      <NeighboursContext value={keys}>
        <List
          {...listProps}
          ref={list}
          subject={scope}
          data={rows}
          renderItem={renderRow}
          keyExtractor={rowKey}
          getItemType={rowKind}
          onEndReached={rows.length === limit ? showMore : undefined}
          onEndReachedThreshold={3}
          // A pull names no price.
          onRefresh={namespace.instant ? undefined : loaded.refresh}
          ListFooterComponent={
            complete || rows.length === limit ? null : (
              <Stack padded>
                <Text variant="caption" color="muted" centered>
                  More branches and keys may follow
                </Text>
              </Stack>
            )
          }
        />
      </NeighboursContext>
      {status}
      {menu}
    </Stack>
  );
}

const FIRST_ROWS = 100;
const MAX_STEP = 1000;

/** How many rows a list is given. It grows as the user scrolls, until there is a new `subject`. */
export function useRowLimit(subject: unknown) {
  const [grown, setGrown] = useState({ subject, limit: FIRST_ROWS });
  const limit = grown.subject === subject ? grown.limit : FIRST_ROWS;

  return {
    limit,
    showMore: () => setGrown({ subject, limit: limit + Math.min(limit, MAX_STEP) }),
  };
}
