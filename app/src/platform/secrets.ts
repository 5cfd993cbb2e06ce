import type { Secrets } from '@cloud-kv/core';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

/** The Keychain on iOS, the Keystore on Android. Keys may hold letters, digits, `.`, `-` and `_`. */
function secureStore(scope: string, keychainAccessible: number): Secrets {
  const options = { keychainAccessible };
  return {
    get: (key) => SecureStore.getItemAsync(`${scope}.${key}`, options),
    set: (key, value) => SecureStore.setItemAsync(`${scope}.${key}`, value, options),
    delete: (key) => SecureStore.deleteItemAsync(`${scope}.${key}`, options),
  };
}

// These never follow an iOS backup onto another device.
const THIS_DEVICE = SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
export const credentialSecrets = secureStore('credential', THIS_DEVICE);
export const preferenceSecrets = secureStore('preference', THIS_DEVICE);

const movable = secureStore('licence', SecureStore.WHEN_UNLOCKED);

/** A purchase does follow its owner to a new iPhone. Android's Keystore moves nothing. */
export const licenceSecrets: Secrets = {
  ...movable,
  async get(key) {
    const value = await movable.get(key);
    // Version 1.0.0 tied it to the device. No read can tell that, and only a write changes it.
    if (value !== null && Platform.OS === 'ios') await movable.set(key, value).catch(() => {});
    return value;
  },
};
