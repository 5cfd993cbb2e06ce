import { FAST_READER_LOSS, type Plan, type Reader } from '@cloud-kv/core';
import { useState } from 'react';
import type { Review } from '../../state/review';
import { useAccess, useConnectionStatus } from '../../state/session';
import {
  Button,
  formatDuration,
  Inline,
  Notice,
  shortened,
  Stack,
  Text,
  TextField,
  visibleText,
} from '../../ui';
import { confirmLabel, countOf, titleOf } from './plan-words';
import { useReviewState } from './use-review-state';

type Props = { review: Review; plan: Plan; onCancel: () => void };

export function ConfirmControls({ review, plan, onCancel }: Props) {
  const { busy, job, error } = useReviewState(review);
  const { online } = useConnectionStatus();
  const mayRun = useAccess(plan.account.id) === 'write' || plan.kind === 'export';
  const [typed, setTyped] = useState('');

  const title = plan.typedConfirmation;
  const disabled = !online || !mayRun || (title !== null && typed !== title);
  const working = busy || job !== null;
  const deletes = plan.kind !== 'rename' && plan.kind !== 'rename-key';
  const loses = deletes && countOf(plan, 'delete', 'ns_delete') > 0;
  const confirm = (reader?: Reader) => review.confirm({ reader, typed });

  return (
    <>
      {error && <Notice tone="danger">{error.message}</Notice>}
      {!mayRun && <Notice tone="warning">This sign-in has no write access</Notice>}
      {title !== null && (
        <TextField
          label="Type the namespace title to confirm"
          hint={shortened(visibleText(title), 80)}
          verbatim
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {plan.readers.length > 1 ? (
        <Inline style={{ alignItems: 'flex-start' }}>
          {plan.readers.map((reader) => (
            <Stack key={reader} gap="xs" grow>
              <Button
                label={`${titleOf(plan)} ${reader}`}
                variant={loses ? 'danger' : 'primary'}
                disabled={disabled || working}
                onPress={() => confirm(reader)}
              />
              <Text variant="caption" color="muted" centered>
                About {formatDuration(plan.forecast(reader).seconds * 1000)}
                {reader === 'fast' ? `, but ${FAST_READER_LOSS}` : ', byte for byte'}
              </Text>
            </Stack>
          ))}
        </Inline>
      ) : (
        <Button
          label={confirmLabel(plan)}
          variant={loses ? 'danger' : 'primary'}
          busy={working}
          disabled={disabled}
          onPress={() => confirm()}
        />
      )}
      <Button label="Cancel" variant="plain" compact disabled={job !== null} onPress={onCancel} />
    </>
  );
}
