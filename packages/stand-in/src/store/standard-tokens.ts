import type { Account } from './account';
import { EXTRAS, type Right } from './credential';
import type { World } from './world';

export const VPN_ADDRESS = '203.0.113.7';

/** One token of each kind that a user may paste. */
export function addStandardTokens({ addToken }: World, main: Account, second: Account) {
  const onMain = (right: Right) => new Map([[main, right]]);
  const onBoth = (right: Right) => onMain('write').set(second, right);
  return {
    readWrite: addToken(onMain('write')),
    readOnly: addToken(onMain('read')),
    editor: addToken(onMain('edit')),
    metadataOnly: addToken(onMain('metadata')),
    vpnOnly: addToken(onMain('write'), { addresses: [VPN_ADDRESS] }),
    secondAccount: addToken([[second, 'write']]),
    bothAccounts: addToken(onBoth('write')),
    mixed: addToken(onBoth('read')),
    noKvOnSecond: addToken(onBoth('none')),
    accountOwned: addToken(onMain('write'), { kind: 'account' }),
    accountOwnedUnlisted: addToken(onMain('write'), { kind: 'account', accountList: 'refused' }),
    noAccounts: addToken(onMain('write'), { accountList: 'empty' }),
    accountsRefused: addToken(onMain('write'), { accountList: 'refused' }),
    disabled: addToken(onMain('write'), { status: 'disabled' }),
    expired: addToken(onMain('write'), { status: 'expired' }),
    revoked: addToken(onMain('write'), { status: 'revoked' }),
    withExtras: addToken(onBoth('read'), { extras: EXTRAS }),
  };
}
