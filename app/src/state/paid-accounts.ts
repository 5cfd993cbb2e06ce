// Cloudflare does not tell a token which plan its account is on, so the user says.

import { proxy, useSnapshot } from 'valtio';
import { onSessionReset } from './session';

const accounts = proxy<{ paid: Record<string, boolean> }>({ paid: {} });
onSessionReset(() => (accounts.paid = {}));

export const isPaid = (accountId: string) => accounts.paid[accountId] ?? false;

export function setPaid(accountId: string, paid: boolean): void {
  accounts.paid[accountId] = paid;
}

export const useIsPaid = (accountId: string) => useSnapshot(accounts).paid[accountId] ?? false;
