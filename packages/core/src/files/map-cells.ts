import type { KeyWrite } from '../model/key-record';
import { keyNameProblem } from '../model/limits';
import { compactJson, isStrictJson } from '../values/json/json-text';
import type { BulkRow, Column, ColumnRole, Keeps } from './bulk-file';
import { givesPart } from './columns';
import type { DateReader } from './expiration-text';
import { judgeRow, type Fields } from './judge-row';
import { isFilled, textOf, type Cell, type CellRow, type Source } from './source';
import { isGuardedExport, looksGuarded, unguard } from './tables/csv-export';

const SURELY_SMALL = 1024 * 1024;
const IS_BASE64 = /^(?:true|1|yes|base64)$/i;
const IS_NOT_BASE64 = /^(?:|false|0|no|text|string|json|utf-?8)$/i;

const TOO_MANY_CELLS =
  'The row has more cells than the table has columns. Put quotes around a cell that holds the separator';
const NO_VALUE = 'The row has no value';
const METADATA_NOT_JSON =
  'Metadata must be JSON. To keep plain text, make its column a field of the metadata';
const FIELD_NOT_JSON = 'A cell is not valid JSON, though its column is read as JSON';
const BASE64_UNCLEAR = 'The base64 column must be empty, true or false';

const EMPTY_VALUE = 'An empty cell is stored as an empty value.';
const SPACES_KEPT = 'Some keys or values start or end with a space. It is stored with them.';
const APOSTROPHE_KEPT = 'Some keys or values start with an apostrophe. It is stored with them.';

type Cells = CellRow['cells'];

/** V8 lets a part of a string keep the whole alive, and names are held long after their batch. */
const detached = (text: string) => (' ' + text).slice(1);

const detailsOf = (cell: Cell | undefined) => (typeof cell === 'object' ? cell : undefined);

function jsonOf(cell: Cell, asJson: boolean | undefined): string | null {
  if (typeof cell !== 'string' && cell.json !== undefined) return cell.json;
  const text = textOf(cell);
  if (!asJson) return JSON.stringify(text);
  // A spreadsheet writes these in capitals.
  const json = text === 'TRUE' || text === 'FALSE' ? text.toLowerCase() : text;
  return isStrictJson(json) ? compactJson(json) : null;
}

/** Gives the object that a row's fields make, without the empty ones, or `null` for bad JSON. */
function objectMaker(columns: readonly Column[], wanted: ColumnRole) {
  const fields = columns.flatMap(({ name, role, asJson }, at) =>
    role === wanted ? { at, asJson, start: `${JSON.stringify(name)}:` } : [],
  );
  if (fields.length === 0) return null;
  return (cells: Cells): string | null => {
    const members: string[] = [];
    for (const { at, asJson, start } of fields) {
      const cell = cells[at];
      if (cell === undefined || cell === '') continue;
      const json = jsonOf(cell, asJson);
      if (json === null) return null;
      members.push(start + json);
    }
    return `{${members.join()}}`;
  };
}

function unmapped(columns: readonly Column[]): Keeps | undefined {
  const keeps: Keeps = {};
  if (!givesPart(columns, 'metadata')) keeps.metadata = true;
  else if (columns.some(({ role }) => role === 'metadata-field')) keeps.metadata = 'otherFields';
  if (!givesPart(columns, 'expiration') && !givesPart(columns, 'ttl')) keeps.expiration = true;
  return (keeps.metadata ?? keeps.expiration) && keeps;
}

/** What is easy to overlook in a spreadsheet. */
function noteOn(text: string): string | undefined {
  if (text === '') return EMPTY_VALUE;
  if (text.trim().length < text.length) return SPACES_KEPT;
  return text[0] === "'" && looksGuarded(text) ? APOSTROPHE_KEPT : undefined;
}

export type Mapping = {
  format: Source['format'];
  columns: readonly Column[];
  keyPrefix: string;
};

const isPairRole = (role: ColumnRole | null) => role === 'key' || role === 'value' || role === null;

const isGuarded = ({ format, columns }: Mapping) => format !== 'json' && isGuardedExport(columns);

/** Gives a row's key, which is empty if the row has none. */
export function createNameReader(mapping: Mapping): (cells: Cells) => string {
  const keyAt = mapping.columns.findIndex(({ role }) => role === 'key');
  const hasGuards = isGuarded(mapping);
  return (cells) => {
    const text = textOf(cells[keyAt]);
    return text && detached(mapping.keyPrefix + (hasGuards ? unguard(text) : text));
  };
}

