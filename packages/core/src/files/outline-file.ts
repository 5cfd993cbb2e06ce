// What the user is shown while saying how a file is to be read.

import type { Yielder } from '../time/slicing';
import { parseWithRawMetadata } from '../values/json/parse-with-raw-metadata';
import {
  BulkFileError,
  type BulkFile,
  type BulkRow,
  type Column,
  type FileChoices,
} from './bulk-file';
import { columnsProblem, guessColumns } from './columns';
import { createDateReader, orderQuestion, type DateReader } from './expiration-text';
import { judgeRecords, toCells } from './json/json-rows';
import { itemTexts } from './json/parse-list';
import { isObject } from './judge-row';
import { createCellMapper } from './map-cells';
import { openSource } from './open-source';
import {
  isFilled,
  MAX_COLUMNS,
  textOf,
  type CellRow,
  type JsonSource,
  type Opening,
  type Source,
} from './source';
import { HEADER_DEPTH } from './tables/find-layout';

const EXAMPLES = 3;

export type FileOutline = Pick<Source, 'format' | 'parts' | 'doubt' | 'hasOnlyNames'> & {
  /**
   * The file's own, and a guess for the rest. Records that are plainly wrangler's have no columns.
   */
  choices: FileChoices;
  /** The rows of a table that could be its header. */
  topRows: { row: number; texts: string[] }[];
  /** The first few cells of each column that are not empty. */
  examples: string[][];
  /** The first rows under other columns, another key prefix or another order of dates. */
  tryOut(choices: FileChoices): Trial;
};

export type Trial = {
  rows: BulkRow[];
  /** Why these columns cannot be used. */
  problem: string | null;
  /** Asks for the order of day and month, where a date needs it and no other row shows it. */
  dateQuestion: string | null;
};

/** Records leave out what they lack, so the first with an expiration may be the file's last. */
async function* withEveryField(source: JsonSource): Opening<JsonSource> {
  const known = new Set(source.columns.map(({ name }) => name));
  const late: { row: number; text: string }[] = [];
  for await (const batch of source.batches()) {
    let texts: string[] | undefined;
    for (const [at, item] of batch.items.entries()) {
      const { size } = known;
      if (isObject(item)) for (const name in item) if (known.size < MAX_COLUMNS) known.add(name);
      if (known.size === size) continue;
      texts ??= itemTexts(batch);
      late.push({ row: batch.before + at + 1, text: texts[at] ?? '' });
    }
    yield [];
  }
  const names = [...known];
  const added = late.map(({ row, text }) => ({ row, cells: toCells(text, names) }));
  return {
    ...source,
    columns: guessColumns(names, () => true),
    sample: [...source.sample, ...added],
  };
}

function sampleRows(source: Source, choices: FileChoices, dates: DateReader): BulkRow[] {
  const { columns, keyPrefix = '' } = choices;
  if (source.format === 'json' && !columns) {
    const text = source.sampleText;
    const batch = { items: parseWithRawMetadata(`[${text}]`) as unknown[], text, before: 0 };
    return judgeRecords(batch, { isMap: source.isMap, keyPrefix, dates });
  }
  const mapping = { format: source.format, columns: columns ?? source.columns, keyPrefix };
  return source.sample.map(createCellMapper(mapping, dates));
}

function tryOut(source: Source, choices: FileChoices): Trial {
  const problem = choices.columns ? columnsProblem(choices.columns) : null;
  if (problem) return { rows: [], problem, dateQuestion: null };
  const dates = createDateReader(choices.dateOrder);
  const rows = sampleRows(source, choices, dates);
  const [settled, ambiguous] = [dates.settledOrder(), dates.ambiguousDate()];
  return {
    rows:
      settled && !choices.dateOrder ? sampleRows(source, choices, createDateReader(settled)) : rows,
    problem,
    dateQuestion: settled || ambiguous === null ? null : orderQuestion(ambiguous),
  };
}

const filledTexts = (cells: CellRow['cells']) => cells.filter(isFilled).map(textOf);

async function* outline(file: BulkFile): Opening<FileOutline> {
  const opened = yield* openSource(file);
  const needsColumns = opened.format !== 'json' || !opened.isPlain;
  const source = opened.format === 'json' && needsColumns ? yield* withEveryField(opened) : opened;
  const { format, parts, part, doubt, hasOnlyNames, columns, sample } = source;
  const table = source.format === 'json' ? undefined : source;
  return {
    format,
    parts,
    doubt,
    hasOnlyNames,
    choices: {
      ...file.choices,
      part,
      separator: table?.separator,
      headerRow: table?.headerRow,
      columns: file.choices?.columns ?? (needsColumns ? columns : undefined),
    },
    topRows: (table?.top ?? [])
      .slice(0, HEADER_DEPTH)
      .map(({ row, cells }) => ({ row, texts: filledTexts(cells) })),
    examples: columns.map((_, at) =>
      filledTexts(sample.map(({ cells }) => cells[at])).slice(0, EXAMPLES),
    ),
    tryOut: (choices) => tryOut(source, choices),
  };
}

async function finishOpening<Result>(
  steps: Opening<Result>,
  yieldToScreen: Yielder,
): Promise<Result> {
  for (;;) {
    const step = await steps.next();
    if (step.done) return step.value;
    // Thrown from inside, a cancel closes the file on its way out.
    await yieldToScreen().catch((cancel: unknown) => steps.throw(cancel));
  }
}

/** Throws a `BulkFileError` where the file cannot be read even this far. */
export const outlineFile = (file: BulkFile, yieldToScreen: Yielder) =>
  finishOpening(outline(file), yieldToScreen);

/** Whether the first rows leave the user something to choose, be it only a column's use. */
export async function needsChoices(file: BulkFile, yieldToScreen: Yielder): Promise<boolean> {
  try {
    const source = await finishOpening(openSource(file), yieldToScreen);
    if (source.doubt || source.hasOnlyNames || !source.isPlain) return true;
    const isLeftOut = ({ role }: Column, at: number) =>
      role === null && source.sample.some(({ cells }) => isFilled(cells[at]));
    return source.format !== 'json' && source.columns.some(isLeftOut);
  } catch (error) {
    if (error instanceof BulkFileError && error.kind === 'encoding') return true;
    throw error;
  }
}
