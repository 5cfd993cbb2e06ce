// The one store behind "Remember on this device": named pieces of text, each encrypted alone.
//
// A piece is one byte for the format, then what AES-GCM makes of the text. That byte and the
// piece's name are authenticated with it, so no piece can pass for another. The piece named
// `vault` says that the store exists, and every later format must keep its first byte.

import pLimit from 'p-limit';
import { proxy } from 'valtio/vanilla';
import { concatBytes, decodeUtf8, encodeUtf8 } from '../model/bytes';
import { digestOf } from '../model/version';

type Bytes = Uint8Array<ArrayBuffer>;

/** AES-GCM under the store's key. Sealed bytes are a 12-byte nonce, the text and a 16-byte tag. */
export type Cipher = {
  seal(plain: Bytes, label: Bytes): Promise<Uint8Array>;
  open(sealed: Bytes, label: Bytes): Promise<Uint8Array>;
};

/** Where the pieces and the key lie. Asking for names must itself store nothing. */
export type VaultDevice = {
  names(): Promise<string[]>;
  read(name: string): Promise<Bytes | null>;
  /** After a failure or a kill, the piece is whole: as it was, or as it was to be. */
  write(name: string, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  loadKey(): Promise<Cipher | null>;
  createKey(): Promise<Cipher>;
  /** Removes the key and every piece. */
  erase(): Promise<void>;
  /** Reports what another tab does to the same store. `null` says that it has erased it. */
  watch?(listener: (name: string | null, exists: boolean) => void): void;
};

/**
 * - `newer` and `unreadable`: the whole store is left as it is, and is not used.
 * - `damaged`: some pieces are, and the rest works.
 * - `not-saved`, `not-erased`: the device refused.
 */
export type VaultProblem = 'newer' | 'unreadable' | 'damaged' | 'not-saved' | 'not-erased';

const FORMAT = 1;
const HEAD = 'vault';

/** Stands for an account among the parts of a piece's name, which is not encrypted. */
export const accountTag = (accountId: string) =>
  digestOf({ value: accountId, base64: false }).toString(36);

const labelOf = (name: string) => encodeUtf8(`${FORMAT}:${name}`);

async function seal(cipher: Cipher, name: string, text: string): Promise<Bytes> {
  return concatBytes([Uint8Array.of(FORMAT), await cipher.seal(encodeUtf8(text), labelOf(name))]);
}

async function unseal(cipher: Cipher | null, name: string, bytes: Bytes): Promise<string> {
  if (!cipher || bytes[0] !== FORMAT) throw new Error('Not a piece of this store');
  return decodeUtf8(await cipher.open(bytes.slice(1), labelOf(name)))!;
}

export type Vault = ReturnType<typeof createVault>;

/** Steps take effect in the order of their calls. None rejects: a failure shows in `state`. */
export function createVault(device: VaultDevice) {
  const state = proxy({ isOn: false, problem: null as VaultProblem | null });
  const inTurn = pLimit(1);
  const listeners = new Set<(name: string) => void>();
  let cipher: Cipher | null = null;
  let names = new Set<string>();
  /** These are not written over, since the next start may be able to read them. */
  const damaged = new Set<string>();
  const notRemoved = new Set<string>();

  function reset(key: Cipher | null, stored: string[], problem: VaultProblem | null = null): void {
    cipher = key;
    names = new Set(stored.filter((name) => name !== HEAD));
    damaged.clear();
    notRemoved.clear();
    Object.assign(state, { problem, isOn: key !== null });
  }

  async function load(): Promise<void> {
    // A browser that allows no storage has none to open.
    const stored = await device.names().catch((): string[] => []);
    try {
      const head = stored.includes(HEAD) ? await device.read(HEAD) : null;
      if (!head) {
        if (stored.length > 0) await device.erase();
        return reset(null, []);
      }
      if (head[0]! > FORMAT) return reset(null, [], 'newer');
      const key = await device.loadKey();
      await unseal(key, HEAD, head);
      reset(key, stored);
    } catch {
      reset(null, [], 'unreadable');
    }
  }

  function report(problem: VaultProblem): void {
    if (state.problem !== 'not-erased') state.problem = problem;
  }

  function noteDamaged(name: string): void {
    damaged.add(name);
    report('damaged');
  }

  /** Removes every piece whose name passes the test. */
  function remove(isMeant: (name: string) => boolean): Promise<void> {
    return inTurn(async () => {
      for (const name of [...names].filter(isMeant)) {
        names.delete(name);
        damaged.delete(name);
        await device.remove(name).catch(() => {
          notRemoved.add(name);
          report('not-erased');
        });
      }
    });
  }

  function erase(): Promise<void> {
    return inTurn(async () => {
      reset(null, []);
      await device.erase().catch(() => report('not-erased'));
    });
  }

  device.watch?.((name, exists) => {
    void inTurn(async () => {
      if (name === null) return reset(null, []);
      if (name === HEAD) return load();
      if (!cipher) return;
      if (exists) names.add(name);
      else names.delete(name);
      listeners.forEach((listener) => listener(name));
    });
  });

  return {
    state,
    report,
    remove,
    erase,
    /** For a piece that decrypts, and does not hold what it should. */
    noteDamaged,
    /** Opens the store if there is one. Where there is none, nothing is stored. */
    open: () => inTurn(load),
    names: () => inTurn(() => Promise.resolve([...names])),
    /** Calls the listener with each piece that another tab writes or removes. */
    onChangeElsewhere: (listener: (name: string) => void) => void listeners.add(listener),

    /** Makes a new store under a new key, unless there is one already, readable or not. */
    turnOn: () =>
      inTurn(async () => {
        if (cipher) return;
        await load();
        if (state.isOn || state.problem) return;
        try {
          const key = await device.createKey();
          await device.write(HEAD, await seal(key, HEAD, HEAD));
          reset(key, []);
        } catch {
          await device.erase().catch(() => {});
          report('not-saved');
        }
      }),

    /** `null` where there is no such piece, or where it is damaged or `parse` throws. */
    read: <T>(name: string, parse: (text: string) => T) =>
      inTurn(async (): Promise<T | null> => {
        try {
          const bytes = names.has(name) ? await device.read(name) : null;
          return bytes && parse(await unseal(cipher, name, bytes));
        } catch {
          noteDamaged(name);
          return null;
        }
      }),

    /** Resolves to the bytes that it stored, which are none while the store is off. */
    write: (name: string, text: string) =>
      inTurn(async (): Promise<number> => {
        if (!cipher || damaged.has(name)) return 0;
        try {
          const bytes = await seal(cipher, name, text);
          await device.write(name, bytes);
          names.add(name);
          notRemoved.delete(name);
          return bytes.length;
        } catch {
          report('not-saved');
          return 0;
        }
      }),

    /** Removes each piece that has the account's tag in its name, readable or not. */
    removeAccounts(accountIds: Iterable<string>): Promise<void> {
      const tags = new Set([...accountIds].map(accountTag));
      return remove((name) => name.split('.').some((part) => tags.has(part)));
    },

    /** Ends the present problem, by erasing whatever could not be read or erased before. */
    async mend(): Promise<void> {
      const { problem, isOn } = state;
      state.problem = null;
      if (problem === 'not-saved') state.problem = damaged.size > 0 ? 'damaged' : null;
      if (problem === null || problem === 'not-saved') return;
      if (!isOn) return erase();
      const unwanted = new Set([...damaged, ...notRemoved]);
      notRemoved.clear();
      unwanted.forEach((name) => names.add(name));
      await remove((name) => unwanted.has(name));
    },
  };
}
