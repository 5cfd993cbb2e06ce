import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { closeScreen } from '../navigation/navigate';
import { browsingPart, type StackRoute } from '../navigation/stack';
import { ErrorBoundary, OnTopContext, Screen, useLayout, WayBackContext } from '../ui';

/** Screen options for a short task: it slides up, and is closed rather than gone back from. */
export const asSheet: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

/** These free what they were opened with, a review or a file, so each must be mounted however soon it closes. */
const OWNERS = ['PlanReview', 'Import', 'Compare'];

type Props = {
  route: { key: string; name: string };
  navigation: { getState(): { routes: readonly StackRoute[] } };
  options: NativeStackNavigationOptions;
  children: ReactNode;
};

/** What every screen of the stack gets: a way back, its frame first, and a crash that stays inside it. */
export function ScreenLayout({ route, navigation, options, children }: Props) {
  const { routes } = navigation.getState();
  const depth = routes.findIndex(({ key }) => key === route.key);
  const isFirst = depth === 0;
  // Beside the panes there is nothing to go back to: they are already on screen.
  const isBesidePanes = useLayout() !== 'stack' && depth === browsingPart(routes).length;
  const kind: 'close' | 'back' =
    isBesidePanes || options.animation === asSheet.animation ? 'close' : 'back';
  const wayBack = useMemo(
    () => (isFirst ? null : { kind, onPress: () => closeScreen(route.key) }),
    [isFirst, kind, route.key],
  );
  // Neither the screen that is covered nor the new one holds up the answer to the tap.
  const isOnTop = useDeferredValue(useIsFocused());
  const isFrameOnly = useDeferredValue(false, !OWNERS.includes(route.name));

  return (
    <WayBackContext value={wayBack}>
      <OnTopContext value={isOnTop}>
        <ErrorBoundary>{isFrameOnly ? <Screen title="" body="fill" /> : children}</ErrorBoundary>
      </OnTopContext>
    </WayBackContext>
  );
}
