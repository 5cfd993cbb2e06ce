import { setStringAsync } from 'expo-clipboard';
import { copyText } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copied text is sensitive and stays on the device, unless it is meant for another', async () => {
  await copyText('value');
  await copyText('code', { forOtherDevices: true });

  expect(setStringAsync.mock.calls).toEqual([
    ['value', { android: { isSensitive: true }, ios: { localOnly: true } }],
    ['code', { android: { isSensitive: true }, ios: { localOnly: false } }],
  ]);
});
