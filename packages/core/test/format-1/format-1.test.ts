// What users have stored must open in every later release, so the files beside this one are never
// edited or written again. A new format gets a new folder.
//
// Release 1.0.0 (commit 289a5d6) wrote the credentials, the licence, the pending order and the
// export. Its tokens are the stand-in's, and its licence is signed with the Go tests' all-zero key.
// The vault and its history came later.
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import signedByGo from '../../../../server/token/testdata/licence.json';
import {
  createCredentialStore,
  createLicensing,
  createVault,
  planExport,
  planImport,
  systemClock,
} from '../../src';
import { memorySecrets, signedInApp, startApp } from '../support/app';
import { withHistory } from '../support/history';
import { confirm, contentsOf, EVERYTHING, fileOf, memoryFile, numberedKeys } from '../support/runs';
import { createDevice } from '../support/vault-device';

const bytesOf = (name) => readFileSync(new URL(name, import.meta.url));
const itemsOf = (name) => Object.entries(JSON.parse(bytesOf(name).toString()));

function secretsOf(name) {
  const secrets = memorySecrets();
  for (const [key, value] of itemsOf(name)) secrets.items.set(key, value);
  return secrets;
}

describe('credentials', () => {
  test('load with every field', async () => {
    const [, ...stored] = itemsOf('credentials.json');
    expect(await createCredentialStore(secretsOf('credentials.json')).load()).toMatchObject({
      damaged: false,
      credentials: stored.map(([, text]) => JSON.parse(text)),
    });
  });

  test('of each kind sign in with the access that they had', async () => {
    const { standIn, session, settle } = startApp({ secrets: secretsOf('credentials.json') });
    const { main, second, addToken } = standIn;
    const [inMain, inSecond] = [main, second].map((account) => [account, 'write']);
    addToken([inMain, inSecond], { token: 'stand-in-oauth-3892', kind: 'oauth' });
    addToken([inMain], { token: 'stand-in-user-cb4a' });
    addToken([inSecond], { token: 'stand-in-user-19c7' });
    addToken([inMain], { token: 'stand-in-account-88bc', kind: 'account' });
    addToken([inMain], { token: 'stand-in-account-5845', kind: 'account', accountList: 'refused' });

    await session.restore();
    await settle(session.refresh());
    expect(session.state.identities).toMatchObject([
      { kind: 'oauth', access: 'write', accountIds: [main.id, second.id] },
      { kind: 'token', access: 'write', accountIds: [main.id] },
      // The user chose to use this token only for reading.
      { kind: 'token', access: 'read', accountIds: [second.id] },
      { kind: 'token', access: 'write', accountIds: [main.id] },
      // This token lists no account, so the user typed its ID.
      { kind: 'token', access: 'write', accountIds: [main.id] },
    ]);
  });
});

describe('a purchase', () => {
  const SERVER = 'http://127.0.0.1:33181';
  const ORDER = 'FEQ2VAOYQPPPNJBEWHUXZJTFSI';
  const LICENCE = { code: 'Z5Q8-J4X8-52HC-24H6-RZM3', issuedAt: 1_799_242_339 };

  async function open(name, fetch) {
    const licensing = createLicensing({
      serverUrl: SERVER,
      publicKey: signedByGo.publicKey,
      clock: systemClock,
      storage: secretsOf(name),
      fetch,
    });
    await licensing.load();
    return licensing;
  }

  test('that was paid unlocks without a network', async () => {
    const { state } = await open('licence.json', () => Promise.reject(new Error('Offline')));
    expect(state.licence).toMatchObject(LICENCE);
  });

  test('that was pending opens its checkout again, and then collects its licence', async () => {
    const [[, token]] = itemsOf('licence.json');
    let order = { state: 'pending' };
    const licensing = await open('pending-order.json', async (url) =>
      url === `${SERVER}/orders/${ORDER}` ? Response.json(order) : Response.error(),
    );
    expect(await licensing.buy()).toBe(`${SERVER}/checkout/${ORDER}`);

    order = { state: 'paid', token };
    await licensing.checkOrder();
    expect(licensing.state).toMatchObject({ licence: LICENCE, pendingOrder: null });
  });
});

test('an exported file imports every byte, and is exported as it was', async () => {
  const app = await signedInApp();
  const { api, namespace, store } = app;
  await confirm(app, planImport(api, { namespace, file: fileOf(bytesOf('export.json')) }));

  const held = [...store.snapshot()].map(([name, { bytes, expiration, metadata }]) => [
    name,
    Buffer.from(bytes),
    expiration ?? null,
    metadata ?? null,
  ]);
  expect(held).toEqual([
    ['binary', Buffer.of(0xff, 0xfe, 0, 0x80), null, null],
    ['empty', Buffer.of(), null, null],
    ['expires', Buffer.from('soon'), 2_000_000_000, null],
    ['json', Buffer.from('{ "id": 9007199254740993,\r\n"price": 1.0 }\n'), null, '{"plan":"pro"}'],
    ['long-id', Buffer.from('1'), null, '{"id":9007199254740993}'],
    ['marked', Buffer.from('\ufefftext'), null, null],
    ['名前/é 😀"\\', Buffer.from('Grüße\0\u2028'), null, null],
  ]);

  const file = memoryFile();
  await confirm(app, planExport(api, { namespace, scope: EVERYTHING }), { file: file.writer });
  expect(file.text()).toBe(bytesOf('export.json').toString());
});

test('the vault decrypts', async () => {
  const pieces = new Map(
    itemsOf('vault.json').map(([name, base64]) => [name, Buffer.from(base64, 'base64')]),
  );
  const vault = createVault(createDevice({ pieces, key: Buffer.alloc(32, 7) }));
  await vault.open();
  expect(await vault.read('state.pins', JSON.parse)).toEqual(['kill-switch']);
});

test.each([
  ['undone', ({ history, api }) => history.planUndo(api, 'run-1', { bulk: true }), 'key:'],
  ['finished', ({ history, api }) => history.planFinish(api, 'run-1'), 'moved:'],
])('a half-done rename in the history is %s', async (_, plan, prefix) => {
  const keys = [...numberedKeys(2), ...numberedKeys(2, 'moved:')];
  const app = await withHistory(await signedInApp({ keys }));
  for (const [name, piece] of itemsOf('history.json')) {
    await app.vault.write(name, JSON.stringify(piece));
  }
  const next = await app.restart();
  await next.carryOut(plan(next));
  expect(contentsOf(next.store)).toEqual(numberedKeys(2, prefix));
});
