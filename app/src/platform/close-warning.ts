/** Has a browser ask before its tab is closed or reloaded. A phone has no such moment. */
export const useCloseWarning: (active: boolean) => void = () => {};
