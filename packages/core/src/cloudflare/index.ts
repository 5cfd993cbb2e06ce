export { withOptions, type Api } from './api';
export { createConnection, type Connection, type ConnectionStatus } from './connection';
export * from './dashboard-links';
export type { Fetch } from './http';
export { isKind, KvError, toKvError, type KvErrorKind } from './kv-error';
export * from './namespace';
export { oauthScopes, type AuthorisationCode } from './oauth';
export { keyPages } from './reads';
export type { ListingOverlay } from './recent-writes';
