// All of core that the app and the benchmarks use. `npm test` fails on a name that nothing imports.

export { HAS_GROWN } from './changes/executor/namespace-executor';
export type { Outcome, OutcomeCounts } from './changes/executor/outcomes';
export { startRun, type Run, type RunOptions, type RunProgress } from './changes/executor/run';
export { findRows } from './changes/find-rows';
export { MAX_JOURNAL_WEIGHT, type Journal, type JournalEntry } from './changes/journal';
export {
  changesOf,
  dropsOf,
  isCarriedOut,
  plannedResult,
  snapshotOf,
  type KeyChange,
  type KeySnapshot,
} from './changes/operation';
export {
  accountIdsOf,
  isKeyPlan,
  rewrites,
  type InvalidRow,
  type KeyPlan,
  type NamespacePlan,
  type OnProgress,
  type Operation,
  type Plan,
  type PlanKind,
  type PlanningProgress,
  type Rewrite,
} from './changes/plan';
export type { Selection } from './changes/planners/find-keys';
export { planCopy, planRename } from './changes/planners/plan-copy';
export { isJustRead, planFlip, planSetFlag, type Flip } from './changes/planners/plan-flip';
export {
  findNamedKeys,
  mirrorProblem,
  planDeleteNamed,
  planMirror,
} from './changes/planners/plan-from-names';
export { planImport } from './changes/planners/plan-import';
export {
  planDelete,
  planKeyCopy,
  planWrite,
  settleConflict,
  type KeyEdit,
} from './changes/planners/plan-key';
export {
  planCreateNamespace,
  planDeleteNamespace,
  planRenameNamespace,
} from './changes/planners/plan-namespace';
export {
  editProblem,
  planBackup,
  planDeleteKeys,
  planExpiration,
  planExport,
  planRewrite,
} from './changes/planners/plan-selection';
export {
  changesIn,
  combineEdits,
  joinPlans,
  planAfresh,
  shareAKey,
} from './changes/planners/plan-staged';
export { planAgain, planHeldBack, planUndo, planUndoRun } from './changes/planners/plan-undo';
export { openPreview, type Preview, type PreviewRow } from './changes/preview';
export { GROUPS, type Group, type PreviewTally } from './changes/reviewed-rows';
export { priceOf, tallyPlan, timeProblem } from './changes/tally';
export { narrowed, valueLine, type ValueLine } from './changes/value-line';
export { withOptions, type Api } from './cloudflare/api';
export { createConnection } from './cloudflare/connection';
export type { Binding } from './cloudflare/deployments';
export { EXTRAS, type Extra } from './cloudflare/extras';
export {
  linkPath,
  MANAGE_GRANTS_URL,
  MANAGE_TOKENS_URL,
  readLink,
  tokenFormUrl,
  wranglerCommand,
} from './cloudflare/links';
export { oauthScopes, type AuthorisationCode } from './cloudflare/oauth';
export { fitsInPath } from './cloudflare/paths';
export type { KeyPair } from './compare/compare-sides';
export {
  comparisonPhase,
  isIdentical,
  startComparison,
  type Comparison,
} from './compare/comparison';
export { isFile, VERDICTS, type Finding, type Sides, type Verdict } from './compare/findings';
export {
  countTicked,
  FIRST_TICKS,
  isSyncGroup,
  isTicked,
  tickGroup,
  tickKey,
  type SyncTicks,
} from './compare/sync';
export {
  startWatch,
  WATCH_EVERY_MS,
  WATCH_FOR_MS,
  type Watch,
  type WatchedChange,
} from './compare/watch-key';
export {
  BulkFileError,
  type BulkFile,
  type BulkRow,
  type Column,
  type ColumnRole,
  type FileChoices,
} from './files/bulk-file';
export {
  createBulkFileWriter,
  EXPORT_FORMATS,
  type BulkFileWriter,
  type ExportFormat,
  type FileSink,
} from './files/bulk-file-writer';
export { assignRole, isField } from './files/columns';
export { needsChoices, outlineFile, type FileOutline } from './files/outline-file';
export { pastedRows } from './files/pasted-rows';
export { readBulkFile } from './files/read-bulk-file';
export { readKeyNames } from './files/read-key-names';
export { createHistory } from './history/history';
export { planRestore, versionsOf, type KeptEntry, type KeyVersion } from './history/key-versions';
export { countEntries, HISTORY_LIMITS, type KeptChange } from './history/storage';
export { isAtWork, startJob, type Job, type JobState, type JobStatus } from './jobs/job';
export { startLoadAll, type LoadAllProgress } from './jobs/load-all';
export { licenceCode, LicenceError } from './licence/licence';
export { createLicensing } from './licence/licensing';
export {
  concatBytes,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
  hasLoneSurrogate,
  utf8Length,
} from './model/bytes';
export { fitName, type NameForks } from './model/fit-name';
export { compareKeys, type KeyEntry } from './model/key-entry';
export {
  BYTE_ORDER_MARK,
  toStoredValue,
  valueBytes,
  type KeyRecord,
  type StoredValue,
} from './model/key-record';
export {
  branchId,
  isBelow,
  isKeyName,
  isSamePlace,
  isWholeNamespace,
  placeId,
  scopeLabel,
  segmentLabel,
  splitKey,
  WHOLE_NAMESPACE,
  type Branch,
  type KeyName,
  type KeyScope,
  type NameScope,
  type Place,
} from './model/key-scope';
export { isKind, KvError, toKvError } from './model/kv-error';
export {
  expiryProblem,
  hasExpired,
  keyNameProblem,
  MAX_METADATA_BYTES,
  MAX_VALUE_BYTES,
  PAGE_SIZE,
  valueSizeProblem,
  type Expiry,
} from './model/limits';
export { ENVIRONMENTS, guessEnvironment, type Environment } from './model/name-hints';
export {
  JURISDICTIONS,
  namespaceTitleProblem,
  type Account,
  type Namespace,
} from './model/namespace';
export { hasEveryWord, sharedStem } from './model/title-words';
export { matches, wasRead, type Version } from './model/version';
export { MANY_NAMESPACES, namesMeantBy, startKeySearch, type KeySearch } from './search/find-key';
export { namespaceInsights, type NamespaceInsights } from './search/namespace-insights';
export {
  compileKeyQuery,
  EXPIRY_RANGES,
  searchKeys,
  type ExpiryRange,
  type KeyMatcher,
  type KeyQuery,
  type NameSyntax,
  type SearchHit,
} from './search/search-keys';
export { startValueSearch, type KeyGroup, type ValueSearch } from './search/search-values';
export {
  createCredentialStore,
  credentialSchema,
  eraseCredentials,
  type Secrets,
} from './session/credential-store';
export type { GoneAccounts } from './session/departures';
export type { Need, Shortcut } from './session/identity';
export type { AccountOverview, IdentityOverview, Obstacle } from './session/overview';
export type { Access } from './session/routes';
export { createSession, type Session } from './session/session';
export { askForName } from './store/check-pending';
export { DOLLARS_EACH, forecastReading, OPERATIONS, type Forecast } from './store/forecast';
export { rowReader, type LoadedKeys } from './store/key-loader';
export { scopePath, type Chain, type TreeRow } from './store/key-tree';
export { listKeys } from './store/list-keys';
export { listScope } from './store/list-scope';
export { createListing, MANY_KEYS, MANY_LIST_CALLS, type Listing } from './store/listing';
export {
  PREVIEW_LIMIT_BYTES,
  type Doubt,
  type LoadedKey,
  type OpenKey,
  type OpenKeyState,
} from './store/open-key';
export { FAST_READER_LOSS, readersFor, readKey, type Reader } from './store/reader';
export { ROW_READS_UNASKED, skipOf, type RowValue } from './store/row-values';
export type { Kv } from './store/store';
export { sleep, systemClock, type Clock } from './time/clock';
export { atOnce, createYielder, finish, finishUnlessStopped, type Lazy } from './time/slicing';
export type { BindingsCheck, CheckProgress } from './usage/check-bindings';
export {
  accountCost,
  monthlyCost,
  quotaLeft,
  totalSize,
  usageByNamespace,
  type CostLine,
  type MonthlyCost,
  type NamespaceUsage,
  type QuotaLine,
} from './usage/costs';
export {
  HISTORY_DAYS,
  type AccountFigures,
  type NamespaceFigures,
  type Size,
  type UsageDay,
} from './usage/figures';
export type { Fetched } from './usage/usage';
export {
  decodersFor,
  decodeValue,
  editableEncoding,
  type Decoded,
} from './values/decoders/decode-value';
export type { Decoder } from './values/decoders/decoder';
export {
  imageType,
  inspectStored,
  inspectValue,
  isImage,
  isJson,
  type InspectedValue,
  type ValueType,
} from './values/detect-type';
export type { DiffRow } from './values/diff/diff-rows';
export {
  diffValues,
  type DecodedDifference,
  type ValueDifference,
} from './values/diff/diff-values';
export { fromEditable, toEditable } from './values/editing/editable-text';
export {
  openForEditing,
  saveEdited,
  startsAsContainer,
  type EditableValue,
} from './values/editing/editable-value';
export { createTextDraft, type TextDraft } from './values/editing/text-draft';
export { readFlag, type Flag } from './values/flag';
export { glanceAt, type Glance } from './values/glance';
export { imageSize, isTooLargeToDecode } from './values/image-size';
export { plainName } from './values/json/container';
export {
  fieldInput,
  inputToken,
  NOT_ONE_VALUE,
  type FieldEdit,
  type FieldInput,
} from './values/json/edit-field';
export { formatJson, minifyJson } from './values/json/format-json';
export {
  markOf,
  startDraft,
  withEdit,
  withoutLastEdit,
  type FieldMark,
  type JsonDraft,
} from './values/json/json-draft';
export { isInside, type FieldPlace } from './values/json/json-field';
export { describeJsonProblem, findJsonProblem } from './values/json/json-problem';
export { jsonRows, jsonSpans } from './values/json/json-rows';
export { compactJson } from './values/json/json-text';
export {
  containerAt,
  findNodes,
  rootPlace,
  treeNodes,
  type TreeNode,
} from './values/json/json-tree';
export type { Clash, Side } from './values/merge/clash';
export type { Picks } from './values/merge/merge-records';
export {
  metadataColumns,
  metadataFields,
  metadataProblem,
  metadataRest,
  type MetadataColumns,
} from './values/metadata';
export {
  hasUnixTimes,
  hexRows,
  RIGHT_TO_LEFT,
  textRows,
  withDates,
  type Row,
  type Span,
  type SpanKind,
} from './values/rows';
export {
  accountTag,
  createVault,
  type Cipher,
  type VaultDevice,
  type VaultProblem,
} from './vault/vault';
