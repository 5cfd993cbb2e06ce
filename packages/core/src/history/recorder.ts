// Stores a run as it goes. What a write replaces is on the device before the write leaves, so a
// kill can lose the news that a write landed, and never the value that it took away.

import { subscribe } from 'valtio/vanilla';
import type { Run } from '../changes/executor/run';
import type { Journal, Replacement } from '../changes/journal';
import { accountIdsOf, isKeyPlan, type KeyPlan } from '../changes/plan';
import { byNamespace } from '../changes/read-places';
import { isAtWork } from '../jobs/job';
import { toVersion, type Version } from '../model/version';
import type { Clock } from '../time/clock';
import { createYielder } from '../time/slicing';
import { canBeFinished, storePlan } from './kept-plan';
import {
  countEntries,
  journalPart,
  PIECE_LENGTH,
  planPart,
  type HistoryStorage,
  type Piece,
  type PieceNote,
} from './storage';

/** A write waits no longer than this for the device. */
const PATIENCE_MS = 2000;
const LENGTH_OF_AN_ENTRY = 200;

/** An entry that is stored, and whose write Cloudflare has not confirmed. */
type Mark = { piece: number; at: number; as: 'unsure' | 'unwritten'; after: Version | null };

const keyOf = ({ namespace, name }: Pick<Replacement, 'namespace' | 'name'>) => namespace.id + name;

function* inPieces(changes: Replacement[], whole: boolean): Generator<Replacement[]> {
  for (const group of byNamespace(changes)) {
    let [from, length] = [0, 0];
    for (const [at, { before, after }] of group.entries()) {
      length += LENGTH_OF_AN_ENTRY + (before?.value.length ?? 0);
      if (whole) length += after?.value.length ?? 0;
      if (length < PIECE_LENGTH && at < group.length - 1) continue;
      yield group.slice(from, at + 1);
      [from, length] = [at + 1, 0];
    }
  }
}

function toPiece(changes: Replacement[], whole: boolean, now: number) {
  const { namespace, name } = changes[0]!;
  let [first, last] = [name, name];
  const entries = changes.map(({ name, before, after, movedFrom }) => {
    if (name < first) first = name;
    if (name > last) last = name;
    return { name, before, after: after && !whole ? toVersion(after) : after, movedFrom };
  });
  const text = JSON.stringify({ namespace, entries } satisfies Piece);
  const note: PieceNote = {
    namespaceId: namespace.id,
    at: now,
    first,
    last,
    size: entries.length,
    bytes: text.length,
    unsure: [],
    unwritten: [],
    erased: [],
  };
  return { text, note, entries };
}

/** The keys of the rows whose replies were lost. */
function keysInDoubt(run: Run): Set<string> {
  const { plan } = run;
  if (!isKeyPlan(plan) || run.state.progress.counts.unconfirmed === 0) return new Set();
  const operations = run.rowsWith('unconfirmed').map((row) => plan.operation(row));
  return new Set(operations.flatMap((it) => [keyOf(it), keyOf(it.source ?? it)]));
}

type Options<Summary> = {
  id: string;
  writer: string;
  journal: Journal;
  summarize(run: Run): Summary;
};

