import { createParser } from 'eventsource-parser';

import type { EventStream, EventStreamOptions } from '../types/adapters';

interface BodyReader {
  read(): Promise<{ done: boolean; value?: Uint8Array }>;
}

/** What this adapter needs from `expo/fetch` or a browser's `fetch`. */
export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{
  ok: boolean;
  status: number;
  body: { getReader(): BodyReader } | null;
}>;

async function readEvents(
  reader: BodyReader,
  onEvent: EventStreamOptions['onEvent'],
): Promise<void> {
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ event = 'message', data }) => onEvent({ type: event, data }),
  });
  let chunk = await reader.read();
  while (!chunk.done) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    chunk = await reader.read();
  }
}

export function createEventStream(streamingFetch: StreamingFetch): EventStream {
  /** Resolves, when the stream ends, to the status of a refusal or to null. */
  async function runStream(options: EventStreamOptions, signal: AbortSignal) {
    const response = await streamingFetch(options.url, {
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${options.token}`,
      },
      signal,
    });
    if (!response.ok || !response.body) {
      return response.status;
    }
    options.onOpen();
    await readEvents(response.body.getReader(), options.onEvent);
    return null;
  }

  return {
    openStream(options) {
      const controller = new AbortController();
      const reportClose = (refusalStatus: number | null) => {
        if (!controller.signal.aborted) {
          // Releases the connection after a refusal or a listener's exception.
          controller.abort();
          options.onClose(refusalStatus);
        }
      };
      runStream(options, controller.signal).then(reportClose, () =>
        reportClose(null),
      );
      return () => controller.abort();
    },
  };
}
