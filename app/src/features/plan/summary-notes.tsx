import { FAST_READER_LOSS, type KeyPlan, type Run } from '@cloud-kv/core';
import { useActivity } from '../../state/activity';
import { isComplete, useReviewState } from '../../state/review';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { formatQuantity, Notice } from '../../ui';
import { useAccessObstacle, useFailure } from './obstacles';
import { describeUndoGap } from './plan-words';
import type { RunProps } from './run-figures';
import { reviewAgain } from './use-review';

/** Whatever the counts alone would leave untold. */
export function SummaryNotes({ review, work, isBackup }: RunProps) {
  const { run, file } = work;
  const { error, progress } = useSnapshotInSlices(run.state) as Run['state'];
  const { counts, halfMoved, settling, usedBulk, mayHaveLostMarks } = progress;
  const { stage, error: fileError, busy } = useReviewState(review);
  const { hasPassed } = useFailure(review, error);
  const obstacle = useAccessObstacle(run.plan);
  const entry = useActivity().find(({ id }) => id === review.id);

  const plan = run.plan as KeyPlan;
  const complete = isComplete(run);
  const again = { label: 'Review again', onPress: () => reviewAgain(review, work) };
  const undoGap = entry && counts.done > 0 && describeUndoGap(entry);
  const carriesValues = ['export', 'copy', 'rename', 'expiration', 'sync'].includes(plan.kind);

  return (
    <>
      {error?.kind === 'journal-full' ? (
        <Notice tone="warning" title="Go on without Undo?">
          {`${error.message} What it has changed so far can still be undone, and the rest could not be.`}
        </Notice>
      ) : (
        error && !hasPassed && !obstacle && <Notice tone="danger">{error.message}</Notice>
      )}
      {fileError && (
        <Notice tone="danger" title="The file could not be handed over">
          {fileError.message}
        </Notice>
      )}
      {isBackup && !busy && (
        <Notice tone="warning" title="Nothing has been changed">
          {complete
            ? 'The run starts once you have saved the backup.'
            : 'The run starts only after a complete backup.'}
        </Notice>
      )}
      {counts['held-back'] > 0 && !isBackup && (
        <Notice tone="warning" action={again}>
          A key is held back, untouched, if it is not as you reviewed it. Its row says what was
          found.
        </Notice>
      )}
      {counts.unconfirmed > 0 && settling && (
        <Notice tone="warning">
          Cloudflare’s reply was lost for the unconfirmed keys, so they may or may not have changed.
          The app is reading them to find out, and sending them again is safe.
        </Notice>
      )}
      {counts.unconfirmed > 0 && !settling && (
        <Notice tone="warning" action={counts['held-back'] > 0 ? undefined : again}>
          The unconfirmed keys were written, but perhaps not with the right bytes.
        </Notice>
      )}
      {halfMoved > 0 && (
        <Notice tone="warning">
          {`${formatQuantity(halfMoved, 'key is', 'keys are')} copied, and still under the old name too.`}
        </Notice>
      )}
      {undoGap && <Notice>{undoGap}.</Notice>}
      {file && !isBackup && !complete && (
        <Notice tone="warning">
          The file is valid, but holds only the keys that succeeded. Its name says so.
        </Notice>
      )}
      {file?.writer.hasScalarMetadata && (
        <Notice tone="warning">
          Some metadata is a string, number or boolean. This app can import the file, but wrangler
          will refuse it.
        </Notice>
      )}
      {plan.invalid.length > 0 && (
        <Notice>
          Not {plan.kind === 'import' ? 'imported' : 'deleted'}:{' '}
          {formatQuantity(plan.invalid.length, 'invalid row')}.
        </Notice>
      )}
      {!isBackup && stage.name === 'running' && stage.wasBackedUp && (
        <Notice tone="success">The keys at risk were backed up first.</Notice>
      )}
      {counts.done > 0 && (carriesValues || mayHaveLostMarks) && (
        <Notice>
          {`Values were ${carriesValues ? 'read' : 'kept for Undo'} ${usedBulk ? 'fast' : 'exactly'}`}
          {mayHaveLostMarks ? `: ${FAST_READER_LOSS}.` : ', byte for byte.'}
        </Notice>
      )}
    </>
  );
}
