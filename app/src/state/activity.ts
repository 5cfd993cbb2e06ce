import {
  isAtWork,
  isKeyPlan,
  MAX_JOURNAL_WEIGHT,
  snapshotOf,
  type JobStatus,
  type Journal,
  type JournalEntry,
  type KeySnapshot,
  type OutcomeCounts,
  type Plan,
  type Run,
  type ValueLine,
} from '@cloud-kv/core';
import { proxy, ref, useSnapshot } from 'valtio';
import { onAccountsGone, touches } from './session';

/** One change, old and new, in so few bytes that it can outlive its values. */
export type ChangeSample = {
  name: string;
  /** The key's name, or the namespace's title, before a rename. */
  oldName?: string;
  line?: ValueLine;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
};

/** What is kept of a run. It holds no plan, which may list a million keys. */
export type ActivityEntry = Pick<Plan, 'kind' | 'account' | 'source' | 'namespace' | 'bulk'> & {
  /** The id of its review. */
  id: string;
  at: number;
  /** The key or title, where there is just one. */
  subject: string | null;
  createsKey: boolean;
  /** How many keys it set out to change. */
  keys: number;
  status: JobStatus;
  counts: OutcomeCounts;
  samples: readonly ChangeSample[];
  journal: Journal;
  /** What Undo would reverse. Empty while the run is at work, once undone, and once dropped. */
  changes: readonly JournalEntry[];
  /** Why `changes` lacks some or all of what the run changed. */
  gap: 'undo-off' | 'dropped' | null;
  undone: boolean;
};

const MAX_ENTRIES = 100;
const MAX_SAMPLES = 3;
/** What all journals hold together: a full run, and a full Undo of it. */
const MAX_WEIGHT = 2 * MAX_JOURNAL_WEIGHT;

const activity = proxy({ entries: ref<ActivityEntry[]>([]) });
onAccountsGone(({ accountIds }) => {
  activity.entries = ref(activity.entries.filter((entry) => !touches(entry, accountIds)));
});

export const findActivity = (id: string) => activity.entries.find((entry) => entry.id === id);

export const createsKey = (plan: Plan) =>
  plan.kind === 'write-key' && plan.operation(0).expects === null;

function subjectOf(plan: Plan): string | null {
  if (isKeyPlan(plan)) return plan.bulk || plan.kind === 'staged' ? null : plan.operation(0).name;
  return plan.change.action === 'delete' ? plan.change.namespace.title : plan.change.title;
}

function samplesOf(plan: Plan, changes: readonly JournalEntry[]): ChangeSample[] {
  if (!isKeyPlan(plan)) {
    const { change } = plan;
    if (change.action !== 'rename') return [];
    return [{ name: change.title, oldName: change.namespace.title, before: null, after: null }];
  }
  const first = changes.slice(0, MAX_SAMPLES);
  // A move is two changes, and its first says it all.
  const moves = first.filter(({ movedFrom }) => movedFrom !== undefined);
  return (moves.length > 0 ? moves : first).map(({ name, movedFrom, line, before, after }) => ({
    ...{ name, oldName: movedFrom, line },
    before: before && snapshotOf(before),
    after: after && snapshotOf(after),
  }));
}

/** The oldest journals give way, but never `current`'s. */
function bounded(entries: ActivityEntry[], current: ActivityEntry): ActivityEntry[] {
  let weight = current.journal.weight();
  return entries.slice(0, MAX_ENTRIES).map((entry) => {
    if (entry === current || entry.journal.weight() === 0) return entry;
    if ((weight += entry.journal.weight()) <= MAX_WEIGHT) return entry;
    entry.journal.clear();
    return { ...entry, changes: [], gap: 'dropped' };
  });
}

/** Notes how a review's run stands now. A single change that came to nothing leaves no entry. */
export function recordActivity(id: string, run: Run, keys: number): void {
  const { plan, journal, state } = run;
  const { kind, account, source, namespace, bulk } = plan;
  const { status } = state;
  const { counts, keepsUndo } = state.progress;
  const earlier = findActivity(id);
  const stands = earlier?.status === status;
  const changes = isAtWork(state) ? [] : run.changes();
  const entry: ActivityEntry = {
    ...{ id, kind, account, source, namespace, bulk, keys, status, journal, changes },
    at: stands ? earlier.at : Date.now(),
    subject: subjectOf(plan),
    createsKey: createsKey(plan),
    counts: { ...counts },
    samples: samplesOf(plan, changes),
    gap: earlier?.gap ?? (keepsUndo || kind === 'export' ? null : 'undo-off'),
    undone: false,
  };

  const others = activity.entries.filter((other) => other !== earlier);
  const hasEffect = counts.done + counts.unconfirmed + changes.length > 0;
  if (bulk || hasEffect) others.splice(stands ? activity.entries.indexOf(earlier) : 0, 0, entry);
  activity.entries = ref(bounded(others, entry));
}

/** `undone` is the entry as it stood when its Undo was planned. The run may have gone on since. */
export function markUndone(undone: ActivityEntry): void {
  const entry = findActivity(undone.id);
  if (!entry || entry.changes.length > undone.changes.length) return;
  entry.journal.clear();
  activity.entries = ref(
    activity.entries.map((other) =>
      other === entry ? { ...entry, changes: [], undone: true } : other,
    ),
  );
}

/** Newest first. */
export const useActivity = (): readonly ActivityEntry[] => useSnapshot(activity).entries;
