import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import {
  createStyles,
  fixedHeightFontScale,
  radii,
  sizes,
  spacing,
} from '../libs/theme';
import { navigationWidths } from '../libs/theme/layout';
import { TAB_ITEMS, type TabItem } from './tabItems';

/** Replaces the tab bar in a wide window, and stays beside pushed screens. */
export function SideNavigation({ state }: { state: NavigationState }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { navigationStyle } = useWindowLayout();
  const isRail = navigationStyle === 'rail';
  const [tabsRoute] = state.routes;
  const selectedName =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Feed';
  const frame = {
    width: navigationWidths[navigationStyle],
    paddingTop: insets.top,
  };
  return (
    <View role="navigation" style={[styles.panel, frame]}>
      <View style={[styles.brand, isRail && styles.railBrand]}>
        <Icon name="tag" color="accentFill" size="lg" />
        {!isRail && (
          <Text
            variant="title"
            weight="bold"
            maxFontSizeMultiplier={fixedHeightFontScale}
          >
            {t('appName')}
          </Text>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {Object.values(TAB_ITEMS).map(item => (
          <NavigationItem
            key={item.name}
            item={item}
            isRail={isRail}
            isSelected={state.index === 0 && item.name === selectedName}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface NavigationItemProps {
  item: TabItem;
  isRail: boolean;
  isSelected: boolean;
}

function NavigationItem({ item, isRail, isSelected }: NavigationItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(item.labelKey);
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-current={isSelected && 'page'}
      accessibilityState={{ selected: isSelected }}
      // `merge` keeps the tab's parameters, such as its search; `pop` closes pushed screens.
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: item.name, merge: true },
          { pop: true },
        )
      }
      style={[
        styles.item,
        isRail ? styles.railItem : styles.sidebarItem,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={isSelected ? item.focusedIcon : item.icon} color={color} />
      <Text
        variant={isRail ? 'caption' : 'callout'}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={fixedHeightFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    borderRightWidth: sizes.border,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  brand: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  railBrand: { justifyContent: 'center' },
  items: { gap: spacing.xs, padding: spacing.sm },
  item: { alignItems: 'center', borderRadius: radii.md },
  railItem: { gap: spacing.xs, paddingVertical: spacing.md },
  sidebarItem: {
    minHeight: sizes.field,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  selected: { backgroundColor: colors.accentSurface },
}));
