import { useLayoutEffect } from 'react';

const lastFocused = new Map<string, WeakRef<HTMLElement>>();

export function useFocusMemory(screenKey: string | undefined): void {
  useLayoutEffect(() => {
    if (screenKey === undefined) return;
    lastFocused.get(screenKey)?.deref()?.focus({ preventScroll: true });

    const remember = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement && !target.closest('[aria-modal]')) {
        lastFocused.set(screenKey, new WeakRef(target));
      }
    };
    document.addEventListener('focusin', remember);
    return () => document.removeEventListener('focusin', remember);
  }, [screenKey]);
}
