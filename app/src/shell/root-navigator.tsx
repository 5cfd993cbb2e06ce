import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ActivityScreen } from '../features/activity/activity-screen';
import { CompareScreen } from '../features/compare/compare-screen';
import { KeyEditorScreen } from '../features/editor/key-editor-screen';
import { KeyHistoryScreen } from '../features/history';
import { ImportScreen } from '../features/import';
import { KeyDetailScreen } from '../features/key-detail/key-detail-screen';
import { useLinks } from '../features/links';
import { NamespaceFormScreen } from '../features/namespaces';
import { AccountOverviewScreen, OverviewScreen } from '../features/overview';
import { PlanReviewScreen } from '../features/plan';
import { ProUnlockScreen } from '../features/pro';
import { SearchScreen } from '../features/search/search-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { AddSignInScreen, TokenEntryScreen, WelcomeScreen } from '../features/sign-in';
import { withFolding } from '../navigation/folding';
import { navigationRef } from '../navigation/navigate';
import type { Routes } from '../navigation/routes';
import { useIsSignedIn } from '../state/session';
import { useLayout, useTheme } from '../ui';
import { BrowsePanes } from './browse-panes';
import { KeyTreeScreen, SidebarScreen } from './browse-screens';
import { asSheet, ScreenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<Routes>();

/** It has no `linking` on purpose: that would let a link name any screen, and its parameters. */
export function RootNavigator() {
  const signedIn = useIsSignedIn();
  const animation = useLayout() === 'stack' ? 'default' : 'none';
  const [isReady, setIsReady] = useState(false);
  useLinks(isReady);
  const colors = { ...DefaultTheme.colors, background: useTheme().page };

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        UNSTABLE_router={withFolding}
        screenOptions={{ headerShown: false, animation }}
        layout={({ state, children }) => (
          <BrowsePanes routes={state.routes}>{children}</BrowsePanes>
        )}
        screenLayout={(props) => <ScreenLayout {...props} />}
      >
        {signedIn ? (
          <Stack.Group>
            <Stack.Screen name="Sidebar" component={SidebarScreen} />
            <Stack.Screen name="AddSignIn" component={AddSignInScreen} options={asSheet} />
            <Stack.Screen name="NamespaceForm" component={NamespaceFormScreen} options={asSheet} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="KeyTree" component={KeyTreeScreen} />
            <Stack.Screen name="PlanReview" component={PlanReviewScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="AccountOverview" component={AccountOverviewScreen} />
            <Stack.Screen name="Import" component={ImportScreen} options={asSheet} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="ProUnlock" component={ProUnlockScreen} options={asSheet} />
            <Stack.Screen name="KeyDetail" component={KeyDetailScreen} />
            <Stack.Screen name="KeyHistory" component={KeyHistoryScreen} />
            <Stack.Screen name="KeyEditor" component={KeyEditorScreen} options={asSheet} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {/* Screens for both states. The key closes them on signing in or out. */}
        <Stack.Group navigationKey={signedIn ? 'signed-in' : 'signed-out'}>
          <Stack.Screen name="TokenEntry" component={TokenEntryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
