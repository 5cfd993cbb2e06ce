export { PinnedSection } from './pinned-section';
export { placeName, PlaceRow } from './place-row';
export { RecentSection } from './recent-section';
export { useNoteOpenedKey, usePinItem } from './use-pins';
export { FlagSwitch, MASK, RevealButton } from './value-controls';
