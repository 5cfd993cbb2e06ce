import type { KeyGroup } from '@cloud-kv/core';

/** How far a search of either kind is. */
export type Progress = {
  found: readonly KeyGroup[];
  searched: number;
  /** Of those `searched`, the keys whose value could not be read. */
  unread: number;
  /** Every key that should be searched, also those loaded since the search began. */
  total: number;
  running: boolean;
};

export const countKeys = (groups: readonly KeyGroup[]) =>
  groups.reduce((count, { keys }) => count + keys.length, 0);
