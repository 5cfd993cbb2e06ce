import type { Comparison, NameScope, SyncTicks } from '@cloud-kv/core';
import { useConnectionStatus } from '../../state/session';
import { Button, formatDuration, Inline, Notice, Stack, Ways } from '../../ui';
import { Age } from '../freshness';
import type { Hold } from '../import';
import { SyncButton } from './sync-button';
import { useComparisonState } from './use-comparison';

type Props = {
  comparison: Comparison;
  scope: NameScope;
  hold?: Hold;
  /** `null` where the target cannot be written to. */
  ticks: SyncTicks | null;
  onRestart: () => void;
};

export function ComparisonActions({ comparison, scope, hold, ticks, onRestart }: Props) {
  const { phase, readers, counts, startedAt } = useComparisonState(comparison);
  const { online } = useConnectionStatus();

  if (phase === 'listing' || phase === 'reading')
    return <Button label="Stop" onPress={comparison.stop} />;

  const { quotaWarning } = comparison.forecast('exact');
  return (
    <>
      {phase === 'choosing' && quotaWarning && <Notice tone="warning">{quotaWarning}</Notice>}
      {phase === 'choosing' && (
        <Ways
          ways={readers.map((reader) => ({
            label: `Compare ${reader}`,
            note: `About ${formatDuration(comparison.forecast(reader).seconds * 1000)}`,
            variant: 'primary',
            disabled: !online,
            onPress: () => comparison.read(reader),
          }))}
        />
      )}
      {phase === 'stopped' && (
        <Button label="Resume" disabled={!online} onPress={comparison.resume} />
      )}
      {ticks && counts && (
        <SyncButton
          comparison={comparison}
          scope={scope}
          hold={hold}
          counts={counts}
          ticks={ticks}
          disabled={!online}
          secondary={phase === 'choosing'}
        />
      )}
      {counts && (
        <Inline>
          <Stack grow>
            <Age verb="Compared" at={startedAt} />
          </Stack>
          <Button
            label="Compare again"
            variant="plain"
            compact
            disabled={!online}
            onPress={onRestart}
          />
        </Inline>
      )}
    </>
  );
}
