import type { Clock } from '../clock';
import { createIds } from '../ids';
import type { Switches } from '../switches';
import { createAccount, type Account } from './account';
import type { Credential, Right } from './credential';

type TokenOptions = Partial<Omit<Credential, 'id' | 'rights'>> & { token?: string };

const PREFIXES = { user: 'cfut_', account: 'cfat_', oauth: 'cfoat_' };

/** All that Cloudflare knows: one user, their accounts and their credentials. */
export function createWorld(clock: Clock, switches: Switches) {
  const newId = createIds();
  const accounts: Account[] = [];
  const credentials = new Map<string, Credential>();

  return {
    clock,
    switches,
    newId,
    accounts,
    credentials,
    /** Where the client's calls come from. A test moves it on or off the VPN. */
    device: { address: '198.51.100.23' },

    addAccount: (name: string) => {
      const account = createAccount(clock, newId, name);
      accounts.push(account);
      return account;
    },

    /** Returns the bearer token. */
    addToken: (rights: Iterable<[Account, Right]>, options: TokenOptions = {}) => {
      const { kind = 'user', token = PREFIXES[kind] + newId(48), ...traits } = options;
      credentials.set(token, {
        id: newId(),
        kind,
        status: 'active',
        expiresAt: null,
        accountList: 'listed',
        extras: [],
        rights: new Map(rights),
        ...traits,
      });
      return token;
    },
  };
}

export type World = ReturnType<typeof createWorld>;
