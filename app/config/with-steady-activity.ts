import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android starts an activity afresh at each change that it does not claim, and drafts go with it. */
const CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
];

/** Keeps the system's settings from restarting the app's screens, and from mirroring them. */
export const withSteadyActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const claimed = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...claimed, ...CHANGES])].join('|');

    // The app's words are English, and JSON, paths and hex read from the left in any language.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:supportsRtl'] = 'false';
    // Without this, a library that says otherwise would stop the build.
    application['tools:replace'] = 'android:supportsRtl';
    return mod;
  });
