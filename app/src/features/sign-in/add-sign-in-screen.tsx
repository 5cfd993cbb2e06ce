import type { ScreenProps, SignInPurpose } from '../../navigation';
import { Screen, Text } from '../../ui';
import { leaveSignIn } from './sign-in-flow';
import { SignInOptions } from './sign-in-options';

function explain({ replaces, mustReach }: SignInPurpose): string {
  if (replaces) return 'Cloudflare no longer accepts the old sign-in. The new one takes its place.';
  return mustReach
    ? `Choose one that reaches ${mustReach.name}. You then return to where you were, with anything that you typed.`
    : 'Its accounts join the ones you have. An account that two sign-ins reach appears once, with the stronger access.';
}

export function AddSignInScreen({ route }: ScreenProps<'AddSignIn'>) {
  const purpose = route.params ?? {};
  return (
    <Screen title={purpose.replaces ? 'Sign in again' : 'Add sign-in'}>
      <Text color="muted">{explain(purpose)}</Text>
      <SignInOptions purpose={purpose} onSignedIn={() => leaveSignIn(purpose, route.key)} />
    </Screen>
  );
}
