import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { clearTemporaryFiles } from './src/platform/temporary-files';

// Not in an effect: Android mounts the app again when it recreates the activity, while exports go on.
clearTemporaryFiles();
registerRootComponent(App);
