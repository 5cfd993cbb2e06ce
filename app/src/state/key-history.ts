// One key's History: from the device where history is kept, and otherwise from Activity.

import { versionsOf, type KeptEntry, type KeyVersion, type Namespace } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { activityEntries, forgetKey, useActivity, withoutKey } from './activity';
import { history, useKeptChanges } from './history';
import { isDemo } from './session';

function entriesInMemory(namespace: Namespace, name: string): KeptEntry[] {
  const kept = new Set(history.state.changes.map(({ id }) => id));
  const notKept = activityEntries().filter(({ id }) => !kept.has(id));
  return notKept.reverse().flatMap(({ id, at, changes, counts, bulk }) => {
    const isUnsure = !bulk && counts.unconfirmed > 0;
    return changes
      .filter((change) => change.name === name && change.namespace.id === namespace.id)
      .map((change) => ({ ...change, changeId: id, at, isUnsure }));
  });
}

/** Newest first, and `null` until it has been read. */
export function useKeyHistory(namespace: Namespace, name: string): KeyVersion[] | null {
  const [versions, setVersions] = useState<KeyVersion[] | null>(null);
  // It is read again when a change comes to rest or is erased, and not as a run moves on.
  const edition = JSON.stringify([
    useKeptChanges().map(({ id, at, summary }) => [id, at, summary.gap]),
    useActivity().map(({ id, changes }) => [id, changes.length]),
  ]);

  useEffect(() => {
    const reading = new AbortController();
    const stored = isDemo()
      ? Promise.resolve([])
      : history.entriesOf({ namespace, name }, reading.signal);
    void stored.then((kept) => {
      if (reading.signal.aborted) return;
      setVersions(versionsOf([...kept, ...entriesInMemory(namespace, name)]));
    });
    return () => reading.abort();
  }, [namespace, name, edition]);

  return versions;
}

export async function eraseKeyHistory(namespace: Namespace, name: string): Promise<void> {
  forgetKey(namespace, name);
  if (!isDemo()) await history.eraseKey({ namespace, name }, (it) => withoutKey(it, name));
}
