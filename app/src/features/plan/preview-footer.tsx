import {
  FAST_READER_LOSS,
  readersFor,
  rewrites,
  timeProblem,
  type PlanKind,
  type Preview,
  type PreviewTally,
  type Reader,
} from '@cloud-kv/core';
import { useSnapshot } from 'valtio';
import { useTrackedJob } from '../../state/jobs';
import { useReviewState } from '../../state/review';
import { currentApi } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatCount,
  formatQuantity,
  Inline,
  Notice,
  ProgressBar,
  Stack,
  Text,
} from '../../ui';
import { ConfirmControls, type Offer } from './confirm-controls';
import { useFailure } from './obstacles';
import { describeTime, titleOf, wordsFor } from './plan-words';
import { ReviewFooter } from './review-footer';
import {
  lookingReader,
  picksReader,
  usePreviewState,
  type PreviewProps,
} from './use-preview-state';
import { reviewHeldBack, showPlanReview } from './use-review';
import { useWait, WaitNotice } from './waiting';

type Props = PreviewProps & { onClose: () => void };
type Reading = NonNullable<Preview['state']['reading']>;

const ALL_SAME: Partial<Record<PlanKind, string>> = {
  replace: 'No value has anything to replace.',
};
const WITHOUT_READING = 'Go on without reading';

/** The one thing that a preview needs next: leave to read, the end of its reading, or Confirm. */
export function PreviewFooter(props: Props) {
  const { preview } = props;
  const { asking, reading, choices } = usePreviewState(preview);
  const { status, progress } = useSnapshotInSlices(reading!.state);
  const isReading = status !== 'done' && !choices.withoutReading;
  const hasRowsToRead = progress.toRead > 0 || status === 'stopped';

  const step = asking ? 'asking' : isReading && hasRowsToRead ? 'reading' : 'confirming';
  return (
    <ReviewFooter key={step} isWaiting>
      {step === 'asking' && <Question {...props} />}
      {step === 'reading' && <ReadingProgress {...props} job={reading!} />}
      {step === 'confirming' && <Confirmation {...props} />}
    </ReviewFooter>
  );
}

function Question({ preview, onClose }: Props) {
  const { asking } = usePreviewState(preview);
  if (!asking) return null;
  const { keys, reader, forecast } = asking;
  const isSearch = rewrites(preview.plan);
  const why = isSearch
    ? 'Only that finds the keys to change. It takes'
    : 'That shows what changes, and lets you undo it. With the run’s own checks, it takes';
  return (
    <>
      <Notice tone="accent" title={`Read ${formatQuantity(keys, 'value')} first?`}>
        {`${why} up to ${formatQuantity(forecast.reads, 'read')} and ${describeTime(forecast)}.`}
        {reader === 'exact' &&
          readersFor(keys).length > 1 &&
          ' The fast reader cannot be used here.'}
      </Notice>
      {!isSearch && <Button label={WITHOUT_READING} onPress={preview.goOnWithoutReading} />}
      <Inline>
        <Button label="Cancel" variant="plain" onPress={onClose} />
        <Button label="Read values" variant="primary" grow onPress={() => preview.read()} />
      </Inline>
    </>
  );
}

const describeReading = ({ read, toRead }: Reading['state']['progress']) =>
  `${formatCount(read)} of ${formatQuantity(toRead, 'key')}`;

