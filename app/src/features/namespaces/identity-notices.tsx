import { useSession } from '../../state/session';
import { Stack } from '../../ui';
import { DamagedStorageNotice, SignedOutNotice } from '../sign-in';
import { ProblemNotice } from './account-status';
import { obstacleUnder } from './directory-rows';

/** Trouble with a sign-in that no account in the list shows. */
export function IdentityNotices() {
  const { identities, accounts, storageDamaged } = useSession();
  const signedOut = identities.filter(
    ({ id, access }) =>
      access === 'signed-out' &&
      !accounts.some(
        (account) => !account.onlyRemembered && obstacleUnder(account)?.credentialId === id,
      ),
  );
  const problems = new Set(
    identities.flatMap(({ access, problem }) => (access !== 'signed-out' && problem) || []),
  );
  if (!storageDamaged && signedOut.length === 0 && problems.size === 0) return null;

  return (
    <Stack padded gap="sm">
      <DamagedStorageNotice />
      {signedOut.map((identity) => (
        <SignedOutNotice key={identity.id} identity={identity} />
      ))}
      {[...problems].map((problem) => (
        <ProblemNotice key={problem} problem={problem} />
      ))}
    </Stack>
  );
}
