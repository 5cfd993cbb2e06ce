import { ref } from 'valtio/vanilla';
import { sendTo } from '../cloudflare/api';
import {
  listWorkers,
  pagesBindings,
  workerBindings,
  type Binding,
} from '../cloudflare/deployments';
import { startJob, type Job, type Turn } from '../jobs/job';
import { isKind, toKvError, type KvError } from '../model/kv-error';
import type { Kv } from '../store/store';
import { throwIfCancelled } from '../time/clock';
import { eachAtOnce } from '../time/promises';

/** A browser opens six connections to a host. These must never be what a Confirm waits for. */
const REQUESTS_AT_ONCE = 4;
/** Where so many Workers fail and none answers, the others would only spend the user's calls. */
const MAX_FAILURES_AT_START = 8;
/** A check stays fresh for a second per Worker, so repeating it takes little of the rate limit. */
const FRESH_MS = { least: 30_000, aWorker: 1000 };
/** No Worker can have this name. */
const ALL_PAGES = '';

export type CheckProgress = {
  /** When it began, by Cloudflare's clock. Nothing that it has read is older. */
  startedAt: number;
  /** `null` until they are listed. */
  workers: number | null;
  checked: number;
  /** Why some or all Workers, or the Pages projects, could not be read. */
  gaps: { workers: KvError | null; pages: KvError | null };
};

export type BindingsCheck = Job<CheckProgress> & {
  isFresh(): boolean;
  /** Makes the next Resume read everything again, and not only what is left. */
  startOver(): void;
  /** Stops it, and takes back what it has found. */
  discard(): void;
};

/**
 * Reads the bindings of every Worker and Pages project of an account into `found`, by namespace ID.
 * Cloudflare has no reverse look-up. What an earlier check found stays until it is known to be gone.
 */
export function startBindingsCheck(
  kv: Kv,
  accountId: string,
  found: Record<string, readonly Binding[]>,
): BindingsCheck {
  const byOwner = new Map<string, Binding[]>();
  const checked = new Set<string>();

  function replace(owner: string, bindings: Binding[]): void {
    const before = byOwner.get(owner) ?? [];
    if (JSON.stringify(before) === JSON.stringify(bindings)) return;
    byOwner.set(owner, bindings);
    const old = new Set(before);
    for (const id of new Set([...before, ...bindings].map((it) => it.namespaceId))) {
      const all = [
        ...(found[id] ?? []).filter((it) => !old.has(it)),
        ...bindings.filter((it) => it.namespaceId === id),
      ];
      if (all.length > 0) found[id] = ref(all);
      else delete found[id];
    }
  }

  async function read(owner: string, signal: AbortSignal, reading: Promise<Binding[]>) {
    const bindings = await reading;
    throwIfCancelled(signal);
    replace(owner, bindings);
    checked.add(owner);
  }

  async function checkWorkers({ kv: paced }: Turn, progress: CheckProgress): Promise<void> {
    const send = sendTo(paced, accountId);
    const names = new Set(await listWorkers(send, accountId));
    for (const owner of byOwner.keys()) {
      if (owner !== ALL_PAGES && !names.has(owner)) replace(owner, []);
    }
    const left = [...names].filter((name) => !checked.has(name));
    Object.assign(progress, { workers: names.size, checked: names.size - left.length });

    let failures = 0;
    await eachAtOnce(left, REQUESTS_AT_ONCE, async (name) => {
      try {
        await read(name, paced.signal, workerBindings(send, accountId, name));
        progress.checked++;
      } catch (error) {
        const isHopeless = ++failures >= MAX_FAILURES_AT_START && progress.checked === 0;
        if (isHopeless || isKind(error, 'cancelled', 'throttled', 'signed-out')) throw error;
        progress.gaps.workers = ref(toKvError(error));
      }
    });
  }

  async function checkPages({ kv: paced }: Turn): Promise<void> {
    if (checked.has(ALL_PAGES)) return;
    await read(ALL_PAGES, paced.signal, pagesBindings(sendTo(paced, accountId), accountId));
  }

  const fromStart = () => ({ startedAt: kv.serverNow(), workers: null, checked: 0 });
  const job = startJob<CheckProgress>(kv, {
    long: true,
    requestsAtOnce: REQUESTS_AT_ONCE,
    progress: { ...fromStart(), gaps: { workers: null, pages: null } },
    async work(turn, { progress }) {
      progress.gaps = { workers: null, pages: null };
      const noteGap = (part: 'workers' | 'pages') => (error: unknown) => {
        if (isKind(error, 'cancelled')) turn.halt(error);
        else progress.gaps[part] = ref(toKvError(error));
      };
      await Promise.all([
        checkPages(turn).catch(noteGap('pages')),
        checkWorkers(turn, progress).catch(noteGap('workers')),
      ]);
    },
  });

  return {
    ...job,
    isFresh() {
      const { startedAt, workers } = job.state.progress;
      const lifeMs = Math.max(FRESH_MS.least, (workers ?? 0) * FRESH_MS.aWorker);
      return kv.serverNow() - startedAt < lifeMs;
    },
    startOver() {
      checked.clear();
      Object.assign(job.state.progress, fromStart());
    },
    discard() {
      job.stop();
      for (const owner of byOwner.keys()) replace(owner, []);
    },
  };
}
