import { proxy, useSnapshot } from 'valtio';
import { canVerifyOwner, verifyOwner } from '../platform/device-owner';
import { preferenceSecrets } from '../platform/secrets';

const PREFERENCE = 'app-lock';
/** Long enough to pick a file or copy something from another app. */
const GRACE_MS = 60_000;

const lock = proxy({ available: false, enabled: false, locked: false });
let leftAt: number | null = null;

export const useAppLock = () => useSnapshot(lock);

export async function restoreAppLock(): Promise<void> {
  lock.available = await canVerifyOwner();
  // A preference that cannot be read counts as on: the owner can always unlock.
  const stored = await preferenceSecrets.get(PREFERENCE).catch(() => 'on');
  lock.enabled = lock.available && stored !== null;
  lock.locked = lock.enabled;
}

/** Either change needs the owner. Rejects, and changes nothing, if it cannot be stored. */
export async function setAppLock(enabled: boolean): Promise<void> {
  if (!(await verifyOwner(enabled ? 'Turn on app lock' : 'Turn off app lock'))) return;
  await (enabled ? preferenceSecrets.set(PREFERENCE, 'on') : preferenceSecrets.delete(PREFERENCE));
  lock.enabled = enabled;
}

export async function unlockApp(): Promise<void> {
  // Removing the device's passcode takes that passcode, and must not shut the owner out.
  if ((await canVerifyOwner()) && !(await verifyOwner('Unlock Cloud Key Value Editor'))) return;
  lock.locked = false;
  leftAt = null;
}

export function lockAfterAbsence(foreground: boolean): void {
  if (!foreground) {
    leftAt ??= Date.now();
    return;
  }
  // Setting the clock back counts as an absence too.
  if (lock.enabled && leftAt !== null && Math.abs(Date.now() - leftAt) > GRACE_MS)
    lock.locked = true;
  leftAt = null;
}
