import type { Namespace, NamespacePair } from '@cloud-kv/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Icon, Inline, Row, shortened, Stack, StoredText, Text, visibleText } from '../../ui';

const inWords = ({ title, account }: Namespace) => `${visibleText(title)} in ${account.name}`;

/** Which side is which. It names the accounts too, since two namespaces may share a title. */
export function PairRow({ pair, onPress }: { pair: NamespacePair; onPress: () => void }) {
  return (
    <Row
      label={`Source: ${inWords(pair.source)}. Target: ${inWords(pair.target)}`}
      onPress={onPress}
      chevron
      title={
        <Inline gap="md">
          <Side name="Source" namespace={pair.source} />
          <Icon icon={ArrowRight} size={16} />
          <Side name="Target" namespace={pair.target} />
        </Inline>
      }
    />
  );
}

function Side({ name, namespace }: { name: string; namespace: Namespace }) {
  return (
    <Stack gap="none" grow style={{ alignSelf: 'stretch' }}>
      <Text variant="label" color="muted">
        {name}
      </Text>
      <StoredText text={shortened(namespace.title, 48)} wrap />
      <Text variant="caption" color="muted">
        {namespace.account.name}
      </Text>
    </Stack>
  );
}
