import { useState } from 'react';

const FIRST_ROWS = 100;
const MAX_STEP = 1000;

/** How many rows a list is given. It grows as the user scrolls, until there is a new `subject`. */
export function useRowLimit(subject: unknown) {
  const [grown, setGrown] = useState({ subject, limit: FIRST_ROWS });
  const limit = grown.subject === subject ? grown.limit : FIRST_ROWS;

  return {
    limit,
    showMore: () => setGrown({ subject, limit: limit + Math.min(limit, MAX_STEP) }),
  };
}
