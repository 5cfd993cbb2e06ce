export { compareKeys } from './compare-keys';
export type { KeyEntry, KeyPage, ListPage } from './key-entry';
export { sameRecord, type KeyRecord, type KeyWrite } from './key-record';
export * from './limits';
export {
  inScope,
  scopeLabel,
  scopePrefixLength,
  segmentLabel,
  splitKey,
  type KeyScope,
  type NameScope,
} from './key-scope';
export { listScope } from './list-scope';
export { EXPIRY_RANGES, type ExpiryRange } from './expiry-ranges';
export { compileKeyQuery, type KeyMatcher, type KeyQuery, type NameSyntax } from './key-query';
export { PAGE_SIZE } from './pager';
export { scopePath, type TreeRow } from './key-tree';
export { createListing, MANY_KEYS, MANY_LIST_CALLS, type Listing } from './listing';
export { rowReader, type LoadedKeys } from './loaded-keys';
export { namespaceInsights, type NamespaceInsights } from './namespace-insights';
export { searchKeys, type SearchHit, type SearchStep } from './search-keys';
export { searchValues, type ValueQuery } from './search-values';
export { metadataProblem } from './metadata-problem';
