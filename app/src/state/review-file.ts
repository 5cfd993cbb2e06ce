import {
  createBulkFileWriter,
  EXPORT_FORMATS,
  type ExportFormat,
  type Namespace,
} from '@cloud-kv/core';
import { createOutputFile } from '../platform/output-file';

export type ReviewFile = ReturnType<typeof createReviewFile>;

/** The file that an export or a backup writes, which lasts as long as its review. */
export function createReviewFile(
  { title }: Namespace,
  kind: 'export' | 'backup',
  format: ExportFormat = 'json',
) {
  const { extension, mimeType } = EXPORT_FORMATS[format];
  const file = createOutputFile();
  const time = new Date().toISOString().slice(0, 16).replace('T', '-').replace(':', '');
  const stem = `${title}${kind === 'backup' ? '-backup' : ''}-${time}`;

  return {
    writer: createBulkFileWriter(file, format),
    discard: file.discard,

    /** Resolves to false if the user cancels. */
    handOver(isComplete: boolean): Promise<boolean> {
      const name = `${stem}${isComplete ? '' : '-incomplete'}.${extension}`;
      return file[kind === 'backup' ? 'save' : 'share'](name, mimeType);
    },
  };
}
