import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { enableScreens } from 'react-native-screens';
import { SignInScreen } from '../auth/index.ts';
import { ReportScreen } from '../grading/index.ts';
import { useIsWide, useTheme } from '../kit/index.ts';
import { EditLotScreen, LotScreen, NewLotScreen } from '../lots/index.ts';
import { NoticeToast } from '../notifications/index.ts';
import { type StackParams, type TabName, type TabParams, UserContext, useSession, useUser } from '../platform/index.ts';
import { NewRequestScreen, RequestScreen } from '../requests/index.ts';
import { TradeScreen } from '../trades/index.ts';
import { LiveSync } from './LiveSync.tsx';
import { LINKING } from './linking.ts';
import { TabBar, TopBar } from './NavigationBars.tsx';
import { landingTabOf, tabsOf } from './tabs.ts';

// On the web this takes hidden tabs out of the page, and so out of the keyboard's way.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();
const navigator = createNavigationContainerRef<StackParams>();

export function Navigation(): ReactNode {
  const session = useSession();
  const theme = useTheme();
  const isWide = useIsWide();
  const [screenName, setScreenName] = useState<string>();
  const base = theme.isDark ? DarkTheme : DefaultTheme;
  const followScreen = (): void => setScreenName(navigator.getCurrentRoute()?.name);

  return (
    <UserContext value={session?.user ?? null}>
      <NavigationContainer
        ref={navigator}
        linking={LINKING}
        theme={{ ...base, colors: { ...base.colors, background: theme.ground } }}
        documentTitle={{ formatter: () => 'Horti' }}
        onReady={followScreen}
        onStateChange={followScreen}
      >
        {session && isWide && (
          <TopBar current={screenName} onSelect={openTab} onNewListing={() => navigator.navigate('NewLot')} />
        )}
        {/* A link that was opened while signed out is followed after signing in. */}
        <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
          {session ? (
            <>
              <Stack.Screen name="Tabs" component={TabScreens} />
              <Stack.Screen name="NewLot" component={NewLotScreen} />
              <Stack.Screen name="Lot" component={LotScreen} getId={({ params }) => params.id} />
              <Stack.Screen name="EditLot" component={EditLotScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="Trade" component={TradeScreen} getId={({ params }) => params.id} />
              <Stack.Screen name="NewRequest" component={NewRequestScreen} />
              <Stack.Screen name="Request" component={RequestScreen} getId={({ params }) => params.id} />
            </>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
        {session && <LiveSync token={session.token} />}
        {session && <NoticeToast />}
      </NavigationContainer>
    </UserContext>
  );
}

function openTab(screen: TabName): void {
  navigator.navigate('Tabs', { screen }, { pop: true });
}

function TabScreens(): ReactNode {
  const user = useUser();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      initialRouteName={landingTabOf(user)}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar current={state.routes[state.index]?.name} onSelect={openTab} />}
    >
      {tabsOf(user).map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
