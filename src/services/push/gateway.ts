import { registerDevice, unregisterDevice, type PushMessage } from '../../api';
import type { Client } from '../../api/client';
import type {
  Adapters,
  PushGateway,
  PushHandler,
  Unsubscribe,
} from '../../types/adapters';
import { createSessionStorage } from '../session.service';
import { createMutex } from '../sync/mutex';
import type { SyncService } from '../sync/sync.service';
import { createPushInbox } from './inbox';

interface SyncEvents extends Pick<
  SyncService,
  'subscribeToEvents' | 'subscribeToRevisions'
> {
  /** Reports each sync cycle that reached the server. */
  subscribeToCycles(listener: () => void): Unsubscribe;
}

interface Registration {
  token: string;
  /** Kept from `registerToken`, because the session has ended when `unregister` runs. */
  headers: { Authorization: string };
}

/** The next sync cycle or background run repeats a failed delivery. */
function logFailure(error: unknown): void {
  console.warn('Push delivery failed.', String(error));
}

/**
 * Push without a vendor. While the app runs, messages arrive over the sync service's event stream,
 * and each new revision fetches any that the stream missed. Otherwise background fetch gets them.
 */
export function createPushGateway(
  adapters: Pick<Adapters, 'backgroundFetch' | 'storage' | 'tokenStorage'>,
  client: Client,
  sync: SyncEvents,
): PushGateway {
  const { backgroundFetch } = adapters;
  const inbox = createPushInbox(adapters, client);
  const handlers = new Set<PushHandler>();
  const runExclusive = createMutex();
  let registration: Registration | null = null;
  let hasFetchFailed = false;

  async function deliverMessage(message: PushMessage) {
    // The background task can outlive the app's subscription, and must not skip the message then.
    if (handlers.size === 0) {
      throw new Error(`No handler is subscribed for message ${message.id}.`);
    }
    await Promise.all([...handlers].map(handler => handler(message)));
  }

  function fetchMessages() {
    return runExclusive(() => inbox.fetchMessages(deliverMessage));
  }

  function fetchMissedMessages() {
    hasFetchFailed = false;
    if (registration) {
      fetchMessages().catch(error => {
        hasFetchFailed = true;
        logFailure(error);
      });
    }
  }

  sync.subscribeToEvents(({ type, data }) => {
    if (registration && type === 'notification') {
      deliverMessage(JSON.parse(data)).catch(logFailure);
    }
  });
  sync.subscribeToRevisions(fetchMissedMessages);
  sync.subscribeToCycles(() => hasFetchFailed && fetchMissedMessages());

  return {
    registerToken: (token, platform) =>
      runExclusive(async () => {
        const session = await createSessionStorage(adapters).loadSession();
        if (!session) {
          throw new Error('registerToken requires a stored session.');
        }
        const headers = { Authorization: `Bearer ${session.token}` };
        if (!registration) {
          await backgroundFetch.startTask(fetchMessages);
        }
        registration = { token, headers };
        const { data } = await registerDevice({
          client,
          headers,
          body: { token, platform },
        });
        await inbox.openInbox({ userId: session.user.id, cursor: data.cursor });
        await inbox.fetchMessages(deliverMessage);
      }),

    unregister: () =>
      runExclusive(async () => {
        if (registration) {
          const { token, headers } = registration;
          // If this fails, the server deletes the token together with its session.
          unregisterDevice({ client, headers, path: { token } }).catch(
            () => undefined,
          );
        }
        registration = null;
        await inbox.closeInbox();
        await backgroundFetch.stopTask();
      }),

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
