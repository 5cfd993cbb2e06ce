// What a review shows of a key that someone changed during the edit.

import type { Clash, KeyPlan, KeyRecord, Picks, Side } from '@cloud-kv/core';
import { useState } from 'react';
import {
  Button,
  CheckMark,
  Inline,
  makeStyles,
  radius,
  space,
  Stack,
  Text,
  Touchable,
  visibleText,
} from '../../ui';
import { ChangeDetails } from './change-card';

const CLASHES_SHOWN = 20;
const SIDES: [Side, string][] = [
  ['mine', 'Yours'],
  ['theirs', 'Theirs'],
];

type Props = {
  plan: KeyPlan;
  /** With `null`, the edit overwrites the other change. Left out once the plan is confirmed. */
  onSettle?: (picks: Picks | null) => void;
};

/** The parts that both changed, each with the two sides to pick from. */
export function Clashes({ plan: { conflict }, onSettle }: Props) {
  const [limit, setLimit] = useState(CLASHES_SHOWN);
  if (!conflict?.clashes.length) return null;
  const { picks, clashes } = conflict;
  const pickAll = (side: Side) =>
    onSettle?.(Object.fromEntries(clashes.map(({ id }) => [id, side])));

  return (
    <>
      {clashes.slice(0, limit).map((clash) => (
        <ClashChoice
          key={clash.id}
          clash={clash}
          picked={picks?.[clash.id]}
          onPick={onSettle && ((side) => onSettle({ ...picks, [clash.id]: side }))}
        />
      ))}
      {clashes.length > 1 && onSettle && (
        <Inline wrap>
          <Button label="All yours" compact onPress={() => pickAll('mine')} />
          <Button label="All theirs" compact onPress={() => pickAll('theirs')} />
          {clashes.length > limit && (
            <Button label="Show the other parts" compact onPress={() => setLimit(Infinity)} />
          )}
        </Inline>
      )}
    </>
  );
}

export function TheirChange({ plan, onSettle }: Props) {
  const [isShown, setIsShown] = useState(false);
  if (!plan.conflict) return null;
  const { base, picks } = plan.conflict;
  const { namespace, name, expects } = plan.operation(0);
  return (
    <>
      <Inline wrap>
        <Button
          label={`${isShown ? 'Hide' : 'Show'} their change`}
          compact
          onPress={() => setIsShown(!isShown)}
        />
        {picks && onSettle && (
          <Button
            label="Overwrite instead"
            variant="destructive"
            compact
            onPress={() => onSettle(null)}
          />
        )}
      </Inline>
      {isShown && (
        <ChangeDetails change={{ namespace, name, before: base, after: expects as KeyRecord }} />
      )}
    </>
  );
}

type ChoiceProps = { clash: Clash; picked: Side | undefined; onPick?: (side: Side) => void };

function ClashChoice({ clash, picked, onPick }: ChoiceProps) {
  const styles = useStyles();
  const label = visibleText(clash.label);
  return (
    <Stack gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}: changed by you both</Text>
      {SIDES.map(([side, whose]) => (
        <Touchable
          key={side}
          role="radio"
          label={`${whose}: ${visibleText(clash[side])}`}
          aria-checked={picked === side}
          disabled={!onPick}
          onPress={() => onPick?.(side)}
          style={[styles.side, picked === side && styles.picked]}
        >
          <CheckMark checked={picked === side} />
          <Stack gap="none" grow>
            <Text variant="caption" color="muted">
              {whose}
            </Text>
            <Text variant="mono">{clash[side].split('\n').map(visibleText).join('\n')}</Text>
          </Stack>
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.border,
  },
  picked: { borderColor: theme.accent, backgroundColor: theme.tones.accent.tint },
}));
