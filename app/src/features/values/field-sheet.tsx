import { draftToken, fieldDraft, hasLoneSurrogate, jsonPath, type JsonField } from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button, Inline, Sheet, Text, TextField } from '../../ui';
import { copyWithToast } from './copy-with-toast';

/** A longer field is changed in the Key Editor, which takes it in parts. */
const LONGEST_FIELD = 20_000;
const OPPOSITES = new Map([
  ['true', 'false'],
  ['false', 'true'],
]);

type Props = {
  field: JsonField;
  visible: boolean;
  onClose: () => void;
  /** Absent where the value cannot be written. */
  onReview?: (token: string) => void;
  offline?: boolean;
};

/** One field of a JSON value, to copy or to change. */
export function FieldSheet({ field, visible, onClose, onReview, offline }: Props) {
  const [stored] = useState(() => fieldDraft(field));
  const [input, setInput] = useState(stored.input);
  const [leaving, setLeaving] = useState(false);
  const path = jsonPath(field);
  const opposite = OPPOSITES.get(field.token);
  const isEditable = onReview && !opposite && field.token.length <= LONGEST_FIELD;
  const typed =
    hasLoneSurrogate(input) && stored.as === 'json' ? null : draftToken({ ...stored, input });
  const token = opposite ?? typed;

  // Asked in place, since iOS shows no dialog over a sheet.
  const question = (
    <>
      <Text role="alert" variant="label">
        Discard your change?
      </Text>
      <Inline wrap>
        <Button grow label="Keep editing" onPress={() => setLeaving(false)} />
        <Button grow label="Discard" variant="danger" onPress={onClose} />
      </Inline>
    </>
  );
  const review = onReview && (opposite || isEditable) && (
    <Button
      label={opposite ? `Set to ${opposite}` : 'Review'}
      variant="primary"
      disabled={offline || token === null || token === field.token}
      onPress={() => token !== null && onReview(token)}
    />
  );

  return (
    <Sheet
      title={path.slice(0, LONGEST_FIELD)}
      storedTitle
      visible={visible}
      onClose={() => (input === stored.input ? onClose() : setLeaving(true))}
      footer={leaving ? question : review}
    >
      {isEditable ? (
        <TextField
          label={stored.as === 'text' ? 'Text' : 'JSON value'}
          value={input}
          onChangeText={setInput}
          error={token === null ? 'Enter one JSON value, such as 12, true or "text"' : undefined}
          hint="Only this field changes"
          verbatim
          multiline
          lines={stored.input.length > 60 ? 5 : 2}
        />
      ) : (
        <Text variant="mono" selectable numberOfLines={12}>
          {field.token.slice(0, LONGEST_FIELD)}
        </Text>
      )}
      <Inline wrap>
        <Button
          label="Copy path"
          icon={Copy}
          compact
          onPress={() => void copyWithToast('Path', path)}
        />
        <Button
          label="Copy field"
          icon={Copy}
          compact
          onPress={() => void copyWithToast('Field', stored.input)}
        />
      </Inline>
    </Sheet>
  );
}
