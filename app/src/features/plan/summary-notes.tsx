import { FAST_READER_LOSS } from '@cloud-kv/core';
import { formatQuantity, Notice } from '../../ui';
import type { RunProps } from './bulk-run';
import { useProgress, useReviewState } from './use-review-state';

/** Whatever the counts alone would leave untold. */
export function SummaryNotes({ review, job }: RunProps) {
  const { state, counts, reader, mayHaveLostMarks } = useProgress(job);
  const { error: shareError, backedUp, busy } = useReviewState(review);
  const { plan } = job.run;
  const readValues = counts.done > 0 && plan.forecast(reader).reads > 0;

  return (
    <>
      {shareError && (
        <Notice tone="danger" title="The file could not be handed over">
          {shareError.message}
        </Notice>
      )}
      {job.isBackup && !busy && (
        <Notice tone="warning" title="Nothing has been changed">
          {state === 'done'
            ? 'The run starts once you have saved the backup.'
            : 'The run starts only after a complete backup.'}
        </Notice>
      )}
      {counts.unconfirmed > 0 && (
        <Notice tone="warning">
          Cloudflare’s reply was lost for the unconfirmed keys, so they may or may not have changed.
          Sending them again is safe.
        </Notice>
      )}
      {job.output && !job.isBackup && state !== 'done' && (
        <Notice tone="warning">
          The file is valid JSON, but holds only the keys that succeeded. Its name says so.
        </Notice>
      )}
      {job.output?.writer.hasScalarMetadata && (
        <Notice tone="warning">
          Some metadata is a string, number or boolean. This app can import the file, but wrangler
          will refuse it.
        </Notice>
      )}
      {plan.invalid.length > 0 && (
        <Notice>Not imported: {formatQuantity(plan.invalid.length, 'invalid row')}.</Notice>
      )}
      {backedUp && <Notice tone="success">The keys at risk were backed up first.</Notice>}
      {readValues && (
        <Notice>
          {reader === 'fast' ? 'Values were read fast' : 'Values were read exactly'}
          {mayHaveLostMarks ? `: ${FAST_READER_LOSS}.` : ', byte for byte.'}
        </Notice>
      )}
    </>
  );
}
