import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/make-styles';
import { hairline, readableWidth, space } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useFooterLayout } from './footer-heights';

type Props = { children: ReactNode; isBeside?: boolean; isWide?: boolean };

export function Footer({ children, isBeside, isWide }: Props) {
  const styles = useStyles();
  const inPane = useLayout() !== 'stack';
  return (
    <View style={isBeside ? styles.beside : styles.below}>
      <View
        onLayout={useFooterLayout()}
        style={[styles.content, inPane && styles.level, isWide && styles.wide]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  below: { borderTopWidth: hairline, borderColor: theme.border },
  beside: {
    width: '40%',
    justifyContent: 'flex-end',
    borderLeftWidth: hairline,
    borderColor: theme.border,
  },
  content: {
    width: '100%',
    maxWidth: readableWidth,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  wide: { maxWidth: '100%' },
  // Footers of one row are level with their neighbours'.
  level: { minHeight: 72, justifyContent: 'center' },
}));
