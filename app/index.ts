import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { clearTemporaryFiles } from './src/platform/temporary-files';

// Not in an effect: Android mounts the app again when the text size changes, while exports go on.
clearTemporaryFiles();
registerRootComponent(App);
