import { listPushMessages } from '../../api';
import type { Client } from '../../api/client';
import type { Adapters, PushHandler } from '../../types/adapters';
import { createSessionStorage } from '../session.service';
import { createVersionedStorage } from '../sync/versionedStorage';

const POSITION_NAME = 'position';

/** The last message that this device has delivered to `userId`. */
interface Position {
  userId: string;
  cursor: number;
}

export interface PushInbox {
  /** Keeps the position of an earlier run of the same user, so that a restart skips nothing. */
  openInbox(position: Position): Promise<void>;
  closeInbox(): Promise<void>;
  /** Passes the signed-in user's new messages to `handler`, oldest first. */
  fetchMessages(handler: PushHandler): Promise<void>;
}

/** Reads only stored state, because a headless task has no stores. */
export function createPushInbox(
  adapters: Pick<Adapters, 'storage' | 'tokenStorage'>,
  client: Client,
): PushInbox {
  const sessions = createSessionStorage(adapters);
  const positions = createVersionedStorage<Position>(adapters.storage, 'push', {
    version: 1,
  });

  async function isSessionCurrent(token: string): Promise<boolean> {
    return (await adapters.tokenStorage.getToken()) === token;
  }

  return {
    async openInbox(position) {
      const stored = await positions.readValue(POSITION_NAME);
      if (stored?.userId !== position.userId) {
        await positions.writeValue(POSITION_NAME, position);
      }
    },
    closeInbox: () => positions.removeValue(POSITION_NAME),
    async fetchMessages(handler) {
      const session = await sessions.loadSession();
      const position = await positions.readValue(POSITION_NAME);
      if (!session || position?.userId !== session.user.id) {
        return;
      }
      const { data } = await listPushMessages({
        client,
        headers: { Authorization: `Bearer ${session.token}` },
        query: { after: position.cursor },
      });
      for (const message of data.items) {
        if (!(await isSessionCurrent(session.token))) {
          return;
        }
        await handler(message);
        await positions.writeValue(POSITION_NAME, {
          ...position,
          cursor: message.sequence,
        });
      }
    },
  };
}
