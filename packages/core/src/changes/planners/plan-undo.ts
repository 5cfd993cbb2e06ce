// Planners over a run that has happened: its undo, and a fresh review of what it left undone.

import { KvError, refuse } from '../../model/kv-error';
import { expiryProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { matches, type Version } from '../../model/version';
import { FAST_READER_LOSS } from '../../store/reader';
import type { Kv } from '../../store/store';
import type { Run } from '../executor/run';
import type { JournalEntry } from '../journal';
import { needsItsKey } from '../operation';
import type { KeyPlace, KeyPlan, OnProgress, Operation } from '../plan';
import type { Preview } from '../preview';
import { danger, definePlan, listed, note } from './define-plan';
import { findExisting, rowsByNameOf } from './find-keys';
import { planOfKeys, putOf, readPlace, type ReadPlace } from './plan-key';

const CHANGED_SINCE = danger('This key has changed since. Undo will discard that change too.');
const KEPT_FAST = note(`These values were kept by the fast reader, so ${FAST_READER_LOSS}.`);

const idOf = (namespace: Namespace, name: string) => namespace.id + name;

/**
 * Puts back what an entry replaced, over what `place` holds. A record that was moved gives up its
 * new name only once its old one holds it: the copy may be the only one.
 */
function reversalOf(
  entry: JournalEntry,
  place: KeyPlace,
  rowOf: (id: string) => number | undefined,
): Operation {
  const { namespace, before, movedFrom } = entry;
  const operation = before ? putOf(place, before) : { action: 'delete' as const, ...place };
  if (movedFrom === undefined) return operation;
  const needs = rowOf(idOf(namespace, movedFrom));
  if (needs !== undefined) return { ...operation, needs };
  return { ...operation, source: { namespace, name: movedFrom, expects: {} } };
}

function rowFinder(entries: readonly JournalEntry[]) {
  const hasMoves = entries.some(({ movedFrom }) => movedFrom !== undefined);
  const rows = new Map(
    hasMoves ? entries.map(({ namespace, name }, row) => [idOf(namespace, name), row]) : [],
  );
  return (id: string) => rows.get(id);
}

/**
 * A write whose reply was lost may yet show, so its undo starts from it as from any pending write.
 */
async function readAfter(kv: Kv, entry: JournalEntry): Promise<ReadPlace> {
  const askedAt = kv.clock.now();
  const place = await readPlace(kv, entry, entry.after);
  const own = kv.store.pending.unlistedIn(entry.namespace.id, askedAt).get(entry.name);
  const mayYetShow =
    own?.lost && matches(entry.after, own.after) && matches(entry.before, place.expects);
  if (!mayYetShow || matches(own.after, place.expects)) return place;
  return {
    ...place,
    expects: own.after,
    answered: place.answered === undefined ? place.expects : place.answered,
  };
}

/**
 * Undoes a change that was shown whole. It starts from what the keys hold now, and says if that
 * differs.
 */
export async function planUndo(kv: Kv, changes: readonly JournalEntry[]): Promise<KeyPlan> {
  for (const { before } of changes) {
    refuse(
      before && expiryProblem(before, kv.serverNow())
        ? 'This cannot be undone: the earlier value has expired, or will within a minute.'
        : null,
    );
  }
  const read = await Promise.all(
    [...changes].reverse().map(async (entry) => ({ entry, place: await readAfter(kv, entry) })),
  );
  const left = read.filter(({ entry, place }) => entry.before ?? place.expects);
  const rowOf = rowFinder(left.map(({ entry }) => entry));
  const [first, ...rest] = left.map(({ entry, place }) => reversalOf(entry, place, rowOf));
  if (!first) throw new KvError('invalid', 'There is nothing to undo: the key is already gone.');

  for (const { source } of [first, ...rest]) {
    const isOnlyCopy = source && !(await readPlace(kv, source)).expects;
    refuse(
      isOnlyCopy
        ? 'This cannot be undone: the key is gone from its old name, so this is its only copy.'
        : null,
    );
  }
  // A write whose reply was lost may never have landed, and the key is then as it was.
  const hasChanged = left.some(
    ({ entry, place }) =>
      !matches(entry.after, place.expects) && !matches(entry.before, place.expects),
  );
  return planOfKeys(kv, [first, ...rest], {
    kind: 'undo',
    warnings: hasChanged ? [CHANGED_SINCE] : [],
  });
}

/**
 * An entry less the records that have expired since. A key that the run made expire is then put
 * back, and one that the run kept from expiring is deleted.
 */
function withoutExpired(entry: JournalEntry, now: number): JournalEntry {
  const hasExpired = (version: Version | null) => (version?.expiration ?? Infinity) * 1000 <= now;
  if (hasExpired(entry.after)) return { ...entry, after: null };
  return entry.after && hasExpired(entry.before) ? { ...entry, before: null } : entry;
}

/** Undoes a bulk run. A key that has changed since is held back. */
export async function planUndoRun(
  kv: Kv,
  journal: readonly JournalEntry[],
  onProgress?: OnProgress,
): Promise<KeyPlan> {
  const now = kv.serverNow();
  const changes = journal.map((entry) => withoutExpired(entry, now));
  const { namespace } = changes[0] ?? {};
  if (!namespace) throw new KvError('invalid', 'This run changed nothing.');
  const { existing, placeAt } = await findExisting(
    kv,
    namespace,
    rowsByNameOf(changes),
    onProgress,
  );
  const isInDoubt = Uint8Array.from(changes, ({ name }, row) =>
    Number(existing.has(row) || !!placeAt(row, name).inDoubt),
  );
  // A fast preview takes each expiration from the plan, so we pass on those that have changed.
  const surprises = new Map<number, Version | null>();
  changes.forEach(({ after }, row) => {
    const held = existing.get(row) ?? null;
    const isKnown = held ? !held.inDoubt : !isInDoubt[row];
    if (isKnown && !matches(after, held)) surprises.set(row, held);
  });
  const rowOf = rowFinder(changes);
  return definePlan(kv, {
    kind: 'undo',
    namespace,
    bulk: true,
    wasCompared: true,
    size: changes.length,
    warnings: changes.some(({ before }) => before?.fast) ? [KEPT_FAST] : [],
    operation(row) {
      const entry = changes[row]!;
      const place = {
        namespace,
        name: entry.name,
        expects: entry.after,
        inDoubt: isInDoubt[row] === 1,
        listed: surprises.get(row),
      };
      return reversalOf(entry, place, rowOf);
    },
  });
}

/**
 * The rows of a bulk run that were neither done nor skipped, expecting what their keys hold now.
 */
export async function planAgain(
  kv: Kv,
  run: Pick<Run, 'rowsWith' | 'outcome'> & { plan: KeyPlan },
  onProgress?: OnProgress,
): Promise<KeyPlan> {
  const { plan } = run;
  const rows = run.rowsWith('held-back', 'failed', 'unconfirmed', 'not-attempted');
  const newRows = new Map(rows.map((row, at) => [row, at]));
  const left = rows.map((row) => plan.operation(row));
  const hasSources = left.some(({ value }) => value?.from === 'source');
  const sourceNames = left.map(({ source, name }) => source ?? { name });
  const [targets, sources] = await Promise.all([
    findExisting(kv, plan.namespace, rowsByNameOf(left), onProgress),
    hasSources ? findExisting(kv, plan.source ?? plan.namespace, rowsByNameOf(sourceNames)) : null,
  ]);

  /**
   * A source that is gone keeps its last version, so that a new key of its name is not taken for
   * it.
   */
  function listedSource(row: number, { name, expects }: KeyPlace) {
    const place = sources!.placeAt(row, name);
    return place.expects ?? (place.inDoubt ? {} : expects);
  }

  const operations = left.map(
    ({ action, name, value, source, needs, anyVersion, expects }, row): Operation => {
      const place = targets.placeAt(row, name);
      const needed = typeof needs === 'number' ? newRows.get(needs) : needs;
      const isStranded = typeof needs === 'number' && needed === undefined;
      const needsRecord = needsItsKey({ action, value });
      const mayBeDone = value?.from === 'itself' && run.outcome(rows[row]!) === 'unconfirmed';
      return {
        action,
        ...place,
        needs: needed,
        value: mayBeDone ? { ...value, only: expects ?? undefined } : value,
        // A key that must exist and is not listed is read, to tell.
        expects: place.expects ?? (needsRecord ? (expects ?? {}) : null),
        inDoubt: !!place.inDoubt || (value?.from === 'itself' && !place.expects),
        anyVersion: action === 'export' && anyVersion,
        source: isStranded
          ? { ...plan.operation(needs), expects: {}, anyVersion: false }
          : source && value?.from === 'source'
            ? { ...source, expects: listedSource(row, source) }
            : source,
      };
    },
  );
  return definePlan(kv, {
    ...plan,
    ...listed(operations),
    invalid: [],
    isWholeFile: false,
    mirrors: undefined,
    warnings: [],
    wasCompared: false,
    skipsExisting: plan.kind === 'rename' ? true : plan.skipsExisting,
  });
}

/** As `planAgain`, for the rows that a preview has held back before anything was confirmed. */
export function planHeldBack(kv: Kv, preview: Preview, onProgress?: OnProgress): Promise<KeyPlan> {
  const { plan } = preview;
  const all = Array.from({ length: plan.size }, (_, row) => row);
  const rows = all.filter((row) => preview.row(row).group === 'held-back');
  return planAgain(kv, { plan, rowsWith: () => rows, outcome: () => 'held-back' }, onProgress);
}
