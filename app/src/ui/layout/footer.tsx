import { useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { hairline, readableWidth, space } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { makeStyles } from '../theme/use-theme';
import { OnTopContext } from './place-in-stack';

const heights = new Map<string, number>();
const footers = proxy({ tallest: 0 });

/** Returns the `onLayout` with which a footer keeps toasts off its buttons. */
function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const onTop = useContext(OnTopContext);
  const [height, setHeight] = useState(0);
  useEffect(() => (onTop ? reserve(id, height) : undefined), [id, onTop, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

function reserve(id: string, height: number) {
  heights.set(id, height);
  measure();
  return () => {
    heights.delete(id);
    measure();
  };
}

function measure() {
  // Between two screens there is no footer for a moment, and a toast should not dip.
  footers.tallest = Math.max(0, ...heights.values()) || footers.tallest;
}

export const useTallestFooter = () => useSnapshot(footers).tallest;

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
