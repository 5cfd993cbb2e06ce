import type { KvError } from '../model/kv-error';
import type { Extra } from './extras';
import type { DownloadOptions } from './http';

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
    /** The permission beyond KV that it needs. Its refusal, throttling or silence affects no other call. */
    extra?: Extra;
  };
