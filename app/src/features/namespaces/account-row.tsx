import type { Access, AccountOverview } from '@cloud-kv/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { openBesideTree } from '../../navigation';
import { useConnectionStatus } from '../../state/session';
import {
  Button,
  formatQuantity,
  hairline,
  Icon,
  makeStyles,
  space,
  Text,
  Touchable,
  type Tone,
} from '../../ui';
import { toggleAccount } from './sidebar-view';

export const ACCESS_BADGES: Record<Access, { label: string; tone: Tone }> = {
  write: { label: 'Read/Write', tone: 'success' },
  read: { label: 'Read-only', tone: 'neutral' },
  none: { label: 'No KV access', tone: 'warning' },
  'signed-out': { label: 'Signed out', tone: 'danger' },
};

type Props = {
  account: AccountOverview;
  expanded: boolean;
  /** The footer does not speak for this account. */
  showAccess: boolean;
};

export function AccountRow({ account, expanded, showAccess }: Props) {
  const { id, name, access, obstacles, namespaces } = account;
  const styles = useStyles();
  const { online } = useConnectionStatus();
  const facts = [
    namespaces && access !== 'none' && formatQuantity(namespaces.length, 'namespace'),
    namespaces && showAccess && ACCESS_BADGES[access].label,
  ].flatMap((fact) => fact || []);

  return (
    <View style={styles.row}>
      <Touchable
        label={[name, ...facts].join(', ')}
        aria-expanded={expanded}
        onPress={() => toggleAccount(id)}
        style={styles.toggle}
      >
        <Icon icon={expanded ? ChevronDown : ChevronRight} size={18} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {facts.length > 0 && (
            <Text variant="caption" color="muted" tabular>
              {facts.join(' · ')}
            </Text>
          )}
        </View>
      </Touchable>
      {!obstacles.manage && (
        <Button
          label="+ Namespace"
          accessibilityLabel={`+ Namespace in ${name}`}
          variant="plain"
          compact
          disabled={!online}
          onPress={() => openBesideTree('NamespaceForm', { account: { id, name } })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.raised,
    borderBottomWidth: hairline,
    borderColor: theme.border,
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
