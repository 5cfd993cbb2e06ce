import { Platform } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { canVerifyOwner, verifyOwner } from '../platform/device-owner';
import { onActiveChange, onForegroundChange } from '../platform/device-status';
import { preferenceSecrets } from '../platform/secrets';

const PREFERENCE = 'app-lock';
/** Long enough to pick a file or copy something from another app. */
const GRACE_MS = 60_000;

const lock = proxy({
  available: false,
  enabled: false,
  locked: false,
  active: true,
  // iOS takes the switcher's picture after the app has had time to draw. Android takes it before,
  // so there the app's config turns the picture off, and this only keeps a lock from coming late.
  get covered(): boolean {
    return this.locked || (!this.active && (this.enabled || Platform.OS === 'ios'));
  },
});
let leftAt: number | null = null;

export const useAppLock = () => useSnapshot(lock);

/** Whether the app is locked or hidden. The system draws its share sheet above either cover. */
export const isAppCovered = (): boolean => lock.covered;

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
  await (enabled ? preferenceSecrets.set(PREFERENCE, 'on') : forgetAppLock());
  lock.enabled = enabled;
}

export const forgetAppLock = () => preferenceSecrets.delete(PREFERENCE);

// Removing the device's passcode takes that passcode, and must not shut the owner out.
const isOwner = async (prompt: string) => !(await canVerifyOwner()) || verifyOwner(prompt);

/** Asks for the device's owner if the app lock is on, and is otherwise true at once. */
export const confirmOwner = async (prompt: string) => !lock.enabled || isOwner(prompt);

export async function unlockApp(): Promise<void> {
  if (!(await isOwner('Unlock Cloud Key Value Editor'))) return;
  lock.locked = false;
  leftAt = null;
}

/** Follows the app in and out of sight, until the returned function is called. */
export function watchAbsences(): () => void {
  // Android can mount the app anew after a return that nobody heard.
  lock.active = true;
  // In this order, so that an app that is due to lock is never uncovered on its return.
  const stops = [
    onForegroundChange(lockAfterAbsence),
    onActiveChange((active) => (lock.active = active)),
  ];
  return () => stops.forEach((stop) => stop());
}

function lockAfterAbsence(foreground: boolean): void {
  if (!foreground) {
    leftAt ??= Date.now();
    return;
  }
  // Setting the clock back counts as an absence too.
  if (lock.enabled && leftAt !== null && Math.abs(Date.now() - leftAt) > GRACE_MS)
    lock.locked = true;
  leftAt = null;
}
