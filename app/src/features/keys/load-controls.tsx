import { MANY_KEYS, MANY_LIST_CALLS } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { Button, formatCount, Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { Age, RefreshButton } from '../freshness';
import { refreshLabel } from '../usage';
import type { Loading, ScopeKeys } from './use-loading';

/** The two buttons fill a phone or a pane, and do not stretch across a table. */
const BUTTONS_WIDTH = 430;

type Props = { loaded: ScopeKeys; /** Placed beside the count. */ children?: ReactNode };

type RefreshProps = { loading: Loading; label: string; onPress?: () => void };

/** Lists again in one tap. Where that costs money, the button is its price. */
export function RefreshListing({ loading, label, onPress }: RefreshProps) {
  const { namespaces, listedAt, busy, online, loadingAll } = loading;
  if (listedAt === null || loadingAll) return null;
  const button = { busy, disabled: !online, onPress: onPress ?? (() => void loading.refresh()) };
  const [only] = namespaces.length === 1 ? namespaces : [];
  if (!only?.instant) return <RefreshButton label={label} {...button} />;
  return <Button label={refreshLabel(only)} variant="plain" compact {...button} />;
}

/** How much is loaded, how old it is, and the ways to load more. */
export function LoadControls({ loaded, children }: Props) {
  const { count, complete, busy, error, online, loadingAll, listedAt } = loaded;
  const listed = count > 0 || complete;
  const hasMore = listed && !complete;
  // With nothing listed the error fills the screen, and being offline has its own banner.
  const failure =
    (listed || loaded.unpaid.length > 0) && error?.kind !== 'offline' ? error : undefined;

  return (
    <>
      {failure && <Notice tone="danger">{failure.message}</Notice>}
      {hasMore && <ListingWarnings loaded={count} listCalls={loaded.listCalls} />}
      <Inline>
        {loadingAll && <Spinner />}
        <Stack grow gap="none">
          <Text role="status" aria-busy={loadingAll} variant="caption" color="muted" tabular>
            {listed && `${formatCount(count)} loaded${complete ? '' : ', more available'}`}
          </Text>
          {listedAt !== null && <Age verb="Listed" at={listedAt} />}
        </Stack>
        <RefreshListing loading={loaded} label="Refresh keys" />
        {children}
      </Inline>
      {loadingAll ? (
        <Button
          label="Cancel"
          accessibilityLabel="Cancel Load All"
          compact
          onPress={loaded.stopLoadAll}
        />
      ) : (
        hasMore && (
          <Inline style={{ maxWidth: BUTTONS_WIDTH }}>
            <Button
              label="Load next 1,000"
              compact
              grow
              busy={busy}
              disabled={!online}
              onPress={loaded.loadNext}
            />
            <Button
              label="Load All"
              compact
              grow
              disabled={!online || busy}
              onPress={loaded.loadAll}
            />
          </Inline>
        )
      )}
    </>
  );
}

type ListingWarningsProps = { loaded: number; listCalls: number };

/** What loading more would cost, for as long as there is more to load. */
export function ListingWarnings({ loaded, listCalls }: ListingWarningsProps) {
  const manyKeys = loaded > MANY_KEYS;
  const manyCalls = listCalls > MANY_LIST_CALLS;
  if (!manyKeys && !manyCalls) return null;
  return (
    <Notice
      tone="warning"
      title={manyKeys ? `More than ${formatCount(MANY_KEYS)} keys` : undefined}
    >
      {manyKeys && 'Loading them all takes time and memory; a prefix is quicker. '}
      {manyCalls &&
        `${formatCount(listCalls)} list calls so far. The free plan allows 1,000 a day, shared with your Workers.`}
    </Notice>
  );
}
