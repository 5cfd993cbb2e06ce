import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState } from 'react';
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
import { ConfirmationHost, ErrorBoundary, SafeFrame, ThemeProvider, ToastHost } from './ui';

export function App() {
  const [isRestored, setRestored] = useState(false);
  // Nothing is drawn until the device's storage has been read, so that Welcome never flashes past.
  useEffect(() => void restoreFromDevice().then(() => setRestored(true)), []);
  return useDeferredValue(isRestored) && <Window />;
}

function Window() {
  return (
    <ThemeProvider>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar />
          <Frame />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

function Frame() {
  // The safe area mounts its children in one task, once it has been measured.
  if (useDeferredValue(false, true)) return null;
  return (
    <PrivacyCover
      overlays={
        <>
          <ConfirmationHost />
          <ToastHost />
        </>
      }
    >
      <SafeFrame>
        <ErrorBoundary>
          <Workspace />
        </ErrorBoundary>
      </SafeFrame>
    </PrivacyCover>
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
