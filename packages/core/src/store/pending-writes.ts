// Cloudflare's reads and listings can trail its writes by a minute. Its answer is still the truth:
// what is kept here only says whether an answer may be such a late one.

import type { KeyRecord } from '../model/key-record';
import type { Clock } from '../time/clock';
import { NO_LAG, weighAnswer, type Asked, type LagCheck } from './weigh-answer';

export const PENDING_MS = 60_000;
/** A listing can be a minute late and is then used for a minute, so writes are kept for both. */
const REMEMBER_MS = 2 * PENDING_MS + 15_000;
/** Roughly bytes. Past it, the oldest writes are forgotten, and runs wait out their minute. */
const MAX_WEIGHT = 32 * 1024 * 1024;
const WEIGHT_PER_KEY = 200;

/** Stands for the run that writes. Only the object's identity matters. */
export type Writer = object;

/** `null` is no such key. `replaced` is left out where the key was not read first. */
export type OwnWrite = { name: string; after: KeyRecord | null; replaced?: KeyRecord | null };

type Batch = { writes: readonly OwnWrite[]; lost: boolean; until: number; weight: number };
type Remembered = { write: OwnWrite; batch: Batch; order: number };

/** One writer's writes to one namespace. They are indexed on demand: an import never asks. */
type Log = {
  batches: { batch: Batch; order: number }[];
  indexed: number;
  byName: Map<string, Remembered[]>;
  inFlight: Set<readonly { name: string }[]>;
  /** Writes that were dropped to save memory may be pending until then. */
  forgottenUntil: number;
};

const weigh = ({ after, replaced }: OwnWrite) =>
  WEIGHT_PER_KEY + (after?.value.length ?? 0) + (replaced?.value.length ?? 0);

export type PendingWrites = ReturnType<typeof createPendingWrites>;

export type UnlistedWrites = ReturnType<PendingWrites['unlistedIn']>;

