import { proxy, useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from '../../state/remembered';

const collapsed = rememberedByAccount('collapsed', z.boolean());
// Kept out here because the Sidebar is mounted afresh when a resize turns it into a pane.
const view = proxy({ showsHidden: false });

export const useSidebarView = () => ({
  collapsed: useSnapshot(collapsed),
  showsHidden: useSnapshot(view).showsHidden,
});

export function toggleAccount(accountId: string): void {
  collapsed[accountId] = !collapsed[accountId];
}

export function toggleHidden(): void {
  view.showsHidden = !view.showsHidden;
}
