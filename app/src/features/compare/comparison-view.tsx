import {
  FIRST_TICKS,
  isFile,
  WHOLE_NAMESPACE,
  type Comparison,
  type Finding,
  type NameScope,
  type Namespace,
  type Sides,
} from '@cloud-kv/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useResultGuard } from '../../navigation';
import { useCanWrite } from '../../state/namespace-marks';
import { askToConfirm, IconButton, Notice, Screen, shortened, Stack, visibleText } from '../../ui';
import { useAge } from '../freshness';
import type { Hold } from '../import';
import { useScopeKeys } from '../keys';
import { refreshLabel } from '../usage';
import { ComparisonActions } from './comparison-actions';
import { ComparisonStatus } from './comparison-status';
import { FindingsList } from './findings-list';
import { KeyDiffSheet } from './key-diff-sheet';
import { PairRow } from './pair-row';
import { useComparison, useComparisonState } from './use-comparison';

type Props = {
  pair: Sides;
  scope: NameScope;
  header: { title: string; subtitle: string };
  /** Where the source is a file, which a sync needs for longer than this screen may last. */
  hold?: Hold;
  /** A file cannot be the target. */
  onSwap?: () => void;
  onChange: () => void;
};

/** Reading again takes a few seconds, and a tenth of the requests of five minutes. */
const CHEAP_REQUESTS = 100;

const END_COMPARISON = {
  title: 'End this comparison?',
  message: 'The keys read so far would have to be read again.',
  cancelLabel: 'Keep comparing',
};

const START_AGAIN = { ...END_COMPARISON, title: 'Compare again?', confirmLabel: 'Start again' };

export function ComparisonView(props: Props) {
  const { comparison, restart } = useComparison(props.pair, props.scope);
  if (!comparison) return <Screen {...props.header} />;
  return <Started {...props} comparison={comparison} restart={restart} />;
}

function Started(props: Props & { comparison: Comparison; restart: () => void }) {
  const { pair, scope, header, hold, onSwap, onChange, comparison, restart } = props;
  const { phase, readers, reader, counts, hasLaterWrites } = useComparisonState(comparison);
  const canSync = useCanWrite(pair.target);
  const [ticks, setTicks] = useState(FIRST_TICKS);
  const [opened, setOpened] = useState<Finding | null>(null);

  // A stray tap must neither end a costly reading nor lose what one has left to act on.
  const isCostly =
    (phase === 'reading' && readers.length > 1) ||
    (reader !== null && comparison.forecast(reader).requests > CHEAP_REQUESTS);
  const differing = counts ? counts.different + counts.onlyInSource + counts.onlyInTarget : 0;
  const isWorthKeeping = isCostly && (phase !== 'done' || differing > 0);
  const endBy = useResultGuard(isWorthKeeping, END_COMPARISON);

  /** It asks also where all was the same, unless the app's own writes have left nothing to keep. */
  async function compareAgain() {
    const asks = hasLaterWrites ? isWorthKeeping : isCostly;
    if (asks && !(await askToConfirm(START_AGAIN))) return;
    setTicks(FIRST_TICKS);
    restart();
  }

  return (
    <Screen
      {...header}
      body="fill"
      actions={
        onSwap && (
          <IconButton
            label="Swap source and target"
            icon={ArrowLeftRight}
            onPress={() => endBy(onSwap)}
          />
        )
      }
      footer={
        <ComparisonActions
          comparison={comparison}
          scope={scope}
          hold={hold}
          ticks={canSync ? ticks : null}
          onRestart={() => void compareAgain()}
        />
      }
    >
      <FindingsList
        comparison={comparison}
        ticks={canSync ? ticks : null}
        onTicks={setTicks}
        onOpen={setOpened}
        header={
          <>
            <PairRow pair={pair} onPress={() => endBy(onChange)} />
            <Stack padded>
              <ComparisonStatus comparison={comparison} />
              {[pair.source, pair.target].map(
                (side) =>
                  !isFile(side) &&
                  side.instant && (
                    <InstantSide
                      key={side.id}
                      namespace={side}
                      onListed={() => void compareAgain()}
                    />
                  ),
              )}
            </Stack>
          </>
        }
      />
      {opened && (
        <KeyDiffSheet comparison={comparison} finding={opened} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}

type InstantSideProps = { namespace: Namespace; onListed: () => void };

/** "Compare again" does not list an instant namespace again, so its listing has an age of its own. */
function InstantSide({ namespace, onListed }: InstantSideProps) {
  const { listedAt, busy, error, refresh } = useScopeKeys(namespace, WHOLE_NAMESPACE);
  const age = useAge(listedAt ?? 0);
  if (listedAt === null) return null;

  const listAgain = () => void refresh().then((wasListed) => wasListed && onListed());
  return (
    <Notice
      tone={error ? 'danger' : 'neutral'}
      title={`${shortened(visibleText(namespace.title), 32)} was listed ${age}`}
      action={busy ? undefined : { label: refreshLabel(namespace), onPress: listAgain }}
    >
      {error?.message ?? 'Keys that it has gained since are not compared.'}
    </Notice>
  );
}
