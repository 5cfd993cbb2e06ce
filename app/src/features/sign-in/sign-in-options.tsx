import { oauthScopes } from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { push, type SignInPurpose } from '../../navigation';
import { config } from '../../platform/config';
import { askForConsent } from '../../platform/oauth';
import { currentSession, useSession } from '../../state/session';
import { Button, Notice, Stack, SwitchRow } from '../../ui';
import { ExtraSwitches } from './extra-switches';
import { useAttempt } from './use-attempt';

type Props = { purpose?: SignInPurpose; onSignedIn?: () => void };

/** The two ways in. The one that this copy of the app can complete is the primary button. */
export function SignInOptions({ purpose, onSignedIn }: Props) {
  const { oauth, whyNoOauth } = config;
  const replaced = useSession().identities.find(({ id }) => id === purpose?.replaces);
  const [write, setWrite] = useState(!replaced?.readOnly);
  const [extras, setExtras] = useState(purpose?.wants ?? replaced?.extras ?? []);
  const [explained, setExplained] = useState(false);
  const consent = useAttempt();
  const exchange = useAttempt();
  const failure = consent.failure ?? exchange.failure;
  const enterToken = () => push('TokenEntry', { ...purpose, readOnly: !write, extras });

  function authorise() {
    if (!oauth) return setExplained(true);
    consent.attempt(async () => {
      // Taken now, so that a late answer can never land in a demo that was opened meanwhile.
      const session = currentSession();
      const code = await askForConsent(oauth, oauthScopes(write, extras));
      if (!code) return;
      exchange.attempt((signal) =>
        session.signInWithCode({ ...code, ...purpose, signal }).then(onSignedIn),
      );
    });
  }

  return (
    <Stack gap="sm">
      <SwitchRow
        label="Request write access"
        description={
          write ? 'You still review every change first' : 'Browse everything, change nothing'
        }
        value={write}
        onChange={setWrite}
      />
      <ExtraSwitches value={extras} onChange={setExtras} />
      {failure && <Notice tone="danger">{failure}</Notice>}
      {explained && (
        <Notice tone="warning" action={{ label: 'Use a token instead', onPress: enterToken }}>
          {whyNoOauth}
        </Notice>
      )}
      <Button
        label="Sign in with provider"
        icon={LogIn}
        variant={oauth ? 'primary' : 'secondary'}
        busy={exchange.busy}
        onPress={authorise}
      />
      {exchange.busy ? (
        <Button label="Cancel" onPress={exchange.cancel} />
      ) : (
        <Button
          label="Paste API token"
          icon={KeyRound}
          variant={oauth ? 'secondary' : 'primary'}
          onPress={enterToken}
        />
      )}
    </Stack>
  );
}
