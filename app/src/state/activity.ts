import {
  accountIdsOf,
  isAtWork,
  isKeyPlan,
  MAX_JOURNAL_WEIGHT,
  snapshotOf,
  type JobStatus,
  type Journal,
  type JournalEntry,
  type KeySnapshot,
  type Namespace,
  type OutcomeCounts,
  type Plan,
  type Run,
  type ValueLine,
} from '@cloud-kv/core';
import { proxy, ref } from 'valtio';
import { onAccountsGone } from './session';
import { useSnapshotInSlices } from './use-snapshot-in-slices';

/** One change, old and new, in so few bytes that it can outlive its values. */
export type ChangeSample = {
  name: string;
  /** The key's name, or the namespace's title, before a rename. */
  oldName?: string;
  line?: ValueLine;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
};

/** What Activity says of a run. "Keep history" stores it as it is, so it is a stored format. */
export type RunSummary = Pick<Plan, 'kind' | 'account' | 'source' | 'namespace' | 'bulk'> & {
  /** The key or title, where there is just one. */
  subject: string | null;
  createsKey: boolean;
  /** How many keys it set out to change. */
  keys: number;
  status: JobStatus;
  counts: OutcomeCounts;
  samples: readonly ChangeSample[];
  /** Why Undo lacks some or all of what the run changed. */
  gap: 'undo-off' | 'dropped' | 'erased' | null;
};

/** What is kept of a run. It holds no plan, which may list a million keys. */
export type ActivityEntry = RunSummary & {
  /** The id of its review. */
  id: string;
  at: number;
  accountIds: readonly string[];
  journal: Journal | null;
  /** What Undo would reverse. Empty while the run is at work, once undone, and once dropped. */
  changes: readonly JournalEntry[];
  /** Set where the entry comes from the device, which then holds its changes and its journal. */
  kept?: { changes: number; isCutOff: boolean };
  undone: boolean;
};

const MAX_ENTRIES = 100;
const MAX_SAMPLES = 3;
/** What all journals hold together: a full run, and a full Undo of it. */
const MAX_WEIGHT = 2 * MAX_JOURNAL_WEIGHT;

const activity = proxy({ entries: ref<ActivityEntry[]>([]) });
onAccountsGone(({ accountIds }) => {
  const stays = (entry: ActivityEntry) => !entry.accountIds.some((id) => accountIds.has(id));
  activity.entries = ref(activity.entries.filter(stays));
});

export const activityEntries = (): readonly ActivityEntry[] => activity.entries;

/** How many changes an Undo would reverse. */
export const undoCount = ({ kept, changes }: ActivityEntry) => kept?.changes ?? changes.length;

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
  const weightOf = ({ journal }: ActivityEntry) => journal?.weight() ?? 0;
  let weight = weightOf(current);
  return entries.slice(0, MAX_ENTRIES).map((entry) => {
    if (entry === current || weightOf(entry) === 0) return entry;
    if ((weight += weightOf(entry)) <= MAX_WEIGHT) return entry;
    entry.journal?.clear();
    return { ...entry, changes: [], gap: 'dropped' };
  });
}

const changesAtRest = (run: Run) => (isAtWork(run.state) ? [] : run.changes());

export function summarize(run: Run, keys: number, changes = changesAtRest(run)): RunSummary {
  const { plan, state } = run;
  const { kind, account, source, namespace, bulk } = plan;
  const { counts, keepsUndo } = state.progress;
  return {
    ...{ kind, account, source, namespace, bulk, keys, status: state.status },
    subject: subjectOf(plan),
    createsKey: createsKey(plan),
    counts: { ...counts },
    samples: samplesOf(plan, changes),
    gap: keepsUndo || kind === 'export' ? null : 'undo-off',
  };
}

/** Notes how a review's run stands now. A single change that came to nothing leaves no entry. */
export function recordActivity(id: string, run: Run, keys: number): void {
  const changes = changesAtRest(run);
  const summary = summarize(run, keys, changes);
  const { status, counts, bulk } = summary;
  const earlier = findActivity(id);
  const stands = earlier?.status === status;
  const entry: ActivityEntry = {
    ...{ ...summary, id, journal: run.journal, changes, undone: false },
    accountIds: accountIdsOf(run.plan),
    at: stands ? earlier.at : Date.now(),
    gap: earlier?.gap ?? summary.gap,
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
  entry.journal?.clear();
  activity.entries = ref(
    activity.entries.map((other) =>
      other === entry ? { ...entry, changes: [], undone: true } : other,
    ),
  );
}

/** The summary of a run whose values for this key have been erased. */
export const withoutKey = <Summary extends RunSummary>(
  summary: Summary,
  name: string,
): Summary => ({
  ...summary,
  samples: summary.samples.filter((sample) => sample.name !== name && sample.oldName !== name),
  gap: 'erased',
});

/** Drops whatever values Activity holds of one key. */
export function forgetKey(namespace: Namespace, name: string): void {
  const isIts = (it: JournalEntry) => it.name === name && it.namespace.id === namespace.id;
  const redacted = activity.entries.map((entry) => {
    entry.journal?.forget(namespace, name);
    const isShown =
      entry.namespace?.id === namespace.id && entry.samples.some((it) => it.name === name);
    if (!isShown && !entry.changes.some(isIts)) return entry;
    return { ...withoutKey(entry, name), changes: entry.changes.filter((it) => !isIts(it)) };
  });
  activity.entries = ref(redacted);
}

/** Newest first. */
export const useActivity = (): readonly ActivityEntry[] => useSnapshotInSlices(activity).entries;
