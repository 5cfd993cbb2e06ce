import type { ScreenProps } from '../../navigation';
import { Screen, Text } from '../../ui';
import { leaveSignIn } from './leave-sign-in';
import { SignInOptions } from './sign-in-options';

export function AddSignInScreen({ route }: ScreenProps<'AddSignIn'>) {
  const replaces = route.params?.replaces;
  return (
    <Screen title={replaces ? 'Sign in again' : 'Add sign-in'}>
      <Text color="muted">
        {replaces
          ? 'Cloudflare no longer accepts the old sign-in. The new one takes its place.'
          : 'Its accounts join the ones you have. An account that two sign-ins reach appears once, with the stronger access.'}
      </Text>
      <SignInOptions replaces={replaces} onSignedIn={() => leaveSignIn(replaces)} />
    </Screen>
  );
}
