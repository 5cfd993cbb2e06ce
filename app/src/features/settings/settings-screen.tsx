import { Screen, Section } from '../../ui';
import { LicenceSection } from '../pro';
import { RememberingSection } from '../remembering';
import { AppLockRow } from '../status';
import { IdentitiesSection } from './identities-section';
import { PrivacySection } from './privacy-section';
import { WithdrawalSection } from './withdrawal-section';

export function SettingsScreen() {
  return (
    <Screen title="Settings" body="rows">
      <IdentitiesSection />
      <WithdrawalSection />
      <LicenceSection />
      <RememberingSection />
      <Section title="Security">
        <AppLockRow />
      </Section>
      <PrivacySection />
    </Screen>
  );
}
