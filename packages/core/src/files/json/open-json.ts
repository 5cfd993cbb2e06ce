import { BulkFileError, type BulkFile, type OnBytesRead } from '../bulk-file';
import { guessColumns, isKeyList, suggestsMore } from '../columns';
import { isObject } from '../judge-row';
import { MAX_COLUMNS, takeSample, type JsonSource, type Opening } from '../source';
import { openText, type TextStream } from '../text-stream';
import { findShape, WRANGLER_FIELDS, type Shape } from './find-shape';
import { toCells } from './json-rows';
import { membersOf } from './members';
import { itemTexts, parseList, type JsonBatch, type List } from './parse-list';
import { TEXT_AFTER_END } from './syntax-problems';

const TAIL_LENGTH = 1024;
/** `wrangler kv bulk get` prints this word after its JSON. */
const HARMLESS_TAIL = /^\s*(?:Success!\s*)?$/;

const ONLY_THE_PART = 'Only the list of keys is read. The fields around it are not imported.';
const SEVERAL_LISTS = 'This file holds several lists of records. Put each in a file of its own.';

const asValue = (name: string, value: string) => `{"key":${JSON.stringify(name)},"value":${value}}`;

function asEntry(name: string, entry: string): string {
  if (!/^\{\s*"/.test(entry) || !entry.endsWith('}')) return asValue(name, entry);
  // Of two fields with one name the later counts, so no "key" inside can stand in for this one.
  return `${entry.slice(0, -1)},"key":${JSON.stringify(name)}}`;
}

const LISTS: Record<Shape['kind'], List> = {
  array: { kind: 'array' },
  lines: { kind: 'lines' },
  map: { kind: 'map', toItem: asValue },
  entries: { kind: 'map', toItem: asEntry },
};

const holdsRecords = (member: unknown) =>
  isObject(member) &&
  Array.isArray(member.value) &&
  member.value.some((item) => isObject(item) && 'key' in item && 'value' in item);

/** Reads a wrapping object to its end, so that one that is cut off is noticed. */
async function readRestOfWrapper(stream: TextStream, mayHoldMore: boolean): Promise<void> {
  // This stands for the member that has been read, so that a comma or a brace may follow.
  stream.putBack('"":""');
  for await (const { items } of parseList(stream, LISTS.map)) {
    if (!mayHoldMore && items.some(holdsRecords)) throw new BulkFileError(SEVERAL_LISTS);
  }
}

async function* readBatches(
  file: BulkFile,
  { kind, start, part, doubt }: Shape,
  onProgress?: OnBytesRead,
): AsyncGenerator<JsonBatch> {
  const stream = openText(file, onProgress);
  try {
    stream.putBack((await stream.read(start)).text.slice(start));
    yield* parseList(stream, LISTS[kind]);
    const isUsersChoice = doubt !== undefined || file.choices?.part !== undefined;
    if (part !== null) await readRestOfWrapper(stream, isUsersChoice);
    for (let isLast = false; !isLast;) {
      const tail = await stream.read(TAIL_LENGTH);
      if (!HARMLESS_TAIL.test(tail.text)) throw new BulkFileError(TEXT_AFTER_END);
      isLast = tail.isLast;
    }
  } finally {
    await stream.close();
  }
}

async function* readItemTexts(batches: AsyncIterable<JsonBatch>): AsyncGenerator<string[]> {
  for await (const batch of batches) yield itemTexts(batch);
}

/** An array of records, JSON Lines, a map of keys to values, or an object around one of these. */
export async function* openJson(file: BulkFile, head: string): Opening<JsonSource> {
  const shape = findShape(file, head);
  const batches = (onProgress?: OnBytesRead) => readBatches(file, shape, onProgress);
  const texts = yield* takeSample(readItemTexts(batches()), (text) => text.length);
  const fields = new Set(texts.flatMap((text) => membersOf(text).map(({ name }) => name)));
  const names = [...fields].slice(0, MAX_COLUMNS);
  const columns = guessColumns(names, () => true);

  const others = names.filter((name) => !WRANGLER_FIELDS.has(name));
  // In a map, other fields may well be part of the value.
  const isDoubtful = shape.kind === 'entries' ? others.length > 0 : others.some(suggestsMore);
  const isRecords = fields.has('key') && fields.has('value');
  const hasOnlyNames =
    fields.size === 0 ? texts.some((text) => text.startsWith('"')) : isKeyList(names);

  return {
    format: 'json',
    parts: shape.parts,
    part: shape.part,
    doubt: shape.doubt,
    isMap: shape.kind === 'map' || shape.kind === 'entries',
    columns,
    isPlain: fields.size === 0 || (isRecords && !isDoubtful),
    hasOnlyNames,
    sample: texts.map((text, at) => ({ row: at + 1, cells: toCells(text, names) })),
    sampleText: texts.join(),
    note: shape.part === null ? undefined : ONLY_THE_PART,
    batches,
  };
}
