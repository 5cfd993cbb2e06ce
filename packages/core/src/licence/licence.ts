import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/curves/utils.js';
import { z } from 'zod';
import { decodeAnyBase64, decodeUtf8, encodeUtf8 } from '../model/bytes';

const MESSAGES = {
  unavailable: 'Purchase unavailable, try later',
  'too-many-tries': 'Too many tries. Wait a minute, then try again.',
  'malformed-code':
    'A license code has 20 letters and digits. Copy it from Settings on your other device.',
  'unknown-code': 'No license has this code. Check it in Settings on your other device.',
  untrusted: 'This license was not signed by the server that this app trusts.',
  'not-saved': 'This device would not save it. Nothing is lost: try again.',
};

type LicenceErrorKind = keyof typeof MESSAGES;

/** Its message is for the user. */
export class LicenceError extends Error {
  override name = 'LicenceError';
  readonly kind: LicenceErrorKind;

  constructor(kind: LicenceErrorKind) {
    super(MESSAGES[kind]);
    this.kind = kind;
  }
}

const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** A code as someone types or pastes it. The server forgives case and look-alike letters. */
export const licenceCode = z
  .string()
  .overwrite((typed) => typed.replace(SEPARATORS, ''))
  .regex(/^[0-9A-TV-Z]{20}$/i, new LicenceError('malformed-code').message);

export type Licence = {
  code: string;
  signedToken: string;
  /** Unix seconds. */
  issuedAt: number;
};

const TOKEN = /^([\w-]{1,256})\.([\w-]{1,1024})\.([\w-]{86})$/;

const headerSchema = z.object({ alg: z.literal('EdDSA') });
const claimsSchema = z.object({ sub: z.string().min(1), pro: z.literal(true), iat: z.number() });

/**
 * The licence that a token proves, or `null`. It needs no network and no clock.
 * The signature is always checked as Ed25519, whatever the token's header asks for.
 */
export function verifyLicence(signedToken: string, publicKeyHex: string): Licence | null {
  const [, header, claims, signature] = TOKEN.exec(signedToken) ?? [];
  if (!header || !claims || !signature) return null;
  try {
    const signed = encodeUtf8(`${header}.${claims}`);
    if (!ed25519.verify(decodeAnyBase64(signature), signed, hexToBytes(publicKeyHex))) return null;
    headerSchema.parse(parsePart(header));
    const { sub, iat } = claimsSchema.parse(parsePart(claims));
    return { code: sub, signedToken, issuedAt: iat };
  } catch {
    return null;
  }
}

const parsePart = (part: string): unknown => JSON.parse(decodeUtf8(decodeAnyBase64(part)) ?? '');
