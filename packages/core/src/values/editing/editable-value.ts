// Edit formatted and decoded, save as stored: what opening a value takes off, saving puts back.

import { encodeUtf8, hasLoneSurrogate } from '../../model/bytes';
import { valueSizeProblem } from '../../model/limits';
import type { Lazy } from '../../time/slicing';
import { decodeValue, type Wrapping } from '../decoders/decode-value';
import { MAX_DECODED_BYTES, type Decoder } from '../decoders/decoder';
import type { InspectedValue } from '../detect-type';
import { changedRanges } from '../diff/changed-ranges';
import { formatJson, minifyJson } from '../json/format-json';
import { compactJson } from '../json/json-text';
import { fromEditable, toEditable } from './editable-text';

export type EditableValue = {
  /** What the editor shows at first. */
  text: string;
  /** The value is JSON with no whitespace between its tokens, and `text` is that indented. */
  isCompact: boolean;
  isJson: boolean;
  /** The text that the value holds, under any wrappings. */
  stored: string;
  /** The encodings that were taken off, outermost first. */
  wrappings: Wrapping[];
};

type Problem = { problem: string };

/** Room for the largest value with its indents. Beyond it, JSON opens as it is. */
const MAX_INDENTED_CHARS = 64 * 1024 * 1024;
const OBJECT_OR_ARRAY = /^\s*[[{]/;

export const startsAsContainer = (text: string) => OBJECT_OR_ARRAY.test(text);

/** `inner` between the whitespace that `text` starts and ends with. */
const withEdgesOf = (text: string, inner: string) =>
  text.slice(0, text.length - text.trimStart().length) + inner + text.slice(text.trimEnd().length);

function* unwrap(value: InspectedValue, decoder: Decoder) {
  const decoded = yield* decodeValue(value, decoder);
  if ('problem' in decoded) return decoded;
  const { wrappings } = decoded;
  if (decoded.value.text === null || wrappings.some((layer) => !layer.decoder.encode)) {
    return { problem: `This ${decoder.label} value does not hold text` };
  }
  for (const [i, { decoder: layer, encoded }] of wrappings.entries()) {
    const content = wrappings[i + 1]?.encoded ?? decoded.value;
    if (layer.holdsOnly && !(yield* layer.holdsOnly(encoded.bytes, content.bytes))) {
      return {
        problem: `This ${layer.label} value is damaged, or holds more than one stream, so saving it again could lose data`,
      };
    }
  }
  return decoded;
}

/** Opens a value as text, through `decoder` if one is given. Without one, binary opens empty. */
export function* openForEditing(
  value: InspectedValue,
  decoder?: Decoder,
): Lazy<never, EditableValue | Problem> {
  const opened = decoder ? yield* unwrap(value, decoder) : { value, wrappings: [] };
  if ('problem' in opened) return opened;
  const stored = opened.value.text ?? '';
  const text = toEditable(stored);
  const isJson = opened.value.type === 'json';
  const asItIs = { text, isCompact: false, isJson, stored, wrappings: opened.wrappings };

  const json = text.trim();
  if (!isJson || !startsAsContainer(json) || json.includes('\n')) return asItIs;
  const indented = yield* formatJson(json, MAX_INDENTED_CHARS);
  if ('problem' in indented || !indented.wasCompact) return asItIs;
  return { ...asItIs, text: withEdgesOf(text, indented.text), isCompact: true };
}

/**
 * Broken JSON has no tokens to go by. So what was typed stays as typed, and the rest loses the
 * indents that opening gave it.
 */
function withoutOwnIndents(indented: string, edited: string): string {
  const jsonStart = indented.length - indented.trimStart().length;
  const jsonEnd = indented.trimEnd().length;

  function asStored(from: number, to: number): string {
    const [start, end] = [Math.max(from, jsonStart), Math.min(to, jsonEnd)];
    if (start >= end) return indented.slice(from, to);
    // A line never starts inside a string.
    const line = indented.lastIndexOf('\n', start) + 1;
    const compactUpTo = (place: number) => compactJson(indented.slice(line, place));
    const inner = compactUpTo(end).slice(compactUpTo(start).length);
    return indented.slice(from, start) + inner + indented.slice(end, to);
  }

  let text = '';
  let copied = 0;
  for (const { from, to, newFrom, newTo } of changedRanges(indented, edited)) {
    text += asStored(copied, from) + edited.slice(newFrom, newTo);
    copied = to;
  }
  return text + asStored(copied, indented.length);
}

function* compacted({ text, isCompact }: EditableValue, edited: string): Lazy<never, string> {
  const minified = yield* minifyJson(edited);
  if ('problem' in minified) return isCompact ? withoutOwnIndents(text, edited) : edited;
  // A final line end that the value was stored with is the user's to keep or delete.
  return text === text.trim() ? minified.text : withEdgesOf(edited, minified.text);
}

/**
 * The bytes to store once `opened.text` has become `edited`, or `null` if the stored bytes stand.
 * `compact` drops the whitespace between JSON's tokens.
 */
export function* saveEdited(
  opened: EditableValue,
  edited: string,
  compact = opened.isCompact,
): Lazy<never, { bytes: Uint8Array | null } | Problem> {
  if (edited === opened.text && compact === opened.isCompact) return { bytes: null };
  // Such text has no UTF-8 form, and would be stored as something else.
  if (hasLoneSurrogate(edited)) {
    return { problem: 'The value holds half of a Unicode surrogate pair' };
  }
  yield null;
  const text = fromEditable(opened.stored, compact ? yield* compacted(opened, edited) : edited);
  if (text === opened.stored) return { bytes: null };
  yield null;

  let bytes: Uint8Array = encodeUtf8(text);
  for (const { decoder, encoded } of [...opened.wrappings].reverse()) {
    // The review could not show more than this decoded.
    if (bytes.length > MAX_DECODED_BYTES) {
      return { problem: `Decoded, a ${decoder.label} value can be edited up to 5 MB` };
    }
    bytes = yield* decoder.encode!(bytes, encoded);
  }
  const problem = valueSizeProblem(bytes.length);
  return problem ? { problem } : { bytes };
}
