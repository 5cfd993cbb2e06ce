import type { DiffRow } from '@cloud-kv/core';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import {
  formatQuantity,
  Icon,
  makeStyles,
  space,
  Text,
  Touchable,
  touchTarget,
  useTheme,
} from '../../ui';
import { CodeText, indent } from './code-text';

const CHANGES = {
  removed: { glyph: '−', word: 'Removed', tone: 'danger' },
  added: { glyph: '+', word: 'Added', tone: 'success' },
} as const;

/** Appended to a colour, to wash it over a tint. */
const MARK_OPACITY = '38';

type Props = { row: DiffRow; onUnfold: (id: number) => void };

export const DiffLine = memo(function DiffLine({ row, onUnfold }: Props) {
  const styles = useStyles();
  const theme = useTheme();

  if (row.kind === 'respaced') return null;
  if (row.kind === 'skip') {
    return (
      <Text variant="caption" color="muted" style={styles.skip}>
        {formatQuantity(row.count, `unchanged ${row.unit}`)}
      </Text>
    );
  }
  if (row.kind === 'fold') {
    const lines = formatQuantity(row.lines, 'unchanged line');
    return (
      <Touchable label={`Show ${lines}`} onPress={() => onUnfold(row.id)} style={styles.fold}>
        <Icon icon={UnfoldVertical} color="accent" size={14} />
        <Text variant="caption" color="accent">
          {lines}
        </Text>
        <Text
          variant="monoSmall"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.path}
        >
          {row.path}
        </Text>
      </Touchable>
    );
  }

  const change = row.kind === 'same' ? null : CHANGES[row.kind];
  const tone = change && theme.tones[change.tone];
  const text = row.spans.map((span) => span.text).join('');
  return (
    <View
      accessible
      role="group"
      aria-label={`${change?.word ?? 'Unchanged'}: ${text}`}
      style={[styles.line, tone && { backgroundColor: tone.tint }]}
    >
      <Text variant="monoSmall" color={change?.tone} style={styles.glyph}>
        {row.continued ? '' : change?.glyph}
      </Text>
      <CodeText
        spans={row.spans}
        variant="monoSmall"
        color={change ? 'text' : 'muted'}
        mark={tone ? { backgroundColor: tone.ink + MARK_OPACITY, fontWeight: '700' } : undefined}
        style={[styles.code, { paddingLeft: indent(row.depth) * 0.75 }]}
      />
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  line: { flexDirection: 'row', paddingRight: space.sm, paddingVertical: 1 },
  glyph: { minWidth: space.xl, textAlign: 'center', fontWeight: '700' },
  // Without a least width, a browser lets a long word run out of sight instead of wrapping it.
  code: { flex: 1, minWidth: 0 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: touchTarget,
    paddingLeft: 6,
    paddingRight: space.sm,
    backgroundColor: theme.raised,
  },
  path: { flex: 1, textAlign: 'right' },
  skip: { paddingLeft: space.xl, paddingVertical: space.xs, backgroundColor: theme.raised },
}));
