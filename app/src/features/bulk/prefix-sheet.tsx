import type { NameScope, Namespace } from '@cloud-kv/core';
import { useState } from 'react';
import { listingOf } from '../../state/listings';
import { shortened, visibleText } from '../../ui';
import { NameSheet } from './name-sheet';

type Props = {
  title: string;
  subtitle: string;
  scope: NameScope;
  namespace: Namespace;
  onReview: (prefix: string) => void;
};

/** Asks what is to take the place of a scope's prefix. */
export function PrefixSheet({ scope, onReview, ...sheet }: Props) {
  const isBranch = scope.kind === 'branch';
  const [current] = useState(() =>
    isBranch ? listingOf(sheet.namespace).state.keys.prefixOf(scope.segments) : scope.prefix,
  );
  // A branch spans both separators, and each of its keys keeps the one that it has.
  const toPrefix = (typed: string) => (isBranch ? typed.replace(/[:/]$/, '') : typed);

  function problem(typed: string): string | null {
    if (toPrefix(typed) === toPrefix(current)) return 'Choose another prefix';
    return isBranch && typed === '' ? 'A branch needs a name' : null;
  }

  return (
    <NameSheet
      {...sheet}
      label="New prefix"
      initial={current}
      hint={`Takes the place of “${shortened(visibleText(current), 64)}”.${isBranch ? ' Each key keeps its own : or / after it.' : ''}`}
      problem={problem}
      onReview={(typed) => onReview(toPrefix(typed))}
    />
  );
}
