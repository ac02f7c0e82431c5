import { render, screen } from '@testing-library/react-native';

import { storeBrowser } from './store-browser.adapter';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage() {
  const handlers = {
    onProgress: jest.fn(),
    onNavigate: jest.fn(),
    onError: jest.fn(),
  };
  render(<storeBrowser.PageView url="https://store.example" {...handlers} />);
  return { ...handlers, webView: screen.UNSAFE_getByType('WebView').props };
}

test('no script is injected and no message bridge is installed', () => {
  const { webView } = renderPage();

  const names = Object.keys(webView);

  expect(names.filter(name => /injected|onMessage/.test(name))).toEqual([]);
});

test.each([
  ['https://store.example/cart', true, true],
  ['https://store.example/cart', undefined, true],
  ['http://store.example', true, false],
  ['http://ads.example', false, false],
  ['intent://open#Intent;end', undefined, false],
  ['data:text/html,sign-in', true, false],
  ['about:srcdoc', false, true],
])('%s with isTopFrame %s is allowed: %s', (url, isTopFrame, expected) => {
  const { webView } = renderPage();

  const isAllowed = webView.onShouldStartLoadWithRequest({ url, isTopFrame });

  expect(isAllowed).toBe(expected);
});

test.each([
  ['page reports insecure', true, [['insecure']]],
  ['frame reports nothing', false, []],
])('a blocked HTTP %s', (_name, isTopFrame, expectedCalls) => {
  const { webView, onError } = renderPage();

  webView.onShouldStartLoadWithRequest({ url: 'http://a.example', isTopFrame });

  expect(onError.mock.calls).toEqual(expectedCalls);
});

test('a link to a new window loads in the same view', () => {
  const { webView } = renderPage();

  expect(webView.setSupportMultipleWindows).toBe(false);
});

test('load progress is reported', () => {
  const { webView, onProgress } = renderPage();

  webView.onLoadProgress({ nativeEvent: { progress: 0.4 } });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('a navigation reports its URL and whether it can go back', () => {
  const { webView, onNavigate } = renderPage();
  const navigation = { url: 'https://store.example/cart', canGoBack: true };

  webView.onNavigationStateChange({ ...navigation, title: 'Cart' });

  expect(onNavigate).toHaveBeenCalledWith(navigation);
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s reports load-failed',
  eventName => {
    const { webView, onError } = renderPage();

    webView[eventName]({ preventDefault: jest.fn() });

    expect(onError).toHaveBeenCalledWith('load-failed');
  },
);
