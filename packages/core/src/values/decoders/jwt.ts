import { z } from 'zod';
import { decodeAnyBase64, decodeUtf8, encodeUtf8 } from '../../model/bytes';
import { isJson } from '../detect-type';
import { succeeds, type Decoder } from './decoder';

const TOKEN = /^(?:Bearer |")?(eyJ[\w-]+)\.([\w-]+)\.[\w-]*"?\s*$/;
const LONGEST_TOKEN = 65_536;

/** The header and the claims as one JSON text, each as the token holds it. */
function readToken(text: string | null): string | null {
  const parts = text !== null && text.length <= LONGEST_TOKEN ? TOKEN.exec(text) : null;
  const [header, claims] = parts?.slice(1).map((part) => decodeUtf8(decodeAnyBase64(part))) ?? [];
  if (!header || !claims || !isJson(header) || !isJson(claims)) return null;
  return `{"header":${header},"claims":${claims}}`;
}

/** Shows what a token says. It has no key, so it cannot tell whether that is true. */
export const jwt: Decoder = {
  label: 'JWT',
  fits: ({ text }) => succeeds(() => readToken(text) !== null),
  *decode({ text }) {
    return encodeUtf8(readToken(text) ?? '');
  },
};

/** No later than a `Date` can hold. */
const withExpiry = z.object({ claims: z.object({ exp: z.number().min(0).max(8.64e12) }) });

/** When a token that `jwt` decoded expires, in Unix seconds. */
export const jwtExpiry = (decoded: string) =>
  withExpiry.safeParse(JSON.parse(decoded)).data?.claims.exp ?? null;
