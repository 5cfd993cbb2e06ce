import { placeId } from '@cloud-kv/core';
import Pin from 'lucide-react-native/icons/pin';
import X from 'lucide-react-native/icons/x';
import { clearRecents, RECENTS_SHOWN, useSavedPlaces, type SavedPlace } from '../../state/places';
import { IconButton, Section, visibleText } from '../../ui';
import { placeName, PlaceRow } from './place-row';
import { usePinItem } from './use-pins';

export function RecentSection() {
  const { recents } = useSavedPlaces();
  if (recents.length === 0) return null;
  return (
    <Section
      title="Recent"
      action={
        <IconButton
          label="Forget recent keys"
          icon={X}
          color="muted"
          size={18}
          onPress={clearRecents}
        />
      }
    >
      {recents.slice(0, RECENTS_SHOWN).map((recent) => (
        <RecentRow key={placeId(recent.place)} {...recent} />
      ))}
    </Section>
  );
}

function RecentRow({ namespace, place }: SavedPlace) {
  const { disabled, onPress } = usePinItem(namespace, place);
  return (
    <PlaceRow
      {...{ namespace, place }}
      kind="Recent"
      action={
        <IconButton
          label={`Pin ${visibleText(placeName(namespace, place))}`}
          icon={Pin}
          color="muted"
          size={18}
          {...{ disabled, onPress }}
        />
      }
    />
  );
}
