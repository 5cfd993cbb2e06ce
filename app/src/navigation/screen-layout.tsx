import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary, OnTopContext, WayBackContext } from '../ui';
import { closeScreen } from './navigate';

/** Screen options for a short task: it slides up, and is closed rather than gone back from. */
export const asSheet: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

type Props = {
  route: { key: string };
  navigation: { getState(): { routes: readonly { key: string }[] } };
  options: NativeStackNavigationOptions;
  children: ReactNode;
};

/** What every screen of the stack gets: a way back, and a crash that stays inside it. */
export function ScreenLayout({ route, navigation, options, children }: Props) {
  const isFirst = navigation.getState().routes[0]?.key === route.key;
  const kind: 'close' | 'back' = options.animation === asSheet.animation ? 'close' : 'back';
  const wayBack = useMemo(
    () => (isFirst ? null : { kind, onPress: () => closeScreen(route.key) }),
    [isFirst, kind, route.key],
  );

  return (
    <WayBackContext value={wayBack}>
      <OnTopContext value={useIsFocused()}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </OnTopContext>
    </WayBackContext>
  );
}
