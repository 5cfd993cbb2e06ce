import { useEffect } from 'react';

// Screens have no addresses, since key names must stay out of the browser's history. One spare
// history entry stands for all of them: Back uses it up, and it is put there again.
const spareEntry = 'back';

function addSpareEntry() {
  if (history.state !== spareEntry) history.pushState(spareEntry, '');
}

export function useBackRequests(canGoBack: boolean, goBack: () => void): void {
  useEffect(() => {
    if (!canGoBack) return;
    const dialogIsOpen = () => document.querySelector('[aria-modal]') !== null;

    function onBack() {
      addSpareEntry();
      if (!dialogIsOpen()) goBack();
    }

    // An Escape that something in the page has used, as to close Find, is no request to go back.
    let press: KeyboardEvent | undefined;
    const onKeyDown = (event: KeyboardEvent) => (press = event);

    // Dialogs close as Escape is released, so this listens then too, and ahead of them.
    function onKeyUp(event: KeyboardEvent) {
      if (event.key !== 'Escape' || event.isComposing || dialogIsOpen()) return;
      if (press?.defaultPrevented) return;
      // Going back may open a question, which this same key would otherwise close.
      event.stopPropagation();
      goBack();
    }

    addSpareEntry();
    window.addEventListener('popstate', onBack);
    window.addEventListener('keydown', onKeyDown, true);
    window.addEventListener('keyup', onKeyUp, true);
    return () => {
      window.removeEventListener('popstate', onBack);
      window.removeEventListener('keydown', onKeyDown, true);
      window.removeEventListener('keyup', onKeyUp, true);
    };
  }, [canGoBack, goBack]);
}
