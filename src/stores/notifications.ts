import { createPushGateway } from '../services/push/gateway';
import {
  getInstallationId,
  showPushMessage,
} from '../services/push/push.service';
import { REVISED_QUERY_KEY } from '../services/query.service';
import type { Unsubscribe } from '../types/adapters';
import type { Dependencies } from './dependencies';

/** Keeps the device registered while a user is signed in, and shows that user's messages. */
function startPush({
  adapters,
  apiClient,
  i18n,
  stores: { session, sync, syncService },
}: Dependencies): Unsubscribe {
  const subscribeToCycles = (listener: () => void) =>
    sync.subscribe(({ hasFailed }) => !hasFailed && listener());
  const gateway =
    adapters.pushGateway ??
    createPushGateway(adapters, apiClient, {
      ...syncService,
      subscribeToCycles,
    });
  /** The user whose registration is in progress or complete. */
  let registeredUserId: string | null = null;

  async function registerDevice() {
    const { user } = session.getState();
    if (!user || user.id === registeredUserId) {
      return;
    }
    registeredUserId = user.id;
    try {
      const token = await getInstallationId(adapters);
      await gateway.registerToken(token, adapters.configuration.platform);
    } catch {
      // The next successful sync cycle retries.
      registeredUserId = null;
    }
  }

  const subscriptions = [
    gateway.onMessage(async message => {
      if (session.getState().user) {
        await showPushMessage(adapters, i18n, message);
      }
    }),
    session.subscribe(({ user }, previous) => {
      if (previous.user && previous.user.id !== user?.id) {
        registeredUserId = null;
        void gateway.unregister();
        void adapters.notifications.clearNotifications();
      }
      void registerDevice();
    }),
    subscribeToCycles(registerDevice),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Starts push delivery, and keeps the history and the alerts' statuses current. */
export function startNotifications(dependencies: Dependencies): Unsubscribe {
  const { queryClient, stores } = dependencies;
  const stopPush = startPush(dependencies);
  const stopInvalidating = stores.syncService.subscribeToRevisions(() =>
    queryClient.invalidateQueries({ queryKey: [REVISED_QUERY_KEY] }),
  );
  return () => {
    stopInvalidating();
    stopPush();
  };
}
