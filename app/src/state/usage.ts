// What is known of who uses each namespace, and how much. Reading it here fetches nothing.

import type { Binding, BindingsCheck, Namespace, Size } from '@cloud-kv/core';
import { proxy, useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';
import { useCurrentSession } from './session';
import { useSnapshotInSlices } from './use-snapshot-in-slices';

const NONE: readonly Binding[] = [];
const NOT_STARTED = proxy<Partial<BindingsCheck['state']>>({});

export const useUsage = () => useSnapshotInSlices(useCurrentSession().usage.state);

/** Those found so far. None does not mean that the namespace is unused. */
export const useBindings = (namespaceId: string) => useUsage().bindings[namespaceId] ?? NONE;

/** Whether every Worker and Pages project of the account has been read. */
export function useIsCheckedWhole(accountId: string): boolean {
  const { status, progress } = useSnapshotInSlices(
    useUsage().checks[accountId]?.state ?? NOT_STARTED,
  );
  return status === 'done' && !progress?.gaps.workers && !progress?.gaps.pages;
}

export function useKnownSize({ id, account }: Namespace): Size | null {
  return useUsage().accounts[account.id]?.answer?.figures.namespaces.get(id)?.size ?? null;
}

// Cloudflare does not tell a token which plan its account is on, so the user says.

const paid = rememberedByAccount('paid-plan', z.boolean());

export const isPaid = (accountId: string) => paid[accountId] ?? false;

export function setPaid(accountId: string, isOnPaidPlan: boolean): void {
  paid[accountId] = isOnPaidPlan;
}

export const useIsPaid = (accountId: string) => useSnapshot(paid)[accountId] ?? false;
