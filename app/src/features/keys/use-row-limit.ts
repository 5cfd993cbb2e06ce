import { useState } from 'react';

const ROWS_A_STEP = 200;

/** How many rows a list is given. It grows as the user scrolls, and starts over for a new `list`. */
export function useRowLimit(list: unknown): [limit: number, showMore: () => void] {
  const [grown, setGrown] = useState({ list, limit: ROWS_A_STEP });
  const limit = grown.list === list ? grown.limit : ROWS_A_STEP;
  const step = Math.max(ROWS_A_STEP, Math.min(limit, 10 * ROWS_A_STEP));
  return [limit, () => setGrown({ list, limit: limit + step })];
}
