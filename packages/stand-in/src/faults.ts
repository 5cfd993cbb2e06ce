import { queryFailure } from './api/analytics';
import { ApiError, failure, quotaSpent, throttled } from './api/envelope';
import { matches, type LoggedRequest, type Matcher } from './request-log';
import { toBytes } from './wire/bytes';
import { textReply, withHeaders, type Reply } from './wire/messages';

/** With `applied`, the call takes effect before its reply goes wrong. */
export type Fault =
  | { kind: 'throttle'; retryAfter?: number }
  | { kind: 'quota' }
  | { kind: 'error'; status: number; code: number; message: string }
  /** GraphQL's own kind of failure, inside a 200 unless a status is given. */
  | { kind: 'query-error'; message: string; status?: number }
  | { kind: 'html'; status: number; applied?: boolean }
  | { kind: 'challenge' }
  | {
      kind: 'reply';
      status: number;
      body: string | Uint8Array;
      headers?: Reply['headers'];
      applied?: boolean;
    }
  /** The connection is lost. */
  | { kind: 'drop'; applied?: boolean }
  /** No reply ever comes. */
  | { kind: 'stall'; applied?: boolean }
  /** The connection is lost half-way through the reply's body. */
  | { kind: 'cut' }
  /** The request takes this long to arrive. */
  | { kind: 'delay'; ms: number }
  | { kind: 'unsuccessful'; keys: (name: string) => boolean }
  | { kind: 'short-page'; size: number }
  | { kind: 'endless-cursor' }
  /** The reply waits for the promise. */
  | { kind: 'hold'; until: () => Promise<void> };

/** Strikes requests that match `on`: lets `skip` of them pass, then takes `times`. */
export type When = { on?: Matcher; skip?: number; times?: number };

/** Sees each request as it arrives. It may act, as a second writer does, and may name a fault. */
export type Interceptor = (request: LoggedRequest) => Fault | undefined | void;

export function createFaults() {
  const interceptors = new Set<Interceptor>();

  /** Returns a function that removes it. */
  function intercept(interceptor: Interceptor) {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  /** Returns a function that removes it. */
  function inject(fault: Fault, { on = () => true, skip = 0, times = 1 }: When = {}) {
    let seen = 0;
    return intercept((request) =>
      matches(request, on) && ++seen > skip && seen <= skip + times ? fault : undefined,
    );
  }

  /** Serves matching requests and keeps their replies until `release`. */
  function hold(when: When = {}) {
    let reach = () => {};
    let open = () => {};
    const reached = new Promise<void>((resolve) => (reach = resolve));
    const opened = new Promise<void>((resolve) => (open = resolve));
    const until = () => {
      reach();
      return opened;
    };
    const remove = inject({ kind: 'hold', until }, { times: Infinity, ...when });
    return {
      /** Resolves once a reply is being held. */
      reached,
      release() {
        remove();
        open();
      },
    };
  }

  return {
    intercept,
    inject,
    hold,
    clearFaults: () => interceptors.clear(),
    faultFor: (request: LoggedRequest) =>
      [...interceptors].map((see) => see(request)).find((fault): fault is Fault => !!fault),
  };
}

/** The reply that a fault sends in place of the real one, if it sends any. */
export function faultReply(fault: Fault): Reply | undefined {
  switch (fault.kind) {
    case 'throttle':
      return fault.retryAfter === undefined
        ? failure(throttled())
        : withHeaders(failure(throttled()), { 'retry-after': String(fault.retryAfter) });
    case 'quota':
      return failure(quotaSpent());
    case 'error':
      return failure(new ApiError(fault.status, fault.code, fault.message));
    case 'query-error':
      return queryFailure(fault.message, fault.status);
    case 'html':
      return htmlPage(fault.status, `Error ${fault.status}`);
    case 'challenge':
      return withHeaders(htmlPage(403, 'Just a moment...'), { 'cf-mitigated': 'challenge' });
    case 'reply':
      return { status: fault.status, headers: fault.headers ?? {}, body: toBytes(fault.body) };
    default:
      return undefined;
  }
}

const htmlPage = (status: number, title: string) =>
  textReply(status, 'text/html', `<!DOCTYPE html><title>${title}</title><h1>${title}</h1>`);
