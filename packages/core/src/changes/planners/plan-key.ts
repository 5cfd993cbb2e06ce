// Plans for one key, whose values are in hand and shown whole.

import {
  toStoredValue,
  valueBytes,
  valueSize,
  type KeyRecord,
  type KeyWrite,
  type StoredValue,
} from '../../model/key-record';
import { KvError, refuse } from '../../model/kv-error';
import {
  expiryProblem,
  metadataSizeProblem,
  valueSizeProblem,
  type Expiry,
} from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { matches, type Version } from '../../model/version';
import { readWholeKey } from '../../store/reader';
import type { Kv } from '../../store/store';
import { createYielder, finish, type Lazy } from '../../time/slicing';
import { editableEncoding } from '../../values/decoders/decode-value';
import { detectType, inspectStored, isJson } from '../../values/detect-type';
import { startsAsContainer } from '../../values/editing/editable-value';
import { diffValues } from '../../values/diff/diff-values';
import { compactJson } from '../../values/json/json-text';
import { mergeRecords, type Picks } from '../../values/merge/merge-records';
import { metadataProblem } from '../../values/metadata';
import { changesOf, holdsAlready } from '../operation';
import type { Conflict, KeyPlace, KeyPlan, Operation, PlanWarning } from '../plan';
import { danger, definePlan, listed, note } from './define-plan';

export type KeyAddress = { namespace: Namespace; name: string };

/** A field that is left out keeps what the key holds, even if someone has changed it since. */
export type KeyEdit = KeyAddress & {
  /** What the editor was opened on; `null` for a new key. */
  basis: KeyRecord | null;
  value?: Uint8Array;
  expiry?: Expiry;
  /** JSON text, or `null` for none. */
  metadata?: string | null;
  /** Where someone has changed the key since, apply the edit to their record, with these picks. */
  merge?: Picks;
  /** The basis has only just been read, and the look at Confirm is check enough. */
  trustsBasis?: boolean;
};

/** A place whose record is in hand. */
export type ReadPlace = KeyPlace & { expects: KeyRecord | null };

const NAME_TAKEN = danger('A key with this name already exists, and will be overwritten.');
const BREAKS_INSIDE = danger('Decoded, the value was valid JSON, and no longer is.');
const GONE_SINCE = danger('This key is gone since you opened it, and will be created.');
const JUST_DELETED = danger(
  'This app has just deleted the key. Either Cloudflare lags, or someone has made it again.',
);
/** Text that starts with a byte-order mark travels as base64, which then starts like this. */
const MARKED_TEXT = '77u/';

/** Reads a key for a plan. While the app's own write is pending, the plan starts from that. */
export async function readPlace(
  kv: Kv,
  { namespace, name }: KeyAddress,
  known?: Version | null,
): Promise<ReadPlace> {
  const hint = known ?? undefined;
  const { record, pending } = await readWholeKey(kv, namespace, { name, hint }, 'write');
  // What the app deleted unread may have been written again, and is then the key to work on.
  if (!pending || (pending.why === 'unsure' && !pending.written))
    return { namespace, name, expects: record, inDoubt: pending !== null };
  const { written } = pending;
  return { namespace, name, expects: written, answered: written === record ? undefined : record };
}

export function planOfKeys(
  kv: Kv,
  operations: [Operation, ...Operation[]],
  parts: Pick<KeyPlan, 'kind'> & Partial<KeyPlan>,
): KeyPlan {
  for (const { after } of operations.flatMap(changesOf)) {
    if (!after) continue;
    refuse(valueSizeProblem(valueSize(after)));
    refuse(after.metadata && metadataSizeProblem(after.metadata));
    refuse(expiryProblem(after, kv.serverNow()));
  }
  const isInDoubt = operations.some(({ inDoubt, source }) => inDoubt === true || source?.inDoubt);
  const warnings = [...(parts.warnings ?? []), ...(isInDoubt ? [JUST_DELETED] : [])];
  return definePlan(kv, {
    namespace: operations[0].namespace,
    ...listed(operations),
    ...parts,
    warnings,
  });
}

export const putOf = (place: KeyPlace, record: KeyWrite): Operation => ({
  ...place,
  action: 'put',
  value: { from: 'hand', record },
});

const holdsJson = (stored: StoredValue) =>
  stored.base64
    ? stored.value.startsWith(MARKED_TEXT) && detectType(valueBytes(stored)) === 'json'
    : isJson(stored.value);

function toStoredMetadata(typed: string | null): string | null {
  if (typed === null) return null;
  refuse(metadataProblem(typed));
  const compact = compactJson(typed);
  return compact === 'null' ? null : compact;
}

/** The edit made to `kept`, which gives whatever the edit leaves out. */
function edited({ name, value, expiry, metadata }: KeyEdit, kept: KeyRecord | null): KeyWrite {
  const stored = value ? toStoredValue(value) : kept;
  if (!stored) throw new KvError('invalid', 'A new key needs a value');
  return {
    name,
    value: stored.value,
    base64: stored.base64,
    ...(expiry ?? { expiration: kept?.expiration ?? null }),
    metadata: metadata === undefined ? (kept?.metadata ?? null) : toStoredMetadata(metadata),
  };
}

