import type { NavigationState, Route } from '@react-navigation/native';
import type { ComponentType, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import { SideNavigation } from './SideNavigation';

/** What an entry point shows above every screen. `route` is the focused one. */
export type TopBanner = ComponentType<{ route: Route<string> }>;

interface WindowFrameProps extends PropsWithChildren {
  state: NavigationState;
  Banner?: TopBanner;
}

/** Surrounds the stack. `children` keep their state when the window is resized. */
export function WindowFrame({ state, Banner, children }: WindowFrameProps) {
  const { isWide } = useWindowLayout();
  const focusedRoute = state.routes[state.index];
  return (
    <View style={styles.window}>
      {isWide && <SideNavigation state={state} />}
      <View role="main" style={styles.content}>
        {Banner && focusedRoute && <Banner route={focusedRoute} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
