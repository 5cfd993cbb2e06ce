import { WHOLE_NAMESPACE } from '@cloud-kv/core';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useMayList } from '../../state/listings';
import { useNamespace } from '../../state/session';
import { EmptyState, Screen } from '../../ui';
import { AskToList } from '../instant';
import { NamespacePicker } from '../namespaces';
import { describeScope } from '../plan';
import { ComparisonView } from './comparison-view';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { scope = WHOLE_NAMESPACE } = route.params;
  const [sourceId, setSourceId] = useState(route.params.namespaceId);
  const [targetId, setTargetId] = useState(route.params.targetId);
  const source = useNamespace(sourceId);
  const target = useNamespace(targetId);
  const header = { title: 'Compare', subtitle: describeScope(scope) };
  const mayList = useMayList();
  const unpaid = source && target && [source, target].find((side) => !mayList(side));

  if (source && target && source.id !== target.id && !unpaid) {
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
      {unpaid ? (
        <AskToList namespace={unpaid} />
      ) : (
        <EmptyState
          icon={GitCompareArrows}
          title="Choose two namespaces"
          message="See which keys are missing, extra or different, across accounts too. Comparing changes nothing."
        />
      )}
    </Screen>
  );
}
