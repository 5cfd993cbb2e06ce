import { useEffect, useState, type ReactNode } from 'react';
import { Button, Inline, Sheet, Text } from '../../ui';

/** What the owner of a value gives each sheet that edits it. */
export type EditSheetControls = {
  visible: boolean;
  /** Whether the sheet holds something typed. It keeps that while it is out of sight. */
  onTyped: (hasTyped: boolean) => void;
  onClose: () => void;
};

type Props = EditSheetControls & {
  title: string;
  subtitle?: string;
  hasTyped: boolean;
  footer: ReactNode;
  children: ReactNode;
};

/** A sheet that asks before it closes on something typed. */
export function EditSheet({ hasTyped, onTyped, onClose, footer, ...sheet }: Props) {
  const [leaving, setLeaving] = useState(false);
  useEffect(() => {
    onTyped(hasTyped);
    return () => onTyped(false);
  }, [hasTyped, onTyped]);
  if (leaving && !hasTyped) setLeaving(false);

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

  return (
    <Sheet
      {...sheet}
      storedTitle
      onClose={() => (hasTyped ? setLeaving(true) : onClose())}
      footer={leaving ? question : footer}
    />
  );
}
