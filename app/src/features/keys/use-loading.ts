import { PAGE_SIZE, toKvError, type KvError, type Namespace, type NameScope } from '@cloud-kv/core';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { openBesideTree, openNamespace } from '../../navigation';
import { listingOf, loadAll, useListings, useLoadAllIn } from '../../state/listings';
import { currentApi, useConnectionStatus, useOnAccessBack } from '../../state/session';
import { formatQuantity } from '../../ui';

/** A pause in typing. Each list call counts against the account's daily quota. */
const TYPING_PAUSE_MS = 250;
/** A run that is still deleting would empty the next page as well. */
const QUIET_MS = 1000;
/** Keys that live for a minute would have an open screen list for ever. */
const MAX_REFILLS = 3;
const OLD_AFTER_MS = 30_000;
/** Each costs a list call, so further namespaces wait for Load All. */
const NAMESPACES_OPENED_UNASKED = 20;
/** A refresh lists up to this many loaded keys again. More start again from one page. */
const MAX_KEYS_LISTED_AGAIN = 20 * PAGE_SIZE;

/** `namespace` is left out where the failure concerns them all. */
export type LoadFailure = { namespace?: Namespace; error: KvError };

export type Loading = ReturnType<typeof useLoading>;

/** The session makes new objects at each refresh, which must not start the loading again. */
function useSteady<Value>(value: Value): Value {
  const [steady, setSteady] = useState(value);
  if (steady === value || JSON.stringify(steady) === JSON.stringify(value)) return steady;
  setSteady(value);
  return value;
}

async function inEach(namespaces: readonly Namespace[], work: (it: Namespace) => Promise<void>) {
  const failures: LoadFailure[] = [];
  const note = (namespace: Namespace) => (error: unknown) =>
    failures.push({ namespace, error: toKvError(error) });
  await Promise.all(namespaces.map((namespace) => work(namespace).catch(note(namespace))));
  return failures;
}

/** Coming back to a namespace lists it again, unless that would throw away more than a page. */
function isListingOld(namespace: Namespace, scope: NameScope): boolean {
  const { keys, listedAt } = listingOf(namespace).state;
  const isRoot = scope.kind === 'branch' && scope.segments.length === 0;
  const age = listedAt === null ? 0 : currentApi().clock.now() - listedAt;
  return isRoot && keys.all.length <= PAGE_SIZE && age > OLD_AFTER_MS;
}

function loadAllLabel(namespaces: readonly Namespace[], scope: NameScope) {
  const [only] = namespaces.length === 1 ? namespaces : [];
  const count = () =>
    namespaces.reduce((sum, it) => sum + listingOf(it).state.keys.count(scope), 0);
  return {
    title: 'Loading keys',
    place: only?.title,
    describe: () => formatQuantity(count(), 'key'),
    show: () => (only ? openNamespace(only.id) : openBesideTree('Search', {})),
  };
}

/**
 * What is loaded of a scope in some namespaces, and the ways to load more. An instant namespace is
 * listed only on a tap that names the price, so never among several.
 */
