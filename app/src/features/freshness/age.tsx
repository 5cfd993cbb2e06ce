import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { currentApi } from '../../state/session';
import {
  formatRelative,
  Icon,
  radius,
  Spinner,
  Text,
  Touchable,
  touchTarget,
  useNow,
} from '../../ui';

const TICK_MS = 15_000;
const JUST_NOW_MS = 15_000;

const serverNow = () => currentApi().serverNow();
const deviceNow = () => currentApi().clock.now();

/** The time by Cloudflare's clock, which keys expire by. It holds still between ticks. */
export const useServerNow = (tickMs = TICK_MS) => useNow(tickMs, serverNow);

/** How long ago a time of the store's was: "just now", "5 min ago". */
export function useAge(at: number): string {
  const now = useNow(TICK_MS / 3, deviceNow);
  return now - at < JUST_NOW_MS ? 'just now' : formatRelative(at, now);
}

/** Says quietly how old an answer of Cloudflare's is: "Listed 5 min ago". */
export function Age({ verb, at }: { verb: string; at: number }) {
  return <Text variant="caption" color="muted" tabular>{`${verb} ${useAge(at)}`}</Text>;
}

type RefreshProps = { label: string; busy?: boolean; disabled?: boolean; onPress: () => void };

/** The one tap that renews what an `Age` is of. */
export function RefreshButton({ busy, onPress, ...button }: RefreshProps) {
  return (
    <Touchable
      {...button}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={styles.refresh}
    >
      {busy ? (
        <Spinner />
      ) : (
        <Icon icon={RefreshCw} color={button.disabled ? 'muted' : 'accent'} size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  refresh: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
