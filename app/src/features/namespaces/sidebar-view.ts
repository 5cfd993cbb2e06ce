import { proxy, useSnapshot } from 'valtio';
import { currentSession, onAccountsGone } from '../../state/session';

// Kept out here because the Sidebar is mounted afresh when a resize turns it into a pane.
const view = proxy({ filter: '', collapsed: [] as readonly string[] });

onAccountsGone(({ accountIds }) => {
  view.collapsed = view.collapsed.filter((id) => !accountIds.has(id));
  if (currentSession().state.accounts.length === 0) view.filter = '';
});

/** Synchronous, or the filter field would lose its caret. */
export const useSidebarView = () => useSnapshot(view, { sync: true });

export function setSidebarFilter(filter: string): void {
  view.filter = filter;
}

export function toggleAccount(accountId: string): void {
  view.collapsed = view.collapsed.includes(accountId)
    ? view.collapsed.filter((id) => id !== accountId)
    : [...view.collapsed, accountId];
}
