import { createEventStream } from './event-stream.adapter';

const encodeText = text => new TextEncoder().encode(text);

function createResponse(chunks) {
  const read = async () => ({
    done: chunks.length === 0,
    value: chunks.shift(),
  });
  return { ok: true, status: 200, body: { getReader: () => ({ read }) } };
}

function openStream(streamingFetch, handlers) {
  return createEventStream(streamingFetch).openStream({
    url: 'https://l.example/events',
    token: 'token-1',
    onOpen: () => {},
    onEvent: () => {},
    ...handlers,
  });
}

function readUntilClosed(streamingFetch) {
  const events = [];
  return new Promise(resolve =>
    openStream(streamingFetch, {
      onEvent: event => events.push(event),
      onClose: refusalStatus => resolve({ events, refusalStatus }),
    }),
  );
}

test('the token travels in the Authorization header', async () => {
  const streamingFetch = jest.fn(async () => createResponse([]));

  await readUntilClosed(streamingFetch);

  const [, { headers }] = streamingFetch.mock.lastCall;
  expect(headers.Authorization).toBe('Bearer token-1');
});

test('events are the same wherever the network splits the bytes', async () => {
  const bytes = encodeText(
    ': ping\r\n\r\nevent: alert\r\ndata: Café €5\r\n\r\ndata: 2\r\n\r\n',
  );

  for (let index = 1; index < bytes.length; index += 1) {
    const chunks = [bytes.slice(0, index), bytes.slice(index)];
    const { events } = await readUntilClosed(async () =>
      createResponse(chunks),
    );

    expect(events).toEqual([
      { type: 'alert', data: 'Café €5' },
      { type: 'message', data: '2' },
    ]);
  }
});

test('a refusal closes with its HTTP status', async () => {
  const result = await readUntilClosed(async () => ({
    ok: false,
    status: 401,
  }));

  expect(result.refusalStatus).toBe(401);
});

test('a network error closes without a status', async () => {
  const result = await readUntilClosed(() => Promise.reject(new Error()));

  expect(result.refusalStatus).toBeNull();
});

test('closing aborts the request and does not call onClose', async () => {
  const onClose = jest.fn();
  const streamingFetch = jest.fn(() => Promise.reject(new Error('Aborted')));
  const closeStream = openStream(streamingFetch, { onClose });

  closeStream();
  await new Promise(setImmediate);

  expect(streamingFetch.mock.lastCall[1].signal.aborted).toBe(true);
  expect(onClose).not.toHaveBeenCalled();
});
