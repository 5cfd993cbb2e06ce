export type { BindingsCheck, CheckProgress } from './check-bindings';
export {
  accountCost,
  monthlyCost,
  quotaLeft,
  totalSize,
  usageByNamespace,
  type CostLine,
  type MonthlyCost,
  type NamespaceUsage,
  type QuotaLine,
} from './costs';
export {
  HISTORY_DAYS,
  type AccountFigures,
  type NamespaceFigures,
  type Size,
  type UsageDay,
} from './figures';
export type { Fetched } from './usage';
