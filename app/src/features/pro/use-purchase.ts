import { LicenceError } from '@cloud-kv/core';
import { useCallback, useEffect, useState } from 'react';
import { buyPro, checkOrder, fetchPrice, resumeCheckout, useLicence } from '../../state/licence';

/** Anything unforeseen, such as a device with no browser, also means that nothing can be bought. */
export const problemMessage = (error: unknown) =>
  (error instanceof LicenceError ? error : new LicenceError('unavailable')).message;

const POLL_MS = 1500;

/** The price, the Buy action and the wait for an open checkout. */
export function usePurchase() {
  const { pendingOrder, failedOrder } = useLicence();
  const isWaiting = pendingOrder !== null;
  const [price, setPrice] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  const attempt = useCallback(
    (step: () => Promise<unknown>) =>
      step().then(
        () => setProblem(null),
        (error: unknown) => setProblem(problemMessage(error)),
      ),
    [],
  );
  const loadPrice = useCallback(() => fetchPrice().then(setPrice), []);

  useEffect(() => void attempt(loadPrice), [attempt, loadPrice]);

  useEffect(() => {
    if (!isWaiting) return;
    let isAsking = false;
    const timer = setInterval(() => {
      if (isAsking) return;
      isAsking = true;
      void attempt(checkOrder).then(() => (isAsking = false));
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [attempt, isWaiting]);

  async function buy() {
    setIsBusy(true);
    await attempt(() => Promise.all([loadPrice(), buyPro()]));
    setIsBusy(false);
  }

  return {
    price,
    problem,
    isBusy,
    isWaiting,
    failedOrder,
    buy,
    resume: () => attempt(resumeCheckout),
  };
}
