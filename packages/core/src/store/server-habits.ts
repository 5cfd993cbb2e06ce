import type { Api } from '../cloudflare/api';
import { fitsInPath } from '../cloudflare/paths';
import { getValue } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { isKind } from '../model/kv-error';
import type { Namespace } from '../model/namespace';

const SAMPLES_KEPT = 3;
const SAMPLE_LIFE_MS = 600_000;

/** What the server has been seen to do, where Cloudflare's documents and its simulator differ. */
export function createServerHabits() {
  /** Listed keys that expire. Reading one shows whether values come with their expiration. */
  let samples: { namespace: Namespace; name: string }[] = [];

  const habits = {
    /**
     * Whether a value comes with its `expiration` header. It is documented, and unknown at first.
     */
    expirationHeader: undefined as boolean | undefined,
    /** A bulk read has given an expiration, so where it gives none there is none. */
    expirationInBulk: false,
    /** Accounts whose bulk reads were refused. */
    noBulkReads: new Set<string>(),
    /** Namespaces where a bulk read gave something else than is stored. */
    inexactIn: new Set<string>(),

    readsFast: ({ id, account }: Namespace) =>
      !habits.noBulkReads.has(account.id) && !habits.inexactIn.has(id),

    noteListed(namespace: Namespace, entries: readonly KeyEntry[], serverNow: number): void {
      if (habits.expirationHeader !== undefined) return;
      for (const { name, expiration } of entries) {
        if (samples.length >= SAMPLES_KEPT) return;
        const lasts = (expiration ?? 0) * 1000 > serverNow + SAMPLE_LIFE_MS;
        const isNew = lasts && !samples.some((sample) => sample.name === name);
        if (isNew && fitsInPath(namespace, name)) samples.push({ namespace, name });
      }
    },

    /** Spends a read to settle `expirationHeader`, on a key other than those that are in doubt. */
    async learnAboutHeader(api: Api, inDoubt: readonly { name: string }[]): Promise<void> {
      const sample = samples.find(({ name }) => !inDoubt.some((key) => key.name === name));
      if (habits.expirationHeader !== undefined || !sample) return;
      try {
        const download = await getValue(api, sample.namespace, sample.name, { maxBytes: 0 });
        if (download) habits.expirationHeader ||= download.expiration !== null;
      } catch (error) {
        if (!isKind(error, 'namespace-missing')) throw error;
      }
      samples = samples.filter((other) => other !== sample);
      await habits.learnAboutHeader(api, inDoubt);
    },

    forget(accountId: string): void {
      samples = samples.filter(({ namespace }) => namespace.account.id !== accountId);
      habits.noBulkReads.delete(accountId);
    },
  };
  return habits;
}
