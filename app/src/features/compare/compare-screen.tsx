import { WHOLE_NAMESPACE } from '@cloud-kv/core';
import FileText from 'lucide-react-native/icons/file-text';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { replace, type ScreenProps } from '../../navigation';
import { useMayList } from '../../state/listings';
import { useNamespace } from '../../state/session';
import { Button, EmptyState, Screen } from '../../ui';
import { compareFile, useHandover } from '../import';
import { NamespacePicker } from '../namespaces';
import { describeScope, useReview } from '../plan';
import { AskToList } from '../usage';
import { ComparisonView } from './comparison-view';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { namespaceId, fileId, scope = WHOLE_NAMESPACE } = route.params;
  const review = useReview();
  const hold = useHandover(fileId)?.hold;
  const [sourceId, setSourceId] = useState(namespaceId);
  const [targetId, setTargetId] = useState(route.params.targetId);
  const source = useNamespace(sourceId);
  const target = useNamespace(targetId);
  const header = { title: 'Compare', subtitle: describeScope(scope) };
  const mayList = useMayList();
  const unpaid =
    source && (hold ?? target) && [source, target].find((side) => side && !mayList(side));

  if (source && hold && !unpaid) {
    return (
      <ComparisonView
        pair={{ source: hold.file, target: source }}
        hold={hold}
        scope={scope}
        header={header}
        onChange={() => replace('Compare', { namespaceId, scope })}
      />
    );
  }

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
      {source && !target && (
        <Button
          label="Compare with a file"
          icon={FileText}
          onPress={() => void compareFile(review, { namespace: source, scope })}
        />
      )}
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
