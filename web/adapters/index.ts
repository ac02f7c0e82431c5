import { createEventStream } from '../../src/adapters/event-stream.adapter';
import type { Adapters } from '../../src/types/adapters';
import { datePicker } from './date-picker.adapter';
import {
  connectivity,
  createBackgroundFetch,
  haptics,
  idGenerator,
  lifecycle,
  splashScreen,
  systemTheme,
} from './device.adapter';
import { documentPicker, imagePicker } from './file-picker.adapter';
import { externalApps, incomingLinks, storeBrowser } from './links.adapter';
import { location } from './location.adapter';
import { notifications } from './notifications.adapter';
import { permissions } from './permissions.adapter';
import { printer } from './printer.adapter';
import { scanner } from './scanner.adapter';
import { clipboard, sharing } from './sharing.adapter';
import { storage, tokenStorage } from './storage.adapter';

/** The API serves the web version, so one build works on every host. */
export function createBrowserAdapters(): Adapters {
  const { origin } = window.location;
  return {
    backgroundFetch: createBackgroundFetch(),
    clipboard,
    clock: { now: Date.now },
    configuration: { apiUrl: origin, publicUrl: origin, platform: 'web' },
    connectivity,
    datePicker,
    documentPicker,
    eventStream: createEventStream(fetch),
    externalApps,
    haptics,
    idGenerator,
    imagePicker,
    incomingLinks,
    lifecycle,
    location,
    notifications,
    permissions,
    printer,
    scanner,
    sharing,
    splashScreen,
    storage,
    storeBrowser,
    systemTheme,
    tokenStorage,
  };
}
