import NativeBackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetch, BackgroundTask } from '../types/adapters';

const MINIMUM_INTERVAL_MINUTES = 15;

/** The system throttles an app that does not report the end of each run. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task ${taskId} failed.`, error);
  } finally {
    NativeBackgroundFetch.finish(taskId);
  }
}

export const backgroundFetch: BackgroundFetch = {
  async startTask(task) {
    const status = await NativeBackgroundFetch.status();
    // On iOS, configure() rejects while Background App Refresh is off.
    if (status !== NativeBackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(task, taskId),
      taskId => NativeBackgroundFetch.finish(taskId),
    );
  },

  async stopTask() {
    await NativeBackgroundFetch.stop();
  },
};

/**
 * Android runs `task` instead of the started one once the app's process has
 * ended. No component mounts then, so call this from index.js.
 */
export function registerHeadlessTask(task: BackgroundTask): void {
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? NativeBackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}
