export { compareKeys } from './compare-keys';
export type { KeyEntry, KeyPage, ListPage } from './key-entry';
export { sameRecord, type KeyRecord, type KeyWrite } from './key-record';
export * from './limits';
