import { jsonRows, readFlag, textRows, type InspectedValue } from '@cloud-kv/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Icon, makeStyles, radius, space, SwitchMark, Text, Touchable } from '../../ui';
import { CodeText } from './code-text';
import type { ValueEditing } from './views';

const LONGEST_SHORT_VALUE = 200;
/** Up to this, a value fits one line of a phone in the largest type. */
const LONGEST_WORD = 14;

/** One line of text, or JSON that is not an object or array, bare or inside a string. */
export const isShort = ({ text, type }: InspectedValue) =>
  text !== null &&
  text.length <= LONGEST_SHORT_VALUE &&
  (type === 'text' ? !/[\r\n]/.test(text.trim()) : type === 'json' && !/^\s*"?[[{]/.test(text));

type Props = { name: string; value: InspectedValue; editing: ValueEditing };

/** A short value is large, and is itself the control: a switch if it is a flag. */
export function ShortValue({ name, value, editing }: Props) {
  const styles = useStyles();
  const { canWrite, offline } = editing;
  const text = value.text ?? '';
  const flag = readFlag(text);
  const rows = value.type === 'json' ? jsonRows(text) : textRows(text);
  const spans = [...rows].flatMap((row) => row?.spans ?? []);

  const words =
    text === '' ? (
      <Text color="muted" style={styles.words}>
        The value is empty
      </Text>
    ) : (
      <CodeText
        spans={spans}
        selectable={!canWrite}
        style={[styles.words, text.length <= LONGEST_WORD ? styles.word : styles.line]}
      />
    );
  if (!canWrite) return <View style={styles.frame}>{words}</View>;

  const control = flag
    ? ({
        role: 'switch',
        label: name,
        'aria-checked': flag.on,
        accessibilityHint: `Opens a review of setting it to ${flag.oppositeWord}`,
        onPress: () => editing.reviewText(flag.opposite),
      } as const)
    : {
        label: `Value: ${spans.map((span) => span.text).join('') || 'empty'}`,
        accessibilityHint: 'Edits the value',
        onPress: editing.openText,
      };
  return (
    <Touchable {...control} disabled={offline} style={styles.frame}>
      {words}
      <View style={offline && styles.disabled}>
        {flag ? <SwitchMark on={flag.on} /> : <Icon icon={Pencil} color="accent" />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 88,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: theme.raised,
  },
  words: { flex: 1, minWidth: 0 },
  word: { fontSize: 30, lineHeight: 36 },
  line: { fontSize: 20, lineHeight: 28 },
  disabled: { opacity: 0.4 },
}));
