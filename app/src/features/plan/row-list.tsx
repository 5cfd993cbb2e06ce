import { findRows, isKind, systemClock, type Clock, type KeyPlan } from '@cloud-kv/core';
import {
  startTransition,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Inline, List, SearchField, space, Stack, Text } from '../../ui';

export type RowTest = (row: number) => boolean;

type Props = {
  plan: KeyPlan;
  /** The rows of the first come first. Keep it stable: they are found again whenever it changes. */
  sections: readonly RowTest[];
  renderRow: (row: number) => ReactElement;
  /** As for a `List`. */
  view?: string;
  /** Scrolls away above the filter. */
  header: ReactNode;
  /** A control for all the rows that are listed, which stands before the filter. */
  renderForAll?: (isListed: RowTest) => ReactNode;
};

const FEW_ROWS = 8;
const ROWS_PER_PAGE = 500;

/** A plan's rows behind a filter. They are found a page at a time, as the user scrolls. */
export function RowList({ plan, sections, view, renderRow, header, renderForAll }: Props) {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const hasText = useCallback<RowTest>(
    (row) => text === '' || plan.operation(row).name.includes(text),
    [plan, text],
  );
  const isListed = useCallback<RowTest>(
    (row) => sections.some((isIn) => isIn(row)) && hasText(row),
    [sections, hasText],
  );
  const rows = useRowPass(
    useCallback(
      async (pace) => {
        let found: number[] = [];
        for (const isIn of sections) {
          if (found.length >= limit) break;
          const wanted = {
            limit: limit - found.length,
            matches: (row: number) => isIn(row) && hasText(row),
          };
          found = found.concat(await findRows(plan.size, wanted, pace));
        }
        return found;
      },
      [plan, sections, hasText, limit],
    ),
  );
  const forAll = plan.size > 1 && renderForAll?.(isListed);

  return (
    <List
      data={rows}
      view={view}
      extraData={renderRow}
      keyExtractor={String}
      renderItem={({ item }) => renderRow(item)}
      onEndReachedThreshold={2}
      onEndReached={() => rows?.length === limit && setLimit(limit * 2)}
      ListHeaderComponent={
        <>
          <Stack gap="sm" style={styles.header}>
            {header}
          </Stack>
          <Inline gap="none" style={[styles.tools, !forAll && styles.inset]}>
            {forAll}
            {plan.size > FEW_ROWS && (
              <Stack grow style={styles.filter}>
                <SearchField
                  label="Filter keys"
                  value={text}
                  onChangeText={(next) => {
                    setText(next);
                    setLimit(ROWS_PER_PAGE);
                  }}
                />
              </Stack>
            )}
          </Inline>
          <Divider />
        </>
      }
      ListEmptyComponent={
        <Stack padded>
          <Text color="muted" centered>
            {rows && text !== '' ? 'No keys match' : ''}
          </Text>
        </Stack>
      }
    />
  );
}

type RowPass<Result> = (pace: { clock: Clock; signal: AbortSignal }) => Promise<Result>;

/** Runs a memoised pass over a plan's rows. Its last result stays until the next one is ready. */
export function useRowPass<Result>(pass: RowPass<Result>): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    pass({ clock: systemClock, signal }).then(
      (found) => signal.aborted || startTransition(() => setResult(found)),
      (error: unknown) => {
        if (!isKind(error, 'cancelled')) throw error;
      },
    );
    return () => controller.abort();
  }, [pass]);
  return result;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  tools: { paddingRight: space.lg },
  inset: { paddingLeft: space.lg },
  filter: { paddingBottom: space.xs },
});
