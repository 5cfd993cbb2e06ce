export { GoToField } from './go-to-field';
export { useGoTo } from './go-to-state';
export { GoToStatus } from './go-to-status';
export { useFoundPlaces, type FoundPlace } from './use-found-places';
