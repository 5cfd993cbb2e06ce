import { fromEditable, hasLoneSurrogate, toEditable } from '@cloud-kv/core';
import { useState } from 'react';
import { Button, TextField } from '../../ui';
import { EditSheet, type EditSheetControls } from './edit-sheet';

type Props = EditSheetControls & {
  name: string;
  text: string;
  offline: boolean;
  onReview: (text: string) => void;
};

/** The whole of a short value, to type in. */
export function TextSheet({ name, text, offline, onReview, ...controls }: Props) {
  const [input, setInput] = useState(() => toEditable(text));
  const hasTyped = input !== toEditable(text);
  // Such text has no UTF-8 form, and would be stored as something else.
  const isBroken = hasLoneSurrogate(input);

  return (
    <EditSheet
      {...controls}
      title={name}
      hasTyped={hasTyped}
      footer={
        <Button
          label="Review"
          shortcut="review"
          variant="primary"
          disabled={offline || !hasTyped || isBroken}
          onPress={() => onReview(fromEditable(text, input))}
        />
      }
    >
      <TextField
        label="Value"
        value={input}
        onChangeText={setInput}
        error={isBroken ? 'The value holds half of a Unicode surrogate pair' : undefined}
        hint="The metadata and the expiration are kept"
        verbatim
        multiline
        autoFocus
        lines={text.length > 60 ? 5 : 2}
      />
    </EditSheet>
  );
}
