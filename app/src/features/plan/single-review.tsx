import {
  changesIn,
  changesOf,
  dropsOf,
  isAtWork,
  isKeyPlan,
  priceOf,
  settleConflict,
  type KeyPlan,
  type Picks,
  type Plan,
  type Run,
} from '@cloud-kv/core';
import { memo } from 'react';
import { proxy } from 'valtio';
import { isComplete, useReviewState, type Review } from '../../state/review';
import { canBeStaged, joinStaged, restage } from '../../state/staged';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  Divider,
  formatQuantity,
  Inline,
  Notice,
  Screen,
  Stack,
  TapShield,
  Text,
} from '../../ui';
import { BindingsSection } from '../usage';
import { ChangeCard, NamespaceCard } from './change-card';
import { ConfirmControls } from './confirm-controls';
import { Clashes, TheirChange } from './conflict';
import { PlanPlace } from './plan-place';
import { PlanWarnings } from './plan-warnings';
import { wordsFor } from './plan-words';
import { ReviewFooter } from './review-footer';
import { SingleFailure } from './single-failure';
import { DiscardStagedButton, StageButton } from './staging';

type Props = { review: Review; plan: Plan; run: Run | null; onClose: () => void };

const NOT_STARTED = proxy<Partial<Run['state']>>({});
const STILL_SENDING = 'Cancel sends nothing more. The app then tells you what became of it.';
const NO_TRANSACTIONS =
  'KV has no transactions. These are sent together, but a Worker may see one before another.';

const dropsIn = (plan: KeyPlan) => [
  ...new Set(changesIn(plan).flatMap(({ before, after }) => dropsOf(before, after))),
];

function isRisky(plan: Plan): boolean {
  if (plan.warnings.some(({ level }) => level === 'danger')) return true;
  if (!isKeyPlan(plan)) return plan.kind === 'delete-namespace';
  if (plan.parts) return plan.parts.some(isRisky);
  const operations = Array.from({ length: plan.size }, (_, row) => plan.operation(row));
  return dropsIn(plan).length > 0 || operations.some(({ action }) => action === 'delete');
}

/** A change to a few keys or to a namespace, shown whole. It stays in view while it is sent. */
export function SingleReview({ review, plan, run, onClose }: Props) {
  const { status = 'stopped', progress } = useSnapshotInSlices(run?.state ?? NOT_STARTED);
  const { mayHaveWritten } = useReviewState(review);
  // One that is held back or complete is about to make way for what comes next.
  const isPassing = !!run && (!!progress?.counts['held-back'] || isComplete(run));
  const isSending = isAtWork({ status }) || isPassing;
  const isOfStaged = plan.kind === 'staged';
  const parts = isKeyPlan(plan) ? (plan.parts ?? [plan]) : [];
  const overwriting = run ? [] : parts.filter(({ conflict }) => conflict?.picks === null);

  const settle = (settled: KeyPlan[], picks: Picks | null) =>
    review.revise((kv) => {
      if (!isOfStaged) return settleConflict(kv, settled[0]!, picks);
      for (const part of settled) restage(part, settleConflict(kv, part, picks));
      return joinStaged(kv);
    });

  function takeOut(part: KeyPlan) {
    restage(part, null);
    if (parts.length > 1) review.revise(joinStaged);
    else onClose();
  }

  const dollars = priceOf(plan);
  const act = isOfStaged ? `apply ${formatQuantity(parts.length, 'change')}` : wordsFor(plan).act;
  const offer = {
    label: `Confirm: ${act}`,
    dollars: plan.namespace?.instant || isOfStaged ? Number(dollars.toFixed(2)) : 0,
    note: isSending ? STILL_SENDING : undefined,
    problem: isKeyPlan(plan) ? plan.problem : null,
  };
  const footer =
    run && !isSending ? (
      <SingleFailure review={review} run={run} onClose={onClose} />
    ) : (
      // Confirm must not take a second tap on the button that stood above it.
      <ReviewFooter key={overwriting.length} isWaiting={!run && !isOfStaged}>
        {overwriting.length > 0 && (
          <Button
            label="Apply to the new value"
            variant="primary"
            onPress={() => settle(overwriting, {})}
          />
        )}
        <ConfirmControls
          {...{ review, plan, isSending }}
          isRisky={isRisky(plan)}
          offers={[offer]}
          title={plan.typedConfirmation}
          onCancel={onClose}
        />
      </ReviewFooter>
    );

  let action = isOfStaged && <DiscardStagedButton onDiscarded={onClose} />;
  if (canBeStaged(plan) && !mayHaveWritten) action = <StageButton review={review} plan={plan} />;

  return (
    <Screen title="Plan Review" actions={!run && action} footer={footer}>
      <FreshPlanNotice review={review} plan={plan} />
      {isOfStaged && parts.length > 1 && (
        <Text variant="caption" color="muted">
          {NO_TRANSACTIONS}
        </Text>
      )}
      {!isKeyPlan(plan) && (
        <>
          <PlanPlace plan={plan} />
          <PlanWarnings drops={[]} warnings={plan.warnings} />
          {plan.kind === 'delete-namespace' && plan.namespace && (
            <BindingsSection namespace={plan.namespace} />
          )}
          <NamespaceCard change={plan.change} />
        </>
      )}
      {parts.map((part) => {
        const { namespace, name } = part.operation(0);
        const onSettle = run ? undefined : (picks: Picks | null) => settle([part], picks);
        return (
          <Stack key={namespace.id + name}>
            {isOfStaged && <Divider />}
            <Inline>
              <Stack grow>
                <PlanPlace plan={part} />
              </Stack>
              {isOfStaged && !run && (
                <Stack>
                  <Button
                    label="Take out"
                    accessibilityLabel={`Take out ${name}`}
                    variant="plain"
                    compact
                    onPress={() => takeOut(part)}
                  />
                  <TapShield key={parts.length} />
                </Stack>
              )}
            </Inline>
            {part.problem && !part.conflict && <Notice tone="danger">{part.problem}</Notice>}
            <PlanWarnings drops={dropsIn(part)} warnings={part.warnings} />
            <Clashes plan={part} onSettle={onSettle} />
            <Changes size={part.size} operation={part.operation} isBrief={isOfStaged} />
            <TheirChange plan={part} onSettle={onSettle} />
          </Stack>
        );
      })}
    </Screen>
  );
}

type ChangesProps = Pick<KeyPlan, 'size' | 'operation'> & { isBrief: boolean };

/** Kept from one render to the next, since a new record would be diffed anew. */
const Changes = memo(function Changes({ size, operation, isBrief }: ChangesProps) {
  return Array.from({ length: size }, (_, row) => operation(row)).flatMap((it, row) =>
    changesOf(it).map((change, at) => (
      <ChangeCard key={`${row} ${at}`} operation={it} change={change} isBrief={isBrief} />
    )),
  );
});

function FreshPlanNotice({ review, plan }: { review: Review; plan: Plan }) {
  const { heldBack, mayHaveWritten } = useReviewState(review);
  const reason = heldBack.at(-1);
  if (reason === undefined) return null;
  let what = `${reason}, so your change was held back.`;
  if (plan.kind === 'staged') {
    what = 'A key changed after you staged it, so all of these were held back.';
  } else if (isKeyPlan(plan)) {
    what =
      'The key changed after you reviewed it, so your change was held back. Check it against what the key holds now.';
  }
  return (
    <Notice tone="warning" title="This is a fresh plan">
      {mayHaveWritten
        ? `${what} Your earlier try had been sent, and may have been applied first.`
        : what}
    </Notice>
  );
}
