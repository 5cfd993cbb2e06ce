// Which accounts each sign-in has reached. With that, an account's part of the store shows before
// the account has loaded, and is wiped by a sign-out that comes before it ever does, as it may
// offline. In a browser a pasted token can be kept here too.

import { createCredentialStore, credentialSchema, type IdentityOverview } from '@cloud-kv/core';
import { Platform } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { credentialSecrets } from '../platform/secrets';
import { announceSignOut, onSignOut, realSession } from './session';
import { onVaultOpen, vault } from './vault';

const ACCOUNTS = 'accounts.';
const TOKEN = 'token.';

/** Account IDs, by sign-in. */
const reached = new Map<string, readonly string[]>();
const listeners = new Set<(accountId: string) => void>();
const credentials = createCredentialStore(credentialSecrets);

/** The accounts of those who are signed in, loaded or not. The demo's are never among them. */
export const ownAccounts = (): ReadonlySet<string> => new Set([...reached.values()].flat());

/** Calls the listener with each account that joins them. */
export const onOwnAccount = (listener: (accountId: string) => void) => void listeners.add(listener);

const save = (id: string) => void vault.write(ACCOUNTS + id, JSON.stringify(reached.get(id)));

function addAccounts(id: string, accountIds: readonly string[]): boolean {
  const known = reached.get(id) ?? [];
  const all = [...new Set([...known, ...accountIds])];
  const own = ownAccounts();
  reached.set(id, all);
  for (const added of all) if (!own.has(added)) listeners.forEach((listener) => listener(added));
  return all.length > known.length;
}

function forgetSignIn(id: string, accountIds: readonly string[]): void {
  reached.delete(id);
  const own = ownAccounts();
  const gone = accountIds.filter((accountId) => !own.has(accountId));
  void vault.remove((name) => name === TOKEN + id);
  if (gone.length > 0) announceSignOut({ accountIds: new Set(gone), namespaceIds: new Set() });
  // Last, so that the next start can finish a wipe that a kill cuts short.
  void vault.remove((name) => name === ACCOUNTS + id);
}

function noteArrivals(identities: readonly IdentityOverview[]): void {
  for (const { id, accountIds } of identities) if (addAccounts(id, accountIds)) save(id);
}

function noteDepartures(): void {
  const { identities } = realSession.state;

  for (const [id, accountIds] of reached) {
    if (!identities.some((identity) => identity.id === id)) forgetSignIn(id, accountIds);
  }
}

subscribeKey(realSession.state, 'identities', noteArrivals, true);
// This one runs later, when the session has announced the accounts that it had loaded.
subscribeKey(realSession.state, 'identities', noteDepartures);
onVaultOpen(() => reached.forEach((_, id) => save(id)));
onSignOut(({ accountIds }) => {
  for (const [id, known] of reached) {
    const left = known.filter((accountId) => !accountIds.has(accountId));
    reached.set(id, left);
    if (left.length < known.length) save(id);
  }
});
// Signing out in one tab signs out every tab that shares the token.
vault.onChangeElsewhere((piece) => {
  if (!piece.startsWith(TOKEN)) return;
  const id = piece.slice(TOKEN.length);
  void isTokenKept(id).then((isKept) => (isKept ? null : realSession.signOut(id)));
});

async function readAll<T>(prefix: string, schema: z.ZodType<T>): Promise<Map<string, T>> {
  const found = new Map<string, T>();
  for (const name of (await vault.names()).filter((it) => it.startsWith(prefix))) {
    const value = await vault.read(name, (text) => schema.parse(JSON.parse(text)));
    if (value) found.set(name.slice(prefix.length), value);
  }
  return found;
}

/** Reads the stored sign-ins, and resolves. Their accounts load after that. */
export async function restoreSignIns(): Promise<void> {
  for (const kept of (await readAll(TOKEN, credentialSchema)).values())
    await credentials.save(kept);
  const stored = await readAll(ACCOUNTS, z.array(z.string()));
  // Android can mount the app anew, and a sign-in that then cannot be read has not signed out.
  reached.clear();
  await realSession.restore();
  const { identities, storageDamaged } = realSession.state;
  for (const { id } of identities) addAccounts(id, stored.get(id) ?? []);
  for (const [id, accountIds] of storageDamaged ? [] : stored) {
    // A page that closed took its sign-in along, and did not sign out.
    if (!reached.has(id)) forgetSignIn(id, Platform.OS === 'web' ? [] : accountIds);
  }
  void realSession.refresh();
}

/** For a browser: turns remembering on, and keeps the token that has just signed in. */
export async function keepNewestToken(): Promise<void> {
  const newest = (await credentials.load()).credentials.at(-1);
  await vault.turnOn();
  if (newest && reached.has(newest.id))
    await vault.write(TOKEN + newest.id, JSON.stringify(newest));
}

export const isTokenKept = async (id: string) => (await vault.names()).includes(TOKEN + id);
