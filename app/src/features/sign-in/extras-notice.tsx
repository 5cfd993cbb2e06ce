import { tokenFormUrl, type Account, type Extra } from '@cloud-kv/core';
import { Linking } from 'react-native';
import { push } from '../../navigation';
import { Notice } from '../../ui';
import { useAccessNotice } from './access-notice';
import { namesOfExtras } from './extra-switches';

type Props = {
  account: Account;
  title: string;
  missing: Extra[];
  onCheckAgain: () => void;
};

/** Says which permissions beyond KV to grant, and offers each way to. The work below stays open. */
export function ExtrasNotice({ account, title, missing, onCheckAgain }: Props) {
  const mustReach = { id: account.id, name: account.name };
  // A dead sign-in is refused as one that lacks a permission is, and granting would not mend it.
  const obstacle = useAccessNotice(account, 'read');
  const actions = [
    {
      label: 'Create a token',
      // Sign-ins add up, so this one need not write.
      onPress: () => void Linking.openURL(tokenFormUrl({ write: false, extras: missing })),
    },
    { label: 'Add sign-in', onPress: () => push('AddSignIn', { mustReach, wants: missing }) },
    { label: 'Check again', onPress: onCheckAgain },
  ];

  return (
    obstacle || (
      <Notice title={title} action={actions}>
        {`Grant ${namesOfExtras(missing).join(' and ')} to your token, or to a second sign-in.`}
        {missing.includes('workers') && ' Workers Scripts Read also reveals source code.'}
      </Notice>
    )
  );
}
