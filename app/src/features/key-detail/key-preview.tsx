import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDraftGuard } from '../../navigation';
import type { LoadedKey } from '../../state/open-key';
import { FieldSheet, TextSheet, ValueViewer } from '../values';
import type { ValueEdits } from './use-value-edits';

type Props = { loaded: LoadedKey; edits: ValueEdits; header: ReactNode };

/** A key's value, with the edits that wait in its draft. */
export function KeyPreview({ loaded, edits, header }: Props) {
  return (
    <ValueViewer
      name={loaded.record.name}
      value={edits.draftValue ?? loaded.value}
      header={header}
      tree={edits.tree}
      editing={edits.editing}
    />
  );
}

/** It stands apart from the preview, which goes if someone deletes the key. */
export function ValueSheet({ edits: { sheet, editing, isUnsaved } }: { edits: ValueEdits }) {
  // Here, since whatever calls it is drawn again when any screen gains or loses a draft.
  useDraftGuard(isUnsaved);
  const isOnTop = useIsFocused();
  if (!sheet) return null;
  const { name, text, field } = sheet;
  const visible = isOnTop && sheet.controls.visible;
  const controls = { ...sheet.controls, visible, offline: editing.offline };
  if (!field)
    return <TextSheet {...controls} name={name} text={text} onReview={sheet.reviewText} />;
  return (
    <FieldSheet
      {...controls}
      {...field}
      canWrite={editing.canWrite}
      onKeep={sheet.keep}
      onReview={sheet.reviewField}
    />
  );
}
