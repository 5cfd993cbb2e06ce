// From JSON's items to rows: straight, for wrangler's records, or as cells for the user to map.

import { compactJson } from '../../values/json/json-text';
import type { BulkRow, Keeps } from '../bulk-file';
import type { DateReader } from '../expiration-text';
import { isObject, judgeRow, STORED_AS_JSON, type Fields } from '../judge-row';
import { textOf, type Cell, type CellRow } from '../source';
import { membersOf } from './members';
import { itemTexts, type JsonBatch } from './parse-list';

function toCell(written: string): Cell | undefined {
  if (written === 'null') return undefined;
  if (written.startsWith('"')) return { text: JSON.parse(written) as string, json: written };
  const json = compactJson(written);
  return { text: json, json, note: STORED_AS_JSON };
}

/** The named fields of one item. */
export function toCells(item: string, names: readonly string[]): CellRow['cells'] {
  const members = new Map(membersOf(item).map((member) => [member.name, member]));
  return names.map((name) => {
    const member = members.get(name);
    return member && toCell(item.slice(member.start, member.end));
  });
}

export const toCellRows = (batch: JsonBatch, names: readonly string[]): CellRow[] =>
  itemTexts(batch).map((item, at) => ({ row: batch.before + at + 1, cells: toCells(item, names) }));

function unmentioned(entry: Fields): Keeps | undefined {
  const keeps: Keeps = {};
  if (!('metadata' in entry)) keeps.metadata = true;
  if (!('expiration' in entry || 'expiration_ttl' in entry || 'expirationTtl' in entry)) {
    keeps.expiration = true;
  }
  return (keeps.metadata ?? keeps.expiration) && keeps;
}

type Reading = { isMap: boolean; keyPrefix: string; dates: DateReader };

/** Items that have wrangler's fields. */
export function judgeRecords(batch: JsonBatch, { isMap, keyPrefix, dates }: Reading): BulkRow[] {
  // The text was decoded strictly, so only an escape can spell half a surrogate pair.
  const mayHoldSurrogates = batch.text.includes('\\ud') || batch.text.includes('\\uD');
  let texts: string[] | undefined;

  return batch.items.map((item, at) => {
    const row = batch.before + at + 1;
    if (!isObject(item)) return judgeRow(row, item, dates, false);
    if (keyPrefix && item.key && typeof item.key === 'string') item.key = keyPrefix + item.key;
    const isJson = typeof item.value !== 'string' && item.value != null && !item.base64;
    if (isJson) {
      texts ??= itemTexts(batch);
      item.value = textOf(toCells(texts[at] ?? '', ['value'])[0]);
    }
    const judged = judgeRow(row, item, dates, mayHoldSurrogates);
    if ('problem' in judged) return judged;
    if (isJson) judged.note = STORED_AS_JSON;
    const keeps = isMap && unmentioned(item);
    if (keeps) judged.keeps = keeps;
    return judged;
  });
}
