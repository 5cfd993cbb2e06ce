import { useWindowDimensions } from 'react-native';

export type Layout = 'stack' | 'two-panes' | 'three-panes';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= 1100) return 'three-panes';
  return width >= 700 ? 'two-panes' : 'stack';
}
