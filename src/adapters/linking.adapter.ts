import { Linking, Platform } from 'react-native';

import type { ExternalApps, IncomingLinks } from '../types/adapters';

export const incomingLinks: IncomingLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export const externalApps: ExternalApps = {
  openUrl: url => Linking.openURL(url),

  openSettings: () => Linking.openSettings(),

  openDirections({ latitude, longitude, name }) {
    const position = `${latitude},${longitude}`;
    // Parentheses delimit a geo: label, and encodeURIComponent keeps them.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${position}`
        : `geo:0,0?q=${position}(${label})`,
    );
  },
};
