import type { KeyRecord } from '@cloud-kv/core';
import { useMemo, type ReactNode } from 'react';
import { formatDateTime, Stack, Text } from '../../ui';
import { ValueDiff } from '../values';

/** `null` is a key that does not exist. */
type Props = { before: KeyRecord | null; after: KeyRecord | null };

/** To the second, since that can be the whole difference. */
function expirationText(key: KeyRecord | null): string | null {
  if (!key) return null;
  const { expiration } = key;
  return expiration === null ? 'Never' : `${formatDateTime(expiration * 1000)} (${expiration})`;
}

export function KeyDiff({ before, after }: Props) {
  return (
    <>
      <Part title="Value">
        <ValueDiff before={before} after={after} />
      </Part>
      <Part title="Metadata">
        <FieldDiff before={before?.metadata ?? null} after={after?.metadata ?? null} />
      </Part>
      <Part title="Expiration">
        <FieldDiff before={expirationText(before)} after={expirationText(after)} />
      </Part>
    </>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const useAsValue = (text: string | null) =>
  useMemo(() => (text === null ? null : { value: text, base64: false }), [text]);

function FieldDiff({ before, after }: { before: string | null; after: string | null }) {
  const beforeValue = useAsValue(before);
  const afterValue = useAsValue(after);
  if (before !== after) return <ValueDiff before={beforeValue} after={afterValue} />;
  return (
    <Text variant="caption" color="muted">
      {before === null ? 'None' : `The same: ${before}`}
    </Text>
  );
}
