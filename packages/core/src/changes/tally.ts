import { INSTANT_LIMITS } from '../model/limits';
import { formatCount } from '../model/text';
import type { Bookmark } from '../store/bookmarks';
import { MAX_BULK_READ } from '../store/bulk-texts';
import { MIN_KEYS_PER_LIST } from '../store/fetch-parts';
import {
  addCosts,
  forecast,
  readingCost,
  READS_PER_LIST,
  type Cost,
  type Forecast,
} from '../store/forecast';
import { BATCH_KEYS, readersFor, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { visitRows } from '../time/slicing';
import {
  dropsOf,
  isAtRisk,
  isCarriedOut,
  lookFor,
  placeToRead,
  plannedResult,
  readsSource,
} from './operation';
import {
  isKeyPlan,
  MAX_CHUNK_KEYS,
  type KeyPlace,
  type KeyPlan,
  type Operation,
  type Plan,
} from './plan';

/** What a plan will do, counted over the rows that will be carried out. */
export type Tally = {
  keys: number;
  writes: number;
  deletes: number;
  /** Keys whose record it may replace or remove. */
  atRisk: number;
  /** How many keys lose something, by what they lose. */
  drops: ReadonlyMap<string, number>;
  /** Where there are two, the user chooses. */
  readers: readonly Reader[];
  /** Values that it reads are written somewhere, and not only compared and kept for Undo. */
  carriesValues: boolean;
  /** Why it cannot be confirmed at all. */
  problem: string | null;
  forecast(reader: Reader): Forecast;
};

/** Keys that a run must look at, by the page of the listing that holds them. */
function createKeysByPage(kv: Kv) {
  const pages = new Map<Bookmark | undefined, number>();
  let keys = 0;
  let noFast = false;
  return {
    add({ namespace, name }: KeyPlace): void {
      const mark = namespace.instant ? undefined : kv.store.bookmarks(namespace).find(name);
      pages.set(mark, (pages.get(mark) ?? 0) + 1);
      noFast ||= !kv.store.habits.readsFast(namespace);
      keys++;
    },
    count: () => keys,

    toRead(reader: Reader): Cost {
      if (reader === 'exact' || noFast) return readingCost(keys, 'exact');
      const cost = readingCost(keys, 'fast');
      if (kv.store.habits.expirationInBulk) return cost;
      const costs = [...pages].map(([mark, count]) =>
        mark && count >= MIN_KEYS_PER_LIST
          ? { requests: 1, lists: 1 }
          : { requests: count, reads: count },
      );
      return addCosts(cost, ...costs);
    },

    toFindFree(): Cost {
      const unlisted = pages.get(undefined) ?? 0;
      const lists = pages.size - Number(unlisted > 0);
      const reads = lists * READS_PER_LIST <= keys ? unlisted : keys;
      const listed = reads === keys ? 0 : lists;
      return addCosts({
        reads,
        lists: listed,
        requests: listed + Math.ceil(reads / MAX_BULK_READ),
      });
    },
  };
}

function instantProblem(kv: Kv, plan: KeyPlan, added: { keys: number; bytes: number }) {
  if (!plan.namespace.instant) return null;
  const held = kv.store.listing(plan.namespace).size();
  if (added.keys > 0 && held + added.keys > INSTANT_LIMITS.keys) {
    return `An instant namespace holds at most ${formatCount(INSTANT_LIMITS.keys)} keys, and this would make ${formatCount(held + added.keys)}.`;
  }
  return added.bytes > INSTANT_LIMITS.bytes
    ? 'An instant namespace holds at most 1 MB in all.'
    : null;
}

type TallyOptions = {
  undo: boolean;
  /** Sees every row, for a caller that counts more in the same pass. */
  visit?: (operation: Operation, row: number) => void;
};

/** Goes through a plan's rows, leaving the screen time to draw. */
export async function tallyPlan(
  kv: Kv,
  plan: KeyPlan,
  { undo, visit }: TallyOptions,
): Promise<Tally> {
  const [targets, sources, free] = [0, 1, 2].map(() => createKeysByPage(kv)) as [Keys, Keys, Keys];
  const drops = new Map<string, number>();
  const added = { keys: 0, bytes: 0 };
  /**
   * The requests that write are as many as the chunks, and rows that are read go in smaller ones.
   */
  const steps = { read: 0, unread: 0 };
  let [keys, writes, deletes, atRisk, carriesValues] = [0, 0, 0, 0, false];

  await visitRows(plan.size, kv, (row) => {
    const operation = plan.operation(row);
    visit?.(operation, row);
    if (!isCarriedOut(operation)) return;
    const { action, value, expects, source } = operation;
    const look = lookFor(operation, undo);
    if (look !== 'nothing') (look === 'free' ? free : targets).add(operation);
    if (readsSource(operation)) (source!.expects ? sources : free).add(source!);

    const after = plannedResult(operation);
    const isDelete = action === 'delete' || action === 'move';
    keys++;
    writes += Number(after !== null);
    deletes += Number(isDelete);
    atRisk += Number(isAtRisk(operation));
    steps[placeToRead(operation, undo) ? 'read' : 'unread'] +=
      Number(after !== null) + Number(isDelete);
    carriesValues ||= action === 'export' || value?.from === 'source' || value?.from === 'itself';
    added.keys += Number(action === 'put' && expects === null);
    added.bytes += after?.size ?? 0;
    if (expects)
      for (const drop of dropsOf(expects, after)) drops.set(drop, (drops.get(drop) ?? 0) + 1);
  });

  const requestsToWrite = (reader: Reader) =>
    Math.ceil(steps.read / BATCH_KEYS[reader]) + Math.ceil(steps.unread / MAX_CHUNK_KEYS);
  return {
    keys,
    writes,
    deletes,
    atRisk,
    drops,
    carriesValues,
    readers: readersFor(targets.count() + sources.count()),
    problem: instantProblem(kv, plan, added),
    forecast(reader) {
      const writing = { writes, deletes, requests: requestsToWrite(reader) };
      const atTarget = addCosts(targets.toRead(reader), free.toFindFree(), writing);
      const atSource = sources.toRead(reader);
      // Only one of the two may be an instant namespace.
      const dollars =
        forecast(atTarget, plan.namespace).dollars +
        forecast(atSource, plan.source ?? plan.namespace).dollars;
      return { ...forecast(addCosts(atTarget, atSource), plan.namespace), dollars };
    },
  };
}

type Keys = ReturnType<typeof createKeysByPage>;

/** The price of a plan that is shown whole. It is worth telling only in an instant namespace. */
export function priceOf(plan: Plan): number {
  if (!isKeyPlan(plan)) {
    const lists = Number(plan.change.action === 'delete' && plan.change.atMostKeys !== null);
    return forecast(addCosts({ lists }), plan.namespace).dollars;
  }
  let dollars = 0;
  for (let row = 0; row < plan.size; row++) {
    const { action, namespace } = plan.operation(row);
    dollars += forecast(addCosts({ writes: action === 'move' ? 2 : 1 }), namespace).dollars;
  }
  return dollars;
}

/** Says so where a run would still be going when the expiration that it sets has come too close. */
export function timeProblem(kv: Kv, { finishBy = Infinity }: KeyPlan, { seconds }: Forecast) {
  if (kv.serverNow() + seconds * 1000 <= finishBy) return null;
  const minutes = formatCount(Math.ceil(seconds / 60) + 2);
  return `This run could not finish before that expiration. Choose a time at least ${minutes} minutes away, or use a TTL.`;
}
