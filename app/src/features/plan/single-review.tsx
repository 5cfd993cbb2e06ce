import {
  changesOf,
  dropsOf,
  isAtWork,
  isKeyPlan,
  priceOf,
  type KeyChange,
  type Operation,
  type Plan,
  type Run,
} from '@cloud-kv/core';
import { useMemo } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { isComplete, useReviewState, type Review } from '../../state/review';
import { Notice, Screen } from '../../ui';
import { BindingsSection } from '../usage';
import { ChangeCard, NamespaceCard } from './change-card';
import { ConfirmControls } from './confirm-controls';
import { PlanPlace } from './plan-place';
import { PlanWarnings } from './plan-warnings';
import { wordsFor } from './plan-words';
import { ReviewFooter } from './review-footer';
import { SingleFailure } from './single-failure';

type Props = { review: Review; plan: Plan; run: Run | null; onClose: () => void };
type Step = { operation: Operation; change: KeyChange };

const NOT_STARTED = proxy<Partial<Run['state']>>({});
const STILL_SENDING = 'Cancel sends nothing more. The app then tells you what became of it.';

function stepsOf(plan: Plan): Step[] {
  if (!isKeyPlan(plan)) return [];
  return Array.from({ length: plan.size }, (_, row) => plan.operation(row)).flatMap((operation) =>
    changesOf(operation).map((change) => ({ operation, change })),
  );
}

/** A change to one key or one namespace, shown whole. It stays in view while it is sent. */
export function SingleReview({ review, plan, run, onClose }: Props) {
  const { status = 'stopped', progress } = useSnapshot(run?.state ?? NOT_STARTED);
  const steps = useMemo(() => stepsOf(plan), [plan]);
  const drops = [...new Set(steps.flatMap(({ change }) => dropsOf(change.before, change.after)))];
  // One that is held back or complete is about to make way for what comes next.
  const isPassing = !!run && (!!progress?.counts['held-back'] || isComplete(run));
  const isSending = isAtWork({ status }) || isPassing;

  const dollars = priceOf(plan);
  const offer = {
    label: `Confirm: ${wordsFor(plan).act}`,
    dollars: plan.namespace?.instant || plan.kind === 'staged' ? Number(dollars.toFixed(2)) : 0,
    note: isSending ? STILL_SENDING : undefined,
  };
  const isRisky =
    plan.kind === 'delete-namespace' ||
    drops.length > 0 ||
    steps.some(({ operation }) => operation.action === 'delete') ||
    plan.warnings.some(({ level }) => level === 'danger');

  const footer =
    run && !isSending ? (
      <SingleFailure review={review} run={run} onClose={onClose} />
    ) : (
      <ReviewFooter isWaiting={!run}>
        <ConfirmControls
          {...{ review, plan, isRisky, isSending }}
          offers={[offer]}
          title={plan.typedConfirmation}
          onCancel={onClose}
        />
      </ReviewFooter>
    );

  return (
    <Screen title="Plan Review" footer={footer}>
      <FreshPlanNotice review={review} plan={plan} />
      <PlanPlace plan={plan} />
      <PlanWarnings drops={drops} warnings={plan.warnings} />
      {plan.kind === 'delete-namespace' && plan.namespace && (
        <BindingsSection namespace={plan.namespace} />
      )}
      {!isKeyPlan(plan) && <NamespaceCard change={plan.change} />}
      {steps.map((step, at) => (
        <ChangeCard key={at} {...step} />
      ))}
    </Screen>
  );
}

function FreshPlanNotice({ review, plan }: { review: Review; plan: Plan }) {
  const { heldBack, mayHaveWritten } = useReviewState(review);
  const reason = heldBack.at(-1);
  if (reason === undefined) return null;
  const what = isKeyPlan(plan)
    ? 'The key changed after you reviewed it, so your change was held back. Check it against what the key holds now.'
    : `${reason}, so your change was held back.`;
  return (
    <Notice tone="warning" title="This is a fresh plan">
      {mayHaveWritten
        ? `${what} Your earlier try had been sent, and may have been applied first.`
        : what}
    </Notice>
  );
}
