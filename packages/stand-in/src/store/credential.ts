import type { Account } from './account';

/**
 * Each right includes those before it. `none` is an account that the credential lists but whose KV
 * it may not touch. `metadata` is the role Metadata Read-Only, which lists namespaces but not what
 * they hold. `edit` is the role Editor, which changes keys but not namespaces.
 */
const RIGHTS = ['none', 'metadata', 'read', 'edit', 'write'] as const;
export type Right = (typeof RIGHTS)[number];

export const covers = (held: Right, needed: Right) =>
  RIGHTS.indexOf(held) >= RIGHTS.indexOf(needed);

/** The permissions beyond KV: Workers Scripts Read, Pages Read and Account Analytics Read. */
export const EXTRAS = ['workers', 'pages', 'analytics'] as const;
export type Extra = (typeof EXTRAS)[number];

/** Tests change its fields to end or narrow a credential in mid-run. */
export type Credential = {
  id: string;
  kind: 'user' | 'account' | 'oauth';
  status: 'active' | 'disabled' | 'expired' | 'revoked';
  /** Milliseconds. */
  expiresAt: number | null;
  rights: Map<Account, Right>;
  /** They hold in each of its accounts. */
  extras: readonly Extra[];
  accountList: 'listed' | 'empty' | 'refused';
  /** The only IP addresses that it works from. The verify calls are exempt. */
  addresses?: string[];
};

export const mayUse = ({ rights, extras }: Credential, account: Account, extra: Extra) =>
  rights.has(account) && extras.includes(extra);

export const statusAt = ({ status, expiresAt }: Credential, now: number) =>
  status === 'active' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
