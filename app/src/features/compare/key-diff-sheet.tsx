import type { Namespace, NamespacePair } from '@cloud-kv/core';
import { useOpenKey, type OpenKey } from '../../state/open-key';
import { Inline, Sheet, Stack, Text, visibleText } from '../../ui';
import { UnloadedValue } from '../values';
import { KeyDiff } from './key-diff';

type Props = { pair: NamespacePair; name: string; onClose: () => void };

/** One key, read afresh on both sides and drawn as the change that a sync would make. */
export function KeyDiffSheet({ pair, name, onClose }: Props) {
  const source = useOpenKey(pair.source, name);
  const target = useOpenKey(pair.target, name);
  const unloaded = [source, target].find(({ shown }) => !shown || shown.kind === 'large');

  return (
    <Sheet visible title={name} storedTitle onClose={onClose}>
      <Stack gap="xs">
        <Side glyph="−" tone="danger" side="Target" namespace={pair.target} openKey={target} />
        <Side glyph="+" tone="success" side="Source" namespace={pair.source} openKey={source} />
      </Stack>
      {unloaded ? (
        <UnloadedValue openKey={unloaded} />
      ) : (
        <KeyDiff before={loaded(target)} after={loaded(source)} />
      )}
    </Sheet>
  );
}

const loaded = ({ shown }: OpenKey) => (shown?.kind === 'found' ? shown : null);

type SideProps = {
  glyph: string;
  tone: 'danger' | 'success';
  side: string;
  namespace: Namespace;
  openKey: OpenKey;
};

function Side({ glyph, tone, side, namespace, openKey }: SideProps) {
  const absence = openKey.shown?.kind === 'missing' ? ' (no such key)' : '';
  return (
    <Inline>
      <Text variant="mono" color={tone}>
        {glyph}
      </Text>
      <Stack grow>
        <Text
          variant="caption"
          color="muted"
        >{`${side}: ${visibleText(namespace.title)} in ${namespace.account.name}${absence}`}</Text>
      </Stack>
    </Inline>
  );
}
