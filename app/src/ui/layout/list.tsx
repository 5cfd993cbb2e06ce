import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Cell, LateRow } from './list-cell';

export type ListHandle = { scrollToRow(index: number): void };

type Props<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
  /** Called on pull-to-refresh. The spinner shows until it settles. */
  onRefresh?: () => unknown;
  /** What the rows answer, such as a filter. A new one goes back to the top. */
  subject?: unknown;
  /** How the rows are drawn. A new one draws them all afresh, in steps. */
  view?: string;
  ref?: Ref<ListHandle>;
};

/** The phones' default. The browser's is twice that, and every extra row takes time to draw. */
const DRAW_DISTANCE = 250;
const FEWEST_ROWS_A_STEP = 2;
const STEP_MS = 12;

// Rows that arrive above the first one must come into view, not push the list down.
const stayAtOffset = { disabled: true };
// By default FlashList takes two rows at a time, with a layout pass for each two, all in one task.
const wholeStep = { initialDrawBatchSize: 48 };

/** A virtualised list. It needs a parent with a height, such as a `Screen` with `body="fill"`. */
export function List<Item>({ onRefresh, subject, ref, ...given }: Props<Item>) {
  const { view: _, ...props } = given;
  const { data, view, ...drawing } = useCommittedRows(given);
  const list = useRef<FlashListRef<Item>>(null);
  const { height } = useWindowDimensions();
  const { rows, isPartial, drawAll } = useRowsInSteps(list, data, view);
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    const isScrolled = !!list.current?.getAbsoluteLastScrollOffset();
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  const [wanted, setWanted] = useState<{ index: number }>();
  useImperativeHandle(ref, () => ({
    scrollToRow(index) {
      drawAll();
      setWanted({ index });
    },
  }));
  useEffect(() => {
    if (wanted) void list.current?.scrollToIndex({ ...wanted, viewPosition: 0.5, animated: false });
  }, [wanted]);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <FlashList
      CellRendererComponent={Cell}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={stayAtOffset}
      overrideProps={wholeStep}
      refreshing={refreshing}
      onRefresh={onRefresh && (() => void refresh())}
      {...props}
      {...drawing}
      // The browser build takes any scroll for a drag, also the one that typing a filter causes.
      {...(Platform.OS === 'web' && { keyboardDismissMode: 'none' })}
      // This is not the end yet. The room for the rows to come keeps the list where it is scrolled to.
      {...(isPartial && {
        onEndReached: null,
        ListEmptyComponent: null,
        ListFooterComponent: <View style={{ height }} />,
      })}
      ref={list}
      data={rows}
    />
  );
}

/**
 * FlashList lays out its data while it renders, so it must never get the data of a sliced render,
 * which React may throw away. It gets the rows once that render is committed, before it is painted.
 */
function useCommittedRows<Item>({
  data,
  view,
  renderItem,
  keyExtractor,
  getItemType,
}: Props<Item>) {
  const drawRow = useCallback<ListRenderItem<Item>>(
    (row) => (
      <LateRow id={keyExtractor?.(row.item, row.index) ?? row.item}>{renderItem?.(row)}</LateRow>
    ),
    [renderItem, keyExtractor],
  );
  const latest = useMemo(
    () => ({ data, view, renderItem: drawRow, keyExtractor, getItemType }),
    [data, view, drawRow, keyExtractor, getItemType],
  );
  const [committed, setCommitted] = useState(latest);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect knows of the commit.
  useLayoutEffect(() => setCommitted(latest), [latest]);
  return committed;
}

/**
 * FlashList draws and measures a whole screenful in one task. So it is given a few more rows in
 * each task, as many as the device draws in `STEP_MS`, until it would draw no more of them anyway.
 */
function useRowsInSteps<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  data: readonly Item[] | null | undefined,
  view: string | undefined,
) {
  const first = { view, limit: FEWEST_ROWS_A_STEP, added: FEWEST_ROWS_A_STEP, at: 0 };
  // The task that draws the list itself draws none of its rows.
  const [step, setStep] = useState({ ...first, limit: 0 });
  if (step.view !== view) setStep(first);
  const total = data?.length ?? 0;
  const count = Math.min(total, step.limit);
  const isPartial = count < total;

  useEffect(() => {
    const timer = setTimeout(() => {
      const at = performance.now();
      const affordable = Math.min(2 * step.added, (step.added * STEP_MS) / (at - step.at));
      const added = Math.max(FEWEST_ROWS_A_STEP, isPartial ? Math.floor(affordable) : 0);
      const limit = fillsWindow(list.current, count) ? Infinity : count + added;
      if (limit !== step.limit) setStep({ view: step.view, limit, added, at });
    });
    return () => clearTimeout(timer);
  }, [list, step, count, isPartial]);

  return {
    rows: useMemo(() => (isPartial ? data?.slice(0, count) : data), [data, isPartial, count]),
    isPartial,
    drawAll: () => setStep((last) => ({ ...last, limit: Infinity })),
  };
}

/** Whether the first `count` rows go as far down as FlashList draws. */
function fillsWindow<Item>(list: FlashListRef<Item> | null, count: number): boolean {
  const last = count > 0 && list?.getLayout(count - 1);
  if (!list || !last) return false;
  const bottom = list.getFirstItemOffset() + last.y + last.height;
  const windowEnd = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return bottom >= windowEnd + 2 * DRAW_DISTANCE;
}
