import { push, type Routes } from '../../navigation';
import { useIsPro } from '../../state/licence';

/** `gate(action)` runs the action with a licence, and opens Pro Unlock without one. */
export function useProGate(unlockParams?: Routes['ProUnlock']): (action: () => void) => void {
  const isPro = useIsPro();
  return (action) => (isPro ? action() : push('ProUnlock', unlockParams));
}
