import {
  concatBytes,
  inspectValue,
  KvError,
  valueSizeProblem,
  type InspectedValue,
} from '@cloud-kv/core';
import type { PickedFile } from '../../platform/pick-file';

export type ValueFile = { name: string; value: InspectedValue };

/** Reads a picked file whole, and deletes the app's copy. One too large to store is not read. */
export async function readValueFile(file: PickedFile): Promise<ValueFile> {
  try {
    const problem = valueSizeProblem(file.size);
    if (problem) throw new KvError('invalid', problem);
    const pieces: Uint8Array[] = [];
    for await (const piece of file.read()) pieces.push(piece);
    return { name: file.name, value: inspectValue(concatBytes(pieces)) };
  } finally {
    file.discard();
  }
}
