// What people expect of a page in a browser. On a phone these do nothing.

/** Handles a browser's Escape key. On a phone the navigator hears Back itself. */
export const useBackRequests: (canGoBack: boolean, goBack: () => void) => void = () => {};

/** Has a browser ask before its tab is closed or reloaded. A phone has no such moment. */
export const useCloseWarning: (active: boolean) => void = () => {};

/** On the way back to a screen, returns a browser's keyboard focus to where it was. */
export const useFocusMemory: (screenKey: string | undefined) => void = () => {};
