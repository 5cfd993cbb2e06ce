import type { Outcome, PlanRow } from '@cloud-kv/core';
import { useCallback, useState } from 'react';
import { formatCount, formatQuantity, Screen, Stack, Text } from '../../ui';
import type { RunProps } from './bulk-run';
import { KeyLine } from './key-line';
import { OPERATIONS, OUTCOMES } from './marks';
import { PlanPlace } from './plan-place';
import { ENDINGS } from './plan-words';
import { RowList } from './row-list';
import { jobTitle, outcomeTallies, unitOf } from './run-figures';
import { SummaryActions } from './summary-actions';
import { SummaryNotes } from './summary-notes';
import { Tallies } from './tallies';
import { useProgress } from './use-review-state';

/** What became of every key of a run that has ended. */
export function RunSummary(props: RunProps) {
  const { run } = props.job;
  const { plan } = run;
  const { state, counts } = useProgress(props.job);
  const [only, setOnly] = useState<Outcome | null>(counts.failed > 0 ? 'failed' : null);
  const matches = useCallback(
    (_: PlanRow, index: number) => !only || run.outcome(index) === only,
    [run, only],
  );
  const mixed = plan.totals.has('delete') && plan.totals.size > 1;

  return (
    <Screen title={jobTitle(props.job)} body="fill" footer={<SummaryActions {...props} />}>
      <RowList
        plan={plan}
        matches={matches}
        header={
          <>
            <Stack gap="xs">
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                color={state === 'failed' ? 'danger' : 'text'}
              >
                {ENDINGS[state]}
              </Text>
              <Text color="muted" tabular>
                {formatCount(counts.done)} of {formatQuantity(plan.size, unitOf(plan))} succeeded
                {plan.kind === 'rename' && '. Each key is a write, then a delete.'}
              </Text>
            </Stack>
            <SummaryNotes {...props} />
            <Tallies
              tallies={outcomeTallies(counts, ['unconfirmed', 'not-attempted'])}
              chosen={only}
              onChoose={setOnly}
            />
            <PlanPlace plan={plan} />
          </>
        }
        renderRow={({ name, op }, index) => (
          <KeyLine
            name={name}
            mark={OUTCOMES[run.outcome(index)]}
            detail={[mixed && OPERATIONS[op].label, run.reason(index)].filter(Boolean).join(' · ')}
          />
        )}
      />
    </Screen>
  );
}
