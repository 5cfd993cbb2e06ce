import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { DirectoryRow } from './directory-rows';

/** A ref for the list, which goes back to its top whenever the filter changes. */
export function useTopOnChange<Row = DirectoryRow>(filter: string) {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return list;
}
