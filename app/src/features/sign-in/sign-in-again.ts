import type { IdentityOverview } from '@cloud-kv/core';
import { push } from '../../navigation';

/** Starts a sign-in of the same kind, which takes this one's place once it succeeds. */
export function signInAgain({ id, kind }: Pick<IdentityOverview, 'id' | 'kind'>): void {
  push(kind === 'token' ? 'TokenEntry' : 'AddSignIn', { replaces: id });
}
