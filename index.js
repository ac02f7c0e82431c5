// Expo installs URL, TextDecoder and streams, so it loads before anything else.
import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/adapters';
import { registerHeadlessTask } from './src/adapters/background-fetch.adapter';
import { App } from './src/App';
import { showPendingPushMessages } from './src/services/push/push.service';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
registerHeadlessTask(() => showPendingPushMessages(adapters));
