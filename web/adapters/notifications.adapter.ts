import type {
  LocalNotification,
  Notifications,
} from '../../src/types/adapters';
import { permissions } from './permissions.adapter';
import { storage } from './storage.adapter';

const WORKER_URL = '/app/notification-worker.js';
const SHOWN_IDS_KEY = 'notifications.shownIds';
const MAX_SHOWN_ID_COUNT = 500;

/** Chrome on Android shows notifications only through a service worker. */
async function displayNotification({
  id,
  title,
  body,
  url,
}: LocalNotification) {
  await navigator.serviceWorker.register(WORKER_URL);
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, { body, tag: id, data: { url } });
}

/** The worker opens a pressed notification's link in a new tab, so no press reaches the app. */
export const notifications: Notifications = {
  async showNotification(notification) {
    if ((await permissions.getStatus('notifications')) !== 'granted') {
      return;
    }
    // Every open tab receives the message. The lock lets exactly one show it.
    await navigator.locks.request(SHOWN_IDS_KEY, async () => {
      const ids: string[] = JSON.parse(
        (await storage.getItem(SHOWN_IDS_KEY)) ?? '[]',
      );
      if (!ids.includes(notification.id)) {
        await displayNotification(notification);
        ids.push(notification.id);
        await storage.setItem(
          SHOWN_IDS_KEY,
          JSON.stringify(ids.slice(-MAX_SHOWN_ID_COUNT)),
        );
      }
    });
  },
  async clearNotifications() {
    // Browsers withhold service workers from plain HTTP and some private windows.
    const registration =
      await navigator.serviceWorker?.getRegistration(WORKER_URL);
    // Safari on iOS has service workers but no notifications.
    const shownNotifications = await registration?.getNotifications?.();
    shownNotifications?.forEach(notification => notification.close());
  },
  getInitialUrl: async () => null,
  subscribeToPresses: () => () => undefined,
};
