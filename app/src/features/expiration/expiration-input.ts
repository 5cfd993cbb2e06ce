import { expiryProblem, type Expiry, type ExpiryRange } from '@cloud-kv/core';
import { z } from 'zod';

const AN_HOUR_MS = 3_600_000;

/** Each mode keeps what was entered for it. `at` is in milliseconds. */
const shape = z.object({ mode: z.enum(['none', 'at', 'ttl']), at: z.number(), ttl: z.string() });
export type ExpirationInput = z.infer<typeof shape>;

export const expirationSchema = (serverNow: () => number) =>
  shape.superRefine((input, context) => {
    const message = expiryProblem(toExpiry(input), serverNow());
    if (message) context.addIssue({ code: 'custom', message });
  });

/** The input for a key's `expiration`. The modes that are not in use start at one hour. */
export function expirationInput(expiration: number | null, now: number): ExpirationInput {
  const inAnHour = Math.ceil((now + AN_HOUR_MS) / 60_000) * 60_000;
  return expiration === null
    ? { mode: 'none', at: inAnHour, ttl: '3600' }
    : { mode: 'at', at: expiration * 1000, ttl: '3600' };
}

export function toExpiry({ mode, at, ttl }: ExpirationInput): Expiry {
  if (mode === 'ttl') return { expiration: null, ttl: /^\s*\d+\s*$/.test(ttl) ? Number(ttl) : NaN };
  return { expiration: mode === 'at' ? Math.floor(at / 1000) : null };
}

export const EXPIRY_LABELS: Record<ExpiryRange, string> = {
  hour: 'Within an hour',
  day: 'In 1 to 24 hours',
  week: 'In 1 to 7 days',
  later: 'After 7 days',
  never: 'Never',
};
