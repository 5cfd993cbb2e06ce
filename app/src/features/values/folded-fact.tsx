import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Fact, Inline, space } from '../../ui';

/** About four lines on a phone. */
const FOLDED_CHARS = 100;

type Props = {
  label: string;
  length: number;
  /** Draws at most this many characters. */
  children: (limit: number) => ReactNode;
};

/** A fact that may be long enough to push the value off the screen. */
export function FoldedFact({ label, length, children }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const toggle = unfolded ? 'Show less' : 'Show more';
  return (
    <Fact label={label}>
      {children(unfolded ? Infinity : FOLDED_CHARS)}
      {length > FOLDED_CHARS && (
        <Inline style={styles.toggle}>
          <Button
            label={toggle}
            accessibilityLabel={`${toggle}: ${label}`}
            variant="plain"
            compact
            onPress={() => setUnfolded(!unfolded)}
          />
        </Inline>
      )}
    </Fact>
  );
}

const styles = StyleSheet.create({
  toggle: { marginLeft: -space.md, marginTop: -space.xs, marginBottom: -space.sm },
});
