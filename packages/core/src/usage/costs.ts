// What the figures come to in dollars, and against the free plan's day.

import type { Namespace } from '../model/namespace';
import { DOLLARS_EACH, FREE_PER_DAY, OPERATIONS, type Operations } from '../store/forecast';
import {
  NO_TOTALS,
  startOfDay,
  sumOperations,
  type AccountFigures,
  type Size,
  type Totals,
} from './figures';

const BILLED = [...OPERATIONS, 'bytes'] as const;
type Amounts = Record<(typeof BILLED)[number], number>;

/** Bytes are priced by the month. */
const PRICES: Record<'classic' | 'instant', Amounts> = {
  classic: { ...DOLLARS_EACH.classic, bytes: 0.5 / 1e9 },
  instant: { ...DOLLARS_EACH.instant, bytes: 100 / 1e6 },
};
/** Each month, for the whole account. Instant namespaces have no share in it. */
const PAID_PLAN_INCLUDES: Amounts = {
  reads: 10e6,
  writes: 1e6,
  deletes: 1e6,
  lists: 1e6,
  bytes: 1e9,
};
/** Refused calls may be counted too, so only use far past the free quota tells of a paid plan. */
const PAID_ABOVE_QUOTAS = 2;

export type CostLine = {
  what: keyof Amounts;
  amount: number;
  dollarsEach: number;
  dollars: number;
};
/** At list prices: the operations of the last 31 days, and a month of storing the latest size. */
export type MonthlyCost = { lines: CostLine[]; dollars: number };

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

export function monthlyCost(totals: Totals, { instant }: Pick<Namespace, 'instant'>): MonthlyCost {
  const lines = BILLED.map((what) => {
    const amount = what === 'bytes' ? (totals.size?.bytes ?? 0) : totals[what];
    const dollarsEach = PRICES[instant ? 'instant' : 'classic'][what];
    return { what, amount, dollarsEach, dollars: amount * dollarsEach };
  });
  return { lines, dollars: sum(lines.map(({ dollars }) => dollars)) };
}

/** `namespace` is `null` for all the deleted ones together, whose operations are still billed. */
export type NamespaceUsage = { namespace: Namespace | null; totals: Totals; cost: MonthlyCost };

export function usageByNamespace(
  figures: AccountFigures | undefined,
  namespaces: readonly Namespace[],
): NamespaceUsage[] {
  const unclaimed = new Map(figures?.namespaces);
  const usage = namespaces.map((namespace): NamespaceUsage => {
    const totals = unclaimed.get(namespace.id) ?? NO_TOTALS;
    unclaimed.delete(namespace.id);
    return { namespace, totals, cost: monthlyCost(totals, namespace) };
  });
  const totals = { ...sumOperations([...unclaimed.values()]), size: null };
  const cost = monthlyCost(totals, { instant: false });
  return cost.dollars > 0 ? [...usage, { namespace: null, totals, cost }] : usage;
}

/** Its day is that of the oldest part. */
export function totalSize(usage: readonly NamespaceUsage[]): Size | null {
  const sizes = usage.flatMap(({ totals }) => totals.size ?? []);
  if (sizes.length === 0) return null;
  return {
    keys: sum(sizes.map(({ keys }) => keys)),
    bytes: sum(sizes.map(({ bytes }) => bytes)),
    day: Math.min(...sizes.map(({ day }) => day)),
  };
}

/** An account's month at list prices, and what the paid plan would bill of that. */
export function accountCost(usage: readonly NamespaceUsage[]) {
  const dollars = sum(usage.map(({ cost }) => cost.dollars));
  const classic = usage.flatMap(({ namespace, cost }) => (namespace?.instant ? [] : cost.lines));
  const included = BILLED.map((what) => {
    const amount = sum(classic.filter((line) => line.what === what).map((line) => line.amount));
    return Math.min(amount, PAID_PLAN_INCLUDES[what]) * PRICES.classic[what];
  });
  return { dollars, beyondPaidPlan: Math.max(0, dollars - sum(included)) };
}

export type QuotaLine = { what: keyof Operations; perDay: number; left: number; needed: number };

/**
 * What the free plan has left today of each operation that some work needs. It is `paid` where
 * today's use rules that plan out, and `null` where the figures are yesterday's.
 */
export function quotaLeft(
  { days }: AccountFigures,
  needs: Operations,
  serverNow: number,
): QuotaLine[] | 'paid' | null {
  const used = days.find(({ day }) => day === startOfDay(serverNow));
  if (!used) return null;
  if (OPERATIONS.some((what) => used[what] > PAID_ABOVE_QUOTAS * FREE_PER_DAY[what])) return 'paid';
  return OPERATIONS.filter((what) => needs[what] > 0).map((what) => ({
    what,
    perDay: FREE_PER_DAY[what],
    left: Math.max(0, FREE_PER_DAY[what] - used[what]),
    needed: needs[what],
  }));
}
