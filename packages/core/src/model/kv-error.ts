import type { Namespace } from './namespace';

const MESSAGES = {
  offline: 'Cloudflare cannot be reached. Check your connection.',
  'no-reply': 'Cloudflare did not answer in time. Try again.',
  server: 'Cloudflare had a passing fault. Try again in a moment.',
  'bad-reply': "The reply did not come from Cloudflare's API. A proxy or VPN may be in the way.",
  throttled: 'Cloudflare is limiting your requests. Wait a minute and try again.',
  quota: "This account has spent the free plan's daily KV quota. It resets at 00:00 UTC.",
  /** Either a dead credential or a missing permission. The session finds out which. */
  refused: 'Cloudflare refused this sign-in.',
  'signed-out': 'Sign in again: Cloudflare no longer accepts this sign-in.',
  'token-rejected': 'Token rejected by provider',
  'no-write-access': 'This sign-in has no write access',
  'no-namespace-access': 'This sign-in may not create, rename or delete namespaces.',
  locked: 'You have locked this namespace against writes.',
  'wrong-address':
    'This token works only from certain IP addresses. Use your VPN, or add this one to the token.',
  'no-access': 'This sign-in has no KV access to this account.',
  'bad-account': 'Check the account ID: Cloudflare shows no KV store for it.',
  'key-missing': 'This key no longer exists',
  'namespace-missing': 'This namespace no longer exists.',
  'duplicate-title': 'This account already has a namespace with that title.',
  'namespace-in-use': 'A Worker is still bound to this namespace. Remove the binding first.',
  'too-large': 'Cloudflare refused this as too large.',
  'no-route': 'The server does not know this call. Check the API address.',
  rejected: 'Cloudflare refused the request.',
  /** Caught on the device, before anything was sent. */
  invalid: 'That cannot be sent.',
  changing: 'The key changed each time that it was read. Try again in a minute.',
  /** What a write rests on was no longer fresh when its turn came, so it was not sent. */
  'look-too-old': 'The connection is too slow to write within seconds of reading. Try again.',
  'journal-full': 'This run has replaced more than the app can keep for Undo.',
  'costs-money': 'Listing an instant namespace costs $0.10 each time.',
  inexact: "Cloudflare's bulk reads differ from its single reads. Read exactly instead.",
  storage: "The device's secure storage could not be written.",
  cancelled: 'Cancelled',
  unexpected: 'Something went wrong.',
};

export type KvErrorKind = keyof typeof MESSAGES;

/** What a bulk write's reply says of its keys. `successful` is a count, if it gives one. */
export type BulkReport = { unsuccessful: string[]; successful: number | null };

/** Every failure in core. `message` is written for the user, and never holds a credential. */
export class KvError extends Error {
  override readonly name = 'KvError';
  readonly kind: KvErrorKind;
  /** From `Retry-After`. */
  retryAfterMs?: number;
  /** Set when a refused bulk write names the keys that failed. */
  report?: BulkReport;
  /** Set on `inexact` where such texts had passed their check, and have been used. */
  afterUse?: boolean;
  /** Set on `costs-money`, to the namespace that would have to be listed. */
  namespace?: Namespace;
  /** A refusal was worded as one for a missing permission. That is a hint, and no proof. */
  forbidden?: boolean;

  constructor(kind: KvErrorKind, message: string = MESSAGES[kind]) {
    super(message);
    this.kind = kind;
  }
}

/** The usual message, followed by what is known of this case. */
export const withDetail = (kind: KvErrorKind, detail: string) =>
  new KvError(kind, `${MESSAGES[kind]} ${detail}`.trimEnd());

export const toKvError = (error: unknown): KvError =>
  error instanceof KvError
    ? error
    : new KvError('unexpected', error instanceof Error ? error.message : undefined);

export const isKind = (error: unknown, ...kinds: KvErrorKind[]): boolean =>
  error instanceof KvError && kinds.includes(error.kind);

/** Cloudflare was reachable but gave no usable answer. A write may or may not have been applied. */
export const isPassingFault = (error: unknown) => isKind(error, 'no-reply', 'server', 'bad-reply');

/** For `.catch`: answers with `value` where the failure is one of `kinds`. */
export const recoverWith =
  <T>(value: T, ...kinds: KvErrorKind[]) =>
  (error: unknown): T => {
    if (isKind(error, ...kinds)) return value;
    throw error;
  };

/** Throws a rule's complaint, if it has one. */
export function refuse(problem: string | null): void {
  if (problem !== null) throw new KvError('invalid', problem);
}
