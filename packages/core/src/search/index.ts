export { EXPIRY_RANGES, type ExpiryRange } from './expiry-ranges';
export { compileKeyQuery, type KeyQuery, type NameSyntax } from './key-query';
export { namespaceInsights, type NamespaceInsights } from './namespace-insights';
export { searchKeys, type SearchHit, type SearchStep } from './search-keys';
export { searchValues } from './search-values';
