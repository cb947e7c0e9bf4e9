import { DarkTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as Linking from 'expo-linking';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/ui';
import { colors } from '../constants/theme';
import { useDeviceRegistration } from '../hooks/account/useDeviceRegistration';
import { useDeviceTimeZone } from '../hooks/account/useDeviceTimeZone';
import { useOpenDatabase } from '../hooks/account/useOpenDatabase';
import type { Routes } from '../types/routes';
import { afterPaint } from '../utils/afterPaint';
import { deferredScreen, useDeferredScreens } from './deferredScreens';
import { MainTabs } from './MainTabs';
import { STACK_PATHS, TAB_PATHS } from './paths';

const Stack = createNativeStackNavigator<Routes>();

// From iOS 26 a swipe anywhere goes back, which would take the drags meant for sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const screens = (Object.keys(STACK_PATHS) as (keyof typeof STACK_PATHS)[]).map((name) => (
  <Stack.Screen key={name} name={name} component={deferredScreen(name)} />
));

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.screen, card: colors.raised },
};

const linking: LinkingOptions<Routes> = {
  prefixes: [Linking.createURL('/'), 'fifthset://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
  // The latest link and not the first, which may have arrived while Welcome was showing.
  getInitialURL: Linking.getLinkingURL,
};

/** Where the last account signed out. The next one starts on Home and not on that account's screen. */
let spentLink: string | null | undefined;

function guarded({ children }: { children: ReactElement }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const [initialState] = useState(() =>
    Linking.getLinkingURL() === spentLink ? { routes: [{ name: 'Tabs' }] } : undefined,
  );
  const [painted, setPainted] = useState(false);
  useOpenDatabase(painted);
  useDeferredScreens(painted);
  useDeviceRegistration();
  useDeviceTimeZone();

  useEffect(
    () => () => {
      spentLink = Linking.getLinkingURL();
    },
    [],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => afterPaint(() => setPainted(true))}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {screens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
