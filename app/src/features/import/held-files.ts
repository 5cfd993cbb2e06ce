// A picked file serves the Columns step and each review that is made from it, whichever ends last.

import type { BulkFile, BulkFileError } from '@cloud-kv/core';
import { newId } from '../../platform/new-id';
import type { PickedFile } from '../../platform/pick-file';

/** One claim on a file. The app's copy is deleted when the last is released. */
export type Hold = { file: BulkFile; another(): Hold; release(): void };

export function holdFile(file: PickedFile, holds = new Set<Hold>()): Hold {
  const hold: Hold = {
    file,
    another: () => holdFile(file, holds),
    release() {
      if (holds.delete(hold) && holds.size === 0) file.discard();
    },
  };
  holds.add(hold);
  return hold;
}

/** What the Columns step opens with. `fault` is what a review met further down the file. */
export type Handover = { hold: Hold; fault?: BulkFileError };

const handovers = new Map<string, Handover>();

/** Gives the id that stands for it in a route's parameters. */
export function handOver(handover: Handover): string {
  const id = newId();
  handovers.set(id, handover);
  return id;
}

export const findHandover = (id: string) => handovers.get(id);

export function endHandover(id: string): void {
  handovers.get(id)?.hold.release();
  handovers.delete(id);
}
