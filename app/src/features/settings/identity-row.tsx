import type { IdentityOverview } from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { Badge, Button, Inline, Row, Text } from '../../ui';
import { ACCESS_BADGES } from '../namespaces';
import { signInAgain } from '../sign-in';
import { askToSignOut } from './ask-to-sign-out';

const KINDS = {
  token: { name: 'API token', icon: KeyRound },
  oauth: { name: 'Cloudflare sign-in', icon: UserRound },
};

const NAMES_SHOWN = 3;

function describeAccounts(names: readonly string[]): string {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

type Props = {
  identity: Omit<IdentityOverview, 'accountNames'> & { accountNames: readonly string[] };
};

export function IdentityRow({ identity }: Props) {
  const { kind, access, accountNames, problem } = identity;
  const { name, icon } = KINDS[kind];
  const accounts = describeAccounts(accountNames) || 'No accounts loaded';
  const isSignedOut = access === 'signed-out';
  // Without an account, nothing is known yet of what it may do.
  const badge = (isSignedOut || accountNames.length > 0) && ACCESS_BADGES[access];

  return (
    <>
      <Row
        icon={icon}
        label={[name, accounts, badge && badge.label].filter(Boolean).join(', ')}
        title={
          <Inline wrap style={{ rowGap: 0 }}>
            <Text>{name}</Text>
            {badge && <Badge {...badge} />}
          </Inline>
        }
        subtitle={problem && !isSignedOut ? `${accounts}. ${problem}` : accounts}
        action={
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out: ${name}, ${accounts}`}
            variant="plain"
            compact
            onPress={() => void askToSignOut(identity)}
          />
        }
      />
      {isSignedOut && (
        <Row title="Sign in again" tone="accent" chevron onPress={() => signInAgain(identity)} />
      )}
    </>
  );
}
