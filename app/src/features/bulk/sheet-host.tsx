// Turning a tablet moves the tree into a pane and mounts it anew. So the sheet that asks for a name
// or an expiration, and what was typed into it, live above every screen.

import { useDeferredValue, type ReactElement } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { onAccountsGone } from '../../state/session';
import type { ExpirationInput } from '../expiration';

const open = proxy<{ sheet: { element: ReactElement } | null }>({ sheet: null });

/** What was last typed for each question, so that neither a stray tap nor Cancel loses it. */
export const drafts = {
  names: new Map<string, string>(),
  expirations: new Map<string, ExpirationInput>(),
  forms: new Map<string, object>(),
};

/** For when their plan is confirmed. */
export function forgetDrafts(): void {
  for (const kept of Object.values(drafts)) kept.clear();
}

export const showSheet = (element: ReactElement) => void (open.sheet = ref({ element }));
export const closeSheet = () => void (open.sheet = null);

onAccountsGone(() => {
  closeSheet();
  forgetDrafts();
});

/** Mounted once. */
export function SheetHost() {
  const { sheet } = useSnapshot(open) as typeof open;
  // It opens in slices, and closes at once.
  return useDeferredValue(sheet) === sheet && sheet?.element;
}
