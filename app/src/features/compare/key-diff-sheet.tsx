import {
  isKind,
  PREVIEW_LIMIT_BYTES,
  toKvError,
  withOptions,
  type Comparison,
  type Finding,
  type KeyPair,
  type KvError,
  type Sides,
} from '@cloud-kv/core';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { currentApi } from '../../state/session';
import {
  EmptyState,
  ErrorState,
  formatBytes,
  Inline,
  LoadingState,
  Sheet,
  Stack,
  Text,
} from '../../ui';
import { Age, RefreshButton } from '../freshness';
import { KeyDiff } from './key-diff';
import { sideInWords } from './pair-row';

type Props = { comparison: Comparison; finding: Finding; onClose: () => void };

/** Without `maxBytes`, a value of any size is loaded. */
type Request = { maxBytes?: number };
type Answer = { to: Request; at: number; records?: KeyPair; error?: KvError };

/** Reads through the comparison, so that a sync expects exactly what was shown here. */
function useRecords(comparison: Comparison, finding: Finding) {
  const [request, ask] = useState<Request>({ maxBytes: PREVIEW_LIMIT_BYTES });
  const [answer, setAnswer] = useState<Answer>();

  useEffect(() => {
    const stop = new AbortController();
    const kv = withOptions(currentApi(), { signal: stop.signal });
    const asked = { to: request, at: kv.clock.now() };
    void comparison.open(finding, kv, request.maxBytes).then(
      (records) => setAnswer({ ...asked, records }),
      (error: unknown) => stop.signal.aborted || setAnswer({ ...asked, error: toKvError(error) }),
    );
    return () => stop.abort();
  }, [comparison, finding, request]);

  return {
    answer: answer?.to === request ? answer : undefined,
    reload: () => ask({ ...request }),
    loadWhole: () => ask({}),
  };
}

/** One key, read afresh on both sides and drawn as the change that a sync would make. */
export function KeyDiffSheet({ comparison, finding, onClose }: Props) {
  const { answer, reload, loadWhole } = useRecords(comparison, finding);
  const { records, error } = answer ?? {};

  return (
    <Sheet visible title={finding.name} storedTitle onClose={onClose}>
      <Inline>
        <Stack grow gap="xs">
          <Side side="Target" held={comparison.target} isMissing={records?.target === null} />
          <Side side="Source" held={comparison.source} isMissing={records?.source === null} />
          {answer?.records && <Age verb="Read" at={answer.at} />}
        </Stack>
        <RefreshButton label="Refresh both sides" busy={!answer} onPress={reload} />
      </Inline>
      {records ? (
        <KeyDiff before={records.target} after={records.source} />
      ) : isKind(error, 'too-large') ? (
        <EmptyState
          icon={Download}
          title={`This value is over ${formatBytes(PREVIEW_LIMIT_BYTES)}`}
          action={{ label: 'Load value', onPress: loadWhole }}
        />
      ) : error ? (
        <ErrorState title="It could not be compared" message={error.message} onRetry={reload} />
      ) : (
        <LoadingState label="Loading the value" />
      )}
    </Sheet>
  );
}

const SIDES = {
  Target: { glyph: '−', tone: 'danger' },
  Source: { glyph: '+', tone: 'success' },
} as const;

type SideProps = { side: keyof typeof SIDES; held: Sides['source']; isMissing: boolean };

function Side({ side, held, isMissing }: SideProps) {
  const absence = isMissing ? ' (no such key)' : '';
  return (
    <Inline>
      <Text variant="mono" color={SIDES[side].tone}>
        {SIDES[side].glyph}
      </Text>
      <Stack grow>
        <Text variant="caption" color="muted">{`${side}: ${sideInWords(held)}${absence}`}</Text>
      </Stack>
    </Inline>
  );
}
