// All of core that the code editor's page gets. On a phone that page is a bundle of its own, and
// Metro leaves out nothing that an index names, so the main entry would bring the network with it.

export { escapePattern, formatCount } from './model/text';
export { systemClock } from './time/clock';
export { atOnce, createYielder, finishUnlessStopped, type Lazy } from './time/slicing';
export type { TextChange } from './values/editing/text-draft';
export { describeJsonProblem, findJsonProblem, type JsonProblem } from './values/json/json-problem';
export { tokenSpan } from './values/json/json-rows';
export {
  containerEnd,
  isCloser,
  isOpener,
  outsideStrings,
  skipSpace,
  tokenEnd,
} from './values/json/tokens';
export { RIGHT_TO_LEFT, symbolFor, UNSEEN } from './values/rows';
