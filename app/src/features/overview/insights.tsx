import {
  namespaceInsights,
  systemClock,
  type LoadedKeys,
  type NameScope,
  type Namespace,
  type NamespaceInsights,
} from '@cloud-kv/core';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { startTransition, useEffect, useState, type ComponentProps } from 'react';
import { currentApi } from '../../state/session';
import { EmptyState, LoadingState, Screen } from '../../ui';
import { LoadControls, NoKeys, useScopeKeys } from '../keys';
import { Charts } from './insight-charts';

const ALL_KEYS: NameScope = { kind: 'branch', segments: [] };

type Props = { namespace: Namespace; frame: ComponentProps<typeof Screen> };

/** A tab of Overview, drawn from the keys that are loaded. */
export function Insights({ namespace, frame }: Props) {
  const loaded = useScopeKeys(namespace, ALL_KEYS);
  const counted = useInsights(loaded.keys);

  return (
    <Screen {...frame} body="rows" footer={<LoadControls loaded={loaded} />}>
      {loaded.count === 0 ? (
        <NoKeys loaded={loaded} />
      ) : counted?.insights.keys ? (
        <Charts
          namespaceId={namespace.id}
          insights={counted.insights}
          isPartial={!counted.keys.isComplete(ALL_KEYS)}
        />
      ) : counted?.keys === loaded.keys ? (
        <EmptyState
          icon={ChartBar}
          title="No keys to count"
          message="The loaded keys have just been deleted, or have expired."
        />
      ) : (
        <LoadingState label="Counting keys" />
      )}
    </Screen>
  );
}

/** One count at a time: keys that arrive meanwhile are counted next, so Load All piles up no work. */
function useInsights(keys: LoadedKeys) {
  const [counting, setCounting] = useState(keys);
  const [counted, setCounted] = useState<{ keys: LoadedKeys; insights: NamespaceInsights }>();
  if (counted?.keys === counting && counting !== keys) setCounting(keys);

  useEffect(() => {
    void namespaceInsights(counting, currentApi().serverNow(), systemClock).then((insights) =>
      startTransition(() => setCounted({ keys: counting, insights })),
    );
  }, [counting]);

  return counted;
}
