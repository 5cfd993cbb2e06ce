import type { KeyGroup } from '@cloud-kv/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { searchSelection } from '../../state/key-selection';
import { useNamespace } from '../../state/session';
import { ErrorState, IconButton, Screen, shortened, visibleText } from '../../ui';
import { askFor, StraySpace, useAskForName } from '../keys';
import { namespaceLabel } from '../labels';
import { AskToList } from '../usage';
import { countFilters, countKeys, isSameSearch, NO_FILTERS, type Criteria } from './criteria';
import { HitList } from './hit-list';
import { NoHits } from './no-hits';
import { ReplaceHits } from './replace-hits';
import { SearchControls } from './search-controls';
import { SearchCoverage } from './search-coverage';
import { useNameSearch } from './use-name-search';
import { useSearchSources } from './use-search-sources';
import { useSelectionBar } from './use-selection-bar';
import { useValueSearch } from './use-value-search';
import { ValueCost } from './value-cost';
import { ValueSearchButtons } from './value-search-buttons';

const NONE: readonly KeyGroup[] = [];

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>) {
  const home = useNamespace(params.namespaceId);
  const [criteria, setCriteria] = useState<Criteria>({
    ...NO_FILTERS,
    expiry: params.expiry ?? null,
    text: '',
    target: 'names',
    syntax: 'substring',
    ignoreCase: false,
    everywhere: !home,
  });
  const { everywhere, target, text } = criteria;
  function change(changed: Partial<Criteria>) {
    setCriteria((last) => {
      const next = { ...last, ...changed };
      return isSameSearch(last, next) ? last : next;
    });
  }

  const loaded = useSearchSources(home, criteria);
  const names = useNameSearch(loaded.sources, criteria);
  const values = useValueSearch(names.found, criteria);
  const asked = text !== '' || countFilters(criteria) > 0;
  const progress = target === 'values' ? values.run : asked && !names.problem ? names : undefined;
  const found = progress?.found ?? NONE;
  const candidates = countKeys(names.found);
  const isWhole =
    loaded.isWhole && !!progress && progress.searched - progress.unread === progress.total;
  const [toPayFor] = loaded.namespaces.length === 1 && !loaded.busy ? loaded.unpaid : [];

  const mayBeName = target === 'names' && criteria.syntax === 'substring';
  useAskForName(loaded, mayBeName && found.length === 0 ? text : null);
  const selectionBar = useSelectionBar({
    found,
    isWhole,
    isSettling: progress === names && names.running,
  });

  /** Values are read again only once their cost has been shown. */
  function refresh() {
    if (values.run) values.putAside();
    void loaded.refresh();
  }

  const { setAside } = values;
  const backToResults = setAside && {
    label: `Back to the results for ${shortened(visibleText(setAside.text), 24)}`,
    onPress() {
      setCriteria(setAside);
      values.putAside(false);
    },
  };

  return (
    <Screen
      title="Search"
      subtitle={everywhere || !home ? 'All namespaces' : namespaceLabel(home)}
      actions={
        <IconButton
          label="Select results"
          icon={ListChecks}
          disabled={found.length === 0 || selectionBar !== null}
          onPress={() => searchSelection.add(found[0]!.namespace.id)}
        />
      }
      pinned={
        <SearchControls
          criteria={criteria}
          hasHome={Boolean(home)}
          onChange={change}
          onSubmit={(typed) => void (mayBeName && askFor(loaded.namespaces, typed))}
        />
      }
      body="fill"
      footer={
        selectionBar ?? (
          <>
            <SearchCoverage loaded={loaded} progress={progress} onRefresh={refresh} />
            {target === 'values' && found.length > 0 && !values.run?.running && (
              <ReplaceHits found={found} criteria={criteria} online={loaded.online} />
            )}
            {target === 'values' && (
              <ValueSearchButtons
                search={values}
                count={candidates}
                ready={
                  text !== '' &&
                  candidates > 0 &&
                  !names.running &&
                  !loaded.opening &&
                  !loaded.loadingAll
                }
                online={loaded.online}
              />
            )}
          </>
        )
      }
    >
      {found.length === 0 && (
        <StraySpace text={text} onChange={(trimmed) => change({ text: trimmed })} />
      )}
      {toPayFor ? (
        <AskToList namespace={toPayFor} onAgree={loaded.loadNext} />
      ) : names.problem ? (
        <ErrorState title="Check the pattern" message={names.problem} />
      ) : target === 'values' && !progress ? (
        <ValueCost
          count={candidates}
          reader={values.reader}
          incomplete={loaded.incomplete > 0}
          back={backToResults}
        />
      ) : found.length > 0 ? (
        <HitList found={found} criteria={criteria} />
      ) : (
        <NoHits
          progress={progress}
          opening={loaded.opening}
          isWhole={isWhole}
          onWiden={everywhere ? undefined : () => change({ everywhere: true })}
        />
      )}
    </Screen>
  );
}
