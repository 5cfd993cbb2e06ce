import which from 'which';

// The headless shell comes first, since a whole browser spends a second on each new window.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const CHROME_ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The browser named by CHROME_PATH, or else one on PATH. */
export function findBrowser(): string | undefined {
  const installed = [...NAMES, CHROME_ON_MACOS].map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROME_PATH || (installed.find(Boolean) ?? undefined);
}
