import type { Page } from '@playwright/test';
import { namespaceRow } from './sidebar';
import { signIn } from './sign-in';

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** The row of a branch or key, whatever count or expiry follows its name. */
export const treeRow = (page: Page, name: string, role: 'button' | 'checkbox' = 'button') =>
  page.getByRole(role, { name: new RegExp(`^${escaped(name)}(,|$)`) });

/** Signs in and opens a namespace's tree. */
export async function openTree(page: Page, token: string, title: string) {
  await signIn(page, token);
  await namespaceRow(page, title).click();
}

/** `count` keys whose names are `stem` and a number, in listing order. */
export const numberedKeys = (stem: string, count: number) =>
  Array.from({ length: count }, (_, at): [string, string] => [stem + (100_000 + at), 'v']);
