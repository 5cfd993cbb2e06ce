import { Fragment } from 'react';
import { undoCount, type ActivityEntry, type ChangeSample } from '../../state/activity';
import type { TrackedJob } from '../../state/jobs';
import { useReviews } from '../../state/open-reviews';
import { useAccess, useConnectionStatus } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Badge,
  Button,
  formatCount,
  formatMoment,
  Icon,
  Row,
  shortened,
  Spinner,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { FinishButton } from '../history';
import {
  ChangeLine,
  describeEntry,
  describeLine,
  describeUndoGap,
  lineOf,
  markOf,
  reviewUndo,
  showPlanReview,
} from '../plan';

const shortTitle = (title: string | undefined) => title && shortened(visibleText(title), 32);
const joined = (parts: (string | false | null | undefined)[], by: string) =>
  parts.filter(Boolean).join(by);

function describeShortfall({ counts, kept }: ActivityEntry): string {
  if (kept?.isCutOff) return 'Cut off when the app closed';
  const { failed, unconfirmed, 'held-back': heldBack, 'not-attempted': notProcessed } = counts;
  return Object.entries({
    failed,
    unconfirmed,
    'held back': heldBack,
    'not processed': notProcessed,
  })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count)} ${outcome}`)
    .join(', ');
}

/** A rename is told by its two names. Any other sample needs its name, unless that is the subject. */
function showSample(sample: ChangeSample, { subject }: ActivityEntry) {
  const { name, oldName } = sample;
  if (oldName !== undefined) return { id: name, line: { before: oldName, after: name } };
  return { id: name, name: name === subject ? undefined : name, line: lineOf(sample) };
}

export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { id, subject, namespace, account } = entry;
  const { online } = useConnectionStatus();
  const canUndo = useAccess(account.id) === 'write' && undoCount(entry) > 0;
  const canReopen = useReviews().some((review) => review.id === id);

  const { icon, tone } = markOf(entry);
  const words = describeEntry(entry);
  const what = subject === null ? words : `${words} ${visibleText(subject)}`;
  const samples = entry.samples.map((sample) => showSample(sample, entry));
  const caveats = joined([describeShortfall(entry), describeUndoGap(entry)], '. ');
  const place = joined([formatMoment(entry.at), shortTitle(namespace?.title), account.name], ' · ');
  const told = samples.map(({ name, line }) =>
    joined([name && visibleText(name), line && describeLine(line)], ': '),
  );

  return (
    <Row
      label={joined([what, ...told, place, caveats, entry.undone && 'Undone'], ', ')}
      title={
        <>
          <Text variant="label">{words}</Text>
          {subject !== null && <StoredText text={subject} />}
          {samples.map(({ id: key, name, line }) => (
            <Fragment key={key}>
              {name !== undefined && <StoredText text={name} variant="monoSmall" />}
              {line && <ChangeLine line={line} />}
            </Fragment>
          ))}
          {caveats !== '' && (
            <Text variant="caption" color="warning">
              {caveats}
            </Text>
          )}
        </>
      }
      leading={<Icon icon={icon} color={tone} size={16} />}
      subtitle={place}
      trailing={entry.undone && <Badge label="Undone" />}
      chevron={canReopen}
      onPress={canReopen ? () => showPlanReview(id) : undefined}
      action={
        <>
          {!canReopen && <FinishButton entry={entry} />}
          {canUndo && (
            <Button
              label="Undo"
              accessibilityLabel={`Undo: ${what}`}
              variant="plain"
              compact
              disabled={!online}
              onPress={() => reviewUndo(id)}
            />
          )}
        </>
      }
    />
  );
}

/** Work that is still going. */
export function JobRow({ tracked: { job, label } }: { tracked: TrackedJob }) {
  const { progress } = useSnapshotInSlices(job.state);
  const { title, place, describe, show } = label();
  const standing = joined([describe(progress), shortTitle(place)], ' · ');
  return (
    <Row
      label={joined([title, standing], ', ')}
      title={<Text variant="label">{title}</Text>}
      subtitle={standing}
      leading={<Spinner />}
      chevron
      onPress={show}
    />
  );
}
