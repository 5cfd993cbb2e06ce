import {
  encodeUtf8,
  fitsInPath,
  inspectValue,
  planWrite,
  startDraft,
  withEdit,
  withoutLastEdit,
  type FieldEdit,
  type FieldPlace,
  type JsonDraft,
  type KeyRecord,
  type Namespace,
  type Picks,
} from '@cloud-kv/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { LoadedKey } from '../../state/open-key';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus } from '../../state/session';
import { dismissToast } from '../../ui';
import { reviewFlip, useReview } from '../plan';
import { useJsonTree, type ValueEditing } from '../values';

/** Edits stay on the record that they began with, whatever happens to the key meanwhile. */
type Edits = { basis: KeyRecord; draft: JsonDraft };

/** A field is known by its place in one text, so that text stays with its sheet. */
type OpenSheet = Edits & { field: { place: FieldPlace; opensOn?: 'add' } | null };

/** The edits that are made on a value where it is shown, from the first tap to their review. */
export function useValueEdits(namespace: Namespace, loaded: LoadedKey | null) {
  const review = useReview();
  const canWrite = useCanWrite(namespace) && (!loaded || fitsInPath(namespace, loaded.record.name));
  const offline = !useConnectionStatus().online;
  const navigation = useNavigation();
  const [kept, setKept] = useState<Edits | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [hasTyped, setHasTyped] = useState(false);
  const [isInReview, setIsInReview] = useState(false);
  // Plan Review has closed once this screen is on top again.
  useEffect(() => navigation.addListener('focus', () => setIsInReview(false)), [navigation]);

  // The write may have landed after its review was left.
  if (kept && kept.draft.text === loaded?.value.text) setKept(null);
  const draft = kept?.draft ?? null;
  const current =
    kept ?? (loaded && { basis: loaded.record, draft: startDraft(loaded.value.text ?? '') });
  const draftValue = useMemo(() => draft && inspectValue(encodeUtf8(draft.text)), [draft]);
  const tree = useJsonTree(current?.draft.text ?? '');

  const isUnsaved = draft !== null || hasTyped || isInReview;

  function discard() {
    setKept(null);
    setSheet(null);
  }

  /** With `merge`, what someone has since done to the value's other fields stays. */
  function reviewText({ basis }: Edits, text: string, merge?: Picks) {
    const edit = { namespace, name: basis.name, basis, value: encodeUtf8(text), merge };
    review((api) => planWrite(api, edit), { onDone: discard, onStaged: discard });
    setIsInReview(true);
  }

  function flipTo({ basis }: Edits, text: string, isField: boolean) {
    reviewFlip({ namespace, basis, text, isField }, { onDone: discard, onStaged: discard });
    setIsInReview(true);
  }

  function flipField(edits: Edits, place: FieldPlace, edit: FieldEdit) {
    flipTo(edits, withEdit(edits.draft, place, edit).draft.text, true);
  }

  function keep({ basis, draft: before }: Edits, place: FieldPlace, edit: FieldEdit) {
    const edited = withEdit(before, place, edit);
    // Its Undo is for the last write, and would be taken for this edit's.
    dismissToast();
    setKept({ basis, draft: edited.draft });
    setSheet(null);
    if (edit.kind === 'add') tree.reveal(edited.path);
  }

  const reviewField = (edits: Edits, place: FieldPlace, edit: FieldEdit) =>
    reviewText(edits, withEdit(edits.draft, place, edit).draft.text, {});

  function open(field: OpenSheet['field']) {
    if (current && !hasTyped) setSheet({ ...current, field });
  }

  function undoLast() {
    const before = kept && withoutLastEdit(kept.draft);
    setKept(kept && before?.edits.length ? { ...kept, draft: before } : null);
  }

  const editing: ValueEditing = {
    canWrite,
    offline,
    draft,
    openField: (place, opensOn) => open({ place, opensOn }),
    openText: () => open(null),
    flip: (place, edit) => void (current && (kept ? keep : flipField)(current, place, edit)),
    reviewText: (text) => void (current && flipTo(current, text, false)),
  };

  // A sheet makes way for Plan Review and for "Sign in again", and comes back as it was.
  const isSheetWaiting = hasTyped && !canWrite;
  return {
    editing,
    tree,
    draftValue,
    isUnsaved,
    /** The draft's edits, and the one in a sheet that is waiting. */
    count: (draft?.edits.length ?? 0) + Number(isSheetWaiting),
    reviewDraft: () => void (kept && reviewText(kept, kept.draft.text, {})),
    undoLast,
    discard,
    sheet: sheet && {
      name: sheet.basis.name,
      text: sheet.draft.text,
      field: sheet.field,
      controls: {
        visible: !isSheetWaiting,
        onTyped: setHasTyped,
        onClose: () => setSheet(null),
      },
      keep: (place: FieldPlace, edit: FieldEdit) => keep(sheet, place, edit),
      reviewField: (place: FieldPlace, edit: FieldEdit) => reviewField(sheet, place, edit),
      reviewText: (text: string) => reviewText(sheet, text),
    },
  };
}

export type ValueEdits = ReturnType<typeof useValueEdits>;
