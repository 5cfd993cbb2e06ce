import type { NamespacePair, NameScope } from '@cloud-kv/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useDraftGuard } from '../../navigation';
import { useKeepAwake } from '../../platform/keep-awake';
import { useCanWrite } from '../../state/session';
import { askToConfirm, IconButton, Screen, Stack } from '../../ui';
import { ComparisonActions } from './comparison-actions';
import { ComparisonStatus } from './comparison-status';
import { FindingsList } from './findings-list';
import { KeyDiffSheet } from './key-diff-sheet';
import { PairRow } from './pair-row';
import { useComparison, useComparisonState } from './use-comparison';

type Props = {
  pair: NamespacePair;
  scope: NameScope;
  header: { title: string; subtitle: string };
  onSwap: () => void;
  onChange: () => void;
};

const LONG_READING_SECONDS = 60;

const END_COMPARISON = {
  title: 'End this comparison?',
  message: 'The keys read so far would have to be read again.',
  confirmLabel: 'End it',
  cancelLabel: 'Keep comparing',
  destructive: true,
};

export function ComparisonView({ pair, scope, header, onSwap, onChange }: Props) {
  const { comparison, restart } = useComparison(pair, scope);
  const { phase, readers, reader, counts, listed, outdated } = useComparisonState(comparison);
  const canSync = useCanWrite(pair.target);
  const [openName, setOpenName] = useState<string | null>(null);
  // A stray tap must neither end a costly reading nor lose what a long one has left to act on.
  const isCostlyReading = phase === 'reading' && readers.length > 1;
  const isLong = reader !== null && comparison.forecast(reader).seconds > LONG_READING_SECONDS;
  const isSettled = outdated || counts?.same === listed;
  const isWorthKeeping = isCostlyReading || (isLong && !isSettled);
  async function endBy(leave: () => void) {
    if (!isWorthKeeping || (await askToConfirm(END_COMPARISON))) leave();
  }
  useDraftGuard(isWorthKeeping, END_COMPARISON);
  useKeepAwake(phase === 'listing' || phase === 'reading');

  return (
    <Screen
      {...header}
      body="fill"
      actions={
        <IconButton
          label="Swap source and target"
          icon={ArrowLeftRight}
          onPress={() => void endBy(onSwap)}
        />
      }
      footer={
        <ComparisonActions
          comparison={comparison}
          scope={scope}
          canSync={canSync}
          onRestart={restart}
        />
      }
    >
      <FindingsList
        comparison={comparison}
        onOpen={setOpenName}
        header={
          <>
            <PairRow pair={pair} onPress={() => void endBy(onChange)} />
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
