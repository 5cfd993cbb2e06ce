import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { Button, type Action } from '../controls/button';
import { Icon } from '../text/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/make-styles';
import { hairline, radius, space } from '../theme/tokens';

/** Reports a success. A failure belongs in the page, where it stays until it is dealt with. */
export function showToast(message: string, action?: Action): void {
  toast.dismiss();
  toast.custom(<Toast message={message} action={action} />, { duration: action ? 8000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function Toast({ message, action }: { message: string; action?: Action }) {
  const styles = useStyles();
  return (
    <View style={styles.place}>
      <View role="status" style={styles.toast}>
        <Icon icon={CircleCheck} color="success" />
        <Text variant="label" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            compact
            onPress={() => {
              toast.dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const aboveFooter = 84;

/** Mounted once, at the root. */
export function ToastHost() {
  return <Toaster position="bottom-center" offset={useSafeAreaInsets().bottom + aboveFooter} />;
}

const useStyles = makeStyles((theme) => ({
  place: { alignItems: 'center', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: theme.border,
    backgroundColor: theme.overlay,
    boxShadow: theme.shadow,
  },
  message: { flex: 1, paddingVertical: space.md, paddingRight: space.sm },
}));
