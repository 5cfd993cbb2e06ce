import { push } from '../../navigation';
import type { ActivityEntry } from '../../state/activity';
import { useReviews } from '../../state/open-reviews';
import { useAccess, useConnectionStatus } from '../../state/session';
import {
  Badge,
  Button,
  formatCount,
  formatTime,
  Icon,
  Row,
  shortened,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { describeEntry, OPERATIONS, reviewUndo } from '../plan';

function describeShortfall({ counts }: ActivityEntry): string {
  const { failed, unconfirmed, 'not-attempted': notProcessed } = counts;
  return Object.entries({ failed, unconfirmed, 'not processed': notProcessed })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count)} ${outcome}`)
    .join(', ');
}

export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { id, subject, namespace, account } = entry;
  const { online } = useConnectionStatus();
  const canUndo = useAccess(account.id) === 'write' && entry.applied.length > 0;
  const canReopen = useReviews().some((review) => review.id === id) && entry.bulk;

  const [operation = 'overwrite'] = entry.totals.keys();
  const renames = entry.kind === 'rename' || entry.kind === 'rename-key';
  const { icon, tone } = OPERATIONS[renames ? 'ns_rename' : operation];
  const words = describeEntry(entry);
  const what = subject === null ? words : `${words} ${visibleText(subject)}`;
  const shortfall = describeShortfall(entry);
  const title = namespace && shortened(visibleText(namespace.title), 32);
  const place = [formatTime(entry.at), title, account.name].filter(Boolean).join(' · ');

  return (
    <Row
      label={[what, place, shortfall, entry.undone && 'Undone'].filter(Boolean).join(', ')}
      title={
        <>
          <Text variant="label">{words}</Text>
          {subject !== null && <StoredText text={subject} />}
          {shortfall !== '' && (
            <Text variant="caption" color="warning">
              {shortfall}
            </Text>
          )}
        </>
      }
      leading={<Icon icon={icon} color={tone} size={16} />}
      subtitle={place}
      trailing={entry.undone && <Badge label="Undone" />}
      chevron={canReopen}
      onPress={canReopen ? () => push('PlanReview', { planId: id }) : undefined}
      action={
        canUndo && (
          <Button
            label="Undo"
            accessibilityLabel={`Undo: ${what}`}
            variant="plain"
            compact
            disabled={!online}
            onPress={() => reviewUndo(entry)}
          />
        )
      }
    />
  );
}
