import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readableWidth, space } from '../theme/tokens';
import { useFocusedFieldInView } from './on-screen-keyboard';
import { PaddedContext } from './row-inset';

/** `padded` scrolls a form or prose, `rows` scrolls full-width rows, `fill` leaves room for a list. */
export type BodyKind = 'padded' | 'rows' | 'fill';

export function Body({ kind, children }: { kind: BodyKind; children: ReactNode }) {
  const focusedFieldInView = useFocusedFieldInView();
  return (
    <PaddedContext value={kind === 'padded'}>
      {kind === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          {...focusedFieldInView}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={[styles.content, kind === 'padded' && styles.padded]}
        >
          {children}
        </ScrollView>
      )}
    </PaddedContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { outlineOffset: -2 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: readableWidth,
    alignSelf: 'center',
    paddingBottom: space.sm,
  },
  padded: { padding: space.lg, paddingBottom: space.lg, gap: space.lg },
});
