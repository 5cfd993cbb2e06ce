import { isKeyName, placeId, type Namespace, type OpenKeyState } from '@cloud-kv/core';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import Database from 'lucide-react-native/icons/database';
import Folder from 'lucide-react-native/icons/folder';
import PinOff from 'lucide-react-native/icons/pin-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { proxy } from 'valtio';
import { openPlace } from '../../navigation';
import { onForegroundChange } from '../../platform/device-status';
import { useMarks } from '../../state/namespace-marks';
import {
  movePinToTop,
  reloadPins,
  unpin,
  useSavedPlaces,
  type SavedPlace,
} from '../../state/places';
import { currentApi } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  hairline,
  IconButton,
  Inline,
  makeStyles,
  Row,
  Section,
  space,
  StoredText,
  Text,
  visibleText,
} from '../../ui';
import { Age } from '../freshness';
import { describeMarks, EnvironmentBadge } from '../labels';
import { PinnedKey } from './pinned-key';
import { placeName, useFullTitle } from './place-row';

/** A longer title goes under its label, where it has the whole line. */
const SHORT_TITLE = 14;

/** The pins, each namespace's together under its label. Keys are read while this is mounted. */
export function PinnedSection() {
  const { pins } = useSavedPlaces();
  const [isArranging, setIsArranging] = useState(false);
  useEffect(() => onForegroundChange((isBack) => void (isBack && reloadPins())), []);
  if (pins.length === 0) {
    if (isArranging) setIsArranging(false);
    return null;
  }

  const namespaceIds = [...new Set(pins.map(({ namespace }) => namespace.id))];
  return (
    <Section
      title="Pinned"
      action={
        <IconButton
          label={isArranging ? 'Finish arranging' : 'Arrange pins'}
          icon={isArranging ? Check : SlidersHorizontal}
          color={isArranging ? 'accent' : 'muted'}
          size={18}
          onPress={() => setIsArranging(!isArranging)}
        />
      }
    >
      {namespaceIds.map((id) => (
        <PinGroup
          key={id}
          pins={pins.filter(({ namespace }) => namespace.id === id)}
          isArranging={isArranging}
        />
      ))}
    </Section>
  );
}

function PinGroup({ pins, isArranging }: { pins: SavedPlace[]; isArranging: boolean }) {
  const styles = useStyles();
  const { namespace, isGone } = pins[0]!;
  const marks = describeMarks(useMarks()(namespace));
  const names = pins.flatMap(({ place }) => (isKeyName(place) && !isGone ? place.name : []));
  const fullTitle = useFullTitle(namespace);
  const isShort = fullTitle.length <= SHORT_TITLE || marks.length === 0;
  const title = (
    <StoredText text={fullTitle} variant="monoSmall" wrap numberOfLines={3} style={styles.bold} />
  );

  return (
    <View role="group" aria-label={[`Pins in ${visibleText(fullTitle)}`, ...marks].join(', ')}>
      <View style={styles.heading}>
        <Inline gap="none" wrap style={styles.line}>
          <EnvironmentBadge namespace={namespace} />
          {isShort && title}
          <View style={styles.age}>
            {isGone ? (
              <Text variant="caption" color="danger">
                Deleted, or out of reach
              </Text>
            ) : (
              <OldestAge namespace={namespace} names={names} />
            )}
          </View>
        </Inline>
        {!isShort && title}
      </View>
      {pins.map((pin) => {
        const { place } = pin;
        const controls = (isArranging || isGone) && <PinControls {...pin} />;
        return isKeyName(place) && !isGone ? (
          <PinnedKey key={placeId(place)} namespace={namespace} place={place} controls={controls} />
        ) : (
          <PlainPin key={placeId(place)} {...pin} controls={controls} />
        );
      })}
    </View>
  );
}

/** How old the oldest of these values is. */
function OldestAge({ namespace, names }: { namespace: Namespace; names: string[] }) {
  const namesAsText = JSON.stringify(names);
  const states = useMemo(() => {
    const stateOf = (name: string) => currentApi().store.openKey(namespace, name).state;
    return proxy<OpenKeyState[]>((JSON.parse(namesAsText) as string[]).map(stateOf));
  }, [namespace, namesAsText]);
  const readAt = Math.min(...useSnapshotInSlices(states).map(({ shownAt }) => shownAt ?? Infinity));
  return readAt < Infinity && <Age verb="Checked" at={readAt} />;
}

/** A pin with no value to show: a branch, a namespace, or a key whose namespace has gone. */
function PlainPin({ controls, ...pin }: SavedPlace & { controls: ReactNode }) {
  const { namespace, place, isGone } = pin;
  const name = placeName(namespace, place);
  const isWhole = !isKeyName(place) && place.segments.length === 0;
  return (
    <Row
      label={`Pinned: ${visibleText(name)}`}
      icon={isKeyName(place) ? undefined : isWhole ? Database : Folder}
      title={isWhole ? 'All keys' : <StoredText text={name} />}
      chevron={!controls}
      action={controls}
      disabled={isGone}
      onPress={() => openPlace(place)}
    />
  );
}

function PinControls({ namespace, place, isGone }: SavedPlace) {
  const name = visibleText(placeName(namespace, place));
  return (
    <>
      {!isGone && (
        <IconButton
          label={`Move ${name} to the top`}
          icon={ArrowUpToLine}
          size={18}
          onPress={() => movePinToTop(place)}
        />
      )}
      <IconButton label={`Unpin ${name}`} icon={PinOff} size={18} onPress={() => unpin(place)} />
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  heading: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: theme.raised,
    borderBottomWidth: hairline,
    borderColor: theme.border,
  },
  line: { columnGap: space.sm },
  bold: { fontWeight: '700' },
  age: { marginLeft: 'auto' },
}));
