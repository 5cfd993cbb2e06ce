export {
  concatBytes,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
  hasLoneSurrogate,
  utf8Length,
} from './bytes';
export { decodersFor, decodeValue, type Decoded } from './decoders/decode-value';
export type { Decoder } from './decoders/decoder';
export { inspectValue, isImage, isJson, type InspectedValue, type ValueType } from './detect-type';
export type { DiffRow } from './diff/diff-rows';
export { diffValues, type ValueDifference } from './diff/diff-values';
export { fromEditable, toEditable } from './editable-text';
export { hexRows } from './hex-rows';
export { draftToken, fieldDraft, replaceField } from './json/edit-field';
export { formatJson } from './json/format-json';
export { jsonPath, type JsonField } from './json/json-field';
export { jsonRows } from './json/json-rows';
export { jsonSpans } from './json/json-spans';
export { findNodes, treeNodes, type TreeNode } from './json/json-tree';
export type { Lazy, Row, Span, SpanKind } from './row';
export { BYTE_ORDER_MARK, toStoredValue, valueBytes, type StoredValue } from './stored-value';
export { findInParts, splitIntoParts, type PartPlace } from './text-parts';
export { textRows } from './text-rows';
export { hasUnixTimes, withDates } from './unix-times';
