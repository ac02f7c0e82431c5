import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch as streamingFetch } from 'expo/fetch';
import { uuid } from 'expo-modules-core';
import BootSplash from 'react-native-bootsplash';

import type { Adapters } from '../types/adapters';
import { backgroundFetch } from './background-fetch.adapter';
import { clipboard } from './clipboard.adapter';
import { readConfiguration } from './configuration.adapter';
import { createConnectivity } from './connectivity.adapter';
import { datePicker } from './date-picker.adapter';
import { createEventStream } from './event-stream.adapter';
import { documentPicker, imagePicker } from './file-picker.adapter';
import { haptics } from './haptics.adapter';
import { lifecycle } from './lifecycle.adapter';
import { externalApps, incomingLinks } from './linking.adapter';
import { createLocation } from './location.adapter';
import { createNotifications } from './notifications.adapter';
import { permissions } from './permissions.adapter';
import { printer } from './printer.adapter';
import { scanner } from './scanner.adapter';
import { sharing } from './sharing.adapter';
import { storeBrowser } from './store-browser.adapter';
import { systemTheme } from './system-theme.adapter';
import { tokenStorage } from './token-storage.adapter';

/** Call it once, outside React: background launches render nothing. */
export function createNativeAdapters(): Adapters {
  return {
    backgroundFetch,
    clipboard,
    clock: { now: Date.now },
    configuration: readConfiguration(),
    connectivity: createConnectivity(),
    datePicker,
    documentPicker,
    // React Native's own fetch buffers the whole response.
    eventStream: createEventStream(streamingFetch),
    externalApps,
    haptics,
    idGenerator: { generateId: uuid.v4 },
    imagePicker,
    incomingLinks,
    lifecycle,
    location: createLocation(),
    notifications: createNotifications(AsyncStorage),
    permissions,
    printer,
    scanner,
    sharing,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    storage: AsyncStorage,
    storeBrowser,
    systemTheme,
    tokenStorage,
  };
}
