import { Platform } from 'react-native';
import signedByGo from '../../../server/token/testdata/licence.json';

const isIos = Platform.OS === 'ios';

/** Secure storage as version 1.0.0 left it: a token, an OAuth grant, a licence and the lock. */
const FIRST_RELEASE = {
  'credential.credentials': '["a","b"]',
  'credential.credential.a':
    '{"version":1,"id":"a","kind":"token","accessToken":"pasted","refreshToken":null,"expiresAt":null,"scopes":[],"canWrite":true,"ownerId":null,"typedAccountId":null}',
  'credential.credential.b':
    '{"version":1,"id":"b","kind":"oauth","accessToken":"granted","refreshToken":"renewal","expiresAt":4102444800000,"scopes":["offline_access"],"canWrite":false,"ownerId":null,"typedAccountId":null}',
  'licence.licence': signedByGo.token,
  'preference.app-lock': 'on',
};

let keychain;
let files;
let refuses;

beforeEach(() => {
  jest.useFakeTimers();
  const stored = Object.entries(FIRST_RELEASE);
  keychain = new Map(stored.map(([key, value]) => [key, { value, moves: false }]));
  files = new Set();
  refuses = null;
});

function attempt(what) {
  if (refuses === what) throw new Error(`No ${what}`);
}

/** Starts a new process on the same device, and returns what its user finds. */
async function start() {
  jest.resetModules();
  jest.doMock('expo/fetch', () => ({ fetch: () => new Promise(() => {}) }));
  jest.doMock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => 1,
  }));
  jest.doMock('expo-secure-store', () => ({
    WHEN_UNLOCKED: 'moves',
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'stays',
    getItemAsync: async (key) => keychain.get(key)?.value ?? null,
    async setItemAsync(key, value, { keychainAccessible }) {
      keychain.set(key, { value, moves: keychainAccessible === 'moves' });
    },
    async deleteItemAsync(key) {
      attempt('deleting');
      keychain.delete(key);
    },
  }));
  jest.doMock('expo-file-system', () => ({
    Paths: { document: 'document' },
    Directory: class {},
    File: function (...path) {
      this.exists = files.has(path.join('/'));
      this.create = () => {
        attempt('files');
        files.add(path.join('/'));
      };
    },
  }));

  jest.requireActual('../platform/config').config.licence = {
    serverUrl: 'http://127.0.0.1:9',
    publicKey: signedByGo.publicKey,
  };

  await jest.requireActual('./start-up').restoreFromDevice();
  const { identities } = jest.requireActual('./session').currentSession().state;
  const { renderHook } = jest.requireActual('@testing-library/react-native/pure');
  const { result } = await renderHook(jest.requireActual('./licence').useIsPro);
  return {
    signIns: identities.map(({ id }) => id),
    locked: jest.requireActual('./app-lock').isAppCovered(),
    isPro: result.current,
  };
}

const EVERYTHING = { signIns: ['a', 'b'], locked: true, isPro: true };
const ONLY_THE_LICENCE = { signIns: [], locked: false, isPro: true };

test('an upgrade from the first release keeps everything, at every start', async () => {
  expect(await start()).toEqual(EVERYTHING);
  expect(await start()).toEqual(EVERYTHING);
  for (const [key, value] of Object.entries(FIRST_RELEASE)) {
    expect(keychain.get(key).value).toBe(value);
  }
});

test('a disk that takes no marker signs nobody out', async () => {
  refuses = 'files';
  await start();
  expect(await start()).toEqual(EVERYTHING);
});

if (isIos) {
  test('a new iPhone gets the licence and no credential', async () => {
    await start();
    keychain = new Map([...keychain].filter(([, { moves }]) => moves));
    expect(await start()).toEqual(ONLY_THE_LICENCE);
  });

  test('an app that was deleted and installed again has only the licence', async () => {
    await start();
    keychain.get('credential.credential.b').value = '{"refreshToken":"renewal"';
    keychain.set('preference.vault-key', { value: '00ff', moves: false });
    files.clear();

    expect(await start()).toEqual(ONLY_THE_LICENCE);
    expect(JSON.stringify([...keychain])).not.toMatch(/pasted|renewal|vault-key/);
  });

  test("a deleted app's credentials are not used while they cannot be erased", async () => {
    await start();
    files.clear();
    refuses = 'deleting';
    expect((await start()).signIns).toEqual([]);

    refuses = null;
    expect(await start()).toEqual(ONLY_THE_LICENCE);
  });
}
