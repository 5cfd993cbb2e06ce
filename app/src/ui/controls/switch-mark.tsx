import { Switch, View } from 'react-native';
import { useTheme } from '../theme/use-theme';

export type SwitchMarkProps = { on: boolean };

/** The platform's switch as a picture: the whole row around it is the control. */
export function SwitchMark({ on }: SwitchMarkProps) {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        trackColor={{ true: theme.accent, false: theme.control }}
        thumbColor="white"
      />
    </View>
  );
}
