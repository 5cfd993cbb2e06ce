import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { push } from '../../navigation';
import { copyText } from '../../platform/clipboard';
import { useLicence } from '../../state/licence';
import { Button, Notice, Row, Section, showToast, Stack, Text } from '../../ui';

/** The licence's part of Settings. */
export function LicenceSection() {
  const { licence, pendingOrder } = useLicence();
  if (licence) return <LicenceCode code={licence.code} />;
  return (
    <Section title="License">
      <Row
        icon={Layers}
        title="Unlock Pro"
        subtitle={
          pendingOrder
            ? 'A checkout is waiting for you'
            : 'Buy once, or restore with a license code'
        }
        chevron
        onPress={() => push('ProUnlock')}
      />
    </Section>
  );
}

function LicenceCode({ code }: { code: string }) {
  const [copyRefused, setCopyRefused] = useState(false);

  async function copy() {
    const copied = await copyText(code, { forOtherDevices: true });
    setCopyRefused(!copied);
    if (copied) showToast('License code copied');
  }

  return (
    <Section
      title="License"
      footer="Enter this code on your other devices to unlock Pro there. Keep a copy: no account holds it for you."
    >
      <Row
        label={`License code ${code}`}
        title={
          <Text variant="mono" selectable>
            {code}
          </Text>
        }
        subtitle="Pro license code"
        action={
          <Button
            label="Copy"
            accessibilityLabel="Copy license code"
            icon={Copy}
            variant="plain"
            compact
            onPress={() => void copy()}
          />
        }
      />
      {copyRefused && (
        <Stack padded>
          <Notice tone="danger">
            The clipboard refused. Select the code and copy it yourself.
          </Notice>
        </Stack>
      )}
    </Section>
  );
}
