// The ticks that stand for many rows: all that are listed, and each branch.

import type { Preview } from '@cloud-kv/core';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  CheckMark,
  formatCount,
  Inline,
  radius,
  shortened,
  space,
  Text,
  Touchable,
  touchTarget,
  visibleText,
} from '../../ui';
import { useRowPass, type RowTest } from './row-list';
import { usePreviewState } from './use-preview-state';

/** Without it on each side, a right-to-left name would change places with its count. */
const LEFT_TO_RIGHT = '\u200e';

export function TickAll({ preview, isListed }: { preview: Preview; isListed: RowTest }) {
  const { tally } = usePreviewState(preview);
  const ticks = useRowPass(
    useCallback(
      (pace) => (tally?.leftOut ? preview.countTicks(isListed, pace) : Promise.resolve(null)),
      [preview, tally, isListed],
    ),
  );
  if (!tally || tally.keys + tally.leftOut === 0) return null;
  return (
    <Tick
      label="All listed keys"
      words="All"
      ticked={ticks?.ticked ?? 1}
      leftOut={ticks?.leftOut ?? 0}
      onChange={(included) => void preview.includeWhere(isListed, included)}
      style={styles.all}
    />
  );
}

/** How the keys that can be carried out fall into branches, each of which can be left out. */
export function BranchTicks({ preview }: { preview: Preview }) {
  const { tally } = usePreviewState(preview);
  const branches = useRowPass(
    useCallback((pace) => (tally ? preview.branches(pace) : Promise.resolve([])), [preview, tally]),
  );
  if (!branches || branches.length < 2) return null;

  function include(prefix: string, included: boolean) {
    const isInBranch: RowTest = (row) => preview.plan.operation(row).name.startsWith(prefix);
    void preview.includeWhere(isInBranch, included);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Inline gap="lg">
        <Text variant="caption" color="muted">
          By branch
        </Text>
        {branches.map(({ prefix, count, leftOut }) => {
          if (prefix === null) {
            return (
              <Text key="" variant="caption" color="muted">
                and {formatCount(count)} more
              </Text>
            );
          }
          const name = shortened(visibleText(prefix), 32);
          return (
            <Tick
              key={prefix}
              label={`${name} (${formatCount(count)})`}
              words={`${LEFT_TO_RIGHT}${name}${LEFT_TO_RIGHT} (${formatCount(count)})`}
              ticked={count - leftOut}
              leftOut={leftOut}
              onChange={(included) => include(prefix, included)}
            />
          );
        })}
      </Inline>
    </ScrollView>
  );
}

type TickProps = {
  label: string;
  words: string;
  ticked: number;
  leftOut: number;
  onChange: (included: boolean) => void;
  style?: object;
};

function Tick({ label, words, ticked, leftOut, onChange, style }: TickProps) {
  const checked = leftOut === 0 || (ticked > 0 && 'mixed');
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      style={[styles.tick, style]}
    >
      <CheckMark checked={checked} />
      <Text variant="label" tabular>
        {words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    borderRadius: radius.sm,
  },
  all: { gap: space.md, paddingHorizontal: space.lg },
});
