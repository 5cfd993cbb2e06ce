import type { Preview, PreviewTally, Reader } from '@cloud-kv/core';
import { snapshot } from 'valtio';
import type { Review } from '../../state/review';
import { useRedrawInSlices } from '../../state/use-snapshot-in-slices';

export type PreviewProps = { review: Review; preview: Preview };

/**
 * Renders again at every change of the preview, and not only of the parts that were read here,
 * since `row`, `asks` and `isReady` rest on all of them.
 */
export function usePreviewState({ state }: Preview) {
  const drawn = snapshot(state);
  useRedrawInSlices([state], () => snapshot(state) !== drawn);
  return drawn as Readonly<Preview['state']>;
}

/** Whether the user picks the reader by the button that confirms: its values are written somewhere. */
export const picksReader = ({ carriesValues, readers }: PreviewTally) =>
  carriesValues && readers.length > 1;

/** Otherwise it only compares keys and keeps them for Undo, and a switch says how. */
export const lookingReader = ({ readers }: PreviewTally, exactUndo: boolean): Reader =>
  exactUndo ? 'exact' : readers.at(-1)!;
