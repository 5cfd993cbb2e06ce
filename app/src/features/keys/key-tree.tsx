import { scopePath, type NameScope, type Namespace } from '@cloud-kv/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { openBesideTree, openKey } from '../../navigation';
import { treeSelection } from '../../state/key-selection';
import { listingOf } from '../../state/listings';
import { useCanWrite, useNamespace, useOnAccessBack } from '../../state/session';
import { clearTreeFilter, setTreeFilter, useTreeFilter } from '../../state/tree-filter';
import { Badge, Button, Screen, SearchField, visibleText } from '../../ui';
import { useAccessNotice } from '../sign-in';
import { Breadcrumb } from './breadcrumb';
import { LoadControls } from './load-controls';
import { NamespaceGone } from './namespace-gone';
import { NoKeys } from './no-keys';
import { SelectionBar } from './selection-bar';
import { showBranch } from './show-branch';
import { TreeActions } from './tree-actions';
import { TreeList } from './tree-list';
import { useScopeKeys } from './use-scope-keys';

type Level = {
  segments: string[];
  /** The key that is open in the next pane. */ selectedKey?: string;
};

export function KeyTree({ namespaceId, ...level }: Level & { namespaceId: string }) {
  const namespace = useNamespace(namespaceId);
  return namespace ? <TreeLevel namespace={namespace} {...level} /> : <NamespaceGone />;
}

function TreeLevel({ namespace, segments, selectedKey }: Level & { namespace: Namespace }) {
  const namespaceId = namespace.id;
  const place = { namespaceId, segments };
  const filter = useTreeFilter(place);
  const scope = useMemo<NameScope>(
    () => (filter === '' ? { kind: 'branch', segments } : { kind: 'prefix', prefix: filter }),
    [filter, segments],
  );
  const listing = listingOf(namespace);
  const loaded = useScopeKeys(namespace, scope);
  const canWrite = useCanWrite(namespace);
  const accessNotice = useAccessNotice(namespace.account, 'read');
  useOnAccessBack(namespace.account.id, () => loaded.error && loaded.loadNext());
  const { selected } = useSnapshot(treeSelection.state);
  const checked = selected?.namespaceId === namespaceId ? selected.keys : undefined;
  const path = scopePath(scope);
  const branchPrefix = loaded.keys.prefixOf(segments);
  const insideBranch = branchPrefix + filter;

  async function openExactKey() {
    if (filter === '') return;
    // A failure shows where the rows would be, since the same request is made for them.
    if (!loaded.keys.find(filter)) await listing.open(scope).catch(() => {});
    if (listing.state.keys.find(filter)) openKey(namespaceId, filter);
  }

  return (
    <Screen
      title={namespace.title}
      storedTitle
      subtitle={namespace.account.name}
      actions={<TreeActions namespace={namespace} scope={scope} loaded={loaded} />}
      pinned={
        <>
          <SearchField
            label="Filter by prefix"
            icon={ListFilter}
            value={filter}
            onChangeText={(text) => setTreeFilter(place, text)}
            onSubmit={() => void openExactKey()}
          />
          {path.length > 0 && (
            <Breadcrumb
              path={path}
              onOpen={(target) => {
                clearTreeFilter(place);
                showBranch(namespaceId, target);
              }}
            />
          )}
        </>
      }
      body="fill"
      footer={
        checked ? (
          <SelectionBar
            namespace={namespace}
            keys={checked}
            onSelectAll={() => treeSelection.add(namespaceId, loaded.keys.entries(scope))}
            onDone={treeSelection.end}
          />
        ) : (
          (accessNotice ?? (
            <LoadControls loaded={loaded}>
              {canWrite ? (
                <Button
                  label="+ Key"
                  variant="primary"
                  compact
                  disabled={!loaded.online}
                  onPress={() =>
                    openBesideTree('KeyEditor', { namespaceId, prefix: filter || branchPrefix })
                  }
                />
              ) : (
                <Badge label="Read-only" />
              )}
            </LoadControls>
          ))
        )
      }
    >
      {loaded.count === 0 ? (
        <NoKeys
          namespaceId={namespaceId}
          scope={scope}
          loaded={loaded}
          canWrite={canWrite}
          otherPrefix={
            filter.startsWith(branchPrefix)
              ? undefined
              : {
                  label: `Try ${visibleText(insideBranch)}`,
                  onPress: () => setTreeFilter(place, insideBranch),
                }
          }
        />
      ) : (
        <TreeList
          namespaceId={namespaceId}
          scope={scope}
          loaded={loaded}
          selectedKey={selectedKey}
          checked={checked}
        />
      )}
    </Screen>
  );
}
