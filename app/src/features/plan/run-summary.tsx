import type { Outcome, PlanRow, Run } from '@cloud-kv/core';
import { useCallback, useMemo, useState } from 'react';
import { countKeysDone } from '../../state/jobs';
import { formatCount, formatQuantity, Notice, Screen, Stack, Text } from '../../ui';
import type { RunProps } from './bulk-run';
import { KeyLine } from './key-line';
import { OPERATIONS, OUTCOMES } from './marks';
import { PlanPlace } from './plan-place';
import { ENDINGS } from './plan-words';
import { RowList } from './row-list';
import { jobTitle, outcomeTallies } from './run-figures';
import { SummaryActions } from './summary-actions';
import { SummaryNotes } from './summary-notes';
import { Tallies } from './tallies';
import { useProgress } from './use-review-state';

const NEEDS_ATTENTION: Outcome[] = ['failed', 'unconfirmed'];

function describeResult(run: Run): string {
  const { kind, size } = run.plan;
  const done = formatCount(countKeysDone(run));
  return kind === 'rename'
    ? `${done} of ${formatQuantity(size / 2, 'key')} renamed. Below, each counts twice: its write, then its delete.`
    : `${done} of ${formatQuantity(size, 'key')} succeeded`;
}

/** What became of every key of a run that has ended. */
export function RunSummary(props: RunProps) {
  const { run } = props.job;
  const { plan } = run;
  const { state, counts, error } = useProgress(props.job);
  const [only, setOnly] = useState(NEEDS_ATTENTION.find((id) => counts[id] > 0) ?? null);
  const result = useMemo(() => describeResult(run), [run]);
  const matches = useCallback(
    (_: PlanRow, index: number) => !only || run.outcome(index) === only,
    [run, only],
  );
  const mixed = plan.totals.has('delete') && plan.totals.size > 1;

  return (
    <Screen
      title={jobTitle(props.job)}
      subtitle={props.review.subtitle}
      body="fill"
      footer={<SummaryActions {...props} />}
    >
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
                {result}
              </Text>
            </Stack>
            {error && <Notice tone="danger">{error.message}</Notice>}
            <Tallies
              tallies={outcomeTallies(counts, ['unconfirmed', 'not-attempted'])}
              chosen={only}
              onChoose={setOnly}
            />
            <SummaryNotes {...props} />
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
