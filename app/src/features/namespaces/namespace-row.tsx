import type { Namespace } from '@cloud-kv/core';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { Badge, Row, StoredText, visibleText } from '../../ui';

type Props = { namespace: Namespace; selected: boolean; action?: ReactNode; onPress: () => void };

export function NamespaceRow({ namespace, ...row }: Props) {
  const { title, jurisdiction, instant } = namespace;
  const traits = [jurisdiction?.toUpperCase(), instant && 'Instant'].flatMap((it) => it || []);
  return (
    <Row
      {...row}
      icon={Database}
      title={<StoredText text={title} />}
      label={[visibleText(title), ...traits].join(', ')}
      trailing={traits.map((trait) => (
        <Badge key={trait} label={trait} />
      ))}
    />
  );
}
