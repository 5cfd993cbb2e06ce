// What `List` puts around each of its rows.

import { useFlashListContext } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row's size is reported late, and FlashList throws if the list has since lost that row. */
export function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext()!;
  return (
    <View {...props} onLayout={(event) => list.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}

/**
 * A change to a row is drawn in slices. A cell that is given another row draws it at once. Until
 * then the row keeps its old handlers, so none may build the next state from the one it was drawn with.
 */
export function LateRow({ id, children }: { id: unknown; children: ReactNode }) {
  const list = useFlashListContext()!;
  const latest = useMemo(() => ({ id, children }), [id, children]);
  const earlier = useDeferredValue(latest);
  const shown = earlier.id === id ? earlier : latest;

  // FlashList measured this row before it changed.
  const measured = useRef(shown);
  useLayoutEffect(() => {
    if (measured.current !== shown && measured.current.id === shown.id) list.layout();
    measured.current = shown;
  }, [list, shown]);
  return shown.children;
}
