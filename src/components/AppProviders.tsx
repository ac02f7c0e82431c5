import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DependenciesContext } from '../libs/hooks/useDependencies';
import { ThemeProvider } from '../libs/theme';
import type { Dependencies } from '../stores/dependencies';
import { ErrorBoundary } from './ErrorBoundary';
import { SyncNotices } from './SyncNotices';
import { ToastHost } from './ToastHost';

/** Every context that a component needs, except navigation. */
export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: Dependencies }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useStore(
    dependencies.stores.appearance,
    state => state.appearance,
  );
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { systemTheme } = dependencies.adapters;
  useEffect(() => {
    systemTheme.setAppearance(appearance);
  }, [appearance, systemTheme]);
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={dependencies.i18n}>
        <QueryClientProvider client={dependencies.queryClient}>
          <ThemeProvider scheme={scheme}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar
                  barStyle={
                    scheme === 'dark' ? 'light-content' : 'dark-content'
                  }
                />
                <ErrorBoundary>{children}</ErrorBoundary>
                <SyncNotices />
                <ToastHost />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
