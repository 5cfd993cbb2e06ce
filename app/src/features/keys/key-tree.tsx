import { scopePath, type NameScope, type Namespace } from '@cloud-kv/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useSnapshot } from 'valtio';
import { openBesideTree, openBranch, openKey } from '../../navigation';
import { treeSelection } from '../../state/key-selection';
import { listingOf } from '../../state/listings';
import { useCanWrite } from '../../state/namespace-marks';
import { useNamespace } from '../../state/session';
import { clearTreeFilter, setTreeFilter, useTreeFilter } from '../../state/tree-filter';
import { Badge, Button, Screen, SearchField, visibleText } from '../../ui';
import { LabelledLine } from '../labels';
import { useAccessNotice } from '../sign-in';
import { Breadcrumb } from './breadcrumb';
import { LoadControls } from './load-controls';
import { NamespaceGone } from './namespace-gone';
import { NoKeys, StraySpace } from './no-keys';
import { SelectionBar } from './selection-bar';
import { TreeActions } from './tree-actions';
import { TreeList } from './tree-list';
import { askFor, useAskForName } from './use-ask-for-name';
import { useScopeKeys } from './use-loading';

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
  const scope: NameScope =
    filter === '' ? { kind: 'branch', segments } : { kind: 'prefix', prefix: filter };
  const loaded = useScopeKeys(namespace, scope);
  useAskForName(loaded, loaded.count === 0 && loaded.complete ? filter : null);
  const canWrite = useCanWrite(namespace);
  const accessNotice = useAccessNotice(namespace.account, 'read');
  const { selected: anywhere } = useSnapshot(treeSelection.state);
  const selected = anywhere?.namespaceId === namespaceId ? anywhere : undefined;
  const path = scopePath(scope);
  const branchPrefix = loaded.keys.prefixOf(segments);
  const insideBranch = branchPrefix + filter;

  async function openExactKey() {
    if (filter === '') return;
    // Reading a key costs next to nothing, so its name is enough where listing is billed.
    if (loaded.unpaid.length > 0) return openKey(namespaceId, filter);
    const listing = listingOf(namespace);
    const isFound = () => listing.state.keys.find(filter) !== null;
    // A failure shows where the rows would be, since the same request is made for them.
    if (!isFound()) await listing.open(scope).catch(() => {});
    await askFor([namespace], filter);
    if (isFound()) openKey(namespaceId, filter);
  }

  function selectAll() {
    const rows = [...loaded.keys.rows(scope)];
    treeSelection.add(
      namespaceId,
      rows.flatMap((row) => (row.kind === 'leaf' ? row.entry : [])),
      rows.flatMap((row) =>
        row.kind === 'branch'
          ? [[...path, ...loaded.keys.chainOf(scope, row.segment).segments]]
          : [],
      ),
    );
  }

  return (
    <Screen
      title={namespace.title}
      storedTitle
      subtitle={<LabelledLine namespace={namespace} words={namespace.account.name} />}
      actions={
        <TreeActions namespace={namespace} segments={segments} scope={scope} loaded={loaded} />
      }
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
                openBranch(namespaceId, target);
              }}
            />
          )}
        </>
      }
      body="fill"
      wideFooter
      footer={
        selected ? (
          <SelectionBar
            namespace={namespace}
            selected={selected}
            leftOut={!loaded.complete && 'the rows that are not loaded'}
            onSelectAll={selectAll}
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
      {loaded.count === 0 && (
        <StraySpace text={filter} onChange={(text) => setTreeFilter(place, text)} />
      )}
      {loaded.count === 0 ? (
        <NoKeys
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
        <TreeList loaded={loaded} selectedKey={selectedKey} selected={selected} />
      )}
    </Screen>
  );
}
