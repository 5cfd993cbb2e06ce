import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { space } from '../theme/tokens';

/** True inside a body that has side padding of its own. */
export const PaddedContext = createContext(false);

const bleed: ViewStyle = { marginHorizontal: -space.lg };

/** Lets a row reach the edges of a padded body, so that its text lines up with the fields'. */
export function useRowInset(): ViewStyle | undefined {
  return useContext(PaddedContext) ? bleed : undefined;
}
