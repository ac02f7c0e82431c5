import NativeBackgroundFetch from 'react-native-background-fetch';

import {
  backgroundFetch,
  registerHeadlessTask,
} from './background-fetch.adapter';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

async function startTask(task) {
  await backgroundFetch.startTask(task);
  const [, onEvent, onTimeout] = NativeBackgroundFetch.configure.mock.lastCall;
  return { onEvent, onTimeout };
}

beforeEach(() => jest.clearAllMocks());

test('a run finishes only after its task has completed', async () => {
  const { onEvent } = await startTask(async () => {});

  const run = onEvent('run-1');

  expect(NativeBackgroundFetch.finish).not.toHaveBeenCalled();
  await run;
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('run-1');
});

test('a run whose task fails still finishes', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { onEvent } = await startTask(() => Promise.reject(new Error()));

  await onEvent('run-1');

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('run-1');
});

test('a run that times out finishes at once', async () => {
  const { onTimeout } = await startTask(jest.fn());

  onTimeout('run-1');

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('run-1');
});

test('nothing is scheduled while background refresh is off', async () => {
  NativeBackgroundFetch.status.mockResolvedValueOnce(
    NativeBackgroundFetch.STATUS_DENIED,
  );

  await backgroundFetch.startTask(jest.fn());

  expect(NativeBackgroundFetch.configure).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times and finishes',
  async (timeout, expectedRunCount) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [onEvent] = NativeBackgroundFetch.registerHeadlessTask.mock.lastCall;

    await onEvent({ taskId: 'run-1', timeout });

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('run-1');
  },
);
