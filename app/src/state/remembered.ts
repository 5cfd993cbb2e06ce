// State that outlasts the app while "Remember on this device" is on, and otherwise lasts until it
// closes. It is for names and choices, never for values. Declare it once, at the top of a module:
//
//   const view = remembered('view', z.object({ tab: z.string() }), { tab: 'JSON' });
//   const pins = rememberedByAccount('pins', z.array(z.string()));
//
// Each is an ordinary valtio proxy of plain JSON: change it in place, and read it with useSnapshot.
// Its name and shape are a stored format, so a later schema must accept what an earlier one did.

import { accountTag } from '@cloud-kv/core';
import { proxy, subscribe } from 'valtio';
import type { z } from 'zod';
import { onOwnAccount, ownAccounts } from './remembered-sign-ins';
import { isDemo, onAccountsGone, onSignOut } from './session';
import { onVaultOpen, vault } from './vault';

export { isRemembering, offerToRemember, useIsRemembering } from './vault';

const PREFIX = 'state.';

/**
 * Each piece's JSON, whether or not the store is on. All of it is read at the start, because a
 * module runs only when it is first used, and must then find its state at once.
 */
const texts = new Map<string, string>();
const unsaved = new Set<string>();
/** Each puts a piece's text into its state, if the piece is its own. */
const showers: ((piece: string) => void)[] = [];
let restoring = Promise.resolve();

function parse<T>(piece: string, schema: z.ZodType<T>): T | undefined {
  const text = texts.get(piece);
  if (text === undefined) return undefined;
  const { success, data } = schema.safeParse(JSON.parse(text));
  if (success) return data;
  texts.delete(piece);
  vault.noteDamaged(piece);
  return undefined;
}

function keep(piece: string, value: unknown): void {
  const text = value === undefined ? undefined : JSON.stringify(value);
  if (text === texts.get(piece)) return;
  if (text === undefined) texts.delete(piece);
  else texts.set(piece, text);
  unsaved.add(piece);
  saveRemembered();
}

/** Stores what has changed, and tries again what the device refused before. */
export function saveRemembered(): void {
  for (const piece of unsaved) {
    const text = texts.get(piece);
    if (text === undefined) void vault.remove((name) => name === piece);
    else void vault.write(piece, text).then((size) => size === 0 && unsaved.add(piece));
  }
  unsaved.clear();
}

async function readPiece(piece: string): Promise<void> {
  const text = await vault.read(piece, (it) => it);
  if (text === null) texts.delete(piece);
  else texts.set(piece, text);
  unsaved.delete(piece);
  showers.forEach((show) => show(piece));
}

async function restore(): Promise<void> {
  for (const piece of texts.keys()) unsaved.add(piece);
  await Promise.all((await vault.names()).filter((it) => it.startsWith(PREFIX)).map(readPiece));
  saveRemembered();
}

onVaultOpen(() => void (restoring = restore()));
vault.onChangeElsewhere((piece) => void (piece.startsWith(PREFIX) && readPiece(piece)));
onSignOut(({ accountIds }) => {
  const endings = [...accountIds].map((id) => `.${accountTag(id)}`);
  for (const piece of texts.keys())
    if (endings.some((it) => piece.endsWith(it))) texts.delete(piece);
});

/** Opens the store, if there is one, and resolves once every state is as it was left. */
export async function restoreRemembered(): Promise<void> {
  // Android can mount the app anew in the same process.
  if (!vault.state.isOn) await vault.open();
  await restoring;
}

/** State of the app as a whole. Signing out leaves it, so it must name nothing in an account. */
export function remembered<T extends object>(name: string, schema: z.ZodType<T>, initial: T): T {
  const piece = PREFIX + name;
  const blank = JSON.stringify(initial);
  const stored = () => parse(piece, schema) ?? (JSON.parse(blank) as T);
  const state = proxy(stored());
  const show = () => void Object.assign(state, stored());

  showers.push((changed) => changed === piece && show());
  // Leaving the demo takes back what was chosen in it.
  onAccountsGone(show);
  subscribe(state, () => {
    if (!isDemo()) keep(piece, JSON.stringify(state) === blank ? undefined : state);
  });
  return state;
}

/**
 * State of each account, by its ID. An account's part is there from the start, before the account
 * has loaded, for as long as a sign-in reaches it. Signing out wipes it.
 */
export function rememberedByAccount<T>(
  name: string,
  schema: z.ZodType<T>,
): Record<string, T | undefined> {
  const state = proxy<Record<string, T | undefined>>({});
  const pieceOf = (accountId: string) => `${PREFIX}${name}.${accountTag(accountId)}`;

  function show(accountId: string): void {
    const value = parse(pieceOf(accountId), schema);
    if (value === undefined) delete state[accountId];
    else state[accountId] = value;
  }

  ownAccounts().forEach(show);
  onOwnAccount(show);
  showers.push((piece) => ownAccounts().forEach((id) => pieceOf(id) === piece && show(id)));
  onAccountsGone(({ accountIds }) => {
    for (const id of accountIds) delete state[id];
    for (const id of ownAccounts()) if (accountIds.has(id)) show(id);
  });
  subscribe(state, () => {
    if (!isDemo()) ownAccounts().forEach((id) => keep(pieceOf(id), state[id]));
  });
  return state;
}
