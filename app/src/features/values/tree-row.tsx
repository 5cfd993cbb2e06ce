import { jsonPath, type TreeNode } from '@cloud-kv/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import {
  hairline,
  Icon,
  IconButton,
  makeStyles,
  space,
  Text,
  Touchable,
  touchTarget,
  visibleText,
} from '../../ui';
import { CodeText } from './code-text';
import { copyWithToast } from './copy-with-toast';
import { indent } from './indent';

export function TreeRow({ node, onPress }: { node: TreeNode; onPress: () => void }) {
  const styles = useStyles();
  const { field, depth, preview, fold } = node;
  const label = visibleText(node.label);

  return (
    <View style={styles.row}>
      <Touchable
        label={fold ? label : `${label}: ${preview.map((span) => span.text).join('')}`}
        aria-expanded={fold ? fold === 'open' : undefined}
        onPress={onPress}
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
        </View>
      </Touchable>
      {fold && (
        <IconButton
          label={`Copy path of ${label}`}
          icon={Copy}
          color="muted"
          size={14}
          onPress={() => void copyWithToast('Path', jsonPath(field))}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { flexDirection: 'row', borderBottomWidth: hairline, borderColor: theme.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
  chevron: { width: 20 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  piece: { flexShrink: 1, minWidth: 0 },
}));
