import Plus from 'lucide-react-native/icons/plus';
import { push } from '../../navigation';
import { useIsDemo, useSession } from '../../state/session';
import { Button, Row, Section } from '../../ui';
import { askToLeaveDemo } from '../sign-in';
import { IdentityRow } from './identity-row';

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
