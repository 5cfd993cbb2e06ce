import { jsonSpans, type Span } from '@cloud-kv/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Fact, Inline, space } from '../../ui';
import { CodeText } from './code-text';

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

/** The spans up to `limit` characters, cut after each comma. */
function members(spans: readonly Span[], limit: number): Span[][] {
  const groups: Span[][] = [[]];
  let room = limit;
  for (const span of spans) {
    const characters = [...span.text];
    const group = groups.at(-1)!;
    if (characters.length > room) {
      group.push({ ...span, text: `${characters.slice(0, room).join('')}…` });
      break;
    }
    room -= characters.length;
    group.push(span);
    if (span.kind === 'punctuation' && span.text === ',') groups.push([]);
  }
  return groups;
}

/** Compact JSON whose lines break between members, never between a name and its value. */
export function MetadataFact({ json }: { json: string }) {
  return (
    <FoldedFact label="Metadata" length={json.length}>
      {(limit) => (
        <Inline accessible gap="none" wrap>
          {members(jsonSpans(json), limit).map((spans, at) => (
            <CodeText key={at} spans={spans} style={{ maxWidth: '100%' }} />
          ))}
        </Inline>
      )}
    </FoldedFact>
  );
}

const styles = StyleSheet.create({
  toggle: { marginLeft: -space.md, marginTop: -space.xs, marginBottom: -space.sm },
});
