import type { ExpiryRange } from '@cloud-kv/core';

export const EXPIRY_LABELS: Record<ExpiryRange, string> = {
  hour: 'Within an hour',
  day: 'In 1 to 24 hours',
  week: 'In 1 to 7 days',
  later: 'After 7 days',
  never: 'Never',
};
