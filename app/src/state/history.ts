// The switch "Keep history", and what it adds to Activity: the changes of earlier starts.

import {
  countEntries,
  createHistory,
  startRun,
  systemClock,
  type KeptChange,
  type Kv,
  type Namespace,
  type Plan,
  type Run,
  type RunOptions,
} from '@cloud-kv/core';
import { proxy, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { onForegroundChange } from '../platform/device-status';
import { THIS_START, whenGone } from '../platform/other-starts';
import {
  findActivity,
  markUndone,
  summarize,
  useActivity,
  type ActivityEntry,
  type RunSummary,
} from './activity';
import { remembered } from './remembered';
import { ownAccounts } from './remembered-sign-ins';
import { findNamespace, onSignOut, useIsDemo, useSession } from './session';
import { isRemembering, onVaultOpen, useIsRemembering, vault } from './vault';

type Kept = KeptChange<RunSummary>;

const choice = remembered('keep-history', z.object({ isOn: z.boolean() }), { isOn: false });
/** The changes that this start has found cut off, until the user has been told. */
const news = proxy({ cutOff: [] as string[] });

export const history = createHistory<RunSummary>({
  ...{ vault, clock: systemClock, writer: THIS_START, whenGone },
  onCutOff: (id) => void news.cutOff.push(id),
});

const isKeepingHistory = () => isRemembering() && choice.isOn;

export function useIsKeepingHistory(): boolean {
  const { isOn } = useSnapshot(choice);
  return useIsRemembering() && isOn;
}

/** Turning it on turns remembering on too. Turning it off erases the history. */
export async function setKeepingHistory(isOn: boolean): Promise<void> {
  if (isOn) await vault.turnOn();
  choice.isOn = isOn && vault.state.isOn;
}

subscribeKey(choice, 'isOn', (isOn) => void (isOn || history.clear()), true);
// Remembering anew is no consent to keep values again.
subscribeKey(vault.state, 'isOn', (isOn) => isOn || (choice.isOn = false), true);
onSignOut(({ accountIds }) => void history.forgetAccounts(accountIds));
onVaultOpen(() => void history.load());
onForegroundChange((foreground) => void (foreground && history.trim()));

/** Call it once the store is open. The first screen does not wait for it. */
export function restoreHistory(): void {
  // With the switch off, this finishes an erasing that a kill cut short.
  void (choice.isOn || vault.state.problem ? history.load() : history.clear());
}

/** Starts the run of the review `id`, which sets out to change so many `keys`. */
export function startKeptRun(
  kv: Kv,
  plan: Plan,
  options: RunOptions,
  { id, keys }: { id: string; keys: number },
): Run {
  if (!isKeepingHistory()) return startRun(kv, plan, options);
  return history.startRun(kv, plan, options, { id, summarize: (run) => summarize(run, keys) });
}

export function noteUndone(entry: ActivityEntry): void {
  markUndone(entry);
  if (findActivity(entry.id)?.undone ?? true) void history.markUndone(entry.id);
}

/** A namespace may have been renamed since a change was kept. */
export const asKnownNow = (namespace: Namespace) => findNamespace(namespace.id) ?? namespace;

const toEntry = (change: Kept): ActivityEntry => ({
  ...change.summary,
  ...{ id: change.id, at: change.at, undone: change.undone, journal: null, changes: [] },
  accountIds: change.accountIds,
  status: change.summary.status === 'done' ? 'done' : 'stopped',
  kept: {
    changes: change.undone ? 0 : countEntries(change),
    isCutOff: change.standing === 'cut-off',
  },
});

/** Memory gives up old values before the device does. */
const isWhole = (entry: ActivityEntry) => entry.gap !== 'dropped';

/** An entry of Activity, from this start or an earlier one. */
export function findEntry(id: string): ActivityEntry | undefined {
  const [live, kept] = [findActivity(id), history.state.changes.find((it) => it.id === id)];
  return kept && !(live && isWhole(live)) ? toEntry(kept) : live;
}

/** The changes at rest, in the accounts of those who are signed in. Newest first. */
export function useKeptChanges(): Kept[] {
  const { changes } = useSnapshot(history.state) as typeof history.state;
  const isDemo = useIsDemo();
  const own = useSession().identities.length > 0 && !isDemo ? ownAccounts() : new Set();
  return changes.filter((it) => it.standing !== 'open' && it.accountIds.every((id) => own.has(id)));
}

/** Activity, with all that is kept. Newest first. */
export function useEntries(): ActivityEntry[] {
  const entries = new Map(useKeptChanges().map((change) => [change.id, toEntry(change)]));
  for (const live of useActivity()) {
    if (isWhole(live) || !entries.has(live.id)) entries.set(live.id, live);
  }
  return [...entries.values()].sort((a, b) => b.at - a.at);
}

export function useHasCutOffChange(): boolean {
  const { cutOff } = useSnapshot(news);
  return useKeptChanges().some(
    ({ id, summary }) => cutOff.includes(id) && summary.kind !== 'export',
  );
}

export const dismissCutOffChanges = () => void (news.cutOff = []);
