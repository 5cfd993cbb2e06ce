import { registerRootComponent } from 'expo';
import { App } from './src/app';
// Modules load on first use, but a browser's sign-in window must pass its answer on unasked.
import './src/platform/consent-page';

// react-native-web catches an error as it loads. If this script were still running then, the
// browser would parse all of it a second time for that error's stack trace.
addEventListener('load', () => registerRootComponent(App));
