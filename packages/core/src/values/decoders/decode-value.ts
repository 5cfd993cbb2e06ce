import type { Lazy } from '../../time/slicing';
import { inspectValue, type InspectedValue } from '../detect-type';
import { base64 } from './base64';
import { deflate, gzip } from './compressed';
import { TooLargeError, type Decoder } from './decoder';
import { jwt, jwtExpiry } from './jwt';
import { messagePack } from './message-pack';

/** One encoding, and the value that it was taken off. */
export type Wrapping = { decoder: Decoder; encoded: InspectedValue };

export type Decoded =
  | {
      value: InspectedValue;
      /** The encodings that were taken off, outermost first. */
      wrappings: Wrapping[];
      /** Their labels. */
      layers: string[];
      /** Set for a JWT, whose signature is never checked. `expiry` is in Unix seconds. */
      token: { expiry: number | null } | null;
    }
  | { problem: string };

const DECODERS = [gzip, deflate, messagePack, jwt, base64];
const MOST_LAYERS = 3;

/** The decoders worth offering for these bytes. */
export const decodersFor = (value: InspectedValue) =>
  DECODERS.filter((decoder) => decoder.fits(value));

/** The encoding of this value that an edit can be stored in again, if it has one. */
export const editableEncoding = (value: InspectedValue): Decoder | undefined =>
  decodersFor(value).find((decoder) => decoder.encode);

/**
 * Decodes a value for viewing, and goes on while the result is binary that another decoder fits.
 */
export function* decodeValue(
  encoded: InspectedValue,
  decoder: Decoder,
  outer: Wrapping[] = [],
): Lazy<never, Decoded> {
  let value: InspectedValue;
  try {
    value = inspectValue(yield* decoder.decode(encoded));
  } catch (error) {
    return {
      problem:
        error instanceof TooLargeError
          ? `This ${decoder.label} value expands to more than 5 MB, the most that is decoded`
          : `This value is damaged, or is not ${decoder.label}`,
    };
  }
  const wrappings = [...outer, { decoder, encoded }];
  const layers = wrappings.map((wrapping) => wrapping.decoder.label);
  const [inner] = value.type === 'binary' && layers.length < MOST_LAYERS ? decodersFor(value) : [];
  if (inner) return yield* decodeValue(value, inner, wrappings);
  const isToken = decoder === jwt && value.type === 'json';
  return {
    value,
    wrappings,
    layers,
    token: isToken ? { expiry: jwtExpiry(value.text ?? '') } : null,
  };
}
