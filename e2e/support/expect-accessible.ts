import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Checks what is on screen against WCAG 2.2 AA. It retries, since a fade lowers the contrast. */
export async function expectAccessible(page: Page) {
  const axe = new AxeBuilder({ page }).withTags([
    'wcag2a',
    'wcag2aa',
    'wcag21a',
    'wcag21aa',
    'wcag22aa',
  ]);
  await expect
    .poll(async () => {
      const { violations } = await axe.analyze();
      return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
    })
    .toEqual([]);
}
