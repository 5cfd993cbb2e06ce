import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { Platform } from 'react-native';
import { config } from '../../platform/config';
import { Row, Section, Sheet, Stack, Text } from '../../ui';
import { PRIVACY_POLICY } from './privacy-policy';

const hostOf = (url: string) => new URL(url).host;

const WHAT_IS_KEPT = Platform.select({
  web: 'The browser stores your license. It stores no credential, key or value, unless you ask it to remember them.',
  default:
    "Credentials, your license and the app lock setting stay in this device's secure storage. No key or value is saved, unless you export it or turn on remembering.",
});

const NO_OTHER_HOST = Platform.select({
  web: 'The app contacts no other host. In a browser it reaches Cloudflare through the local server that serves this page.',
  default: 'The app contacts no other host.',
});

export function PrivacySection() {
  const licenceServer = config.licence?.serverUrl;
  return (
    <Section title="About privacy" footer={NO_OTHER_HOST}>
      <Row
        icon={EyeOff}
        title="Nothing about you is collected"
        subtitle="No analytics, no telemetry and no app account."
      />
      <Row icon={HardDrive} title="Little is kept" subtitle={WHAT_IS_KEPT} />
      <PolicyRow />
      <Host
        name="api.cloudflare.com"
        receives="Gets your credential, with each read and each change you confirm."
      />
      <Host
        name="dash.cloudflare.com"
        receives="Grants, renews and withdraws a Cloudflare sign-in. Your password stays with it."
      />
      {licenceServer && (
        <Host
          name={hostOf(licenceServer)}
          receives="The license server. Keeps your order for Pro, which names nobody, and never gets a credential."
        />
      )}
    </Section>
  );
}

function PolicyRow() {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Row icon={FileText} title="Privacy policy" chevron onPress={() => setVisible(true)} />
      <Sheet title="Privacy policy" visible={visible} onClose={() => setVisible(false)}>
        {PRIVACY_POLICY.map(({ heading, paragraphs }) => (
          <Stack key={heading} gap="sm">
            <Text role="heading" aria-level={2} variant="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Stack>
        ))}
      </Sheet>
    </>
  );
}

function Host({ name, receives }: { name: string; receives: string }) {
  return (
    <Row
      icon={Globe}
      title={<Text variant="mono">{name}</Text>}
      label={`${name}, ${receives}`}
      subtitle={receives}
    />
  );
}
