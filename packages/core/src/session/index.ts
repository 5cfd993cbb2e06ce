export type { NeedsAccountId, TokenSignIn } from './check-token';
export type { Secrets } from './credential-store';
export type { Access, AccountOverview, IdentityOverview } from './overview';
export { createSession, type Session, type SessionState } from './session';
