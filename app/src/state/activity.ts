import type { KeyChange, OutcomeCounts, Plan, Run, RunProgress } from '@cloud-kv/core';
import { proxy, ref, useSnapshot } from 'valtio';
import { countKeysDone, touches } from './jobs';
import { onAccountsGone } from './session';

/** What is kept of a run. It holds no plan, which may list a million keys. */
export type ActivityEntry = Pick<
  Plan,
  'kind' | 'account' | 'source' | 'namespace' | 'bulk' | 'totals'
> & {
  /** The id of its review. */
  id: string;
  at: number;
  /** The key or title, where there is just one. */
  subject: string | null;
  state: RunProgress['state'];
  counts: OutcomeCounts;
  keysDone: number;
  /** What Undo needs. Empty for a bulk run, once undone, and once dropped to save memory. */
  applied: readonly KeyChange[];
  undone: boolean;
};

const MAX_ENTRIES = 100;
/** Characters of old and new values kept for Undo. The newest entry is always kept whole. */
const MAX_UNDO_SIZE = 64 * 1024 * 1024;

const activity = proxy({ entries: ref<ActivityEntry[]>([]) });
onAccountsGone(({ accountIds }) => {
  activity.entries = ref(activity.entries.filter((entry) => !touches(entry, accountIds)));
});

const sizeOf = (applied: readonly KeyChange[]) =>
  applied.reduce(
    (size, { before, after }) => size + (before?.value.length ?? 0) + (after?.value.length ?? 0),
    0,
  );

function bounded(entries: ActivityEntry[]): ActivityEntry[] {
  let size = 0;
  return entries.slice(0, MAX_ENTRIES).map((entry, index) => {
    size += sizeOf(entry.applied);
    return size > MAX_UNDO_SIZE && index > 0 ? { ...entry, applied: [] } : entry;
  });
}

/** Puts a settled run first in the list, in place of its entry from before a Resume. */
export function recordActivity(id: string, run: Run): ActivityEntry {
  const { kind, account, source, namespace, bulk, totals } = run.plan;
  const entry = {
    ...{ id, kind, account, source, namespace, bulk, totals },
    at: Date.now(),
    subject: bulk ? null : run.plan.row(0).name,
    state: run.progress.state,
    counts: { ...run.progress.counts },
    keysDone: countKeysDone(run),
    applied: run.applied(),
    undone: false,
  };
  activity.entries = ref(bounded([entry, ...activity.entries.filter((old) => old.id !== id)]));
  return entry;
}

export function markUndone(id: string): void {
  activity.entries = ref(
    activity.entries.map((entry) =>
      entry.id === id ? { ...entry, applied: [], undone: true } : entry,
    ),
  );
}

/** Newest first. */
export const useActivity = (): readonly ActivityEntry[] => useSnapshot(activity).entries;
