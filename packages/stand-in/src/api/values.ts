import { decode, toBytes } from '../wire/bytes';
import { textReply, type Reply, type Request } from '../wire/messages';
import { parseMultipart } from '../wire/multipart';
import { compact } from '../wire/raw-metadata';
import { charge, writeKey, type KeyCall } from './call';
import { ApiError, emptySuccess, failure, malformed, rawSuccess } from './envelope';
import { admitChanges } from './instant';
import { checkExpiration, checkMetadata, checkValue } from './limits';

export function getValue(call: KeyCall): Reply {
  const key = read(call);
  if (!key) return missingKey(call);
  const headers: Reply['headers'] = { 'content-type': 'application/octet-stream' };
  if (call.switches.expirationHeader && key.expiration !== null) {
    headers.expiration = String(key.expiration);
  }
  return { status: 200, headers, body: toBytes(key.value) };
}

export function getMetadata(call: KeyCall) {
  const key = read(call);
  return key ? rawSuccess(key.metadata ?? 'null') : missingKey(call);
}

export function putValue(call: KeyCall) {
  const { name, query, clock, switches } = call;
  const seconds = (parameter: string) =>
    query.has(parameter) ? Number(query.get(parameter)) : undefined;
  const { value, metadata } = readUpload(call.request);
  const key = {
    value: checkValue(new Uint8Array(value)),
    metadata: checkMetadata(metadata),
    expiration: checkExpiration(seconds('expiration'), seconds('expiration_ttl'), clock.now()),
  };
  admitChanges(call, new Map([[name, key]]));
  charge(call, 'writes');
  writeKey(call, name, key);
  return emptySuccess(switches);
}

export function deleteValue(call: KeyCall) {
  admitChanges(call, new Map([[call.name, null]]));
  charge(call, 'deletes');
  writeKey(call, call.name, null);
  return emptySuccess(call.switches);
}

function read(call: KeyCall) {
  charge(call, 'reads');
  return call.namespace.store.read(call.name, call.switches.readLagMs);
}

const missingKey = ({ switches }: KeyCall) =>
  switches.missingKey === 'bare'
    ? textReply(404, 'text/plain', 'Not Found')
    : failure(new ApiError(404, 10009, "get: 'key not found'"));

function readUpload({ headers, body }: Request): { value: Uint8Array; metadata?: string } {
  const type = headers['content-type'] ?? '';
  if (!type.toLowerCase().startsWith('multipart/form-data')) return { value: body };
  const parts = parseMultipart(type, body);
  const value = parts?.get('value');
  if (!value) throw malformed('could not read the "value" part of the form');
  const metadata = parts?.get('metadata');
  if (!metadata) return { value };
  try {
    JSON.parse(decode(metadata));
  } catch {
    throw malformed('metadata must be valid JSON');
  }
  return { value, metadata: compact(decode(metadata)) };
}
