import { isKind, KvError, tokenFormUrl, toKvError } from '@cloud-kv/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../navigation';
import { currentSession } from '../../state/session';
import { Button, FormField, Notice, Screen, Section, SwitchRow } from '../../ui';
import { DashboardLink } from './dashboard-link';
import { leaveSignIn } from './leave-sign-in';

type Values = { token: string; accountId: string; readOnly: boolean };

const PROBE_DISCLOSURE =
  'Cloudflare does not say what a token may do. To find out, the app sends each account one bulk write of no keys. It changes nothing, but may show in an audit log. Connecting read-only skips it.';

export function TokenEntryScreen({ route }: ScreenProps<'TokenEntry'>) {
  const replaces = route.params?.replaces;
  const { control, handleSubmit, setError, formState } = useForm<Values>({
    defaultValues: { token: '', accountId: '', readOnly: false },
  });
  const { field: readOnly } = useController({ control, name: 'readOnly' });
  const [accountHint, setAccountHint] = useState<string | null>(null);

  const connect = handleSubmit(async (values) => {
    const session = currentSession();
    const isFirst = session.state.identities.length === 0;
    try {
      const result = await session.signInWithToken({ ...values, replaces });
      // The first sign-in swaps the whole stack by itself.
      if (result.kind === 'signed-in') return isFirst ? undefined : leaveSignIn(replaces);
      if (result.rejected) setError('token', { message: new KvError('token-rejected').message });
      else if (accountHint) setError('accountId', { message: 'Enter the account ID' });
      setAccountHint(
        result.rejected
          ? 'Needed only if the token belongs to an account, not to a user.'
          : 'Cloudflare lists no account for this token. If the token is right, the app needs its account.',
      );
    } catch (error) {
      setError(fieldAtFault(error), { message: toKvError(error).message });
    }
  });

  return (
    <Screen
      title={replaces ? 'Replace token' : 'Connect with a token'}
      footer={
        <Button
          label="Connect"
          variant="primary"
          busy={formState.isSubmitting}
          onPress={() => void connect()}
        />
      }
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
      {accountHint && (
        <FormField
          control={control}
          name="accountId"
          label="Account ID"
          hint={`${accountHint} Paste the ID, or the address of the account's dashboard.`}
          verbatim
          autoFocus={!formState.errors.token}
          enterKeyHint="go"
          onSubmitEditing={() => void connect()}
        />
      )}
      {formState.errors.root && <Notice tone="danger">{formState.errors.root.message}</Notice>}
      <SwitchRow
        label="Connect read-only"
        description="Hides every control that writes, whatever the token allows"
        value={readOnly.value}
        onChange={readOnly.onChange}
      />
      {!readOnly.value && <Notice>{PROBE_DISCLOSURE}</Notice>}
      <Section title="No token yet?">
        <DashboardLink
          title="Create a token at Cloudflare"
          subtitle={`The form comes filled in: Workers KV Storage ${readOnly.value ? 'Read' : 'Edit'} and Account Settings Read`}
          url={tokenFormUrl({ write: !readOnly.value })}
        />
      </Section>
    </Screen>
  );
}

function fieldAtFault(error: unknown) {
  if (isKind(error, 'bad-account')) return 'accountId';
  return isKind(error, 'token-rejected', 'invalid') ? 'token' : 'root';
}
