import { BulkFileError, KvError, planImport, type Namespace } from '@cloud-kv/core';
import { pickFile } from '../../platform/pick-file';
import { visibleText } from '../../ui';
import type { useReview } from '../plan';

export async function reviewImport(review: ReturnType<typeof useReview>, namespace: Namespace) {
  try {
    const file = await pickFile();
    if (!file) return;
    review(
      (api, onProgress) =>
        planImport(api, { namespace, file, onProgress }).catch((error: unknown) => {
          throw error instanceof BulkFileError ? new KvError('invalid', error.message) : error;
        }),
      { background: true, subtitle: `From ${visibleText(file.name)}`, onRelease: file.discard },
    );
  } catch {
    // Plan Review is where a failure stays on screen.
    review(() => Promise.reject(new KvError('invalid', 'The file could not be opened.')));
  }
}
