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
