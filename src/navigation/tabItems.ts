import type { ParseKeys } from 'i18next';

import type { IconName } from '../components/Icon';
import type { TabParameters } from '../types/routes';

export interface TabItem {
  name: keyof TabParameters;
  labelKey: ParseKeys;
  icon: IconName;
  focusedIcon: IconName;
}

/** The destinations of both the tab bar and the side navigation, in order. */
export const TAB_ITEMS = {
  Feed: {
    name: 'Feed',
    labelKey: 'tabs.deals',
    icon: 'tag-outline',
    focusedIcon: 'tag',
  },
  Search: {
    name: 'Search',
    labelKey: 'tabs.search',
    icon: 'magnify',
    focusedIcon: 'magnify',
  },
  Local: {
    name: 'Local',
    labelKey: 'tabs.local',
    icon: 'map-marker-outline',
    focusedIcon: 'map-marker',
  },
  Coupons: {
    name: 'Coupons',
    labelKey: 'tabs.coupons',
    icon: 'ticket-percent-outline',
    focusedIcon: 'ticket-percent',
  },
  Saved: {
    name: 'Saved',
    labelKey: 'tabs.saved',
    icon: 'bookmark-outline',
    focusedIcon: 'bookmark',
  },
} as const satisfies Record<keyof TabParameters, TabItem>;
