import { containsText } from '@cloud-kv/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { formatCount, IconButton, Inline, SearchField, Stack, Text } from '../../ui';

type Props = { parts: readonly string[]; index: number; onGoTo: (index: number) => void };

/** Moves between the parts of a long text, one by one or to the next that holds some words. */
export function PartPicker({ parts, index, onGoTo }: Props) {
  const [query, setQuery] = useState('');
  const [isAbsent, setIsAbsent] = useState(false);

  function findNext() {
    const matches = containsText(query, true);
    // The start of the next part is added, for words that lie across a cut.
    const holds = (part: string, i: number) =>
      matches(part + (parts[i + 1] ?? '').slice(0, query.length - 1));
    const later = parts.findIndex((part, i) => i > index && holds(part, i));
    const found = later >= 0 ? later : parts.findIndex(holds);
    setIsAbsent(found < 0);
    if (found >= 0) onGoTo(found);
  }

  return (
    <Stack gap="xs">
      <SearchField
        label="Find in value"
        value={query}
        onChangeText={(typed) => {
          setQuery(typed);
          setIsAbsent(false);
        }}
        onSubmit={() => query !== '' && findNext()}
      />
      <Inline>
        <IconButton
          label="Previous part"
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => onGoTo(index - 1)}
        />
        <Text
          variant="caption"
          color={isAbsent ? 'danger' : 'muted'}
          aria-live="polite"
          centered
          tabular
          style={{ flex: 1 }}
        >
          {isAbsent
            ? 'Not found in any part'
            : `Part ${formatCount(index + 1)} of ${formatCount(parts.length)}`}
        </Text>
        <IconButton
          label="Next part"
          icon={ChevronRight}
          disabled={index === parts.length - 1}
          onPress={() => onGoTo(index + 1)}
        />
      </Inline>
    </Stack>
  );
}
