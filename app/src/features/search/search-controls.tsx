import type { NameSyntax } from '@cloud-kv/core';
import { startTransition, useOptimistic, useState } from 'react';
import { Chip, Inline, SearchField, Segmented } from '../../ui';
import { EXPIRY_LABELS } from '../expiration';
import { countFilters, type Criteria } from './criteria';
import { FiltersSheet } from './filters-sheet';

const TARGETS = [
  { value: 'names', label: 'Names' },
  { value: 'values', label: 'Values' },
] as const;

const PLACEHOLDERS: Record<NameSyntax, string> = {
  substring: 'Part of a key name',
  glob: 'user:*:profile',
  regex: '^user:\\d+$',
};

type Props = {
  criteria: Criteria;
  /** The search began in a namespace, to which it can be kept. */
  hasHome: boolean;
  onChange: (change: Partial<Criteria>) => void;
  onSubmit: (text: string) => void;
};

export function SearchControls({ criteria, hasHome, onChange, onSubmit }: Props) {
  const { target, syntax, ignoreCase } = criteria;
  const [filtering, setFiltering] = useState(false);

  const syntaxChip = (label: string, value: NameSyntax) => (
    <Chip
      label={label}
      selected={syntax === value}
      onPress={() => onChange({ syntax: syntax === value ? 'substring' : value })}
    />
  );

  return (
    <>
      <SoughtField criteria={criteria} onChange={onChange} onSubmit={onSubmit} />
      <Segmented
        label="Search in"
        role="radio"
        options={TARGETS}
        value={target}
        onChange={(chosen) => onChange({ target: chosen })}
      />
      <Inline wrap style={{ rowGap: 0, marginVertical: -4 }}>
        <Chip
          label={filtersLabel(criteria)}
          selected={countFilters(criteria) > 0 || undefined}
          onPress={() => setFiltering(true)}
        />
        <Chip
          label="Ignore case"
          selected={ignoreCase}
          onPress={() => onChange({ ignoreCase: !ignoreCase })}
        />
        {target === 'names' && syntaxChip('Glob', 'glob')}
        {target === 'names' && syntaxChip('Regex', 'regex')}
      </Inline>
      {filtering && (
        <FiltersSheet
          filters={criteria}
          hasHome={hasHome}
          onApply={onChange}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}

function SoughtField({ criteria, onChange, onSubmit }: Omit<Props, 'hasHome'>) {
  const isNames = criteria.target === 'names';
  const [text, showText] = useOptimistic(criteria.text);

  function type(typed: string) {
    // A search of values costs reads, so its button must never be a keystroke behind.
    if (!isNames) return onChange({ text: typed });
    startTransition(() => {
      showText(typed);
      onChange({ text: typed });
    });
  }

  return (
    <SearchField
      label="Search for"
      placeholder={isNames ? PLACEHOLDERS[criteria.syntax] : 'Text inside a value'}
      autoFocus={countFilters(criteria) === 0}
      value={text}
      onChangeText={type}
      onSubmit={() => onSubmit(text)}
    />
  );
}

function filtersLabel(criteria: Criteria): string {
  const count = countFilters(criteria);
  const { expiry } = criteria;
  if (count === 1 && expiry === 'never') return 'Never expires';
  if (count === 1 && expiry && expiry !== 'some')
    return `Expires ${EXPIRY_LABELS[expiry].toLowerCase()}`;
  return count === 0 ? 'Filters' : `Filters (${count})`;
}
