export { GoToField, GoToStatus } from './go-to-field';
export { useGoTo } from './go-to-state';
export { useFoundPlaces, type FoundPlace } from './use-found-places';
