import { ref } from 'valtio/vanilla';
import { fitsInPath } from '../cloudflare/paths';
import { getTexts, getValue } from '../cloudflare/reads';
import { startJob, type Job } from '../jobs/job';
import { isKind, recoverWith, toKvError } from '../model/kv-error';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import type { Kv } from '../store/store';
import { eachAtOnce } from '../time/promises';

/** A key is looked for in so many namespaces at once, and in more only if the user agrees. */
export const MANY_NAMESPACES = 50;

/** Only the key's existence matters, so a longer reply is abandoned. */
const MAX_BYTES = 4096;

export type KeySearchProgress = {
  /** How many namespaces have answered or failed. */
  asked: number;
  found: { namespace: Namespace; name: string }[];
  failed: { namespace: Namespace; message: string }[];
};

export type KeySearch = Job<KeySearchProgress>;

/** The name as it was typed and, since pasting often brings space along, without that. */
export const namesMeantBy = (typed: string) =>
  [...new Set([typed, typed.trim()])].filter((name) => !keyNameProblem(name));

async function holdsKey(kv: Kv, namespace: Namespace, name: string): Promise<boolean> {
  if (kv.store.pending.unlistedIn(namespace.id, kv.clock.now()).get(name)?.after) return true;
  if (fitsInPath(namespace, name)) {
    return (await getValue(kv, namespace, name, { maxBytes: MAX_BYTES })) !== null;
  }
  return getTexts(kv, namespace, [name], MAX_BYTES).then(
    ([text]) => !!text,
    recoverWith(true, 'too-large'),
  );
}

/** Finds a key by its exact name, with one read in each namespace and no listing. */
export function startKeySearch(kv: Kv, namespaces: readonly Namespace[], typed: string): KeySearch {
  const left = new Set(namespaces);
  return startJob<KeySearchProgress>(kv, {
    long: namespaces.length > MANY_NAMESPACES,
    progress: { asked: 0, found: [], failed: [] },
    async work({ kv: paced }, { progress }) {
      await eachAtOnce([...left], MANY_NAMESPACES, async (namespace) => {
        const names = namesMeantBy(typed);
        try {
          const held = await Promise.all(names.map((name) => holdsKey(paced, namespace, name)));
          progress.found.push(
            ...names.flatMap((name, at) => (held[at] ? ref({ namespace, name }) : [])),
          );
        } catch (error) {
          if (isKind(error, 'cancelled', 'offline')) throw error;
          progress.failed.push(ref({ namespace, message: toKvError(error).message }));
        }
        left.delete(namespace);
        progress.asked++;
      });
    },
  });
}
