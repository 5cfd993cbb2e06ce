import type { Clock } from '../clock';

export const DAY_MS = 86_400_000;

export type Operation = 'reads' | 'writes' | 'deletes' | 'lists';
export type Size = { keys: number; bytes: number };
export type Figures = Partial<Record<Operation, number>> & { size?: Size };

/** One namespace on one day, which is named as `2027-01-06` in UTC. */
export type UsageDay = Figures & { namespaceId: string; date: string };

/**
 * What Cloudflare's analytics know of one account. A deleted namespace stays in it. Calls to the
 * API count at once, but a size is there only once it is recorded, as Cloudflare's comes late.
 */
export function createUsage(clock: Clock) {
  const days = new Map<string, UsageDay>();

  return {
    /** Operations add to the day's count, and a size replaces the day's. */
    record({ id }: { id: string }, { size, ...operations }: Figures, daysAgo = 0) {
      const date = new Date(clock.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
      const day = days.get(id + date) ?? { namespaceId: id, date };
      for (const [name, count] of Object.entries(operations) as [Operation, number][]) {
        day[name] = (day[name] ?? 0) + count;
      }
      days.set(id + date, { ...day, size: size ?? day.size });
    },
    days: () => [...days.values()],
  };
}
