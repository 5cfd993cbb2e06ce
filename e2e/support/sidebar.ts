import type { Page } from '@playwright/test';

/** The Sidebar's row for a namespace, whatever labels follow its title. */
export const namespaceRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) });

export const connectionMode = (page: Page) => page.getByRole('status', { name: 'Connection mode' });
