export type { KeyPair } from './compare-sides';
export { comparisonPhase, isIdentical, startComparison, type Comparison } from './comparison';
export { VERDICTS, type Finding, type NamespacePair, type Verdict } from './findings';
