import { proxy, ref } from 'valtio/vanilla';
import { withOptions } from '../cloudflare/api';
import { fitsInPath } from '../cloudflare/paths';
import type { KeyRecord } from '../model/key-record';
import { toKvError, type KvError } from '../model/kv-error';
import { MAX_VALUE_BYTES } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { matches } from '../model/version';
import { inspectStored, type InspectedValue } from '../values/detect-type';
import { readKey } from './reader';
import type { Answer, Reading } from './readings';
import type { Kv, WriteNews } from './store';
import { bestKnown, type Pending } from './weigh-answer';

/** A larger value is fetched only when the user asks for it. */
export const PREVIEW_LIMIT_BYTES = 5 * 1024 * 1024;

export type LoadedKey = { kind: 'found'; record: KeyRecord; value: InspectedValue };
export type ShownKey = LoadedKey | Extract<Reading, { kind: 'large' }> | { kind: 'missing' };

/** Why what is shown may not be what the key holds. `like-replaced` is lag, or a rollback. */
export type Doubt = Pending['why'] | 'like-replaced';

export const doubtOf = ({ pending, likeReplaced }: Answer): Doubt | null =>
  pending?.why ?? (likeReplaced ? 'like-replaced' : null);

export type OpenKeyState = {
  shown: ShownKey | null;
  /** When Cloudflare answered with it, or confirmed its write. */
  shownAt: number | null;
  doubt: Doubt | null;
  /** Bytes received so far, or `null` while nothing is being loaded. */
  received: number | null;
  failure: KvError | null;
};

export type OpenKey = ReturnType<typeof createOpenKey>;

/** One key with its value, kept true by every read and write of it for as long as it is held. */
export function createOpenKey(kv: Kv, namespace: Namespace, name: string) {
  const state = proxy<OpenKeyState>({
    shown: null,
    shownAt: null,
    doubt: null,
    received: null,
    failure: null,
  });
  let loading = new AbortController();
  let held = new AbortController();
  let maxBytes = PREVIEW_LIMIT_BYTES;

  const shownRecord = () => (state.shown?.kind === 'found' ? state.shown.record : undefined);

  function show(
    record: KeyRecord | null,
    at: number,
    doubt: Doubt | null,
    bytes?: Uint8Array,
  ): void {
    if (at < (state.shownAt ?? -Infinity)) return;
    Object.assign(state, { shownAt: at, doubt, failure: null });
    const shown = shownRecord();
    if (!record) state.shown = ref<ShownKey>({ kind: 'missing' });
    else if (shown?.value !== record.value || shown.base64 !== record.base64) {
      state.shown = ref<ShownKey>({
        kind: 'found',
        record,
        value: inspectStored(record, bytes),
      });
    } else if (shown.metadata !== record.metadata || shown.expiration !== record.expiration) {
      state.shown = ref({ ...(state.shown as LoadedKey), record });
    }
  }

  function stop(): void {
    loading.abort();
    Object.assign(state, { received: null, failure: null });
  }

  async function load(purpose: 'show' | 'check'): Promise<void> {
    stop();
    const { signal } = (loading = new AbortController());
    state.received = 0;
    const hint = shownRecord();
    const onProgress = (received: number) => void (signal.aborted || (state.received = received));
    try {
      const options = { purpose, maxBytes, onProgress };
      // An answer comes back through `learn`, as everyone else's does.
      const reading = await readKey(
        withOptions(kv, { signal }),
        namespace,
        { name, hint },
        options,
      );
      if (reading.kind === 'large' && !signal.aborted) {
        Object.assign(state, { shown: ref(reading), shownAt: kv.clock.now(), doubt: null });
      }
    } catch (error) {
      if (!signal.aborted) state.failure = ref(toKvError(error));
    }
    if (!signal.aborted) state.received = null;
  }

  return {
    state,
    /** With `byItself` no listing is spent, as for a pin or for Watch. */
    reload: ({ byItself = false } = {}) => load(byItself ? 'check' : 'show'),
    loadWhole() {
      maxBytes = MAX_VALUE_BYTES;
      void load('show');
    },
    cancel() {
      maxBytes = PREVIEW_LIMIT_BYTES;
      stop();
    },

    /** Takes in what any read has found. */
    learn(answer: Answer): void {
      const record = bestKnown(answer);
      const isExact = !record?.fast || !fitsInPath(namespace, name);
      const bytes = record === answer.record ? answer.bytes : undefined;
      if (isExact) show(record, answer.at, doubtOf(answer), bytes);
      else if (!matches(shownRecord() ?? null, record)) void load('check');
    },

    /** Takes in a write of the app's own, which Cloudflare confirmed or left unanswered. */
    noteWrite(after: KeyRecord | null, { lost, seenAt }: WriteNews): void {
      if (lost) return void (state.doubt = 'unconfirmed');
      stop();
      const [at, { signal }] = [seenAt ?? kv.clock.now(), held];
      // In a task of its own: inspecting a large value would hold up the run that wrote it.
      kv.clock.setTimer(0, () => signal.aborted || show(after, at, null));
    },

    /** Lets go of the value. */
    close(): void {
      stop();
      held.abort();
      held = new AbortController();
      maxBytes = PREVIEW_LIMIT_BYTES;
      Object.assign(state, { shown: null, shownAt: null, doubt: null });
    },
  };
}
