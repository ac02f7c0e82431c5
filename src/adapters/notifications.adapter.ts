import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  KeyValueStorage,
  LocalNotification,
  Notifications,
} from '../types/adapters';

const SHOWN_IDS_KEY = 'notifications.shownIds';
const MAX_SHOWN_ID_COUNT = 500;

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
  let displayQueue = Promise.resolve();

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

  async function displayOnce(notification: LocalNotification) {
    const storedIds = await storage.getItem(SHOWN_IDS_KEY);
    const shownIds: string[] = JSON.parse(storedIds ?? '[]');
    if (!shownIds.includes(notification.id)) {
      await displayNotification(notification);
      const ids = [...shownIds, notification.id].slice(-MAX_SHOWN_ID_COUNT);
      await storage.setItem(SHOWN_IDS_KEY, JSON.stringify(ids));
    }
  }

  return {
    // Calls run in order, because each reads and rewrites the stored ids.
    showNotification(notification) {
      const result = displayQueue.then(() => displayOnce(notification));
      displayQueue = result.catch(() => undefined);
      return result;
    },

    // A display that is still in progress would otherwise stay in the tray.
    clearNotifications: () =>
      displayQueue.then(() => notifee.cancelDisplayedNotifications()),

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
