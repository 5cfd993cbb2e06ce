import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { unlockApp, useAppLock, watchAbsences } from '../../state/app-lock';
import { Cover, EmptyState, LockedContext } from '../../ui';

type Props = {
  children: ReactNode;
  /** Dialogs and toasts. Whichever opens last is on top, so they are held back while locked. */
  overlays?: ReactNode;
};

/** Hides the app in the app switcher and while it is locked. What is under it stays mounted. */
export function PrivacyCover({ children, overlays }: Props) {
  const { locked, covered } = useAppLock();

  useEffect(() => watchAbsences(), []);
  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    void unlockApp();
  }, [locked]);

  return (
    <>
      {/* Flattened until it is hidden, it would then attach open sheets anew, above the cover. */}
      <View collapsable={false} aria-hidden={locked} style={{ flex: 1 }}>
        <LockedContext value={locked}>{children}</LockedContext>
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
