import {
  namespaceInsights,
  systemClock,
  type LoadedKeys,
  type Namespace,
  type NamespaceInsights,
  type NameScope,
} from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { currentApi, useNamespace } from '../../state/session';
import { LoadingState, Screen } from '../../ui';
import { LoadControls, NamespaceGone, namespaceLabel, NoKeys, useScopeKeys } from '../keys';
import { Charts } from './charts';

const ALL_KEYS: NameScope = { kind: 'branch', segments: [] };

export function InsightsScreen({ route }: ScreenProps<'Insights'>) {
  const namespace = useNamespace(route.params.namespaceId);
  return namespace ? <Insights namespace={namespace} /> : <NamespaceGone />;
}

function Insights({ namespace }: { namespace: Namespace }) {
  const loaded = useScopeKeys(namespace, ALL_KEYS);
  const insights = useInsights(loaded.keys);

  return (
    <Screen
      title="Insights"
      subtitle={namespaceLabel(namespace)}
      body="rows"
      footer={<LoadControls loaded={loaded} />}
    >
      {loaded.count === 0 ? (
        <NoKeys namespaceId={namespace.id} scope={ALL_KEYS} loaded={loaded} />
      ) : insights?.keys ? (
        <Charts namespaceId={namespace.id} insights={insights} />
      ) : (
        <LoadingState label="Counting keys" />
      )}
    </Screen>
  );
}

/** One count at a time: keys that arrive meanwhile are counted next, so Load All piles up no work. */
function useInsights(keys: LoadedKeys): NamespaceInsights | undefined {
  const [counting, setCounting] = useState(keys);
  const [counted, setCounted] = useState<{ keys: LoadedKeys; insights: NamespaceInsights }>();
  if (counted?.keys === counting && counting !== keys) setCounting(keys);

  useEffect(() => {
    void namespaceInsights(counting, currentApi().serverNow(), systemClock).then((insights) =>
      setCounted({ keys: counting, insights }),
    );
  }, [counting]);

  return counted?.insights;
}
