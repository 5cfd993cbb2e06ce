import { bytesOf, statesIn } from './data';

/** Someone else who writes to the namespaces, and the record of all that the app did not cause. */
export function createSecondWriter({ random, clock, standIn, store, otherStore, note }) {
  const stores = [store, otherStore];
  const initial = new Map(stores.map((it) => [it, statesIn(it)]));
  const changes = new Map(stores.map((it) => [it, new Map()]));
  const changesTo = (target, name) => changes.get(target).get(name) ?? [];
  const held = (target, name) => [
    initial.get(target).get(name) ?? null,
    ...changesTo(target, name).map(({ state }) => state),
  ];
  let written = 0;

  return {
    /** The states that a key has held other than by the app's doing, oldest first. */
    held,
    lastChange: (target, name) => changesTo(target, name).at(-1),
    names: (target) => [...initial.get(target).keys(), ...changes.get(target).keys()],

    /**
     * Changes a value or deletes a key. Metadata and expiration stay, because KV gives no way to
     * read them together with the value, and so the app promises nothing of such a mix.
     */
    strike(target, name) {
      const [first] = held(target, name);
      const state = random.chance(0.25)
        ? null
        : { expiration: null, metadata: null, ...first, value: `second writer ${written++}` };
      const { listLagMs, readLagMs } = standIn.switches;
      target.store.write(
        name,
        state && { ...state, value: bytesOf(state) },
        Math.max(listLagMs, readLagMs),
      );
      changes.get(target).set(name, [...changesTo(target, name), { at: clock.now(), state }]);
      note(`the second writer changes ${name}`, state);
    },
  };
}
