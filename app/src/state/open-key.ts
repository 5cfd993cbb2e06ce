import type { Namespace } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { currentApi, useConnectionStatus, useOnAccessBack } from './session';

export type { LoadedKey } from '@cloud-kv/core';

/** One key with its value, which the store keeps true for as long as the screen is open. */
export function useOpenKey(namespace: Namespace, name: string) {
  const [{ openKey, hold }] = useState(() => {
    const { store } = currentApi();
    return { openKey: store.openKey(namespace, name), hold: () => store.holdKey(namespace, name) };
  });
  useEffect(hold, [hold]);
  const { online } = useConnectionStatus();
  useEffect(() => {
    if (online && openKey.state.failure) void openKey.reload();
  }, [online, openKey]);
  useOnAccessBack(namespace.account.id, () => openKey.state.failure && void openKey.reload());

  const { failure, ...state } = useSnapshot(openKey.state);
  return {
    ...state,
    failure: failure?.message ?? null,
    reload: () => void openKey.reload(),
    loadWhole: openKey.loadWhole,
    cancel: openKey.cancel,
  };
}

export type OpenKey = ReturnType<typeof useOpenKey>;
