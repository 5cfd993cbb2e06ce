import { isKind, ROW_READS_UNASKED, skipOf, type Namespace, type RowValue } from '@cloud-kv/core';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSnapshot } from 'valtio';
import { currentApi, useConnectionStatus, useOnAccessBack } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatCount,
  Inline,
  LockedContext,
  makeStyles,
  OnTopContext,
  space,
  Text,
} from '../../ui';
import { listView } from './list-view';

/** What a row is given to show beside its name. */
export type RowSight = {
  /** `expected` keeps the value's line free, so that rows hold still when it arrives. */
  value?: RowValue | 'expected';
  showsMetadata: boolean;
  isRevealed: boolean;
  onReveal: (name: string | null) => void;
};

/** Core waits for the scrolling to stop, and so must hear of every move. */
const AT_ONCE = { minimumViewTime: 0 };

const SKIPS = {
  large: 'Values here are too large to show in rows',
  binary: 'Values here are not text, so no more are read',
};

/**
 * Reads the values of a list's rows as they come to rest on screen. Give the list `listProps`, each
 * key's row its `sightOf`, and draw `status` below. `nameOf` gives `null` for a row without a value.
 */
export function useRowValues<Row>(
  namespace: Namespace,
  rows: readonly Row[],
  nameOf: (row: Row) => string | null,
  isWanted = true,
) {
  const styles = useStyles();
  const { store } = currentApi();
  const rowValues = store.rowValues(namespace);
  const state = useSnapshotInSlices(rowValues.state);
  const isPaused = useSnapshotInSlices(store.rowBudget).readsLeft <= 0;
  const isOn = useSnapshot(listView).values && isWanted;
  const { online, foreground } = useConnectionStatus();
  const [isOnTop, isLocked] = [useContext(OnTopContext), useContext(LockedContext)];
  const isInSight = isOnTop && foreground && !isLocked;
  const [revealed, setRevealed] = useState<string | null>(null);
  if (revealed !== null && !isInSight) setRevealed(null);

  // Not state, which would draw the list again for each row that scrolls past.
  const inView = useRef<number[]>([]);
  const hide = useRef<() => void>(null);
  const isReading = isOn && isInSight && online;

  function showRowsInView() {
    const names = inView.current.flatMap((at) => (rows[at] && nameOf(rows[at])) ?? []);
    hide.current?.();
    hide.current = isReading ? rowValues.show(names) : null;
  }
  const showAgain = useEffectEvent(showRowsInView);
  useEffect(() => showAgain(), [rowValues, rows, isReading]);
  useEffect(() => () => hide.current?.(), []);
  useOnAccessBack(namespace.account.id, () => state.failure && rowValues.goOn());

  function describeStop() {
    if (state.failure) {
      // The sign-in may well read keys one by one.
      const isRefused = isKind(state.failure, 'refused', 'no-route');
      const cause = isRefused ? 'Cloudflare refused the bulk read.' : state.failure.message;
      return { words: `Values were not read. ${cause}`, action: 'Read again' };
    }
    const names = rows.flatMap((row) => nameOf(row) ?? []);
    if (isPaused && names.length > 0) {
      const words = `Values paused after ${formatCount(ROW_READS_UNASKED)} reads`;
      return { words, action: 'Read more' };
    }
    const unread = names.find((name) => !state.values.has(name) && skipOf(state, name));
    return unread === undefined ? null : { words: SKIPS[skipOf(state, unread)!] };
  }
  const mayHaveStopped = state.failure || isPaused || state.allLarge || state.skipped.size > 0;
  const stop = isOn && mayHaveStopped && describeStop();

  return {
    listProps: {
      viewabilityConfig: AT_ONCE,
      onViewableItemsChanged({ viewableItems }: { viewableItems: { index: number | null }[] }) {
        inView.current = viewableItems.flatMap(({ index }) => index ?? []);
        showRowsInView();
      },
    },

    sightOf(name: string): RowSight {
      const isExpected = !state.failure && !isPaused && !skipOf(state, name);
      return {
        value: isOn ? (state.values.get(name) ?? (isExpected ? 'expected' : undefined)) : undefined,
        showsMetadata: isOn,
        isRevealed: name === revealed,
        onReveal: setRevealed,
      };
    },

    status: stop && (
      <Inline style={styles.status}>
        <Text variant="caption" color="muted" aria-live="polite" style={{ flex: 1 }}>
          {stop.words}
        </Text>
        {stop.action && (
          <Button
            label={stop.action}
            variant="plain"
            compact
            disabled={!online}
            onPress={rowValues.goOn}
          />
        )}
      </Inline>
    ),
  };
}

const useStyles = makeStyles((theme) => ({
  status: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: theme.raised },
}));
