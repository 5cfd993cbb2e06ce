import { planDeleteKeys, planExport } from '@cloud-kv/core';
import { createStandIn } from '@cloud-kv/stand-in';
import { act, render, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Dimensions, Platform } from 'react-native';
import Share from 'react-native-share';
import { useReview } from '.';
import { App } from '../../app';
import { platformFetch } from '../../platform/fetch';
import { markers } from '../../platform/markers';
import { preferenceSecrets } from '../../platform/secrets';
import { currentSession, findNamespace } from '../../state/session';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: async () => ({ success: true }),
}));

const patience = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, patience);
const press = async (name, role) => userEvent.press(await find(name, role));

const standIn = createStandIn();

/** Opens Plan Review on two keys of a new namespace. */
async function reviewWith(planner, title) {
  const store = standIn.main.addNamespace(title);
  store.put('k:1', 'one');
  store.put('k:2', 'two');
  store.put('other', '');
  platformFetch.mockImplementation(standIn.fetch);
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  const { result } = await renderHook(useReview);
  const review = result.current;
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
  await render(<App />);
  await find(title);
  const selection = { namespace: findNamespace(store.id), scope: { kind: 'prefix', prefix: 'k:' } };
  await act(async () => review((api) => planner(api, selection)));
  return store;
}

// On Android a shared file is deleted by a ten-minute timer, which must not outlive the tests.
afterEach(async () => {
  jest.useFakeTimers();
  await act(() => currentSession().signOut(currentSession().state.identities[0].id));
  await act(() => jest.advanceTimersByTimeAsync(0));
  jest.useRealTimers();
});

/** Answers the share sheet on iOS, and the folder picker on Android. */
function systemSheet() {
  if (Platform.OS === 'ios') {
    let backup;
    return {
      button: 'Share backup and go on',
      cancel: () => Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true }),
      fail: (error) => Share.open.mockRejectedValueOnce(error),
      accept: () =>
        Share.open.mockImplementationOnce(async ({ url, excludedActivityTypes }) => {
          expect(excludedActivityTypes).toEqual(['com.apple.UIKit.activity.CopyToPasteboard']);
          backup = new File(url).textSync();
          return { success: true };
        }),
      received: () => backup,
    };
  }
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync');
  const folder = new Directory(Paths.document, 'Backups');
  folder.create({ intermediates: true });
  return {
    button: 'Save backup and go on',
    cancel: () => pick.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' }),
    fail: (error) => pick.mockRejectedValueOnce(error),
    accept: () => pick.mockResolvedValueOnce(folder),
    received: () => folder.list()[0].textSync(),
  };
}

test('a run starts only once its backup has been saved', async () => {
  const store = await reviewWith(planDeleteKeys, 'CACHE');
  const sheet = systemSheet();
  sheet.cancel();
  await press('Options');
  await press('Back up first', 'switch');
  await press(/^Confirm: delete 2 keys in /);
  await screen.findByText('The run starts once you have saved the backup.', {}, patience);
  expect(screen.queryByText('The file could not be handed over')).toBeNull();

  sheet.fail(new Error('No app can take it'));
  await press(sheet.button);
  await screen.findByText('No app can take it', {}, patience);
  expect(store.names()).toEqual(['k:1', 'k:2', 'other']);

  sheet.accept();
  await press(sheet.button);
  await screen.findByText('The keys at risk were backed up first.', {}, patience);
  expect(store.names()).toEqual(['other']);
  expect(JSON.parse(sheet.received())).toEqual([
    { key: 'k:1', value: 'one' },
    { key: 'k:2', value: 'two' },
  ]);
});

test.each(['locked', 'in the background'])(
  'an export that ends while the app is %s waits for a tap',
  async (away) => {
    const listeners = new Set();
    AppState.addEventListener.mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const appBecomes = (state) => act(async () => listeners.forEach((listener) => listener(state)));
    if (away === 'locked') await preferenceSecrets.set('app-lock', 'on');
    await reviewWith(planExport, away);
    Share.open.mockClear();
    const held = standIn.hold({ on: 'bulk-get' });
    await press('Confirm: export 2 keys');
    await act(() => held.reached);

    await appBecomes(away === 'locked' ? 'inactive' : 'background');
    held.release();
    await screen.findByText('Done', { includeHiddenElements: true }, patience);
    await appBecomes('active');
    await find('Share file');
    expect(Share.open).not.toHaveBeenCalled();
    await preferenceSecrets.delete('app-lock');
  },
);

test('a start after the app was killed during a run says so', async () => {
  await reviewWith(planDeleteKeys, 'KILLED');
  const held = standIn.hold({ on: 'write' });
  await press(/^Confirm: delete 2 keys in /);
  await act(() => held.reached);
  expect(markers.has('run')).toBe(true);
  held.release();
  await screen.findByText('Done', {}, patience);
  expect(markers.has('run')).toBe(false);

  await screen.unmount();
  markers.set('run');
  await render(<App />);
  await screen.findByText(/^The app was closed during a run/, {}, patience);
  await press('Dismiss');
  expect(markers.has('run')).toBe(false);
});

// It comes last: no app renders after one whose timers were faked while it was mounted.
test('an export ends in the share sheet, and its file goes with the summary', async () => {
  await reviewWith(planExport, 'CONFIG');
  Share.open.mockResolvedValueOnce({ success: true });
  await press('Confirm: export 2 keys');
  await find('Share again');
  const { url } = Share.open.mock.lastCall[0];
  expect(new File(url).name).toMatch(/^CONFIG-[\d-]+\.json$/);

  jest.useFakeTimers();
  await press('Close');
  // Android's receiver may still be reading.
  if (Platform.OS === 'android') await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));
  await waitFor(() => expect(new File(url).exists).toBe(false));
});
