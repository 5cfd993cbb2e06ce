import type { Cipher, VaultDevice } from '@cloud-kv/core';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { preferenceSecrets } from './secrets';

const KEY = 'vault-key';
// The library replaces a file by deleting it first. So a piece is written under the first ending,
// takes the second once it is whole, and the next start finishes whatever a kill interrupted.
const PARTIAL = '.partial';
const WHOLE = '.whole';

const folder = () => new Directory(Paths.document, 'remembered');
const fileOf = (name: string) => new File(folder(), name);

/** The library's calls are synchronous, and throw. */
const later = <T>(step: () => T) => Promise.resolve().then(step);

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function putInPlace(whole: File, name: string): void {
  removeIfThere(fileOf(name));
  whole.rename(name);
}

function listPieces(): string[] {
  if (!folder().exists) return [];
  const names = new Set<string>();
  for (const { name } of folder().list()) {
    const piece = name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name;
    if (piece !== name) putInPlace(fileOf(name), piece);
    if (name.endsWith(PARTIAL)) fileOf(name).delete();
    else names.add(piece);
  }
  return [...names];
}

const cipherOf = (key: AESEncryptionKey): Cipher => ({
  seal: async (plain, additionalData) =>
    (await aesEncryptAsync(plain, key, { additionalData })).combined(),
  open: (sealed, additionalData) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
});

/** A file a piece, and the key in the Keychain or Keystore, from where it moves to no other device. */
export const vaultDevice: VaultDevice = {
  names: () => later(listPieces),
  read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
  remove: (name) => later(() => removeIfThere(fileOf(name))),

  async write(name, bytes) {
    folder().create({ idempotent: true });
    const file = fileOf(name + PARTIAL);
    try {
      await file.write(bytes);
      // On Android a write may stop short without an error.
      if (file.size !== bytes.length) throw new Error('The disk is full');
      file.rename(name + WHOLE);
    } catch (error) {
      removeIfThere(file);
      throw error;
    }
    putInPlace(file, name);
  },

  async loadKey() {
    const hex = await preferenceSecrets.get(KEY);
    return hex === null ? null : cipherOf(await AESEncryptionKey.import(hex, 'hex'));
  },

  async createKey() {
    const key = await AESEncryptionKey.generate();
    await preferenceSecrets.set(KEY, await key.encoded('hex'));
    return cipherOf(key);
  },

  erase: () => preferenceSecrets.delete(KEY).finally(() => removeIfThere(folder())),
};
