import { useEffect, useLayoutEffect } from 'react';
import { browserHistory } from './history.web';

export function useBackRequests(canGoBack: boolean, goBack: () => void): void {
  useEffect(() => {
    if (!canGoBack) return;

    // An Escape that something in the page has used, as to close Find, is no request to go back.
    let press: KeyboardEvent | undefined;
    const onKeyDown = (event: KeyboardEvent) => (press = event);

    // Dialogs close as Escape is released, so this listens then too, and ahead of them.
    function onKeyUp(event: KeyboardEvent) {
      if (event.key !== 'Escape' || event.isComposing || browserHistory.isDialogOpen()) return;
      if (press?.defaultPrevented) return;
      // Going back may open a question, which this same key would otherwise close.
      event.stopPropagation();
      goBack();
    }

    window.addEventListener('keydown', onKeyDown, true);
    window.addEventListener('keyup', onKeyUp, true);
    return () => {
      window.removeEventListener('keydown', onKeyDown, true);
      window.removeEventListener('keyup', onKeyUp, true);
    };
  }, [canGoBack, goBack]);
}

export function useCloseWarning(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}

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
