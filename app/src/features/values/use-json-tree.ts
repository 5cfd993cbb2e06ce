import { findNodes, jsonPath, treeNodes, type JsonField } from '@cloud-kv/core';
import { useCallback, useState } from 'react';

const NO_PATHS: ReadonlySet<string> = new Set();

/** Folds are kept by path, so that they outlast an edit that moves the fields. */
export function useJsonTree(text: string) {
  const [query, setQuery] = useState('');
  const [{ allFolded, exceptions }, setFolds] = useState({
    allFolded: false,
    exceptions: NO_PATHS,
  });

  const nodes = useCallback(() => {
    if (query !== '') return findNodes(text, query);
    return treeNodes(
      text,
      (field) => allFolded !== (exceptions.size > 0 && exceptions.has(jsonPath(field))),
    );
  }, [text, query, allFolded, exceptions]);

  function toggle(field: JsonField) {
    const path = jsonPath(field);
    const toggled = new Set(exceptions);
    if (!toggled.delete(path)) toggled.add(path);
    setFolds({ allFolded, exceptions: toggled });
  }

  const toggleAll = () => setFolds({ allFolded: !allFolded, exceptions: NO_PATHS });

  return { nodes, query, setQuery, allFolded, toggle, toggleAll };
}

export type JsonTree = ReturnType<typeof useJsonTree>;
