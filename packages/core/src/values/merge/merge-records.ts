import { encodeUtf8 } from '../../model/bytes';
import {
  BYTE_ORDER_MARK,
  sameValue,
  toStoredValue,
  valueBytes,
  valueSize,
  withoutByteOrderMark,
  type KeyRecord,
  type KeyWrite,
  type StoredValue,
} from '../../model/key-record';
import { sameJson } from '../../model/same-json';
import { formatQuantity } from '../../model/text';
import { matchesExpiration } from '../../model/version';
import { decompress } from '../decoders/compressed';
import { inspectValue, isImage } from '../detect-type';
import { isStrictJson } from '../json/json-text';
import {
  mapVersions,
  REMOVED,
  shortened,
  sideToTake,
  type Clash,
  type Settle,
  type Side,
  type Versions,
} from './clash';
import { mergeJson } from './merge-json';
import { mergeLines } from './merge-lines';

/** The side to take for each clash, by its id. */
export type Picks = Record<string, Side>;

/** A value's text, and the way to store another text in the same encoding. */
type Opened = { text: string; encoding: string | null; store(text: string): StoredValue };

const SHOWN_BYTES = 16;

/** `null` for a value that holds no text. */
function open(stored: StoredValue): Opened | null {
  const store = (text: string) =>
    text.startsWith(BYTE_ORDER_MARK)
      ? toStoredValue(encodeUtf8(text))
      : { value: text, base64: false };
  if (!stored.base64) return { text: stored.value, encoding: null, store };

  const value = inspectValue(valueBytes(stored));
  if (value.text !== null)
    return isImage(value.type) ? null : { text: value.text, encoding: null, store };
  const inner = decompress(value);
  const text = inner && inspectValue(inner.bytes).text;
  if (!inner || text === null) return null;
  const { encoding, compress } = inner;
  return { text, encoding, store: (edited) => toStoredValue(compress(encodeUtf8(edited))) };
}

function describeValue(stored: StoredValue): string {
  if (!stored.base64) return stored.value;
  const start = [...valueBytes(stored).subarray(0, SHOWN_BYTES)];
  const hex = start.map((byte) => byte.toString(16).padStart(2, '0')).join(' ');
  const size = valueSize(stored);
  return `${formatQuantity(size, 'byte')}: ${hex}${size > SHOWN_BYTES ? ' …' : ''}`;
}

function mergeTexts(marked: Versions<string>, settle: Settle): string {
  const hasMark = mapVersions(marked, (text) => text.startsWith(BYTE_ORDER_MARK));
  const mark = hasMark[sideToTake(hasMark) ?? 'theirs'] ? BYTE_ORDER_MARK : '';
  const texts = mapVersions(marked, withoutByteOrderMark);
  const side = sideToTake(texts);
  if (side) return mark + texts[side];
  const isJson = Object.values(texts).every(isStrictJson);
  return mark + (isJson ? mergeJson(texts, 'Value', settle) : mergeLines(texts, settle));
}

function mergeValues(values: Versions<StoredValue>, settle: Settle): StoredValue {
  const side = sideToTake(values, sameValue);
  if (side) return values[side];

  const { base, mine, theirs } = mapVersions(values, open);
  if (!base || !mine || !theirs || mine.encoding !== base.encoding) {
    const shown = mapVersions(values, describeValue);
    return values[settle({ id: 'value', label: 'Value', mine: shown.mine, theirs: shown.theirs })];
  }
  const texts = { base: base.text, mine: mine.text, theirs: theirs.text };
  const merged = mergeTexts(texts, settle);
  return merged === theirs.text ? values.theirs : theirs.store(merged);
}

function mergeMetadata(metadata: Versions<string | null>, settle: Settle): string | null {
  const { base, mine, theirs } = metadata;
  if (base === mine) return theirs;
  if (base === theirs) return mine;
  // Fields that both sides gave to a key without metadata are additions to an empty object.
  if (mine !== null && theirs !== null) {
    return mergeJson({ base: base ?? '{}', mine, theirs }, 'Metadata', settle);
  }
  const clash = { id: 'metadata', label: 'Metadata' };
  return metadata[
    sideToTake(metadata, sameJson) ??
      settle({ ...clash, mine: mine ?? REMOVED, theirs: theirs ?? REMOVED })
  ];
}

function describeExpiry({ expiration, ttl }: KeyWrite): string {
  if (ttl !== undefined) return `${formatQuantity(ttl, 'second')} after it is written`;
  if (expiration === null) return 'Never';
  return new Date(expiration * 1000).toISOString().replace('T', ' ').replace('.000Z', ' UTC');
}

function mergeExpiry(records: Versions<KeyWrite>, settle: Settle) {
  const { base, mine, theirs } = records;
  const sameExpiry = (a: KeyWrite, b: KeyWrite) => a.ttl === b.ttl && matchesExpiration(a, b);
  const shown = { mine: describeExpiry(mine), theirs: describeExpiry(theirs) };
  // Clocks differ by seconds, but what the user typed is exact.
  const isUntouched = mine.ttl === undefined && mine.expiration === base.expiration;
  const side = isUntouched
    ? 'theirs'
    : sameExpiry(base, theirs) || sameExpiry(mine, theirs)
      ? 'mine'
      : settle({ id: 'expiration', label: 'Expiration', ...shown });
  const { expiration, ttl } = records[side];
  return ttl === undefined ? { expiration } : { expiration, ttl };
}

/**
 * Applies the change from `base` to `mine` to what the key holds now. Where both sides changed one
 * part, it takes the side in `picks`, or else theirs. The clashes do not depend on the picks.
 */
export function mergeRecords(
  records: { base: KeyRecord; mine: KeyWrite; theirs: KeyRecord },
  picks: Picks = {},
): { merged: KeyWrite; clashes: Clash[] } {
  const clashes: Clash[] = [];
  const settle: Settle = (clash) => {
    clashes.push(shortened(clash));
    return picks[clash.id] ?? 'theirs';
  };
  const { value, base64 } = mergeValues(records, settle);
  const metadata = mergeMetadata(
    mapVersions(records, (record) => record.metadata),
    settle,
  );
  const expiry = mergeExpiry(records, settle);
  return { merged: { name: records.mine.name, value, base64, metadata, ...expiry }, clashes };
}
