import { useSession } from '../../state/session';
import { Notice } from '../../ui';
import { signInAgain } from './sign-in-again';

export function SignedOutNotice({ identity }: { identity: Parameters<typeof signInAgain>[0] }) {
  return (
    <Notice
      tone="warning"
      action={{ label: 'Sign in again', onPress: () => signInAgain(identity) }}
    >
      {identity.kind === 'token'
        ? 'Cloudflare no longer accepts this token.'
        : 'This sign-in has expired, or was withdrawn at Cloudflare.'}
    </Notice>
  );
}

/** The notice for an account whose sign-in has lapsed, and `null` while it holds. */
export function useSignedOutNotice(accountId: string) {
  const { accounts, identities } = useSession();
  const account = accounts.find(({ id }) => id === accountId);
  const identity = identities.find(({ id }) => id === account?.credentialId);
  return account?.access === 'signed-out' && identity ? (
    <SignedOutNotice identity={identity} />
  ) : null;
}
