import { useEffect, useState } from 'react';
import { closeScreen, openSidebar, push, type Routes, type ScreenProps } from '../../navigation';
import { haptics } from '../../platform/haptics';
import { useIsPro } from '../../state/licence';
import { showToast } from '../../ui';
import { PurchaseView } from './purchase-view';
import { RestoreView } from './restore-view';

export function ProUnlockScreen({ route }: ScreenProps<'ProUnlock'>) {
  const isPro = useIsPro();
  const [isRestoring, setIsRestoring] = useState(false);
  const { key } = route;
  const keepPlace = route.params?.keepPlace;

  useEffect(() => {
    if (!isPro) return;
    haptics.success();
    showToast('Pro unlocked');
    if (keepPlace) closeScreen(key);
    else openSidebar();
  }, [isPro, keepPlace, key]);

  return isRestoring ? (
    <RestoreView onCancel={() => setIsRestoring(false)} />
  ) : (
    <PurchaseView onRestore={() => setIsRestoring(true)} />
  );
}

/** `withPro(action)` runs the action with a licence, and opens Pro Unlock without one. */
export function useWithPro(unlockParams?: Routes['ProUnlock']): (action: () => void) => void {
  const isPro = useIsPro();
  return (action) => (isPro ? action() : push('ProUnlock', unlockParams));
}
