import { ActivityIndicator, View } from 'react-native';
import { inkColor, type Ink, type Tone } from '../theme/themes';
import { radius } from '../theme/tokens';
import { makeStyles, useTheme } from '../theme/use-theme';

/** Decoration: the words beside it say what is being waited for. */
export function Spinner({ color = 'muted' }: { color?: Ink }) {
  return <ActivityIndicator aria-hidden color={inkColor(useTheme(), color)} />;
}

type Props = { label: string; /** From 0 to 1. */ value: number; tone?: Tone };

export function ProgressBar({ label, value, tone = 'accent' }: Props) {
  const styles = useStyles();
  const { ink } = useTheme().tones[tone];
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: theme.border,
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
