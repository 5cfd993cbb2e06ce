import { rowReader, scopePath, type KeyEntry, type NameScope, type TreeRow } from '@cloud-kv/core';
import { useCallback, useMemo } from 'react';
import { openKey } from '../../navigation';
import { treeSelection } from '../../state/key-selection';
import { List, Stack, Text } from '../../ui';
import { BranchRow } from './branch-row';
import { KeyRow } from './key-row';
import { showBranch } from './show-branch';
import { useRowLimit } from './use-row-limit';
import type { ScopeKeys } from './use-scope-keys';
import { useServerNow } from './use-server-now';

type Props = {
  namespaceId: string;
  scope: NameScope;
  loaded: ScopeKeys;
  selectedKey?: string;
  /** Set while many keys are being selected. */
  checked?: ReadonlyMap<string, KeyEntry>;
};

const rowKey = (row: TreeRow) =>
  row.kind === 'leaf' ? `key ${row.entry.name}` : `branch ${row.segment}`;
const rowKind = (row: TreeRow) => row.kind;

export function TreeList({ namespaceId, scope, loaded, selectedKey, checked }: Props) {
  const { keys, complete } = loaded;
  const now = useServerNow();
  const { list, limit, showMore } = useRowLimit<TreeRow>(scope);
  const readRows = useMemo(() => rowReader(keys.rows(scope)), [keys, scope]);
  const rows = useMemo(() => readRows(limit), [readRows, limit]);
  const openChild = useCallback(
    (segment: string) => showBranch(namespaceId, [...scopePath(scope), segment]),
    [namespaceId, scope],
  );
  const dimmed = scopePath(scope).reduce((length, segment) => length + segment.length + 1, 0);

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.kind === 'branch') {
      return (
        <BranchRow
          segment={row.segment}
          count={row.count}
          complete={complete || keys.isComplete(scope, row.segment)}
          onOpen={openChild}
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
        checked={checked?.has(row.entry.name)}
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
      onRefresh={loaded.refresh}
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
