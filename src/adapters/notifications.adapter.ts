import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createMutex } from '../services/sync/mutex';
import type {
  KeyValueStorage,
  LocalNotification,
  Notifications,
} from '../types/adapters';
import { displayOnce } from './shown-notifications';

function getUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Notifee parses text as HTML on Android, and product titles may hold markup. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function displayNotification(notification: LocalNotification) {
  const { id, url, channelName } = notification;
  const title = escapeText(notification.title);
  const body = escapeText(notification.body);
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  const pressListeners = new Set<(url: string) => void>();
  // A press that launches the app can arrive before any screen has subscribed.
  let undeliveredUrl: string | null = null;
  const runExclusive = createMutex();

  function takeUndeliveredUrl() {
    const url = undeliveredUrl;
    undeliveredUrl = null;
    return url;
  }

  async function handleEvent({ type, detail }: Event) {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      undeliveredUrl = pressListeners.size === 0 ? url : null;
      pressListeners.forEach(listener => listener(url));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    showNotification: notification =>
      runExclusive(() =>
        displayOnce(storage, notification.id, () =>
          displayNotification(notification),
        ),
      ),

    // A display that is still in progress would otherwise stay in the tray.
    clearNotifications: () =>
      runExclusive(() => notifee.cancelDisplayedNotifications()),

    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      return takeUndeliveredUrl() ?? getUrl(initial?.notification);
    },

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      const url = takeUndeliveredUrl();
      if (url !== null) {
        listener(url);
      }
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
