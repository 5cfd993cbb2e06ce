import { isWrite, type CallName } from './route';
import type { Request } from './wire/messages';

export type LoggedRequest = Omit<Request, 'body'> & {
  /** When it arrived, by the stand-in's clock. */
  at: number;
  call: CallName;
  namespaceId: string | undefined;
  bodySize: number;
  /** The empty bulk write by which a client asks whether it may write. */
  isProbe: boolean;
  /** The keys that it names. Known once it has been served. */
  keys: string[];
  /** `null` until it is answered, and for good if the reply is lost. */
  status: number | null;
};

/** Chooses requests by the name of their call, or by any test. `write` is whatever can change data. */
export type Matcher = CallName | 'write' | ((request: LoggedRequest) => boolean);

export function matches(request: LoggedRequest, matcher: Matcher) {
  if (typeof matcher === 'function') return matcher(request);
  if (request.isProbe) return false;
  return matcher === 'write' ? isWrite(request.call) : matcher === request.call;
}
