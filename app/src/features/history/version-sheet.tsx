import { planRestore, type KeyVersion, type Namespace } from '@cloud-kv/core';
import { useState } from 'react';
import type { OpenKey } from '../../state/open-key';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus } from '../../state/session';
import { Button, Segmented, Sheet, Text } from '../../ui';
import { ChangeDetails, useReview } from '../plan';
import { UnloadedValue } from '../values';
import { describeVersion } from './version-row';

type Props = {
  namespace: Namespace;
  /** Its record is known whole, as is `older`'s. */
  version: KeyVersion;
  older?: KeyVersion;
  openKey: OpenKey;
  onClose: () => void;
};

const BASES = [
  { value: 'now', label: 'Against current' },
  { value: 'older', label: 'Against previous' },
] as const;

/** One earlier record, drawn as a change from what the key holds now or held before it. */
export function VersionSheet({ namespace, version, older, openKey, onClose }: Props) {
  const record = version.record!;
  const { name } = record;
  const review = useReview();
  const { online } = useConnectionStatus();
  const [basis, setBasis] = useState<'now' | 'older'>('now');
  const { shown } = openKey;
  const current =
    shown?.kind === 'found' ? shown.record : shown?.kind === 'missing' ? null : undefined;
  const before = basis === 'now' ? current : older?.record;

  function restore() {
    onClose();
    review((kv) => planRestore(kv, { namespace, name }, record));
  }

  return (
    <Sheet
      visible
      title={describeVersion(version)}
      onClose={onClose}
      footer={
        useCanWrite(namespace) && (
          <Button label="Restore" variant="primary" disabled={!online} onPress={restore} />
        )
      }
    >
      {older && (
        <Segmented label="Compare with" options={BASES} value={basis} onChange={setBasis} />
      )}
      <Text variant="caption" color="muted">
        {basis === 'now' ? 'What Restore would change' : 'How it differs from the value before it'}
      </Text>
      {before === undefined ? (
        <UnloadedValue openKey={openKey} />
      ) : (
        <ChangeDetails change={{ namespace, name, before, after: record }} />
      )}
    </Sheet>
  );
}
