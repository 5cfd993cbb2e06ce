import { findRows, type Plan, type PlanRow } from '@cloud-kv/core';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Divider, List, SearchField, Stack, Text } from '../../ui';
import { useSurvey } from './use-survey';

type Props = {
  plan: Plan;
  /** Keep it stable: the rows are searched again whenever it changes. */
  matches: (row: PlanRow, index: number) => boolean;
  renderRow: (row: PlanRow, index: number) => ReactElement;
  /** Scrolls away above the filter. */
  header: ReactNode;
};

const FEW_ROWS = 8;
const ROWS_PER_PAGE = 500;

/** A plan's rows behind a filter. They are found a page at a time, as the user scrolls. */
export function RowList({ plan, matches, renderRow, header }: Props) {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(ROWS_PER_PAGE);
  const rows = useSurvey(
    useCallback(
      (pace) =>
        findRows(
          plan,
          { limit, matches: (row, index) => row.name.includes(text) && matches(row, index) },
          pace,
        ),
      [plan, matches, text, limit],
    ),
  );

  return (
    <List
      data={rows}
      extraData={renderRow}
      keyExtractor={String}
      renderItem={({ item }) => renderRow(plan.row(item), item)}
      onEndReachedThreshold={2}
      onEndReached={() => rows?.length === limit && setLimit(limit * 2)}
      ListHeaderComponent={
        <>
          <Stack padded>
            {header}
            {plan.size > FEW_ROWS && (
              <SearchField
                label="Filter keys"
                value={text}
                onChangeText={(next) => {
                  setText(next);
                  setLimit(ROWS_PER_PAGE);
                }}
              />
            )}
          </Stack>
          <Divider />
        </>
      }
      ListEmptyComponent={
        <Stack padded>
          <Text color="muted" centered>
            {rows && plan.size > 0 ? 'No keys match' : ''}
          </Text>
        </Stack>
      }
    />
  );
}
