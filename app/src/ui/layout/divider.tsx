import { View } from 'react-native';
import { hairline } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export function Divider() {
  return <View style={{ height: hairline, backgroundColor: useTheme().border }} />;
}
