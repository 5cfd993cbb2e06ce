import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { onActiveChange, onForegroundChange } from '../../platform/foreground';
import { lockAfterAbsence, unlockApp, useAppLock } from '../../state/app-lock';
import { Cover, EmptyState } from '../../ui';

type Props = {
  children: ReactNode;
  /** Dialogs and toasts. Whichever opens last is on top, so they are held back while locked. */
  overlays?: ReactNode;
};

/** Hides the app in the app switcher and while it is locked. What is under it stays mounted. */
export function PrivacyCover({ children, overlays }: Props) {
  const { enabled, locked } = useAppLock();
  const [active, setActive] = useState(true);

  useEffect(() => onActiveChange(setActive), []);
  useEffect(() => onForegroundChange(lockAfterAbsence), []);
  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    void unlockApp();
  }, [locked]);

  // iOS takes the switcher's picture after the app has had time to draw. Android takes it before,
  // so there the app's config turns the picture off, and this only keeps a lock from coming late.
  const covered = locked || (!active && (enabled || Platform.OS === 'ios'));

  return (
    <>
      <View aria-hidden={locked} style={{ flex: 1 }}>
        {children}
        {!locked && overlays}
      </View>
      {covered && (
        <Cover>
          <EmptyState
            icon={Lock}
            title={locked ? 'Locked' : 'Cloud Key Value Editor'}
            action={locked ? { label: 'Unlock', onPress: () => void unlockApp() } : undefined}
          />
        </Cover>
      )}
    </>
  );
}
