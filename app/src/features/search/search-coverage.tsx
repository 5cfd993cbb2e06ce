import { useWindowDimensions } from 'react-native';
import { currentSession, useSession } from '../../state/session';
import {
  Button,
  formatCount,
  formatQuantity,
  Inline,
  Notice,
  shortened,
  Spinner,
  Stack,
  Text,
  visibleText,
} from '../../ui';
import { Age } from '../freshness';
import { ListingWarnings, RefreshListing } from '../keys';
import { countKeys, type Progress } from './criteria';
import type { SearchSources } from './use-search-sources';

type Props = {
  loaded: SearchSources;
  /** `startedAt` is set for a search of values, which is as old as its reading. */
  progress?: Progress & { startedAt?: number };
  onRefresh: () => void;
};

const MAX_NAMED = 3;

function named(names: string[]): string {
  const first = names.slice(0, MAX_NAMED).map((name) => shortened(visibleText(name), 32));
  const others = names.length - first.length;
  return first.join(', ') + (others > 0 ? ` and ${formatCount(others)} more` : '');
}

const titlesOf = (items: { title: string }[]) => named(items.map(({ title }) => title));

/** The accounts and namespaces that the search could not take in, each with the reason. */
function LeftOut({ loaded }: { loaded: SearchSources }) {
  const { namespaces, unloaded, unpaid, online } = loaded;
  const { refreshing } = useSession();
  const isWide = namespaces.length > 1;
  // Being offline has its own banner, and the listing is tried again when that ends.
  const failures = loaded.failures.filter(({ error }) => error.kind !== 'offline');
  const failed = failures.flatMap(({ namespace }) => namespace ?? []);
  // A refresh of them all does not pay for these again, so they are older than the rest.
  const paid = namespaces.flatMap(({ title, instant }, at) => {
    const { listedAt } = loaded.listings[at]!;
    return instant && listedAt !== null ? { title, listedAt } : [];
  });
  const retry = { label: 'Try again', onPress: () => void currentSession().refresh() };

  return (
    <>
      {unloaded.length > 0 && (
        <Notice
          tone="warning"
          title={`Not loaded: ${named(unloaded.map(({ name }) => name))}`}
          action={online && !refreshing ? retry : undefined}
        >
          {`The search leaves out what could not be loaded. ${(online && unloaded[0]!.problem) || ''}`}
        </Notice>
      )}
      {failures[0] && (
        <Notice
          tone="danger"
          title={isWide && failed[0] ? `Not listed: ${titlesOf(failed)}` : undefined}
          action={
            loaded.listedAt === null && unpaid.length === 0
              ? { label: 'Try again', onPress: loaded.open }
              : undefined
          }
        >
          {failures[0].error.message}
        </Notice>
      )}
      {isWide && unpaid.length > 0 && (
        <Text variant="caption" color="muted">
          {`Not searched: ${titlesOf(unpaid)}. Listing an instant namespace costs money, so open it first.`}
        </Text>
      )}
      {isWide && paid.length > 0 && (
        <Age
          verb={`Instant: ${titlesOf(paid)}, listed`}
          at={Math.min(...paid.map(({ listedAt }) => listedAt))}
        />
      )}
    </>
  );
}

/** How much was searched, how old that is, and what was left out. No result is shown without it. */
export function SearchCoverage({ loaded, progress, onRefresh }: Props) {
  const { sources, incomplete, loadingAll, listedAt, unpaid } = loaded;
  const { fontScale } = useWindowDimensions();
  const loadedCount = countKeys(sources);
  const isWide = sources.length > 1;
  const where = isWide ? ` in ${formatQuantity(sources.length - unpaid.length, 'namespace')}` : '';
  const more = isWide ? `, more available in ${formatCount(incomplete)}` : ', more available';
  const readAt = progress?.startedAt;
  const isReading = readAt !== undefined && progress?.running;

  return (
    <>
      <LeftOut loaded={loaded} />
      {incomplete > 0 && <ListingWarnings loaded={loadedCount} listCalls={loaded.listCalls} />}
      <Inline wrap style={{ justifyContent: 'flex-end' }}>
        {(loadingAll || loaded.opening || progress?.running) && <Spinner />}
        {/* With large text, the buttons go below rather than squeeze the words. */}
        <Stack grow gap="none" style={{ minWidth: 130 * fontScale }}>
          <Stack gap="none" role="status" aria-busy={loadingAll || progress?.running}>
            {progress && (
              <Text variant="label" tabular>
                {describe(progress, readAt === undefined ? 'key' : 'value')}
              </Text>
            )}
            <Text variant="caption" color="muted" tabular>
              {`${loaded.isWhole ? 'All ' : ''}${formatCount(loadedCount)} loaded${where}${incomplete > 0 ? more : ''}`}
            </Text>
          </Stack>
          {readAt !== undefined ? (
            <Age verb="Read" at={readAt} />
          ) : (
            listedAt !== null && <Age verb="Listed" at={listedAt} />
          )}
        </Stack>
        {!isReading && (
          <RefreshListing loading={loaded} label="Refresh results" onPress={onRefresh} />
        )}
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

function describe({ found, searched, unread, total }: Progress, noun: string): string {
  const read = searched - unread;
  const extent =
    read < total
      ? `${formatCount(read)} of ${formatQuantity(total, noun)}`
      : formatQuantity(total, noun);
  const failures = unread > 0 ? `; ${formatCount(unread)} could not be read` : '';
  return `${formatQuantity(countKeys(found), 'match', 'matches')} in ${extent}${failures}`;
}
