// The bulk plans that act on keys where they are: export, delete, a new expiration and a rewrite.

import { chooserOf } from '../../model/key-scope';
import { refuse } from '../../model/kv-error';
import { BULK_MARGIN_SECONDS, expiryProblem, expirySkip, type Expiry } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import { visitRows } from '../../time/slicing';
import { compileTransform } from '../../values/transforms/text-transform';
import { isAtRisk } from '../operation';
import type { KeyPlace, KeyPlan, Rewrite } from '../plan';
import { tallyPlan, timeProblem } from '../tally';
import { danger, definePlan } from './define-plan';
import { listSelection, listWhile, placeOf, type Selection } from './find-keys';

export const EVERY_KEY = danger('This is every key in the namespace.');

/** Each key goes into the file as it is when it is read, whatever was listed. */
const planExportOf = (
  kv: Kv,
  namespace: Namespace,
  size: number,
  place: (row: number) => KeyPlace,
) =>
  definePlan(kv, {
    kind: 'export',
    namespace,
    bulk: true,
    size,
    operation(row) {
      const { name, expects } = place(row);
      return { action: 'export', namespace, name, expects, anyVersion: true };
    },
  });

export async function planExport(kv: Kv, selection: Selection): Promise<KeyPlan> {
  const { namespace } = selection;
  const entries = await listSelection(kv, selection);
  return planExportOf(kv, namespace, entries.length, (row) => placeOf(namespace, entries[row]!));
}

/** An export of the keys that `plan` would overwrite or delete. */
export async function planBackup(kv: Kv, plan: KeyPlan): Promise<KeyPlan> {
  const rows: number[] = [];
  await visitRows(plan.size, kv, (row) => {
    if (isAtRisk(plan.operation(row))) rows.push(row);
  });
  return planExportOf(kv, plan.namespace, rows.length, (at) => plan.operation(rows[at]!));
}

/** Deletes exactly the keys listed now, and none that appear later. */
export async function planDeleteKeys(kv: Kv, selection: Selection): Promise<KeyPlan> {
  const { namespace, scope, onProgress } = selection;
  // A prefix, a branch or a selection can hold every key too, which only a listing of all shows.
  const { entries: leading, isEveryKey } = await listWhile(
    kv,
    namespace,
    chooserOf(scope),
    onProgress,
  );
  // A prefix's keys are listed side by side, so those that lead the namespace are all of them.
  const isComplete = isEveryKey || (scope.kind === 'prefix' && leading.length > 0);
  const entries = isComplete ? leading : await listSelection(kv, selection);
  return definePlan(kv, {
    kind: 'delete-keys',
    namespace,
    bulk: true,
    size: entries.length,
    operation: (row) => ({ action: 'delete', ...placeOf(namespace, entries[row]!) }),
    typedConfirmation: isEveryKey ? namespace.title : null,
    warnings: isEveryKey ? [EVERY_KEY] : [],
  });
}

/** Gives many keys one expiry. KV can do that only by writing each value again. */
export async function planExpiration(
  kv: Kv,
  { expiry, ...selection }: Selection & { expiry: Expiry },
): Promise<KeyPlan> {
  const { namespace } = selection;
  const { expiration, ttl } = expiry;
  refuse(expiryProblem(expiry, kv.serverNow()));
  refuse(
    expirySkip(expiry, kv.serverNow()) &&
      'For many keys, choose a time at least 2 minutes away, or use a TTL',
  );
  const entries = await listSelection(kv, selection);
  const value = { from: 'itself', transform: { name: 'expiry', expiry } } as const;
  const isAtATime = ttl === undefined && expiration !== null;
  const plan = definePlan(kv, {
    kind: 'expiration',
    namespace,
    bulk: true,
    size: entries.length,
    finishBy: isAtATime ? (expiration - BULK_MARGIN_SECONDS) * 1000 : undefined,
    operation(row) {
      const entry = entries[row]!;
      const hasIt = ttl === undefined && expiration === entry.expiration && !entry.inDoubt;
      const skip = hasIt ? 'Already has this expiration' : null;
      return { action: 'put', ...placeOf(namespace, entry), value, skip };
    },
  });
  if (isAtATime) {
    const tally = await tallyPlan(kv, plan, { undo: true });
    refuse(timeProblem(kv, plan, tally.forecast(tally.readers.at(-1)!)));
  }
  return plan;
}

/** What is wrong with a transform as the user typed it, or `null`. */
export function editProblem(edit: Rewrite['edit']): string | null {
  const compiled = compileTransform(edit);
  return 'problem' in compiled ? compiled.problem : null;
}

/**
 * Makes one edit in the value or the metadata of many keys. The listing shows whose metadata it
 * changes. Whose value it changes is for the preview to find, which asks before it reads much.
 */
export async function planRewrite(
  kv: Kv,
  { part, edit, ...selection }: Selection & Omit<Rewrite, 'name'>,
): Promise<KeyPlan> {
  refuse(editProblem(edit));
  const { namespace } = selection;
  const entries = await listSelection(kv, selection);
  const value = { from: 'itself', transform: { name: 'rewrite', part, edit } } as const;
  return definePlan(kv, {
    kind: edit.kind === 'replace' ? 'replace' : 'set-field',
    namespace,
    bulk: true,
    size: entries.length,
    operation: (row) => ({ action: 'put', ...placeOf(namespace, entries[row]!), value }),
  });
}
