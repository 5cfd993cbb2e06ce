import { isSamePlace, type KeyName, type Namespace, type Place } from '@cloud-kv/core';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useEffect, useEffectEvent } from 'react';
import { MAX_PINS, noteOpened, pin, unpin, useSavedPlaces } from '../../state/places';
import { offerToRemember } from '../../state/remembered';
import { useNamespace } from '../../state/session';
import { showToast, type MenuItem } from '../../ui';

/** "Pin", or "Unpin" for a place that is pinned. */
export function usePinItem(namespace: Namespace, place: Place): MenuItem {
  const { pins } = useSavedPlaces();
  if (pins.some((it) => isSamePlace(it.place, place))) {
    return { label: 'Unpin', icon: PinOff, onPress: () => unpin(place) };
  }
  const isFull = pins.length >= MAX_PINS;
  return {
    label: 'Pin',
    description: isFull ? `There is room for ${MAX_PINS} pins. Unpin one first` : undefined,
    icon: Pin,
    disabled: isFull,
    onPress() {
      pin(namespace, place);
      showToast('Pinned to the Sidebar');
      offerToRemember();
    },
  };
}

/** Counts the key that is open among the recent ones, once its namespace is known. */
export function useNoteOpenedKey(key: KeyName | undefined): void {
  const namespace = useNamespace(key?.namespaceId);
  const note = useEffectEvent(() => key && namespace && noteOpened(namespace, key));
  useEffect(() => note(), [namespace?.id, key?.name]);
}
