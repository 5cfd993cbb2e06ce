import {
  BulkFileError,
  createBreather,
  KvError,
  planImport,
  readBulkFile,
  type Api,
  type BulkFile,
  type Namespace,
} from '@cloud-kv/core';
import { pickFile } from '../../platform/pick-file';
import { visibleText } from '../../ui';
import type { useReview } from '../plan';

const ONLY_RECORDS = 'Import needs JSON records, such as [{"key":"a","value":"1"}].';

/** The planner replaces all of a key, and counts rows from 1, so it cannot take a table or a map. */
async function refuseAllButRecords({ clock, signal }: Api, file: BulkFile) {
  const breathe = createBreather(clock, signal);
  let count = 0;
  for await (const rows of readBulkFile(file)) {
    if (rows.some((row) => 'keeps' in row || row.row !== ++count)) {
      throw new KvError('invalid', ONLY_RECORDS);
    }
    await breathe();
  }
}

export async function reviewImport(review: ReturnType<typeof useReview>, namespace: Namespace) {
  try {
    const file = await pickFile();
    if (!file) return;
    review(
      (api, onProgress) =>
        refuseAllButRecords(api, file)
          .then(() => planImport(api, { namespace, file, onProgress }))
          .catch((error: unknown) => {
            throw error instanceof BulkFileError ? new KvError('invalid', error.message) : error;
          }),
      { background: true, subtitle: `From ${visibleText(file.name)}`, onRelease: file.discard },
    );
  } catch {
    // Plan Review is where a failure stays on screen.
    review(() => Promise.reject(new KvError('invalid', 'The file could not be opened.')));
  }
}
