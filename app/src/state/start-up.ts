import { eraseCredentials } from '@cloud-kv/core';
import { Platform } from 'react-native';
import { markers } from '../platform/markers';
import { credentialSecrets, preferenceSecrets } from '../platform/secrets';
import { vaultDevice } from '../platform/vault-device';
import { forgetAppLock, restoreAppLock } from './app-lock';
import { restoreCutOffRun } from './cut-off-run';
import { restoreHistory } from './history';
import { restoreLicence } from './licence';
import { restoreShortcuts } from './places';
import { restoreRemembered } from './remembered';
import { restoreSignIns } from './remembered-sign-ins';

const INSTALLED = 'installed';

/** Reads what the device has stored. A part that cannot be read stays empty, and the rest usable. */
export async function restoreFromDevice(): Promise<void> {
  restoreCutOffRun();
  const cleared = Platform.OS === 'ios' ? forgetDeletedApp() : Promise.resolve();
  // Each part is named only when its turn comes, since that is when its modules load.
  const opened = cleared.then(() => restoreRemembered());
  const inAnyCase = (step: Promise<void>, next: () => Promise<void>) => step.then(next, next);
  await Promise.allSettled([
    opened
      .then(() => restoreSignIns())
      .then(() => restoreShortcuts())
      .then(() => restoreHistory()),
    inAnyCase(cleared, () => restoreAppLock()),
    inAnyCase(opened, () => restoreLicence()),
  ]);
}

/**
 * Deleting an iOS app removes its files and leaves its Keychain items. So each installation signs
 * both, and a signed Keychain without the file was left by a deleted one. Version 1.0.0 signed
 * neither, so an upgrade from it keeps everything. The licence is always kept.
 */
async function forgetDeletedApp(): Promise<void> {
  if (!markers.has(INSTALLED) && (await isKeychainSigned())) {
    await eraseCredentials(credentialSecrets);
    await forgetAppLock();
    await vaultDevice.erase();
    await preferenceSecrets.delete(INSTALLED);
  }
  // The file goes first: a signed Keychain alone would sign the user out at the next start.
  if (markers.set(INSTALLED)) await signKeychain().catch(() => {});
}

const isKeychainSigned = async () => (await preferenceSecrets.get(INSTALLED)) !== null;

async function signKeychain(): Promise<void> {
  if (!(await isKeychainSigned())) await preferenceSecrets.set(INSTALLED, 'yes');
}
