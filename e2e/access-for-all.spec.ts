import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  shownText,
  signIn,
  test,
  tour,
  treeRow,
} from './support';

const CONTROLS =
  'button, input, textarea, [role=checkbox], [role=switch], [role=radio], [role=tab]';

/** The names of the visible controls that are too small for a thumb, or that leave the window's sides. */
function awkwardControls(page: Page) {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      if (!control.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return [];
      let scrollsSideways = false;
      for (let box = control.parentElement; box; box = box.parentElement) {
        scrollsSideways ||= getComputedStyle(box).overflowX === 'auto';
      }
      const outside = !scrollsSideways && (left < -1 || right > innerWidth + 1);
      const small = Math.min(width, height) < 43.5;
      return outside || small ? [`${control.ariaLabel}: ${width} × ${height} at ${left}`] : [];
    }),
  );
}

/** Doubles every font and nothing else, as a phone's text size setting does. */
function doubleText() {
  const doubled = new WeakSet<Element>();
  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll<HTMLElement>('div[dir], h1, h2, input, textarea')]
      .filter((element) => !doubled.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of fresh) {
      doubled.add(element);
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 390],
  ['light', 1280],
] as const) {
  test(`every screen passes axe and suits a thumb: ${colorScheme}, ${width} wide`, async ({
    page,
    licenceServer: _,
  }) => {
    test.setTimeout(300_000);
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await tour(page, (screen) =>
      test.step(screen, async () => {
        await expectAccessible(page);
        expect.soft(await awkwardControls(page), screen).toEqual([]);
      }),
    );
  });
}

test('every screen can be used with text at 200%', async ({ page, licenceServer: _ }) => {
  test.setTimeout(300_000);
  await page.addInitScript(doubleText);
  await tour(page, async (screen) => {
    expect.soft(await awkwardControls(page), screen).toEqual([]);
  });
});

test.describe('with the keyboard alone', () => {
  async function tabTo(page: Page, control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
  }

  async function activate(page: Page, control, key = 'Enter') {
    await tabTo(page, control);
    await page.keyboard.press(key);
  }

  test.beforeEach(async ({ page, standIn }) => {
    standIn.main.addNamespace('CONFIG', { keys: [['greeting', 'hello']] });
    await signIn(page, standIn.tokens.readWrite);
    await activate(page, button(page, 'CONFIG'));
  });

  test('a key is opened, changed and confirmed', async ({ page, standIn }) => {
    await activate(page, treeRow(page, 'greeting'));
    await activate(page, button(page, 'Edit'), 'Space');
    await activate(page, field(page, 'Value'), 'End');
    await page.keyboard.type(' there');
    await activate(page, page.getByRole('radio', { name: 'TTL' }), 'Space');
    await activate(page, field(page, 'TTL seconds'), 'ControlOrMeta+a');
    await page.keyboard.type('600');
    await activate(page, button(page, 'Review'));
    await activate(page, button(page, /^Confirm/));

    await expect(shownText(page, 'Saved greeting')).toBeVisible();
    const stored = standIn.main.findNamespace('CONFIG').get('greeting');
    expect(Buffer.from(stored.bytes).toString()).toBe('hello there');
    expect(stored.expiration).toBeGreaterThan(Date.now() / 1000);
  });

  test('Escape closes one thing at a time, and the focus goes back with it', async ({ page }) => {
    await activate(page, treeRow(page, 'greeting'));
    await activate(page, button(page, 'Key actions'));
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, 'Key actions')).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(treeRow(page, 'greeting')).toBeFocused();
  });
});
