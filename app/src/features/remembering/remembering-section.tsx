import { Platform } from 'react-native';
import { useIsDemo } from '../../state/session';
import { setRemembering, useIsRemembering, useVaultProblem } from '../../state/vault';
import { askToConfirm, Notice, Section, Stack, SwitchRow } from '../../ui';
import { KeepHistoryRow } from './keep-history';
import { PROBLEMS, remedyProblem } from './problems';

const isWeb = Platform.OS === 'web';

async function changeRemembering(isOn: boolean): Promise<void> {
  const question = {
    title: 'Stop remembering?',
    message: `All that this device remembers is erased now, with any history${isWeb ? ' and any kept token' : ''}. Your pins and labels stay until the app closes.`,
    confirmLabel: 'Erase',
    destructive: true,
  };
  if (isOn || (await askToConfirm(question))) await setRemembering(isOn);
}

export function RememberingSection() {
  const isDemo = useIsDemo();
  const isOn = useIsRemembering();
  const problem = useVaultProblem();
  const words = problem && PROBLEMS[problem];
  const footer = isDemo
    ? 'The demo keeps nothing on this device.'
    : `Encrypted, and erased for an account when you sign out of it.${isWeb ? ' A token is kept only if you ask for that where you paste it.' : ''}`;

  return (
    <Section title="Remembering" footer={footer}>
      <SwitchRow
        label="Remember on this device"
        description="Keeps pins, labels, recent keys and view choices: names, and no values."
        value={isOn}
        disabled={isDemo || problem === 'newer' || problem === 'unreadable'}
        onChange={(value) => void changeRemembering(value)}
      />
      <KeepHistoryRow disabled={!isOn} />
      {words && (
        <Stack padded>
          <Notice
            tone="warning"
            title={words.title}
            action={{ label: words.remedy, onPress: () => void remedyProblem() }}
          >
            {words.message}
          </Notice>
        </Stack>
      )}
    </Section>
  );
}
