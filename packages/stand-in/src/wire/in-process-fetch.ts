import type { Handler } from './messages';

type Init = {
  method: string;
  headers: Record<string, string>;
  body?: Uint8Array;
  signal?: AbortSignal;
};

type Piece = { done: true; value?: undefined } | { done: false; value: Uint8Array };

/** The part of `fetch` that a streaming client needs. It avoids `Response`, which phones lack in full. */
export const inProcessFetch = (handle: Handler) => async (url: string, init: Init) => {
  const { method, body = new Uint8Array(), signal } = init;
  const headers = Object.fromEntries(
    Object.entries(init.headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const reply = await unlessAborted(signal, () =>
    handle({ method, target: targetOf(url), headers, body }),
  );
  const reader = {
    async read(): Promise<Piece> {
      const value = await unlessAborted(signal, reply.read);
      return value ? { done: false, value } : { done: true };
    },
    cancel: () => Promise.resolve(),
  };
  return {
    status: reply.status,
    headers: { get: (name: string) => reply.headers[name.toLowerCase()] ?? null },
    body: { getReader: () => reader },
  };
};

/** As on a network, an abort frees the caller and does not take back what the server received. */
function unlessAborted<T>(signal: AbortSignal | undefined, work: () => Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const abort = () => reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
    if (signal?.aborted) return abort();
    signal?.addEventListener('abort', abort);
    work()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abort));
  });
}

/** Collapses dot segments as every URL parser does, so that an unguarded `..` does its damage. */
function targetOf(url: string) {
  const [, path = '', query = ''] = /^\w+:\/\/[^/]*([^?#]*)([^#]*)/.exec(url) ?? [];
  const segments: string[] = [];
  path.split('/').forEach((segment, i, all) => {
    const dots = segment.replace(/%2e/gi, '.');
    if (dots === '..') segments.pop();
    if (dots !== '.' && dots !== '..') segments.push(segment);
    else if (i === all.length - 1) segments.push('');
  });
  return segments.join('/') + query;
}
