import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { insertAfter } from './insert-after';

const KOTLIN = '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Android pictures an app for its switcher before the app can cover itself, and stores the picture. */
export const withBlankRecents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    insertAfter(mod.modResults, /super\.onCreate\(/, 'blank-recents', KOTLIN);
    return mod;
  });
