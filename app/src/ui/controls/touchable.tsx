import { useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme/use-theme';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a name, a role, and visible pressed, hovered and focused states. */
export function Touchable({ label, role = 'button', onPress, style, children, ...props }: Props) {
  const theme = useTheme();
  const [hovered, setHovered] = useState(false);

  // react-native-web lets the space bar press buttons only.
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => onPress?.()}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[{ overflow: 'hidden', outlineColor: theme.accent, outlineOffset: -2 }, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !props.disabled && (
            <View
              style={[styles.veil, { backgroundColor: theme[pressed ? 'pressed' : 'hovered'] }]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
