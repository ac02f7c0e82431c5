import {
  displayOnce,
  SHOWN_IDS_KEY,
} from '../../src/adapters/shown-notifications';
import type {
  LocalNotification,
  Notifications,
} from '../../src/types/adapters';
import { permissions } from './permissions.adapter';
import { storage } from './storage.adapter';

const WORKER_URL = '/app/notification-worker.js';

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
    await navigator.locks.request(SHOWN_IDS_KEY, () =>
      displayOnce(storage, notification.id, () =>
        displayNotification(notification),
      ),
    );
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
