import { createStandIn } from '@cloud-kv/stand-in';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { App } from '../../src/app';
import { platformFetch } from '../../src/platform/fetch';
import { bridge, startBrowser, stopBrowser } from './web-view';

jest.mock('@expo/dom-webview', () => jest.requireActual('./web-view'));
jest.mock('../../src/platform/fetch', () => ({ platformFetch: jest.fn() }));

const patience = { timeout: 30_000 };
const find = (label) => screen.findByRole('button', { name: label }, patience);
const press = async (label) => fireEvent.press(await find(label));
const until = (check) => waitFor(check, patience);
const setWindow = (fontScale) =>
  act(async () => Dimensions.set({ window: { width: 390, height: 844, fontScale } }));

/** Two pieces long, with what a bridge or a page could mangle, and what must not become markup. */
const AWKWARD = '"</script><img src=x onerror=alert(1)> `${1}` \\\\ \\u00e9 \u2028 😀"';
const STORED = `\ufeff{"note":${AWKWARD},"ids":[${Array(14_000).fill('12345678901234567890')}],"on":true}\r\n`;

const standIn = createStandIn();
const namespace = standIn.main.addNamespace('CONFIG');
/** Each test has its own key, since the app remembers what it has just written. */
const unused = ['first', 'second', 'third', 'fourth'];
for (const key of unused) namespace.put(key, STORED, { metadata: { owner: 'not-for-the-page' } });
let name;
const storedText = () => Buffer.from(namespace.get(name).bytes).toString();

async function openPage(index) {
  await until(() => expect(bridge.views[index]).toBeDefined());
  const page = await bridge.views[index].page;
  const text = page.getByRole('textbox', { name: 'Value' });
  await text.waitFor();
  const key = (label) => page.getByRole('button', { name: label, exact: true }).click();
  return { page, text, key };
}

async function save(review = () => press('Review')) {
  await review();
  await press(/^Confirm/);
  await find('Edit');
}

const edits = () => bridge.toApp.filter((message) => message.includes('sendChanges'));

beforeAll(startBrowser);
afterAll(stopBrowser);

beforeEach(async () => {
  // The page sends its messages when it likes, which no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(bridge, { views: [], toPage: [], toApp: [], errors: [] });
  name = unused.shift();
  platformFetch.mockImplementation(standIn.fetch);
  await setWindow(1);
  await render(<App />);
  // The first test signs in, and the others find its token stored.
  if ((await find(/^(Paste API token|CONFIG)$/)).props.accessibilityLabel !== 'CONFIG') {
    await press('Paste API token');
    await fireEvent.changeText(screen.getByLabelText('API token'), standIn.tokens.readWrite);
    await press('Connect');
  }
  await press('CONFIG');
  await press(new RegExp(`^${name}(,|$)`));
  await press('Edit');
});

afterEach(() => expect(bridge.errors).toEqual([]));

test('edits cross as changes, outlive a killed web view, and are all that is saved', async () => {
  const first = await openPage(0);
  await first.key('Find');
  await first.page.keyboard.type('true');
  await first.key('Close find');
  await first.page.keyboard.type('[0');
  await first.key(']');
  await until(() => expect(edits()).toHaveLength(3));
  expect(edits().join('').length).toBeLessThan(1_000);

  const killed = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  await act(async () => bridge.views[0].props.current[killed]());
  const second = await openPage(1);
  await second.text.press('ControlOrMeta+End');
  await second.page.getByText('"on": [0]').waitFor();
  await save();

  expect(storedText() === STORED.replace('true', '[0]')).toBe(true);
  const sent = bridge.toPage.join('');
  for (const secret of [
    standIn.tokens.readWrite,
    standIn.main.id,
    namespace.id,
    'not-for-the-page',
  ]) {
    expect(sent.includes(secret)).toBe(false);
  }
});

test('Minify reaches the page, and Undo and Ctrl-Enter there reach the app', async () => {
  const { page, text, key } = await openPage(0);
  await text.fill('{ "a": 1 }');
  await until(() => expect(edits()).toHaveLength(1));
  await press('Minify');
  await page.getByText('{"a":1}').waitFor();
  await press('Format');
  await page.getByText('"a": 1').waitFor();
  await key('Undo typing');
  await until(() => expect(edits()).toHaveLength(2));
  await save(() => text.press('ControlOrMeta+Enter'));
  expect(storedText()).toBe('\ufeff{"a":1}');
});

test('the page follows the text size, and has the room above the keyboard', async () => {
  const { page, text } = await openPage(0);
  await setWindow(2);
  const size = () => text.evaluate((element) => getComputedStyle(element).fontSize);
  await until(async () => expect(await size()).toBe(Platform.OS === 'ios' ? '28px' : '14px'));

  await text.fill('{}');
  await find('Use the plain field');
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await until(() => expect(screen.queryByLabelText('Use the plain field')).toBeNull());
  expect(await find('Review')).toBeEnabled();

  await page.getByRole('button', { name: 'Hide keyboard' }).click();
  await find('Use the plain field');
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
});

test('the page makes no markup of a value, and can load and send nothing', async () => {
  const { page } = await openPage(0);
  await page.getByText('<img src=x').waitFor();
  expect(await page.locator('img[src]').count()).toBe(0);

  const requests = [];
  const server = process.getBuiltinModule('http').createServer((request, response) => {
    requests.push(request.url);
    response.end();
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const address = page.url();
  const blocked = await page.evaluate(`(async () => {
    const elsewhere = 'http://127.0.0.1:${server.address().port}/';
    const blocked = [];
    document.addEventListener('securitypolicyviolation', (it) => blocked.push(it.effectiveDirective));
    fetch(elsewhere).catch(() => {});
    new Image().src = elsewhere;
    const ownScript = document.querySelector('script[src]').src;
    document.head.append(Object.assign(document.createElement('script'), { src: ownScript }));
    document.body.append(Object.assign(document.createElement('iframe'), { src: elsewhere }));
    location.href = elsewhere;
    await new Promise((resume) => setTimeout(resume, 1000));
    return blocked.sort().join();
  })()`);
  server.close();

  expect(blocked).toBe('connect-src,frame-src,img-src,script-src-elem');
  expect(requests).toEqual([]);
  expect(page.url()).toBe(address);
});
