// Which member of an edited object or array is which of the original's. A wrong answer would put
// an edit on the wrong item, so what is not plainly the same item counts as its replacement.

import { matchItems } from '../diff/match-items';
import { plainName, readContainer, type Container, type Member } from '../json/container';
import { compactJson } from '../json/json-text';
import { isOpener } from '../json/tokens';
import type { Versions } from './clash';

export type Pairing = {
  /** For each member of the edited container, its index in the base, or `NEW`. */
  origins: number[];
  /** The indexes in the base whose partner stands in their place, but may be another thing. */
  replaced: Set<number>;
};

/** How one container's members are told apart. */
export type Pairer = {
  pair(edited: Container): Pairing;
  /** The same for two members that the two sides added, if they are one and the same. */
  identity(member: Member): string;
};

export const NEW = -1;

/** Names that say which item this is, the surest first. */
const ID_NAMES = [/^_?(?:id|uuid)$/i, /^(?:key|slug|sku|name)$/i, /[_-]id$|Id$|ID$/];
const SAMPLE_ITEMS = 100;

const tokensOf = ({ value }: Member) => (isOpener(value[0]) ? compactJson(value) : value);
const nameOf = ({ name }: Member) => plainName(name!);

/** Repeats of a name pair up from the last, which is the one that a parser keeps. */
function byName(base: Container): Pairer {
  const lastOfName = new Map<string, number>();
  const earlier = base.members.map((member, at) => {
    const name = nameOf(member);
    const before = lastOfName.get(name) ?? NEW;
    lastOfName.set(name, at);
    return before;
  });
  return {
    identity: nameOf,
    pair({ members }) {
      const unpaired = new Map(lastOfName);
      const origins = new Array<number>(members.length);
      for (let at = members.length - 1; at >= 0; at--) {
        const name = nameOf(members[at]!);
        const origin = (origins[at] = unpaired.get(name) ?? NEW);
        if (origin !== NEW) unpaired.set(name, earlier[origin]!);
      }
      return { origins, replaced: new Set() };
    },
  };
}

/** An item's own members, by name or index. */
function fieldsOf({ value }: Member): Map<string, string> {
  const members = isOpener(value[0]) ? readContainer(value, 0).members : [];
  return new Map(members.map((it, at) => [it.name ? nameOf(it) : String(at), tokensOf(it)]));
}

/** The fields that tell a list's items apart: an ID, or else every text that differs in each. */
function namingFields({ members }: Container): string[] {
  const sample = members.slice(0, SAMPLE_ITEMS).map(fieldsOf);
  const [first = new Map<string, string>()] = sample;
  const distinct = [...first.keys()].filter(
    (name) => new Set(sample.map((fields) => fields.get(name))).size === sample.length,
  );
  const [id] = ID_NAMES.flatMap((pattern) => distinct.filter((name) => pattern.test(name)));
  return id === undefined ? distinct.filter((name) => first.get(name)?.[0] === '"') : [id];
}

function keepsHalfItsFields(before: Member, after: Member): boolean {
  const [old, fresh] = [fieldsOf(before), fieldsOf(after)];
  const kept = [...old].filter(([name, value]) => fresh.get(name) === value).length;
  return kept * 2 >= old.size;
}

/** The index that has each key, or `NEW` where several do. */
function indexByKey(indexes: number[], keyAt: (at: number) => string): Map<string, number> {
  const found = new Map<string, number>();
  for (const at of indexes) {
    const key = keyAt(at);
    found.set(key, found.has(key) ? NEW : at);
  }
  return found;
}

/** The runs of `indexes`, each under the base's index of the paired item that it follows. */
function runsOf(indexes: number[], originAt: (at: number) => number): Map<number, number[]> {
  const runs = new Map<number, number[]>();
  let run: number[] = [];
  for (const at of indexes) {
    if (run.at(-1) !== at - 1) runs.set(at === 0 ? NEW : originAt(at - 1), (run = []));
    run.push(at);
  }
  return runs;
}

function byContent({ base, theirs }: Versions<Container>): Pairer {
  const old = base.members;
  const naming = namingFields(old.length > 0 ? base : theirs);

  function identity(item: Member): string {
    const fields = naming.length > 0 ? fieldsOf(item) : null;
    const names = naming.map((name) => fields?.get(name));
    return fields && !names.includes(undefined) ? `#${names.join()}` : tokensOf(item);
  }

  function pair({ members }: Container): Pairing {
    const origins = new Array<number>(members.length).fill(NEW);
    const isPaired = new Uint8Array(old.length);
    const replaced = new Set<number>();
    const link = (from: number, to: number) => {
      origins[to] = from;
      isPaired[from] = 1;
    };

    const most = Math.min(old.length, members.length);
    let head = 0;
    for (; head < most && old[head]!.value === members[head]!.value; head++) link(head, head);
    let [from, to] = [old.length - 1, members.length - 1];
    while (Math.min(from, to) >= head && old[from]!.value === members[to]!.value) {
      link(from--, to--);
    }
    let oldLeft = Array.from({ length: from + 1 - head }, (_, at) => head + at);
    let newLeft = Array.from({ length: to + 1 - head }, (_, at) => head + at);

    // An item that is the only one of its kind is found wherever it has moved.
    for (const keyOf of [(item: Member) => item.value, identity, tokensOf]) {
      const oldByKey = indexByKey(oldLeft, (at) => keyOf(old[at]!));
      for (const [key, at] of indexByKey(newLeft, (it) => keyOf(members[it]!))) {
        const origin = oldByKey.get(key) ?? NEW;
        if (origin !== NEW && at !== NEW) link(origin, at);
      }
      oldLeft = oldLeft.filter((at) => !isPaired[at]);
      newLeft = newLeft.filter((at) => origins[at] === NEW);
    }

    // The rest are known only by their place.
    const oldRuns = runsOf(oldLeft, (at) => at);
    for (const [follows, run] of runsOf(newLeft, (at) => origins[at]!)) {
      const before = (oldRuns.get(follows) ?? []).map((at) => ({ at, item: old[at]! }));
      const after = run.map((at) => ({ at, item: members[at]! }));
      const stretches =
        before.length === after.length
          ? [{ before, after }]
          : matchItems(before, after, ({ item }) => tokensOf(item));
      const isInPlace = naming.length === 0 && before.length === 1 && after.length === 1;
      for (const stretch of stretches) {
        stretch.before.slice(0, stretch.after.length).forEach(({ at, item }, offset) => {
          const partner = stretch.after[offset]!;
          link(at, partner.at);
          if (!isInPlace || !keepsHalfItsFields(item, partner.item)) replaced.add(at);
        });
      }
    }
    return { origins, replaced };
  }

  return { identity, pair };
}

const BY_PLACE: Pairer = {
  identity: tokensOf,
  pair: ({ members }) => ({ origins: [...members.keys()], replaced: new Set() }),
};

/**
 * In `[10, 20]` or `["on", "on", "off"]` the place says what an item is, and its value does not.
 */
function isTuple({ base: { members }, mine, theirs }: Versions<Container>): boolean {
  if (members.length !== mine.members.length || members.length !== theirs.members.length) {
    return false;
  }
  if (members.some(({ value }) => isOpener(value[0]))) return false;
  const texts = members.flatMap(({ value }) => (value[0] === '"' ? value : []));
  return texts.length === 0 || new Set(texts).size < texts.length;
}

export function pairerFor(containers: Versions<Container>): Pairer {
  const { base } = containers;
  if (base.text[base.open] === '{') return byName(base);
  return isTuple(containers) ? BY_PLACE : byContent(containers);
}
