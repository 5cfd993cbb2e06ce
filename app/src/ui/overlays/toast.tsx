import Check from 'lucide-react-native/icons/check';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster, type ToasterProps } from 'sonner-native';
import { proxy, useSnapshot } from 'valtio';
import type { Action } from '../controls/button';
import { Touchable } from '../controls/touchable';
import { useTallestFooter } from '../layout/footer';
import { Icon } from '../text/icon';
import { Text } from '../text/text';
import { radius, space, touchTarget } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

const maxWidth = 420;

/** A sheet or dialog is a window above the app's, so the last of them to open draws the toasts. */
const overlays = proxy<string[]>([]);

let coming: ReturnType<typeof setTimeout> | undefined;

/** Reports a success. A failure belongs in the page, where it stays until it is dealt with. */
export function showToast(message: string, action?: Action): void {
  dismissToast();
  const duration = action ? 8000 : 3000;
  // In a task of its own, since a toast often comes just as a screen closes.
  coming = setTimeout(() =>
    toast.custom(<Toast message={message} action={action} />, { duration }),
  );
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a screen whose main action a toast must not cover. */
export function dismissToast(): void {
  clearTimeout(coming);
  toast.dismiss();
}

function Toast({ message, action }: { message: string; action?: Action }) {
  const styles = useStyles();
  // An action would open a screen under the sheet, which has to be dealt with first.
  const canAct = useSnapshot(overlays).length === 0;
  return (
    <View role="status" style={styles.toast}>
      <Icon icon={Check} color="onAccent" size={18} />
      <Text variant="label" color="onAccent" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && canAct && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            toast.dismiss();
            action.onPress();
          }}
        >
          <Text variant="label" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Mounted once, at the root. */
export function ToastHost() {
  const offset = useSafeAreaInsets().bottom + useTallestFooter() + space.md;
  const isOnTop = useSnapshot(overlays).length === 0;
  return isOnTop && <Toasts position="bottom-center" offset={offset} />;
}

/** Mounted in each open overlay. At the top, a toast stays clear of a sheet's main action. */
export function OverlayToasts() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    overlays.push(id);
    return () => void overlays.splice(overlays.indexOf(id), 1);
  }, [id]);
  const isOnTop = useSnapshot(overlays).at(-1) === id;
  return isOnTop && <Toasts position="top-center" offset={top + space.sm} />;
}

function Toasts(place: Pick<ToasterProps, 'position' | 'offset'>) {
  const windowWidth = useWindowDimensions().width;
  // The strip that holds a toast takes its swipes, so it is no wider than the toast.
  const width = Math.min(maxWidth, windowWidth - 2 * space.lg);
  return (
    <Toaster
      {...place}
      // The library's own layer on iOS is modal: VoiceOver could reach nothing else during a toast.
      fullWindowOverlay={false}
      positionerStyle={{ width, left: (windowWidth - width) / 2 }}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: theme.text,
    boxShadow: theme.shadow,
  },
  message: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingRight: space.sm,
    fontWeight: '500',
  },
  action: {
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    outlineColor: theme.inverseAccent,
  },
  actionLabel: { color: theme.inverseAccent },
}));
