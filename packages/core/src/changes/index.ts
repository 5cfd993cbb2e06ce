export type { Outcome, OutcomeCounts } from './executor/ledger';
export { HAS_GROWN } from './executor/namespace-executor';
export { startRun, type Run, type RunOptions, type RunProgress } from './executor/run';
export { findRows } from './find-rows';
export { MAX_JOURNAL_WEIGHT, type Journal, type JournalEntry } from './journal';
export {
  changesOf,
  dropsOf,
  isCarriedOut,
  plannedResult,
  snapshotOf,
  type KeyChange,
  type KeySnapshot,
} from './operation';
export {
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
} from './plan';
export type { Selection } from './planners/find-keys';
export { planCopy, planRename } from './planners/plan-copy';
export { isJustRead, planFlip, planSetFlag, type Flip } from './planners/plan-flip';
export {
  findNamedKeys,
  mirrorProblem,
  planDeleteNamed,
  planMirror,
} from './planners/plan-from-names';
export { planImport } from './planners/plan-import';
export {
  planDelete,
  planKeyCopy,
  planWrite,
  settleConflict,
  type KeyEdit,
} from './planners/plan-key';
export {
  planCreateNamespace,
  planDeleteNamespace,
  planRenameNamespace,
} from './planners/plan-namespace';
export { editProblem, planRewrite } from './planners/plan-rewrite';
export { planBackup, planDeleteKeys, planExpiration, planExport } from './planners/plan-selection';
export { changesIn, combineEdits, joinPlans, planAfresh, shareAKey } from './planners/plan-staged';
export { planAgain, planUndo, planUndoRun } from './planners/plan-undo';
export { openPreview, type Preview, type PreviewRow } from './preview';
export type { PreviewTally } from './preview-tally';
export { GROUPS, type Group } from './reviewed-rows';
export { priceOf, tallyPlan, timeProblem } from './tally';
export { narrowed, valueLine, type ValueLine } from './value-line';
