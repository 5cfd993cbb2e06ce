import { WHOLE_NAMESPACE, type Namespace } from '@cloud-kv/core';
import { Notice, shortened, visibleText } from '../../ui';
import { refreshLabel } from '../instant';
import { useAge } from '../freshness';
import { useScopeKeys } from '../keys';

type Props = { namespace: Namespace; onListed: () => void };

/** "Compare again" does not list an instant namespace again, so its listing has an age of its own. */
export function InstantSide({ namespace, onListed }: Props) {
  const { listedAt, busy, error, refresh } = useScopeKeys(namespace, WHOLE_NAMESPACE);
  const age = useAge(listedAt ?? 0);
  if (listedAt === null) return null;

  const listAgain = () => void refresh().then((wasListed) => wasListed && onListed());
  return (
    <Notice
      tone={error ? 'danger' : 'neutral'}
      title={`${shortened(visibleText(namespace.title), 32)} was listed ${age}`}
      action={busy ? undefined : { label: refreshLabel(namespace), onPress: listAgain }}
    >
      {error?.message ?? 'Keys that it has gained since are not compared.'}
    </Notice>
  );
}
