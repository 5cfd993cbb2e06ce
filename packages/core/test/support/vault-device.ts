import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

function cipherOf(key) {
  return {
    async seal(plain, label) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(label);
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    async open(sealed, label) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12)).setAAD(label);
      decipher.setAuthTag(sealed.subarray(-16));
      return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
    },
  };
}

/** A device in memory. `refuses` names the steps that fail, and `before` can hold a write up. */
export function createDevice({ pieces = new Map(), key = null } = {}) {
  function attempt(step) {
    if (device.refuses.includes(step)) throw new Error(`No ${step}`);
  }
  const device = {
    pieces,
    key,
    refuses: [],
    before: async (_name) => {},
    /** What the next start would find, were the app killed now. */
    copy: () => createDevice({ pieces: new Map(pieces), key: device.key }),

    names: async () => [...pieces.keys()],
    async read(name) {
      attempt('read');
      return pieces.get(name) ?? null;
    },
    async write(name, bytes) {
      await device.before(name);
      attempt('write');
      pieces.set(name, bytes);
    },
    async remove(name) {
      attempt('remove');
      pieces.delete(name);
    },
    loadKey: async () => device.key && cipherOf(device.key),
    createKey: async () => cipherOf((device.key = randomBytes(32))),
    async erase() {
      attempt('remove');
      device.key = null;
      pieces.clear();
    },
  };
  return device;
}