export function useLoading(wanted: readonly Namespace[], wantedScope: NameScope) {
  const [namespaces, scope] = [useSteady(wanted), useSteady(wantedScope)];
  const listings = useListings(namespaces);
  const loadingAll = useLoadAllIn(namespaces);
  const { online } = useConnectionStatus();
  const subject = useMemo(() => ({ namespaces, scope }), [namespaces, scope]);
  const [last, setLast] = useState<{ subject: object; busy: boolean; failures: LoadFailure[] }>();
  const attempt = last?.subject === subject ? last : undefined;
  const stopWideLoad = useRef<() => void>(null);

  const isOne = namespaces.length === 1;
  const free = namespaces.filter(({ instant }) => !instant);
  const onTap = isOne ? namespaces : free;

  const track = useCallback(
    async (work: Promise<LoadFailure[]>, { busy = true } = {}) => {
      const started = { subject, busy, failures: [] };
      setLast(started);
      const failures = await work;
      const ended = { subject, busy: false, failures };
      startTransition(() => setLast((latest) => (latest === started ? ended : latest)));
      return failures;
    },
    [subject],
  );

  function open(): void {
    const listsAgain = (it: Namespace) => isOne && !loadingAll && isListingOld(it, scope);
    const due = free
      .slice(0, NAMESPACES_OPENED_UNASKED)
      .filter((it) => listsAgain(it) || !listingOf(it).isOpen(scope));
    const opening = inEach(due, (it) => listingOf(it)[listsAgain(it) ? 'refresh' : 'open'](scope));
    // With nothing to list, a moment of being busy would only take a button from under a finger.
    void track(opening, { busy: due.length > 0 });
  }
  const openLater = useEffectEvent(open);
  useOnAccessBack(namespaces[0]?.account.id ?? '', () => attempt?.failures.length && open());

  const restarts = listings.reduce((sum, listing) => sum + listing.restarts, 0);
  useEffect(() => {
    const timer = setTimeout(openLater, subject.scope.kind === 'prefix' ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [subject, restarts, online]);

  // Every loaded key may have been deleted or have expired, with more of them yet to be listed.
  const isAtRest = attempt?.busy === false && attempt.failures.length === 0 && !loadingAll;
  const [only] = isOne && isAtRest && free.length > 0 ? listings : [];
  const emptied = only?.keys.count(scope) === 0 && !only.keys.isComplete(scope) ? only : null;
  const [refills, setRefills] = useState(0);
  const isRefilling = emptied !== null && refills < MAX_REFILLS;
  useEffect(() => {
    if (!isRefilling) return;
    const timer = setTimeout(() => {
      setRefills((count) => count + 1);
      openLater();
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [emptied, isRefilling]);

  // One namespace goes on loading while it is browsed. Every account's must not, out of sight.
  useEffect(() => () => stopWideLoad.current?.(), [subject]);

  async function loadRest(): Promise<void> {
    const job = loadAll(onTap, scope, loadAllLabel(onTap, scope));
    if (!isOne) stopWideLoad.current = () => job.stop();
    setLast({ subject, busy: false, failures: [] });
    await job.rested();
    const { error, progress } = job.state;
    const failures = error ? [{ error }] : progress.failures;
    startTransition(() => setLast({ subject, busy: false, failures }));
  }

  /** Resolves to whether it has listed them all. */
  async function refresh(): Promise<boolean> {
    const size = listings.reduce((sum, { keys }) => sum + keys.count(scope), 0);
    const options = { keepsDepth: size <= MAX_KEYS_LISTED_AGAIN };
    const due = onTap.filter(
      (it, at) => at < NAMESPACES_OPENED_UNASKED || listingOf(it).hasListed(),
    );
    const failures = await track(inEach(due, (it) => listingOf(it).refresh(scope, options)));
    return failures.length === 0;
  }

  const ages = listings.flatMap(({ listedAt }, at) =>
    listedAt !== null && onTap.includes(namespaces[at]!) ? listedAt : [],
  );
  return {
    namespaces,
    scope,
    listings,
    /** The instant namespaces that nobody has paid to list yet. */
    unpaid: namespaces.filter(({ instant }, at) => instant && listings[at]!.listedAt === null),
    /** When the oldest of the keys that a refresh renews were listed. */
    listedAt: ages.length > 0 ? Math.min(...ages) : null,
    listCalls: listings.reduce((sum, listing) => sum + listing.listCalls, 0),
    /** The first pages are yet to be asked for. */
    starting: !attempt,
    /** Nothing is left of what was loaded, and the next page waits for a tap. */
    isEmptied: emptied !== null && !isRefilling,
    busy: attempt?.busy ?? false,
    failures: attempt?.failures ?? [],
    online,
    loadingAll: loadingAll !== undefined,
    /** Asks again for the first pages that are missing. */
    open,
    loadNext: () => void track(inEach(onTap, (namespace) => listingOf(namespace).loadNext(scope))),
    loadAll: () => void loadRest(),
    stopLoadAll: () => loadingAll?.stop(),
    refresh,
  };
}

export type ScopeKeys = ReturnType<typeof useScopeKeys>;

/** `useLoading` for one namespace, with its keys at hand. */
export function useScopeKeys(namespace: Namespace, wanted: NameScope) {
  const loading = useLoading([namespace], wanted);
  const { keys } = loading.listings[0]!;
  return {
    ...loading,
    namespace,
    keys,
    count: keys.count(wanted),
    complete: keys.isComplete(wanted),
    error: loading.failures[0]?.error,
  };
}
