import { config } from './config';

// A channel, because a consent page with a Cross-Origin-Opener-Policy cuts the second window off
// from the first. For the same reason nobody can tell that it was closed.
const answers = new BroadcastChannel('oauth');

let settle: (answer: string | null) => void = () => {};

answers.onmessage = ({ data }: MessageEvent<string>) => settle(data);

// The second window ends on another copy of this page, which passes its address on and closes.
if (location.origin + location.pathname === config.oauth?.redirectUri) {
  answers.postMessage(location.href);
  history.replaceState(null, '', '/');
  window.close();
}

/** Uses a second window, as leaving this page would lose its sign-ins. A newer call ends the last. */
export function openConsentPage(url: string): Promise<string | null> {
  settle(null);
  return new Promise((resolve, reject) => {
    settle = resolve;
    if (!window.open(url, 'consent', 'width=520,height=720')) {
      reject(new Error('The browser blocked the sign-in window. Allow pop-ups for this page.'));
    }
  });
}
