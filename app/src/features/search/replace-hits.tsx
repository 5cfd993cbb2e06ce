import type { KeyGroup } from '@cloud-kv/core';
import Replace from 'lucide-react-native/icons/replace';
import { useCanWrite } from '../../state/namespace-marks';
import { Button, formatQuantity, Inline, shortened, visibleText } from '../../ui';
import { useBulkActions } from '../bulk';
import type { Criteria } from './criteria';

/** Hits in further namespaces are reached by selecting them. */
const MAX_BUTTONS = 3;

type Props = { found: readonly KeyGroup[]; criteria: Criteria; online: boolean };

/** Leads from what a search of values has found to its replacement. A run is of one namespace. */
export function ReplaceHits({ found, ...props }: Props) {
  return (
    <Inline wrap>
      {found.slice(0, MAX_BUTTONS).map((group) => (
        <ReplaceIn key={group.namespace.id} group={group} isOnly={found.length === 1} {...props} />
      ))}
    </Inline>
  );
}

type GroupProps = Omit<Props, 'found'> & { group: KeyGroup; isOnly: boolean };

function ReplaceIn({ group: { namespace, keys }, isOnly, criteria, online }: GroupProps) {
  const { replaceIn } = useBulkActions(namespace);
  if (!useCanWrite(namespace)) return null;
  const where = `${formatQuantity(keys.length, 'value')} of ${shortened(visibleText(namespace.title), 24)}`;
  const searched = { find: criteria.text, ignoreCase: criteria.ignoreCase };
  return (
    <Button
      label={`Replace in ${isOnly ? 'values' : where}`}
      icon={Replace}
      compact
      grow
      disabled={!online}
      onPress={() => replaceIn({ kind: 'keys', entries: [...keys] }, searched)}
    />
  );
}
