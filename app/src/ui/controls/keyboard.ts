// On a phone or tablet React Native hands no hardware key to JavaScript: iOS has no such event, and
// Android's is behind a feature flag that is off. Rows are focusable, so the system can
// move between them and press them. The browser's twin of this file does the rest.

/** `filter` and `go-to` put the caret in a field, and `review` presses a button. */
export type Shortcut = 'filter' | 'go-to' | 'review';

/** In the window's coordinates. */
export type Point = { x: number; y: number };

/** For the control that a shortcut stands for. */
export const shortcutProps = (_shortcut: Shortcut | undefined): object => ({});

/** For a row that the arrow keys stop at, and that may have a menu on a right click. */
export const rowProps = (_onMenu?: (at: Point) => void): object => ({});

/** Listens for the whole app. `showGoTo` must bring the "Go to" field on screen. */
export function useKeyboard(_showGoTo: () => void): void {}
