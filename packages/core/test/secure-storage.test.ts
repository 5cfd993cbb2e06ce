import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startApp } from './support/app';

async function twoSignIns() {
  const app = startApp();
  await app.signIn(app.standIn.tokens.readWrite);
  await app.signIn(app.standIn.tokens.secondAccount);
  const [itemKey] = [...app.secrets.items].find(([, text]) =>
    text.includes(app.standIn.tokens.readWrite),
  );
  return { ...app, itemKey };
}

test('any damage to one credential leaves the other working, and can be cleared', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.json(), fc.constant('{"version":2}')),
      async (damage) => {
        const app = await twoSignIns();
        app.secrets.items.set(app.itemKey, damage);
        const { session } = await app.restart();
        expect(session.state).toMatchObject({
          storageDamaged: true,
          accounts: [{ id: app.standIn.second.id }],
        });

        await session.discardDamaged();
        expect(app.secrets.items.has(app.itemKey)).toBe(false);
        expect((await app.restart()).session.state.storageDamaged).toBe(false);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('a damaged index is reported, and the user can sign in again', async () => {
  const app = await twoSignIns();
  for (const key of app.secrets.items.keys()) app.secrets.items.set(key, '{');
  const next = await app.restart();
  expect(next.session.state).toMatchObject({ storageDamaged: true, identities: [] });
  await next.signIn();
  expect((await next.restart()).access()).toEqual(['write']);
});

test('storage that is locked for a while loses nothing', async () => {
  const app = await twoSignIns();
  const { get } = app.secrets;
  app.secrets.get = () => Promise.reject(new Error('The keychain is locked'));
  expect((await app.restart()).session.state.storageDamaged).toBe(true);
  app.secrets.get = get;
  expect((await app.restart()).access()).toEqual(['write', 'write']);
});

test('a read that fails during a save does not orphan the other credentials', async () => {
  const app = await twoSignIns();
  const { get } = app.secrets;
  app.secrets.get = () => Promise.reject(new Error('The keychain is locked'));
  await app.signIn(app.standIn.tokens.readOnly).catch(() => {});
  app.secrets.get = get;
  expect((await app.restart()).access()).toEqual(['write', 'write']);
});

test('a sign-in that cannot be stored fails without quoting the token', async () => {
  const app = startApp();
  app.secrets.set = (_, value) => Promise.reject(new Error(`Could not store ${value}`));
  const error = await app.signIn().catch((thrown) => thrown);
  expect(error.kind).toBe('storage');
  expect(error.stack).not.toContain(app.standIn.tokens.readWrite);
  expect(app.session.state.identities).toEqual([]);
});
