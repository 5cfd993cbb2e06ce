import type { ValueDifference } from '@cloud-kv/core';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  hairline,
  Inline,
  makeStyles,
  Notice,
  radius,
  Spinner,
  Stack,
  Text,
} from '../../ui';
import { DiffLine } from './diff-line';
import { useLazyRows } from './lazy-work';

const ROWS_PER_PAGE = 60;
const NONE: ReadonlySet<number> = new Set();

/** The rows that differ: lines of text, or of a hex dump. */
export function TextDiff({
  difference,
}: {
  difference: Exclude<ValueDifference, { kind: 'same' }>;
}) {
  const styles = useStyles();
  const [options, setOptions] = useState({ asStored: false, unfolded: NONE });
  const makeRows = useCallback(() => difference.rows(options), [difference, options]);
  const { rows, done, busy, readMore } = useLazyRows(makeRows, ROWS_PER_PAGE);
  const unfold = useCallback(
    (id: number) => setOptions((last) => ({ ...last, unfolded: new Set(last.unfolded).add(id) })),
    [],
  );

  const respaced = rows.some((row) => row.kind === 'respaced');
  // A lone number or flag looks the same however it is laid out.
  const hasLayout = rows.length > 2 || respaced || options.asStored;
  const isJson = difference.kind === 'text' && difference.isJson && hasLayout;
  const notes = [
    ...(difference.kind === 'text' ? difference.notes : []),
    ...(respaced ? ['Whitespace between tokens changes'] : []),
  ];

  return (
    <Stack gap="sm">
      {notes.map((note) => (
        <Notice key={note} tone="warning">
          {note}
        </Notice>
      ))}
      {rows.length > 0 && (
        <View role="group" aria-label="Value diff" style={styles.frame}>
          {rows.map((row, i) => (
            <DiffLine key={i} row={row} onUnfold={unfold} />
          ))}
        </View>
      )}
      {done && rows.length === 0 && <Text color="muted">The value is empty</Text>}
      {(!done || isJson) && (
        <Inline wrap style={styles.controls}>
          {isJson && (
            <Chip
              label="As stored"
              selected={options.asStored}
              onPress={() => setOptions({ asStored: !options.asStored, unfolded: NONE })}
            />
          )}
          {busy ? (
            <Spinner />
          ) : (
            !done && <Button label="Show more" variant="plain" compact onPress={() => readMore()} />
          )}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: theme.border,
  },
  controls: { justifyContent: 'space-between' },
}));
