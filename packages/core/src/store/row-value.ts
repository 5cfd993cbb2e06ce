// What a row keeps of a value. It is never a record, so no write can rest on it.

import type { BulkText } from '../cloudflare/reads';
import { decodeBase64 } from '../model/bytes';
import type { KeyRecord } from '../model/key-record';
import { valueBytes } from '../model/stored-value';
import { matches } from '../model/version';
import { glanceAt, type Glance } from '../values/glance';
import { isTextOf, looksIntact, readAsText } from './bulk-texts';
import { doubtOf, type Doubt } from './open-key';
import { bestKnown, type Answer } from './reader';
import type { Kv } from './store';

export type RowValue = {
  /** When it was asked for, or its write confirmed. */
  at: number;
  doubt: Doubt | null;
} & (
  | ({ kind: 'found'; metadata: string | null } & Omit<Glance, 'fields'>)
  /** `unread` is a key that bulk reads leave out. */
  | { kind: 'missing' | 'large' | 'unread' }
);

/** A reply for rows is abandoned past this. */
export const MAX_ROW_BYTES = 128 * 1024;
/** More than a row can show, and a whole number of bytes in base64. */
const HEAD_CHARS = 640;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1f]/;

/** A bulk read turns other bytes into U+FFFD. Text can hold that too, but not beside controls. */
function headAsText({ value, base64 }: KeyRecord): string | null {
  const head = value.slice(0, HEAD_CHARS);
  const text = base64 ? readAsText(decodeBase64(head)) : head;
  return text.includes('\ufffd') && CONTROL_CHARACTER.test(text) ? null : text;
}

export function toRowValue(record: KeyRecord | null, at: number, doubt: Doubt | null): RowValue {
  if (!record) return { kind: 'missing', at, doubt };
  if (record.value.length > MAX_ROW_BYTES) return { kind: 'large', at, doubt };
  // Through JSON, since a plain slice would keep the whole value in memory.
  const text = JSON.parse(JSON.stringify(headAsText(record))) as string | null;
  const { flag, start, isSecret } = glanceAt(record.name, { text, type: 'text' });
  return { kind: 'found', flag, start, isSecret, metadata: record.metadata, at, doubt };
}

export const rowValueOf = (answer: Answer) =>
  toRowValue(bestKnown(answer), answer.at, doubtOf(answer));

/** Weighs the texts of a bulk read against the app's own writes, and settles none of them. */
export function createRowJudge({ store: { pending } }: Kv, namespaceId: string, at: number) {
  const judge = pending.judgeIn(namespaceId);

  function toRecord(name: string, { text, metadata }: BulkText): KeyRecord {
    const { after, replaced } = pending.lastWrite(namespaceId, name) ?? {};
    // Damaged text would match neither side of a write, so it stands for the one that it is of.
    const binary = (looksIntact(text) ? [] : [after, replaced]).find(
      (side) => side?.base64 && isTextOf(valueBytes(side), text),
    );
    const { value, base64 } = binary ?? { value: text, base64: false };
    return { name, value, base64, metadata, expiration: after?.expiration ?? null, fast: true };
  }

  return (name: string, text: BulkText | null | undefined): RowValue => {
    if (text === undefined) return { kind: 'unread', at, doubt: null };
    const record = text && toRecord(name, text);
    // A row has no expiration of its own, so a write that changed nothing else never lags in it.
    const isAsWritten = matches(pending.lastWrite(namespaceId, name)?.after ?? null, record);
    const expirationFrom = isAsWritten ? 'value' : 'hint';
    const verdict = judge(name, record, { at, expirationFrom, settlesNothing: true });
    return rowValueOf({ kind: 'read', record, at, ...verdict });
  };
}
