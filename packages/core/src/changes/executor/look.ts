import pLimit from 'p-limit';
import { subscribe } from 'valtio/vanilla';
import { REQUESTS_AT_ONCE } from '../../jobs/request-limit';
import { KvError } from '../../model/kv-error';
import { PAGE_SIZE } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import {
  groupByPage,
  isCovered,
  listAgain,
  type Bookmark,
  type Relisted,
} from '../../store/bookmarks';
import { readingCost, READS_PER_LIST } from '../../store/forecast';
import { waitOutForgotten } from '../../store/list-keys';
import { PENDING_MS, type Writer } from '../../store/pending-writes';
import type { Reader } from '../../store/reader';
import type { Answer, Reading } from '../../store/readings';
import type { Kv } from '../../store/store';
import { eachAtOnce, inBackground } from '../../time/promises';
import { lookFor, readsSource } from '../operation';
import type { KeyPlace, KeyPlan } from '../plan';
import { createPlaceReader } from '../read-places';
import { rewriteAhead } from '../rewrite';
import { createDecider, type Decision, type Item } from './decide';
import type { RunLog } from './run-log';
import type { LookStamp } from './send';

/** A key that could not be read is `failed`, and one that was left unread is looked at `again`. */
export type Looked = Decision | { kind: 'failed'; error: KvError } | { kind: 'again' };

type Options = { reader: Reader; freeNames: number };

const foundFree = (at: number): Answer => ({
  kind: 'read',
  record: null,
  pending: null,
  likeReplaced: false,
  at,
});

/** Looks at the keys of a chunk, as late as it can, and decides what becomes of each. */
export function createLooker(kv: Kv, plan: KeyPlan, log: RunLog, options: Options) {
  const { reader } = options;
  const places = createPlaceReader(kv, { reader, purpose: 'write', startsOver: true });
  const decide = createDecider(plan, log);
  const mayList = plan.bulk && !plan.namespace.instant;
  const freeNames = createFreeNames(kv, plan.namespace, log.writer, options.freeNames);
  /** By row, since when its key has kept changing under the reader. */
  const changingSince = new Map<number, number>();

  let pauses = 0;

  // No look counts that was made before a pause.
  const notePause = () => {
    if (kv.status.online && kv.status.foreground && kv.status.waitingUntil === null) return;
    freeNames.forget();
    if (!kv.status.online || !kv.status.foreground) pauses++;
  };
  const stopWatching = subscribe(kv.status, notePause, true);

  /** A plan that is not a bulk one goes ahead whole, so all its keys are read, however large. */
  async function read(wanted: KeyPlace[]): Promise<Map<KeyPlace, Reading>> {
    const readings = await places.read(wanted);
    const left = plan.bulk ? [] : wanted.filter((place) => !readings.has(place));
    return left.length === 0 ? readings : new Map([...readings, ...(await read(left))]);
  }

  function unread(row: number, reading: Reading | undefined): Looked {
    if (!reading) return { kind: 'again' };
    const error = reading.kind === 'failed' ? reading.error : new KvError('too-large');
    if (!plan.bulk) throw error;
    if (error.kind !== 'changing') return { kind: 'failed', error };
    const since = changingSince.get(row) ?? kv.clock.now();
    changingSince.set(row, since);
    const until = since + PENDING_MS;
    return kv.clock.now() <= until ? { kind: 'later', until } : { kind: 'failed', error };
  }

  async function look(items: Item[]): Promise<{ results: Looked[]; look: LookStamp }> {
    const sources: KeyPlace[] = [];
    const targets: KeyPlace[] = [];
    const shouldBeFree: KeyPlace[] = [];
    for (const { row, operation } of items) {
      // A move that is half done expects its own copy.
      operation.expects = log.copies.get(row) ?? operation.expects;
      const need = lookFor(operation, log.keepsUndo());
      const wasSent = log.lostWrites.has(row) || log.copies.has(row);
      if (readsSource(operation)) sources.push(operation.source!);
      if (need === 'free' && mayList && !wasSent) shouldBeFree.push(operation);
      else if (need !== 'nothing') targets.push(operation);
    }

    const reads = sources.length + targets.length;
    if (plan.bulk && reads + shouldBeFree.length > 0) {
      for (const namespace of [plan.namespace, plan.source].filter((it): it is Namespace => !!it)) {
        await waitOutForgotten(kv, namespace, log.writer);
      }
      // A pause for the rate limit between a look and its write would waste the look.
      if (reads > 1) await kv.waitForRoom(2 * (readingCost(reads, reader).requests + 4), kv.signal);
    }

    const pausesBefore = pauses;
    const stamp = { moment: kv.store.pending.moment(), isCurrent: () => pauses === pausesBefore };
    // The key that is replaced is read last, since its look must be the freshest. In a move that is
    // half done that is the source, which is as large as its copy, so the two are read together.
    const readingSources = inBackground(read(sources));
    if (!items.some(({ row }) => log.copies.has(row))) await readingSources;
    const free =
      shouldBeFree.length > 0 ? await freeNames.look(shouldBeFree) : new Map<KeyPlace, number>();
    const atTargets = await read([...targets, ...shouldBeFree.filter((place) => !free.has(place))]);

    const fromSources = await readingSources;
    await rewriteAhead(kv, items, atTargets);
    const results = items.map((item) => {
      const { row, operation } = item;
      const freeAt = free.get(operation);
      const source = readsSource(operation) ? fromSources.get(operation.source!) : null;
      if (source !== null && source?.kind !== 'read') return unread(row, source);
      const needsLook = freeAt === undefined && lookFor(operation, log.keepsUndo()) !== 'nothing';
      const target = needsLook ? atTargets.get(operation) : null;
      if (target !== null && target?.kind !== 'read') return unread(row, target);
      return decide(item, {
        source: source ?? undefined,
        target: freeAt === undefined ? (target ?? undefined) : foundFree(freeAt),
      });
    });
    return { results, look: stamp };
  }

  return { look, readers: places.readers, close: stopWatching };
}

