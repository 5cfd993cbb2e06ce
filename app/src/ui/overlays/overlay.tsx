import { useContext, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Point } from '../controls/keyboard';
import { PaddedContext } from '../layout/row-inset';
import { hairline, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { LockedContext } from './cover';
import { OverlayToasts } from './toast';

type Props = {
  label: string;
  visible: boolean;
  onClose: () => void;
  /** iOS only: the overlay has gone, and something else may be presented. */
  onDismiss?: () => void;
  /** At a point it dims nothing, and moves only as far as the window needs. */
  placement: 'bottom' | 'center' | Point;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const FLOATING_WIDTH = 300;

/** A panel over a dimmed app. A tap outside, Escape and Android's back button all close it. */
export function Overlay({ label, visible, onClose, onDismiss, placement, style, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const locked = useContext(LockedContext);
  // Android puts the newest window on top, so one that is asked for behind the lock waits.
  const [open, setOpen] = useState(visible && !locked);
  if (open !== visible && !(visible && locked)) setOpen(visible);
  const docked = placement === 'bottom';
  const at = typeof placement === 'object' ? placement : null;
  const clearOfBars = {
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: docked ? 0 : insets.bottom,
    marginLeft: insets.left,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // In a browser the focus trap starts and ends only with the animation.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      visible={open}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a toast hears its swipe only under a root in the same window. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.scrim, at && styles.clear]}
        >
          <View style={[at ? styles.atPoint : docked ? styles.bottom : styles.center, clearOfBars]}>
            {at && <View style={{ height: at.y, flexShrink: 1 }} />}
            <View
              aria-hidden={locked}
              onAccessibilityEscape={onClose}
              style={[
                styles.panel,
                docked && [styles.docked, { paddingBottom: insets.bottom }],
                at && [
                  styles.floating,
                  { marginLeft: Math.min(at.x, width - FLOATING_WIDTH - space.sm) },
                ],
                locked && styles.blank,
                style,
              ]}
            >
              {/* A browser has no fade, and would draw it all once more only to remove it. */}
              <PaddedContext value={false}>
                {(open || Platform.OS !== 'web') && children}
              </PaddedContext>
            </View>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
          </View>
        </KeyboardAvoidingView>
        {open && !locked && <OverlayToasts />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  clear: { backgroundColor: 'transparent' },
  atPoint: { flex: 1, paddingBottom: space.sm },
  floating: { width: FLOATING_WIDTH, maxHeight: '100%', flexShrink: 0, borderRadius: radius.md },
  bottom: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xxl },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: theme.border,
    backgroundColor: theme.overlay,
    boxShadow: theme.shadow,
  },
  // Android also opens a sheet's window anew, above the cover, when its screen comes back.
  blank: { opacity: 0, pointerEvents: 'none' },
  docked: {
    maxWidth: '100%',
    borderWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
