import type {
  BackgroundFetch,
  BackgroundTask,
  LocalNotification,
  Notifications,
} from '../../src/types/adapters';

export interface FakeNotifications extends Notifications {
  shownNotifications: LocalNotification[];
  /** Set it before rendering to simulate a cold start from a notification. */
  initialUrl: string | null;
  pressNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(url: string) => void>();
  const undeliveredUrls: string[] = [];
  const fake: FakeNotifications = {
    shownNotifications: [],
    initialUrl: null,
    async showNotification(notification) {
      if (!fake.shownNotifications.some(({ id }) => id === notification.id)) {
        fake.shownNotifications.push(notification);
      }
    },
    async clearNotifications() {
      fake.shownNotifications = [];
    },
    getInitialUrl: async () => fake.initialUrl,
    subscribeToPresses(listener) {
      undeliveredUrls.splice(0).forEach(url => listener(url));
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    pressNotification({ url }) {
      if (listeners.size === 0) {
        undeliveredUrls.push(url);
      }
      listeners.forEach(listener => listener(url));
    },
  };
  return fake;
}

export interface FakeBackgroundFetch extends BackgroundFetch {
  /** The started task; call it to simulate a background run. */
  task: BackgroundTask | null;
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  const fake: FakeBackgroundFetch = {
    task: null,
    async startTask(task) {
      fake.task = task;
    },
    async stopTask() {
      fake.task = null;
    },
  };
  return fake;
}
