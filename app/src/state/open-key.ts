import type { LoadedKey, Namespace } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { currentApi, useAccount, useConnectionStatus, useOnAccessBack } from './session';
import { useSnapshotInSlices } from './use-snapshot-in-slices';

export type { LoadedKey };

/**
 * One key with its value, which the store keeps true for as long as the screen is open.
 * `byItself` is for a key that the user did not just ask for: reading it never lists.
 */
export function useOpenKey(namespace: Namespace, name: string, { byItself = false } = {}) {
  const [{ openKey, hold, reload }] = useState(() => {
    const { store } = currentApi();
    const key = store.openKey(namespace, name);
    return {
      openKey: key,
      hold: () => store.holdKey(namespace, name, { byItself }),
      reload: () => void key.reload({ byItself }),
    };
  });
  useEffect(hold, [hold]);
  const { online } = useConnectionStatus();
  // The session asks again by itself while Cloudflare fails, and so tells when that is over.
  const account = useAccount(namespace.account.id);
  const isAnswering = !!account?.namespaces && !account.problem;
  useEffect(() => {
    if (online && openKey.state.failure) void openKey.reload({ byItself: true });
  }, [online, isAnswering, openKey]);
  useOnAccessBack(namespace.account.id, () => openKey.state.failure && reload());

  const { failure, ...state } = useSnapshotInSlices(openKey.state);
  return {
    ...state,
    failure: failure?.message ?? null,
    reload,
    loadWhole: openKey.loadWhole,
    cancel: openKey.cancel,
  };
}

export type OpenKey = ReturnType<typeof useOpenKey>;

/**
 * The key as a read made after the screen opened has found it, and not as a screen below had it.
 * It then stays the same, whatever happens to the key.
 */
export function useKeyAsOpened(namespace: Namespace, name: string) {
  const openKey = useOpenKey(namespace, name);
  const [wasRead, setWasRead] = useState(false);
  const [opened, setOpened] = useState<LoadedKey>();
  const [reload] = useState(() => currentApi().store.openKey(namespace, name).reload);
  useEffect(() => void reload().then(() => setWasRead(true)), [reload]);

  const { shown, received, failure } = openKey;
  const isCurrent = wasRead && received === null && !failure;
  if (!opened && isCurrent && shown?.kind === 'found') setOpened(shown);
  return { openKey, opened };
}