/** Gives what is wrong with a row's cells as such, whatever they say. */
export function createCellCheck({
  format,
  columns,
}: Mapping): (cells: Cells) => string | undefined {
  if (format === 'csv')
    return (cells) => (cells.length > columns.length ? TOO_MANY_CELLS : undefined);
  const used = columns.flatMap(({ role }, at) => (role === null ? [] : at));
  return (cells) => used.map((at) => detailsOf(cells[at])?.problem).find(Boolean);
}

/** Turns rows of cells into keys, by the roles of their columns. */
export function createCellMapper(mapping: Mapping, dates: DateReader): (row: CellRow) => BulkRow {
  const { format, columns } = mapping;
  const nameIn = createNameReader(mapping);
  const problemIn = createCellCheck(mapping);
  const hasGuards = isGuarded(mapping);
  const indexOf = (wanted: ColumnRole) => columns.findIndex(({ role }) => role === wanted);
  const isAllBase64 = indexOf('base64-value') >= 0;
  const [keyAt, valueAt] = [indexOf('key'), indexOf(isAllBase64 ? 'base64-value' : 'value')];
  const [expirationAt, ttlAt] = [indexOf('expiration'), indexOf('ttl')];
  const [metadataAt, base64At] = [indexOf('metadata'), indexOf('is-base64')];
  const makeValue = objectMaker(columns, 'value-field');
  const makeMetadata = objectMaker(columns, 'metadata-field');
  const keeps = unmapped(columns);

  /** The row as a record of wrangler's, or what is wrong with it. */
  function fieldsIn(key: string, cells: Cells): Fields | string {
    // A workbook leaves out its empty cells, but elsewhere one that is missing is a fault.
    if (!makeValue && cells[valueAt] === undefined && format !== 'xlsx') return NO_VALUE;
    const value = makeValue ? makeValue(cells) : textOf(cells[valueAt]);
    if (value === null) return FIELD_NOT_JSON;
    const fields: Fields = { key, value, base64: isAllBase64 };

    if (makeMetadata) {
      const object = makeMetadata(cells);
      if (object === null) return FIELD_NOT_JSON;
      if (object !== '{}') fields.metadata = detached(object);
    } else if (metadataAt >= 0 && isFilled(cells[metadataAt])) {
      const json = jsonOf(cells[metadataAt] ?? '', true);
      if (json === null) return METADATA_NOT_JSON;
      if (json !== 'null') fields.metadata = detached(json);
    }
    if (expirationAt >= 0) fields.expiration = textOf(cells[expirationAt]);
    if (ttlAt >= 0 && isFilled(cells[ttlAt])) fields.expiration_ttl = textOf(cells[ttlAt]);
    if (base64At >= 0 && !isAllBase64) {
      const flag = textOf(cells[base64At]).trim();
      if (IS_BASE64.test(flag)) fields.base64 = true;
      else if (!IS_NOT_BASE64.test(flag)) return BASE64_UNCLEAR;
    }
    return fields;
  }

  function noteFor({ name, value }: KeyWrite, cells: Cells): string | undefined {
    if (format === 'json') return detailsOf(cells[valueAt])?.note;
    const note = format === 'xlsx' && (detailsOf(cells[keyAt]) ?? detailsOf(cells[valueAt]))?.note;
    return note || (hasGuards ? undefined : (noteOn(name) ?? noteOn(value)));
  }

  const isOnlyPairs =
    format === 'csv' && !hasGuards && columns.every(({ role }) => isPairRole(role));
  const width = columns.length;

  return ({ row, cells: written }) => {
    const name = nameIn(written);
    // The commonest row is let through at once, which nearly halves the time that a table takes.
    const value = isOnlyPairs && written.length === width && written[valueAt];
    if (
      typeof value === 'string' &&
      value.length < SURELY_SMALL &&
      !keyNameProblem(name) &&
      !noteOn(name) &&
      !noteOn(value)
    ) {
      return {
        row,
        record: { name, value, base64: false, expiration: null, metadata: null },
        keeps,
      };
    }
    const problem = problemIn(written);
    if (problem) return { row, name: name || null, problem };
    const cells = hasGuards
      ? written.map((cell) => (typeof cell === 'string' ? unguard(cell) : cell))
      : written;
    const fields = fieldsIn(name, cells);
    if (typeof fields === 'string') return { row, name: name || null, problem: fields };

    const judged = judgeRow(row, fields, dates, format !== 'csv');
    if ('problem' in judged) return judged;
    if (keeps) judged.keeps = keeps;
    const note = noteFor(judged.record, cells);
    if (note) judged.note = note;
    return judged;
  };
}
