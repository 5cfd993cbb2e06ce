import { isKind, tokenFormUrl, toKvError } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import { Platform } from 'react-native';
import type { ScreenProps } from '../../navigation';
import { isTokenKept, keepNewestToken } from '../../state/remembered-sign-ins';
import { currentSession } from '../../state/session';
import { Button, FormField, Notice, Screen, Section, SwitchRow } from '../../ui';
import { DashboardLink } from './dashboard-link';
import { ExtraSwitches, namesOfExtras } from './extra-switches';
import { leaveSignIn } from './sign-in-flow';
import { useCancellation } from './use-attempt';

type Values = { token: string; accountId: string; readOnly: boolean };

const PROBE_DISCLOSURE =
  'Cloudflare does not say what a token may do. To find out, the app sends each account one bulk write of no keys. It changes nothing, but may show in an audit log. Connecting read-only skips it.';

const NOT_RECOGNISED = 'Cloudflare does not recognize this token. Check that you copied all of it.';

/** How the form asks for the account ID. A token that may just be mistyped gets only an offer. */
type AccountQuestion = 'none' | 'offered' | 'asked';

export function TokenEntryScreen({ route }: ScreenProps<'TokenEntry'>) {
  const { readOnly: startsReadOnly, extras: startsWith = [], ...purpose } = route.params;
  const { control, handleSubmit, setError } = useForm<Values>({
    defaultValues: { token: '', accountId: '', readOnly: startsReadOnly },
  });
  const { field: readOnly } = useController({ control, name: 'readOnly' });
  const [question, setQuestion] = useState<AccountQuestion>('none');
  const [extras, setExtras] = useState(startsWith);
  const { nextSignal } = useCancellation();
  const [remember, setRemember] = useState(false);
  const { replaces } = purpose;
  useEffect(() => void (replaces && isTokenKept(replaces).then(setRemember)), [replaces]);
  const filledIn = [
    `Workers KV Storage ${readOnly.value ? 'Read' : 'Edit'}`,
    ...namesOfExtras(extras),
  ];

  const connect = handleSubmit(async (values) => {
    const session = currentSession();
    const isFirst = session.state.identities.length === 0;
    const signal = nextSignal();
    try {
      const result = await session.signInWithToken({ ...values, ...purpose, signal });
      if (result.kind === 'signed-in' && remember) void keepNewestToken();
      // The first sign-in swaps the whole stack by itself.
      if (result.kind === 'signed-in') return isFirst ? undefined : leaveSignIn(purpose, route.key);
      if (question === 'asked') return setError('accountId', { message: 'Enter the account ID' });
      if (!result.recognised) setError('token', { message: NOT_RECOGNISED });
      setQuestion(result.recognised ? 'asked' : 'offered');
    } catch (error) {
      if (!signal.aborted) setError(fieldAtFault(error), { message: toKvError(error).message });
    }
  });

  return (
    <Screen
      title={purpose.replaces ? 'Replace token' : 'Connect with a token'}
      subtitle={purpose.mustReach?.name}
      footer={<ConnectButton control={control} onPress={() => void connect()} />}
    >
      <FormField
        control={control}
        name="token"
        label="API token"
        hint="Sent only to Cloudflare's API."
        secure
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => void connect()}
      />
      {question === 'offered' && (
        <Notice action={{ label: 'Enter account ID', onPress: () => setQuestion('asked') }}>
          If an account owns the token, and not a user, Cloudflare may need that account to check
          it.
        </Notice>
      )}
      {question === 'asked' && (
        <FormField
          control={control}
          name="accountId"
          label="Account ID"
          hint="Cloudflare lists no account for this token. Paste the ID, or the address of the account's dashboard."
          verbatim
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={() => void connect()}
        />
      )}
      <Failure control={control} />
      <SwitchRow
        label="Connect read-only"
        description="Hides every control that writes, whatever the token allows"
        value={readOnly.value}
        onChange={readOnly.onChange}
      />
      {!readOnly.value && <Notice>{PROBE_DISCLOSURE}</Notice>}
      {Platform.OS === 'web' && (
        <SwitchRow
          label="Remember on this device"
          description="Keeps this token, your pins and your labels in this browser. Anyone who can use its profile is then signed in"
          value={remember}
          onChange={setRemember}
        />
      )}
      <Section title="No token yet?">
        <DashboardLink
          title="Create a token at Cloudflare"
          subtitle={`The form comes filled in: ${filledIn.join(', ')} and Account Settings Read`}
          url={tokenFormUrl({ write: !readOnly.value, extras })}
        />
        <ExtraSwitches value={extras} onChange={setExtras} />
      </Section>
    </Screen>
  );
}

// These follow the form's state by themselves, so that a tap does not draw the whole form again.

function ConnectButton({ control, onPress }: { control: Control<Values>; onPress: () => void }) {
  const { isSubmitting } = useFormState({ control });
  return <Button label="Connect" variant="primary" busy={isSubmitting} onPress={onPress} />;
}

function Failure({ control }: { control: Control<Values> }) {
  const { root } = useFormState({ control }).errors;
  return root && <Notice tone="danger">{root.message}</Notice>;
}

function fieldAtFault(error: unknown) {
  if (isKind(error, 'bad-account')) return 'accountId';
  return isKind(error, 'token-rejected', 'invalid', 'no-access') ? 'token' : 'root';
}
