import { createContext, useContext, useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

/** False for a screen that is still mounted under another. */
export const OnTopContext = createContext(true);

const footerHeights = proxy<Record<string, number>>({});

/** Returns the `onLayout` with which a footer keeps toasts off its buttons. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const onTop = useContext(OnTopContext);
  const [height, setHeight] = useState(0);
  useEffect(() => (onTop ? reserve(id, height) : undefined), [id, onTop, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

function reserve(id: string, height: number) {
  footerHeights[id] = height;
  return () => void delete footerHeights[id];
}

export function useTallestFooter(): number {
  return Math.max(0, ...Object.values(useSnapshot(footerHeights)));
}
