import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const baseUrl = webAddress
  .regex(/^[^?#@]*$/, 'must have no query, fragment or user name')
  .transform((url) => new URL(url).href.replace(/\/+$/, ''));

const settingsSchema = z.object({
  CLOUDFLARE_API_BASE_URL: baseUrl.optional(),
  CLOUDFLARE_OAUTH_BASE_URL: baseUrl.optional(),
  CLOUDFLARE_OAUTH_CLIENT_ID: z.string().optional(),
  CLOUDFLARE_OAUTH_REDIRECT_URI: webAddress.optional(),
  LICENCE_SERVER_URL: baseUrl.optional(),
  LICENCE_PUBLIC_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'must be the 64 hex digits that the licence server prints')
    .optional(),
  APP_IDENTIFIER: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must look like com.example.app')
    .optional(),
  APP_LINKS: z.stringbool({ error: 'must be 1 or 0' }).default(false),
  APP_SCHEME: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*$/, 'must be a lower-case URL scheme, without the colon')
    .default('cloudkv'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'),
  );
}
