export { createComparison, isIdentical, type Comparison } from './comparison';
export type { Aspect, Findings, NamespacePair, Verdict } from './findings';
