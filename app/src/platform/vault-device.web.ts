import { concatBytes, type Cipher, type VaultDevice } from '@cloud-kv/core';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const DATABASE = 'remembered';
const KEY = 'key';
const NONCE_BYTES = 12;

// The database comes into being with the first call that is given this.
const store = createStore(DATABASE, 'pieces');

type Change = [name: string | null, exists: boolean];
const otherTabs = new BroadcastChannel(DATABASE);
const announce = (...change: Change) => otherTabs.postMessage(change);

const cipherOf = (key: CryptoKey): Cipher => ({
  async seal(plain, additionalData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plain);
    return concatBytes([iv, new Uint8Array(sealed)]);
  },
  async open(sealed, additionalData) {
    const method = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
    return new Uint8Array(await crypto.subtle.decrypt(method, key, sealed.subarray(NONCE_BYTES)));
  },
});

/** IndexedDB, with a key that scripts can use and cannot read out. expo-crypto makes no such key. */
export const vaultDevice: VaultDevice = {
  async names() {
    const exists = (await indexedDB.databases()).some(({ name }) => name === DATABASE);
    return exists ? (await keys<string>(store)).filter((name) => name !== KEY) : [];
  },
  read: async (name) => (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null,
  write: (name, bytes) => set(name, bytes, store).then(() => announce(name, true)),
  remove: (name) => del(name, store).then(() => announce(name, false)),
  erase: () => clear(store).then(() => announce(null, false)),

  async loadKey() {
    const key = await get<CryptoKey>(KEY, store);
    return key ? cipherOf(key) : null;
  },

  async createKey() {
    const method = { name: 'AES-GCM', length: 256 };
    const key = await crypto.subtle.generateKey(method, false, ['encrypt', 'decrypt']);
    await set(KEY, key, store);
    return cipherOf(key);
  },

  watch(listener) {
    otherTabs.onmessage = ({ data }: MessageEvent<Change>) => listener(...data);
  },
};
