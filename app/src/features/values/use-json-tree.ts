import { findNodes, isInside, treeNodes, type TreeNode } from '@cloud-kv/core';
import { useCallback, useState } from 'react';

type Folds = {
  allFolded: boolean;
  /** Whether each row that the user has tapped is folded. */
  tapped: ReadonlyMap<string, boolean>;
  /** The field that was last asked for. All that it lies in is open. */
  revealed: { path: string } | null;
};

const OPEN: Folds = { allFolded: false, tapped: new Map(), revealed: null };
/** In a longer text, to reach a field through open rows would take seconds. */
const LONG_TEXT = 100_000;

/** Folds are kept by path, so that they outlast an edit that moves the fields. */
export function useJsonTree(text: string) {
  const [query, setQuery] = useState('');
  const [folds, setFolds] = useState(OPEN);
  const { allFolded, tapped, revealed } = folds;

  const nodes = useCallback(() => {
    if (query !== '') return findNodes(text, query);
    return treeNodes(text, (path, inString) => {
      const holdsRevealed = revealed !== null && isInside(revealed.path, path);
      return tapped.get(path) ?? (!holdsRevealed && (inString || allFolded));
    });
  }, [text, query, allFolded, tapped, revealed]);

  const toggle = ({ path, fold }: TreeNode) =>
    setFolds({ ...folds, tapped: new Map(tapped).set(path, fold === 'open') });

  const toggleAll = () => setFolds({ ...OPEN, allFolded: !allFolded });

  /** Shows a field among its siblings. A field that was found has the rest folded away. */
  function reveal(path: string) {
    const foldsRest = query !== '' || text.length > LONG_TEXT;
    const kept = foldsRest ? [] : [...tapped].filter(([outer]) => !isInside(path, outer));
    setQuery('');
    setFolds({ allFolded: allFolded || foldsRest, tapped: new Map(kept), revealed: { path } });
  }

  return { nodes, query, setQuery, allFolded, revealed, toggle, toggleAll, reveal };
}

export type JsonTree = ReturnType<typeof useJsonTree>;
