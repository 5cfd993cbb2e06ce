import { createStandIn } from '@cloud-kv/stand-in';
import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
import { currentSession } from '../../state/session';
import { useDeviceStatus } from '.';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.useFakeTimers();

async function callsAfter(listen, ...events) {
  fetch.mockClear();
  for (const event of events) {
    await act(async () => {
      for (const call of listen.mock.calls) call.at(-1)(event);
      await jest.advanceTimersByTimeAsync(1000);
    });
  }
  return fetch.mock.calls.length;
}

const network = (...types) =>
  callsAfter(
    addNetworkStateListener,
    ...types.map((type) => ({ type, isConnected: true, isInternetReachable: true })),
  );
const app = (...states) => callsAfter(AppState.addEventListener, ...states);

test('Cloudflare is called once for a new network, and never from the background', async () => {
  const standIn = createStandIn();
  fetch.mockImplementation(standIn.fetch);
  const signedIn = currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  await jest.advanceTimersByTimeAsync(5000);
  await signedIn;
  AppState.addEventListener.mockReturnValue({ remove() {} });
  await renderHook(useDeviceStatus);

  expect(await network('WIFI', 'WIFI', 'WIFI')).toBe(1);
  expect(await network('CELLULAR')).toBe(1);
  expect(await app('background', 'active', 'background')).toBe(0);
  expect(await network('WIFI', 'VPN')).toBe(0);
  expect(await app('active')).toBe(1);
});
