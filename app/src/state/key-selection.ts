import type { KeyEntry } from '@cloud-kv/core';
import { proxy, ref } from 'valtio';
import { currentApi, onAccountsGone } from './session';

/** Selected keys are always of one namespace, as every action on them is. */
type Selected = { namespaceId: string; keys: ReadonlyMap<string, KeyEntry> };

export type KeySelection = ReturnType<typeof createKeySelection>;

function createKeySelection() {
  const state = proxy({ selected: null as Selected | null });
  let stopFollowing: (() => void) | null = null;

  const keysIn = (namespaceId: string) =>
    new Map(state.selected?.namespaceId === namespaceId ? state.selected.keys : []);

  function set(namespaceId: string, keys: Selected['keys']) {
    stopFollowing ??= currentApi().store.onWrites(follow);
    state.selected = ref({ namespaceId, keys });
  }

  /** A cancelled review keeps the selection. It ends once one of its keys has changed. */
  function follow(namespaceId: string, writes: readonly { name: string }[]) {
    if (namespaceId !== state.selected?.namespaceId) return;
    const { keys } = state.selected;
    if (writes.some(({ name }) => keys.has(name))) end();
  }

  function end() {
    stopFollowing?.();
    stopFollowing = null;
    state.selected = null;
  }

  onAccountsGone(({ namespaceIds }) => {
    if (state.selected && namespaceIds.has(state.selected.namespaceId)) end();
  });

  return {
    state,
    end,
    /** Starts selecting, if that has not begun, and adds `entries`. */
    add(namespaceId: string, entries: readonly KeyEntry[] = []) {
      const keys = keysIn(namespaceId);
      for (const entry of entries) keys.set(entry.name, entry);
      set(namespaceId, keys);
    },
    toggle(namespaceId: string, entry: KeyEntry) {
      const keys = keysIn(namespaceId);
      if (!keys.delete(entry.name)) keys.set(entry.name, entry);
      set(namespaceId, keys);
    },
  };
}

/** It lasts across branches, so keys from several can be gathered. */
export const treeSelection = createKeySelection();
export const searchSelection = createKeySelection();
