import { useSession } from '../../state/session';
import { Stack } from '../../ui';
import { DamagedStorageNotice, SignedOutNotice } from '../sign-in';
import { ProblemNotice } from './account-status';

/** Trouble with a sign-in that has no account in the list to show it under. */
export function IdentityNotices() {
  const { identities, accounts, storageDamaged } = useSession();
  const signedOut = identities.filter(
    ({ id, access }) =>
      access === 'signed-out' && !accounts.some(({ credentialId }) => credentialId === id),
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
