import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../libs/hooks/useDependencies';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a tree that threw while rendering; Retry mounts it again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { splashScreen } = useAdapters();

  // After an error at start-up, the splash screen still covers the app.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
