const GIVEN_NAMES =
  'ada amir bea chen dara eli farah gus hana ines jun kofi lena mateo nia omar priya rosa sven tomas'.split(
    ' ',
  );
const FAMILY_NAMES =
  'abara berg costa diaz evans fischer garcia haddad ito jensen khan lopez moreau novak okafor park quinn rossi silva tanaka'.split(
    ' ',
  );

export const HOUR = 3600;
export const DAY = 24 * HOUR;

export const json = (value: unknown) => JSON.stringify(value);

/** Spreads consecutive numbers over 32 bits, so that the demo looks random and never changes. */
export function scramble(n: number) {
  const once = Math.imul(n + 1, 0x9e3779b1);
  const twice = Math.imul(once ^ (once >>> 15), 0x85ebca6b);
  return (twice ^ (twice >>> 13)) >>> 0;
}

export const pick = (choices: readonly string[], n: number) =>
  choices[scramble(n) % choices.length] ?? '';

export const hex = (n: number) => scramble(n).toString(16).padStart(8, '0');

const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** Each ID has its own address. */
export function customer(id: number) {
  const given = pick(GIVEN_NAMES, id);
  const family = pick(FAMILY_NAMES, id * 31);
  return {
    name: `${capitalise(given)} ${capitalise(family)}`,
    email: `${given}.${family}${id}@example.com`,
  };
}
