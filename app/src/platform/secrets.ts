import type { Secrets } from '@cloud-kv/core';
import * as SecureStore from 'expo-secure-store';

// The default would follow an iOS backup onto another device.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The Keychain on iOS, the Keystore on Android. Keys may hold letters, digits, `.`, `-` and `_`. */
function secureStore(scope: string): Secrets {
  return {
    get: (key) => SecureStore.getItemAsync(`${scope}.${key}`, options),
    set: (key, value) => SecureStore.setItemAsync(`${scope}.${key}`, value, options),
    delete: (key) => SecureStore.deleteItemAsync(`${scope}.${key}`, options),
  };
}

export const credentialSecrets = secureStore('credential');
export const licenceSecrets = secureStore('licence');
export const preferenceSecrets = secureStore('preference');
