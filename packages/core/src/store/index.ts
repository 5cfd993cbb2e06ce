export { forecastReading } from './forecast';
export { scopePath, type TreeRow } from './key-tree';
export { listKeys } from './list-keys';
export { listScope } from './list-scope';
export { createListing, MANY_KEYS, MANY_LIST_CALLS, type Listing } from './listing';
export { rowReader, type LoadedKeys } from './loaded-keys';
export { readKey, viewKey, type KeyView } from './read-key';
export { readRecords } from './read-records';
export { FAST_READER_LOSS, type Reader } from './reader';
