import type { PushMessage } from '../../src/api';
import type { PushGateway, PushHandler } from '../../src/types/adapters';

interface Registration {
  token: string;
  platform: string;
}

export interface FakePushGateway extends PushGateway {
  /** Every `registerToken` call, oldest first. */
  registrations: Registration[];
  isRegistered: boolean;
  /** Delivers `message` regardless of `isRegistered`, as a late delivery would. */
  replayMessage(message: PushMessage): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<PushHandler>();
  const fake: FakePushGateway = {
    registrations: [],
    isRegistered: false,
    async registerToken(token, platform) {
      fake.registrations.push({ token, platform });
      fake.isRegistered = true;
    },
    async unregister() {
      fake.isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    async replayMessage(message) {
      await Promise.all([...handlers].map(handler => handler(message)));
    },
  };
  return fake;
}
