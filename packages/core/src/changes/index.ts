export { dropsOf } from './define-plan';
export type {
  InvalidRow,
  KeyChange,
  KeySnapshot,
  OnProgress,
  Operation,
  Plan,
  PlanKind,
  PlanningProgress,
  PlanRow,
} from './plan';
export { planCopy } from './planners/plan-copy';
export { planDelete } from './planners/plan-delete';
export { planDeleteKeys } from './planners/plan-delete-keys';
export { planExpiration } from './planners/plan-expiration';
export { countAtRisk, planBackup, planExport } from './planners/plan-export';
export { planImport } from './planners/plan-import';
export { planKeyCopy } from './planners/plan-key-copy';
export {
  planCreateNamespace,
  planDeleteNamespace,
  planRenameNamespace,
} from './planners/plan-namespace';
export { planRename } from './planners/plan-rename';
export { planSync } from './planners/plan-sync';
export { planUndo } from './planners/plan-undo';
export { planWrite, type KeyEdit } from './planners/plan-write';
export type { Selection } from './planners/selection';
export type { Outcome, OutcomeCounts } from './runner/ledger';
export { startRun, type Run, type RunOptions, type RunProgress } from './runner/run';
export { branchTotals, findRows } from './survey-rows';
