import type { Namespace, Plan } from '@cloud-kv/core';
import { Badge, Inline, shortened, space, Stack, StoredText, Text } from '../../ui';
import { EnvironmentBadge } from '../labels';

/** Where a plan acts. Two accounts may each have a namespace of one title, so both are named. */
export function PlanPlace({ plan: { account, namespace, source } }: { plan: Plan }) {
  if (!namespace) return <Muted>{`In ${account.name}`}</Muted>;
  if (!source) return <Place namespace={namespace} />;
  return (
    <Stack gap="xs">
      <Place side="From" namespace={source} />
      <Place side="To" namespace={namespace} />
    </Stack>
  );
}

function Place({ side, namespace }: { side?: string; namespace: Namespace }) {
  return (
    <Inline wrap gap="none" style={{ columnGap: space.sm }}>
      {side && <Muted minWidth={32}>{side}</Muted>}
      <EnvironmentBadge namespace={namespace} />
      <StoredText text={shortened(namespace.title, 48)} wrap style={{ fontWeight: '700' }} />
      {namespace.jurisdiction && <Badge label={namespace.jurisdiction.toUpperCase()} />}
      <Muted>{namespace.account.name}</Muted>
    </Inline>
  );
}

function Muted({ children, minWidth }: { children: string; minWidth?: number }) {
  return (
    <Text variant="caption" color="muted" style={{ minWidth }}>
      {children}
    </Text>
  );
}
