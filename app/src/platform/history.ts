/** A browser's history. An entry holds only an ID, and an address where one is given. */
export type History = {
  /** `path` is what follows the `#`, and an empty one leaves the address bare. */
  push(id: string, path: string): void;
  replace(id: string, path: string): void;
  go(steps: number): void;
  /** Reports each move to another entry, also those that `go` asked for. */
  onMove(listener: (id: unknown, address: string) => void): () => void;
  /** A dialog is not a screen, and Back must not change what lies under it. */
  isDialogOpen(): boolean;
};

/** A phone has none: its navigator hears Back itself. */
export const browserHistory: History | null = null;
