import {
  BulkFileError,
  createBreather,
  KvError,
  needsChoices,
  planImport,
  systemClock,
  type BulkFile,
  type Namespace,
} from '@cloud-kv/core';
import { push, replace } from '../../navigation';
import { pickFile } from '../../platform/pick-file';
import { visibleText } from '../../ui';
import type { useReview } from '../plan';
import { handOver, holdFile, type Handover } from './held-files';

type Review = ReturnType<typeof useReview>;

type Events = {
  onStart?: () => void;
  onRelease?: () => void;
  /** The file can be read once the user has said more about it. Plan Review then closes. */
  onQuestion: (fault: BulkFileError) => void;
};

export function reviewImport(
  review: Review,
  input: { namespace: Namespace; file: BulkFile },
  { onQuestion, ...events }: Events,
): void {
  let fault: BulkFileError | undefined;
  review(
    (api, onProgress) =>
      planImport(api, { ...input, onProgress }).catch((error: unknown) => {
        if (!(error instanceof BulkFileError)) throw error;
        fault = error;
        throw new KvError('invalid', error.message);
      }),
    {
      ...events,
      background: true,
      subtitle: `From ${visibleText(input.file.name)}`,
      onError() {
        if (!fault || fault.kind === 'unreadable') return false;
        onQuestion(fault);
        return true;
      },
    },
  );
}

async function pick(review: Review) {
  try {
    const file = await pickFile();
    return file && holdFile(file);
  } catch {
    // Plan Review is where a failure stays on screen.
    review(() => Promise.reject(new KvError('invalid', 'The file could not be opened.')));
    return null;
  }
}

const columnsStep = ({ id }: Namespace, handover: Handover) => ({
  namespaceId: id,
  fileId: handOver(handover),
});

/** Asks for a file, and goes straight to its preview unless there is something to choose. */
export async function importFile(review: Review, namespace: Namespace): Promise<void> {
  const hold = await pick(review);
  if (!hold) return;
  const { file } = hold;
  // Whatever is wrong with the file, Plan Review will meet it again and say so.
  if (await needsChoices(file, createBreather(systemClock)).catch(() => false)) {
    return push('Import', columnsStep(namespace, { hold }));
  }
  reviewImport(
    review,
    { namespace, file },
    {
      onRelease: hold.release,
      onQuestion(fault) {
        const params = columnsStep(namespace, { hold: hold.another(), fault });
        // As Plan Review closes, it takes any screen above it along.
        queueMicrotask(() => push('Import', params));
      },
    },
  );
}

/** Asks for a file, and opens it in place of the current screen even if it is plain. */
export async function chooseColumns(review: Review, namespace: Namespace): Promise<void> {
  const hold = await pick(review);
  if (hold) replace('Import', columnsStep(namespace, { hold }));
}
