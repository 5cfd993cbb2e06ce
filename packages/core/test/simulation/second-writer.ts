import { randomChange, randomName, stateIn } from './data';
import { TITLES, titleState } from './history';

const MAX_STRIKES = 30;

/** Someone else, who writes at any time and likes the keys that the app is working on. */
export function startSecondWriter(world, eagerness) {
  const { random, clock, standIn, history, store, otherStore, spareStore, inSeconds } = world;
  let left = MAX_STRIKES;

  function chooseKey() {
    const { effects = [] } = world.changes.at(-1) ?? {};
    if (effects.length > 0 && random.chance(0.6)) {
      const { key, source = key } = random.pick(effects);
      return random.pick([key, source]);
    }
    if (random.chance(0.6)) return history.key(store, random.pick(world.favourites));
    const where = random.pick([store, store, otherStore]);
    return history.key(where, randomName(random, history.keysIn(where).length));
  }

  function chooseState(key) {
    const current = stateIn(key.store, key.name);
    const { source } = world.changes.at(-1)?.effects?.find((effect) => effect.key === key) ?? {};
    return random.pick([
      () => null,
      () => key.versions.at(-2)?.state ?? null,
      () => random.pick(key.versions).state,
      () => randomChange(random, inSeconds(0), current),
      () => randomChange(random, inSeconds(0), current),
      () => randomChange(random, inSeconds(0), source?.versions.at(-1).state),
      () => (source ?? key).versions.at(-1).state,
    ])();
  }

  function strikeNamespace() {
    if (!standIn.main.namespaces.has(spareStore.id)) return;
    if (random.chance()) history.write(history.titleKey(spareStore), titleState(`TITLE ${left}`));
    else history.write(history.key(spareStore, `gained ${left}`), titleState('value'));
  }

  function strike(key = chooseKey()) {
    if (left <= 0) return;
    left--;
    if (key.store === TITLES) return strikeNamespace();
    const state = chooseState(key);
    const hasExpired = (state?.expiration ?? Infinity) <= inSeconds(0);
    const { value, expiration, metadata } = state ?? {};
    // Nobody removes the key from which the app learns of a server without the header.
    if (key.name !== '#lasting')
      history.write(key, state && !hasExpired ? { value, expiration, metadata } : null);
  }

  /** Just before a request is served, just after, or when a look that it made has grown old. */
  standIn.intercept((request) => {
    const isWrite = request.call === 'bulk-put' || request.call === 'bulk-delete';
    if (!random.chance(isWrite ? 4 * eagerness : eagerness)) return;
    if (random.chance(0.2)) return strike();
    clock.setTimer(random.pick([0, 0, random.between(0, 2000), random.between(0, 70_000)]), () => {
      const where = [store, otherStore].find(({ id }) => id === request.namespaceId);
      const hasKeys = where && request.keys.length > 0 && random.chance(0.7);
      strike(hasKeys ? history.key(where, random.pick(request.keys)) : undefined);
    });
  });

  return {
    /** The user is about to do nothing for so long. */
    usePause(ms) {
      for (let turns = eagerness > 0 ? random.between(0, 3) : 0; turns > 0; turns--) {
        clock.setTimer(random.pick([0, random.between(0, ms)]), strike);
      }
    },
    stop: () => void (left = 0),
  };
}
