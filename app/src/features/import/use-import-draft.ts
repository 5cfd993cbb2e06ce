import {
  BulkFileError,
  createYielder,
  outlineFile,
  systemClock,
  type BulkFile,
  type FileChoices,
  type FileOutline,
} from '@cloud-kv/core';
import { useEffect, useMemo, useState } from 'react';

type Reading = { of: BulkFile; outline: FileOutline | null; fault: BulkFileError | null };

/** The last outline stays while the next is made, and after a choice that the file cannot bear. */
function useOutline(file: BulkFile | null) {
  const [reading, setReading] = useState<Reading | null>(null);

  useEffect(() => {
    if (!file) return;
    const stop = new AbortController();
    const finish = (outline: FileOutline | null, fault: BulkFileError | null) => {
      if (stop.signal.aborted) return;
      setReading((last) => ({ of: file, outline: outline ?? last?.outline ?? null, fault }));
    };
    outlineFile(file, createYielder(systemClock, stop.signal)).then(
      (outline) => finish(outline, null),
      (error: unknown) =>
        finish(
          null,
          error instanceof BulkFileError ? error : new BulkFileError('The file could not be read.'),
        ),
    );
    return () => stop.abort();
  }, [file]);

  const shown = file && reading;
  return {
    outline: shown?.outline ?? null,
    fault: shown?.fault ?? null,
    isReading: file !== null && reading?.of !== file,
  };
}

const namesOf = ({ columns }: FileChoices) => JSON.stringify(columns?.map(({ name }) => name));

/** A row number and a separator mean nothing in another sheet or encoding. */
const LAYOUT_FORGOTTEN = { headerRow: undefined, separator: undefined };

export type ImportDraft = ReturnType<typeof useImportDraft>;

/** What the user has chosen, laid over the guess for `source`, and the first keys that it makes. */
export function useImportDraft(source: BulkFile | null, firstFault: BulkFileError | undefined) {
  const [chosen, setChosen] = useState<FileChoices>({});
  // The outline sees only the first rows. A review reads them all, and may come back with a question.
  const [question, setQuestion] = useState(firstFault);

  const { encoding, part, separator, headerRow } = chosen;
  const toOutline = useMemo(
    () => source && { ...source, choices: { encoding, part, separator, headerRow } },
    [source, encoding, part, separator, headerRow],
  );
  const { outline, fault, isReading } = useOutline(toOutline);

  const choices = useMemo((): FileChoices => {
    const guess = outline?.choices ?? {};
    return {
      encoding: chosen.encoding,
      part: chosen.part === undefined ? guess.part : chosen.part,
      separator: chosen.separator ?? guess.separator,
      headerRow: chosen.headerRow ?? guess.headerRow,
      columns: namesOf(chosen) === namesOf(guess) ? chosen.columns : guess.columns,
      keyPrefix: chosen.keyPrefix,
      dateOrder: chosen.dateOrder,
    };
  }, [outline, chosen]);

  const isNames = outline?.hasOnlyNames === true && choices.columns !== chosen.columns;
  const trial = useMemo(
    () => (outline && !fault && !isNames ? outline.tryOut(choices) : null),
    [outline, fault, isNames, choices],
  );
  const dateQuestion =
    trial?.dateQuestion ?? (question?.kind === 'date-order' ? question.message : null);
  const isReady = trial?.problem === null && !isReading && (!dateQuestion || !!choices.dateOrder);

  return {
    outline,
    choices,
    trial,
    isNames: isNames && !fault,
    isReading,
    fault: fault ?? (question?.kind === 'date-order' ? null : question),
    dateQuestion,
    hasChanged: Object.keys(chosen).length > 0,
    /** The file with all that is to be said about it, once nothing is missing. */
    file: source && isReady ? { ...source, choices } : null,
    /** The same, where only its key names are wanted. */
    namesFile: source && outline && !fault && !isReading ? { ...source, choices } : null,
    ask: setQuestion,
    choose(change: FileChoices): void {
      const isAnotherText = 'encoding' in change || 'part' in change;
      setChosen((old) => ({ ...old, ...(isAnotherText && LAYOUT_FORGOTTEN), ...change }));
      if (isAnotherText || 'columns' in change) setQuestion(undefined);
    },
  };
}
