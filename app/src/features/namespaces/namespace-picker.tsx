import type { Namespace } from '@cloud-kv/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { View } from 'react-native';
import { useMarks } from '../../state/namespace-marks';
import {
  FieldFrame,
  Icon,
  makeStyles,
  radius,
  Sheet,
  space,
  StoredText,
  Text,
  Touchable,
  visibleText,
} from '../../ui';
import { describeMarks, LabelledLine } from '../labels';
import { NamespaceChoices, type NamespaceLimits } from './namespace-choices';

type Props = NamespaceLimits & {
  label: string;
  value: Namespace | undefined;
  onChange: (namespace: Namespace) => void;
  error?: string;
};

const PLACEHOLDER = 'Choose a namespace';

/** A field that holds a namespace. It names the account too, since two may share a title. */
export function NamespacePicker({ label, value, onChange, error, ...limits }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const marks = useMarks();
  const chosen = value
    ? [`${visibleText(value.title)} in ${value.account.name}`, ...describeMarks(marks(value))].join(
        ', ',
      )
    : PLACEHOLDER;

  function choose(namespace: Namespace) {
    setOpen(false);
    onChange(namespace);
  }

  return (
    <>
      <FieldFrame label={label} error={error}>
        <Touchable label={`${label}: ${chosen}`} onPress={() => setOpen(true)} style={styles.field}>
          <View style={styles.words}>
            {value ? (
              <>
                <StoredText text={value.title} />
                <LabelledLine namespace={value} words={value.account.name} />
              </>
            ) : (
              <Text color="muted">{PLACEHOLDER}</Text>
            )}
          </View>
          <Icon icon={ChevronsUpDown} size={18} />
        </Touchable>
      </FieldFrame>
      <Sheet title={label} body="fill" visible={open} onClose={() => setOpen(false)}>
        <NamespaceChoices {...limits} selectedId={value?.id} onChoose={choose} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.control,
  },
  words: { flex: 1 },
}));
