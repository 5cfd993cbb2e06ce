import type { StoredKey } from '../store/key-store';
import type { Operation } from '../store/usage';
import { fromBase64 } from '../wire/bytes';
import { rawMetadata } from '../wire/raw-metadata';
import { bill, fieldsOf, jsonBody, writeKey, type NamespaceCall } from './call';
import { ApiError, emptySuccess, invalid, malformed, quotaSpent, success } from './envelope';
import { admitChanges } from './instant';
import { checkExpiration, checkMetadata, checkName, checkValue } from './limits';

const MAX_KEYS = 10_000;
/** The schema counts characters, so this is 18.75 MiB of a value in base64. */
const MAX_VALUE_LENGTH = 26_214_400;

export function bulkPut(call: NamespaceCall) {
  const { text, json } = jsonBody(call);
  const rows = checkList(json).map(fieldsOf);
  call.noteKeys(rows.map((row) => String(row.key)));
  const metadata = rawMetadata(text);
  const now = call.clock.now();

  const changes = new Map<string, StoredKey>();
  const firstRows = new Map<string, unknown>();
  rows.forEach((row, index) => {
    const name = checkName(row.key);
    if (!firstRows.has(name)) firstRows.set(name, row);
    else if (JSON.stringify(firstRows.get(name)) !== JSON.stringify(row)) {
      throw invalid(`Duplicate key with different contents: "${name}"`);
    }
    changes.set(name, {
      value: checkValue(valueOf(call, row.value, row.base64)),
      expiration: checkExpiration(row.expiration, row.expiration_ttl, now),
      metadata: checkMetadata(metadata.get(index)),
    });
  });
  return apply(call, 'writes', changes);
}

export function bulkDelete(call: NamespaceCall) {
  const names = checkList(jsonBody(call).json);
  call.noteKeys(names.map(String));
  return apply(call, 'deletes', new Map(names.map((name) => [checkName(name), null])));
}

function checkList(json: unknown): unknown[] {
  if (!Array.isArray(json)) throw malformed('the request body must be an array');
  if (json.length > MAX_KEYS) throw invalid(`A bulk request takes at most ${MAX_KEYS} keys`);
  return json;
}

function valueOf({ switches }: NamespaceCall, value: unknown, base64: unknown = false) {
  if (typeof value !== 'string' || typeof base64 !== 'boolean') {
    throw malformed('"value" must be a string, and "base64" a boolean');
  }
  if (switches.bulkValueLimit && value.length > MAX_VALUE_LENGTH) {
    throw invalid(`"value" must be at most ${MAX_VALUE_LENGTH} characters`);
  }
  try {
    return base64 ? fromBase64(value) : value;
  } catch {
    throw invalid('Invalid base64 value');
  }
}

/** Runs only once every record has passed, so one bad record changes nothing. */
function apply(call: NamespaceCall, operation: Operation, changes: Map<string, StoredKey | null>) {
  const { account, switches, fault } = call;
  admitChanges(call, changes);
  const inPart = switches.quotaCrossing === 'partial';
  const allowed = account.spend(operation, changes.size, { inPart });
  if (allowed === 0 && changes.size > 0) throw quotaSpent();
  bill(call, operation, allowed);

  const unsuccessful: string[] = [];
  let position = 0;
  for (const [name, key] of changes) {
    const fails = position++ >= allowed || (fault?.kind === 'unsuccessful' && fault.keys(name));
    if (fails) unsuccessful.push(name);
    else writeKey(call, name, key);
  }

  const result = {
    successful_key_count: changes.size - unsuccessful.length,
    unsuccessful_keys: unsuccessful,
  };
  if (allowed < changes.size) throw quotaSpent(result);
  if (unsuccessful.length === 0)
    return switches.bulkCounts ? success(result) : emptySuccess(switches);
  if (switches.unsuccessfulKeysIn === 'success') return success(result);
  throw new ApiError(400, 10001, 'Some keys were not processed; retry them', result);
}