/** One recorder serves every try at the same change, as their one journal does. */
export function createRecorder<Summary>(
  storage: HistoryStorage<Summary>,
  clock: Clock,
  { id, writer, journal, summarize }: Options<Summary>,
) {
  const marks = new Map<string, Mark[]>();
  /** Earlier tries that never left, at keys that a later try has written. */
  const superseded: Mark[] = [];
  let run: Run;
  let unsubscribe = () => {};
  let pieces = 0;
  /** It has no head yet. It gets none once history has been turned off. */
  let isBlank = true;
  const { clearings } = storage.tally;
  /** Writes that went ahead without the device. None waits again until it has caught up. */
  let overdue = 0;

  function marked(notes: PieceNote[]): PieceNote[] {
    const fresh = notes.map((note): PieceNote => ({ ...note, unsure: [], unwritten: [] }));
    for (const ofKey of [superseded, ...marks.values()]) {
      for (const { piece, at, as } of ofKey) fresh[piece]?.[as].push(at);
    }
    return fresh;
  }

  function saveHead(added: PieceNote[] = []): Promise<boolean> {
    return storage.update(id, (change) => ({
      summary: summarize(run),
      at: clock.now(),
      standing: isAtWork(run.state) ? 'open' : 'rested',
      pieces: marked([...change.pieces, ...added]),
    }));
  }

  function storePiece(changes: Replacement[], whole: boolean): Promise<unknown> {
    const piece = pieces++;
    const { text, note, entries } = toPiece(changes, whole, clock.now());
    changes.forEach((change, at) => {
      const key = keyOf(change);
      const mark: Mark = { piece, at, as: 'unsure', after: entries[at]!.after };
      if (!marks.get(key)?.push(mark)) marks.set(key, [mark]);
    });
    // The head goes first, so that no piece is ever on the device without one that names it.
    return Promise.all([saveHead([note]), storage.write(id, journalPart(piece), text)]);
  }

  async function keepAhead(changes: Replacement[]): Promise<void> {
    if (!storage.find(id)) return marks.clear();
    const whole = !run.plan.bulk;
    const yieldToScreen = createYielder(clock);
    const writes: Promise<unknown>[] = [];
    for (const some of inPieces(changes, whole)) {
      await yieldToScreen();
      writes.push(storePiece(some, whole));
    }
    if (overdue > 0) return;
    const stored = Promise.all(writes);
    await new Promise<void>((goOn) => {
      const cancel = clock.setTimer(PATIENCE_MS, () => {
        overdue++;
        void stored.then(() => overdue--);
        goOn();
      });
      void stored.then(cancel).then(goOn);
    });
  }

  /** A row that was held back is not one to finish: it would only be held back again. */
  function isComplete(): boolean {
    const { done, skipped, 'held-back': heldBack } = run.state.progress.counts;
    return done + skipped + heldBack === run.plan.size;
  }

  async function keepPlan(plan: KeyPlan): Promise<void> {
    const note = await storePlan(plan, clock, async (piece, text) =>
      isComplete() ? 0 : storage.write(id, planPart(piece), text),
    );
    if (note && !isComplete()) await storage.update(id, () => ({ plan: note }));
    else await storage.dropPlan(id);
  }

  function noteProgress(): void {
    if (isAtWork(run.state)) {
      if (storage.find(id)?.standing === 'rested') void saveHead();
      return;
    }
    const inDoubt = keysInDoubt(run);
    for (const [key, ofKey] of marks) {
      for (const mark of ofKey) mark.as = inDoubt.has(key) ? 'unsure' : 'unwritten';
    }
    void saveHead();

    const change = storage.find(id);
    const { counts, settling } = run.state.progress;
    if (!change) return;
    const hasEffect = counts.done + counts.unconfirmed + countEntries(change) > 0 || settling;
    if (!run.plan.bulk && !hasEffect) forget();
    else if (isComplete() && change.plan) void storage.dropPlan(id);
  }

  /** A single change came to nothing. If it is tried again, it starts afresh. */
  function forget(): void {
    void storage.remove([id]);
    marks.clear();
    superseded.length = 0;
    pieces = 0;
    isBlank = true;
  }

  function begin(): void {
    isBlank = false;
    void storage.put({
      id,
      writer,
      summary: summarize(run),
      at: clock.now(),
      accountIds: accountIdsOf(run.plan),
      standing: 'open',
      undone: false,
      pieces: [],
      plan: null,
    });
  }

  return {
    /** The journal for the run, which stores what it is given. */
    journal: {
      ...journal,
      keepAhead,
      keep(change, how) {
        const key = keyOf(change);
        const tries = marks.get(key) ?? [];
        superseded.push(...tries.slice(0, -1).filter(({ as }) => as === 'unwritten'));
        marks.delete(key);
        journal.keep(change, { ...how, like: tries.length === 1 ? tries[0]!.after : null });
      },
    } satisfies Journal,

    /** Call it as soon as the run has started. */
    follow(started: Run): void {
      unsubscribe();
      run = started;
      const noteChange = () => {
        if (isBlank && isAtWork(run.state) && storage.tally.clearings === clearings) begin();
        noteProgress();
      };
      unsubscribe = subscribe(run.state, noteChange);
      noteChange();
      if (canBeFinished(run.plan)) void keepPlan(run.plan);
    },
  };
}
