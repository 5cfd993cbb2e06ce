// Stands in for the native half of @expo/dom-webview, as its Swift and Kotlin sources have it. The
// page is the one in the phones' bundles, opened from a file in Chromium.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

// Jest's own `require` would compile Playwright for a phone.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const { chromium } = nodeRequire('@playwright/test');
const { globSync } = nodeRequire('tinyglobby');

const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';

/** The web views that were mounted, oldest first, and all that crossed the bridge. */
export const bridge = { views: [], toPage: [], toApp: [], errors: [] };

let browser;
export async function startBrowser() {
  browser = await chromium.launch({
    executablePath: process.env.CHROME_PATH,
    args: [LOOPBACK_ONLY],
  });
}
const closingPages = [];
export const stopBrowser = () => Promise.all(closingPages).then(() => browser.close());

async function openPage(props) {
  const page = await browser.newPage({ viewport: { width: 390, height: 500 } });
  const injected = JSON.stringify(props.current.injectedJavaScriptObject);
  bridge.toPage.push(injected);
  page.on('pageerror', (error) => bridge.errors.push(error.message));
  await page.exposeFunction('postToApp', (data) => {
    bridge.toApp.push(data);
    void props.current.onMessage({ nativeEvent: { data } });
  });
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (data) => void postToApp(data),
    injectedObjectJson: () => ${JSON.stringify(injected)},
  };`);
  const [html] = globSync('www.bundle/*.html', { cwd: process.env.BUNDLES, absolute: true });
  await page.goto(`file://${html}`);
  return page;
}

export function WebView({ ref, ...given }) {
  const props = useRef(given);
  const page = useRef(null);
  useEffect(() => void (props.current = given));

  useEffect(() => {
    const opening = (page.current = openPage(props));
    bridge.views.push({ page: opening, props });
    return () => void closingPages.push(opening.then((opened) => opened.close()));
  }, []);

  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      bridge.toPage.push(script);
      // A phone, too, drops a script that comes after the page has gone.
      page.current.then((opened) => opened.evaluate(script)).catch(() => {});
    },
  }));

  return <View />;
}
