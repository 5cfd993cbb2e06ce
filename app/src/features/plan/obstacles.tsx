// What stands in a review's way, with the way past it. Each goes by itself once it has passed.

import { isKind, type KvError, type Plan } from '@cloud-kv/core';
import { useReviewState, type Review } from '../../state/review';
import { useAccess, useConnectionStatus } from '../../state/session';
import { Notice } from '../../ui';
import { useSignedOutNotice } from '../sign-in';

/** The notice for a plan that its accounts' sign-ins cannot carry out, or `null`. */
export function useAccessObstacle({ account, source, kind }: Plan) {
  const target = useSignedOutNotice(account.id);
  const origin = useSignedOutNotice((source?.account ?? account).id);
  const mayRun = useAccess(account.id) === 'write' || kind === 'export';
  return (
    target ??
    origin ??
    (mayRun ? null : <Notice tone="warning">This sign-in has no write access</Notice>)
  );
}

/** The notice for the sign-in that a job failed for want of, and whether its error has passed. */
export function useFailure(review: Review, error: KvError | null) {
  const { failedAccountId } = useReviewState(review);
  const signedOut = useSignedOutNotice(failedAccountId ?? '');
  const { online } = useConnectionStatus();
  const wantedSignIn = isKind(error, 'signed-out') && failedAccountId !== null;
  return {
    signIn: wantedSignIn ? signedOut : null,
    hasPassed: isKind(error, 'offline') ? online : wantedSignIn && !signedOut,
  };
}
