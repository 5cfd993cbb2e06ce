import type { ReactNode } from 'react';
import { Button, formatCount, Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { ListingWarnings } from './listing-warnings';
import type { ScopeKeys } from './use-scope-keys';

type Props = { loaded: ScopeKeys; /** Placed beside the count. */ children?: ReactNode };

/** How much is loaded, and the ways to load more. */
export function LoadControls({ loaded, children }: Props) {
  const { count, complete, busy, error, online, loadingAll } = loaded;
  const listed = count > 0 || complete;
  const hasMore = listed && !complete;
  // With nothing listed the error fills the screen, and being offline has its own banner.
  const failure = listed && error?.kind !== 'offline' ? error : undefined;

  return (
    <>
      {failure && <Notice tone="danger">{failure.message}</Notice>}
      {hasMore && <ListingWarnings loaded={count} listCalls={loaded.listCalls} />}
      <Inline>
        {loadingAll && <Spinner />}
        <Stack grow>
          <Text role="status" aria-busy={loadingAll} variant="caption" color="muted" tabular>
            {listed && `${formatCount(count)} loaded${complete ? '' : ', more available'}`}
          </Text>
        </Stack>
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
          <Inline>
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
