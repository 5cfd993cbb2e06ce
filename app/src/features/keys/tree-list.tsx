import { branchId, isBelow, rowReader, scopePath, type TreeRow } from '@cloud-kv/core';
import { useCallback, useMemo } from 'react';
import { openKey } from '../../navigation';
import { treeSelection, type Selected } from '../../state/key-selection';
import { List, Stack, Text } from '../../ui';
import { useServerNow } from '../freshness';
import { BranchRow } from './branch-row';
import { KeyRow } from './key-row';
import { showBranch } from './show-branch';
import type { ScopeKeys } from './use-loading';
import { useRowLimit } from './use-row-limit';

type Props = {
  loaded: ScopeKeys;
  selectedKey?: string;
  /** Set while many keys are being selected. */
  selected?: Selected;
};

const rowKey = (row: TreeRow) =>
  row.kind === 'leaf' ? `key ${row.entry.name}` : `branch ${row.segment}`;
const rowKind = (row: TreeRow) => row.kind;

export function TreeList({ loaded, selectedKey, selected }: Props) {
  const { namespace, scope, keys, complete } = loaded;
  const namespaceId = namespace.id;
  const path = useMemo(() => scopePath(scope), [scope]);
  const now = useServerNow();
  const { list, limit, showMore } = useRowLimit<TreeRow>(scope);
  const readRows = useMemo(() => rowReader(keys.rows(scope)), [keys, scope]);
  const rows = useMemo(() => readRows(limit), [readRows, limit]);
  const openChild = useCallback(
    (segment: string) => showBranch(namespaceId, [...path, segment]),
    [namespaceId, path],
  );
  const toggleChild = useCallback(
    (segment: string) => treeSelection.toggleBranch(namespaceId, [...path, segment]),
    [namespaceId, path],
  );
  const isLevelSelected = selected !== undefined && isBelow(selected.branches, [...path, '']);
  const dimmed = path.reduce((length, segment) => length + segment.length + 1, 0);

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.kind === 'branch') {
      const segments = [...path, row.segment];
      return (
        <BranchRow
          segment={row.segment}
          count={row.count}
          complete={complete || keys.isComplete(scope, row.segment)}
          deleted={keys.countDeleted({ kind: 'branch', segments })}
          checked={isLevelSelected || selected?.branches.has(branchId(segments))}
          locked={isLevelSelected}
          onOpen={openChild}
          onToggle={toggleChild}
        />
      );
    }
    return (
      <KeyRow
        namespaceId={namespaceId}
        entry={row.entry}
        dimmed={dimmed}
        now={now}
        selected={row.entry.name === selectedKey}
        checked={isLevelSelected || selected?.keys.has(row.entry.name)}
        disabled={isLevelSelected}
        selection={treeSelection}
        onOpen={openKey}
      />
    );
  }

  return (
    <List
      ref={list}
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
  );
}
