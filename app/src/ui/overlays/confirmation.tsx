import { useState } from 'react';
import { Keyboard, Platform, ScrollView } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { Button } from '../controls/button';
import { Inline, Stack } from '../layout/stack';
import { Text } from '../text/text';
import { space } from '../theme/tokens';
import { Overlay } from './overlay';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

const asking = proxy<{ question: (Question & { resolve(confirmed: boolean): void }) | null }>({
  question: null,
});

function answer(confirmed: boolean) {
  asking.question?.resolve(confirmed);
  asking.question = null;
}

/** Asks a yes-or-no question in a dialog. Dismissing it, or asking another, answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    asking.question = { ...question, resolve };
  });
}

/** Mounted once, at the root. */
export function ConfirmationHost() {
  const { question: asked } = useSnapshot(asking);
  // iOS silently drops a dialog that opens while the last one fades, so the next one waits.
  const [fading, setFading] = useState<Question | null>(null);
  const question = fading ?? asked;
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;

  function close(confirmed: boolean) {
    if (fading) return;
    if (Platform.OS === 'ios') setFading(question);
    answer(confirmed);
  }

  return (
    <Overlay
      visible={!fading}
      label={title}
      placement="center"
      onClose={() => close(false)}
      onDismiss={() => setFading(null)}
      style={{ maxWidth: 380 }}
    >
      <ScrollView contentContainerStyle={{ padding: space.xl, gap: space.xl }}>
        <Stack gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Stack>
        <Inline wrap>
          <Button grow label={cancelLabel} onPress={() => close(false)} />
          <Button
            grow
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
        </Inline>
      </ScrollView>
    </Overlay>
  );
}
