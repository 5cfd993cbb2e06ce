import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { ScreenProps } from '../../navigation';
import { searchSelection } from '../../state/key-selection';
import { useNamespace, useSession } from '../../state/session';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  visibleText,
} from '../../ui';
import { SelectionBar } from '../keys';
import { countFilters, NO_FILTERS, type Criteria } from './criteria';
import { HitList } from './hit-list';
import { countKeys } from './run-search';
import { SearchControls } from './search-controls';
import { SearchCoverage } from './search-coverage';
import { useNameSearch } from './use-name-search';
import { useSearchSources } from './use-search-sources';
import { useValueSearch } from './use-value-search';
import { ValueCost } from './value-cost';
import { ValueSearchButtons } from './value-search-buttons';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>) {
  const home = useNamespace(params.namespaceId);
  const { accounts } = useSession();
  const [criteria, setCriteria] = useState<Criteria>({
    ...NO_FILTERS,
    expiry: params.expiry,
    text: '',
    target: 'names',
    syntax: 'substring',
    ignoreCase: false,
    everywhere: !home,
  });
  const { everywhere, target } = criteria;
  const change = (changed: Partial<Criteria>) => setCriteria({ ...criteria, ...changed });

  const namespaces = useMemo(
    () =>
      everywhere ? accounts.flatMap((account) => account.namespaces ?? []) : home ? [home] : [],
    [everywhere, accounts, home],
  );
  const loaded = useSearchSources(namespaces, criteria.prefix);
  const names = useNameSearch(loaded.sources, criteria);
  const values = useValueSearch(names.results.found, criteria);
  const asked = criteria.text !== '' || countFilters(criteria) > 0;
  const progress = target === 'values' ? values.run : asked && !names.problem ? names : undefined;
  const found = progress?.results.found.filter(({ keys }) => keys.length > 0) ?? [];
  const candidates = countKeys(names.results.found);

  const { selected } = useSnapshot(searchSelection.state);
  const selectedIn = useNamespace(selected?.namespaceId);
  useEffect(() => searchSelection.end, []);

  function body() {
    if (names.problem) return <ErrorState title="Check the pattern" message={names.problem} />;
    if (target === 'values' && !progress) {
      return (
        <ValueCost count={candidates} reader={values.reader} incomplete={loaded.incomplete > 0} />
      );
    }
    if (!progress) {
      return (
        <EmptyState
          icon={Search}
          title="Find keys by name"
          message="Names, metadata and expirations are searched on this device, at no cost in requests."
        />
      );
    }
    if (found.length > 0) return <HitList found={found} criteria={criteria} />;
    if (progress.running || loaded.opening) return <LoadingState label="Searching" />;
    const partial = loaded.incomplete > 0 || progress.results.searched < progress.total;
    return (
      <EmptyState
        icon={SearchX}
        title={partial ? 'No matches so far' : 'No matches'}
        message={partial ? 'Not every key has been searched.' : undefined}
      />
    );
  }

  return (
    <Screen
      title="Search"
      subtitle={everywhere || !home ? 'All namespaces' : visibleText(home.title)}
      actions={
        <>
          {home && (
            <Button
              label={everywhere ? 'This namespace' : 'All namespaces'}
              variant="plain"
              compact
              onPress={() => change({ everywhere: !everywhere })}
            />
          )}
          <IconButton
            label="Select results"
            icon={ListChecks}
            disabled={found.length === 0 || selected !== null}
            onPress={() => searchSelection.add(found[0]!.namespace.id)}
          />
        </>
      }
      pinned={<SearchControls criteria={criteria} onChange={change} />}
      body="fill"
      footer={
        selected && selectedIn ? (
          <SelectionBar
            namespace={selectedIn}
            keys={selected.keys}
            onSelectAll={() =>
              searchSelection.add(
                selectedIn.id,
                found.find(({ namespace }) => namespace.id === selectedIn.id)?.keys,
              )
            }
            onDone={searchSelection.end}
          />
        ) : (
          <>
            <SearchCoverage
              loaded={loaded}
              progress={progress}
              noun={target === 'names' ? 'key' : 'value'}
            />
            {target === 'values' && (
              <ValueSearchButtons
                search={values}
                count={candidates}
                ready={
                  criteria.text !== '' && candidates > 0 && !names.running && !loaded.loadingAll
                }
                online={loaded.online}
              />
            )}
          </>
        )
      }
    >
      {body()}
    </Screen>
  );
}
