import type {
  EventStream,
  EventStreamOptions,
  ServerEvent,
} from '../../src/types/adapters';

export interface FakeEventStream extends EventStream {
  openStreams: EventStreamOptions[];
  emitEvent(event: ServerEvent): void;
  closeStreams(refusalStatus?: number): void;
}

/** Connects to nothing: only `emitEvent` delivers events. */
export function createFakeEventStream(): FakeEventStream {
  const fake: FakeEventStream = {
    openStreams: [],
    openStream(options) {
      fake.openStreams.push(options);
      Promise.resolve().then(() => {
        if (fake.openStreams.includes(options)) {
          options.onOpen();
        }
      });
      return () => {
        fake.openStreams = fake.openStreams.filter(other => other !== options);
      };
    },
    emitEvent(event) {
      fake.openStreams.forEach(stream => stream.onEvent(event));
    },
    closeStreams(refusalStatus) {
      fake.openStreams
        .splice(0)
        .forEach(stream => stream.onClose(refusalStatus ?? null));
    },
  };
  return fake;
}
