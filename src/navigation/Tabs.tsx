import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useReopenInterruptedForms } from '../libs/hooks/useInterruptedForms';
import { useSessionExpiryNotice } from '../libs/hooks/useSessionExpiryNotice';
import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import {
  createStyles,
  fontWeights,
  letterSpacings,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../libs/theme';
import { CouponsScreen } from '../screens/Coupons/CouponsScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { LocalScreen } from '../screens/Local/LocalScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import type { TabParameters } from '../types/routes';
import { TAB_ITEMS, type TabItem } from './tabItems';

const Tab = createBottomTabNavigator<TabParameters>();

function getTabOptions(
  t: TFunction,
  { labelKey, icon, focusedIcon }: TabItem,
): BottomTabNavigationOptions {
  const title = t(labelKey);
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
  const { isWide } = useWindowLayout();
  useSessionExpiryNotice();
  useReopenInterruptedForms();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: isWide
          ? styles.hidden
          : { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={getTabOptions(t, TAB_ITEMS.Feed)}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={getTabOptions(t, TAB_ITEMS.Search)}
      />
      <Tab.Screen
        name="Local"
        component={LocalScreen}
        options={getTabOptions(t, TAB_ITEMS.Local)}
      />
      <Tab.Screen
        name="Coupons"
        component={CouponsScreen}
        options={getTabOptions(t, TAB_ITEMS.Coupons)}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={getTabOptions(t, TAB_ITEMS.Saved)}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(() => ({
  hidden: { display: 'none' },
  label: {
    ...fontWeights.semibold,
    fontSize: textVariants.caption.fontSize,
    letterSpacing: letterSpacings.label,
    textTransform: 'uppercase',
    // On a 320-wide phone the longest label needs its tab's padding.
    maxWidth: '120%',
    marginHorizontal: -spacing.xs,
  },
}));
