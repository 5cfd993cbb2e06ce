import { concatBytes } from '../model/bytes';
import { KvError } from '../model/kv-error';
import { throwIfCancelled, type Clock } from '../time/clock';

export type HttpHeaders = { get(name: string): string | null };

type BodyReader = { read(): Promise<{ done: boolean; value?: Uint8Array }> };

/** The part of `fetch` that core uses. It must not cache, send cookies or follow redirects. */
export type Fetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body?: Uint8Array<ArrayBuffer>;
    signal: AbortSignal;
  },
) => Promise<{ status: number; headers: HttpHeaders; body: { getReader(): BodyReader } | null }>;

export type DownloadOptions = {
  /** A successful reply's body is abandoned once it passes this. */
  maxBytes?: number;
  onProgress?: (received: number) => void;
};

export type HttpRequest = DownloadOptions & {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
  /** Its silence is no sign that the network is lost. */
  maybeSlow?: boolean;
};

/** `bytes` is `null` where the body passed `maxBytes`. */
export type HttpReply = { status: number; headers: HttpHeaders; bytes: Uint8Array | null };

const STALL_MS = 15_000;
/** `fetch` reports no upload progress, so an upload gets the time that a poor link would need. */
const SLOW_UPLOAD_BYTES_PER_MS = 16;
const LONGEST_UPLOAD_MS = 15 * 60_000;
/** Above any reply that Cloudflare can send: 25 MB of values, each byte escaped. */
const MAX_REPLY_BYTES = 160 * 1024 * 1024;

/** 0 where it is not known. The length of a compressed body says nothing of its contents'. */
export const declaredLength = (headers: HttpHeaders) =>
  headers.get('content-encoding') ? 0 : Number(headers.get('content-length'));

/** Makes single HTTP exchanges that time out on lack of progress, never on length. */
export function createHttp(fetch: Fetch, clock: Clock, onStall: () => void) {
  let uploadingBytes = 0;

  return async function exchange(request: HttpRequest): Promise<HttpReply> {
    const { url, method, headers, body, signal } = request;
    throwIfCancelled(signal);
    const controller = new AbortController();
    const abort = () => controller.abort();
    const stall = () => {
      if (!request.maybeSlow) onStall();
      abort();
    };
    signal?.addEventListener('abort', abort);

    // Uploads share one link, so each allows for all of them.
    uploadingBytes += body?.length ?? 0;
    const uploadMs = Math.min(uploadingBytes / SLOW_UPLOAD_BYTES_PER_MS, LONGEST_UPLOAD_MS);
    let cancelTimer = clock.setTimer(STALL_MS + uploadMs, stall);
    const progressed = () => {
      cancelTimer();
      cancelTimer = clock.setTimer(STALL_MS, stall);
    };

    try {
      const response = await fetch(url, { method, headers, body, signal: controller.signal });
      progressed();
      const { maxBytes = MAX_REPLY_BYTES, onProgress } = response.status === 200 ? request : {};
      const length = declaredLength(response.headers);
      const bytes =
        length > maxBytes
          ? null
          : await readBody(response.body?.getReader(), maxBytes, (received) => {
              progressed();
              onProgress?.(received);
            });
      // A broken stream may end quietly on a phone, which would pass for a shorter value.
      if (controller.signal.aborted || (bytes && bytes.length < length))
        throw new Error('Cut short');
      if (!bytes) abort();
      return { status: response.status, headers: response.headers, bytes };
    } catch {
      // The cause is dropped on purpose: platforms quote the request in it.
      throw new KvError(signal?.aborted ? 'cancelled' : 'no-reply');
    } finally {
      cancelTimer();
      uploadingBytes -= body?.length ?? 0;
      signal?.removeEventListener('abort', abort);
    }
  };
}

async function readBody(
  reader: BodyReader | undefined,
  maxBytes: number,
  onProgress: (received: number) => void,
): Promise<Uint8Array | null> {
  const pieces: Uint8Array[] = [];
  let received = 0;
  while (reader) {
    const { done, value } = await reader.read();
    if (done || !value) break;
    received += value.length;
    if (received > maxBytes) return null;
    pieces.push(value);
    onProgress(received);
  }
  return concatBytes(pieces);
}
