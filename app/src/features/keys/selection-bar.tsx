import { scopeLabel, type Namespace } from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { toScope, type Selected } from '../../state/key-selection';
import { useConnectionStatus } from '../../state/session';
import { Button, formatCount, formatQuantity, Inline, Menu, Stack, Text } from '../../ui';
import { useBulkActions } from '../bulk';

type Props = {
  namespace: Namespace;
  selected: Selected;
  /** What "Select all" cannot take, if anything. */
  leftOut?: string | false;
  onSelectAll: () => void;
  onDone: () => void;
};

function describe({ keys, branches }: Selected): string {
  if (branches.size === 0) return `${formatCount(keys.size)} selected`;
  const andKeys = keys.size > 0 ? ` and ${formatQuantity(keys.size, 'key')}` : '';
  return `${formatQuantity(branches.size, 'whole branch', 'whole branches')}${andKeys} selected`;
}

/** Stands in for a screen's footer while many keys are being selected. */
export function SelectionBar({ namespace, selected, leftOut, onSelectAll, onDone }: Props) {
  const bulk = useBulkActions(namespace);
  const { online } = useConnectionStatus();
  const [choosing, setChoosing] = useState(false);
  const scope = useMemo(() => toScope(selected), [selected]);

  return (
    <>
      <Inline>
        <Stack grow gap="none">
          <Text role="status" variant="label" tabular>
            {describe(selected)}
          </Text>
          {leftOut && (
            <Text variant="caption" color="warning">{`Select all leaves out ${leftOut}`}</Text>
          )}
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
          disabled={selected.keys.size + selected.branches.size === 0 || !online}
          onPress={() => setChoosing(true)}
        />
      </Inline>
      <Menu
        title={scopeLabel(scope)}
        subtitle={namespace.title}
        items={bulk.itemsFor(scope)}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
