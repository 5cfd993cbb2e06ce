// The controls of a value in a row, pinned or listed.

import type { Flag, Namespace } from '@cloud-kv/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus } from '../../state/session';
import { IconButton, space, SwitchMark, Text, Touchable, touchTarget } from '../../ui';

export const MASK = '••••••••';
export const LARGE_VALUE: TextStyle = { fontSize: 16, lineHeight: 22, fontWeight: '600' };

type RevealProps = { name: string; isMasked: boolean; onPress: () => void };

export function RevealButton({ name, isMasked, onPress }: RevealProps) {
  return (
    <IconButton
      label={`${isMasked ? 'Show' : 'Mask'} the value of ${name}`}
      icon={isMasked ? Eye : EyeOff}
      size={18}
      onPress={onPress}
    />
  );
}

type SwitchProps = {
  namespace: Namespace;
  flag: Flag;
  name: string;
  /** The word is shown elsewhere in its row. */
  wordless?: boolean;
  onFlip: () => void;
  /** What stands before the word, in a switch that has a row to itself. */
  children?: ReactNode;
};

export function FlagSwitch({ namespace, flag, name, wordless, onFlip, children }: SwitchProps) {
  const canWrite = useCanWrite(namespace);
  const { online } = useConnectionStatus();
  const style = [styles.flag, !!children && styles.field];
  const word = !wordless && (
    <Text variant="mono" color={flag.on ? 'text' : 'muted'} style={LARGE_VALUE}>
      {flag.word}
    </Text>
  );
  if (!canWrite) {
    return (
      <View accessible role="group" aria-label={`${name}, ${flag.word}`} style={style}>
        {children}
        {word}
      </View>
    );
  }
  return (
    <Touchable
      role="switch"
      label={name}
      aria-checked={flag.on}
      accessibilityHint={`Opens a review of setting it to ${flag.oppositeWord}`}
      disabled={!online}
      onPress={onFlip}
      style={style}
    >
      {children}
      {word}
      <View style={!online && styles.disabled}>
        <SwitchMark on={flag.on} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
  },
  field: { paddingLeft: space.xxl, paddingRight: space.lg },
  disabled: { opacity: 0.4 },
});
