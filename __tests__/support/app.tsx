import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createFakeAdapters,
  type FakeAdapterOptions,
  type FakeAdapters,
} from '../../dev/fakes';
import { App } from '../../src/App';
import { createIntroductionStore } from '../../src/stores/introduction.store';
import { apiUrl } from './server';

/** Returns the fakes of one device, connected to this worker's server, past the introduction. */
export function createDevice({
  isFirstLaunch = false,
  ...options
}: FakeAdapterOptions & { isFirstLaunch?: boolean } = {}): FakeAdapters {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const device = createFakeAdapters({ apiUrl, platform, ...options });
  if (!isFirstLaunch) {
    createIntroductionStore(device.storage).getState().completeIntroduction();
  }
  return device;
}

/**
 * Launches the app on `device`, from a link to `path` if given. `screen` queries the app that was
 * launched last; with two devices, use the queries of each returned `app`.
 */
export function launchApp({
  device = createDevice(),
  path,
}: { device?: FakeAdapters; path?: string } = {}) {
  device.incomingLinks.initialUrl = path
    ? device.configuration.publicUrl + path
    : null;
  const app = render(<App adapters={device} />);
  return { app, device };
}
