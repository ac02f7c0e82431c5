import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../libs/hooks/useDependencies';
import { useReducedMotion } from '../libs/hooks/useDevice';
import { useUser } from '../libs/hooks/useSession';
import { useTheme, type Theme } from '../libs/theme';
import { joinDetails } from '../libs/utils/text';
import { AccountDeletionScreen } from '../screens/Account/AccountDeletionScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { LoginScreen } from '../screens/Authentication/LoginScreen';
import { PasswordChangeScreen } from '../screens/Authentication/PasswordChangeScreen';
import { PasswordResetScreen } from '../screens/Authentication/PasswordResetScreen';
import { RegistrationScreen } from '../screens/Authentication/RegistrationScreen';
import { DealScreen } from '../screens/Deal/DealScreen';
import { IntroductionGate } from '../screens/Introduction/IntroductionGate';
import { FindItemScreen } from '../screens/List/FindItemScreen';
import { ListScreen } from '../screens/List/ListScreen';
import { PriceMatchScreen } from '../screens/PriceMatch/PriceMatchScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ProductScreen } from '../screens/Product/ProductScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import { StoreBrowserScreen } from '../screens/StoreBrowser/StoreBrowserScreen';
import type { StackParameters } from '../types/routes';
import { CuratorNavigator } from './CuratorNavigator';
import { createLinking } from './linking';
import { Tabs } from './Tabs';
import { WindowFrame, type TopBanner } from './WindowFrame';

const Stack = createNativeStackNavigator<StackParameters>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accentFill,
    },
  };
}

function Home() {
  return (
    <IntroductionGate>
      <Tabs />
    </IntroductionGate>
  );
}

export function RootNavigator({ Banner }: { Banner?: TopBanner }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const user = useUser();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(
    () => createLinking(adapters, isReady),
    [adapters, isReady],
  );
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const renderFrame = useCallback(
    (frame: Omit<ComponentProps<typeof WindowFrame>, 'Banner'>) => (
      <WindowFrame state={frame.state} Banner={Banner}>
        {frame.children}
      </WindowFrame>
    ),
    [Banner],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{
        formatter: options => joinDetails(options?.title, t('appName')),
      }}
      onReady={() => {
        setIsReady(true);
        void adapters.splashScreen.hide();
      }}
    >
      <Stack.Navigator
        layout={renderFrame}
        screenOptions={{
          headerShown: false,
          // On iOS 26 a swipe anywhere goes back by default, also one across the price chart.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={Home} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionScreen}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Deal" component={DealScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="PriceMatch" component={PriceMatchScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="StoreBrowser" component={StoreBrowserScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="FindItem" component={FindItemScreen} />
        {user?.role === 'curator' && (
          <Stack.Screen name="Curator" component={CuratorNavigator} />
        )}
        {/* A sign-in or sign-out closes the screens of the other group. */}
        {user ? (
          <Stack.Group>
            <Stack.Screen
              name="Notifications"
              component={NotificationsScreen}
            />
            <Stack.Screen
              name="PasswordChange"
              component={PasswordChangeScreen}
            />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Login" component={LoginScreen} />
            <Stack.Screen name="Registration" component={RegistrationScreen} />
            <Stack.Screen
              name="PasswordReset"
              component={PasswordResetScreen}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
