import type { Namespace } from '@cloud-kv/core';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { Badge, Inline, Row, StoredText, visibleText } from '../../ui';
import { jurisdictionName } from './jurisdiction-name';

type Props = { namespace: Namespace; selected: boolean; action?: ReactNode; onPress: () => void };

export function NamespaceRow({ namespace, ...row }: Props) {
  const { title, jurisdiction, instant } = namespace;
  const traits = [jurisdiction && jurisdictionName(jurisdiction), instant && 'Instant'].flatMap(
    (it) => it || [],
  );
  return (
    <Row
      {...row}
      icon={Database}
      title={<StoredText text={title} />}
      label={[visibleText(title), ...traits].join(', ')}
      subtitle={
        traits.length > 0 && (
          <Inline gap="xs" wrap>
            {traits.map((trait) => (
              <Badge key={trait} label={trait} />
            ))}
          </Inline>
        )
      }
    />
  );
}
