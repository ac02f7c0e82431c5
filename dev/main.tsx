import '../web/inactive-screens.css';

import { registerRootComponent } from 'expo';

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

registerRootComponent(Preview);
