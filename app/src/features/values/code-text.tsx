import { RIGHT_TO_LEFT, type Span as CodeSpan } from '@cloud-kv/core';
import type { ComponentProps } from 'react';
import type { TextStyle } from 'react-native';
import { makeStyles, space, Span, Text } from '../../ui';

/** Deeper levels share one indent, or there would be no room left for their text. */
const DEEPEST_INDENT = 10;

export const indent = (depth: number) => Math.min(depth, DEEPEST_INDENT) * space.lg;

type Props = ComponentProps<typeof Text> & {
  spans: readonly CodeSpan[];
  /** How marked spans stand out, in place of their colour. */
  mark?: TextStyle;
};

const LEFT_TO_RIGHT_MARK = '\u200e';

/** Two right-to-left tokens would trade places around it, so that a name looks like its value. */
const needsMark = ({ kind }: CodeSpan, before: CodeSpan | undefined) =>
  kind === 'punctuation' && RIGHT_TO_LEFT.test(before?.text ?? '');

/** A run of a stored value, coloured by token. */
export function CodeText({ spans, mark, variant = 'mono', selectable, style, ...props }: Props) {
  const styles = useStyles();
  const marks = spans.map((span, i) => needsMark(span, spans[i - 1]));
  return (
    // A mark is ours, and must not be copied into a value.
    <Text
      {...props}
      selectable={selectable && !marks.includes(true)}
      variant={variant}
      style={[styles.line, style]}
    >
      {spans.map(({ text, kind, marked }, i) => {
        const shown = marks[i] ? LEFT_TO_RIGHT_MARK + text : text;
        const ink = marked && mark ? mark : kind !== 'plain' && styles[kind];
        return ink ? (
          <Span key={i} style={ink}>
            {shown}
          </Span>
        ) : (
          shown
        );
      })}
      {spans.length === 0 && ' '}
    </Text>
  );
}

const useStyles = makeStyles((theme) => ({
  // A line that starts with right-to-left text must not turn its brackets round.
  line: { writingDirection: 'ltr', textAlign: 'left' },
  name: { color: theme.syntax.key },
  string: { color: theme.syntax.string },
  number: { color: theme.syntax.number },
  literal: { color: theme.syntax.literal },
  punctuation: { color: theme.syntax.punctuation },
  symbol: { color: theme.tones.warning.ink, backgroundColor: theme.tones.warning.tint },
  note: { color: theme.muted, fontStyle: 'italic' },
}));
