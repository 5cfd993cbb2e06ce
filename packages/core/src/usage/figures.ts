// Cloudflare's estimates of how big and how busy namespaces are. It leaves out the rows that would
// be zero.

import {
  queryAccount,
  queryNamespace,
  type AccountRows,
  type NamespaceRows,
  type Period,
} from '../cloudflare/analytics';
import { sendTo, type Api } from '../cloudflare/api';
import type { Namespace } from '../model/namespace';
import { OPERATIONS, type Operations } from '../store/forecast';

export const HISTORY_DAYS = 31;
const DAY_MS = 86_400_000;
/** A size older than this is not taken for today's. */
const RECENT_DAYS = 7;

/** The peak of one day. A day is named by its start in UTC, in milliseconds. */
export type Size = { keys: number; bytes: number; day: number };
export type UsageDay = Operations & { day: number };

/** The operations of the whole period, and the latest size if Cloudflare has a recent one. */
export type Totals = Operations & { size: Size | null };

/** `days` has every day of the period, oldest first. The last is not over. */
export type AccountFigures = {
  days: readonly UsageDay[];
  /** By ID. It includes deleted namespaces, and lacks those of which nothing is known. */
  namespaces: ReadonlyMap<string, Totals>;
};

/** `sizes` has an entry for each of `days`. */
export type NamespaceFigures = { days: UsageDay[]; sizes: (Size | null)[]; totals: Totals };

const NO_OPERATIONS: Operations = { reads: 0, writes: 0, deletes: 0, lists: 0 };
export const NO_TOTALS: Totals = { ...NO_OPERATIONS, size: null };

export const startOfDay = (time: number) => Math.floor(time / DAY_MS) * DAY_MS;

function periodUntil(now: number): Period {
  const last = startOfDay(now);
  const ofDays = (days: number) => last - (days - 1) * DAY_MS;
  return { first: ofDays(HISTORY_DAYS), recent: ofDays(RECENT_DAYS), last };
}

type OperationRow = { sum: { requests: number }; dimensions: { actionType: string } };

function count(into: Operations | undefined, { sum, dimensions }: OperationRow): void {
  const operation = OPERATIONS.find((name) => name === `${dimensions.actionType}s`);
  if (into && operation) into[operation] += sum.requests;
}

function daysOf(rows: AccountRows['daily'], { first }: Period): UsageDay[] {
  const days = Array.from({ length: HISTORY_DAYS }, (_, at) => ({
    ...NO_OPERATIONS,
    day: first + at * DAY_MS,
  }));
  for (const row of rows) count(days[(row.dimensions.date - first) / DAY_MS], row);
  return days;
}

const sizeOf = ({ max, dimensions }: NamespaceRows['sizes'][number]): Size => ({
  keys: max.keyCount,
  bytes: max.byteCount,
  day: dimensions.date,
});

export function sumOperations(parts: readonly Operations[]): Operations {
  const sum = { ...NO_OPERATIONS };
  for (const part of parts) for (const name of OPERATIONS) sum[name] += part[name];
  return sum;
}

export async function fetchAccountFigures(api: Api, accountId: string): Promise<AccountFigures> {
  const period = periodUntil(api.serverNow());
  const { daily, totals, sizes } = await queryAccount(sendTo(api, accountId), accountId, period);
  const namespaces = new Map<string, Totals>();
  for (const { dimensions } of [...totals, ...sizes]) {
    namespaces.set(dimensions.namespaceId, { ...NO_TOTALS });
  }
  for (const row of totals) count(namespaces.get(row.dimensions.namespaceId), row);
  for (const row of sizes) {
    const known = namespaces.get(row.dimensions.namespaceId)!;
    if (row.dimensions.date > (known.size?.day ?? 0)) known.size = sizeOf(row);
  }
  return { days: daysOf(daily, period), namespaces };
}

export async function fetchNamespaceFigures(
  api: Api,
  { id, account }: Namespace,
): Promise<NamespaceFigures> {
  const period = periodUntil(api.serverNow());
  const rows = await queryNamespace(sendTo(api, account.id), account.id, id, period);
  const days = daysOf(rows.daily, period);
  const known = rows.sizes.map(sizeOf);
  const sizes = days.map(({ day }) => known.find((size) => size.day === day) ?? null);
  const size = sizes.findLast((it) => it && it.day >= period.recent) ?? null;
  return { days, sizes, totals: { ...sumOperations(days), size } };
}
