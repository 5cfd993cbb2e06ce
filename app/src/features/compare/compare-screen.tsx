import type { NameScope } from '@cloud-kv/core';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useNamespace } from '../../state/session';
import { EmptyState, Screen } from '../../ui';
import { NamespacePicker } from '../namespaces';
import { describeScope } from '../plan';
import { ComparisonView } from './comparison-view';

const WHOLE_NAMESPACE: NameScope = { kind: 'prefix', prefix: '' };

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { scope = WHOLE_NAMESPACE } = route.params;
  const [sourceId, setSourceId] = useState(route.params.namespaceId);
  const [targetId, setTargetId] = useState(route.params.targetId);
  const source = useNamespace(sourceId);
  const target = useNamespace(targetId);
  const header = { title: 'Compare', subtitle: describeScope(scope) };

  if (source && target && source.id !== target.id) {
    const swap = () => {
      setSourceId(target.id);
      setTargetId(source.id);
    };
    return (
      <ComparisonView
        key={source.id + target.id}
        pair={{ source, target }}
        scope={scope}
        header={header}
        onSwap={swap}
        onChange={() => setTargetId(undefined)}
      />
    );
  }
  return (
    <Screen {...header}>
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
      <EmptyState
        icon={GitCompareArrows}
        title="Choose two namespaces"
        message="See which keys are missing, extra or different, across accounts too. Comparing changes nothing."
      />
    </Screen>
  );
}
