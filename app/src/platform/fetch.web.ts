import type { platformFetch as nativeFetch } from './fetch';

export function platformFetch(...[url, request]: Parameters<typeof nativeFetch>) {
  return fetch(url, {
    ...request,
    body: request.body as Uint8Array<ArrayBuffer> | undefined,
    cache: 'no-store',
    credentials: 'omit',
    redirect: 'error',
  });
}
