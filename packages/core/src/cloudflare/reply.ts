import type { z } from 'zod';
import { decodeUtf8 } from '../model/bytes';
import { KvError, withDetail, type BulkReport, type KvErrorKind } from '../model/kv-error';
import { EXPIRATION_TOO_SOON } from '../model/limits';
import { parseWithRawMetadata } from '../values/json/parse-with-raw-metadata';
import type { HttpReply } from './http';

/** `result` and `info` are the envelope's, and absent from a value read. */
export type Reply = HttpReply & { result?: unknown; info?: unknown };

const KIND_BY_CODE = new Map<unknown, KvErrorKind>([
  [10048, 'quota'],
  [10009, 'key-missing'],
  [10013, 'namespace-missing'],
  [10014, 'duplicate-title'],
  [10052, 'namespace-in-use'],
  [7003, 'bad-account'],
  [971, 'throttled'],
  [10000, 'refused'],
  [1000, 'refused'],
  [6003, 'refused'],
  [9106, 'refused'],
  [9109, 'refused'],
]);
const TTL_TOO_SHORT = 10034;
const QUOTED_KINDS: KvErrorKind[] = ['namespace-in-use', 'too-large', 'rejected'];
export const MAX_QUOTE_LENGTH = 300;
// These refusals share their code with a dead token's, and only their words tell them apart.
const WRONG_ADDRESS = /from location\b:? ?([\da-f.:]{3,45})?/i;
const FORBIDDEN = /^Unauthorized to access/i;

/** A property of something that came off the network, whatever that turned out to be. */
export const field = (holder: unknown, name: string): unknown =>
  typeof holder === 'object' && holder !== null && Object.hasOwn(holder, name)
    ? Reflect.get(holder, name)
    : undefined;

export function parseJsonBody({ bytes }: HttpReply): unknown {
  try {
    return parseWithRawMetadata((bytes && decodeUtf8(bytes)) ?? '');
  } catch {
    return undefined;
  }
}

export function parseResult<Result>(schema: z.ZodType<Result>, result: unknown): Result {
  const parsed = schema.safeParse(result);
  if (!parsed.success) throw new KvError('bad-reply');
  return parsed.data;
}

export function bulkReport(result: unknown): BulkReport {
  const keys = field(result, 'unsuccessful_keys');
  const count = field(result, 'successful_key_count');
  return {
    unsuccessful: Array.isArray(keys) ? keys.map(String) : [],
    successful: typeof count === 'number' ? count : null,
  };
}

/** Opens the envelope, or throws what it says. A stored value may look like one: `raw` skips it. */
export function openReply(reply: HttpReply, raw: boolean): Reply {
  if (raw && reply.status === 200) return reply;
  if (reply.status === 200 && !reply.bytes) throw new KvError('too-large');
  const envelope = parseJsonBody(reply);
  const result = field(envelope, 'result');
  if (reply.status < 300 && field(envelope, 'success') === true) {
    return { ...reply, result, info: field(envelope, 'result_info') };
  }

  const error = describeFailure(reply, envelope, raw);
  const retryAfter = Number(reply.headers.get('retry-after'));
  if (retryAfter > 0) error.retryAfterMs = retryAfter * 1000;
  const report = bulkReport(result);
  if (report.unsuccessful.length > 0) error.report = report;
  throw error;
}

/** The code decides first, and the status only where no code is known. */
function describeFailure(reply: HttpReply, envelope: unknown, raw: boolean): KvError {
  const listed = field(envelope, 'errors');
  const errors: unknown[] = Array.isArray(listed) ? listed : [];
  const codes = errors.map((error) => field(error, 'code'));
  if (codes.includes(TTL_TOO_SHORT)) return new KvError('rejected', EXPIRATION_TOO_SOON);

  // Cloudflare also uses its authentication code for throttling, wrong methods and its own faults.
  const known = [...KIND_BY_CODE].find(([code]) => codes.includes(code))?.[1];
  const trusted = known !== 'refused' || (![405, 429].includes(reply.status) && reply.status < 500);
  const kind = (trusted && known) || kindByStatus(reply, Array.isArray(listed), raw);
  const quote = field(errors[0], 'message');
  if (kind === 'refused') return describeRefusal(errors);
  return QUOTED_KINDS.includes(kind) && typeof quote === 'string'
    ? withDetail(kind, `It said: ${quote.slice(0, MAX_QUOTE_LENGTH)}`)
    : new KvError(kind);
}

function describeRefusal(errors: unknown[]): KvError {
  const said = errors
    .map((error) => field(error, 'message'))
    .filter((it) => typeof it === 'string');
  const [limited, address] = WRONG_ADDRESS.exec(said.join('\n')) ?? [];
  if (limited) return withDetail('wrong-address', address ? `You are at ${address}.` : '');
  return Object.assign(new KvError('refused'), {
    forbidden: said.some((it) => FORBIDDEN.test(it)),
  });
}

function kindByStatus({ status, headers, bytes }: HttpReply, enveloped: boolean, raw: boolean) {
  if (status === 429) return 'throttled';
  if (status >= 500 || status === 408 || headers.get('cf-mitigated')) return 'server';
  // A page in place of the envelope is a proxy's refusal, which says nothing of the credential.
  if (status === 401 || status === 403)
    return enveloped || !bytes?.length ? 'refused' : 'bad-reply';
  if (status === 413 || status === 414) return 'too-large';
  if (status === 404 && raw && !enveloped) return 'key-missing';
  if (status === 404 || status === 405) return 'no-route';
  return enveloped || status >= 400 ? 'rejected' : 'bad-reply';
}
