import { readFlag, type FieldMark, type Flag, type TreeNode } from '@cloud-kv/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { View } from 'react-native';
import {
  Badge,
  hairline,
  Icon,
  IconButton,
  Inline,
  makeStyles,
  rowProps,
  SearchField,
  space,
  Stack,
  SwitchMark,
  Text,
  Touchable,
  touchTarget,
  visibleText,
  type Action,
} from '../../ui';
import { CodeText, indent } from './code-text';
import type { JsonTree } from './use-json-tree';

type Props = {
  node: TreeNode;
  mark: FieldMark | null;
  isRevealed: boolean;
  offline: boolean;
  onFold: () => void;
  onOpen: () => void;
  /** Absent where the value cannot be written. */
  onFlip?: (flag: Flag) => void;
  /** For a search hit. */
  onReveal?: () => void;
};

const MARKS = {
  new: { label: '+ New', tone: 'success' },
  changed: { label: '~ Edited', tone: 'warning' },
} as const;

export function TreeRow({ node, mark, isRevealed, offline, ...actions }: Props) {
  const styles = useStyles();
  const { field, depth, preview, fold } = node;
  const { onFold, onOpen, onFlip, onReveal } = actions;
  const label = visibleText(node.label);
  const flag = readFlag(field.token);
  const name = fold ? label : `${label}: ${preview.map((span) => span.text).join('')}`;

  return (
    <View style={[styles.row, isRevealed && styles.revealed]}>
      <Touchable
        {...rowProps()}
        label={mark ? `${name}, not saved` : name}
        aria-expanded={fold ? fold === 'open' : undefined}
        onPress={fold ? onFold : onOpen}
        style={[styles.content, { paddingLeft: space.md + indent(depth) }]}
      >
        <View style={styles.chevron}>
          {fold && <Icon icon={fold === 'open' ? ChevronDown : ChevronRight} size={16} />}
        </View>
        <View style={styles.words}>
          <Text variant="mono" color={field.name === null ? 'muted' : 'text'} style={styles.piece}>
            {label}
          </Text>
          <CodeText spans={preview} numberOfLines={2} style={styles.piece} />
          {mark && <Badge {...MARKS[mark]} />}
        </View>
      </Touchable>
      {flag && onFlip && (
        <Touchable
          role="switch"
          label={label}
          aria-checked={flag.on}
          disabled={offline}
          onPress={() => onFlip(flag)}
          style={[styles.switch, offline && styles.disabled]}
        >
          <SwitchMark on={flag.on} />
        </Touchable>
      )}
      {fold && (
        <IconButton label={`Actions for ${label}`} icon={Ellipsis} color="muted" onPress={onOpen} />
      )}
      {onReveal && (
        <IconButton label={`Show ${label} in the tree`} icon={ListTree} onPress={onReveal} />
      )}
    </View>
  );
}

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

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: hairline,
    borderColor: theme.border,
  },
  revealed: { backgroundColor: theme.tones.accent.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  chevron: { width: 20 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  piece: { flexShrink: 1, minWidth: 0 },
  switch: { justifyContent: 'center', minHeight: touchTarget, paddingHorizontal: space.md },
  disabled: { opacity: 0.4 },
}));
