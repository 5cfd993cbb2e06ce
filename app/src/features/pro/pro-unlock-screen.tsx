import { useEffect, useState } from 'react';
import { closeScreen, openSidebar, type ScreenProps } from '../../navigation';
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
