/** Each switch is a behaviour that Cloudflare leaves open. A client must work either way. */
export type Switches = {
  /** The status of a refusal, for a dead credential and a missing permission alike. */
  refusalStatus: 401 | 403;
  /** Whether an empty bulk write needs write permission. */
  emptyWriteNeedsPermission: boolean;
  bulkGet: 'served' | 'refused' | 'absent';
  /** `latin-1` is a server that decodes text in a way that the client does not expect. */
  bulkGetText: 'drops-bom' | 'keeps-bom' | 'latin-1';
  bulkGetExpiration: boolean;
  /** Whether a bulk record's `value` is refused above 26,214,400 characters, as the schema says. */
  bulkValueLimit: boolean;
  /** Whether a value comes with its `expiration` header. Miniflare sends none. */
  expirationHeader: boolean;
  contentLength: boolean;
  missingKey: 'envelope' | 'bare';
  unsuccessfulKeysIn: 'success' | 'error';
  emptyResult: 'null' | 'object';
  /** Whether a bulk call that fully succeeds says how many keys it took. */
  bulkCounts: boolean;
  /** What becomes of a bulk write or delete that crosses the free plan's daily quota. */
  quotaCrossing: 'refused' | 'partial';
  /** 1,200 calls in five minutes. */
  rateLimit: boolean;
  /** 200 calls in a second. */
  burstLimit: boolean;
  /** One single-key write a second to the same key. */
  sameKeyLimit: boolean;
  listLagMs: number;
  readLagMs: number;
  /** How long a namespace answers "not found" after its creation. */
  newNamespaceLagMs: number;
  /** What becomes of a request to delete a namespace that a Worker binds. */
  boundNamespaceDelete: 'refused' | 'deleted';
  /** The status with which GraphQL says that a token may not read an account's analytics. */
  analyticsRefusalStatus: 200 | 403;
  /** How analytics spell a namespace's ID in their rows. */
  analyticsIds: 'plain' | 'hyphenated';
  accessTokenSeconds: number;
  /** Whether a refresh returns a new refresh token and ends the old one. */
  rotateRefreshTokens: boolean;
  cors: boolean;
};

export const DEFAULT_SWITCHES: Switches = {
  refusalStatus: 403,
  emptyWriteNeedsPermission: true,
  bulkGet: 'served',
  bulkGetText: 'drops-bom',
  bulkGetExpiration: false,
  bulkValueLimit: false,
  expirationHeader: true,
  contentLength: true,
  missingKey: 'envelope',
  unsuccessfulKeysIn: 'success',
  emptyResult: 'null',
  bulkCounts: true,
  quotaCrossing: 'refused',
  rateLimit: true,
  burstLimit: false,
  sameKeyLimit: false,
  listLagMs: 0,
  readLagMs: 0,
  newNamespaceLagMs: 0,
  boundNamespaceDelete: 'refused',
  analyticsRefusalStatus: 200,
  analyticsIds: 'plain',
  accessTokenSeconds: 3600,
  rotateRefreshTokens: true,
  cors: false,
};
