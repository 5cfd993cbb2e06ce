import type { Account } from './account';

/** `none` is an account that the credential lists but whose KV it may not touch. */
export type Right = 'write' | 'read' | 'none';

/** Tests change its fields to end or narrow a credential in mid-run. */
export type Credential = {
  id: string;
  kind: 'user' | 'account' | 'oauth';
  status: 'active' | 'disabled' | 'expired' | 'revoked';
  /** Milliseconds. */
  expiresAt: number | null;
  rights: Map<Account, Right>;
  accountList: 'listed' | 'empty' | 'refused';
};

export const statusAt = ({ status, expiresAt }: Credential, now: number) =>
  status === 'active' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
