/** A key, or a branch of a namespace's tree. The branch with no segments is the namespace. */
export type Place = KeyName | Branch;

export type KeyName = { namespaceId: string; name: string };
export type Branch = { namespaceId: string; segments: readonly string[] };

export const isKeyName = (place: Place): place is KeyName => 'name' in place;

export const placeId = (place: Place) =>
  JSON.stringify([place.namespaceId, isKeyName(place) ? place.name : place.segments]);

export const isSamePlace = (a: Place, b: Place) => placeId(a) === placeId(b);
