export {
  concatBytes,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
  hasLoneSurrogate,
  utf8Length,
} from './bytes';
export { compareKeys } from './compare-keys';
export { expiryProblem, hasExpired, type Expiry } from './expiry';
export { fitName, type NameForks } from './fit-name';
export type { KeyEntry } from './key-entry';
export type { KeyRecord } from './key-record';
export {
  branchId,
  isBelow,
  isWholeNamespace,
  scopeLabel,
  segmentLabel,
  splitKey,
  WHOLE_NAMESPACE,
  type KeyScope,
  type NameScope,
} from './key-scope';
export { isKind, KvError, toKvError } from './kv-error';
export {
  keyNameProblem,
  MAX_METADATA_BYTES,
  MAX_VALUE_BYTES,
  PAGE_SIZE,
  valueSizeProblem,
} from './limits';
export { ENVIRONMENTS, guessEnvironment, type Environment } from './name-hints';
export { JURISDICTIONS, namespaceTitleProblem, type Account, type Namespace } from './namespace';
export { isKeyName, isSamePlace, placeId, type Branch, type KeyName, type Place } from './place';
export { BYTE_ORDER_MARK, toStoredValue, valueBytes, type StoredValue } from './stored-value';
export { hasEveryWord, sharedStem } from './title-words';
export { matches, wasRead, type Version } from './version';
