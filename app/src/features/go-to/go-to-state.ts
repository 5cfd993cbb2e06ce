import {
  MANY_NAMESPACES,
  namesMeantBy,
  readLink,
  startKeySearch,
  type AccountOverview,
  type KeySearch,
  type Namespace,
  type Place,
} from '@cloud-kv/core';
import { proxy, ref, subscribe, useSnapshot } from 'valtio';
import { currentStack, openPlace } from '../../navigation';
import { marksOf } from '../../state/namespace-marks';
import { currentApi, currentSession, onAccountsGone } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { askToConfirm, formatCount, formatQuantity } from '../../ui';

/** `among` counts the namespaces that are asked. `unlisted` names the accounts whose are unknown. */
export type Lookup = { job: KeySearch; among: number; unlisted: string[] };

// Kept out here because the Sidebar is mounted afresh when a resize turns it into a pane.
const goTo = proxy({ text: '', lookup: null as Lookup | null });

onAccountsGone(() => setGoTo(currentSession().state.accounts.length === 0 ? '' : goTo.text));

/** Synchronous, or the field would lose its caret. */
export const useTypedText = () => useSnapshot(goTo, { sync: true }).text;

/** For what answers the text, which must not hold up the typing. */
export const useGoTo = () => useSnapshotInSlices(goTo) as Readonly<typeof goTo>;

export function setGoTo(text: string): void {
  goTo.lookup?.job.stop();
  Object.assign(goTo, { text, lookup: null });
}

/** Opens a place, and leaves the Sidebar as it was before anything was typed. */
function arriveAt(place: Place): void {
  setGoTo('');
  openPlace(place);
}

const openWhole = ({ id }: Namespace) => arriveAt({ namespaceId: id, segments: [] });

const askToReadIn = (count: number) =>
  askToConfirm({
    title: `Look in ${formatCount(count)} namespaces?`,
    message: `That takes ${formatQuantity(count, 'read')}, one request each. Cloudflare allows you 1,200 requests in five minutes.`,
    confirmLabel: 'Look in all',
  });

/** Gives the test of whether the user has since typed something else, or gone elsewhere. */
function watchWish(): () => boolean {
  const [text, screen] = [goTo.text, currentStack().at(-1)?.key];
  return () => goTo.text === text && currentStack().at(-1)?.key === screen;
}

/** Reads the typed name in each namespace that is not hidden, and opens it if only one has it. */
export async function lookUpKey(orElse?: () => void): Promise<void> {
  const { text } = goTo;
  const [session, isStillWanted] = [currentSession(), watchWish()];
  if (namesMeantBy(text).length === 0 || goTo.lookup?.job.state.status === 'running') return;
  // Enter may come before the namespaces have, and an answer must cover them all.
  await untilListed();

  const { accounts } = session.state;
  const unlisted = accounts.flatMap((it) => (it.namespaces || it.access === 'none' ? [] : it.name));
  const namespaces = accounts
    .flatMap((account) => account.namespaces ?? [])
    .filter((namespace) => !marksOf(namespace).hidden);
  const mayRead = namespaces.length <= MANY_NAMESPACES || (await askToReadIn(namespaces.length));
  if (!mayRead || goTo.text !== text) return;

  goTo.lookup?.job.stop();
  const job = startKeySearch(currentApi(), namespaces, text);
  goTo.lookup = ref({ job, among: namespaces.length, unlisted });
  await job.rested();
  const { found, failed } = job.state.progress;
  if (job.state.status !== 'done' || failed.length + unlisted.length > 0 || !isStillWanted())
    return;
  if (found.length === 0) orElse?.();
  if (found.length === 1) arriveAt({ namespaceId: found[0]!.namespace.id, name: found[0]!.name });
}

/** Resolves once every account has its namespaces, or loading them has ended. */
function untilListed(): Promise<void> {
  const { state } = currentSession();
  const isKnown = ({ namespaces, problem, obstacles, onlyRemembered }: AccountOverview) =>
    onlyRemembered ? !state.refreshing : !!(namespaces ?? problem ?? obstacles.read);
  const isListed = () =>
    state.accounts.length > 0 ? state.accounts.every(isKnown) : !state.refreshing;
  return new Promise((resolve) => {
    if (isListed()) return resolve();
    const stop = subscribe(state, () => {
      if (!isListed()) return;
      stop();
      resolve();
    });
  });
}

/** What Enter does. `findMatches` gives the namespaces that a text finds at that moment. */
export async function submitGoTo(findMatches: (text: string) => Namespace[]): Promise<void> {
  const { text } = goTo;
  const link = readLink(text);
  if (link) return link === 'damaged' ? undefined : arriveAt(link);

  const typed = text.trim();
  const isNamed = ({ id, title }: Namespace) => id === typed || title === typed;
  const isStillWanted = watchWish();
  if (!findMatches(text).some(isNamed)) await untilListed();
  if (!isStillWanted()) return;

  const matches = findMatches(text);
  const named = matches.filter(isNamed);
  const [only] = named.length === 1 ? named : matches.length === 1 ? matches : [];
  // One word may as well be a key's name, and a key is what is wanted more often.
  const meansNamespace = named.length === 1 || /\s/.test(typed);
  if (only && meansNamespace) openWhole(only);
  else await lookUpKey(only && (() => openWhole(only)));
}
