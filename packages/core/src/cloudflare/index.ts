export { withOptions, type Api } from './api';
export { createConnection } from './connection';
export { MANAGE_GRANTS_URL, MANAGE_TOKENS_URL, tokenFormUrl } from './dashboard-links';
export type { Binding } from './deployments';
export { EXTRAS, type Extra } from './extras';
export { linkPath, readLink, wranglerCommand } from './links';
export { oauthScopes, type AuthorisationCode } from './oauth';
export { fitsInPath } from './paths';
