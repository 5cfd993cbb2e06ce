export { eraseCredentials, type Secrets } from './credential-store';
export type { Access, AccountOverview, IdentityOverview } from './overview';
export { createSession, type Session } from './session';
