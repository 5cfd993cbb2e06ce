import type { KvError } from '../model/kv-error';
import type { DownloadOptions } from './http';

/** Lets a run decide, before each try, whether one more of its requests may be in flight. */
export type Gate = {
  /** Whether `enter` waits out a lost network, so that being offline costs no try. */
  waitsForNetwork: boolean;
  enter(): Promise<(failure: KvError | null) => void>;
};

export type CallOptions = {
  /** Cancels any wait, and a read in flight. A write in flight is always left to finish. */
  signal?: AbortSignal;
  /** Goes behind the user's taps. */
  background?: boolean;
  gate?: Gate;
};

export type WriteOptions = {
  /** Device time after which the request must not leave: what it rests on is too old by then. */
  sendBy?: number;
  /** Called each time that the request left and no usable reply came. */
  onUnconfirmed: () => void;
};

export type ApiRequest = CallOptions &
  DownloadOptions & {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    /** JSON text. */
    body?: string;
    /** Present on calls that change something. */
    write?: WriteOptions;
    /** The reply is a stored value, with no envelope. */
    raw?: boolean;
    /** The caller deals with a passing fault itself. */
    once?: boolean;
    /** A refusal concerns this call alone, and says nothing of the account's access. */
    optional?: boolean;
  };
