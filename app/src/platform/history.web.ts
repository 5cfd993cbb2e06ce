import type { History } from './history';

const addressOf = (path: string) => location.pathname + location.search + (path && `#${path}`);

export const browserHistory: History = {
  push: (id, path) => history.pushState(id, '', addressOf(path)),
  replace: (id, path) => history.replaceState(id, '', addressOf(path)),
  go: (steps) => history.go(steps),

  onMove(listener) {
    const report = () => listener(history.state, location.href);
    window.addEventListener('popstate', report);
    return () => window.removeEventListener('popstate', report);
  },

  isDialogOpen: () => document.querySelector('[aria-modal]') !== null,
};
