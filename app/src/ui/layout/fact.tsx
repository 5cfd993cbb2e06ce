import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../text/text';
import { space } from '../theme/tokens';

/** A named value. The value moves below its name when large text leaves no room beside it. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.fact}>
      <Text variant="caption" color="muted" style={[styles.label, { minWidth: 80 * fontScale }]}>
        {label}
      </Text>
      <View style={[styles.value, { flexBasis: 180 * fontScale }]}>
        {typeof children === 'string' ? <Text style={styles.words}>{children}</Text> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { lineHeight: 20 },
  value: { flexGrow: 1, flexShrink: 1 },
  words: { fontSize: 14, lineHeight: 20 },
});
