import {
  button,
  changedLines,
  confirm,
  expect,
  expectAccessible,
  field,
  namespaceRow,
  reviewAndConfirm,
  seedAndOpenKey,
  shownText,
  storedText,
  tapInHaste,
  test,
  treeRow,
} from './support';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const flag = (page, name) => page.getByRole('switch', { name, exact: true });

async function openAsTree(page, standIn, seed) {
  const namespace = await seedAndOpenKey(page, standIn, seed);
  await tab(page, 'Tree').click();
  return namespace;
}

test.describe('one JSON field', () => {
  const FLAGS =
    '{"seed":18446744073709551557, "flags":{"newCheckout":false,"newCheckout":false},"note":"caf\\u00e9"}';

  test('is flipped without a keyboard, alone, and undone', async ({ page, standIn }) => {
    const namespace = await openAsTree(page, standIn, ['flags', FLAGS, { metadata: { v: 1 } }]);
    await flag(page, 'newCheckout').last().click();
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
    const namespace = await openAsTree(page, standIn, ['flags', FLAGS]);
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

test.describe('a short value', () => {
  test('that is a flag is a switch, which a Cancel leaves as it was', async ({ page, standIn }) => {
    const namespace = await seedAndOpenKey(page, standIn, ['maintenance', 'OFF\n']);
    await expectAccessible(page);
    await flag(page, 'maintenance').click();
    await button(page, 'Cancel').click();
    await expect(flag(page, 'maintenance')).not.toBeChecked();

    await flag(page, 'maintenance').click();
    await confirm(page);
    await expect(flag(page, 'maintenance')).toBeChecked();
    expect(storedText(namespace, 'maintenance')).toBe('ON\n');
  });

  test('is edited by tapping it', async ({ page, standIn }) => {
    const namespace = await seedAndOpenKey(page, standIn, ['origin', '\ufeffa.example.com']);
    await button(page, /^Value: .*a\.example/).click();
    await field(page, 'Value').fill('b.example.com');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'origin')).toBe('\ufeffb.example.com');
  });
});

test('several edits of the tree make one review, in its own indentation', async ({
  page,
  standIn,
}) => {
  const indented = (value) => JSON.stringify(value, null, '\t');
  const namespace = await openAsTree(page, standIn, [
    'shop',
    indented({ old: 1, open: false, hosts: ['a'], body: '{"a":1}' }),
  ]);

  await button(page, 'old: 1').click();
  await button(page, 'Remove').click();
  await flag(page, 'open').click();
  await button(page, '0: "a"').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Take back the last edit').click();

  await button(page, 'Actions for hosts').click();
  await button(page, 'Rename').click();
  await field(page, 'New name').fill('open');
  await button(page, 'Add to draft').click();
  await expect(shownText(page, 'There is already a field with this name')).toBeVisible();
  await field(page, 'New name').fill('origins');
  await button(page, 'Add to draft').click();

  await button(page, 'body').click();
  await button(page, 'a: 1').click();
  await field(page, 'JSON value').fill('2');
  await button(page, 'Add to draft').click();

  await button(page, 'Add field').click();
  await field(page, 'Name').fill('limits');
  await field(page, 'JSON value').fill('{"rps":5}');
  await expectAccessible(page);
  await button(page, 'Add to draft').click();
  await expect(button(page, 'a: 2, not saved')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Review 5 edits').click();
  await confirm(page);
  expect(storedText(namespace, 'shop')).toBe(
    indented({ open: true, origins: ['a'], body: '{"a":2}', limits: { rps: 5 } }),
  );
  expect(standIn.requests('write')).toHaveLength(1);
  await expect(button(page, 'a: 2')).toBeVisible();
});

test('a value that was encoded twice unfolds, and stays so encoded', async ({ page, standIn }) => {
  const namespace = await openAsTree(page, standIn, ['a', JSON.stringify('{"on":true}')]);
  await button(page, 'Actions for $').click();
  await expect(button(page, 'Add field')).toBeVisible();
  await expect(button(page, /^(Remove|Duplicate)$/)).toHaveCount(0);
  await page.keyboard.press('Escape');
  await button(page, '$').click();
  await flag(page, 'on').click();
  await confirm(page);
  expect(storedText(namespace, 'a')).toBe(JSON.stringify('{"on":false}'));
});

test('a found field is shown among its siblings, far down a long value', async ({
  page,
  standIn,
}) => {
  const users = Array.from({ length: 3000 }, (_, id) => ({ id, mail: `u${id}@example.com` }));
  await openAsTree(page, standIn, ['users', JSON.stringify({ users })]);
  await field(page, 'Find a name or value').fill('u2500@');
  await button(page, 'Show $.users[2500].mail in the tree').click();
  await expect(button(page, 'id: 2500')).toBeInViewport();
});

test.describe('an edit that is not saved', () => {
  test('asks before another key takes its place, which opens on the same tab', async ({
    page,
    standIn,
  }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    const namespace = await openAsTree(page, standIn, ['a', '{"on":true}']);
    namespace.put('b', '{"n":1}');
    await field(page, 'Filter by prefix').fill('b');
    await flag(page, 'on').click();
    await button(page, 'b').click();
    await button(page, 'Keep editing').click();
    await expect(changedLines(page)).toHaveText([/true/, /false/]);

    await button(page, 'b').click();
    await button(page, 'Discard').click();
    await expect(button(page, 'n: 1')).toBeVisible();
  });

  test('outlives a sign-in that lapses, and does not cover the way back in', async ({
    page,
    standIn,
  }) => {
    const namespace = await openAsTree(page, standIn, ['a', '{"on":true,"note":"old"}']);
    await button(page, 'on: true').click();
    await button(page, 'Add false to draft').click();
    await button(page, /^note/).click();
    await field(page, 'Text').fill('new');
    standIn.credentials.get(standIn.tokens.readWrite).status = 'revoked';
    await button(page, 'Review').click();
    await expect(shownText(page, 'Nothing was changed')).toBeVisible();
    await button(page, 'Close').click();

    await expect(shownText(page, '2 edits kept, not saved')).toBeVisible();
    await button(page, 'Sign in again').click();
    await field(page, 'API token').fill(standIn.addToken([[standIn.main, 'write']]));
    await button(page, 'Connect').click();
    await expect(field(page, 'Text')).toHaveValue('new');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'a')).toBe('{"on":false,"note":"new"}');
  });

  test('asks before the demo is left', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto('/');
    await button(page, 'Try the demo').click();
    await namespaceRow(page, 'CONFIG').first().click();
    await treeRow(page, 'flags').click();
    await tab(page, 'Tree').click();
    await button(page, 'newCheckout: false').click();
    await button(page, 'Remove').click();
    await button(page, 'Leave the demo').click();
    await button(page, 'Keep editing').click();

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(page.getByRole('navigation', { name: 'Keys' })).toBeHidden();
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(button(page, 'Review 1 edit')).toBeVisible();
  });
});

test('a flip in haste does not take back the one before it', async ({ page, standIn }) => {
  await openAsTree(page, standIn, ['flags', '{"a":true,"b":true,"c":true}']);
  await button(page, 'a: true').click();
  await button(page, 'Add false to draft').click();
  await expect(flag(page, 'a')).not.toBeChecked();
  await tapInHaste(page, flag(page, 'b'), flag(page, 'c'));
  await expect(flag(page, 'b')).not.toBeChecked();
});
