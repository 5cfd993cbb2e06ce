export {
  createCredentialStore,
  credentialSchema,
  eraseCredentials,
  type Secrets,
} from './credential-store';
export type { GoneAccounts } from './departures';
export type { Need, Shortcut } from './identity';
export type { AccountOverview, IdentityOverview, Obstacle } from './overview';
export type { Access } from './routes';
export { createSession, type Session } from './session';
