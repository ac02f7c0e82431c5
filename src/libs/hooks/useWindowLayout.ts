import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { breakpoints, navigationWidths } from '../theme/layout';

export type NavigationStyle = keyof typeof navigationWidths;

/** Overrides the window's navigation style. `LayoutLock` provides it. */
export const LockedStyleContext = createContext<NavigationStyle | null>(null);

interface WindowLayout {
  navigationStyle: NavigationStyle;
  /** Whether details have two panes and sheets are centered dialogs. */
  isWide: boolean;
  /** The window's width without the side navigation. */
  contentWidth: number;
}

function selectNavigationStyle(width: number, height: number): NavigationStyle {
  // The height keeps a rotated phone in the phone layout, so rotation remounts no form.
  if (width < breakpoints.railWidth || height < breakpoints.railHeight) {
    return 'tabBar';
  }
  return width < breakpoints.sidebarWidth ? 'rail' : 'sidebar';
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const navigationStyle =
    useContext(LockedStyleContext) ?? selectNavigationStyle(width, height);
  return {
    navigationStyle,
    isWide: navigationStyle !== 'tabBar',
    contentWidth: width - navigationWidths[navigationStyle],
  };
}
