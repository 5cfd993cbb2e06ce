import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../layout/stack';
import { Text } from '../text/text';
import { Button } from './button';

type Words = {
  /** What this way takes, or risks. */
  note?: string;
  /** Why it cannot be taken. It is shown in place of the note. */
  problem?: string | null;
};

/** Ways to do one thing, such as exact and fast: a button for each, above what tells it apart. */
export function Ways({ ways }: { ways: (ComponentProps<typeof Button> & Words)[] }) {
  return (
    <Inline style={styles.fromTop}>
      {ways.map(({ note, problem, ...button }) => (
        <Stack key={button.label} gap="xs" grow>
          <Inline>
            <Button {...button} grow />
          </Inline>
          <WayNote note={note} problem={problem} />
        </Stack>
      ))}
    </Inline>
  );
}

export function WayNote({ note, problem }: Words) {
  if (!problem && !note) return null;
  return (
    <Text variant="caption" color={problem ? 'danger' : 'muted'} centered>
      {problem ?? note}
    </Text>
  );
}

const styles = StyleSheet.create({ fromTop: { alignItems: 'flex-start' } });
