import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './features/bulk';
import { CutOffBanner } from './features/history';
import { LinkBanner } from './features/links';
import { RunBar, StagedBar } from './features/plan';
import { RememberingStatus } from './features/remembering';
import { PrivacyCover, StatusBanners, useDeviceStatus } from './features/status';
import { RootNavigator } from './shell/root-navigator';
import { restoreFromDevice } from './state/start-up';
import {
  ConfirmationHost,
  ErrorBoundary,
  SafeFrame,
  ThemeProvider,
  ToastHost,
  useInSlices,
} from './ui';

export function App() {
  return (
    <ThemeProvider>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar />
          <PrivacyCover
            overlays={
              <>
                <ConfirmationHost />
                <ToastHost />
              </>
            }
          >
            <SafeFrame>
              <ErrorBoundary>{useRestored() && <Workspace />}</ErrorBoundary>
            </SafeFrame>
          </PrivacyCover>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

function Workspace() {
  useDeviceStatus();
  return (
    <>
      <StatusBanners />
      <RememberingStatus />
      <CutOffBanner />
      <LinkBanner />
      <RunBar />
      <StagedBar />
      <RootNavigator />
      <SheetHost />
    </>
  );
}

/** True once the device's storage has been read, so that Welcome never flashes past. */
function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreFromDevice().then(() => setRestored(true)), []);
  return useInSlices(restored);
}
