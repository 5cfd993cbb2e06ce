import { ActivityIndicator } from 'react-native';
import { inkColor, type Ink } from '../theme/themes';
import { useTheme } from '../theme/use-theme';

/** Decoration: the words beside it say what is being waited for. */
export function Spinner({ color = 'muted' }: { color?: Ink }) {
  return <ActivityIndicator aria-hidden color={inkColor(useTheme(), color)} />;
}
