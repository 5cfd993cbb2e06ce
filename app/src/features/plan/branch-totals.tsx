import { branchTotals, type Plan } from '@cloud-kv/core';
import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { Chip, formatCount, Inline, shortened, Stack, Text, visibleText } from '../../ui';
import { useSurvey } from './use-survey';

/** Without it on each side, a right-to-left name would change places with its count. */
const LEFT_TO_RIGHT = '\u200e';

type Props = { plan: Plan; chosen: string | null; onChoose: (prefix: string | null) => void };

/** How the plan's keys fall into branches. Each branch narrows the list to its keys. */
export function BranchTotals({ plan, chosen, onChoose }: Props) {
  const totals = useSurvey(useCallback((pace) => branchTotals(plan, pace), [plan]));
  if (!totals || (totals.length < 2 && chosen === null)) return null;

  return (
    <Stack gap="none">
      <Text variant="caption" color="muted">
        By branch
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Inline>
          {totals.map(({ prefix, count }) =>
            prefix === null ? (
              <Text key="" variant="caption" color="muted">
                and {formatCount(count)} more
              </Text>
            ) : (
              <Chip
                key={prefix}
                label={`${LEFT_TO_RIGHT}${shortened(visibleText(prefix), 32)}${LEFT_TO_RIGHT} (${formatCount(count)})`}
                selected={prefix === chosen}
                onPress={() => onChoose(prefix === chosen ? null : prefix)}
              />
            ),
          )}
        </Inline>
      </ScrollView>
    </Stack>
  );
}
