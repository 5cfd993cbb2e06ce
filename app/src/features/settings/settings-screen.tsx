import { Screen, Section } from '../../ui';
import { ListViewSection } from '../keys';
import { LicenceSection } from '../pro';
import { RememberingSection } from '../remembering';
import { AppLockRow } from '../status';
import { IdentitiesSection, WithdrawalSection } from './identities-section';
import { PrivacySection } from './privacy-section';

export function SettingsScreen() {
  return (
    <Screen title="Settings" body="rows">
      <IdentitiesSection />
      <WithdrawalSection />
      <LicenceSection />
      <ListViewSection />
      <RememberingSection />
      <Section title="Security">
        <AppLockRow />
      </Section>
      <PrivacySection />
    </Screen>
  );
}
