import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createEventStream } from '../src/adapters/event-stream.adapter';
import { App } from '../src/App';
import { idGenerator, lifecycle } from '../web/adapters/device.adapter';
import { storage } from '../web/adapters/storage.adapter';
import { createFakeAdapters } from './fakes';

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

const fakes = createFakeAdapters({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  storage,
});
globalThis.lowtagFakes = fakes;

// The preview imitates a phone, so it keeps a fake wherever a test or a developer sets the state.
const adapters = {
  ...fakes,
  eventStream: createEventStream(fetch),
  idGenerator,
  lifecycle,
};

function Preview() {
  return <App adapters={adapters} />;
}

// Off by default in browsers, where an inactive tab's controls then keep taking the keyboard focus.
enableScreens();
registerRootComponent(Preview);
