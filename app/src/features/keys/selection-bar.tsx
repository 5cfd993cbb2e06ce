import type { KeyEntry, Namespace } from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { useConnectionStatus } from '../../state/session';
import { Button, formatCount, formatQuantity, Inline, Menu, Stack, Text } from '../../ui';
import { useBulkActions } from '../bulk';

type Props = {
  namespace: Namespace;
  keys: ReadonlyMap<string, KeyEntry>;
  onSelectAll: () => void;
  onDone: () => void;
};

/** Stands in for a screen's footer while many keys are being selected. */
export function SelectionBar({ namespace, keys, onSelectAll, onDone }: Props) {
  const bulk = useBulkActions(namespace);
  const { online } = useConnectionStatus();
  const [choosing, setChoosing] = useState(false);
  const entries = useMemo(() => [...keys.values()], [keys]);

  return (
    <>
      <Inline>
        <Stack grow>
          <Text role="status" variant="label" tabular>
            {formatCount(keys.size)} selected
          </Text>
        </Stack>
        <Button label="Select all" variant="plain" compact onPress={onSelectAll} />
      </Inline>
      <Inline>
        <Button label="Done" compact grow onPress={onDone} />
        <Button
          label="Actions"
          variant="primary"
          compact
          grow
          disabled={keys.size === 0 || !online}
          onPress={() => setChoosing(true)}
        />
      </Inline>
      <Menu
        title={formatQuantity(keys.size, 'selected key')}
        subtitle={namespace.title}
        items={bulk.itemsFor({ kind: 'keys', entries })}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
