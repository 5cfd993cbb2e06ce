import {
  inspectValue,
  MAX_VALUE_BYTES,
  toKvError,
  valueBytes,
  viewKey,
  withOptions,
  type InspectedValue,
  type KeyRecord,
  type KeyView,
  type Namespace,
} from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { currentApi, useConnectionStatus, useOnAccessBack } from './session';

export type LoadedKey = { kind: 'found'; record: KeyRecord; value: InspectedValue };
type ShownKey = LoadedKey | Exclude<KeyView, { kind: 'found' }>;

/** A larger value is fetched only when the user asks for it. */
export const PREVIEW_LIMIT_BYTES = 5 * 1024 * 1024;

/** Only keys that a screen is showing. Key Detail and the editor above it share one. */
const openKeys = new Map<string, ReturnType<typeof createOpenKey>>();

function createOpenKey(id: string, namespace: Namespace, name: string) {
  const api = currentApi();
  const state = proxy({
    shown: null as ReturnType<typeof ref<ShownKey>> | null,
    /** Bytes received so far, or `null` while nothing is being loaded. */
    received: null as number | null,
    failure: null as string | null,
  });
  let loading = new AbortController();
  let maxBytes = PREVIEW_LIMIT_BYTES;
  let screens = 0;
  let unsubscribe = () => {};

  function show(view: KeyView) {
    state.shown = ref(
      view.kind === 'found'
        ? { kind: 'found', record: view.record, value: inspectValue(view.bytes) }
        : view,
    );
  }

  function stop() {
    loading.abort();
    state.received = null;
    state.failure = null;
  }

  async function load() {
    stop();
    const { signal } = (loading = new AbortController());
    state.received = 0;
    try {
      const view = await viewKey(withOptions(api, { signal }), namespace, name, {
        maxBytes,
        onProgress: (received) => {
          if (!signal.aborted) state.received = received;
        },
      });
      if (!signal.aborted) show(view);
    } catch (error) {
      if (!signal.aborted) state.failure = toKvError(error).message;
    }
    if (!signal.aborted) state.received = null;
  }

  /** A read would cost a request, and might still give what the write replaced. */
  function showOwnWrite(namespaceId: string, changed: ReadonlyMap<string, unknown>) {
    if (namespaceId !== namespace.id || !changed.has(name)) return;
    const record = api.recent.history(namespaceId, name).at(-1)?.after;
    stop();
    const { signal } = (loading = new AbortController());
    // In a task of its own: inspecting a large value would hold up the run that wrote it.
    api.clock.setTimer(0, () => {
      if (signal.aborted) return;
      show(record ? { kind: 'found', record, bytes: valueBytes(record) } : { kind: 'missing' });
    });
  }

  const openKey = {
    state,
    reload: () => void load(),
    loadWhole() {
      maxBytes = MAX_VALUE_BYTES;
      void load();
    },
    cancel() {
      maxBytes = PREVIEW_LIMIT_BYTES;
      stop();
    },
    /** Keeps the key loaded until the returned function is called. */
    hold(): () => void {
      if (screens++ === 0) {
        openKeys.set(id, openKey);
        unsubscribe = api.recent.subscribe(showOwnWrite);
        void load();
      }
      return () => {
        if (--screens > 0) return;
        openKeys.delete(id);
        unsubscribe();
        stop();
      };
    },
  };
  return openKey;
}

/** One key with its value, following the app's own writes for as long as the screen is open. */
export function useOpenKey(namespace: Namespace, name: string) {
  const id = `${namespace.id}/${name}`;
  const [openKey] = useState(() => openKeys.get(id) ?? createOpenKey(id, namespace, name));
  useEffect(() => openKey.hold(), [openKey]);
  const { online } = useConnectionStatus();
  useEffect(() => {
    if (online && openKey.state.failure) openKey.reload();
  }, [online, openKey]);
  useOnAccessBack(namespace.account.id, () => openKey.state.failure && openKey.reload());

  const { shown, received, failure } = useSnapshot(openKey.state);
  const { reload, loadWhole, cancel } = openKey;
  return { shown, received, failure, reload, loadWhole, cancel };
}

export type OpenKey = ReturnType<typeof useOpenKey>;
