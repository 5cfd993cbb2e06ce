const MAX_LEAF = 512;

// UTF-16 order is UTF-8 order once surrogates are moved above U+FFFF's neighbours, and back.
const HIGH_UNITS = /[\ud800-\uffff]/g;
const shiftUnits = (shift: (unit: number) => number) => (text: string) =>
  text.replace(HIGH_UNITS, (unit) => String.fromCharCode(shift(unit.charCodeAt(0))));
const toSortable = shiftUnits((unit) => (unit < 0xe000 ? unit + 0x2000 : unit - 0x800));
const fromSortable = shiftUnits((unit) => (unit < 0xf800 ? unit + 0x800 : unit - 0x2000));

/** Names in UTF-8 byte order, in short leaves so that a change never moves the whole list. */
export function createSortedNames() {
  const leaves: string[][] = [];

  function locate(sortable: string) {
    const above = firstWhere(leaves.length, (i) => (leaves[i]?.[0] ?? '') > sortable);
    const leafAt = Math.max(0, above - 1);
    const leaf = leaves[leafAt] ?? [];
    return { leafAt, leaf, at: firstWhere(leaf.length, (i) => (leaf[i] ?? '') >= sortable) };
  }

  return {
    /** The name must be absent. */
    add(name: string) {
      const sortable = toSortable(name);
      const { leafAt, leaf, at } = locate(sortable);
      leaves[leafAt] = leaf;
      leaf.splice(at, 0, sortable);
      if (leaf.length > MAX_LEAF) leaves.splice(leafAt + 1, 0, leaf.splice(MAX_LEAF / 2));
    },

    /** The name must be present. */
    remove(name: string) {
      const { leafAt, leaf, at } = locate(toSortable(name));
      leaf.splice(at, 1);
      if (leaf.length === 0) leaves.splice(leafAt, 1);
    },

    /** Up to `count` names that start with `prefix` and come after `after`. */
    range(prefix: string, after: string | null, count: number) {
      const start = toSortable(prefix);
      const names: string[] = [];
      let { leafAt, at } = locate(after === null ? start : `${toSortable(after)}\0`);
      for (let leaf = leaves[leafAt]; leaf; leaf = leaves[++leafAt], at = 0) {
        for (const sortable of leaf.slice(at)) {
          if (names.length === count || !sortable.startsWith(start)) return names;
          names.push(fromSortable(sortable));
        }
      }
      return names;
    },
  };
}

function firstWhere(length: number, holds: (index: number) => boolean) {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
