import { createContext, useContext, useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

/** False for a screen that is still mounted under another. */
export const OnTopContext = createContext(true);

const heights = new Map<string, number>();
const footers = proxy({ tallest: 0 });

/** Returns the `onLayout` with which a footer keeps toasts off its buttons. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const onTop = useContext(OnTopContext);
  const [height, setHeight] = useState(0);
  useEffect(() => (onTop ? reserve(id, height) : undefined), [id, onTop, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

function reserve(id: string, height: number) {
  heights.set(id, height);
  measure();
  return () => {
    heights.delete(id);
    measure();
  };
}

function measure() {
  // Between two screens there is no footer for a moment, and a toast should not dip.
  footers.tallest = Math.max(0, ...heights.values()) || footers.tallest;
}

export const useTallestFooter = () => useSnapshot(footers).tallest;
