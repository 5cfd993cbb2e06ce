import {
  concatBytes,
  editableEncoding,
  inspectValue,
  KvError,
  openForEditing,
  valueSizeProblem,
  type Decoder,
  type InspectedValue,
  type Lazy,
} from '@cloud-kv/core';
import { useMemo, useState } from 'react';
import { proxy, useSnapshot } from 'valtio';
import type { PickedFile } from '../../platform/pick-file';
import { useFinished } from '../values';
import { createTextEdit, type TextEdit } from './text-edit';

type ValueFile = { name: string; value: InspectedValue };

/** Reads a picked file whole, and deletes the app's copy. One too large to store is not read. */
export async function readValueFile(file: PickedFile): Promise<ValueFile> {
  try {
    const problem = valueSizeProblem(file.size);
    if (problem) throw new KvError('invalid', problem);
    const pieces: Uint8Array[] = [];
    for await (const piece of file.read()) pieces.push(piece);
    return { name: file.name, value: inspectValue(concatBytes(pieces)) };
  } finally {
    file.discard();
  }
}

/** Where the new value comes from. Each keeps its own draft, so that switching loses none. */
type Source = 'text' | 'decoded' | 'kept' | 'file';

const NOTHING = inspectValue(new Uint8Array());
const NO_EDIT = proxy({ isEdited: false, isBusy: false, fitsField: false });

function* open(value: InspectedValue, decoder?: Decoder): Lazy<never, TextEdit | string> {
  const opened = yield* openForEditing(value, decoder);
  return 'problem' in opened ? opened.problem : createTextEdit(opened);
}

/** The edit, once the value is open, or why it cannot be opened. */
function useTextEdit(value: InspectedValue | null, decoder?: Decoder) {
  const result = useFinished(
    useMemo(() => (value ? () => open(value, decoder) : undefined), [value, decoder]),
  );
  const edit = typeof result === 'object' ? result : undefined;
  const { isEdited, isBusy, fitsField } = useSnapshot(edit?.state ?? NO_EDIT);
  return { edit, problem: typeof result === 'string' ? result : null, isEdited, isBusy, fitsField };
}

/** The value's part of the key form. `stored` is left out for a new key. */
export function useValueEdit(stored: InspectedValue | undefined) {
  const isBinary = stored?.text === null;
  const decoder = useMemo(() => stored && editableEncoding(stored), [stored]);
  // Compressed bytes can only be edited decoded. Base64 is text, and opens as it is stored.
  const first: Source = !isBinary ? 'text' : decoder ? 'decoded' : 'kept';
  const [{ chosen, decodes }, setChoice] = useState({ chosen: first as Source, decodes: isBinary });
  const [file, setFile] = useState<ValueFile>();

  const plain = useTextEdit(stored ?? NOTHING);
  const decoded = useTextEdit(stored && decoder && decodes ? stored : null, decoder);
  const source = chosen === 'decoded' && decoded.problem ? (isBinary ? 'kept' : 'text') : chosen;
  const current = source === 'text' ? plain : source === 'decoded' ? decoded : null;
  const choose = (next: Source) =>
    setChoice((last) => ({ chosen: next, decodes: last.decodes || next === 'decoded' }));

  /** The bytes to write: none, if the value stays as it is. */
  async function save(): Promise<{ bytes: Uint8Array | undefined } | { problem: string }> {
    if (!current?.edit) return { bytes: source === 'file' ? file?.value.bytes : undefined };
    const saved = await current.edit.save();
    if ('problem' in saved) return saved;
    const startedEmpty = source === 'text' && (!stored || isBinary);
    return { bytes: saved.bytes ?? (startedEmpty ? NOTHING.bytes : undefined) };
  }

  return {
    stored,
    source,
    choose,
    sources: [
      ...(isBinary ? [] : [{ value: 'text', label: 'Text' } as const]),
      ...(decoder && !decoded.problem
        ? [{ value: 'decoded', label: `Decoded ${decoder.label}` } as const]
        : []),
      ...(isBinary
        ? ([
            { value: 'kept', label: 'Keep existing binary' },
            { value: 'text', label: 'Text' },
          ] as const)
        : []),
      ...(file ? [{ value: 'file', label: 'File' } as const] : []),
    ],
    /** Why the value cannot be edited decoded. */
    whyNotDecoded: decoded.problem,
    edit: current?.edit,
    fitsField: current?.fitsField ?? false,
    file,
    chooseFile(picked: ValueFile) {
      setFile(picked);
      choose('file');
    },
    isReady: !current || (current.edit !== undefined && !current.isBusy),
    isDirty:
      plain.isEdited || decoded.isEdited || source === 'file' || (isBinary && source === 'text'),
    save,
  };
}

export type ValueEdit = ReturnType<typeof useValueEdit>;
