import { createContext } from 'react';

/** How the screen below this provider is left. The navigator supplies it and the header draws it. */
export type WayBack = { kind: 'back' | 'close'; onPress: () => void };

export const WayBackContext = createContext<WayBack | null>(null);
