export { EXPIRY_RANGES, type ExpiryRange } from './expiry-ranges';
export { MANY_NAMESPACES, namesMeantBy, startKeySearch, type KeySearch } from './find-key';
export { compileKeyQuery, type KeyMatcher, type KeyQuery, type NameSyntax } from './key-query';
export { namespaceInsights, type NamespaceInsights } from './namespace-insights';
export { searchKeys, type SearchHit } from './search-keys';
export { startValueSearch, type KeyGroup, type ValueSearch } from './search-values';
