import { scopeLabel, type NameScope } from '@cloud-kv/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useNamespace } from '../../state/session';
import { EmptyState, IconButton, Screen, Stack, visibleText } from '../../ui';
import { NamespacePicker } from '../namespaces';
import { ComparisonView } from './comparison-view';

const WHOLE_NAMESPACE: NameScope = { kind: 'prefix', prefix: '' };

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { scope = WHOLE_NAMESPACE } = route.params;
  const [sourceId, setSourceId] = useState<string | undefined>(route.params.namespaceId);
  const [targetId, setTargetId] = useState(route.params.targetId);
  const source = useNamespace(sourceId);
  const target = useNamespace(targetId);

  function swap() {
    setSourceId(targetId);
    setTargetId(sourceId);
  }

  const header = {
    title: 'Compare',
    subtitle: visibleText(scopeLabel(scope)),
    actions: <IconButton label="Swap source and target" icon={ArrowUpDown} onPress={swap} />,
  };
  const pickers = (
    <Stack>
      <NamespacePicker
        label="Source"
        value={source}
        excludeId={targetId}
        onChange={({ id }) => setSourceId(id)}
      />
      <NamespacePicker
        label="Target"
        value={target}
        excludeId={sourceId}
        onChange={({ id }) => setTargetId(id)}
      />
    </Stack>
  );

  if (source && target && source.id !== target.id) {
    return (
      <ComparisonView
        key={source.id + target.id}
        pair={{ source, target }}
        scope={scope}
        header={header}
        pickers={pickers}
      />
    );
  }
  return (
    <Screen {...header}>
      {pickers}
      <EmptyState
        icon={GitCompareArrows}
        title="Choose two namespaces"
        message="See which keys are missing, extra or different, across accounts too. Comparing changes nothing."
      />
    </Screen>
  );
}
