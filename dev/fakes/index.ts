import type {
  Adapters,
  Configuration,
  KeyValueStorage,
} from '../../src/types/adapters';
import { createFakeClock } from './clock.fake';
import { createFakeDatePicker } from './date-picker.fake';
import {
  createFakeConnectivity,
  createFakeHaptics,
  createFakeIdGenerator,
  createFakeLifecycle,
  createFakeSplashScreen,
} from './device.fake';
import { createFakeEventStream } from './event-stream.fake';
import {
  createFakeDocumentPicker,
  createFakeImagePicker,
} from './file-picker.fake';
import { createFakeIncomingLinks } from './incoming-links.fake';
import { createFakeLocation } from './location.fake';
import {
  createFakeBackgroundFetch,
  createFakeNotifications,
} from './notifications.fake';
import { createFakePermissions } from './permissions.fake';
import { createFakeScanner } from './scanner.fake';
import { createFakeStorage, createFakeTokenStorage } from './storage.fake';
import { createFakeStoreBrowser } from './store-browser.fake';
import {
  createFakeClipboard,
  createFakeExternalApps,
  createFakePrinter,
  createFakeSharing,
  createFakeSystemTheme,
} from './system-ui.fake';

export interface FakeAdapterOptions extends Partial<Configuration> {
  /** Holds the token too. Pass an earlier app's storage to simulate a restart. */
  storage?: KeyValueStorage;
}

export function createFakeAdapters({
  apiUrl = 'http://127.0.0.1:8000',
  publicUrl = apiUrl,
  platform = 'ios',
  storage = createFakeStorage(),
}: FakeAdapterOptions = {}) {
  return {
    backgroundFetch: createFakeBackgroundFetch(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    configuration: { apiUrl, publicUrl, platform },
    connectivity: createFakeConnectivity(),
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(),
    eventStream: createFakeEventStream(),
    externalApps: createFakeExternalApps(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    imagePicker: createFakeImagePicker(),
    incomingLinks: createFakeIncomingLinks(),
    lifecycle: createFakeLifecycle(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    printer: createFakePrinter(),
    scanner: createFakeScanner(),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
    storage,
    storeBrowser: createFakeStoreBrowser(),
    systemTheme: createFakeSystemTheme(),
    tokenStorage: createFakeTokenStorage(storage),
  } satisfies Adapters;
}

/** The adapters, each with the controls and records of its fake. */
export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

declare global {
  /** The preview's fakes, for Playwright and the browser's console. */
  var lowtagFakes: FakeAdapters;
}
