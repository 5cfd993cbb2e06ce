// Cloudflare does not tell a token which plan its account is on, so the user says.

import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';

const paid = rememberedByAccount('paid-plan', z.boolean());

export const isPaid = (accountId: string) => paid[accountId] ?? false;

export function setPaid(accountId: string, isOnPaidPlan: boolean): void {
  paid[accountId] = isOnPaidPlan;
}

export const useIsPaid = (accountId: string) => useSnapshot(paid)[accountId] ?? false;
