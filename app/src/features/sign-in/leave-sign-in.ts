import { closeScreen, findScreen, openSidebar } from '../../navigation';

/** A new sign-in ends at its accounts. A renewed one goes back to the work that it interrupted. */
export function leaveSignIn(replaces: string | undefined): void {
  if (!replaces) return openSidebar();
  const first = findScreen('AddSignIn', { replaces }) ?? findScreen('TokenEntry', { replaces });
  if (first) closeScreen(first);
}
