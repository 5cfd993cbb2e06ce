import { APP_DIR } from './paths';
import { run } from './run';

// Not offline, unlike the other scripts: Expo Go and tunnels may need Expo's servers.
const expo = run({ cwd: APP_DIR, env: { EXPO_NO_TELEMETRY: '1' }, reject: false });
const { exitCode = 1 } = await expo`expo start ${process.argv.slice(2)}`;
process.exitCode = exitCode;
