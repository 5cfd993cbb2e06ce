import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import type { SwitchMarkProps } from './switch-mark';

/** Drawn, because react-native-web's switch would be a second control inside the row. */
export function SwitchMark({ on }: SwitchMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: theme.control },
  on: { alignItems: 'flex-end', backgroundColor: theme.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: theme.page },
}));
