import { plannedResult, scopeLabel, type KeyPlan } from '@cloud-kv/core';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { formatQuantity, Notice, Segmented, Stack, Text, visibleText } from '../../ui';
import { QuotaNotice } from '../usage';
import { InvalidRows } from './invalid-rows';
import { PlanWarnings } from './plan-warnings';
import { describeExpiry } from './plan-words';
import { usePreviewState, type PreviewProps } from './use-preview-state';

const WHAT_TO_WRITE = [
  { value: false, label: 'Write what changed' },
  { value: true, label: 'Write everything' },
];

/** What must be seen before Confirm, and so is never folded away. */
export function PreviewNotices({ preview }: Pick<PreviewProps, 'preview'>) {
  const { plan } = preview;
  const { tally, asking, reading, reader, choices } = usePreviewState(preview);
  const { status } = useSnapshotInSlices(reading!.state);
  if (!tally) return null;

  const drops = Array.from(
    tally.drops,
    ([drop, count]) => `${formatQuantity(count, 'key')}: ${drop}`,
  );
  // Until the reading is over, it is not known how many keys will be written.
  const isRead = choices.withoutReading || (!asking && status === 'done');
  const forecast = isRead ? tally.forecast('exact') : asking?.forecast;
  const mayHideChanges =
    isRead && reader === 'fast' && tally.groups.same.all > 0 && plan.kind !== 'rename';

  return (
    <>
      {tally.problem && <Notice tone="danger">{tally.problem}</Notice>}
      {plan.kind === 'expiration' && tally.keys > 0 && <NewExpiry plan={plan} />}
      {plan.mirrors && (
        <Notice tone="warning">
          {`This also deletes ${visibleText(scopeLabel(plan.mirrors.scope))} that the file does not name, once every write has succeeded.`}
        </Notice>
      )}
      {tally.binary > 0 && (
        <Notice>{`${formatQuantity(tally.binary, 'binary value is', 'binary values are')} skipped.`}</Notice>
      )}
      <PlanWarnings
        drops={drops.length > 0 ? [drops.join('\n')] : []}
        warnings={preview.asks().warnings}
      />
      {forecast && <QuotaNotice namespace={plan.namespace} forecast={forecast} />}
      {plan.invalid.length > 0 && <InvalidRows rows={plan.invalid} />}
      {mayHideChanges && (
        <Stack gap="xs">
          <Segmented
            label="What to write"
            options={WHAT_TO_WRITE}
            value={choices.writeSame}
            onChange={(writeSame) => preview.choose({ writeSame })}
          />
          {!choices.writeSame && (
            <Text variant="caption" color="muted">
              Read fast: a value that differs only by a leading byte-order mark may count as Same.
            </Text>
          )}
        </Stack>
      )}
    </>
  );
}

/** A bulk change of expiration is a delayed delete, which "Changed" does not convey. */
function NewExpiry({ plan }: { plan: KeyPlan }) {
  const after = plannedResult(plan.operation(0));
  if (!after || (after.ttl === undefined && after.expiration === null)) return null;
  return (
    <Notice tone="warning" title={`New expiration: ${describeExpiry(after)}`}>
      Cloudflare then deletes these keys.
    </Notice>
  );
}
