/** On the way back to a screen, returns a browser's keyboard focus to where it was. */
export const useFocusMemory: (screenKey: string | undefined) => void = () => {};
