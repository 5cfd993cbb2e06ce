import { MANAGE_GRANTS_URL, toKvError, type IdentityOverview } from '@cloud-kv/core';
import { Linking } from 'react-native';
import { currentSession } from '../../state/session';
import { askToConfirm, showToast } from '../../ui';

const CONSEQUENCES = {
  token:
    'The token is deleted from this device. It stays valid at Cloudflare until you delete it there.',
  oauth: 'The sign-in is deleted from this device, and its access is withdrawn at Cloudflare.',
};

const WHAT_ELSE_ENDS =
  'In the accounts that only it reaches, Activity and staged changes are cleared, and any run stops.';

type Identity = Pick<IdentityOverview, 'id' | 'kind' | 'access'>;

export async function askToSignOut(identity: Identity): Promise<void> {
  const question = {
    title: 'Sign out?',
    message: `${CONSEQUENCES[identity.kind]} ${WHAT_ELSE_ENDS}`,
  };
  if (await askToConfirm({ ...question, confirmLabel: 'Sign out', destructive: true })) {
    await signOutAndReport(identity);
  }
}

// The last sign-out closes Settings, so whatever went wrong is said in a dialog, which outlives it.
async function signOutAndReport(identity: Identity): Promise<void> {
  try {
    const { revoked } = await currentSession().signOut(identity.id);
    if (revoked || identity.kind === 'token' || identity.access === 'signed-out') {
      return showToast('Signed out');
    }
  } catch (error) {
    const retry = await askToConfirm({
      title: 'The sign-in is still stored',
      message: toKvError(error).message,
      confirmLabel: 'Try again',
    });
    return retry ? signOutAndReport(identity) : undefined;
  }

  const openDashboard = await askToConfirm({
    title: 'Signed out on this device',
    message:
      'Cloudflare did not confirm that access was withdrawn. You can withdraw it in the dashboard.',
    confirmLabel: 'Open dashboard',
    cancelLabel: 'Close',
  });
  if (openDashboard) await Linking.openURL(MANAGE_GRANTS_URL);
}
