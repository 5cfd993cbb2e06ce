import type { NamespacePair, NameScope } from '@cloud-kv/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useSnapshot } from 'valtio';
import { useDraftGuard } from '../../navigation';
import { useKeepAwake } from '../../platform/keep-awake';
import { useCanWrite } from '../../state/session';
import { IconButton, Screen, Stack } from '../../ui';
import { ComparisonActions } from './comparison-actions';
import { ComparisonStatus } from './comparison-status';
import { FindingsList } from './findings-list';
import { KeyDiffSheet } from './key-diff-sheet';
import { PairRow } from './pair-row';
import { useComparison } from './use-comparison';

type Props = {
  pair: NamespacePair;
  scope: NameScope;
  header: { title: string; subtitle: string };
  onSwap: () => void;
  onChange: () => void;
};

const END_COMPARISON = {
  title: 'End this comparison?',
  message: 'The keys read so far would have to be read again.',
  confirmLabel: 'End it',
  cancelLabel: 'Keep comparing',
  destructive: true,
};

export function ComparisonView({ pair, scope, header, onSwap, onChange }: Props) {
  const { comparison, restart } = useComparison(pair, scope);
  const { phase, readers } = useSnapshot(comparison.state);
  const canSync = useCanWrite(pair.target);
  const [openName, setOpenName] = useState<string | null>(null);
  // A reading that was costly enough to ask about must not end by a stray tap.
  const isCostlyReading = phase === 'reading' && readers.length > 1;
  useDraftGuard(isCostlyReading, END_COMPARISON);
  useKeepAwake(phase === 'listing' || phase === 'reading');

  return (
    <Screen
      {...header}
      body="fill"
      actions={
        <IconButton
          label="Swap source and target"
          icon={ArrowLeftRight}
          disabled={isCostlyReading}
          onPress={onSwap}
        />
      }
      footer={<ComparisonActions comparison={comparison} canSync={canSync} onRestart={restart} />}
    >
      <FindingsList
        comparison={comparison}
        onOpen={setOpenName}
        header={
          <>
            <PairRow pair={pair} onPress={isCostlyReading ? undefined : onChange} />
            <Stack padded>
              <ComparisonStatus comparison={comparison} />
            </Stack>
          </>
        }
      />
      {openName !== null && (
        <KeyDiffSheet pair={pair} name={openName} onClose={() => setOpenName(null)} />
      )}
    </Screen>
  );
}
