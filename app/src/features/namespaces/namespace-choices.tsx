import type { Namespace } from '@cloud-kv/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useMarks } from '../../state/namespace-marks';
import { useSession } from '../../state/session';
import { EmptyState, List, SearchField, Section, space, Stack } from '../../ui';
import { directoryRows } from './directory-rows';
import { NamespaceRow } from './namespace-row';

export type NamespaceLimits = {
  /** Offers only those that can be written to. */
  writable?: boolean;
  excludeId?: string;
};

type Props = NamespaceLimits & { selectedId?: string; onChoose: (namespace: Namespace) => void };

/** The namespaces of every account, to choose one from. It needs a parent with a height. */
export function NamespaceChoices({ writable, excludeId, selectedId, onChoose }: Props) {
  const [filter, setFilter] = useState('');
  const marks = useMarks();
  const offered = useSession().accounts.flatMap((account) => {
    const namespaces = (account.namespaces ?? []).filter(
      (it) => it.id !== excludeId && !(writable && marks(it).locked),
    );
    const usable = account.access === 'write' || (account.access === 'read' && !writable);
    return usable && namespaces.length > 0 ? { ...account, namespaces } : [];
  });

  return (
    <>
      <Stack padded style={{ paddingTop: space.md, paddingBottom: 0 }}>
        <SearchField
          label="Find a namespace"
          icon={ListFilter}
          value={filter}
          onChangeText={setFilter}
        />
      </Stack>
      <List
        subject={filter}
        data={directoryRows(offered, { filter, marks }).filter(
          ({ kind }) => kind === 'account' || kind === 'namespace',
        )}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'namespace' ? (
            <NamespaceRow
              namespace={item.namespace}
              stem={item.stem}
              selected={item.namespace.id === selectedId}
              onPress={() => onChoose(item.namespace)}
            />
          ) : (
            <Section title={item.account.name} />
          )
        }
        ListEmptyComponent={
          offered.length > 0 ? (
            <EmptyState icon={SearchX} title="No namespace matches" />
          ) : (
            <EmptyState
              icon={SearchX}
              title={writable ? 'No other namespace that you can write to' : 'No other namespace'}
              message="Create one, or add a sign-in that reaches one."
            />
          )
        }
      />
    </>
  );
}
