import { rowReader, scopePath, type KeyEntry, type NameScope, type TreeRow } from '@cloud-kv/core';
import { useMemo } from 'react';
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
  const now = useServerNow(15_000);
  const [limit, showMore] = useRowLimit(scope);
  const readRows = useMemo(() => rowReader(keys.rows(scope)), [keys, scope]);
  const rows = useMemo(() => readRows(limit), [readRows, limit]);
  const path = scopePath(scope);
  const dimmed = path.reduce((length, segment) => length + segment.length + 1, 0);

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.kind === 'branch') {
      return (
        <BranchRow
          segment={row.segment}
          count={row.count}
          complete={complete || keys.isComplete(scope, row.segment)}
          onPress={() => showBranch(namespaceId, [...path, row.segment])}
        />
      );
    }
    const { entry } = row;
    const toggle = () => treeSelection.toggle(namespaceId, entry);
    return (
      <KeyRow
        entry={entry}
        dimmed={dimmed}
        now={now}
        selected={entry.name === selectedKey}
        checked={checked?.has(entry.name)}
        onPress={checked ? toggle : () => openKey(namespaceId, entry.name)}
        onLongPress={toggle}
      />
    );
  }

  return (
    <List
      key={JSON.stringify(scope)}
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
