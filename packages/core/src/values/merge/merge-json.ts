import { sameJson } from '../../model/same-json';
import { memberEnd, readContainer, rootOf, type Container, type Member } from '../json/container';
import { pathStep } from '../json/json-field';
import { compactJson } from '../json/json-text';
import { layOutAt, layoutOf, writeContainer, type Entry, type Layout } from '../json/layout';
import { isOpener } from '../json/tokens';
import { mapVersions, REMOVED, sideToTake, type Settle, type Side, type Versions } from './clash';
import { NEW, pairerFor, type Pairer } from './pair-members';

/** One member through the three versions: its index in each, or `NEW` where it is absent. */
type Slot = Versions<number> & { isReplaced: boolean };

/** `leader` is the side whose order stands, or `null` if their orders clash. */
type Level = { containers: Versions<Container>; slots: Record<Side, Slot[]>; leader: Side | null };

/** `id` follows the base, and `path` the value as it is now. */
type Place = { id: string; path: string; depth: number };

type Merge = {
  texts: Versions<string>;
  layout: Layout;
  /** Whether my values are spaced as theirs are. */
  fit: boolean;
  settle(place: Place, mine: string, theirs: string): Side;
};

/** Each level is a pass over what it holds, so anything deeper is merged as one part. */
const DEEPEST_MERGE = 50;

/** `null` for JSON too wide or too deep for `work`. */
function withinLimits<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

const sameMeaning = (a: string | null, b: string | null) =>
  withinLimits(() => sameJson(a, b)) ?? false;

const isRising = (slots: Slot[]) => slots.every((it, at) => !at || slots[at - 1]!.base < it.base);

/** The members of both sides, each in its own order. One that is in both is the same object. */
function lineUp(containers: Versions<Container>, pairer: Pairer): Record<Side, Slot[]> {
  const slot = (base: number): Slot => ({ base, mine: NEW, theirs: NEW, isReplaced: false });
  const kept = containers.base.members.map((_, at) => slot(at));
  const theirAdditions = new Map<string, Slot[]>();

  function slotsOf(side: Side, added: (identity: string) => Slot): Slot[] {
    const { origins, replaced } = pairer.pair(containers[side]);
    for (const at of replaced) kept[at]!.isReplaced = true;
    return origins.map((origin, at) => {
      const found = kept[origin] ?? added(pairer.identity(containers[side].members[at]!));
      found[side] = at;
      return found;
    });
  }

  const theirs = slotsOf('theirs', (identity) => {
    const same = theirAdditions.get(identity) ?? [];
    theirAdditions.set(identity, same);
    same.push(slot(NEW));
    return same.at(-1)!;
  });
  const mine = slotsOf('mine', (identity) => theirAdditions.get(identity)?.pop() ?? slot(NEW));
  return { mine, theirs };
}

/** The leading side's order, with what only the other has put after the member that it followed. */
function weave(slots: Record<Side, Slot[]>, leader: Side): Slot[] {
  const followers = new Map<Slot | null, Slot[]>();
  let anchor: Slot | null = null;
  for (const slot of slots[leader === 'mine' ? 'theirs' : 'mine']) {
    if (slot[leader] !== NEW) anchor = slot;
    else if (followers.has(anchor)) followers.get(anchor)!.push(slot);
    else followers.set(anchor, [slot]);
  }
  if (followers.size === 0) return slots[leader];

  // What was added at the end stays there, wherever the member before it has gone.
  const wasReordered = !isRising(slots[leader].filter(({ base }) => base !== NEW));
  const atEnd = (wasReordered && followers.get(anchor)) || [];
  if (wasReordered) followers.delete(anchor);

  const woven: Slot[] = [];
  let waiting = followers.get(null)?.slice() ?? [];
  for (const slot of slots[leader]) {
    const isOwnAddition = slot.base === NEW && (slot.mine === NEW || slot.theirs === NEW);
    if (!isOwnAddition) {
      for (const follower of waiting) woven.push(follower);
      waiting = followers.get(slot) ?? [];
    }
    woven.push(slot);
  }
  return woven.concat(waiting, atEnd);
}

/** The side whose order stands, or `null` if both reordered the members that they share. */
function leaderOf({ mine, theirs }: Record<Side, Slot[]>): Side | null {
  const isShared = (slot: Slot) => slot.base !== NEW && slot.mine !== NEW && slot.theirs !== NEW;
  const myOrder = mine.filter(isShared);
  if (isRising(myOrder)) return 'theirs';
  const theirOrder = theirs.filter(isShared);
  if (isRising(theirOrder)) return 'mine';
  return myOrder.every((slot, at) => slot === theirOrder[at]) ? 'theirs' : null;
}

