import { fetch } from 'expo/fetch';

type PlatformRequest = {
  method: string;
  headers: Record<string, string>;
  body?: Uint8Array;
  signal?: AbortSignal;
};

/** A fetch that keeps nothing and goes nowhere else: no cookies, no cache, no redirects. */
export function platformFetch(url: string, { method, headers, body, signal }: PlatformRequest) {
  return fetch(url, {
    method,
    headers: { ...headers, 'Cache-Control': 'no-store' },
    body: body as Uint8Array<ArrayBuffer> | undefined,
    signal,
    credentials: 'omit',
    redirect: 'error',
  });
}
