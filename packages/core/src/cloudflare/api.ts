import type { Namespace } from '../model/namespace';
import type { Clock } from '../time/clock';
import type { ConnectionStatus } from './connection';
import type { Reply } from './reply';
import type { ApiRequest, CallOptions } from './request';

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

/** The same API, with `options` on every request. */
export const withOptions = <Full extends Api>(api: Full, options: CallOptions): Full => ({
  ...api,
  signal: options.signal ?? api.signal,
  send: (accountId: string, request: ApiRequest) => api.send(accountId, { ...options, ...request }),
});
