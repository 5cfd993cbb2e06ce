export { decodersFor, decodeValue, editableEncoding, type Decoded } from './decoders/decode-value';
export type { Decoder } from './decoders/decoder';
export {
  imageType,
  inspectValue,
  isImage,
  isJson,
  type InspectedValue,
  type ValueType,
} from './detect-type';
export type { DiffRow } from './diff/diff-rows';
export { diffValues, type DecodedDifference, type ValueDifference } from './diff/diff-values';
export {
  openForEditing,
  saveEdited,
  startsAsContainer,
  type EditableValue,
} from './editing/editable-value';
export { createTextDraft, type TextDraft } from './editing/text-draft';
export { fromEditable, toEditable } from './editable-text';
export { readFlag, type Flag } from './flag';
export { glanceAt, type Glance } from './glance';
export { hexRows } from './hex-rows';
export { imageSize, isTooLargeToDecode } from './image-size';
export { compactJson } from './json/compact-json';
export { plainName } from './json/container';
export {
  fieldInput,
  inputToken,
  NOT_ONE_VALUE,
  type FieldEdit,
  type FieldInput,
} from './json/edit-field';
export { formatJson, minifyJson } from './json/format-json';
export {
  markOf,
  startDraft,
  withEdit,
  withoutLastEdit,
  type FieldMark,
  type JsonDraft,
} from './json/json-draft';
export { isInside, type FieldPlace } from './json/json-field';
export { describeJsonProblem, findJsonProblem } from './json/json-problem';
export { jsonRows } from './json/json-rows';
export { jsonSpans } from './json/json-spans';
export { containerAt, findNodes, rootPlace, treeNodes, type TreeNode } from './json/json-tree';
export { metadataProblem } from './json/metadata-problem';
export type { Clash, Side } from './merge/clash';
export type { Picks } from './merge/merge-records';
export { RIGHT_TO_LEFT } from './reveal-span';
export { atOnce, type Lazy, type Row, type Span, type SpanKind } from './row';
export { textRows } from './text-rows';
export { hasUnixTimes, withDates } from './unix-times';
export {
  metadataColumns,
  metadataFields,
  metadataRest,
  type MetadataColumns,
} from './metadata-fields';
