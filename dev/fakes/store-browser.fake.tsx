import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { createEmitter } from '../../src/libs/utils/emitter';
import type { PageViewProps } from '../../src/types/adapters';

export interface FakeStoreBrowser {
  kind: 'embedded';
  PageView: ComponentType<PageViewProps>;
  /** Every page load, in order. Nothing is requested. */
  loadedUrls: string[];
  /** How the next loads end: an error, or the progress at which they stop. */
  loadResult: 'load-failed' | 'insecure' | number;
  followLink(url: string): void;
}

export function createFakeStoreBrowser(): FakeStoreBrowser {
  const links = createEmitter<string>();

  function PageView({ ref, style, ...props }: PageViewProps) {
    const [history, setHistory] = useState([props.url]);
    const url = history[history.length - 1] ?? props.url;

    const loadPage = useEffectEvent(() => {
      fake.loadedUrls.push(url);
      props.onNavigate({ url, canGoBack: history.length > 1 });
      if (typeof fake.loadResult === 'number') {
        props.onProgress(fake.loadResult);
      } else {
        props.onError(fake.loadResult);
      }
    });
    useEffect(() => loadPage(), [history]);

    useEffect(
      () => links.subscribe(link => setHistory(urls => [...urls, link])),
      [],
    );

    useImperativeHandle(ref, () => ({
      goBack: () =>
        setHistory(urls => (urls.length > 1 ? urls.slice(0, -1) : urls)),
      reload: () => setHistory(urls => [...urls]),
    }));

    return (
      <View style={[styles.page, style]} testID="store-page">
        <Text style={styles.text}>On a phone, this area shows {url}</Text>
      </View>
    );
  }

  const fake: FakeStoreBrowser = {
    kind: 'embedded',
    PageView,
    loadedUrls: [],
    loadResult: 1,
    followLink: links.emit,
  };
  return fake;
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#F5F5F5',
  },
  text: { textAlign: 'center', color: '#666666' },
});
