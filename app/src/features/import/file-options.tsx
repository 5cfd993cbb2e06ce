import type { FileChoices } from '@cloud-kv/core';
import { Section } from '../../ui';
import { ChoiceRow, type Option } from './choice-row';
import { excerpt } from './sample-keys';
import type { ImportDraft } from './use-import-draft';

const ENCODINGS: Option<FileChoices['encoding']>[] = [
  { value: 'utf-8', label: 'UTF-8' },
  {
    value: 'windows-1252',
    label: 'Windows-1252',
    description: "Excel's plain CSV, in Western languages",
  },
  {
    value: 'utf-16le',
    label: 'UTF-16',
    description: "PowerShell's files, and Excel's Unicode Text",
  },
  { value: 'utf-16be', label: 'UTF-16, big-endian' },
];

const SEPARATORS: Option<FileChoices['separator']>[] = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: '\t', label: 'Tab' },
  { value: '|', label: 'Vertical bar' },
  { value: ', ', label: 'Comma and space' },
  { value: '; ', label: 'Semicolon and space' },
  { value: '', label: 'None', description: 'Each line is one cell' },
];

/** How the file becomes rows and columns. Only what applies to its format is offered. */
export function FileOptions({ draft, isPasted }: { draft: ImportDraft; isPasted: boolean }) {
  const { outline, choices, fault, choose } = draft;
  const { format, parts = [], topRows = [] } = outline ?? {};
  const partOptions: Option<string | null>[] = parts.map((name) => ({
    value: name,
    label: excerpt(name),
  }));
  if (format === 'json') {
    partOptions.push({
      value: null,
      label: 'The whole object',
      description: 'Each field is a key',
    });
  }
  const headerOptions = topRows.map(({ row, texts }) => ({
    value: row,
    label: `Row ${row}`,
    description: excerpt(texts.map(excerpt).join('  ·  ')),
  }));

  const rows = [
    !isPasted &&
      (format ? format !== 'xlsx' : fault?.kind === 'encoding' || !!choices.encoding) && (
        <ChoiceRow
          key="encoding"
          label="Encoding"
          options={ENCODINGS}
          value={choices.encoding ?? 'utf-8'}
          onChange={(encoding) => choose({ encoding })}
        />
      ),
    partOptions.length > 1 && (
      <ChoiceRow
        key="part"
        label={format === 'xlsx' ? 'Sheet' : 'Keys are in'}
        options={partOptions}
        value={choices.part ?? null}
        onChange={(part) => choose({ part })}
      />
    ),
    topRows.length > 0 && (
      <ChoiceRow
        key="header"
        label="Header"
        options={[{ value: 0, label: 'None', description: 'Every row is a key' }, ...headerOptions]}
        value={choices.headerRow}
        onChange={(headerRow) => choose({ headerRow })}
      />
    ),
    format === 'csv' && (
      <ChoiceRow
        key="separator"
        label="Separator"
        options={SEPARATORS}
        value={choices.separator}
        onChange={(separator) => choose({ separator })}
      />
    ),
  ].filter(Boolean);

  return rows.length > 0 && <Section title="How it is read">{rows}</Section>;
}
