import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useMemo, useState } from 'react';
import { useSnapshot } from 'valtio';
import type { ScreenProps } from '../../navigation';
import { searchSelection } from '../../state/key-selection';
import { useNamespace, useSession } from '../../state/session';
import { ErrorState, IconButton, Screen } from '../../ui';
import { namespaceLabel, SelectionBar } from '../keys';
import { countFilters, NO_FILTERS, type Criteria } from './criteria';
import { HitList } from './hit-list';
import { NoHits } from './no-hits';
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

  return (
    <Screen
      title="Search"
      subtitle={everywhere || !home ? 'All namespaces' : namespaceLabel(home)}
      actions={
        <IconButton
          label="Select results"
          icon={ListChecks}
          disabled={found.length === 0 || selected !== null}
          onPress={() => searchSelection.add(found[0]!.namespace.id)}
        />
      }
      pinned={<SearchControls criteria={criteria} hasHome={Boolean(home)} onChange={change} />}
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
      {names.problem ? (
        <ErrorState title="Check the pattern" message={names.problem} />
      ) : target === 'values' && !progress ? (
        <ValueCost count={candidates} reader={values.reader} incomplete={loaded.incomplete > 0} />
      ) : found.length > 0 ? (
        <HitList found={found} criteria={criteria} />
      ) : (
        <NoHits
          progress={progress}
          loaded={loaded}
          onWiden={everywhere ? undefined : () => change({ everywhere: true })}
        />
      )}
    </Screen>
  );
}
