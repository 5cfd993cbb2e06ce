import { act, render, screen } from '@testing-library/react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner, Notice, showToast, TextField, ToastHost } from '.';

jest.useFakeTimers();

const isIos = Platform.OS === 'ios';

test('VoiceOver is told each problem once, and TalkBack is left to its live regions', async () => {
  const page = (seconds) => (
    <>
      <Notice tone="danger" title="Not saved">
        Cloudflare refused {2} keys
      </Notice>
      <Notice>For your information</Notice>
      <TextField label="Name" error="Too long" />
      <Banner tone="warning" icon={WifiOff}>
        Offline
      </Banner>
      <Banner tone="warning" icon={WifiOff} ticking>
        Continuing in {seconds} s
      </Banner>
    </>
  );
  await render(page(2));
  await screen.rerender(page(1));

  const said = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([it]) => it);
  expect(said).toEqual(
    isIos ? ['Not saved. Cloudflare refused 2 keys', 'Too long', 'Offline'] : [],
  );
});

test('a toast leaves the rest of the screen within reach', async () => {
  await render(
    <GestureHandlerRootView>
      <ToastHost />
    </GestureHandlerRootView>,
  );
  await act(async () => showToast('Saved'));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay')).toEqual([]);
});
