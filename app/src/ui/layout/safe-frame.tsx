import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/use-theme';

/** Fills the window and keeps its content clear of the system's bars and the keyboard. */
export function SafeFrame({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not needed twice.
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, backgroundColor: theme.page }}
    >
      <View
        style={{
          flex: 1,
          marginTop: top,
          marginRight: right,
          marginBottom: bottom,
          marginLeft: left,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
