import { button, expect, expectAccessible, field, shownValue, signIn, test } from './support';

const offlineBanner = (page) => page.getByText('Offline – showing last loaded data');

test.beforeEach(async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG', { keys: [['greeting', 'hello']] });
  await signIn(page, standIn.tokens.readWrite);
  await button(page, 'CONFIG').click();
  // Once its row has its value, nothing else is under way that could meet a test's fault.
  await expect(button(page, 'greeting')).toHaveAccessibleDescription('hello');
});

test('offline keeps what was loaded, disables writes and recovers by itself', async ({
  page,
  context,
}) => {
  await button(page, 'greeting').click();
  await expect(shownValue(page, 'hello')).toBeVisible();

  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await expect(shownValue(page, 'hello')).toBeVisible();
  await expect(button(page, 'Edit')).toBeDisabled();
  await expect(button(page, 'Delete')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'greeting')).toBeVisible();
  await expect(button(page, '+ Key')).toBeDisabled();

  await context.setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
  await expect(button(page, '+ Key')).toBeEnabled();
});

test('Cloudflare out of reach counts as offline, and the draft waits for it', async ({
  page,
  standIn,
}) => {
  await button(page, 'greeting').click();
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('goodbye');

  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await button(page, 'Review').click();
  await expect(offlineBanner(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(field(page, 'Value')).toHaveValue('goodbye');

  reconnect();
  await expect(offlineBanner(page)).toBeHidden({ timeout: 20_000 });
  await button(page, 'Review').click();
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await expect(button(page, 'Undo')).toBeVisible();
  expect(Buffer.from(standIn.main.findNamespace('CONFIG').get('greeting').bytes).toString()).toBe(
    'goodbye',
  );
});

test('a 429 counts down, and then the request goes through', async ({ page, standIn }) => {
  await page.clock.install();
  standIn.inject({ kind: 'throttle', retryAfter: 300 });
  await button(page, 'greeting').click();

  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/^Throttled – continuing in (5 min|4 min \d+ s)/);
  await page.clock.fastForward('02:30');
  await expect(countdown).toHaveText(/in 2 min/);
  await expect(offlineBanner(page)).toBeHidden();

  await page.clock.fastForward('02:40');
  await expect(shownValue(page, 'hello')).toBeVisible();
  await expect(countdown).toBeHidden();
});

test.describe(() => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a spent daily quota says when it resets, in local time', async ({ page, standIn }) => {
    standIn.inject({ kind: 'quota' });
    await button(page, 'greeting').click();
    await expect(page.getByRole('timer')).toHaveText(
      /^Daily quota spent in Fernway Outdoor – resets at 09:00, in /,
    );
  });
});
