import type { Lazy } from '../../time/slicing';
import type { InspectedValue } from '../detect-type';

/** The most that a decoder will produce. A few kilobytes of gzip can hold gigabytes. */
export const MAX_DECODED_BYTES = 5 * 1024 * 1024;

export type Decoder = {
  label: string;
  /** A quick look at the bytes. `decode` may still find them damaged. */
  fits(value: InspectedValue): boolean;
  /** Throws on damaged input, and a `TooLargeError` past the cap. */
  decode(value: InspectedValue): Lazy<never, Uint8Array>;
  /** Encodes new content in the same variant as `like`. A view that loses something has none. */
  encode?(content: Uint8Array, like: InspectedValue): Lazy<never, Uint8Array>;
  /** Whether `content` is all that `encoded` holds, where `decode` does not make sure of that. */
  holdsOnly?(encoded: Uint8Array, content: Uint8Array): Lazy<never, boolean>;
};

export class TooLargeError extends Error {}

export function checkDecodedSize(size: number) {
  if (size > MAX_DECODED_BYTES) throw new TooLargeError();
}

/** Whether a trial gives `true` rather than `false` or an error. */
export function succeeds(trial: () => boolean): boolean {
  try {
    return trial();
  } catch {
    return false;
  }
}

const CONTROL = /[^\t\n\r -~\u00a0-\ufffc]/;
const lenientDecoder = new TextDecoder();

/** Whether a sample reads as text. Its last character may be cut in two. */
export const readsAsText = (sample: Uint8Array) =>
  sample.length >= 4 && !CONTROL.test(lenientDecoder.decode(sample).slice(0, -1));
