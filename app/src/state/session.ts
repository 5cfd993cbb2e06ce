import {
  accountIdsOf,
  createConnection,
  createSession,
  systemClock,
  type Access,
  type AccountOverview,
  type GoneAccounts,
  type Kv,
  type Namespace,
  type Plan,
  type Secrets,
  type Session,
} from '@cloud-kv/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { config } from '../platform/config';
import { platformFetch } from '../platform/fetch';
import { memorySecrets } from '../platform/memory-secrets';
import { newId } from '../platform/new-id';
import { credentialSecrets } from '../platform/secrets';

type Server = Omit<Parameters<typeof createConnection>[0], 'clock'>;

type Drop = (gone: GoneAccounts) => void;

const goneListeners = new Set<Drop>();
const signOutListeners = new Set<Drop>();

const announceGone: Drop = (gone) => goneListeners.forEach((drop) => drop(gone));

export function announceSignOut(gone: GoneAccounts): void {
  signOutListeners.forEach((drop) => drop(gone));
  announceGone(gone);
}

function open(server: Server, secrets: Secrets, announce: Drop) {
  const connection = createConnection({ ...server, clock: systemClock });
  const session = createSession({ connection, secrets, newId });
  session.onAccountsGone(announce);
  return ref({ connection, session });
}

const real = open(
  { fetch: platformFetch, apiBaseUrl: config.apiBaseUrl, oauth: config.oauth },
  credentialSecrets,
  announceSignOut,
);

/** The demo takes the real session's place for a while, and shares nothing with it. */
const current = proxy({ cloud: real });

export const realSession: Session = real.session;
export const isDemo = () => current.cloud !== real;
export const currentSession = (): Session => current.cloud.session;
export const currentApi = (): Kv => currentSession().api;

/**
 * Calls `drop` when signing out, a replaced sign-in or leaving the demo takes accounts away.
 * What was loaded from those accounts must go, and what belongs to the others must stay.
 */
export function onAccountsGone(drop: Drop): void {
  goneListeners.add(drop);
}

/** As `onAccountsGone` and before it, but never for the demo: for what is stored on the device. */
export function onSignOut(drop: Drop): void {
  signOutListeners.add(drop);
}

/** Resolves to what the demo has pinned and labelled. */
export async function enterDemo() {
  const { createDemo } = await import('@cloud-kv/stand-in/demo');
  const { fetch, apiBaseUrl, token, home } = createDemo();
  const demo = open({ fetch, apiBaseUrl }, memorySecrets(), announceGone);
  await demo.session.signInWithToken({ token });
  current.cloud = demo;
  return home;
}

export function leaveDemo(): void {
  if (current.cloud === real) return;
  const demo = current.cloud;
  current.cloud = real;
  demo.session.close();
}

export function setForeground(foreground: boolean): void {
  for (const { connection } of [real, current.cloud]) connection.status.foreground = foreground;
}

/** For when the device says that its network changed. Signed out, nothing is sent. */
export function checkNetwork(): void {
  const { connection, session } = current.cloud;
  if (session.state.identities.length > 0) void connection.checkNetwork().then(session.recheck);
}

const withId = (accounts: readonly AccountOverview[], namespaceId: string | undefined) =>
  accounts.flatMap((it) => it.namespaces ?? it.remembered).find(({ id }) => id === namespaceId);

export const findNamespace = (id: string) => withId(currentSession().state.accounts, id);

function useCloud() {
  return useSnapshot(current).cloud;
}

export const useCurrentSession = (): Session => useCloud().session;
export const useSession = () => useSnapshot(useCloud().session.state);
export const useConnectionStatus = () => useSnapshot(useCloud().connection.status);
export const useIsDemo = () => useCloud() !== real;
export const useIsSignedIn = () => useSession().identities.length > 0;

/** `undefined` once it is deleted, or out of reach. */
export function useNamespace(id: string | undefined): Namespace | undefined {
  return withId(useSession().accounts, id);
}

/** `undefined` once no sign-in reaches it. */
export const useAccount = (accountId: string | undefined) =>
  useSession().accounts.find(({ id }) => id === accountId);

export function useAccess(accountId: string | undefined): Access {
  return useAccount(accountId)?.access ?? 'signed-out';
}

/** Calls `retry` when an account that could not be read can be again, as after a new sign-in. */
export function useOnAccessBack(accountId: string, retry: () => void): void {
  const canRead = useAccount(accountId)?.obstacles.read === null;
  const couldRead = useRef(canRead);
  const onBack = useEffectEvent(retry);
  useEffect(() => {
    if (canRead && !couldRead.current) onBack();
    couldRead.current = canRead;
  }, [canRead]);
}

/** Whether a plan writes to one of these accounts, or reads from one. */
export const touches = (plan: Plan, accountIds: ReadonlySet<string>) =>
  accountIdsOf(plan).some((id) => accountIds.has(id));
