import type { Namespace, Plan } from '@cloud-kv/core';
import { Badge, Fact, Inline, shortened, Stack, StoredText, Text } from '../../ui';

/** Where a plan acts. Two accounts may each have a namespace of one title, so both are named. */
export function PlanPlace({ plan: { account, namespace, source } }: { plan: Plan }) {
  if (source && namespace) {
    return (
      <Stack gap="sm">
        <Fact label="From">
          <Title namespace={source} withAccount />
        </Fact>
        <Fact label="To">
          <Title namespace={namespace} withAccount />
        </Fact>
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      <Fact label="Account">{account.name}</Fact>
      {namespace && (
        <Fact label="Namespace">
          <Title namespace={namespace} />
        </Fact>
      )}
    </Stack>
  );
}

function Title({ namespace, withAccount }: { namespace: Namespace; withAccount?: boolean }) {
  return (
    <>
      <Inline>
        <StoredText text={shortened(namespace.title, 48)} wrap />
        {namespace.jurisdiction && <Badge label={namespace.jurisdiction.toUpperCase()} />}
      </Inline>
      {withAccount && (
        <Text variant="caption" color="muted">
          {namespace.account.name}
        </Text>
      )}
    </>
  );
}
