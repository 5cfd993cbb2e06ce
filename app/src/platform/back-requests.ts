/** Handles a browser's Escape key. On a phone the navigator hears Back itself. */
export const useBackRequests: (canGoBack: boolean, goBack: () => void) => void = () => {};
