import type { KeyPlan, Outcome, OutcomeCounts, Run } from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  formatCount,
  formatQuantity,
  Icon,
  Row,
  Screen,
  shortened,
  Stack,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { OUTCOMES, type Mark } from './marks';
import { PlanPlace } from './plan-place';
import { RowList } from './row-list';
import { describeEnding, outcomeTallies, runTitle, type RunProps } from './run-figures';
import { SummaryActions } from './summary-actions';
import { SummaryNotes } from './summary-notes';
import { Tallies } from './tallies';

/** What needs attention comes first. */
const ORDER: Outcome[] = ['failed', 'unconfirmed', 'held-back', 'done', 'not-attempted', 'skipped'];

function describeResult({ kind, size }: KeyPlan, { done, skipped }: OutcomeCounts): string {
  const result = `${formatCount(done)} of ${formatQuantity(size, 'key')} ${kind === 'rename' ? 'renamed' : 'succeeded'}`;
  return skipped > 0 && done + skipped === size ? `${result}, and the rest skipped` : result;
}

function describeRow(run: Run, plan: KeyPlan, row: number): string {
  const { action, source } = plan.operation(row);
  const mayMix = plan.kind === 'sync' || plan.kind === 'undo';
  return [
    mayMix && action === 'delete' && 'Delete',
    action === 'move' && source && `from ${shortened(visibleText(source.name), 64)}`,
    visibleText(run.reason(row) ?? ''),
  ]
    .filter(Boolean)
    .join(' · ');
}

function useSections(run: Run, counts: OutcomeCounts, only: Outcome | null) {
  return useMemo(() => {
    const outcomes = only ? [only] : ORDER.filter((outcome) => counts[outcome] > 0);
    return outcomes.map((outcome) => (row: number) => run.outcome(row) === outcome);
  }, [run, counts, only]);
}

/** What became of every key of a run that is at rest. Lost replies go on being settled meanwhile. */
export function RunSummary({ onBackToPlan, ...props }: RunProps & { onBackToPlan: () => void }) {
  const { review, work, isBackup } = props;
  const { run } = work;
  const plan = run.plan as KeyPlan;
  const state = useSnapshotInSlices(run.state) as Run['state'];
  const { counts } = state.progress;
  const [picked, setOnly] = useState<Outcome | null>(null);
  const only = picked && counts[picked] > 0 ? picked : null;
  const tallies = outcomeTallies(counts, ['held-back', 'unconfirmed', 'not-attempted']);
  const sections = useSections(run, counts, only);

  return (
    <Screen
      title={runTitle(run, isBackup)}
      subtitle={review.options.subtitle}
      body="fill"
      footer={<SummaryActions {...props} onBackToPlan={onBackToPlan} />}
    >
      <RowList
        plan={plan}
        sections={sections}
        header={
          <>
            <PlanPlace plan={plan} />
            <Stack gap="xs">
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                color={counts.failed > 0 ? 'danger' : 'text'}
              >
                {describeEnding(state)}
              </Text>
              <Text color="muted" tabular>
                {describeResult(plan, counts)}
              </Text>
            </Stack>
            <Tallies tallies={tallies} chosen={only} onChoose={setOnly} />
            <SummaryNotes {...props} />
          </>
        }
        renderRow={(row) => (
          <KeyLine
            name={plan.operation(row).name}
            mark={OUTCOMES[run.outcome(row)]}
            detail={describeRow(run, plan, row)}
          />
        )}
      />
    </Screen>
  );
}

type Props = { name: string; mark: Mark; detail: string };

/** One key of a summary, with what became of it. */
function KeyLine({ name, mark, detail }: Props) {
  return (
    <Row
      label={[visibleText(name), mark.label, detail].filter(Boolean).join(', ')}
      leading={<Icon icon={mark.icon} color={mark.tone} size={16} />}
      title={<StoredText text={name} />}
      subtitle={detail || undefined}
      trailing={
        <Text variant="caption" color={mark.tone}>
          {mark.label}
        </Text>
      }
    />
  );
}
