/** Every choice in a simulation comes from here, so its seed replays it. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x2c1b3c6d);

  function fraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability = 0.5) => fraction() < probability,
    pick: (choices) => choices[between(0, choices.length - 1)],
  };
}
