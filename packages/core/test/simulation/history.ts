// Who wrote what to every key, and when. It comes from the stand-in, and never from core.
//
// A key is `{ store, name, versions }`, and a version `{ state, at, by }`. `by` is `SOMEONE_ELSE`,
// or the app's request: `{ change, sentAt, endedAt, isAnswered }`. The first version has none.

import { bytesOf, stateIn, statesIn, TTL } from './data';

export const SOMEONE_ELSE = { change: undefined };

/** The account's namespaces are judged like keys, each holding its title. */
export const TITLES = { title: 'titles' };
export const titleState = (value) => ({ value, expiration: null, metadata: null });

const isWrite = (url, { method }) =>
  method !== 'GET' && url.includes('/kv/namespaces') && !url.includes('/bulk/get');

/** Notes in `request` when its reply ended, and whether the app got an envelope whole. */
async function follow(replying, request, clock) {
  const end = (isAnswered) => Object.assign(request, { endedAt: clock.now(), isAnswered });
  const lose = (error) => Promise.reject((end(false), error));
  const reply = await replying.catch(lose);
  const reader = reply.body.getReader();
  let first;
  async function read() {
    const piece = await reader.read().catch(lose);
    first ??= piece.value?.[0];
    if (piece.done) end(first === '{'.charCodeAt(0));
    return piece;
  }
  return { ...reply, body: { getReader: () => ({ read }) } };
}

export function createHistory(standIn, clock) {
  const keys = new Map();
  const changes = [];
  const requests = [];
  const listeners = { onSend(_request) {}, onWrite(_key, _version) {} };

  function key(store, name, first = null) {
    const known = keys.get(store) ?? keys.set(store, new Map()).get(store);
    const versions = [{ state: first, at: -Infinity }];
    return known.get(name) ?? known.set(name, { store, name, versions }).get(name);
  }

  function record(changed, state, by) {
    const version = { state, at: clock.now(), by };
    listeners.onWrite(changed, version);
    changed.versions.push(version);
  }

  const titleKey = ({ id }) => key(TITLES, keys.get(TITLES).has(id) ? id : 'created');

  standIn.watch((logged, store, name) => {
    const request = requests[logged.headers['x-request']];
    if (name === undefined) {
      const exists = standIn.main.namespaces.has(store.id);
      return record(titleKey(store), exists ? titleState(store.title) : null, request);
    }
    const state = stateIn(store, name);
    const isByTtl = state?.expiration === Math.floor(clock.now() / 1000) + TTL;
    record(key(store, name), isByTtl ? { ...state, isByTtl } : state, request);
  });

  return {
    key,
    titleKey,
    listeners,
    keysIn: (store) => [...(keys.get(store)?.values() ?? [])],

    begin(store) {
      key(TITLES, store.id, titleState(store.title));
      for (const [name, state] of statesIn(store)) key(store, name, state);
    },

    /** The same `Kv`, whose writes are known to belong to `change`. */
    signed(kv, change) {
      const mark = `change=${changes.push(change) - 1}`;
      const sign = ({ path, ...request }) => ({
        ...request,
        path: request.write ? `${path}${path.includes('?') ? '&' : '?'}${mark}` : path,
      });
      return { ...kv, send: (accountId, request) => kv.send(accountId, sign(request)) };
    },

    fetch(url, init) {
      if (!isWrite(url, init)) return standIn.fetch(url, init);
      const change = changes[/[?&]change=(\d+)/.exec(url)?.[1]];
      const request = { change, sentAt: clock.now(), endedAt: Infinity, isAnswered: false };
      if (change) listeners.onSend(request);
      const headers = { ...init.headers, 'x-request': String(requests.push(request) - 1) };
      return follow(standIn.fetch(url, { ...init, headers }), request, clock);
    },

    /** Writes as someone else. Readers lag behind that as they do behind the app. */
    write(changed, state) {
      const { store, name } = changed;
      const { listLagMs, readLagMs } = standIn.switches;
      const stored = state && { ...state, value: bytesOf(state) };
      if (store === TITLES) standIn.main.namespaces.get(name).title = state.value;
      else store.store.write(name, stored, Math.max(listLagMs, readLagMs));
      record(changed, state, SOMEONE_ELSE);
    },
  };
}
