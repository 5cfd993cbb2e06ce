import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';

type Props<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
  /** Called on pull-to-refresh. The spinner shows until it settles. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
};

// Rows that arrive above the first one must come into view, not push the list down.
const stayAtOffset = { disabled: true };
// By default the first screenful grows two rows at a time, with a layout pass for each step.
const wholeScreenful = { initialDrawBatchSize: 48 };

/** A virtualised list. It needs a parent with a height, such as a `Screen` with `body="fill"`. */
export function List<Item>({ onRefresh, ...props }: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The phones' default. The browser's is twice that, and every extra row delays the first paint.
      drawDistance={250}
      maintainVisibleContentPosition={stayAtOffset}
      overrideProps={wholeScreenful}
      refreshing={refreshing}
      onRefresh={onRefresh && (() => void refresh())}
      {...props}
    />
  );
}
