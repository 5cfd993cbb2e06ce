export type { KeyPair } from './compare-sides';
export { comparisonPhase, isIdentical, startComparison, type Comparison } from './comparison';
export { isFile, VERDICTS, type Finding, type Sides, type Verdict } from './findings';
export {
  countTicked,
  FIRST_TICKS,
  isSyncGroup,
  isTicked,
  tickGroup,
  tickKey,
  type SyncTicks,
} from './sync-ticks';
export {
  startWatch,
  WATCH_EVERY_MS,
  WATCH_FOR_MS,
  type Watch,
  type WatchedChange,
} from './watch-key';
