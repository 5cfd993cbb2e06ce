import { useId, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme/use-theme';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  /** Read after the name. It may change, as the name should not while it has the focus. */
  description?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a name, a role, and visible pressed, hovered and focused states. */
export function Touchable({
  label,
  description,
  role = 'button',
  onPress,
  style,
  children,
  ...props
}: Props) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const descriptionId = useId();
  // react-native-web takes a description only from another element.
  const isWeb = Platform.OS === 'web';
  const described = isWeb
    ? { 'aria-describedby': descriptionId }
    : { 'aria-valuetext': description };

  // react-native-web lets the space bar press buttons only.
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      {...props}
      {...(description ? described : null)}
      role={role}
      aria-label={label}
      onPress={() => onPress?.()}
      onKeyDown={isWeb && role !== 'button' ? pressOnSpace : undefined}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.control, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {isWeb && !!description && (
            <View id={descriptionId} aria-label={description} style={styles.unseen} />
          )}
          {(pressed || hovered) && !props.disabled && (
            <View style={[styles.veil, pressed ? styles.pressed : styles.hovered]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((theme) => ({
  control: { overflow: 'hidden', outlineColor: theme.accent, outlineOffset: -2 },
  unseen: { display: 'none' },
  veil: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  pressed: { backgroundColor: theme.pressed },
  hovered: { backgroundColor: theme.hovered },
}));
