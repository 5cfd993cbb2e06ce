import type { Account } from '../store/account';
import type { Credential } from '../store/credential';
import type { StoredKey } from '../store/key-store';
import type { Namespace } from '../store/namespace';
import type { Operation } from '../store/usage';
import type { World } from '../store/world';
import type { Fault } from '../faults';
import { decode } from '../wire/bytes';
import type { Form } from '../wire/form';
import type { Request } from '../wire/messages';
import { ApiError, malformed, quotaSpent } from './envelope';

/** A request being served, with as much resolved as its route names. */
export type Call = World & {
  request: Request;
  query: Form;
  fault: Fault | undefined;
  /** Tells the log and the latency model which keys the body named. */
  noteKeys(names: string[]): void;
  /** Tells the watchers that this key has changed or, with no name, the namespace itself. */
  noteChange(namespace: Namespace, name?: string): void;
};
export type UserCall = Call & { credential: Credential };
export type AccountCall = UserCall & { account: Account };
export type NamespaceCall = AccountCall & { namespace: Namespace };
export type KeyCall = NamespaceCall & { name: string };

const MAX_BODY_BYTES = 100_000_000;

export function jsonBody({ request }: Call): { text: string; json: unknown } {
  if (request.body.length > MAX_BODY_BYTES) throw new ApiError(413, 10001, 'Request too large');
  const text = decode(request.body);
  try {
    return { text, json: JSON.parse(text) };
  } catch {
    throw malformed('could not unmarshal the request body');
  }
}

export const fieldsOf = (json: unknown): Partial<Record<string, unknown>> =>
  typeof json === 'object' && json !== null ? json : {};

export function integerParameter(
  query: Form,
  name: string,
  fallback: number,
  [min, max]: [number, number],
) {
  const value = Number(query.get(name) ?? fallback);
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ApiError(400, 10028, `${name} must be an integer from ${min} to ${max}`);
}

/** Counts operations that the plan has allowed. */
export function bill({ account, namespace }: NamespaceCall, operation: Operation, count: number) {
  namespace.operations[operation] += count;
  account.usage.record(namespace, { [operation]: count });
}

export function charge(call: NamespaceCall, operation: Operation, count = 1) {
  if (call.account.spend(operation, count) < count) throw quotaSpent();
  bill(call, operation, count);
}

/** Readers may go on seeing what it replaces for as long as they lag. `null` deletes the key. */
export function writeKey(call: NamespaceCall, name: string, key: StoredKey | null) {
  const { namespace, switches } = call;
  namespace.store.write(name, key, Math.max(switches.listLagMs, switches.readLagMs));
  call.noteChange(namespace, name);
}
