export { createComparison, isIdentical, type Comparison } from './comparison';
export type { Findings, NamespacePair, Verdict } from './findings';
