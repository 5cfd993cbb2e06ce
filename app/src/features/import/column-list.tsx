import {
  assignRole,
  isField,
  type Column,
  type ColumnRole,
  type FileOutline,
} from '@cloud-kv/core';
import { Fragment, useState } from 'react';
import { Divider, formatCount, Row, Section, StoredText, SwitchRow } from '../../ui';
import { ChoiceRow, type Option } from './choice-row';
import { excerpt, SampleText } from './sample-keys';

const COLUMNS_SHOWN = 30;

const ROLES: Option<ColumnRole | null>[] = [
  { value: 'key', label: 'Key' },
  { value: 'value', label: 'Value' },
  {
    value: 'value-field',
    label: 'Field of the value',
    description: 'Several columns make one JSON object',
  },
  { value: 'expiration', label: 'Expiration', description: 'A date, or Unix seconds' },
  { value: 'ttl', label: 'TTL', description: 'Seconds from the write' },
  {
    value: 'metadata-field',
    label: 'Field of the metadata',
    description: 'Named after the column',
  },
  { value: 'metadata', label: 'Metadata', description: 'Its cells are JSON already' },
  { value: 'base64-value', label: 'Value, as base64' },
  { value: 'is-base64', label: 'Marks base64', description: 'True where the value is base64' },
  { value: null, label: 'Leave out' },
];

type Props = { outline: FileOutline; columns: Column[]; onChange: (columns: Column[]) => void };

/** Each column with its first cells, and what it is for. */
export function ColumnList({ outline: { examples, format }, columns, onChange }: Props) {
  const [limit, setLimit] = useState(COLUMNS_SHOWN);
  // A sheet's table may start far to the right.
  const inUse = [...columns.entries()].filter(
    ([at, { name, role }]) => role !== null || examples[at]?.length || name !== `Column ${at + 1}`,
  );
  // JSON's own fields have their types already.
  const mayBeJson = (role: ColumnRole | null) => isField(role) && format !== 'json';
  const setAsJson = (at: number, asJson: boolean) =>
    onChange(columns.map((column, other) => (other === at ? { ...column, asJson } : column)));

  return (
    <Section title={format === 'json' ? 'What each field is' : 'What each column is'}>
      {inUse.slice(0, limit).map(([at, { name, role, asJson = false }]) => (
        <Fragment key={at}>
          <ChoiceRow
            label={excerpt(name)}
            title={<StoredText text={name.slice(0, 200)} />}
            subtitle={
              <SampleText muted text={examples[at]?.map(excerpt).join('  ·  ') || 'Empty'} />
            }
            options={ROLES}
            value={role}
            isIdle={role === null}
            undivided={mayBeJson(role)}
            onChange={(chosen) => onChange(assignRole(columns, at, chosen))}
          />
          {mayBeJson(role) && (
            <>
              <SwitchRow
                label={`Read ${excerpt(name)} as JSON`}
                description={'301 and true, instead of "301" and "true"'}
                value={asJson}
                onChange={(isOn) => setAsJson(at, isOn)}
              />
              <Divider />
            </>
          )}
        </Fragment>
      ))}
      {inUse.length > limit && (
        <Row
          title={`Show ${formatCount(inUse.length - limit)} more`}
          tone="accent"
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Section>
  );
}