function ReadingProgress({ review, preview, job, onClose }: Props & { job: Reading }) {
  const { progress, error } = useSnapshotInSlices(job.state) as Reading['state'];
  const { signIn, hasPassed } = useFailure(review, error);
  const wait = useWait(job);
  useTrackedJob(job, {
    title: 'Reading values',
    place: preview.plan.namespace.title,
    describe: describeReading,
    show: () => showPlanReview(review.id),
  });
  const retry = { label: 'Try again', onPress: () => preview.read() };

  return (
    <>
      {wait && <WaitNotice wait={wait} />}
      {signIn}
      {error && !signIn && (
        <Notice tone="danger" title="Not every value was read" action={retry}>
          {hasPassed ? undefined : error.message}
        </Notice>
      )}
      <Stack gap="xs">
        <ProgressBar label="Reading values" value={progress.read / (progress.toRead || 1)} />
        <Text variant="caption" color="muted" tabular>
          Reading values: {describeReading(progress)}
        </Text>
      </Stack>
      <Inline>
        <Button label="Cancel" variant="plain" onPress={onClose} />
        <Button
          label={rewrites(preview.plan) ? 'Go on with these' : WITHOUT_READING}
          grow
          onPress={preview.goOnWithoutReading}
        />
      </Inline>
    </>
  );
}

function offersFor({ plan, state }: Preview, tally: PreviewTally, exactUndo: boolean): Offer[] {
  function by(reader: Reader) {
    const forecast = tally.forecast(reader);
    const dollars = plan.namespace.instant ? forecast.dollars : 0;
    return { reader, forecast, dollars, problem: timeProblem(currentApi(), plan, forecast) };
  }

  if (picksReader(tally)) {
    return tally.readers.map(by).map((offer) => ({
      ...offer,
      label: `${titleOf(plan)} ${offer.reader}`,
      note: `${formatQuantity(tally.keys, 'key')} in ${describeTime(offer.forecast)}, ${offer.reader === 'fast' ? `but ${FAST_READER_LOSS}` : 'byte for byte'}`,
    }));
  }
  const offer = by(lookingReader(tally, exactUndo && state.choices.undo));
  const keepsFast = offer.reader === 'fast' && state.choices.undo;
  const isSlow = offer.reader === 'exact' && offer.forecast.seconds > 60;
  let note: string | undefined;
  if (keepsFast) note = `On Undo, ${FAST_READER_LOSS}. Options has Exact Undo.`;
  else if (isSlow) note = `Values are read exactly, which takes ${describeTime(offer.forecast)}.`;
  const what =
    plan.mirrors && tally.deletes > 0
      ? `import ${formatQuantity(tally.writes, 'key')}, delete ${formatCount(tally.deletes)}`
      : `${wordsFor(plan).act} ${formatQuantity(tally.keys, 'key')}`;
  return [{ ...offer, note, label: `Confirm: ${what}` }];
}

function Confirmation({ review, preview, onClose }: Props) {
  const { plan } = preview;
  const { tally } = usePreviewState(preview);
  // Confirm must count what it will do, so a recount reaches it at once.
  const { counting } = useSnapshot(preview.state, { sync: true });
  const { exactUndo } = useReviewState(review).choices;
  if (!tally) return <Button label="Cancel" onPress={onClose} />;

  if (tally.keys + tally.leftOut === 0) {
    const isAllSame = tally.groups.same.all > 0 && tally.groups.same.all === plan.size;
    return (
      <>
        <Notice title="Nothing to do">
          {isAllSame
            ? (ALL_SAME[plan.kind] ?? 'Every key holds this already.')
            : 'This plan would touch no key.'}
        </Notice>
        <Inline>
          <Button label="Close" grow onPress={onClose} />
          {tally.groups['held-back'].all > 0 && (
            <Button label="Review again" grow onPress={() => reviewHeldBack(review, preview)} />
          )}
        </Inline>
      </>
    );
  }
  const { typedConfirmation, warnings } = preview.asks();
  return (
    <ConfirmControls
      review={review}
      plan={plan}
      offers={offersFor(preview, tally, exactUndo)}
      title={typedConfirmation}
      isRisky={
        tally.groups.delete.chosen + tally.drops.size > 0 ||
        warnings.some(({ level }) => level === 'danger')
      }
      isReady={!counting && preview.isReady() && tally.keys > 0 && !tally.problem}
      onCancel={onClose}
    />
  );
}
