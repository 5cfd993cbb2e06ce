export { OPERATIONS } from './marks';
export { describeEntry, describeScope } from './plan-words';
export { PlanReviewScreen } from './plan-review-screen';
export { RunBar } from './run-bar';
export { reviewUndo, useReview } from './use-review';
