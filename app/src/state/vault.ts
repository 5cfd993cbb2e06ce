// The switch "Remember on this device", and the store that it turns on and wipes.

import { createVault } from '@cloud-kv/core';
import { proxy, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { vaultDevice } from '../platform/vault-device';
import { isDemo, onSignOut, useIsDemo } from './session';

export const vault = createVault(vaultDevice);
onSignOut(({ accountIds }) => void vault.removeAccounts(accountIds));

/** Whether what is remembered outlasts the app. In the demo it never does. */
export const isRemembering = () => vault.state.isOn && !isDemo();

export function useIsRemembering(): boolean {
  const { isOn } = useSnapshot(vault.state);
  return !useIsDemo() && isOn;
}

export const useVaultProblem = () => useSnapshot(vault.state).problem;

/** Turning it off wipes the store. What is in memory lasts until the app closes. */
export const setRemembering = (isOn: boolean) => (isOn ? vault.turnOn() : vault.erase());

/** Calls `start` whenever the store has been opened or made, here or in another tab. */
export function onVaultOpen(start: () => void): void {
  subscribeKey(vault.state, 'isOn', (isOn) => isOn && start(), true);
}

const offer = proxy({ isMade: false });

/** For a pin or a label: asks whether to remember such things, at most once until the app closes. */
export function offerToRemember(): void {
  offer.isMade ||= !vault.state.isOn && vault.state.problem === null && !isDemo();
}

export const onOfferToRemember = (ask: () => void) => subscribeKey(offer, 'isMade', ask);
