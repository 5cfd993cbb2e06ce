export { askForName } from './ask-for-name';
export { DOLLARS_EACH, forecastReading, OPERATIONS, type Forecast } from './forecast';
export { scopePath, type Chain, type TreeRow } from './key-tree';
export { listKeys } from './list-keys';
export { listScope } from './list-scope';
export { createListing, MANY_KEYS, MANY_LIST_CALLS, type Listing } from './listing';
export { rowReader, type LoadedKeys } from './loaded-keys';
export {
  PREVIEW_LIMIT_BYTES,
  type Doubt,
  type LoadedKey,
  type OpenKey,
  type OpenKeyState,
} from './open-key';
export { FAST_READER_LOSS, readersFor, readKey, type Reader } from './reader';
export type { RowValue } from './row-value';
export { ROW_READS_UNASKED, skipOf } from './row-values';
export type { Kv } from './store';
