import { maybeCompleteAuthSession } from 'expo-web-browser';
import { config } from './config';

export const oauthReturnUrl = config.oauth?.redirectUri;

// The consent window ends on a second copy of this page, which hands its address to the first.
// An answer that nobody is waiting for goes no further, and leaves the address bar.
if (location.origin + location.pathname === oauthReturnUrl) {
  maybeCompleteAuthSession();
  history.replaceState(null, '', '/');
}
