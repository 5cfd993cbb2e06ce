import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Plus from 'lucide-react-native/icons/plus';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { IconButton, Inline, SearchField, Stack, type Action } from '../../ui';
import type { JsonTree } from './use-json-tree';

export function TreeControls({ tree, add }: { tree: JsonTree; add?: Action }) {
  return (
    <Inline gap="xs">
      <Stack grow>
        <SearchField label="Find a name or value" value={tree.query} onChangeText={tree.setQuery} />
      </Stack>
      <IconButton
        label={tree.allFolded ? 'Unfold all' : 'Fold all'}
        icon={tree.allFolded ? UnfoldVertical : FoldVertical}
        disabled={tree.query !== ''}
        onPress={tree.toggleAll}
      />
      {add && <IconButton {...add} icon={Plus} />}
    </Inline>
  );
}
