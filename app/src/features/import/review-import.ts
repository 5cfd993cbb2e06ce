import {
  BulkFileError,
  createYielder,
  KvError,
  needsChoices,
  planDeleteNamed,
  planImport,
  systemClock,
  type BulkFile,
  type NameScope,
  type Namespace,
} from '@cloud-kv/core';
import { push, replace, type Routes } from '../../navigation';
import { pickFile } from '../../platform/pick-file';
import { visibleText } from '../../ui';
import type { useReview } from '../plan';
import { handOver, holdFile, type Handover, type Hold } from './held-files';

type Review = ReturnType<typeof useReview>;

/** Where a file's keys go, and the branch from which the user came. */
type Place = { namespace: Namespace; scope: NameScope };

type Events = {
  onStart?: () => void;
  onRelease?: () => void;
  /** The file can be read once the user has said more about it. Plan Review then closes. */
  onQuestion: (fault: BulkFileError) => void;
};

/** With `forNames`, the keys that the file names are to be deleted. */
export function reviewFile(
  review: Review,
  { namespace, scope, file, forNames }: Place & { file: BulkFile; forNames?: boolean },
  { onQuestion, ...events }: Events,
): void {
  const planner = forNames ? planDeleteNamed : planImport;
  let fault: BulkFileError | undefined;
  review(
    (api, onProgress) =>
      planner(api, { namespace, file, onProgress }).catch((error: unknown) => {
        if (!(error instanceof BulkFileError)) throw error;
        fault = error;
        throw new KvError('invalid', error.message);
      }),
    {
      ...events,
      background: true,
      scope,
      subtitle: `${forNames ? 'Named in' : 'From'} ${visibleText(file.name)}`,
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

type Purpose = Place & Pick<Routes['Import'], 'use'>;

const columnsStep = ({ namespace, scope, use }: Purpose, handover: Handover) => ({
  namespaceId: namespace.id,
  scope,
  use,
  fileId: handOver(handover),
});

function reviewHeld(review: Review, purpose: Purpose, hold: Hold): void {
  reviewFile(
    review,
    { ...purpose, file: hold.file, forNames: purpose.use === 'delete' },
    {
      onRelease: hold.release,
      onQuestion(fault) {
        const params = columnsStep(purpose, { hold: hold.another(), fault });
        // As Plan Review closes, it takes any screen above it along.
        queueMicrotask(() => push('Import', params));
      },
    },
  );
}

/** Whatever is wrong with the file, the next step will meet it again and say so. */
const isUnclear = ({ file }: Hold) =>
  needsChoices(file, createYielder(systemClock)).catch(() => false);

/** Opens the comparison in place of the current screen. */
export const compareHeld = ({ namespace, scope }: Place, hold: Hold) =>
  replace('Compare', { namespaceId: namespace.id, scope, fileId: handOver({ hold }) });

/** Asks for a file, and compares the namespace with it. */
export async function compareFile(review: Review, place: Place): Promise<void> {
  const hold = await pick(review);
  if (!hold) return;
  if (await isUnclear(hold)) replace('Import', columnsStep({ ...place, use: 'compare' }, { hold }));
  else compareHeld(place, hold);
}

/** Asks for a file, and goes straight to its preview unless there is something to choose. */
export async function importFile(review: Review, place: Place): Promise<void> {
  const hold = await pick(review);
  if (!hold) return;
  if (await isUnclear(hold)) push('Import', columnsStep(place, { hold }));
  else reviewHeld(review, place, hold);
}

/** Asks for a file of names or of records, and previews the delete of those keys. */
export async function deleteFromFile(review: Review, place: Place): Promise<void> {
  const hold = await pick(review);
  if (hold) reviewHeld(review, { ...place, use: 'delete' }, hold);
}

/** Asks for a file, and opens it in place of the current screen even if it is plain. */
export async function chooseColumns(review: Review, place: Place): Promise<void> {
  const hold = await pick(review);
  if (hold) replace('Import', columnsStep(place, { hold }));
}
