import { createFakeAdapters } from '../../../dev/fakes';
import { createScheduler } from './scheduler';

async function startScheduler(doesCycleSucceed: boolean) {
  const adapters = createFakeAdapters();
  const runCycle = jest.fn(async () => doesCycleSucceed);
  const scheduler = createScheduler(adapters, {
    token: 'token',
    runCycle,
    getRevision: () => 7,
  });
  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  runCycle.mockClear();
  return { scheduler, runCycle, eventStream: adapters.eventStream };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it polls every 5 seconds', async () => {
  const { runCycle } = await startScheduler(true);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(runCycle).toHaveBeenCalledTimes(3);
});

test('disabling stops the poll and closes the stream', async () => {
  const { scheduler, runCycle, eventStream } = await startScheduler(true);

  scheduler.setEnabled(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runCycle).not.toHaveBeenCalled();
  expect(eventStream.openStreams).toEqual([]);
});

test('failures double the delay', async () => {
  const { runCycle } = await startScheduler(false);

  await jest.advanceTimersByTimeAsync(15_000);

  // Delays of at most 1, 2, 4 and 8 seconds.
  expect(runCycle).toHaveBeenCalledTimes(4);
});

test.each([
  ['8', 1],
  ['7', 0],
])('an event with revision %s runs %i cycles', async (data, cycleCount) => {
  const { runCycle, eventStream } = await startScheduler(true);

  eventStream.emitEvent({ type: 'sync', data });

  expect(runCycle).toHaveBeenCalledTimes(cycleCount);
});

test('a closed stream reopens with the next poll', async () => {
  const { eventStream } = await startScheduler(true);
  eventStream.closeStreams();

  await jest.advanceTimersByTimeAsync(5000);

  expect(eventStream.openStreams).toHaveLength(1);
});

test('an event does not skip the backoff', async () => {
  const { runCycle, eventStream } = await startScheduler(false);

  eventStream.emitEvent({ type: 'sync', data: '8' });

  expect(runCycle).not.toHaveBeenCalled();
});
