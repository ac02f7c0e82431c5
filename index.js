// Expo installs URL, TextDecoder and streams, so it loads before anything else.
import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/adapters';
import { App } from './src/App';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
