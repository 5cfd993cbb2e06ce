import type { KeyGroup, KeyQuery, NameSyntax } from '@cloud-kv/core';

/** What narrows the keys before a name or value is looked at. None of it reads a value. */
export type Filters = { prefix: string; metadata: string; expiry: KeyQuery['expiry'] };

export type Criteria = Filters & {
  text: string;
  target: 'names' | 'values';
  syntax: NameSyntax;
  ignoreCase: boolean;
  everywhere: boolean;
};

export const NO_FILTERS: Filters = { prefix: '', metadata: '', expiry: null };

export const countFilters = ({ prefix, metadata, expiry }: Filters) =>
  [prefix, metadata, expiry].filter(Boolean).length;

export const isSameSearch = (a: Criteria, b: Criteria) =>
  (Object.keys(a) as (keyof Criteria)[]).every((part) => a[part] === b[part]);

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
