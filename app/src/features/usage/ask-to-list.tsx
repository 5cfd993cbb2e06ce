import { DOLLARS_EACH, type Namespace } from '@cloud-kv/core';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import { currentApi } from '../../state/session';
import { EmptyState, shortened, visibleText } from '../../ui';

const PRICE = `$${DOLLARS_EACH.instant.lists.toFixed(2)}`;

/** Whatever lists an instant namespace again says what that costs. */
export const refreshLabel = ({ instant }: Namespace) =>
  instant ? `Refresh for ${PRICE}` : 'Refresh';

type Props = {
  namespace: Namespace;
  /** Starts, or starts again, the work that needs the listing. */
  onAgree?: () => void;
};

/** Stands in for whatever needs the keys of an instant namespace, until the user agrees to pay. */
export function AskToList({ namespace, onAgree }: Props) {
  function agree() {
    currentApi().store.mayList[namespace.id] = true;
    onAgree?.();
  }

  return (
    <EmptyState
      icon={CircleDollarSign}
      title={`Listing these keys costs ${PRICE}`}
      message={`${shortened(visibleText(namespace.title), 32)} is an instant namespace, where Cloudflare bills each listing. One brings every key, and is used until you refresh it.`}
      action={{ label: `List keys for ${PRICE}`, onPress: agree }}
    />
  );
}
