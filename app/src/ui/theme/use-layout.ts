import { useWindowDimensions } from 'react-native';

export type Layout = 'stack' | 'two-panes' | 'three-panes';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= 1100) return 'three-panes';
  return width >= 700 ? 'two-panes' : 'stack';
}

/** A phone on its side: there is width to spare, and little height. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 480 && width >= 560;
}
