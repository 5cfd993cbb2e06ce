import type { InspectedValue, JsonField, Lazy, Row, TreeNode } from '@cloud-kv/core';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { ImageView } from '../../platform/image-view';
import {
  Button,
  formatBytes,
  Inline,
  List,
  Segmented,
  space,
  Spinner,
  Stack,
  Text,
} from '../../ui';
import { CodeText } from './code-text';
import { DecodedNotice } from './decoded-notice';
import { indent } from './indent';
import { TreeControls } from './tree-controls';
import { TreeRow } from './tree-row';
import { TYPE_NAMES } from './type-names';
import { useDecoded } from './use-decoded';
import { useJsonTree } from './use-json-tree';
import { useLazyRows } from './use-lazy-rows';
import { DATES, plainView, viewRows, viewsOf } from './views';

const ROWS_PER_PAGE = 600;
const HEX_PREVIEW_BYTES = 4096;
/** The room that sixteen bytes a row need. */
const WIDE_HEX = 560;

type Props = {
  value: InspectedValue;
  /** Scrolls away with the value. */
  header: ReactNode;
  /** A field of the tree was tapped. */
  onField: (field: JsonField) => void;
};

/** Every view of one value, as a virtualised list that fills its parent. */
export function ValueViewer({ value, header, onField }: Props) {
  const views = useMemo(() => viewsOf(value), [value]);
  const [label, setLabel] = useState<string>();
  const chosen = views.find((view) => view.label === label) ?? plainView(value);

  const decoded = useDecoded(value, chosen.kind === 'decoded' ? chosen.decoder : undefined);
  const inner = decoded && 'value' in decoded ? decoded : null;
  const shown = chosen.kind === 'decoded' ? (inner?.value ?? null) : value;
  const view = inner ? (inner.token ? DATES : plainView(inner.value)) : chosen;

  const tree = useJsonTree(value.text ?? '');
  const [bytesPerRow, setBytesPerRow] = useState(8);
  const [limit, setLimit] = useState(HEX_PREVIEW_BYTES);
  const lines = useCallback(
    () => viewRows(shown, view, { bytesPerRow, limit }),
    [shown, view, bytesPerRow, limit],
  );
  const makeRows: () => Lazy<Row | TreeNode> = view.kind === 'tree' ? tree.nodes : lines;
  const { rows, stale, busy, done, readMore } = useLazyRows(makeRows, ROWS_PER_PAGE);

  function press({ field, fold }: TreeNode) {
    // A stale row may point into a value that has since been replaced.
    if (stale) return;
    if (fold) tree.toggle(field);
    else onField(field);
  }

  function ending(): ReactNode {
    if (!shown) return null;
    if (view.kind === 'image') {
      return (
        <ImageView
          bytes={shown.bytes}
          mimeType={`image/${shown.type}`}
          label={TYPE_NAMES[shown.type]}
        />
      );
    }
    if (busy) return <Spinner />;
    if (done && rows.length === 0) {
      return (
        <Text color="muted">
          {view.kind === 'tree' ? 'No field matches' : 'The value is empty'}
        </Text>
      );
    }
    return null;
  }

  return (
    <Box
      style={styles.fill}
      onLayout={(event) => setBytesPerRow(event.nativeEvent.layout.width >= WIDE_HEX ? 16 : 8)}
    >
      <List
        data={rows}
        getItemType={(item) => ('field' in item ? 'node' : 'line')}
        onEndReached={readMore}
        onEndReachedThreshold={3}
        renderItem={({ item }) =>
          'field' in item ? (
            <TreeRow node={item} onPress={() => press(item)} />
          ) : (
            <CodeText
              selectable
              spans={item.spans}
              variant={view.kind === 'hex' ? 'monoSmall' : 'mono'}
              style={[styles.line, { paddingLeft: space.lg + indent(item.depth) }]}
            />
          )
        }
        ListHeaderComponent={
          <Stack padded style={styles.header}>
            {header}
            {views.length > 1 && (
              <Segmented
                label="View as"
                role="tab"
                options={views.map((option) => ({ value: option.label, label: option.label }))}
                value={chosen.label}
                onChange={setLabel}
              />
            )}
            {chosen.kind === 'decoded' && <DecodedNotice decoded={decoded} />}
            {view.kind === 'tree' && <TreeControls tree={tree} />}
            {view.kind === 'hex' && shown && shown.bytes.length > limit && (
              <Inline wrap style={styles.spread}>
                <Text variant="caption" color="muted">
                  {`First ${formatBytes(limit)} of ${formatBytes(shown.bytes.length)}`}
                </Text>
                <Button
                  label="Show all"
                  variant="plain"
                  compact
                  onPress={() => setLimit(Infinity)}
                />
              </Inline>
            )}
          </Stack>
        }
        ListFooterComponent={
          <Stack style={[styles.footer, view.kind === 'tree' && styles.afterRows]}>
            {ending()}
          </Stack>
        }
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: space.md },
  spread: { justifyContent: 'space-between' },
  line: { paddingRight: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  afterRows: { paddingTop: space.lg },
});
