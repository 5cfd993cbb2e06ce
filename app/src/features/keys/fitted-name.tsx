import { fitName, type LoadedKeys } from '@cloud-kv/core';
import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StoredText, typography } from '../../ui';

/** Monospace characters are this wide for their size, within a hundredth in every such font. */
const CHARACTER_WIDTH = 0.605 * typography.mono.fontSize;

/** Not a prop, so that a page arriving draws the names again, and not their rows. */
export const NeighboursContext = createContext<LoadedKeys | null>(null);

type Props = {
  /** A loaded key. */
  name: string;
  /** The length of its branch's prefix. */
  stem: number;
  /** Where the part to show ends, for a branch. That part starts after the stem. */
  end?: number;
};

/** A name on one line. Where it does not fit, it loses what its neighbours share. */
export function FittedName({ name, stem, end }: Props) {
  const keys = useContext(NeighboursContext);
  const [width, setWidth] = useState(Infinity);
  const room = Math.floor(width / (CHARACTER_WIDTH * useWindowDimensions().fontScale));
  const start = end === undefined ? 0 : stem;
  const whole = name.slice(start, end);

  function fit() {
    if (!keys || whole.length <= room) return { text: whole, dimmed: stem - start };
    const forks = keys.forksOf(name, stem).forks.map((at) => at - start);
    return fitName(
      whole,
      { stem: stem - start, forks: forks.filter((at) => at <= whole.length) },
      room,
    );
  }

  return (
    // A hidden screen has no width, and its names should be ready for its return.
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <StoredText {...fit()} />
    </View>
  );
}
