import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement';
import { Text } from '../text/text';
import { space } from '../theme/tokens';

export type FieldFrameProps = {
  label: string;
  error?: string;
  hint?: string;
  counter?: { text: string; over: boolean };
  /** Small actions on the label's line. */
  accessory?: ReactNode;
};

/** The label above an input, and its error, hint and counter below. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  accessory,
  children,
}: Omit<FieldFrameProps, 'label'> & { label: string | null; children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== null && (
        <View style={styles.heading}>
          <Text variant="label" aria-hidden>
            {label}
          </Text>
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <Text
            variant="caption"
            color={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            style={styles.note}
          >
            {error || hint}
          </Text>
          {counter && (
            <Text variant="caption" color={counter.over ? 'danger' : 'muted'} tabular>
              {counter.text}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  accessory: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0 },
});
