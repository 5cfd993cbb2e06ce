// "Keep history": the changes that the app has made, kept in the vault so that they can be undone,
// finished and looked up after a restart.

import { startRun, type Run, type RunOptions } from '../changes/executor/run';
import { createJournal, type Journal } from '../changes/journal';
import type { KeyPlan, OnProgress, Plan } from '../changes/plan';
import { danger } from '../changes/planners/define-plan';
import type { KeyAddress } from '../changes/planners/plan-key';
import { planUndo, planUndoRun } from '../changes/planners/plan-undo';
import { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { matches } from '../model/version';
import { waitForLag } from '../store/list-keys';
import { PENDING_MS } from '../store/pending-writes';
import type { Kv } from '../store/store';
import { throwIfCancelled, type Clock } from '../time/clock';
import type { Vault } from '../vault/vault';
import { planFinish, type StoredRow, type Unfinished } from './kept-plan';
import type { KeptEntry } from './key-versions';
import { createRecorder } from './recorder';
import {
  countIn,
  createHistoryStorage,
  idOf,
  isHead,
  journalPart,
  planPart,
  type KeptChange,
  type Piece,
  type PieceNote,
} from './storage';

/** A write may leave this long after it was stored, and may then be on its way for a while. */
const LAST_WRITE_MS = 75_000;
const IN_TRANSIT_MS = 15_000;

const PART_LOST = danger(
  'This device could not keep all that the change replaced, so Undo covers only a part of it.',
);

const notKept = () => new KvError('invalid', 'This device no longer holds what that would need.');

type Options = {
  vault: Vault;
  clock: Clock;
  /** Names this start of the app. */
  writer: string;
  /** Resolves once that start of the app has ended. In a browser it may live on in another tab. */
  whenGone(writer: string): Promise<void>;
  /** A change has been found that its start left open. */
  onCutOff?(id: string): void;
};

type Current = (namespace: Namespace) => Namespace;

const mayHold = ({ namespaceId, first, last }: PieceNote, { namespace, name }: KeyAddress) =>
  namespaceId === namespace.id && first <= name && name <= last;

export function createHistory<Summary>({ vault, clock, writer, whenGone, onCutOff }: Options) {
  const storage = createHistoryStorage<Summary>(vault, clock);
  const recorders = new WeakMap<Journal, ReturnType<typeof createRecorder<Summary>>>();

  async function noteCutOff({ id, writer: earlier }: KeptChange): Promise<void> {
    await whenGone(earlier);
    if (storage.find(id)?.standing !== 'open') return;
    await storage.update(id, ({ at }) => ({
      standing: 'cut-off',
      at: Math.min(clock.now() + IN_TRANSIT_MS, at + LAST_WRITE_MS),
    }));
    onCutOff?.(id);
    // The pieces of a plan that was not stored whole are of no use.
    if (!storage.find(id)?.plan) await storage.dropPlan(id);
  }

  async function readHead(name: string): Promise<void> {
    // Of a run that is at work here, the head in memory is the newer.
    const known = storage.find(idOf(name)!);
    if (known?.writer === writer && known.standing === 'open') return;
    const change = await storage.readHead(name);
    if (change?.standing === 'open') void noteCutOff(change);
  }

  vault.onChangeElsewhere((name) => void (isHead(name) && readHead(name)));

  /**
   * One entry a key, as the run's journal had them. With `key`, only that one's. An abort cuts it
   * short.
   */
  async function readEntries(change: KeptChange, key?: KeyAddress, signal?: AbortSignal) {
    const entries = new Map<string, KeptEntry>();
    let isWhole = true;
    for (const [number, note] of change.pieces.entries()) {
      if (countIn(note) === 0 || (key && !mayHold(note, key))) continue;
      if (signal?.aborted) break;
      const piece = await storage.read<Piece>(change, journalPart(number));
      // A kill may come between a head and its piece, and so before any of those writes left.
      const isUnsent = change.standing === 'cut-off' && note.unsure.length === note.size;
      isWhole &&= piece !== null || isUnsent;
      const [unsure, unwritten] = [new Set(note.unsure), new Set(note.unwritten)];
      piece?.entries.forEach((stored, position) => {
        if (!stored || unwritten.has(position) || (key && stored.name !== key.name)) return;
        const id = note.namespaceId + stored.name;
        const earlier = entries.get(id);
        // Writing over its own write, a run must not lose what was there first.
        const { before } = earlier && matches(earlier.after, stored.before) ? earlier : stored;
        entries.set(id, {
          ...stored,
          before,
          namespace: piece.namespace,
          changeId: change.id,
          at: note.at,
          isUnsure: unsure.has(position),
        });
      });
    }
    return { entries: [...entries.values()], isWhole };
  }

  /** Only the start that made a write knows it as pending. Any other has to wait its minute out. */
  function waitOutLag(kv: Kv, change: KeptChange): Promise<void> {
    const left = Math.min(change.at - clock.now(), IN_TRANSIT_MS) + PENDING_MS;
    return waitForLag(kv, change.writer === writer ? 0 : left, kv.clock.now() + left);
  }

  function found(id: string): KeptChange {
    const change = storage.find(id);
    if (!change) throw notKept();
    return change;
  }

  async function eraseFromPiece(
    change: KeptChange,
    number: number,
    { name }: KeyAddress,
    redact: (summary: Summary) => Summary,
  ): Promise<void> {
    const piece = await storage.read<Piece>(change, journalPart(number));
    if (!piece?.entries.some((entry) => entry?.name === name)) return;
    const entries = piece.entries.map((entry) => (entry?.name === name ? null : entry));
    const erased = entries.flatMap((entry, position) => (entry ? [] : position));
    const text = JSON.stringify({ ...piece, entries });
    const bytes = await storage.write(change.id, journalPart(number), text);
    const isNoted = await storage.update(change.id, ({ pieces, summary }) => ({
      summary: redact(summary),
      pieces: pieces.map((note, at) => (at === number ? { ...note, erased, bytes } : note)),
    }));
    // Where the device has no room for the rest of the change, the rest goes too.
    if (bytes === 0 || !isNoted) await storage.remove([change.id]);
  }

  return {
    state: storage.state,
    trim: storage.trim,
    clear: storage.clear,
    forgetAccounts: storage.forgetAccounts,

    /** Reads the heads one at a time, so that a write never queues behind them all. */
    async load(): Promise<void> {
      for (const name of (await vault.names()).filter(isHead)) await readHead(name);
      await storage.removeHeadless();
      await storage.trim();
    },

    /** Starts a run, and keeps it under `id`. */
    startRun(
      kv: Kv,
      plan: Plan,
      options: RunOptions,
      { id, summarize }: { id: string; summarize: (run: Run) => Summary },
    ): Run {
      const { journal = createJournal() } = options;
      const recorder =
        recorders.get(journal) ??
        createRecorder(storage, clock, { id, writer, journal, summarize });
      recorders.set(recorder.journal, recorder);
      const run = startRun(kv, plan, { ...options, journal: recorder.journal });
      recorder.follow(run);
      return run;
    },

    /** Its values stay, for its keys' History. */
    markUndone: (id: string) => storage.update(id, () => ({ undone: true })),

    /** For when another run has taken its rows up, or has begun to undo it. */
    dropPlan: storage.dropPlan,

    async planUndo(
      kv: Kv,
      id: string,
      { bulk, current, onProgress }: { bulk: boolean; current?: Current; onProgress?: OnProgress },
    ): Promise<KeyPlan> {
      const change = found(id);
      const { entries, isWhole } = await readEntries(change, undefined, kv.signal);
      throwIfCancelled(kv.signal);
      if (entries.length === 0) throw notKept();
      for (const entry of entries) entry.namespace = current?.(entry.namespace) ?? entry.namespace;
      // Putting one record back is right whatever Cloudflare shows, so nobody waits for that.
      if (bulk || entries.some(({ before }) => !before)) await waitOutLag(kv, change);
      const plan = await (bulk ? planUndoRun(kv, entries, onProgress) : planUndo(kv, entries));
      return isWhole ? plan : { ...plan, warnings: [PART_LOST, ...plan.warnings] };
    },

    async planFinish(
      kv: Kv,
      id: string,
      given: Pick<Unfinished, 'file' | 'current' | 'onProgress'> = {},
    ): Promise<KeyPlan> {
      const change = found(id);
      const note = change.plan;
      if (!note) throw notKept();
      const rows: StoredRow[] = [];
      for (let number = 0; number < note.pieces; number++) {
        throwIfCancelled(kv.signal);
        const some = await storage.read<StoredRow[]>(change, planPart(number));
        if (!some) throw notKept();
        rows.push(...some);
      }
      const { entries } = await readEntries(change, undefined, kv.signal);
      throwIfCancelled(kv.signal);
      await waitOutLag(kv, change);
      const file = given.file && { ...given.file, choices: note.file?.choices };
      return planFinish(kv, { ...given, note, rows, entries, file });
    },

    /** What each kept change did to one key. */
    async entriesOf(key: KeyAddress, signal?: AbortSignal): Promise<KeptEntry[]> {
      const entries: KeptEntry[] = [];
      for (const change of storage.state.changes) {
        entries.push(...(await readEntries(change, key, signal)).entries);
      }
      return entries.reverse();
    },

    /** Erases the key's values from every change. `redact` takes them out of a summary. */
    async eraseKey(key: KeyAddress, redact: (summary: Summary) => Summary): Promise<void> {
      for (const change of storage.state.changes) {
        for (const [number, note] of change.pieces.entries()) {
          if (mayHold(note, key)) await eraseFromPiece(change, number, key, redact);
        }
      }
    },
  };
}
