import pLimit from 'p-limit';
import { z } from 'zod';
import { KvError } from '../model/kv-error';

/** The device's secure storage. */
export type Secrets = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
};

export const credentialSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  kind: z.enum(['oauth', 'token']),
  accessToken: z.string(),
  refreshToken: z.nullable(z.string()),
  /** Milliseconds by the device's clock. If that is changed, a refusal brings the refresh about. */
  expiresAt: z.nullable(z.number()),
  scopes: z.array(z.string()),
  /** For a token, only that the user did not choose read-only: each account is probed. */
  canWrite: z.boolean(),
  /** The account that owns the token, where no user does. */
  ownerId: z.nullable(z.string()),
  /** Typed by the user, for a token that lists no accounts. */
  typedAccountId: z.nullable(z.string()),
});

export type Credential = z.infer<typeof credentialSchema>;
export type CredentialStore = ReturnType<typeof createCredentialStore>;

// One item a credential: secure stores refuse large items, and damage stays with one.
const INDEX_KEY = 'credentials';
const itemKey = (id: string) => `credential.${id}`;

export function createCredentialStore(secrets: Secrets) {
  const queue = pLimit(1);
  /** Stands in for an index that cannot be read, so that one failed read orphans no secret. */
  let knownIds: string[] = [];

  /** `null` where nothing is stored, `undefined` where what is stored cannot be read. */
  async function read<T>(key: string, schema: z.ZodType<T>): Promise<T | null | undefined> {
    try {
      const text = await secrets.get(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    } catch {
      return undefined;
    }
  }

  const readIds = () => read(INDEX_KEY, z.array(z.string()));

  async function writeIds(ids: string[]): Promise<void> {
    await secrets.set(INDEX_KEY, JSON.stringify(ids));
    knownIds = ids;
  }

  /** Writes take turns, so that two never lose each other's line in the index. */
  function inTurn(write: (ids: string[]) => Promise<void>): Promise<void> {
    return queue(async () => write((await readIds()) ?? knownIds)).catch(() =>
      Promise.reject(new KvError('storage')),
    );
  }

  function remove(id: string): Promise<void> {
    return inTurn(async (ids) => {
      await secrets.delete(itemKey(id));
      await writeIds(ids.filter((other) => other !== id));
    });
  }

  return {
    async load(): Promise<{ credentials: Credential[]; damaged: boolean }> {
      const ids = await readIds();
      knownIds = ids ?? [];
      const items = await Promise.all(knownIds.map((id) => read(itemKey(id), credentialSchema)));
      return {
        credentials: items.flatMap((item) => item ?? []),
        damaged: ids === undefined || items.includes(undefined),
      };
    },

    /** The index goes first, so that no secret is ever stored where sign-out cannot find it. */
    save: (credential: Credential) =>
      inTurn(async (ids) => {
        if (!ids.includes(credential.id)) await writeIds([...ids, credential.id]);
        await secrets.set(itemKey(credential.id), JSON.stringify(credential));
      }),

    remove,

    async removeDamaged(): Promise<void> {
      await inTurn(writeIds);
      for (const id of (await readIds()) ?? []) {
        if (!(await read(itemKey(id), credentialSchema))) await remove(id);
      }
    },
  };
}

/** Deletes every stored credential, damaged ones too, without telling Cloudflare. */
export async function eraseCredentials(secrets: Secrets): Promise<void> {
  const store = createCredentialStore(secrets);
  await store.removeDamaged();
  for (const { id } of (await store.load()).credentials) await store.remove(id);
}
