// Expo compiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';
import { readAppConfig, readSettings } from '@cloud-kv/settings';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { androidConfig } from './config/android-config';
import { BRAND } from './config/brand';
import { checkRelease } from './config/check-release';
import { readIdentity } from './config/identity';
import { iosConfig } from './config/ios-config';
import { withBlankRecents } from './config/with-blank-recents';
import { withHttpClient } from './config/with-http-client';
import { withSteadyActivity } from './config/with-steady-activity';

// Xcode and Gradle make a release's bundle with `expo export:embed`, so no route skips the check.
const isRelease =
  process.env.APP_RELEASE === '1' ||
  (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production');

export default function appConfig(): ExpoConfig {
  const settings = readSettings(process.env);
  if (isRelease) checkRelease(settings);
  const identity = readIdentity(settings);

  const config: ExpoConfig = {
    name: 'Cloud KV',
    slug: 'cloud-kv-editor',
    version,
    scheme: settings.APP_SCHEME,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: iosConfig(identity, isRelease),
    android: androidConfig(identity),
    web: { name: 'Cloud Key Value Editor', output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-image-picker',
        {
          photosPermission: 'A photo that you pick becomes the value of a key.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app.' }],
      // Its backup rules also keep credentials out of a transfer to a new phone.
      'expo-secure-store',
      [
        'expo-splash-screen',
        {
          image: './assets/mark.png',
          imageWidth: 160,
          backgroundColor: BRAND.light.page,
          dark: { image: './assets/mark-dark.png', backgroundColor: BRAND.dark.page },
        },
      ],
    ],
    extra: { appConfig: readAppConfig(settings), eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
  return withHttpClient(withSteadyActivity(withBlankRecents(config)));
}
