import { isFile, type Sides } from '@cloud-kv/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Icon, Inline, Row, shortened, Stack, StoredText, Text, visibleText } from '../../ui';
import { EnvironmentBadge } from '../labels';

export const sideInWords = (side: Sides['source']) =>
  isFile(side)
    ? `the file ${visibleText(side.name)}`
    : `${visibleText(side.title)} in ${side.account.name}`;

/** Which side is which. It names the accounts too, since two namespaces may share a title. */
export function PairRow({ pair, onPress }: { pair: Sides; onPress: () => void }) {
  return (
    <Row
      label={`Source: ${sideInWords(pair.source)}. Target: ${sideInWords(pair.target)}`}
      onPress={onPress}
      chevron
      title={
        <Inline gap="md">
          <Side name="Source" side={pair.source} />
          <Icon icon={ArrowRight} size={16} />
          <Side name="Target" side={pair.target} />
        </Inline>
      }
    />
  );
}

function Side({ name, side }: { name: string; side: Sides['source'] }) {
  return (
    <Stack gap="none" grow style={{ alignSelf: 'stretch' }}>
      <Inline wrap style={{ rowGap: 0 }}>
        <Text variant="label" color="muted">
          {name}
        </Text>
        {!isFile(side) && <EnvironmentBadge namespace={side} />}
      </Inline>
      <StoredText text={shortened(isFile(side) ? side.name : side.title, 48)} wrap />
      <Text variant="caption" color="muted">
        {isFile(side) ? 'A file' : side.account.name}
      </Text>
    </Stack>
  );
}
