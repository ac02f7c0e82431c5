import { useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { PageViewProps, StoreBrowser } from '../types/adapters';

// Pages build payment and sign-in frames from about:, blob: and data: addresses.
const FRAME_URL = /^(https|about|blob|data):/i;
const PAGE_URL = /^(https:|about:blank$)/i;
const INSECURE_URL = /^http:/i;

function PageView({ ref, url, style, ...handlers }: PageViewProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webView.current?.goBack(),
    reload: () => webView.current?.reload(),
  }));

  const allowRequest: WebViewProps['onShouldStartLoadWithRequest'] =
    request => {
      // Android omits isTopFrame, and does not ask about HTTP frames.
      if (request.isTopFrame === false) {
        return FRAME_URL.test(request.url);
      }
      if (INSECURE_URL.test(request.url)) {
        handlers.onError('insecure');
      }
      return PAGE_URL.test(request.url);
    };
  const reportFailure = () => handlers.onError('load-failed');

  return (
    <WebView
      ref={webView}
      allowsBackForwardNavigationGestures
      containerStyle={style}
      onContentProcessDidTerminate={reportFailure}
      onError={event => {
        // Suppresses the library's own error view, which shows raw error text.
        event.preventDefault();
        reportFailure();
      }}
      onLoadProgress={event => handlers.onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={({ url: pageUrl, canGoBack }) =>
        handlers.onNavigate({ url: pageUrl, canGoBack })
      }
      onRenderProcessGone={reportFailure}
      onShouldStartLoadWithRequest={allowRequest}
      // The library opens addresses outside this list in other apps, unasked.
      originWhitelist={['*']}
      // Otherwise Android opens a new window's address in another app, unchecked.
      setSupportMultipleWindows={false}
      source={{ uri: url }}
    />
  );
}

export const storeBrowser: StoreBrowser = { kind: 'embedded', PageView };
