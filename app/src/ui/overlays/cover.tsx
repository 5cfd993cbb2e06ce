import { createContext, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../theme/use-theme';

/** True under a cover that only the device's owner may lift. */
export const LockedContext = createContext(false);

/** An opaque page above everything, open sheets included. */
export function Cover({ children }: { children: ReactNode }) {
  const page = <View style={{ flex: 1, backgroundColor: useTheme().page }}>{children}</View>;

  // iOS presents one modal at a time, so a second one would never appear.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{page}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {page}
    </Modal>
  );
}
