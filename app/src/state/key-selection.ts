import { branchId, isBelow, splitKey, type KeyEntry, type KeyScope } from '@cloud-kv/core';
import { proxy, ref } from 'valtio';
import { currentApi, onAccountsGone } from './session';

/** What is selected is always of one namespace, as every action on it is. */
export type Selected = {
  namespaceId: string;
  keys: ReadonlyMap<string, KeyEntry>;
  /** By `branchId`. Each stands for all its keys, so nothing below one is selected by itself. */
  branches: ReadonlyMap<string, string[]>;
};

export const toScope = ({ keys, branches }: Selected): KeyScope => ({
  kind: 'keys',
  entries: [...keys.values()],
  branches: [...branches.values()],
});

export type KeySelection = ReturnType<typeof createKeySelection>;

function createKeySelection() {
  const state = proxy({ selected: null as Selected | null });
  let stopFollowing: (() => void) | null = null;

  function change(
    namespaceId: string,
    edit: (keys: Map<string, KeyEntry>, branches: Map<string, string[]>) => void,
  ) {
    const before = state.selected?.namespaceId === namespaceId ? state.selected : null;
    const [keys, branches] = [new Map(before?.keys), new Map(before?.branches)];
    edit(keys, branches);
    if (branches.size > 0) {
      for (const name of keys.keys()) if (isBelow(branches, splitKey(name))) keys.delete(name);
      for (const [id, segments] of branches) if (isBelow(branches, segments)) branches.delete(id);
    }
    stopFollowing ??= currentApi().store.onWrites(follow);
    state.selected = ref({ namespaceId, keys, branches });
  }

  /** A cancelled review keeps the selection. It ends once one of its keys has changed. */
  function follow(namespaceId: string, writes: readonly { name: string }[]) {
    if (namespaceId !== state.selected?.namespaceId) return;
    const { keys, branches } = state.selected;
    if (writes.some(({ name }) => keys.has(name) || isBelow(branches, splitKey(name)))) end();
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

    /** Starts selecting, if that has not begun, and adds these keys and branches. */
    add(namespaceId: string, entries: readonly KeyEntry[] = [], paths: readonly string[][] = []) {
      change(namespaceId, (keys, branches) => {
        for (const entry of entries) keys.set(entry.name, entry);
        for (const segments of paths) branches.set(branchId(segments), segments);
      });
    },

    toggle(namespaceId: string, entry: KeyEntry) {
      change(namespaceId, (keys) => keys.delete(entry.name) || keys.set(entry.name, entry));
    },

    toggleBranch(namespaceId: string, segments: string[]) {
      const id = branchId(segments);
      change(namespaceId, (_, branches) => branches.delete(id) || branches.set(id, segments));
    },

    /** Drops the selected keys that are not among those that the screen still shows. */
    keepOnly(shown: readonly KeyEntry[]) {
      if (!state.selected?.keys.size) return;
      const { namespaceId, keys } = state.selected;
      const kept = shown.filter(({ name }) => keys.has(name));
      if (kept.length === keys.size) return;
      change(namespaceId, (next) => {
        next.clear();
        for (const entry of kept) next.set(entry.name, entry);
      });
    },
  };
}

/** It lasts across branches, so keys from several can be gathered. */
export const treeSelection = createKeySelection();
export const searchSelection = createKeySelection();
