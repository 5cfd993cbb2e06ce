/** For an index that the caller knows to be in range. */
export function itemAt<T>(items: ArrayLike<T>, index: number): T {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No row ${index} in this plan`);
  return item;
}
