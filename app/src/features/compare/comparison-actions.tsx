import type { Comparison, NameScope } from '@cloud-kv/core';
import { useConnectionStatus } from '../../state/session';
import { Button, formatDuration, Inline, Notice, Stack, Text } from '../../ui';
import { SyncActions } from './sync-actions';
import { useComparisonState } from './use-comparison';

type Props = { comparison: Comparison; scope: NameScope; canSync: boolean; onRestart: () => void };

export function ComparisonActions({ comparison, scope, canSync, onRestart }: Props) {
  const { phase, readers, counts, outdated } = useComparisonState(comparison);
  const { online } = useConnectionStatus();

  if (phase === 'listing' || phase === 'reading')
    return <Button label="Stop" onPress={comparison.stop} />;

  const again = (
    <Button
      label="Compare again"
      variant={outdated ? 'primary' : 'plain'}
      compact={!outdated}
      disabled={!online}
      onPress={onRestart}
    />
  );
  if (outdated) return again;

  if (phase === 'choosing') {
    const { quotaWarning } = comparison.forecast('exact');
    return (
      <>
        {quotaWarning && <Notice tone="warning">{quotaWarning}</Notice>}
        <Inline style={{ alignItems: 'flex-start' }}>
          {readers.map((reader) => (
            <Stack key={reader} gap="xs" grow>
              <Button
                label={`Compare ${reader}`}
                variant="primary"
                disabled={!online}
                onPress={() => comparison.read(reader)}
              />
              <Text variant="caption" color="muted" centered>
                About {formatDuration(comparison.forecast(reader).seconds * 1000)}
              </Text>
            </Stack>
          ))}
        </Inline>
        {canSync && counts && counts.different + counts.onlyInSource > 0 && (
          <SyncActions
            comparison={comparison}
            scope={scope}
            counts={counts}
            disabled={!online}
            secondary
          />
        )}
      </>
    );
  }

  const next =
    phase === 'stopped' ? (
      <Button label="Resume" disabled={!online} onPress={comparison.resume} />
    ) : (
      again
    );
  return (
    <>
      {canSync && counts && (
        <SyncActions comparison={comparison} scope={scope} counts={counts} disabled={!online} />
      )}
      {next}
    </>
  );
}
