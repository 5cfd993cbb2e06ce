import { registerRootComponent } from 'expo';
import { App } from './src/app';
// Modules load on first use, but a browser's sign-in window must pass its answer on unasked.
import './src/platform/consent-page';
import { clearTemporaryFiles } from './src/platform/temporary-files';

// Not in an effect: Android mounts the app again when it recreates the activity, while exports go on.
clearTemporaryFiles();
registerRootComponent(App);
