import { MANAGE_GRANTS_URL, MANAGE_TOKENS_URL, type IdentityOverview } from '@cloud-kv/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { push } from '../../navigation';
import { useIsDemo, useSession } from '../../state/session';
import { Badge, Button, Inline, Row, Section, Text } from '../../ui';
import { ACCESS_BADGES } from '../namespaces';
import { askToLeaveDemo, DashboardLink, signInAgain } from '../sign-in';
import { askToSignOut } from './ask-to-sign-out';

export function IdentitiesSection() {
  const { identities } = useSession();
  return (
    <Section title="Connected identities">
      {useIsDemo() ? (
        <Row
          title="Demo"
          subtitle="Made-up accounts that live inside the app. Leaving discards your changes."
          action={
            <Button
              label="Leave the demo"
              variant="plain"
              compact
              onPress={() => void askToLeaveDemo()}
            />
          }
        />
      ) : (
        <>
          {identities.map((identity) => (
            <IdentityRow key={identity.id} identity={identity} />
          ))}
          <Row title="Add sign-in" icon={Plus} tone="accent" onPress={() => push('AddSignIn')} />
        </>
      )}
    </Section>
  );
}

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

function IdentityRow({ identity }: Props) {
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

export function WithdrawalSection() {
  return (
    <Section
      title="Withdraw access"
      footer="You can withdraw this app's access at Cloudflare at any time, even without this device."
    >
      <DashboardLink title="Manage API tokens" url={MANAGE_TOKENS_URL} />
      <DashboardLink title="Manage authorized apps" url={MANAGE_GRANTS_URL} />
    </Section>
  );
}
