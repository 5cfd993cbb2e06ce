// A picked file serves the Columns step and each review that is made from it, whichever ends last.

import type { BulkFile, BulkFileError } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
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

/** What was handed to a screen. Its hold is released as that screen closes. */
export function useHandover(id = ''): Handover | undefined {
  const [handover] = useState(() => handovers.get(id));
  useEffect(
    () => () => {
      handovers.delete(id);
      handover?.hold.release();
    },
    [id, handover],
  );
  return handover;
}
