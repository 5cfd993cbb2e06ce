import { ed25519 } from '@noble/curves/ed25519.js';
import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { verifyLicence } from './licence';
import fc from 'fast-check';
// The server's own tests hold its signer to this file, byte for byte.
import signedByGo from '../../../../server/token/testdata/licence.json';

const { token, publicKey, code, issuedAt } = signedByGo;
const [header = '', claims = '', signature = ''] = token.split('.');
const SERVER_SEED = new Uint8Array(32);

const encode = (json: object) => Buffer.from(JSON.stringify(json)).toString('base64url');
const sign = (text: string, seed = SERVER_SEED) =>
  `${text}.${Buffer.from(ed25519.sign(Buffer.from(text), seed)).toString('base64url')}`;

describe('verifyLicence', () => {
  it('accepts a token that the Go server signed', () => {
    expect(verifyLicence(token, publicKey)).toEqual({ code, issuedAt, signedToken: token });
    expect(sign(`${header}.${claims}`)).toBe(token);
  });

  const none = `${encode({ alg: 'none' })}.${claims}`;
  const hmac = `${encode({ alg: 'HS512' })}.${claims}`;

  it.each([
    ['altered claims', `${header}.${encode({ iat: issuedAt, pro: true, sub: 'X' })}.${signature}`],
    ['another key', sign(`${header}.${claims}`, new Uint8Array(32).fill(1))],
    ['alg: none', `${none}.`],
    ['alg: none with a borrowed signature', `${none}.${signature}`],
    ['alg: none, even when properly signed', sign(none)],
    [
      'an HMAC keyed by the public key',
      `${hmac}.${createHmac('sha512', publicKey).update(hmac).digest('base64url')}`,
    ],
    ['a token that does not grant Pro', sign(`${header}.${encode({ iat: issuedAt, sub: code })}`)],
    ['a fourth part', `${token}.x`],
    ['nothing', ''],
    ['megabytes of text', 'a'.repeat(5_000_000)],
  ])('refuses %s', (_, forged) => {
    expect(verifyLicence(forged, publicKey)).toBeNull();
  });

  it('refuses a change to any one character', () => {
    // The last character also holds four bits that are not part of the signature.
    const place = fc.nat(token.length - 2);
    fc.assert(
      fc.property(place, fc.constantFrom(...'Aa0_-.= '), (at, character) => {
        fc.pre(token[at] !== character);
        const changed = token.slice(0, at) + character + token.slice(at + 1);
        expect(verifyLicence(changed, publicKey)).toBeNull();
      }),
      { seed: 1 },
    );
  });

  it('refuses everything under a damaged public key', () => {
    expect(verifyLicence(token, 'not hex')).toBeNull();
  });
});
