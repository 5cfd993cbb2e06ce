import { isKeyName, segmentLabel, type Namespace, type Place } from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { openPlace } from '../../navigation';
import { useMarks } from '../../state/namespace-marks';
import { useSession } from '../../state/session';
import { Inline, Row, StoredText, visibleText } from '../../ui';
import { describeMarks, EnvironmentBadge } from '../labels';

/** A key's name, a branch's path, or a namespace's title. */
export function placeName(namespace: Namespace, place: Place): string {
  if (isKeyName(place)) return place.name;
  return place.segments.map(segmentLabel).join(' › ') || namespace.title;
}

/** A namespace's title, with its account's name where another account has that title too. */
export function useFullTitle({ id, title, account }: Namespace): string {
  const hasTwin = useSession().accounts.some((other) =>
    (other.namespaces ?? other.remembered).some((it) => it.title === title && it.id !== id),
  );
  return hasTwin ? `${title} · ${account.name}` : title;
}

type Props = {
  namespace: Namespace;
  place: Place;
  /** How the row came to be here. It starts the accessible name, which tells it from the tree's. */
  kind: 'Recent' | 'Pinned' | 'Found' | 'Link';

  action?: ReactNode;
};

/** A place in any namespace, which the row names below it. */
export function PlaceRow({ namespace, place, kind, action }: Props) {
  const name = placeName(namespace, place);
  const where = useFullTitle(namespace);
  const marks = describeMarks(useMarks()(namespace));
  return (
    <Row
      label={[`${kind}: ${visibleText(name)} in ${visibleText(where)}`, ...marks].join(', ')}
      title={<StoredText text={name} />}
      subtitle={
        <Inline gap="none" wrap style={{ columnGap: 6 }}>
          <EnvironmentBadge namespace={namespace} quiet />
          <StoredText text={where} variant="monoSmall" color="muted" wrap numberOfLines={2} />
        </Inline>
      }
      action={action}
      dense
      onPress={() => openPlace(place)}
    />
  );
}
