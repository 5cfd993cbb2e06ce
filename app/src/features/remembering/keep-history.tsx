import { HISTORY_LIMITS } from '@cloud-kv/core';
import { setKeepingHistory, useIsKeepingHistory } from '../../state/history';
import { askToConfirm, formatBytes, SwitchRow } from '../../ui';

const { days, changes, bytes } = HISTORY_LIMITS;
const WHAT_IT_KEEPS = `Keeps the values that you write and replace from now on, so that Activity, Undo and History outlast a restart: for ${days} days, up to ${changes} changes and ${formatBytes(bytes)}.`;

export async function askToKeepHistory(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Keep history?',
    message: `${WHAT_IT_KEEPS} They are encrypted, and "Remember on this device" is turned on with it.`,
    confirmLabel: 'Keep history',
    cancelLabel: 'Not now',
  });
  if (agreed) await setKeepingHistory(true);
}

async function change(isOn: boolean): Promise<void> {
  const question = {
    title: 'Stop keeping history?',
    message:
      'The values on this device are erased now. Changes from before the app was last started can no longer be undone.',
    confirmLabel: 'Erase',
    destructive: true,
  };
  if (isOn || (await askToConfirm(question))) await setKeepingHistory(isOn);
}

export function KeepHistoryRow({ disabled }: { disabled: boolean }) {
  return (
    <SwitchRow
      label="Keep history"
      description={WHAT_IT_KEEPS}
      value={useIsKeepingHistory()}
      disabled={disabled}
      onChange={(value) => void change(value)}
    />
  );
}
