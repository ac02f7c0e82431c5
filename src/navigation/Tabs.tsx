import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useSessionExpiryNotice } from '../libs/hooks/useSessionExpiryNotice';
import {
  createStyles,
  fontWeights,
  letterSpacings,
  sizes,
  textVariants,
  useTheme,
} from '../libs/theme';
import { CouponsScreen } from '../screens/Coupons/CouponsScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { LocalScreen } from '../screens/Local/LocalScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabParameters } from '../types/routes';

const Tab = createBottomTabNavigator<TabParameters>();

function getTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'text' : 'textMuted'}
      />
    ),
  };
}

export function Tabs() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useSessionExpiryNotice();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={getTabOptions(t('tabs.deals'), 'tag-outline', 'tag')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={getTabOptions(t('tabs.search'), 'magnify', 'magnify')}
      />
      <Tab.Screen
        name="Local"
        component={LocalScreen}
        options={getTabOptions(
          t('tabs.local'),
          'map-marker-outline',
          'map-marker',
        )}
      />
      <Tab.Screen
        name="Coupons"
        component={CouponsScreen}
        options={getTabOptions(
          t('tabs.coupons'),
          'ticket-percent-outline',
          'ticket-percent',
        )}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={getTabOptions(t('tabs.saved'), 'bookmark-outline', 'bookmark')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(() => ({
  label: {
    ...fontWeights.semibold,
    fontSize: textVariants.caption.fontSize,
    letterSpacing: letterSpacings.label,
    textTransform: 'uppercase',
  },
}));