export function valueWarnings(before: KeyRecord | null, after: KeyWrite): PlanWarning[] {
  if (!before) return [];
  if (holdsAlready(before, after) && before.metadata === after.metadata) {
    return [note('Nothing differs from what is stored.')];
  }
  if (before.value === after.value) return [];
  if (after.value === '') return [danger('The value will be emptied.')];
  const breaksJson = !holdsJson(after) && holdsJson(before);
  return breaksJson ? [danger('The value was valid JSON, and no longer is.')] : [];
}

/** Compression and base64 hide from `valueWarnings` that the JSON inside them breaks. */
function* breaksEncodedJson(before: KeyRecord, after: KeyWrite): Lazy<never, boolean> {
  const isPlain = !before.base64 && startsAsContainer(before.value);
  if (isPlain || before.value === after.value || after.value === '') return false;
  const old = inspectStored(before);
  if (!editableEncoding(old)) return false;
  const difference = diffValues(old, inspectStored(after));
  return difference.kind !== 'same' && !!(yield* difference.decoded())?.breaksJson;
}

function planOfConflict(kv: Kv, place: ReadPlace, given: Omit<Conflict, 'clashes'>): KeyPlan {
  const { base, mine, overwrite, isOwn, picks } = given;
  const theirs = place.expects!;
  const { merged, clashes } = picks
    ? mergeRecords({ base, mine, theirs }, picks)
    : { merged: overwrite, clashes: [] };
  const changed = `${isOwn ? 'This app' : 'Someone'} changed this key after you opened it.`;
  const isOpen = clashes.some(({ id }) => !picks?.[id]);
  return planOfKeys(kv, [putOf(place, merged)], {
    kind: 'write-key',
    conflict: { ...given, clashes },
    problem: isOpen ? 'Choose yours or theirs where you both changed the key.' : undefined,
    warnings: [
      picks ? note(`${changed} Your change is applied to the new value.`) : danger(changed),
      ...(isOpen ? [] : valueWarnings(theirs, merged)),
    ],
  });
}

/** The same conflict, merged with these picks, or with `null`, overwritten. It reads nothing. */
export const settleConflict = (kv: Kv, plan: KeyPlan, picks: Picks | null) =>
  planOfConflict(kv, plan.operation(0) as ReadPlace, { ...plan.conflict!, picks });

/** Creates or edits one key. */
export async function planWrite(kv: Kv, edit: KeyEdit): Promise<KeyPlan> {
  const { namespace, name, basis, merge = null } = edit;
  const place = edit.trustsBasis
    ? { namespace, name, expects: basis }
    : await readPlace(kv, edit, basis);
  const before = place.expects;
  // For a large value, each of these steps is a pass over megabytes.
  const yieldToScreen = createYielder(kv.clock, kv.signal);
  const after = edited(edit, basis && (before ?? basis));
  await yieldToScreen();

  // After a lost reply the key holds this very edit, which is nobody else's change.
  const own = kv.store.pending.lastWrite(namespace.id, name);
  const isOwn = own !== undefined && matches(own.after, before);
  if (basis && before && !matches(basis, before) && !holdsAlready(before, after)) {
    const mine = edited(edit, basis);
    return planOfConflict(kv, place, { base: basis, mine, overwrite: after, isOwn, picks: merge });
  }

  const warnings = valueWarnings(before, after);
  if (!basis && before && !(isOwn && holdsAlready(before, after))) warnings.unshift(NAME_TAKEN);
  if (basis && !before) warnings.unshift(GONE_SINCE);
  await yieldToScreen();
  if (before && (await finish(breaksEncodedJson(before, after), kv))) warnings.push(BREAKS_INSIDE);
  return planOfKeys(kv, [putOf(place, after)], { kind: 'write-key', warnings });
}

export async function planDelete(kv: Kv, address: KeyAddress): Promise<KeyPlan> {
  const place = await readPlace(kv, address);
  if (!place.expects) throw new KvError('key-missing');
  return planOfKeys(kv, [{ action: 'delete', ...place }], { kind: 'delete-key' });
}

/** Duplicates one key or copies it to another namespace. With `move`, renames it. */
export async function planKeyCopy(
  kv: Kv,
  { from, to, move = false }: { from: KeyAddress; to: KeyAddress; move?: boolean },
): Promise<KeyPlan> {
  const isItself = from.namespace.id === to.namespace.id && from.name === to.name;
  refuse(isItself ? 'Choose another name or namespace: this is the key itself' : null);
  const [source, target] = await Promise.all([readPlace(kv, from), readPlace(kv, to)]);
  if (!source.expects) throw new KvError('key-missing');

  const operation: Operation = move
    ? { action: 'move', ...target, value: { from: 'source' }, source }
    : {
        ...putOf(target, { ...source.expects, name: to.name }),
        source: { ...source, anyVersion: true },
      };
  return planOfKeys(kv, [operation], {
    kind: move ? 'rename-key' : 'copy-key',
    source: from.namespace,
    warnings: target.expects ? [NAME_TAKEN] : [],
  });
}
