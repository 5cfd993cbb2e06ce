export { compareKeys } from './compare-keys';
export { EXPIRY_RANGES, type ExpiryRange } from './expiry-ranges';
export type { KeyEntry } from './key-entry';
export { compileKeyQuery, type KeyQuery, type NameSyntax } from './key-query';
export type { KeyRecord } from './key-record';
export {
  isWholeNamespace,
  scopeLabel,
  segmentLabel,
  type KeyScope,
  type NameScope,
} from './key-scope';
export { scopePath, type TreeRow } from './key-tree';
export { keyNameProblem, MAX_METADATA_BYTES, MAX_VALUE_BYTES, valueSizeProblem } from './limits';
export { listScope } from './list-scope';
export { createListing, MANY_KEYS, MANY_LIST_CALLS, type Listing } from './listing';
export { rowReader, type LoadedKeys } from './loaded-keys';
export { metadataProblem } from './metadata-problem';
export { namespaceInsights, type NamespaceInsights } from './namespace-insights';
export { PAGE_SIZE } from './pager';
export { searchKeys, type SearchHit, type SearchStep } from './search-keys';
export { searchValues } from './search-values';
