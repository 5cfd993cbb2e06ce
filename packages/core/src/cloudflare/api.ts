import type { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import type { Clock } from '../time/clock';
import type { ConnectionStatus } from './connection';
import type { Extra } from './extras';
import type { DownloadOptions } from './http';
import type { Reply } from './reply';

/**
 * Lets a job decide, before each try, whether one more of its requests may be in flight.
 * `enter` waits out a lost network, so that being offline costs no try.
 */
export type RequestLimit = {
  enter(isWrite: boolean): Promise<(failure: KvError | null) => void>;
};

export type CallOptions = {
  /** Cancels any wait, and a read in flight. A write in flight is always left to finish. */
  signal?: AbortSignal;
  /** Goes behind the user's taps. */
  background?: boolean;
  limit?: RequestLimit;
};

/** The connection never sends a write again after a lost reply: its caller looks first. */
export type WriteOptions = {
  /** Called last before each try leaves. It throws to keep the request back. */
  onLeave: () => void;
  /** Called when a try has failed. If its reply was `lost`, it may have been applied. */
  onFailure: (lost: boolean) => void;
  /** Gives up on a reply, which `signal` never does. */
  abandon?: AbortSignal;
};

export type ApiRequest = CallOptions &
  DownloadOptions & {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    /** JSON text, or bytes of another type. */
    body?: string | { type: string; bytes: Uint8Array<ArrayBuffer> };
    /** Present on calls that change something. */
    write?: WriteOptions;
    /** The reply is a stored value, with no envelope. */
    raw?: boolean;
    /** The caller deals with a passing fault itself. */
    once?: boolean;
    /** A refusal concerns this call alone, and says nothing of the account's access. */
    optional?: boolean;
    /**
     * The permission beyond KV that it needs. Its refusal, throttling or silence affects no other
     * call.
     */
    extra?: Extra;
  };

/** Sends a request as one credential. */
export type Send = (request: ApiRequest) => Promise<Reply>;

/** Cloudflare, as every signed-in identity together can reach it. */
export type Api = {
  /** Sends as the account's strongest credential. */
  send(accountId: string, request: ApiRequest): Promise<Reply>;
  /** It never goes back, so it can differ from the device's. Measure waits and ages by it. */
  clock: Clock;
  status: ConnectionStatus;
  serverNow(): number;
  /** Resolves once background work could make so many calls without a pause between them. */
  waitForRoom(calls: number, signal?: AbortSignal): Promise<void>;
  /** Tells the session of a confirmed change, so that the sidebar need not wait for a listing. */
  noteNamespace(change: 'created' | 'renamed' | 'deleted', namespace: Namespace): void;
  /** The signal given to `withOptions`, for work between requests. */
  signal?: AbortSignal;
};

export const sendTo =
  (api: Api, accountId: string): Send =>
  (request) =>
    api.send(accountId, request);

/** The same API, with `options` on every request. */
export const withOptions = <Full extends Api>(api: Full, options: CallOptions): Full => ({
  ...api,
  signal: options.signal ?? api.signal,
  send: (accountId: string, request: ApiRequest) => api.send(accountId, { ...options, ...request }),
});
