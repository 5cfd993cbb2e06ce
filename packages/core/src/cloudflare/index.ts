export { withOptions, type Api } from './api';
export { createConnection } from './connection';
export { MANAGE_GRANTS_URL, MANAGE_TOKENS_URL, tokenFormUrl } from './dashboard-links';
export { isKind, KvError, toKvError } from './kv-error';
export { JURISDICTIONS, namespaceTitleProblem, type Account, type Namespace } from './namespace';
export { oauthScopes, type AuthorisationCode } from './oauth';
export { keyPages } from './reads';
export type { ListingOverlay } from './recent-writes';
