import { currentSession, useSession } from '../../state/session';
import { Notice } from '../../ui';
import { useAttempt } from './use-attempt';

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
