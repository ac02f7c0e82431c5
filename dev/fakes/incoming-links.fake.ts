import { createEmitter } from '../../src/libs/utils/emitter';
import type { IncomingLinks } from '../../src/types/adapters';

export interface FakeIncomingLinks extends IncomingLinks {
  /** Set it before rendering to simulate a cold start from a link. */
  initialUrl: string | null;
  openLink(url: string): void;
}

export function createFakeIncomingLinks(): FakeIncomingLinks {
  const links = createEmitter<string>();
  const fake: FakeIncomingLinks = {
    initialUrl: null,
    getInitialUrl: async () => fake.initialUrl,
    subscribe: links.subscribe,
    openLink: links.emit,
  };
  return fake;
}