export function createPendingWrites(clock: Clock, serverNow: () => number) {
  const namespaces = new Map<string, Map<Writer, Log>>();
  /** When a read first showed each write. */
  const shown = new WeakMap<OwnWrite, number>();
  const reads = new Set<{ askedAt: number }>();
  let written = 0;
  let weight = 0;

  function logOf(namespaceId: string, writer: Writer): Log {
    const logs = namespaces.get(namespaceId) ?? new Map<Writer, Log>();
    const log: Log = logs.get(writer) ?? {
      batches: [],
      indexed: 0,
      byName: new Map(),
      inFlight: new Set(),
      forgottenUntil: -Infinity,
    };
    namespaces.set(namespaceId, logs.set(writer, log));
    return log;
  }

  function dropOldest(log: Log): void {
    const { batch } = log.batches.shift()!;
    weight -= batch.weight;
    log.forgottenUntil = Math.max(log.forgottenUntil, batch.until);
    if (log.indexed === 0) return;
    log.indexed--;
    for (const { name } of batch.writes) {
      const history = log.byName.get(name);
      if (history?.shift() && history.length === 0) log.byName.delete(name);
    }
  }

  function forgetOld(): void {
    const oldestUse = Math.min(clock.now(), ...[...reads].map(({ askedAt }) => askedAt));
    const horizon = oldestUse + PENDING_MS - REMEMBER_MS;
    const all: Log[] = [];
    for (const logs of namespaces.values()) {
      for (const [writer, log] of logs) {
        while (log.batches[0] && log.batches[0].batch.until < horizon) dropOldest(log);
        const isIdle = log.batches.length + log.inFlight.size === 0;
        if (isIdle && log.forgottenUntil < horizon) logs.delete(writer);
        else all.push(log);
      }
    }
    // The longest log is trimmed first, so that a bulk run never pushes out the user's last edit.
    while (weight > MAX_WEIGHT) {
      const [longest] = all
        .filter(({ batches: [oldest] }) => oldest && oldest.order < written)
        .sort((a, b) => b.batches.length - a.batches.length);
      if (!longest) return;
      dropOldest(longest);
    }
  }

  function byName(log: Log): Log['byName'] {
    for (; log.indexed < log.batches.length; log.indexed++) {
      const { batch, order } = log.batches[log.indexed]!;
      for (const write of batch.writes) {
        const remembered = { write, batch, order };
        if (!log.byName.get(write.name)?.push(remembered)) log.byName.set(write.name, [remembered]);
      }
    }
    return log.byName;
  }

  const logsOf = (namespaceId: string, except?: Writer) =>
    [...(namespaces.get(namespaceId) ?? [])].flatMap(([writer, log]) =>
      writer === except ? [] : log,
    );

  /** Oldest first. */
  function historyIn(logs: Log[], name: string): Remembered[] {
    if (logs.length === 1) return byName(logs[0]!).get(name) ?? [];
    return logs.flatMap((log) => byName(log).get(name) ?? []).sort((a, b) => a.order - b.order);
  }

  function judge(history: Remembered[], answer: KeyRecord | null, asked: Asked): LagCheck {
    if (history.length === 0) return NO_LAG;
    const writes = history.map(({ write, batch: { lost, until } }) => ({
      after: write.after,
      replaced: write.replaced,
      lost,
      until,
      shownAt: shown.get(write),
    }));
    const { isShown, ...lag } = weighAnswer(writes, answer, asked, serverNow());
    for (const { write } of isShown && !asked.settlesNothing ? history : [])
      shown.set(write, shown.get(write) ?? clock.now());
    return lag;
  }

  return {
    /** Notes a request that is leaving, until the returned function is called. */
    leave(namespaceId: string, writer: Writer, keys: readonly { name: string }[]): () => void {
      const { inFlight } = logOf(namespaceId, writer);
      inFlight.add(keys);
      return () => void inFlight.delete(keys);
    },

    /** Notes writes that Cloudflare confirmed, or whose reply was `lost`. */
    note(
      namespaceId: string,
      writer: Writer,
      writes: readonly OwnWrite[],
      { lost, until }: { lost: boolean; until: number },
    ): void {
      if (writes.length === 0) return;
      const added = writes.reduce((sum, write) => sum + weigh(write), 0);
      const batch = { writes, lost, until, weight: added };
      logOf(namespaceId, writer).batches.push({ batch, order: ++written });
      weight += added;
      forgetOld();
    },

    /**
     * A read can outlast a pause of minutes, and is weighed against the writes of when it began.
     */
    async during<T>(read: (askedAt: number) => Promise<T>): Promise<T> {
      const underWay = { askedAt: clock.now() };
      reads.add(underWay);
      return read(underWay.askedAt).finally(() => reads.delete(underWay));
    },

    /** Weighs answers of one namespace against the app's writes, and notes those that they show. */
    judgeIn(namespaceId: string) {
      forgetOld();
      const logs = logsOf(namespaceId);
      return (name: string, answer: KeyRecord | null, asked: Asked) =>
        logs.length === 0 ? NO_LAG : judge(historyIn(logs, name), answer, asked);
    },

    /** By name, the last write that a listing asked for `at` that time may not show. */
    unlistedIn(namespaceId: string, at: number, except?: Writer) {
      // A lost write is noted again when it shows, so the last batch need not be the last to end.
      const logs = logsOf(namespaceId, except).filter(({ batches }) =>
        batches.some(({ batch }) => at < batch.until),
      );
      const get = (name: string) => {
        const latest = historyIn(logs, name).at(-1);
        return latest && at < latest.batch.until
          ? { ...latest.write, lost: latest.batch.lost, hasShown: shown.has(latest.write) }
          : undefined;
      };
      return {
        isEmpty: logs.length === 0,
        get,
        /** As `get`, passing over the writes whose replies were lost. */
        confirmed: (name: string) =>
          historyIn(logs, name).findLast(({ batch }) => !batch.lost && at < batch.until)?.write,
        names: () => new Set(logs.flatMap((log) => [...byName(log).keys()])),
      };
    },

    lastWrite: (namespaceId: string, name: string): OwnWrite | undefined =>
      historyIn(logsOf(namespaceId), name).at(-1)?.write,

    /** Whether the app has written the key since a `moment`. */
    wroteSince: (namespaceId: string, name: string, moment: number) =>
      (historyIn(logsOf(namespaceId), name).at(-1)?.order ?? 0) > moment,

    /** Until when writes that are no longer remembered may be pending. */
    forgottenUntil: (namespaceId: string, except?: Writer) =>
      Math.max(...logsOf(namespaceId, except).map((log) => log.forgottenUntil)),

    /** A point in the order of the app's writes. */
    moment: () => written,

    /**
     * Whether another of the app's runs is writing one of these keys, or has since `moment`.
     * With `orLost`, also whether a write of theirs may still be on its way.
     */
    disturbed(
      namespaceId: string,
      writer: Writer,
      keys: readonly { name: string }[],
      { moment, orLost }: { moment: number; orLost: boolean },
    ): boolean {
      const now = clock.now();
      const rivals = logsOf(namespaceId, writer).flatMap(({ inFlight, batches }) => [
        ...inFlight,
        ...batches.flatMap(({ batch: { writes, lost, until }, order }) => {
          if (order > moment) return [writes];
          return orLost && lost && now < until ? [writes.filter((it) => !shown.has(it))] : [];
        }),
      ]);
      if (rivals.length === 0) return false;
      const names = new Set(keys.map(({ name }) => name));
      return rivals.some((theirs) => theirs.some(({ name }) => names.has(name)));
    },

    forget(namespaceId: string): void {
      for (const log of logsOf(namespaceId)) while (log.batches.length > 0) dropOldest(log);
      namespaces.delete(namespaceId);
    },
  };
}
