// On a wide window the tree's rows stay the same rows, with their lines side by side as columns.

import {
  metadataColumns,
  metadataFields,
  metadataRest,
  type KeyEntry,
  type MetadataColumns,
} from '@cloud-kv/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hairline, makeStyles, space, StoredText, Text } from '../../ui';
import { jsonCell, type Cell } from './row-cell';

export type Columns = MetadataColumns & { hasValues: boolean };

export const NARROWEST_TABLE = 600;
/** The room for a row's switch, which every row leaves so that the columns line up. */
export const CONTROL_WIDTH = 72;
/** What the name, the value and the expiration need between them. */
const MAIN_WIDTH = 540;
const FIELD_WIDTH = 120;

export function chooseColumns(entries: KeyEntry[], width: number, hasValues: boolean): Columns {
  const room = Math.max(1, Math.floor((width - MAIN_WIDTH) / FIELD_WIDTH));
  return { ...metadataColumns(entries, room), hasValues };
}

/** A key's metadata by column. `null` is a field that it lacks. */
export function metadataCells(json: string | null, { fields, hasRest }: Columns): (Cell | null)[] {
  const own = json === null ? null : metadataFields(json);
  const cells = fields.map((name) => (own?.has(name) ? jsonCell(own.get(name)!, name) : null));
  const rest = json && metadataRest(json, fields);
  return hasRest ? [...cells, rest ? jsonCell(rest) : null] : cells;
}

type Props = {
  columns: Columns;
  name: ReactNode;
  value: ReactNode;
  expiration: ReactNode;
  metadata: ReactNode[];
};

export function TableCells({ columns, name, value, expiration, metadata }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      <View style={styles.name}>{name}</View>
      {columns.hasValues && <View style={styles.value}>{value}</View>}
      <View style={styles.expiration}>{expiration}</View>
      {metadata.map((cell, at) => (
        <View key={at} style={at < columns.fields.length ? styles.field : styles.rest}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const heading = (words: string) => (
  <Text variant="caption" color="muted" numberOfLines={1}>
    {words}
  </Text>
);

/** Each row tells a screen reader what its cells are, so the headings are for the eye alone. */
export function TableHeadings({ columns }: { columns: Columns }) {
  const styles = useStyles();
  const { fields, hasRest } = columns;
  return (
    <View aria-hidden style={styles.headings}>
      <TableCells
        columns={columns}
        name={heading('Name')}
        value={heading('Value')}
        expiration={heading('Expiration')}
        metadata={[
          ...fields.map((it) => (
            <StoredText key={it} text={it} variant="monoSmall" color="muted" />
          )),
          ...(hasRest ? [heading(fields.length > 0 ? 'Other metadata' : 'Metadata')] : []),
        ]}
      />
    </View>
  );
}

const ICON_WIDTH = 18 + space.md;

const useStyles = makeStyles((theme) => ({
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 5, minWidth: 0 },
  value: { flex: 6, minWidth: 0 },
  field: { flex: 2, minWidth: 0 },
  rest: { flex: 3, minWidth: 0 },
  expiration: { width: 84, alignItems: 'flex-start' },
  headings: {
    paddingLeft: space.lg + ICON_WIDTH,
    paddingRight: CONTROL_WIDTH + space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: hairline,
    borderColor: theme.border,
    backgroundColor: theme.raised,
  },
}));
