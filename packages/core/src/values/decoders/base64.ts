import { concatBytes, decodeAnyBase64 } from '../../model/bytes';
import { checkDecodedSize, readsAsText, succeeds, type Decoder } from './decoder';

const SAMPLE_CHARS = 1_024;
/** A multiple of four, so that each piece decodes alone. */
const CHARS_PER_STEP = 65_536;
const DATA_URL_START = /^data:[^,]{0,100};base64,/;
const ALPHABET = /^[\w+/\r\n-]{8,}={0,2}\s*$/;
/** Encoded bytes soon show all of these; a word, a path or a hex ID does not. */
const VARIETY = [/[g-z]/, /[G-Z]/, /[\d+/=]/];
const LEAST_BINARY_CHARS = 16;

const payloadOf = (text: string) => text.replace(DATA_URL_START, '').replace(/\s/g, '');

export const base64: Decoder = {
  label: 'base64',
  fits({ text, type }) {
    if (text === null || type !== 'text') return false;
    if (DATA_URL_START.test(text)) return true;
    const sample = text.slice(0, SAMPLE_CHARS);
    if (!ALPHABET.test(sample)) return false;
    const payload = payloadOf(sample);
    const whole = text.length > SAMPLE_CHARS ? payload.slice(0, payload.length & ~3) : payload;
    const isVaried =
      whole.length >= LEAST_BINARY_CHARS && VARIETY.every((kind) => kind.test(whole));
    return succeeds(() => readsAsText(decodeAnyBase64(whole)) || isVaried);
  },
  *decode({ text }) {
    const payload = payloadOf(text ?? '');
    checkDecodedSize((payload.length / 4) * 3);
    const pieces: Uint8Array[] = [];
    for (let at = 0; at < payload.length; at += CHARS_PER_STEP) {
      pieces.push(decodeAnyBase64(payload.slice(at, at + CHARS_PER_STEP)));
      yield null;
    }
    return concatBytes(pieces);
  },
};
