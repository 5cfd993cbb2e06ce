import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { askToDiscard } from '../../navigation';
import { Button, formatQuantity, IconButton, Inline, Text, useLayout } from '../../ui';
import type { ValueEdits } from './use-value-edits';

/** Takes the place of Edit and Delete while edits wait for their review. */
export function DraftBar({ edits, notice }: { edits: ValueEdits; notice: ReactNode }) {
  const { offline } = edits.editing;
  const isPhone = useLayout() === 'stack';
  const count = formatQuantity(edits.count, 'edit');
  const discard = (
    <Button
      label="Discard"
      accessibilityLabel="Discard draft"
      onPress={() => void askToDiscard().then((agreed) => agreed && edits.discard())}
    />
  );

  if (notice) {
    return (
      <>
        {notice}
        <Inline wrap>
          <Text variant="label" color="warning" style={{ flex: 1 }}>
            {`${count} kept, not saved`}
          </Text>
          {discard}
        </Inline>
      </>
    );
  }
  return (
    <>
      <Text variant="caption" color="warning">
        The value is shown with your draft, which is not saved.
      </Text>
      <Inline wrap>
        {discard}
        <IconButton label="Take back the last edit" icon={Undo} onPress={edits.undoLast} />
        <Button
          label={`Review ${count}`}
          shortcut="review"
          variant="primary"
          grow={isPhone}
          disabled={offline}
          onPress={edits.reviewDraft}
        />
      </Inline>
    </>
  );
}
