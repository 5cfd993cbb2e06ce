import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

const FIRST_ROWS = 100;
const MAX_STEP = 1000;

/**
 * How many rows a list is given, which grows as the user scrolls. A new `subject` starts again at
 * the top of the same list, since mounting another for each typed letter is several times slower.
 */
export function useRowLimit<Row>(subject: unknown) {
  const list = useRef<FlashListRef<Row>>(null);
  const [grown, setGrown] = useState({ subject, limit: FIRST_ROWS });
  const limit = grown.subject === subject ? grown.limit : FIRST_ROWS;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return {
    list,
    limit,
    showMore: () => setGrown({ subject, limit: limit + Math.min(limit, MAX_STEP) }),
  };
}
