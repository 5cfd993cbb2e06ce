// What the navigator tells a screen about its place among the others.

import { createContext } from 'react';

type WayBack = { kind: 'back' | 'close'; onPress: () => void };

/** How the screen is left. Its header draws that. */
export const WayBackContext = createContext<WayBack | null>(null);

/** False for a screen that is still mounted under another. It follows a moment after the change. */
export const OnTopContext = createContext(true);
