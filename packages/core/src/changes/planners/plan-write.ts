import type { Api } from '../../cloudflare/api';
import type { Expiry } from '../../model/expiry';
import { sameRecord, type KeyRecord, type KeyWrite } from '../../model/key-record';
import { KvError, refuse } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { sameValue, toStoredValue, valueBytes, type StoredValue } from '../../model/stored-value';
import { readKey } from '../../store/read-key';
import { createBreather } from '../../time/slicing';
import { detectType, isJson } from '../../values/detect-type';
import { compactJson } from '../../values/json/compact-json';
import { metadataProblem } from '../../values/json/metadata-problem';
import type { Plan, PlanWarning } from '../plan';
import { NAME_TAKEN, planKeyChanges } from './key-changes';

/** A field that is left out keeps what the key holds, even if someone has changed it since. */
export type KeyEdit = {
  namespace: Namespace;
  name: string;
  /** What the editor was opened on; `null` for a new key. */
  basis: KeyRecord | null;
  value?: Uint8Array;
  expiry?: Expiry;
  /** JSON text, or `null` for none. */
  metadata?: string | null;
};

/** Text that starts with a byte-order mark travels as base64, which then starts like this. */
const MARKED_TEXT = '77u/';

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

const changesNothing = (before: KeyRecord, after: KeyWrite) =>
  after.ttl === undefined &&
  after.expiration === before.expiration &&
  after.metadata === before.metadata &&
  sameValue(before, after);

function warningsFor(basis: KeyRecord | null, before: KeyRecord | null, after: KeyWrite) {
  const warnings: PlanWarning[] = [];
  const danger = (message: string) => warnings.push({ level: 'danger', message });
  if (!basis && before) danger(NAME_TAKEN);
  else if (basis && !before) danger('This key is gone since you opened it, and will be created.');
  else if (!sameRecord(basis, before)) danger('Someone changed this key after you opened it.');

  if (before && before.value !== after.value && !holdsJson(after) && holdsJson(before)) {
    danger('The value was valid JSON, and no longer is.');
  }
  if (before && changesNothing(before, after)) {
    warnings.push({ level: 'note', message: 'Nothing differs from what is stored.' });
  }
  return warnings;
}

/** Creates or edits one key. */
export async function planWrite(api: Api, edit: KeyEdit): Promise<Plan> {
  const { namespace, name, basis } = edit;
  const { record: before } = await readKey(api, namespace, name);
  const breathe = createBreather(api.clock, api.signal);
  const kept = basis && (before ?? basis);
  const stored = edit.value ? toStoredValue(edit.value) : kept;
  if (!stored) throw new KvError('invalid', 'A new key needs a value');
  const after: KeyWrite = {
    name,
    value: stored.value,
    base64: stored.base64,
    ...(edit.expiry ?? { expiration: kept?.expiration ?? null }),
    metadata:
      edit.metadata === undefined ? (kept?.metadata ?? null) : toStoredMetadata(edit.metadata),
  };
  // For a large value, each of these steps is a pass over megabytes.
  await breathe();
  const warnings = warningsFor(basis, before, after);
  await breathe();
  return planKeyChanges(api, 'write-key', [{ namespace, name, before, after }], { warnings });
}
