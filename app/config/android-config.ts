import type { ExpoConfig } from 'expo/config';
import { BRAND } from './brand';
import type { Identity } from './identity';

/** Asked for by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

export function androidConfig({ identifier, appLink }: Identity): ExpoConfig['android'] {
  return {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND.light.accent,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: appLink && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: appLink.host, path: appLink.pathname }],
      },
    ],
  };
}
