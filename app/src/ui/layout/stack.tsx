import { View, type ViewProps } from 'react-native';
import { hairline, space, type Space } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

type Props = ViewProps & {
  gap?: Space | 'none';
  /** Adds the screen's margin on every side. */
  padded?: boolean;
  grow?: boolean;
};

/** Children one below the other. */
export function Stack({ gap = 'md', padded, grow, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        gap !== 'none' && { gap: space[gap] },
        padded && { padding: space.lg },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Children side by side, centred on one line. */
export function Inline({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: hairline, backgroundColor: useTheme().border }} />;
}
