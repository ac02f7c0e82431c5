import { registerRootComponent } from 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '../src/App';
import { createFakeAdapters } from './fakes';

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

const fakes = createFakeAdapters({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  storage: AsyncStorage,
});
globalThis.lowtagFakes = fakes;

function Preview() {
  return <App adapters={fakes} />;
}

registerRootComponent(Preview);
