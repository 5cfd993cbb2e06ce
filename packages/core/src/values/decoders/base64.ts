import { concatBytes, decodeAnyBase64, encodeBase64, encodeUtf8 } from '../../model/bytes';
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

/**
 * Standard base64 in the style of `like`: its data URL, alphabet, padding, lines and last line end.
 */
function restyle(standard: string, like: string): string {
  const start = DATA_URL_START.exec(like)?.[0] ?? '';
  const body = like.slice(start.length).trimEnd();
  const payload = payloadOf(body);
  const lacksPadding = payload.length % 4 !== 0;
  // Where the text does not show one of the two, they go together as they do in base64url.
  const isUrlSafe = /[-_]/.test(payload) || (lacksPadding && !/[+/]/.test(payload));
  const isPadded = payload.endsWith('=') || !(lacksPadding || isUrlSafe);

  let text = isPadded ? standard : standard.replaceAll('=', '');
  if (isUrlSafe) text = text.replaceAll('+', '-').replaceAll('/', '_');
  const lineEnd = /\r?\n/.exec(body);
  if (lineEnd?.index)
    text = text.replace(new RegExp(`.{${lineEnd.index}}(?=.)`, 'g'), `$&${lineEnd[0]}`);
  return start + text + like.slice(start.length + body.length);
}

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
  *encode(content, like) {
    const standard = encodeBase64(content);
    yield null;
    return encodeUtf8(restyle(standard, like.text ?? ''));
  },
};
