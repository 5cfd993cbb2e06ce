export type { KeyPair } from './compare-sides';
export { comparisonPhase, isIdentical, startComparison, type Comparison } from './comparison';
export { VERDICTS, type Finding, type NamespacePair, type Verdict } from './findings';
export {
  countTicked,
  FIRST_TICKS,
  isSyncGroup,
  isTicked,
  tickGroup,
  tickKey,
  type SyncTicks,
} from './sync-ticks';
