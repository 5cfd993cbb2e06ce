import {
  FAST_READER_LOSS,
  forecastReading,
  mirrorProblem,
  planMirror,
  readersFor,
  scopeLabel,
  WHOLE_NAMESPACE,
  type Forecast,
  type PreviewTally,
  type Reader,
} from '@cloud-kv/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useIsKeepingHistory } from '../../state/history';
import { useReviewState } from '../../state/review';
import { setPaid, useIsPaid } from '../../state/usage';
import {
  Fact,
  formatQuantity,
  Icon,
  radius,
  Row,
  space,
  Stack,
  SwitchRow,
  Text,
  Touchable,
  touchTarget,
  visibleText,
} from '../../ui';
import { QuotaFact } from '../usage';
import { describeCost, describeTime, formatPrice } from './plan-words';
import {
  lookingReader,
  picksReader,
  usePreviewState,
  type PreviewProps,
} from './use-preview-state';

const WHERE_TO = Platform.OS === 'android' ? '. You then choose a folder for it' : '';

/** A preview's switches and its forecast, folded into one line that says how they stand. */
export function PreviewOptions({ review, preview }: PreviewProps) {
  const { tally, choices } = usePreviewState(preview);
  const { backup, exactUndo } = useReviewState(review).choices;
  const [isOpen, setIsOpen] = useState(false);
  if (!tally || preview.plan.size === 0) return null;

  const forecast = tally.forecast(lookingReader(tally, exactUndo));
  const standing = [
    preview.plan.kind !== 'export' && `Undo ${choices.undo ? 'on' : 'off'}`,
    choices.skipExisting && 'skips what exists',
    preview.plan.isWholeFile && `${preview.plan.mirrors ? 'deletes' : 'keeps'} other keys`,
    backup && tally.atRisk > 0 && 'backup first',
    !picksReader(tally) && tally.keys > 0 && describeTime(forecast),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Stack gap="none">
      <Touchable
        label="Options"
        accessibilityHint={standing}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.fold}
      >
        <Icon icon={isOpen ? ChevronDown : ChevronRight} color="accent" size={16} />
        <Text variant="label" color="accent">
          Options
        </Text>
        <Text variant="caption" color="muted" style={styles.standing}>
          {standing}
        </Text>
      </Touchable>
      {isOpen && (
        <>
          <Stack gap="none" style={styles.fullWidth}>
            <Switches review={review} preview={preview} tally={tally} />
          </Stack>
          <Stack gap="sm">
            <ForecastFact tally={tally} forecast={forecast} />
            <QuotaFact namespace={preview.plan.namespace} forecast={forecast} />
          </Stack>
        </>
      )}
    </Stack>
  );
}

function Switches({ review, preview, tally }: PreviewProps & { tally: PreviewTally }) {
  const { plan } = preview;
  const { choices, reader } = usePreviewState(preview);
  const { backup, exactBackup, exactUndo } = useReviewState(review).choices;
  const isPaid = useIsPaid(plan.account.id);
  const { atRisk, existing } = tally;
  const isKeepingHistory = useIsKeepingHistory();
  const backupReaders = readersFor(atRisk);
  const backupCost = (by: Reader) => describeTime(forecastReading(atRisk, by));

  return (
    <>
      {plan.skipsExisting !== undefined && existing > 0 && (
        <SwitchRow
          label="Skip keys that exist"
          description={`${formatQuantity(existing, 'key is', 'keys are')} there already`}
          value={choices.skipExisting}
          onChange={(skipExisting) => preview.choose({ skipExisting })}
        />
      )}
      {plan.isWholeFile && <MirrorSwitch review={review} preview={preview} />}
      {plan.kind !== 'export' && (
        <SwitchRow
          label="Keep for Undo"
          description={`What the run replaces stays ${isKeepingHistory ? 'in this device’s history' : 'in memory until the app closes'}`}
          value={choices.undo}
          onChange={(undo) => preview.choose({ undo })}
        />
      )}
      {choices.undo && !picksReader(tally) && tally.readers.length > 1 && (
        <SwitchRow
          label="Exact Undo"
          description={`Keeps them byte for byte. The run then takes ${describeTime(tally.forecast('exact'))}`}
          value={exactUndo}
          onChange={(on) => review.choose({ exactUndo: on })}
        />
      )}
      {atRisk > 0 && (
        <SwitchRow
          label="Back up first"
          description={`Exports the ${formatQuantity(atRisk, 'key')} at risk to a file, in ${backupCost(exactBackup ? 'exact' : backupReaders.at(-1)!)}${WHERE_TO}`}
          value={backup}
          onChange={(on) => review.choose({ backup: on })}
        />
      )}
      {backup && backupReaders.length > 1 && (
        <SwitchRow
          label="Exact backup"
          description={`Without it the backup takes ${backupCost('fast')}, but ${FAST_READER_LOSS}`}
          value={exactBackup}
          onChange={(on) => review.choose({ exactBackup: on })}
        />
      )}
      {!plan.namespace.instant && (
        <SwitchRow
          label="This account is paid"
          description="Turns off the warnings of the free plan’s daily limits"
          value={isPaid}
          onChange={(paid) => setPaid(plan.account.id, paid)}
        />
      )}
      {choices.withoutReading && (
        <Row title="Read values" tone="accent" undivided onPress={() => preview.read()} />
      )}
      {reader === 'fast' && !choices.withoutReading && preview.isReady() && (
        <Row
          title="Compare exactly"
          label="Compare exactly"
          subtitle={`Reads the values again, byte for byte, in ${describeTime(forecastReading(existing || atRisk, 'exact'))}`}
          tone="accent"
          undivided
          onPress={() => preview.read('exact')}
        />
      )}
    </>
  );
}

function MirrorSwitch({ review, preview: { plan } }: PreviewProps) {
  const { scope = WHOLE_NAMESPACE } = review.options;
  const { imported } = plan.mirrors ?? {};
  const problem = mirrorProblem(plan);
  return (
    <SwitchRow
      label="Also delete keys that are not in the file"
      description={problem ?? `Among ${visibleText(scopeLabel(scope))}`}
      value={!!imported}
      disabled={problem !== null}
      onChange={() =>
        review.planAnew((kv, onProgress) =>
          imported ? Promise.resolve(imported) : planMirror(kv, plan, scope, onProgress),
        )
      }
    />
  );
}

function ForecastFact({ tally, forecast }: { tally: PreviewTally; forecast: Forecast }) {
  const effortOf = (cost: Forecast) =>
    `${describeCost(cost)}\n${formatQuantity(cost.requests, 'request')}, ${describeTime(cost)}\n${formatPrice(cost.dollars)} at list prices`;
  if (!picksReader(tally)) return <Fact label="Forecast">{effortOf(forecast)}</Fact>;
  return (
    <Stack gap="xs">
      <Fact label="Exact">{effortOf(tally.forecast('exact'))}</Fact>
      <Fact label="Fast">{effortOf(tally.forecast('fast'))}</Fact>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    borderRadius: radius.sm,
  },
  standing: { flex: 1 },
  fullWidth: { marginHorizontal: -space.lg },
});
