export { ChangeDetails } from './change-card';
export { ChangeLine, describeLine, lineOf } from './change-line';
export { markOf } from './marks';
export { PlanReviewScreen } from './plan-review-screen';
export {
  describeEntry,
  describeRewrite,
  describeScope,
  describeUndoGap,
  formatPrice,
} from './plan-words';
export { RunBar } from './run-bar';
export { StagedBar } from './staging';
export { reviewFlip, reviewUndo, showPlanReview, useReview } from './use-review';
