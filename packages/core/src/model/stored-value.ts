import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8, utf8Length } from './bytes';

/** A value as bulk calls and bulk files carry it. As a string it compares and travels natively. */
export type StoredValue = { value: string; base64: boolean };

export const BYTE_ORDER_MARK = '\ufeff';

export const withoutByteOrderMark = (text: string) =>
  text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;

/** Text only where every decoder gives the same bytes back; base64 otherwise. */
export function toStoredValue(bytes: Uint8Array): StoredValue {
  const text = decodeUtf8(bytes);
  return text === null || text.startsWith(BYTE_ORDER_MARK)
    ? { value: encodeBase64(bytes), base64: true }
    : { value: text, base64: false };
}

export const valueBytes = ({ value, base64 }: StoredValue) =>
  base64 ? decodeBase64(value) : encodeUtf8(value);

export function valueSize({ value, base64 }: StoredValue): number {
  if (!base64) return utf8Length(value);
  const padding = value.endsWith('==') ? 2 : value.endsWith('=') ? 1 : 0;
  return Math.floor(((value.length - padding) * 3) / 4);
}

export function sameValue(a: StoredValue, b: StoredValue): boolean {
  if (a.base64 === b.base64 && a.value === b.value) return true;
  if (!a.base64 && !b.base64) return false;
  return (
    valueSize(a) === valueSize(b) && encodeBase64(valueBytes(a)) === encodeBase64(valueBytes(b))
  );
}
