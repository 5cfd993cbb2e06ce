import { narrowed, type KeySnapshot, type ValueLine } from '@cloud-kv/core';
import { StyleSheet } from 'react-native';
import { Inline, Text, visibleText, type Tone } from '../../ui';
import { describeExpiry } from './plan-words';

/** About what each side has of a phone's row. */
const ROOM = 18;
const SHORT = { length: 13, width: 96 };

type Change = {
  line?: ValueLine;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
  /** The key is rewritten from itself, so without a line its value is known to stay. */
  isInPlace?: boolean;
};

/** The first part of a key that changes: its value, its expiration or its metadata. */
export function lineOf({ line, before, after, isInPlace }: Change): ValueLine | undefined {
  const keepsValue = !line || (line.before === line.after && line.before !== null);
  if (!before || !after || !keepsValue) return line;
  if (after.ttl !== undefined || before.expiration !== after.expiration) {
    return { before: describeExpiry(before), after: describeExpiry(after) };
  }
  if (!(line ?? isInPlace) || before.metadata === after.metadata) return line;
  return { before: before.metadata ?? 'no metadata', after: after.metadata ?? 'no metadata' };
}

function wordsOf(side: string | null): string {
  if (side === null) return '(binary)';
  return side === '' ? '(empty)' : visibleText(side);
}

const isUnchanged = ({ before, after }: ValueLine) => before === after && before !== null;

/** For a screen reader. */
export function describeLine(line: ValueLine): string {
  const sides = isUnchanged(line) ? [line.after] : [line.before, line.after];
  return sides.flatMap((side) => (side === undefined ? [] : wordsOf(side))).join(' → ');
}

/** Old → new, in one line. Each side gives way at its end, after the difference has begun. */
export function ChangeLine({ line }: { line: ValueLine }) {
  const { before, after } = narrowed(line, ROOM);
  if (isUnchanged(line)) return <Side text={after} tone="muted" />;
  return (
    <Inline gap="none">
      <Side text={before} tone="danger" />
      {before !== undefined && after !== undefined && (
        <Text variant="monoSmall" color="muted" style={styles.arrow}>
          →
        </Text>
      )}
      <Side text={after} tone="success" />
    </Inline>
  );
}

function Side({ text, tone }: { text: string | null | undefined; tone: Tone | 'muted' }) {
  if (text === undefined) return null;
  const words = wordsOf(text);
  return (
    <Text variant="monoSmall" color={tone} numberOfLines={1} style={shrinking(words.length)}>
      {words}
    </Text>
  );
}

/** A short side stays whole. Of two long ones the longer gives way first, down to that width. */
const shrinking = (length: number) =>
  length <= SHORT.length ? { flexShrink: 0 } : { flexShrink: length ** 2, minWidth: SHORT.width };

const styles = StyleSheet.create({ arrow: { flexShrink: 0, marginHorizontal: 6 } });
