// Where a sign-in starts, and where it ends.

import type { Account, IdentityOverview } from '@cloud-kv/core';
import {
  afterDiscardingDrafts,
  askToDiscardStaged,
  closeScreen,
  findScreen,
  openSidebar,
  push,
  type SignInPurpose,
} from '../../navigation';
import { leaveDemo } from '../../state/session';
import { countStaged } from '../../state/staged';
import { dismissToast } from '../../ui';

/** Starts a sign-in of the same kind and access, which takes this one's place once it succeeds. */
export function signInAgain(
  { id, kind, readOnly }: Pick<IdentityOverview, 'id' | 'kind' | 'readOnly'>,
  mustReach?: Account,
): void {
  const purpose = { replaces: id, mustReach };
  if (kind === 'token') push('TokenEntry', { ...purpose, readOnly });
  else push('AddSignIn', purpose);
}

/** A new sign-in ends at its accounts. Any other goes back to the work that it interrupted. */
export function leaveSignIn(purpose: SignInPurpose, routeKey: string): void {
  if (!purpose.replaces && !purpose.mustReach && !purpose.keepPlace) return openSidebar();
  closeScreen(findScreen('AddSignIn', purpose) ?? routeKey);
}

export async function askToLeaveDemo(): Promise<void> {
  if (countStaged() > 0 && !(await askToDiscardStaged('They end with the demo.'))) return;
  afterDiscardingDrafts(() => {
    // Its Undo would otherwise stay on Welcome.
    dismissToast();
    leaveDemo();
  });
}
