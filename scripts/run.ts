import { execa } from 'execa';
import { APP_DIR, ROOT } from './paths';

/** Runs a program, the project's own copy first, with its output on this terminal. */
export const run = execa({ cwd: ROOT, preferLocal: true, stdio: 'inherit' });

/** The same in the app's folder, with Expo offline and its telemetry off. */
export const runInApp = run({
  cwd: APP_DIR,
  env: {
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
});
