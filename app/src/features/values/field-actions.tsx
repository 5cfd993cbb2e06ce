import { containerAt, fieldInput, type FieldPlace } from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { copyWithToast } from '../../platform/clipboard';
import { Button, Inline, Stack } from '../../ui';

export type FieldAction = 'add' | 'rename' | 'duplicate' | 'remove';

export const holdsFields = ({ field }: FieldPlace) => field.token === '{' || field.token === '[';

export const addLabel = ({ field }: FieldPlace) =>
  field.token.startsWith('[') ? 'Add item' : 'Add field';

type Props = {
  place: FieldPlace;
  /** Absent where the value cannot be written. */
  onAction?: (action: FieldAction) => void;
  /** The sheet holds something typed, which an action would lose. */
  disabled: boolean;
};

/** What can be done with a field besides changing its value. */
export function FieldActions({ place, onAction, disabled }: Props) {
  const { field, path } = place;
  const container = useMemo(() => containerAt(place), [place]);
  const button = { compact: true, grow: true };

  return (
    <Stack gap="sm">
      {onAction && (
        <Inline wrap>
          {container && (
            <Button
              {...button}
              label={addLabel(container)}
              icon={Plus}
              disabled={disabled}
              onPress={() => onAction('add')}
            />
          )}
          {field.name !== null && (
            <Button
              {...button}
              label="Rename"
              icon={TextCursorInput}
              disabled={disabled}
              onPress={() => onAction('rename')}
            />
          )}
          {field.parent && (
            <Button
              {...button}
              label="Duplicate"
              icon={CopyPlus}
              disabled={disabled}
              onPress={() => onAction('duplicate')}
            />
          )}
        </Inline>
      )}
      <Inline wrap>
        <Button
          {...button}
          label="Copy path"
          icon={Copy}
          onPress={() => void copyWithToast('Path', path)}
        />
        {!holdsFields(place) && (
          <Button
            {...button}
            label="Copy field"
            icon={Copy}
            onPress={() => void copyWithToast('Field', fieldInput(field).input)}
          />
        )}
        {onAction && field.parent && (
          <Button
            {...button}
            label="Remove"
            icon={Trash}
            variant="destructive"
            disabled={disabled}
            onPress={() => onAction('remove')}
          />
        )}
      </Inline>
    </Stack>
  );
}
