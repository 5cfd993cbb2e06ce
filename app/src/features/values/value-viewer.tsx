import {
  markOf,
  rootPlace,
  type InspectedValue,
  type Lazy,
  type Row,
  type TreeNode,
} from '@cloud-kv/core';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { ImageView } from '../../platform/image-view';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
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
  useLayout,
  type ListHandle,
} from '../../ui';
import { CodeText, indent } from './code-text';
import { DecodedNotice, useDecoded } from './decoded-notice';
import { addLabel } from './field-actions';
import { useLazyRows } from './lazy-work';
import { isShort, ShortValue } from './short-value';
import { TreeControls, TreeRow } from './tree-row';
import type { JsonTree } from './use-json-tree';
import { TYPE_NAMES } from './value-summary';
import {
  chooseView,
  DATES,
  plainView,
  viewChoice,
  viewRows,
  viewsOf,
  type ValueEditing,
} from './views';

const ROWS_PER_PAGE = 600;
const HEX_PREVIEW_BYTES = 4096;
/** The room that sixteen bytes a row need. */
const WIDE_HEX = 560;
/** In a pane, tabs do not stretch. */
const TAB_WIDTH = 88;

type Props = {
  /** The key's name. */
  name: string;
  value: InspectedValue;
  /** Scrolls away with the value. */
  header: ReactNode;
  tree: JsonTree;
  editing: ValueEditing;
};

/** Every view of one value, as a virtualised list that fills its parent. */
export function ValueViewer({ name, value, header, tree, editing }: Props) {
  const views = useMemo(() => viewsOf(value), [value]);
  const isPhone = useLayout() === 'stack';
  const { label } = useSnapshotInSlices(viewChoice);
  const chosen = views.find((view) => view.label === label) ?? plainView(value);

  const decoded = useDecoded(value, chosen.kind === 'decoded' ? chosen.decoder : undefined);
  const inner = decoded && 'value' in decoded ? decoded : null;
  const shown = chosen.kind === 'decoded' ? (inner?.value ?? null) : value;
  const isLarge = isShort(value) && ['json', 'text', 'tree'].includes(chosen.kind);
  const ownView = isLarge ? plainView(value) : chosen;
  const view = inner ? (inner.token ? DATES : plainView(inner.value)) : ownView;

  const [bytesPerRow, setBytesPerRow] = useState(8);
  const [limit, setLimit] = useState(HEX_PREVIEW_BYTES);
  const lines = useCallback(
    () => viewRows(shown, view, { bytesPerRow, limit }),
    [shown, view, bytesPerRow, limit],
  );
  const makeRows: () => Lazy<Row | TreeNode> = view.kind === 'tree' ? tree.nodes : lines;
  const { rows, areEarlier, busy, done, readMore } = useLazyRows(makeRows, ROWS_PER_PAGE);

  const [rowsKind, setRowsKind] = useState(view.kind);
  if (!areEarlier && rowsKind !== view.kind) setRowsKind(view.kind);

  const list = useRef<ListHandle>(null);
  const { revealed } = tree;
  const scrolledTo = useRef(revealed);
  useEffect(() => {
    if (!revealed || revealed === scrolledTo.current || areEarlier || view.kind !== 'tree') return;
    const index = rows.findIndex((row) => 'path' in row && row.path === revealed.path);
    if (index < 0 && !done) return readMore(Math.max(rows.length, ROWS_PER_PAGE));
    scrolledTo.current = revealed;
    if (index >= 0) list.current?.scrollToRow(index);
  });

  const root = useMemo(
    () => (view.kind === 'tree' ? rootPlace(value.text ?? '') : null),
    [view, value],
  );

  // Rows are drawn late, and an earlier one may point into a value that has since been replaced.
  const latestRows = useRef(makeRows);
  useLayoutEffect(() => void (latestRows.current = makeRows));
  const ifCurrent = (act: () => void) => !areEarlier && latestRows.current === makeRows && act();

  function treeRow(node: TreeNode) {
    const { draft, canWrite, offline } = editing;
    return (
      <TreeRow
        node={node}
        mark={draft && markOf(draft, node.path, node.fold === 'folded')}
        isRevealed={tree.query === '' && node.path === revealed?.path}
        offline={offline && !draft}
        onFold={() => ifCurrent(() => tree.toggle(node))}
        onOpen={() => ifCurrent(() => editing.openField(node))}
        onFlip={
          canWrite
            ? (flag) => ifCurrent(() => editing.flip(node, { kind: 'set', token: flag.opposite }))
            : undefined
        }
        onReveal={tree.query === '' ? undefined : () => tree.reveal(node.path)}
      />
    );
  }

  // While it stays the same function, the list does not draw its lines again with the screen.
  const variant = rowsKind === 'hex' ? 'monoSmall' : 'mono';
  const drawLine = useCallback(
    ({ item }: { item: Row | TreeNode }) =>
      'field' in item ? null : (
        <CodeText
          selectable
          spans={item.spans}
          variant={variant}
          style={[styles.line, { paddingLeft: space.lg + indent(item.depth) }]}
        />
      ),
    [variant],
  );
  const holdsNodes = rows[0] !== undefined && 'field' in rows[0];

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
    if (isLarge) return <ShortValue name={name} value={value} editing={editing} />;
    if (busy) return <Spinner />;
    if (done && rows.length === 0) {
      return (
        <Text color="muted">
          {view.kind === 'tree' && tree.query !== '' ? 'No field matches' : 'The value is empty'}
        </Text>
      );
    }
    return null;
  }

  return (
    <Box
      // A row that would ignore a tap must not seem to take it.
      style={[styles.fill, areEarlier && holdsNodes && styles.untouchable]}
      collapsable={false}
      onLayout={(event) => setBytesPerRow(event.nativeEvent.layout.width >= WIDE_HEX ? 16 : 8)}
    >
      <List
        ref={list}
        view={rowsKind}
        data={isLarge ? [] : rows}
        getItemType={(item) => ('field' in item ? 'node' : 'line')}
        onEndReached={() => readMore()}
        onEndReachedThreshold={3}
        renderItem={holdsNodes ? ({ item }) => treeRow(item as TreeNode) : drawLine}
        ListHeaderComponent={
          <Stack padded style={styles.header}>
            {header}
            {views.length > 1 && (
              <Box style={isPhone ? null : { maxWidth: views.length * TAB_WIDTH }}>
                <Segmented
                  label="View as"
                  role="tab"
                  options={views.map((option) => ({ value: option.label, label: option.label }))}
                  value={chosen.label}
                  onChange={chooseView}
                />
              </Box>
            )}
            {chosen.kind === 'decoded' && <DecodedNotice decoded={decoded} />}
            {view.kind === 'tree' && (
              <TreeControls
                tree={tree}
                add={
                  root && editing.canWrite
                    ? { label: addLabel(root), onPress: () => editing.openField(root, 'add') }
                    : undefined
                }
              />
            )}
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
  untouchable: { pointerEvents: 'none' },
  fill: { flex: 1 },
  header: { paddingBottom: space.md },
  spread: { justifyContent: 'space-between' },
  line: { paddingRight: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  afterRows: { paddingTop: space.lg },
});
