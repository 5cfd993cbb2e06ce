import type { VaultProblem } from '@cloud-kv/core';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import { onOfferToRemember, setRemembering, useVaultProblem } from '../../state/vault';
import { askToConfirm, Banner } from '../../ui';
import { PROBLEMS, remedyProblem } from './problems';

async function askToRemember(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Remember on this device?',
    message:
      'Pins, labels, recent keys and view choices last until the app closes. It can keep them here instead, encrypted. That stores names, and no values. You can turn it off in Settings.',
    confirmLabel: 'Remember',
    cancelLabel: 'Not now',
  });
  if (agreed) await setRemembering(true);
}

/** Mounted once, above every screen: makes the offer, and says when the store is in trouble. */
export function RememberingStatus() {
  useEffect(() => onOfferToRemember(() => void askToRemember()), []);
  const problem = useVaultProblem();
  const [putOff, setPutOff] = useState<VaultProblem | null>(null);
  if (!problem || problem === putOff) return null;
  const { remedy, ...words } = PROBLEMS[problem];

  async function explain() {
    if (await askToConfirm({ ...words, confirmLabel: remedy, cancelLabel: 'Not now' })) {
      await remedyProblem();
    } else setPutOff(problem);
  }

  return (
    <Banner
      tone="warning"
      icon={HardDrive}
      action={{ label: 'Details', onPress: () => void explain() }}
    >
      {words.title}
    </Banner>
  );
}
