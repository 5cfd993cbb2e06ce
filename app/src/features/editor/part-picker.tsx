import { findInParts, type PartPlace } from '@cloud-kv/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { formatCount, IconButton, Inline, SearchField, Stack, Text } from '../../ui';

type Props = { parts: readonly string[]; place: PartPlace; onGoTo: (place: PartPlace) => void };

/** Moves between the parts of a long text, one by one or to the next that holds some words. */
export function PartPicker({ parts, place, onGoTo }: Props) {
  const [query, setQuery] = useState('');
  const [isAbsent, setIsAbsent] = useState(false);
  const { index, offset } = place;
  const goToPart = (wanted: number) => onGoTo({ index: wanted, offset: 0 });

  function findNext() {
    const found = findInParts(parts, query, place);
    setIsAbsent(!found);
    if (found) onGoTo(found);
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
          disabled={index === 0 && offset === 0}
          onPress={() => goToPart(offset > 0 ? index : index - 1)}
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
            : `Part ${formatCount(index + 1)} of ${formatCount(parts.length)}${offset > 0 ? ', from the match' : ''}`}
        </Text>
        <IconButton
          label="Next part"
          icon={ChevronRight}
          disabled={index === parts.length - 1}
          onPress={() => goToPart(index + 1)}
        />
      </Inline>
    </Stack>
  );
}
