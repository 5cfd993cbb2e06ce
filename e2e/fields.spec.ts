import { button, expect, field, seedAndOpenKey, test } from './support';

const storedText = (namespace, name) => Buffer.from(namespace.get(name).bytes).toString();
const changedLines = (page) => page.getByRole('group', { name: /^(Added|Removed): / });

async function confirm(page) {
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Undo')).toBeVisible();
}

async function reviewAndConfirm(page) {
  await button(page, 'Review').click();
  await confirm(page);
}

test.describe('one JSON field', () => {
  const FLAGS =
    '{"seed":18446744073709551557, "flags":{"newCheckout":false,"newCheckout":false},"note":"caf\\u00e9"}';

  test('is flipped without a keyboard, alone, and undone', async ({ page, standIn }) => {
    const namespace = await seedAndOpenKey(page, standIn, ['flags', FLAGS, { metadata: { v: 1 } }]);
    await page.getByRole('tab', { name: 'Tree' }).click();
    await button(page, 'newCheckout: false').last().click();
    await button(page, 'Set to true').click();
    await expect(changedLines(page)).toHaveText([/"newCheckout": false/, /"newCheckout": true/]);
    await confirm(page);
    expect(storedText(namespace, 'flags')).toBe(FLAGS.replace('false}', 'true}'));
    expect(namespace.get('flags').metadata).toBe('{"v":1}');
    await expect(button(page, 'newCheckout: true')).toBeVisible();

    await button(page, 'Undo').click();
    await button(page, /^Confirm/).click();
    await expect(button(page, 'newCheckout: false')).toHaveCount(2);
    expect(storedText(namespace, 'flags')).toBe(FLAGS);
  });

  test('is typed as JSON, checked, and kept through a Cancel', async ({ page, standIn }) => {
    const namespace = await seedAndOpenKey(page, standIn, ['flags', FLAGS]);
    await page.getByRole('tab', { name: 'Tree' }).click();
    await button(page, /^seed/).click();
    await field(page, 'JSON value').fill('1,"admin":true');
    await expect(button(page, 'Review')).toBeDisabled();
    await field(page, 'JSON value').fill('18446744073709551558');
    await button(page, 'Review').click();
    await button(page, 'Cancel').click();
    await expect(field(page, 'JSON value')).toHaveValue('18446744073709551558');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'flags')).toBe(FLAGS.replace('557', '558'));
  });
});
