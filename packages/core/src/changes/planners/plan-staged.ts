// Changes that were reviewed one by one, and wait to be confirmed together.

import { valueBytes } from '../../model/key-record';
import { isKind, KvError, refuse } from '../../model/kv-error';
import { expiryProblem } from '../../model/limits';
import { matches } from '../../model/version';
import type { Kv } from '../../store/store';
import { mergeRecords } from '../../values/merge/merge-records';
import { changesOf, type KeyChange } from '../operation';
import type { KeyPlan, Operation } from '../plan';
import { danger, listed } from './define-plan';
import { planDelete, planKeyCopy, planOfKeys, planWrite, putOf, valueWarnings } from './plan-key';

const CHANGED = danger('This has changed since you staged it.');

const operationsOf = ({ size, operation }: KeyPlan) =>
  Array.from({ length: size }, (_, row) => operation(row));

export const changesIn = (plan: KeyPlan): KeyChange[] => operationsOf(plan).flatMap(changesOf);

const keysOf = (plan: KeyPlan) => changesIn(plan).map(({ namespace, name }) => namespace.id + name);

export const shareAKey = (a: KeyPlan, b: KeyPlan) =>
  keysOf(a).some((key) => keysOf(b).includes(key));

/** Waiting may have brought an expiration too close. */
function asItStands(kv: Kv, part: KeyPlan): KeyPlan {
  const problems = changesIn(part).map(
    ({ after }) => after && expiryProblem(after, kv.serverNow()),
  );
  const problem = problems.find(Boolean);
  return problem && !part.problem ? { ...part, problem } : part;
}

/**
 * Joins plans of single keys, so that one Confirm looks at all their keys and holds every change
 * back if any has changed. No two may touch one key. Each part is one row.
 */
export function joinPlans(kv: Kv, plans: readonly KeyPlan[]): KeyPlan {
  const keys = plans.flatMap(keysOf);
  refuse(new Set(keys).size < keys.length ? 'Two of these changes are to the same key.' : null);
  const parts = plans.map((part) => asItStands(kv, part));
  const [first] = parts;
  if (!first) throw new KvError('invalid', 'No change is waiting.');
  return {
    ...first,
    ...listed(parts.flatMap(operationsOf)),
    kind: 'staged',
    source: null,
    warnings: [],
    conflict: undefined,
    problem: parts.find(({ problem }) => problem)?.problem,
    parts,
  };
}

/**
 * One plan for two edits of a key, where the later wins in a part that both change.
 * It is `null` unless both are edits of one record.
 */
export function combineEdits(kv: Kv, earlier: KeyPlan, later: KeyPlan): KeyPlan | null {
  if (earlier.kind !== 'write-key' || later.kind !== 'write-key') return null;
  const [[first], [second]] = [changesIn(earlier), changesIn(later)] as [[KeyChange], [KeyChange]];
  const base = second.before;
  if (!base || !matches(first.before, base)) return null;
  const versions = { base, mine: second.after!, theirs: first.after! };
  const picks = Object.fromEntries(
    mergeRecords(versions).clashes.map(({ id }) => [id, 'mine' as const]),
  );
  const { merged } = mergeRecords(versions, picks);
  const parts = { kind: 'write-key', warnings: valueWarnings(base, merged) } as const;
  return planOfKeys(kv, [putOf(later.operation(0), merged)], parts);
}

function planOnceMore(kv: Kv, plan: KeyPlan, operation: Operation): Promise<KeyPlan> {
  const { namespace, name, source } = operation;
  if (plan.kind === 'delete-key') return planDelete(kv, operation);
  if (source)
    return planKeyCopy(kv, { from: source, to: operation, move: plan.kind === 'rename-key' });
  const [{ before, after }] = changesOf(operation) as [KeyChange];
  const { expiration, ttl, metadata } = after!;
  return planWrite(kv, {
    namespace,
    name,
    basis: before,
    value: valueBytes(after!),
    merge: {},
    expiry:
      ttl === undefined && expiration === before?.expiration ? undefined : { expiration, ttl },
    metadata: metadata === before?.metadata ? undefined : metadata,
  });
}

/** The change that a plan of one key shows, against what that key holds now. */
export async function planAfresh(kv: Kv, plan: KeyPlan): Promise<KeyPlan> {
  try {
    const fresh = await planOnceMore(kv, plan, plan.operation(0));
    const [was, is] = [changesIn(plan), changesIn(fresh)];
    const isSame = was.every(({ before }, at) => matches(before, is[at]!.before));
    if (plan.kind === 'write-key' || isSame) return fresh;
    return { ...fresh, warnings: [CHANGED, ...fresh.warnings] };
  } catch (error) {
    if (!isKind(error, 'invalid', 'key-missing')) throw error;
    return { ...plan, problem: (error as KvError).message };
  }
}
