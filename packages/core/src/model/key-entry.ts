/** What a listing says of one key. */
export type KeyEntry = {
  name: string;
  /** Unix seconds. */
  expiration: number | null;
  /** Compact JSON text, never parsed and written again: that would round long integers. */
  metadata: string | null;
  /** In a screen's listing: the app has just done this to the key, and Cloudflare shows otherwise. */
  pending?: 'written' | 'deleted';
};

export type KeyPage = {
  keys: KeyEntry[];
  /** Only `null` ends a listing. A page can be empty and still have more behind it. */
  cursor: string | null;
};

/** Fetches one page of one namespace's listing. */
export type ListPage = (query: {
  prefix: string;
  cursor?: string | null;
  limit?: number;
}) => Promise<KeyPage>;
