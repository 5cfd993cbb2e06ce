import {
  dropsOf,
  plannedResult,
  snapshotOf,
  toKvError,
  withOptions,
  type KeyChange,
  type Preview,
  type PreviewRow as RowOfPreview,
} from '@cloud-kv/core';
import { memo, useEffect, useState } from 'react';
import { currentApi } from '../../state/session';
import {
  ErrorState,
  formatBytes,
  Icon,
  Inline,
  LoadingState,
  Notice,
  Row,
  Sheet,
  shortened,
  Stack,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { ChangeDetails } from './change-card';
import { ChangeLine, describeLine, lineOf } from './change-line';
import { GROUP_MARKS } from './marks';
import { describeExpiry } from './plan-words';

type Props = { preview: Preview; row: number; onOpen: (row: number) => void };

/** What a row says below its name: old → new, then whatever that leaves untold. */
function describeRow({ operation, group, line: valueLine, isOptional, failure }: RowOfPreview) {
  const { action, name, source, expects, skip, heldBack } = operation;
  const [before, after] = [expects && snapshotOf(expects), plannedResult(operation)];
  if (group === 'skipped' || group === 'held-back') {
    return { line: undefined, detail: visibleText(heldBack ?? skip ?? ''), losses: '' };
  }
  if (group === 'unread') return { line: undefined, detail: '', losses: '' };
  const isInPlace = operation.value?.from === 'itself';
  const line = group === 'same' ? valueLine : lineOf({ line: valueLine, before, after, isInPlace });
  const expiry = after?.ttl ?? after?.expiration ?? null;
  const detail = [
    after && source && source.name !== name && `from ${shortened(visibleText(source.name), 64)}`,
    action === 'move' && group === 'same' && 'only the old name is left to delete',
    !line && group !== 'same' && typeof after?.size === 'number' && formatBytes(after.size),
    after &&
      line === valueLine &&
      expiry !== null &&
      expiry !== before?.expiration &&
      `expires ${describeExpiry(after)}`,
    failure && `Not read: ${failure}`,
  ];
  const losses = isOptional ? dropsOf(expects, after) : [];
  if (group === 'breaks-json') losses.push('will no longer be JSON');
  return { line, detail: detail.filter(Boolean).join(' · '), losses: losses.join(', ') };
}

/** One key of a bulk plan: its tick, and its change, which a tap opens in full. */
export function PreviewRow(props: Props) {
  const row = props.preview.row(props.row);
  const { operation, group, isOptional, isLeftOut } = row;
  const shown = { ...describeRow(row), stored: operation.name, group, isOptional, isLeftOut };
  return <DrawnRow {...props} shown={shown} />;
}

type DrawnProps = Props & {
  shown: ReturnType<typeof describeRow> &
    Pick<RowOfPreview, 'group' | 'isOptional' | 'isLeftOut'> & { stored: string };
};

const isSameRow = (a: DrawnProps, b: DrawnProps) =>
  a.preview === b.preview &&
  a.row === b.row &&
  a.onOpen === b.onOpen &&
  JSON.stringify(a.shown) === JSON.stringify(b.shown);

/** Memoised, since a preview changes with each batch that it reads, and few of its rows do. */
const DrawnRow = memo(function DrawnRow({ preview, row, shown, onOpen }: DrawnProps) {
  const { stored, group, isOptional, isLeftOut, line, detail, losses } = shown;
  const onTick = (included: boolean) => preview.include([row], included);
  const mark = GROUP_MARKS[group];
  const name = visibleText(stored);
  const isTicked = isOptional && !isLeftOut;
  const standing = isOptional && isLeftOut ? 'Left out' : mark.label;

  return (
    <Row
      tick={{ label: name, checked: isTicked, disabled: !isOptional, onChange: onTick }}
      label={[name, standing, line && describeLine(line), detail, losses]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(row)}
      title={
        <Inline gap="xs">
          <Stack grow>
            <StoredText text={stored} color={isTicked ? 'text' : 'muted'} />
          </Stack>
          {standing === mark.label && <Icon icon={mark.icon} color={mark.tone} size={13} />}
          <Text variant="caption" color={standing === mark.label ? mark.tone : 'muted'}>
            {standing}
          </Text>
        </Inline>
      }
      subtitle={
        <>
          {line && <ChangeLine line={line} />}
          {detail !== '' && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
          {losses !== '' && (
            <Text variant="caption" color="danger">
              {losses}
            </Text>
          )}
        </>
      }
    />
  );
}, isSameRow);

type SheetProps = { preview: Preview; row: number; onClose: () => void };
type Opened = { change?: KeyChange; failure?: string };

/** One row's whole diff, read afresh and exactly. The plan then expects what it shows. */
export function RowDiffSheet({ preview, row, onClose }: SheetProps) {
  const [opened, setOpened] = useState<Opened | null>(null);
  useEffect(() => {
    if (opened) return;
    const controller = new AbortController();
    const { signal } = controller;
    void preview
      .open(row, withOptions(currentApi(), { signal }))
      .then((change): Opened => ({ change }))
      .catch((error: unknown) => ({ failure: toKvError(error).message }))
      .then((result) => signal.aborted || setOpened(result));
    return () => controller.abort();
  }, [preview, row, opened]);

  const { action, name, source, skip, heldBack } = preview.row(row).operation;
  const reason = heldBack ?? skip;
  const { change, failure } = opened ?? {};
  return (
    <Sheet visible title={name} storedTitle onClose={onClose}>
      {!opened && <LoadingState label="Reading the key" />}
      {failure && <ErrorState title="Not read" message={failure} onRetry={() => setOpened(null)} />}
      {change && reason && <Notice title="This key is left alone">{visibleText(reason)}</Notice>}
      {change && (
        <ChangeDetails
          // An export changes nothing: what matters is what goes into the file.
          change={action === 'export' ? { ...change, before: null, after: change.before } : change}
          from={change.after ? source?.name : undefined}
        />
      )}
    </Sheet>
  );
}
