import { act, render, screen, userEvent } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { preferenceSecrets } from '../../platform/secrets';
import { isAppCovered, restoreAppLock } from '../../state/app-lock';
import { askToConfirm, ConfirmationHost, Screen, Sheet, Text } from '../../ui';
import { AppLockRow, PrivacyCover } from '.';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const listeners = new Set();
const appBecomes = (state) => act(async () => listeners.forEach((listener) => listener(state)));
const ownerIsThere = (success) => authenticateAsync.mockResolvedValue({ success });
const content = () => screen.queryByRole('switch', { name: 'App lock' });

async function start() {
  await restoreAppLock();
  await render(
    <PrivacyCover overlays={<ConfirmationHost />}>
      <AppLockRow />
    </PrivacyCover>,
  );
}

async function stayAway(milliseconds) {
  await appBecomes('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await appBecomes('active');
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  await preferenceSecrets.delete('app-lock');
});

test('only the owner can turn the lock on, and it then holds at the next start', async () => {
  await start();
  ownerIsThere(false);
  await userEvent.press(content());
  expect(content()).not.toBeChecked();

  ownerIsThere(true);
  await userEvent.press(content());
  expect(content()).toBeChecked();

  await screen.unmount();
  ownerIsThere(false);
  await start();
  expect(content()).toBeNull();

  ownerIsThere(true);
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(content()).toBeOnTheScreen();
});

test('a short absence does not lock, and a long one does', async () => {
  await preferenceSecrets.set('app-lock', 'on');
  ownerIsThere(true);
  await start();
  ownerIsThere(false);

  await stayAway(30_000);
  expect(content()).toBeOnTheScreen();

  await stayAway(61_000);
  expect(content()).toBeNull();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('a dialog that comes up while the app is locked waits for the owner', async () => {
  await preferenceSecrets.set('app-lock', 'on');
  ownerIsThere(false);
  await start();
  await act(async () => void askToConfirm({ title: 'Retry?', message: '', confirmLabel: 'Yes' }));
  expect(screen.queryByText('Retry?', { includeHiddenElements: true })).toBeNull();

  ownerIsThere(true);
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(screen.getByText('Retry?')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Yes' }));
});

const withSheet = (visible) => (
  <PrivacyCover>
    <Screen title="Key">
      <Sheet title="Rename" visible={visible} onClose={() => {}}>
        <Text>secret</Text>
      </Sheet>
    </Screen>
  </PrivacyCover>
);
const secret = (options) => screen.queryByText('secret', options);

async function startUnlocked(app) {
  await preferenceSecrets.set('app-lock', 'on');
  ownerIsThere(true);
  await restoreAppLock();
  await render(app);
  ownerIsThere(false);
}

async function unlock() {
  ownerIsThere(true);
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
}

test('locking blanks an open sheet, and changes no view that could be flattened', async () => {
  await startUnlocked(withSheet(true));
  const sheet = secret();
  await stayAway(61_000);

  const [panel] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape);
  const [app] = screen.container.queryAll(({ props }) => props['aria-hidden'] && props.style?.flex);
  expect(panel).toHaveStyle({ opacity: 0, overflow: 'hidden' });
  expect(app.props.collapsable).toBe(false);

  await unlock();
  expect(secret()).toBe(sheet);
  expect(secret()).toBeVisible();
});

test('a sheet that is asked for while the app is locked waits for the owner', async () => {
  await startUnlocked(withSheet(false));
  await stayAway(61_000);
  await screen.rerender(withSheet(true));
  expect(secret({ includeHiddenElements: true })).toBeNull();

  await unlock();
  expect(secret()).toBeVisible();
});

test('code outside the screens can ask whether the app is covered, and never finds a gap', async () => {
  await startUnlocked(withSheet(false));
  expect(isAppCovered()).toBe(false);
  await appBecomes('background');
  jest.setSystemTime(Date.now() + 61_000);

  await act(async () => {
    for (const listener of listeners) {
      listener('active');
      expect(isAppCovered()).toBe(true);
    }
  });
  await unlock();
  expect(isAppCovered()).toBe(false);
});

test('a device whose passcode was removed does not shut its owner out', async () => {
  await preferenceSecrets.set('app-lock', 'on');
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await start();
  expect(content()).toBeDisabled();
});

test('iOS covers the app in the app switcher, lock or no lock', async () => {
  await start();
  await appBecomes('inactive');
  expect(screen.queryByText('Cloud Key Value Editor') !== null).toBe(Platform.OS === 'ios');

  await appBecomes('active');
  expect(screen.queryByText('Cloud Key Value Editor')).toBeNull();
});