/** Whether a side gave an object a name that it has already. Only their order says which counts. */
function repeatsAName({ members }: Container, slots: Slot[], { identity }: Pairer): boolean {
  const added = members.filter(({ name }, at) => name !== null && slots[at]!.base === NEW);
  if (added.length === 0) return false;
  const names = new Set(added.map(identity));
  return members.filter((member) => names.has(identity(member))).length > names.size;
}

/**
 * Spelling counts in my change, since I typed it, and not in theirs, which a parser may have made.
 */
function takeWhole(merge: Merge, members: Versions<Member | undefined>, place: Place): Side {
  const values = mapVersions(members, (member) => (member ? compactJson(member.value) : null));
  if (values.base === values.mine) return 'theirs';
  if (sameMeaning(values.base, values.theirs)) return 'mine';
  return (
    sideToTake(values, sameMeaning) ??
    merge.settle(place, values.mine ?? REMOVED, values.theirs ?? REMOVED)
  );
}

/** One level of all three versions, lined up, or `null` if they cannot be merged by member. */
function takeApart(
  { texts }: Merge,
  { base, mine, theirs }: Versions<Member | undefined>,
): Level | null {
  if (!base || !mine || !theirs) return null;
  const bracket = base.value[0];
  if (!isOpener(bracket) || mine.value[0] !== bracket || theirs.value[0] !== bracket) return null;
  const old = readContainer(texts.base, base.valueStart);
  const containers = {
    base: old,
    mine: readContainer(texts.mine, mine.valueStart, old),
    theirs: readContainer(texts.theirs, theirs.valueStart, old),
  };
  const pairer = pairerFor(containers);
  const slots = lineUp(containers, pairer);
  const leader = leaderOf(slots);
  const repeats = (side: Side) => repeatsAName(containers[side], slots[side], pairer);
  if (repeats('mine') || (leader !== 'theirs' && repeats('theirs'))) return null;
  return { containers, slots, leader };
}

function mergeLevel(merge: Merge, { containers, slots, leader }: Level, place: Place): string {
  const order = (side: Side) =>
    containers[side].members.map(({ name, value }) => name ?? compactJson(value)).join(', ');
  const orderPlace = { ...place, id: `${place.id} order`, path: `Order of ${place.path}` };
  const woven = weave(slots, leader ?? merge.settle(orderPlace, order('mine'), order('theirs')));

  const entries: Entry[] = [];
  for (const slot of woven) {
    const base = containers.base.members[slot.base];
    const mine = containers.mine.members[slot.mine];
    const theirs = containers.theirs.members[slot.theirs];
    if (base?.value === mine?.value) {
      if (theirs) entries.push({ had: slot.theirs });
      continue;
    }
    const { name } = (theirs ?? mine)!;
    const inner = {
      id: `${place.id}/${base ? slot.base : `+${slot.mine}`}`,
      path: place.path + pathStep({ name, index: theirs ? slot.theirs : slot.base }),
      depth: place.depth + 1,
    };
    const value = mergeMember(merge, { base, mine, theirs }, inner, slot.isReplaced);
    if (value !== undefined) entries.push(theirs ? { had: slot.theirs, value } : { name, value });
  }
  return writeContainer(containers.theirs, entries, merge);
}

/** The merged value of one member, or `undefined` if it is to go. */
function mergeMember(
  merge: Merge,
  members: Versions<Member | undefined>,
  place: Place,
  isReplaced = false,
): string | undefined {
  const { mine, theirs } = members;
  const { texts, layout, fit } = merge;
  const level =
    !isReplaced && place.depth < DEEPEST_MERGE && withinLimits(() => takeApart(merge, members));
  if (level) return mergeLevel(merge, level, place);
  if (takeWhole(merge, members, place) === 'theirs') return theirs?.value;
  return mine && theirs && !fit
    ? layOutAt(texts.theirs, theirs.valueStart, mine.value, layout)
    : mine?.value;
}

/** Makes my changes in their JSON, and leaves every other byte of it alone. */
export function mergeJson(texts: Versions<string>, part: 'Value' | 'Metadata', settle: Settle) {
  const { theirs } = texts;
  const layout = layoutOf(theirs);
  const roots = mapVersions(texts, rootOf);
  const merge: Merge = {
    texts,
    layout,
    fit: JSON.stringify(layout) === JSON.stringify(layoutOf(texts.mine)),
    settle({ id, path }, mine, theirs) {
      const label = path === '$' ? part : part === 'Value' ? path : `${part}: ${path}`;
      return settle({ id, label, mine, theirs });
    },
  };
  const merged = mergeMember(merge, roots, { id: part.toLowerCase(), path: '$', depth: 0 }) ?? '';
  return theirs.slice(0, roots.theirs.start) + merged + theirs.slice(memberEnd(roots.theirs));
}
