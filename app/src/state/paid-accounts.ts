// Cloudflare does not tell a token which plan its account is on, so the user says.

import { proxy, useSnapshot } from 'valtio';
import { onAccountsGone } from './session';

const accounts = proxy<{ paid: Record<string, boolean> }>({ paid: {} });
onAccountsGone(({ accountIds }) => accountIds.forEach((id) => delete accounts.paid[id]));

export const isPaid = (accountId: string) => accounts.paid[accountId] ?? false;

export function setPaid(accountId: string, paid: boolean): void {
  accounts.paid[accountId] = paid;
}

export const useIsPaid = (accountId: string) => useSnapshot(accounts).paid[accountId] ?? false;
