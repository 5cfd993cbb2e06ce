import {
  createConnection,
  createSession,
  systemClock,
  type Access,
  type AccountOverview,
  type Kv,
  type Namespace,
  type Secrets,
  type Session,
} from '@cloud-kv/core';
import { proxy, ref, subscribe, useSnapshot } from 'valtio';
import { config } from '../platform/config';
import { platformFetch } from '../platform/fetch';
import { memorySecrets } from '../platform/memory-secrets';
import { newId } from '../platform/new-id';
import { credentialSecrets } from '../platform/secrets';

type Server = Omit<Parameters<typeof createConnection>[0], 'clock'>;

function open(server: Server, secrets: Secrets) {
  const connection = createConnection({ ...server, clock: systemClock });
  return ref({ connection, session: createSession({ connection, secrets, newId }) });
}

const real = open(
  { fetch: platformFetch, apiBaseUrl: config.apiBaseUrl, oauth: config.oauth },
  credentialSecrets,
);

/** The demo takes the real session's place for a while, and shares nothing with it. */
const current = proxy({ cloud: real });
const resetListeners = new Set<() => void>();
const dropData = () => resetListeners.forEach((drop) => drop());

// Only a sign-out that takes accounts away drops data: a refresh must never end anyone's work.
let before = { identities: 0, accounts: 0 };
subscribe(real.session.state, () => {
  const { identities, accounts } = real.session.state;
  if (identities.length < before.identities && accounts.length < before.accounts) dropData();
  before = { identities: identities.length, accounts: accounts.length };
});

export const currentSession = (): Session => current.cloud.session;
export const currentApi = (): Kv => currentSession().api;

/** Calls `drop` when an account is signed out of or the demo is left: what was loaded must go. */
export function onSessionReset(drop: () => void): void {
  resetListeners.add(drop);
}

/** Resolves once the stored sign-ins are read. Their accounts load after that. */
export async function restoreSession(): Promise<void> {
  await real.session.restore();
  void real.session.refresh();
}

export async function enterDemo(): Promise<void> {
  const { createDemo } = await import('@cloud-kv/stand-in/demo');
  const { fetch, apiBaseUrl, token } = createDemo();
  const demo = open({ fetch, apiBaseUrl }, memorySecrets());
  await demo.session.signInWithToken({ token });
  current.cloud = demo;
}

export function leaveDemo(): void {
  if (current.cloud === real) return;
  current.cloud.connection.close();
  current.cloud = real;
  dropData();
}

export function setForeground(foreground: boolean): void {
  for (const { connection } of [real, current.cloud]) connection.status.foreground = foreground;
}

/** For when the device says that its network changed. Signed out, nothing is sent. */
export function checkNetwork(): void {
  const { connection, session } = current.cloud;
  if (session.state.identities.length > 0) void connection.checkNetwork();
}

const withId = (accounts: readonly AccountOverview[], namespaceId: string | undefined) =>
  accounts.flatMap(({ namespaces }) => namespaces ?? []).find(({ id }) => id === namespaceId);

export const findNamespace = (id: string) => withId(currentSession().state.accounts, id);

function useCloud() {
  return useSnapshot(current).cloud;
}

export const useSession = () => useSnapshot(useCloud().session.state);
export const useConnectionStatus = () => useSnapshot(useCloud().connection.status);
export const useIsDemo = () => useCloud() !== real;
export const useIsSignedIn = () => useSession().identities.length > 0;

/** `undefined` once it is deleted, or out of reach. */
export function useNamespace(id: string | undefined): Namespace | undefined {
  return withId(useSession().accounts, id);
}

export function useAccess(accountId: string | undefined): Access {
  return useSession().accounts.find(({ id }) => id === accountId)?.access ?? 'signed-out';
}

/** Whether to show write controls. Being offline disables them, and does not hide them. */
export function useCanWrite(namespace: Namespace | undefined): boolean {
  return useAccess(namespace?.account.id) === 'write';
}
