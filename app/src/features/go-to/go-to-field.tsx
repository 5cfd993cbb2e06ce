import type { Namespace } from '@cloud-kv/core';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { SearchField } from '../../ui';
import { setGoTo, submitGoTo, useGoTo } from './go-to-state';

/** One field for a key's name, words of a title, an ID or a link.  */
export function GoToField({ findMatches }: { findMatches: (text: string) => Namespace[] }) {
  return (
    <SearchField
      label="Go to"
      placeholder="Go to a key, namespace or link"
      shortcut="go-to"
      icon={CornerDownRight}
      value={useGoTo().text}
      onChangeText={setGoTo}
      onSubmit={() => void submitGoTo(findMatches)}
    />
  );
}