/** A page is used for this long, which leaves its write the rest of the minute. */
const REUSE_MS = 40_000;
const MAX_PAGES_PER_BOOKMARK = 50;

/**
 * Finds out by listing that names are still free, where that takes less of the daily quota than
 * reading them. One page serves every chunk that comes to it while it is fresh.
 */
function createFreeNames(kv: Kv, namespace: Namespace, writer: Writer, total: number) {
  const pages = new Map<Bookmark, Relisted>();
  const inTurn = pLimit(1);
  const startedAt = kv.clock.now();
  let asked = 0;

  /** How many names a page listed now can be expected to serve. */
  function namesToCome(chunk: number): number {
    const elapsed = kv.clock.now() - startedAt;
    const atThisPace = elapsed < REUSE_MS ? Infinity : (asked * REUSE_MS) / elapsed;
    return Math.max(chunk, Math.min(total - asked, atThisPace));
  }

  async function look(places: KeyPlace[]): Promise<Map<KeyPlace, number>> {
    const { store, clock } = kv;
    for (const [mark, { at }] of pages) if (clock.now() - at > REUSE_MS) pages.delete(mark);
    const bookmarks = store.bookmarks(namespace);
    const groups = [...groupByPage(bookmarks, places, ({ name }) => name)];
    const due = groups.flatMap(([mark, { last }]) => {
      const page = mark && pages.get(mark);
      return mark && !(page && isCovered(page, last)) ? { mark, last } : [];
    });

    const affordable = Math.floor(namesToCome(places.length) / READS_PER_LIST);
    asked += places.length;
    if (due.length > 0 && due.length <= affordable) {
      const maxPages = Math.min(Math.floor(affordable / due.length), MAX_PAGES_PER_BOOKMARK);
      await eachAtOnce(due, REQUESTS_AT_ONCE, async ({ mark, last }) => {
        const bounds = { last, maxPages, now: clock.now };
        const page = await listAgain(store.listPage(kv, namespace), mark, bounds);
        pages.set(mark, page);
        // A walk over several pages leaves bookmarks in them, under which later names are found.
        if (page.entries.size <= PAGE_SIZE) return;
        for (const name of page.entries.keys()) pages.set(bookmarks.find(name) ?? mark, page);
      });
    }

    const free = new Map<KeyPlace, number>();
    for (const [mark, { items }] of groups) {
      const page = mark && pages.get(mark);
      if (!page) continue;
      const unlisted = store.pending.unlistedIn(namespace.id, page.at, writer);
      for (const place of items) {
        const { name } = place;
        const isFree = isCovered(page, name) && !page.entries.has(name);
        if (isFree && (unlisted.isEmpty || !unlisted.get(name))) free.set(place, page.at);
      }
    }
    return free;
  }

  return {
    /** The places that are free, each with the time of its listing. The others must be read. */
    look: (places: KeyPlace[]) => inTurn(() => look(places)),
    forget: () => pages.clear(),
  };
}
