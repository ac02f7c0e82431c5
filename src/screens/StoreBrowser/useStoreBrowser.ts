import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../libs/hooks/useDependencies';
import { useIsOnline } from '../../libs/hooks/useDevice';
import { useToast } from '../../libs/hooks/useToast';
import { getSecureHost } from '../../libs/utils/urls';
import type { PageViewHandle, PageViewProps } from '../../types/adapters';
import type { StackScreenProps } from '../../types/routes';

export type PageFailure = 'load-failed' | 'insecure' | 'offline';

export function useStoreBrowser({
  navigation,
  route,
}: StackScreenProps<'StoreBrowser'>) {
  const { t } = useTranslation('store');
  const { externalApps } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const pageRef = useRef<PageViewHandle>(null);
  const [initialUrl, setInitialUrl] = useState(route.params.url);
  const [page, setPage] = useState({ url: initialUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<PageFailure | null>(null);
  const canGoBack = page.canGoBack && failure === null;
  const goBack = () => pageRef.current?.goBack();

  // Android's back button sends GO_BACK; the close button and the swipe send POP.
  usePreventRemove(canGoBack, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? goBack() : navigation.dispatch(action),
  );

  function reloadPage() {
    setProgress(0);
    if (failure === null) {
      pageRef.current?.reload();
      return;
    }
    // A failure unmounts the view, since Android cannot reload one whose renderer has died.
    setInitialUrl(page.url);
    setPage({ url: page.url, canGoBack: false });
    setFailure(null);
  }

  const pageProps: PageViewProps = {
    ref: pageRef,
    url: initialUrl,
    onProgress: setProgress,
    onNavigate: newPage => {
      // The view also reports about:blank, and an HTTP address that it refuses.
      if (getSecureHost(newPage.url)) {
        setPage(newPage);
      }
    },
    onError: reason => setFailure(isOnline ? reason : 'offline'),
  };

  return {
    pageProps,
    url: page.url,
    progress,
    failure,
    canGoBack,
    goBack,
    reloadPage,
    closeBrowser: () => navigation.pop(),
    openExternally: () =>
      externalApps
        .openUrl(page.url)
        .catch(() => showToast({ message: t('browser.openFailed') })),
  };
}
