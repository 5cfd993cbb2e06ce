import {
  Button,
  formatCount,
  formatQuantity,
  Inline,
  Notice,
  Spinner,
  Stack,
  Text,
} from '../../ui';
import { ListingWarnings } from '../keys';
import { countKeys, type Progress } from './run-search';
import type { SearchSources } from './use-search-sources';

type Props = { loaded: SearchSources; progress?: Progress; noun: 'key' | 'value' };

/** How much was searched, and how much could not be. No result is shown without it. */
export function SearchCoverage({ loaded, progress, noun }: Props) {
  const { sources, incomplete, loadingAll, failure } = loaded;
  const loadedCount = countKeys(sources);
  const where = sources.length > 1 ? ` in ${formatQuantity(sources.length, 'namespace')}` : '';
  const more =
    sources.length > 1 ? `, more available in ${formatCount(incomplete)}` : ', more available';

  return (
    <>
      {failure && incomplete > 0 && <Notice tone="danger">{failure}</Notice>}
      {incomplete > 0 && <ListingWarnings loaded={loadedCount} listCalls={loaded.listCalls} />}
      <Inline>
        {(loadingAll || loaded.opening || progress?.running) && <Spinner />}
        <Stack grow gap="none" role="status" aria-busy={loadingAll || progress?.running}>
          {progress && (
            <Text variant="label" tabular>
              {describe(progress, noun)}
            </Text>
          )}
          <Text variant="caption" color="muted" tabular>
            {incomplete > 0
              ? `${formatCount(loadedCount)} loaded${where}${more}`
              : `All ${formatCount(loadedCount)} loaded${where}`}
          </Text>
        </Stack>
        {loadingAll ? (
          <Button
            label="Cancel"
            accessibilityLabel="Cancel Load All"
            compact
            onPress={loaded.stopLoadAll}
          />
        ) : (
          incomplete > 0 &&
          !loaded.opening && (
            <Button label="Load All" compact disabled={!loaded.online} onPress={loaded.loadAll} />
          )
        )}
      </Inline>
    </>
  );
}

function describe({ results: { found, searched, unread }, total }: Progress, noun: string): string {
  const read = searched - unread;
  const extent =
    read < total
      ? `${formatCount(read)} of ${formatQuantity(total, noun)}`
      : formatQuantity(total, noun);
  const failures = unread > 0 ? `; ${formatCount(unread)} could not be read` : '';
  return `${formatQuantity(countKeys(found), 'match', 'matches')} in ${extent}${failures}`;
}
