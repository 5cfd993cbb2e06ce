import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { PRIVACY_POLICY } from './privacy-policy';

test('the published policy is the one that the app shows', async () => {
  const blocks = [
    '<!-- Written from app/src/features/settings/privacy-policy.ts. Change it there. -->',
    '# Privacy policy',
    ...PRIVACY_POLICY.flatMap(({ heading, paragraphs }) => [`## ${heading}`, ...paragraphs]),
  ];
  await expect(`${blocks.join('\n\n')}\n`).toMatchFileSnapshot('../../../../docs/privacy.md');
});

test('the licence server keeps no column that the policy leaves out', async () => {
  const described = {
    id: 'a random ID',
    state: 'price and state',
    price: 'price and state',
    return_url: 'the link back to the app',
    payment_ref: "the checkout's reference",
    created_at: 'its time',
    code: 'license code',
    token: 'signed license',
  };
  const schema = await readFile(
    new URL('../../../../server/sqlite/open.go', import.meta.url),
    'utf8',
  );
  const policy = PRIVACY_POLICY.flatMap(({ paragraphs }) => paragraphs).join(' ');

  expect(schema.match(/\w+(?= +(TEXT|INTEGER|REAL|BLOB|ANY)\b)/g)).toEqual(Object.keys(described));
  for (const words of Object.values(described)) expect(policy).toContain(words);
});
