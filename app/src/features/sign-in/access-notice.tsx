import type { Account, Need, Obstacle } from '@cloud-kv/core';
import { push } from '../../navigation';
import { currentSession, useAccount, useIsDemo, useSession } from '../../state/session';
import { Notice } from '../../ui';
import { signInAgain } from './sign-in-flow';
import { useAttempt } from './use-attempt';

type Identity = Parameters<typeof signInAgain>[0];

/** With `mustReach`, the sign-in that a notice offers returns to the work in that account. */
type Work = { mustReach?: Account };

export function SignedOutNotice({ identity, mustReach }: Work & { identity: Identity }) {
  return (
    <Notice
      tone="warning"
      action={{ label: 'Sign in again', onPress: () => signInAgain(identity, mustReach) }}
    >
      {identity.kind === 'token'
        ? 'Cloudflare no longer accepts this token.'
        : 'This sign-in has expired, or was withdrawn at Cloudflare.'}
    </Notice>
  );
}

/** Says what stands in the way, and offers each way past it. */
export function ObstacleNotice({ obstacle, mustReach }: Work & { obstacle: Obstacle }) {
  const { identities, refreshing } = useSession();
  const isDemo = useIsDemo();
  const identity = identities.find(({ id }) => id === obstacle.credentialId);
  if (obstacle.kind === 'signed-out' && identity) {
    return <SignedOutNotice identity={identity} mustReach={mustReach} />;
  }

  const checkAgain = {
    label: 'Check again',
    busy: refreshing,
    onPress: () => void currentSession().refresh(),
  };
  const addAnother = {
    label: 'Use another sign-in',
    onPress: () => push('AddSignIn', { mustReach }),
  };
  return (
    <Notice tone="warning" action={isDemo ? checkAgain : [checkAgain, addAnother]}>
      {obstacle.message}
    </Notice>
  );
}

/**
 * Why an account cannot serve a need, with the way on, or `null` while it can.
 * A sign-in that starts here opens on top of the screen, and returns to it with its draft.
 */
export function useAccessNotice({ id, name }: Account, need: Need) {
  const obstacles = useAccount(id)?.obstacles;
  const mustReach = { id, name };
  if (obstacles) {
    const obstacle = obstacles[need];
    return obstacle && <ObstacleNotice obstacle={obstacle} mustReach={mustReach} />;
  }
  return (
    <Notice
      tone="warning"
      action={{ label: 'Sign in again', onPress: () => push('AddSignIn', { mustReach }) }}
    >
      {`None of your sign-ins reaches ${name} any more.`}
    </Notice>
  );
}

export function DamagedStorageNotice() {
  const { storageDamaged } = useSession();
  const { failure, attempt } = useAttempt();
  if (!storageDamaged) return null;

  return (
    <Notice
      tone="warning"
      title="A saved sign-in could not be read"
      action={{ label: 'Remove it', onPress: () => attempt(currentSession().discardDamaged) }}
    >
      {failure ??
        'Restart the app to try again, or remove it and sign in afresh. Nothing at Cloudflare is affected.'}
    </Notice>
  );
}
