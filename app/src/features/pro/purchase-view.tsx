import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import ListX from 'lucide-react-native/icons/list-x';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Replace from 'lucide-react-native/icons/replace';
import { config } from '../../platform/config';
import { useIsDemo } from '../../state/session';
import { Button, Inline, Notice, Row, Screen, Section, Spinner, Stack, Text } from '../../ui';
import { usePurchase } from './use-purchase';

const FAILED_ORDERS = {
  declined: 'The purchase was not completed, and no license was issued.',
  expired: 'That checkout has expired. Buy opens a new one.',
};

export function PurchaseView({ onRestore }: { onRestore: () => void }) {
  const { price, problem, isBusy, isWaiting, failedOrder, buy, resume } = usePurchase();
  const isDemo = useIsDemo();

  const footer = (
    <>
      {isWaiting ? (
        <Button label="Open checkout" variant="primary" onPress={() => void resume()} />
      ) : (
        <Button
          label="Buy"
          variant="primary"
          busy={isBusy}
          disabled={config.whyNoLicence !== null}
          onPress={() => void buy()}
        />
      )}
      <Button label="Restore with license code" variant="plain" onPress={onRestore} />
    </>
  );

  return (
    <Screen title="Pro Unlock" footer={footer}>
      <Stack gap="xs">
        <Text variant="title">Work on thousands of keys at once</Text>
        <Text color="muted">
          Every run shows what will change before it starts, and can be undone.
        </Text>
      </Stack>
      <Inline wrap>
        {price !== null && (
          <Text variant="display" tabular>
            {price}
          </Text>
        )}
        {price === null && !problem && <Spinner />}
        <Text color="muted">one-time, no subscription</Text>
      </Inline>
      {isDemo && config.licence && (
        <Notice tone="warning" title="This purchase is not part of the demo">
          Buy opens the real checkout. The license stays when you leave the demo.
        </Notice>
      )}
      {problem ? (
        <Notice tone="danger" title={problem}>
          {config.whyNoLicence}
        </Notice>
      ) : isWaiting ? (
        <Notice tone="accent" title="Waiting for your checkout">
          Pro unlocks as soon as the purchase is complete, even if you close the browser or this
          app.
        </Notice>
      ) : (
        failedOrder && <Notice tone="warning">{FAILED_ORDERS[failedOrder]}</Notice>
      )}
      <ProBenefits />
    </Screen>
  );
}

const BENEFITS = [
  {
    icon: FileDown,
    title: 'Export and import',
    subtitle: 'Backups for wrangler, CSV, JSON Lines and spreadsheets',
  },
  {
    icon: ListX,
    title: 'Change a whole prefix',
    subtitle: 'Delete it, rename it or set its expiration',
  },
  {
    icon: Replace,
    title: 'Replace in values',
    subtitle: 'Text or a JSON field, in every key that has it',
  },
  { icon: CopyPlus, title: 'Copy and sync', subtitle: 'Between namespaces, and across accounts' },
  {
    icon: MonitorSmartphone,
    title: 'All your devices',
    subtitle: 'One license code, and no account',
  },
];

function ProBenefits() {
  return (
    <Section
      title="What Pro adds"
      footer="Browsing, searching, comparing and editing single keys stay free."
    >
      {BENEFITS.map((benefit) => (
        <Row key={benefit.title} {...benefit} />
      ))}
    </Section>
  );
}
