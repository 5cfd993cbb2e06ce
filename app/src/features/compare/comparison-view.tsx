import type { NamespacePair, NameScope } from '@cloud-kv/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { useKeepAwake } from '../../platform/keep-awake';
import { useCanWrite } from '../../state/session';
import { Screen, Stack } from '../../ui';
import { ComparisonActions } from './comparison-actions';
import { ComparisonStatus } from './comparison-status';
import { FindingsList } from './findings-list';
import { KeyDiffSheet } from './key-diff-sheet';
import { useComparison } from './use-comparison';

type Props = {
  pair: NamespacePair;
  scope: NameScope;
  header: Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'actions'>;
  pickers: ReactNode;
};

export function ComparisonView({ pair, scope, header, pickers }: Props) {
  const { comparison, restart } = useComparison(pair, scope);
  const { phase } = useSnapshot(comparison.state);
  const canSync = useCanWrite(pair.target);
  const [openName, setOpenName] = useState<string | null>(null);
  useKeepAwake(phase === 'listing' || phase === 'reading');

  return (
    <Screen
      {...header}
      body="fill"
      footer={<ComparisonActions comparison={comparison} canSync={canSync} onRestart={restart} />}
    >
      <FindingsList
        comparison={comparison}
        onOpen={setOpenName}
        header={
          <Stack padded gap="lg">
            {pickers}
            <ComparisonStatus comparison={comparison} />
          </Stack>
        }
      />
      {openName !== null && (
        <KeyDiffSheet pair={pair} name={openName} onClose={() => setOpenName(null)} />
      )}
    </Screen>
  );
}
