// What the words of a name suggest about the thing that bears it.

export const ENVIRONMENTS = ['production', 'staging', 'development'] as const;
export type Environment = (typeof ENVIRONMENTS)[number];

/** In lower case, with one space between them: `stripeAPIKey_v2` is `stripe api key v 2`. */
const wordsOf = (name: string) =>
  (name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? []).join(' ').toLowerCase();

/** wrangler's title for the namespace that stands in for a binding in `wrangler dev`. */
const WRANGLER_PREVIEW = /[A-Z\d]_preview$/;
const BEFORE_PRODUCTION = /\b(pre|non) ?prod(uction)?\b/g;

/** The riskiest comes first, since taking production for anything else is the costly mistake. */
const ENVIRONMENT_WORDS: [Environment, RegExp][] = [
  ['production', /\b(production|prod|prd|live)\b/],
  ['staging', /\b(staging|stage|stg|uat|qa)\b/],
  ['development', /\b(development|develop|dev|sandbox)\b/],
];

/** What a namespace's title says of it, or `null` if it says nothing. */
export function guessEnvironment(title: string): Environment | null {
  if (WRANGLER_PREVIEW.test(title)) return 'development';
  const words = wordsOf(title).replace(BEFORE_PRODUCTION, 'staging');
  return ENVIRONMENT_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

const SECRET_WORDS =
  /(secret|token|password|passwd|passphrase|credential)s?\b|\b(pass|pwd|jwt|bearer|o?auth|authorization|cookie|session|dsn|pem|webhook)s?\b|\b(api|access|private|signing|encryption|master|license|licence|ssh|hmac) ?keys?\b|\w keys?\b/;

/** Whether a key or a field of this name should have its value masked until it is asked for. */
export const suggestsSecret = (name: string) => SECRET_WORDS.test(wordsOf(name));
